// No socket has this for an address, so no visitor can pass for the website.
const THE_WEBSITE = "website";

/** Calls one of this server's own addresses as a guest, with no network in between. */
export const callAsGuest = (app, url) => app.inject({ url, remoteAddress: THE_WEBSITE });

export const isOwnCall = (request) => request.socket.remoteAddress === THE_WEBSITE;
