import { openBrowserAsync } from "expo-web-browser";

/** Shows the document whose address `fetchUrl` answers. */
export const openDocument = async (fetchUrl) => openBrowserAsync(await fetchUrl());
