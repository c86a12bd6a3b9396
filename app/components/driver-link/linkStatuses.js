/** The pill of each status that a link can have once it has existed. */
export const LINK_PILLS = {
  active: { tone: "live", label: "Linked" },
  lapsed: { tone: "waiting", label: "Paused" },
  revoked: { tone: "failed", label: "Revoked" },
  unlinked: { tone: "finished", label: "Unlinked" },
};

/** What it means when driver prices go without the user asking. */
export const LOSSES = {
  revoked: {
    tone: "failed",
    title: "Your driver link has ended",
    effect: "Cars show their standard price again.",
    action: "Link again",
  },
  lapsed: {
    tone: "waiting",
    title: "Your driver prices are paused",
    effect: "Cars show their standard price until it can. We keep trying.",
    action: "See my link",
  },
};
