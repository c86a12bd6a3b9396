import { execFileSync } from "node:child_process";
import { rmSync, cpSync, mkdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const APP_DIR = fileURLToPath(new URL("..", import.meta.url));

export const resolvePackageFile = createRequire(import.meta.url).resolve;

/** Runs `expo export` with no network. Expo writes only inside the app, so the result is moved. */
export function exportApp({ args, env, destination }) {
  const output = path.join(APP_DIR, "dist");
  execFileSync(
    process.execPath,
    [resolvePackageFile("expo/bin/cli"), "export", "--output-dir", output, ...args],
    {
      cwd: APP_DIR,
      stdio: "inherit",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    },
  );
  rmSync(destination, { recursive: true, force: true });
  mkdirSync(path.dirname(destination), { recursive: true });
  cpSync(output, destination, { recursive: true });
  rmSync(output, { recursive: true });
}
