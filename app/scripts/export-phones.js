import path from "node:path";
import { APP_DIR, exportApp } from "./expo.js";

exportApp({
  // Hermes' compiler has no build for Arm Linux, and the JavaScript is what this checks.
  args: ["--platform", "ios", "--platform", "android", "--no-bytecode"],
  destination: path.join(APP_DIR, "..", "artifacts", "phones"),
});
