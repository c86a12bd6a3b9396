import { createRequire } from "node:module";
import { ensureInstalled } from "./install.js";
import { npm } from "./run.js";

/** The address that Expo itself would serve from. A VPN's or WSL's is often listed before it. */
async function findLanAddress() {
  await ensureInstalled();
  const { lanNetwork } = createRequire(import.meta.url)("lan-network");
  const { address, internal } = await lanNetwork();
  if (!internal || process.env.EXPO_PUBLIC_API_URL) return address;
  console.error("This computer is on no network that a phone could reach. Join the phone's Wi-Fi.");
  process.exit(1);
}

const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME?.trim() || (await findLanAddress());

process.env.HOST ??= "0.0.0.0";
await import("./start.js");

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${address}:${process.env.PORT ?? 3000}`;
console.log(`Phones on this network reach the server at ${apiUrl}`);
console.log("On an iPhone, Expo Go must be signed in to the account of `npx expo login`.\n");
await npm(["exec", "--workspace", "app", "--", "expo", "start"], {
  EXPO_PUBLIC_API_URL: apiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: address,
});
process.kill(process.pid, "SIGTERM");
