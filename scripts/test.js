import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { ensureBuilt } from "./bundles.js";
import { ensureInstalled } from "./install.js";
import { npm, ROOT, run } from "./run.js";

const testsIn = (folder) =>
  fs
    .readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => path.join(folder, file));

const nodeTests = (folders, concurrency = os.availableParallelism()) =>
  run(process.execPath, [
    "--test",
    "--test-reporter=spec",
    `--test-concurrency=${concurrency}`,
    ...folders.flatMap(testsIn),
  ]);

const SUITES = {
  lint: () => npm(["run", "lint"]),
  server: () => nodeTests(["rules", "server", "demo", "bin", "app/api"]),
  app: () => npm(["test", "--workspace", "app"]),
  async browser() {
    await ensureBuilt();
    await nodeTests(["e2e"], Math.max(1, os.availableParallelism() - 1));
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : ["lint", "server", "app"];
await ensureInstalled();
for (const suite of chosen) await SUITES[suite]();
