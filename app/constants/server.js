/** Where a phone finds the server. `npm run phone` sets it, and a release build needs it. */
export const SERVER_ORIGIN = (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "");
