/** Where a phone finds the server. `npm run phone` sets it. */
export const SERVER_ORIGIN = (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "");
