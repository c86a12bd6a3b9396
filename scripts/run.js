import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../", import.meta.url));

/** Runs a program in the project's root with its output shown, and ends this one if it fails. */
export async function run(command, args, { env, shell = false } = {}) {
  const options = { cwd: ROOT, stdio: "inherit", env: { ...process.env, ...env }, shell };
  const [code] = await once(spawn(command, args, options), "exit");
  if (code !== 0) process.exit(code ?? 1);
}

// On Windows npm is a batch file, which only a shell can start.
export const npm = (args, env) => run("npm", args, { env, shell: process.platform === "win32" });
