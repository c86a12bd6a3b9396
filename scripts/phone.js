import os from "node:os";
import { npm } from "./run.js";

const lanAddress = Object.values(os.networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
if (!lanAddress && !process.env.EXPO_PUBLIC_API_URL) {
  console.error("This computer is on no network that a phone could reach. Join the phone's Wi-Fi.");
  process.exit(1);
}

process.env.HOST ??= "0.0.0.0";
await import("./start.js");

const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${process.env.PORT ?? 3000}`;
console.log(`Phones on this network reach the server at ${apiUrl}\n`);
await npm(["exec", "--workspace", "app", "--", "expo", "start"], {
  EXPO_PUBLIC_API_URL: apiUrl,
  EXPO_OFFLINE: "1",
});
process.kill(process.pid, "SIGTERM");
