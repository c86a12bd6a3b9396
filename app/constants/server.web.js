/** The website is served by the server that it talks to. */
export const SERVER_ORIGIN = "";
