import { readConfig } from "../server/config.js";
import { serve } from "./serve.js";

function printDemoWelcome(origin, { staffEmail, staffPassword }) {
  const password = process.env.STAFF_PASSWORD ? "(your STAFF_PASSWORD)" : staffPassword;
  console.log(`
Car Subscription is running, as a demo.

  Website   ${origin}/
  Console   ${origin}/console
  Staff     ${staffEmail}
  Password  ${password}
`);
}

/** Serves until the process is told to stop, and then lets the work in hand finish. */
export async function start() {
  const { origin, ctx, close } = await serve(readConfig(process.env));
  let closing;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => (closing ??= close().then(() => process.exit(0))));
  }
  if (ctx.config.production) ctx.log.info({ origin }, "listening");
  else printDemoWelcome(origin, ctx.config);
}
