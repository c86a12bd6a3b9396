import { useSession } from "./session";

// Every query key starts with whose data it is. When the viewer changes, so do the keys, and an
// answer still on its way lands under a key that nothing reads or stores.
const SCOPES = {
  public: () => ["public"],
  account: ({ userId }) => ["account", userId],
  priced: ({ userId, linkRevision }) => ["priced", userId, linkRevision],
};

export const scopedKey = (scope, session, parts) => [...SCOPES[scope](session), ...parts];

/** The current viewer's keys, for invalidating or setting data outside a query. */
export const accountKey = (...parts) => scopedKey("account", useSession.getState(), parts);

export const pricedKey = (...parts) => scopedKey("priced", useSession.getState(), parts);

export const belongsToViewer = ({ queryKey }) =>
  Object.values(SCOPES).some((prefixFor) =>
    prefixFor(useSession.getState()).every((part, index) => part === queryKey[index]),
  );
