import { execFile, execFileSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { freePort, scratchFolder } from "./command.js";

// Debian keeps the server's programs off the PATH, in one folder for each version.
const DEBIAN = "/usr/lib/postgresql";

function findPrograms() {
  const debian = fs.existsSync(DEBIAN)
    ? fs.readdirSync(DEBIAN).map((v) => `${DEBIAN}/${v}/bin`)
    : [];
  const folders = [process.env.PG_BIN ?? [], debian, process.env.PATH.split(path.delimiter)].flat();
  const folder = folders.find((candidate) => fs.existsSync(path.join(candidate, "pg_ctl")));
  if (!folder)
    throw new Error("Install PostgreSQL 15 or later, or set PG_BIN to its programs' folder.");
  return folder;
}

// PostgreSQL refuses to run as root.
function owner() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: idOf("-u"), gid: idOf("-g") };
}

/** A throwaway PostgreSQL on loopback, stopped and removed when this process ends. */
export async function startPostgres({ fsync = true } = {}) {
  const programs = findPrograms();
  const pgCtl = path.join(programs, "pg_ctl");
  const data = scratchFolder();
  const options = { ...owner(), cwd: data };
  if (options.uid) fs.chownSync(data, options.uid, options.gid);
  const run = (program, ...args) => promisify(execFile)(program, ["-D", data, ...args], options);

  const port = await freePort();
  await run(
    path.join(programs, "initdb"),
    "-U",
    "postgres",
    "-A",
    "trust",
    "-E",
    "UTF8",
    "--no-sync",
  );
  const settings = `-p ${port} -h 127.0.0.1 -k ${data} -c max_connections=300 -c fsync=${fsync}`;
  const start = () => run(pgCtl, "-o", settings, "-l", path.join(data, "log"), "-w", "start");
  const crash = ["-m", "immediate", "stop"];
  process.prependListener("exit", () => spawnSync(pgCtl, ["-D", data, ...crash], options));
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit(1));
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops it without a checkpoint, as a crash does, and starts it again. */
    crashAndRestart: () => run(pgCtl, ...crash).then(start),
  };
}
