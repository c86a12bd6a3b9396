import { once } from "node:events";
import { isMainThread, parentPort, Worker, workerData } from "node:worker_threads";
import lockfile from "proper-lockfile";
import { SetupError } from "../errors.js";

const STALE_MS = 2500;

// The embedded database can block the main thread for longer than a lock stays fresh, so the lock
// is kept from a thread of its own.
if (!isMainThread && workerData?.lockFolder) {
  const release = await lockfile.lock(workerData.lockFolder, {
    lockfilePath: `${workerData.lockFolder}/lock`,
    stale: STALE_MS,
    update: 1000,
    retries: { retries: 18, factor: 1, minTimeout: 250 },
    onCompromised: () => process.kill(process.pid, "SIGKILL"),
  });
  parentPort.postMessage("locked");
  await once(parentPort, "message");
  await release();
}

/** Keeps other processes out of a folder. A killed owner's lock frees itself in a few seconds. */
export async function lockFolder(folder) {
  const keeper = new Worker(new URL(import.meta.url), {
    workerData: { lockFolder: folder },
    execArgv: [],
  });
  await once(keeper, "message").catch((error) => {
    if (error.code !== "ELOCKED") throw error;
    throw new SetupError(`Another process is using the database in ${folder}. Stop it first.`);
  });
  return async function unlock() {
    keeper.postMessage("release");
    await once(keeper, "exit");
  };
}
