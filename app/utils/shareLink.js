import { Platform, Share } from "react-native";
import { SERVER_ORIGIN } from "../constants/server";

/** Opens the phone's share sheet. Android's takes only a message, so the address goes in it. */
export default async function shareLink(title, path) {
  const url = SERVER_ORIGIN + path;
  await Share.share(
    Platform.OS === "ios" ? { message: title, url } : { message: `${title} ${url}` },
  );
  return null;
}
