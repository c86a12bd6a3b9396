import { goTo, pathTo } from "./navigate";
import { ROUTES } from "./routes";

/** A screen's address, with the params that are not in its path as the query. */
export function addressOf(name, params = {}) {
  const query = Object.entries(params).filter(([key]) => !ROUTES[name].path.includes(`:${key}`));
  return pathTo(name, params) + (query.length > 0 ? `?${new URLSearchParams(query)}` : "");
}

/** The props that make a Touchable a real link to a screen, which works with no script too. */
export const linkTo = (name, params) => ({
  href: addressOf(name, params),
  onPress: () => goTo(name, params),
});
