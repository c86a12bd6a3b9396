import { setTimeout } from "node:timers/promises";

/** Waits for work in the background, however slow the machine is, and fails if it never comes. */
export async function until(check, withinMs = 60_000) {
  const deadline = Date.now() + withinMs;
  while (!(await check())) {
    if (Date.now() > deadline) throw new Error(`This never came true: ${check}`);
    await setTimeout(20);
  }
}
