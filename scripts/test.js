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

const usesDatabase = (file) =>
  /testing\/(server|database)\.js/.test(fs.readFileSync(path.join(ROOT, file), "utf8"));

const nodeTests = (files, { concurrency = os.availableParallelism(), env } = {}) =>
  run(
    process.execPath,
    ["--test", "--test-reporter=spec", `--test-concurrency=${concurrency}`, ...files],
    { env },
  );

const SUITES = {
  lint: () => npm(["run", "lint"]),
  server: () => nodeTests(["rules", "server", "demo", "bin", "app/api"].flatMap(testsIn)),
  async postgres() {
    const { startPostgres } = await import("../server/testing/postgres.js");
    const { url } = await startPostgres({ fsync: false });
    const files = ["server", "demo", "bin"].flatMap(testsIn).filter(usesDatabase);
    await nodeTests(files, { env: { TEST_DATABASE_URL: url } });
  },
  app: () => npm(["test", "--workspace", "app"]),
  async browser() {
    await ensureBuilt();
    await nodeTests(testsIn("e2e"), { concurrency: Math.max(1, os.availableParallelism() - 1) });
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : ["lint", "server", "app"];
await ensureInstalled();
for (const suite of chosen) await SUITES[suite]();
