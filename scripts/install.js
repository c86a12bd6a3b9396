import fs from "node:fs";
import path from "node:path";
import { npm, ROOT } from "./run.js";

function packagesIn(file) {
  const location = path.join(ROOT, file);
  return fs.existsSync(location) ? JSON.parse(fs.readFileSync(location, "utf8")).packages : {};
}

/** Installs unless npm's own record of node_modules already agrees with the lockfile. */
export async function ensureInstalled() {
  const installed = packagesIn("node_modules/.package-lock.json");
  const current = Object.entries(packagesIn("package-lock.json")).every(
    ([name, wanted]) =>
      !name.includes("node_modules/") ||
      (installed[name] ? installed[name].version === wanted.version : wanted.optional),
  );
  if (current) return;
  console.log("Installing packages. This takes a minute or two, once…");
  await npm(["ci", "--ignore-scripts", "--include=dev"]);
}
