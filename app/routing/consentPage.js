import { createURL, parse } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { goTo } from "./navigate";
import { ROUTES } from "./routes";

/** Shows the partner's consent page, whose address `fetchUrl(returnTo)` answers. */
export async function visitConsentPage(fetchUrl) {
  const returnTo = createURL(ROUTES.DriverLinkReturn.path);
  const { type, url } = await openAuthSessionAsync(await fetchUrl(returnTo), returnTo);
  // On Android the answer is also a deep link, which the navigator has already followed.
  if (type === "success" && Platform.OS === "ios") goTo("DriverLinkReturn", parse(url).queryParams);
}
