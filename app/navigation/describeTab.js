import { ROUTES } from "../routing/routes";

/** What TabBar and SiteBar draw for one tab. */
export default function describeTab(name, { current, unreadReplies, onPress }) {
  const { title, tab, raised } = ROUTES[name];
  const marked = name === "Chat" && !current && unreadReplies > 0;
  const label = marked ? `${title}, new reply` : title;
  const control = { role: "tab", label, "aria-selected": current, onPress };
  return { title, icon: tab[Number(current)], raised, current, marked, control };
}

/** The tabs of an operator with no partner. Four have no middle to raise. */
export const withoutOffers = (tabs) =>
  tabs
    .filter(({ title }) => title !== ROUTES.Offers.title)
    .map((tab) => ({ ...tab, raised: false }));
