import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { fileURLToPath } from "node:url";

const COMMAND = fileURLToPath(new URL("../../bin/car-subscription.js", import.meta.url));

const children = new Set();
const folders = [];
process.on("exit", () => {
  for (const child of children) child.kill("SIGKILL");
  for (const folder of folders) fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
});

/** A new folder that goes when this process ends. */
export function scratchFolder() {
  folders.push(fs.mkdtempSync(path.join(os.tmpdir(), "car-subscription-")));
  return folders.at(-1);
}

export async function freePort() {
  const server = net.createServer();
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Starts a Node program with only these settings. It is killed if it outlives this process. */
export function launch(args, env, options) {
  const child = spawn(process.execPath, args, {
    env: { PATH: process.env.PATH, ...env },
    ...options,
  });
  children.add(child);
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => (output = (output + text).slice(-1e6)));
  }
  const ended = once(child, "close").then(([code]) => {
    children.delete(child);
    return { code, output };
  });
  function stop(signal = "SIGTERM") {
    child.kill(signal);
    return ended;
  }
  return { pid: child.pid, ended, stop, isRunning: () => children.has(child) };
}

export const runCommand = (args, env) => launch([COMMAND, ...args], env).ended;

export async function waitUntilServing(program, url) {
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (!program.isRunning()) throw new Error(`It did not start:\n${(await program.ended).output}`);
    await setTimeout(50);
  }
}

/** `car-subscription start` in a process of its own, once it answers. */
export async function startCommand(settings, { command = COMMAND, nodeArgs = [], cwd } = {}) {
  const PORT = Number(settings.PORT) || (await freePort());
  const program = launch([...nodeArgs, command, "start"], { ...settings, PORT }, { cwd });
  const origin = `http://127.0.0.1:${PORT}`;
  await waitUntilServing(program, `${origin}/api/health`);
  return { ...program, origin };
}
