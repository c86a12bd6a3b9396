export const LINK_STATUSES = ["none", "active", "lapsed", "revoked", "unlinked"];

/** A link that is still checked, and that keeps its partner account from anyone else. */
export const isLive = (status) => status === "active" || status === "lapsed";

/** A link that could not be verified for this long lapses. */
export const LAPSE_DAYS = 7;
