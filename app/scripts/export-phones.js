import path from "node:path";
import { APP_DIR, exportApp } from "./expo.js";

// Hermes' compiler has no build for Arm Linux.
const hasCompiler = process.platform !== "linux" || process.arch === "x64";

exportApp({
  args: ["--platform", "ios", "--platform", "android", ...(hasCompiler ? [] : ["--no-bytecode"])],
  // These bundles are only a check. Xcode and Gradle make their own.
  env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? "https://cars.example.com" },
  destination: path.join(APP_DIR, "..", "artifacts", "phones"),
});
