#!/usr/bin/env node
import { Command } from "commander";
import { SetupError } from "../server/errors.js";

const program = new Command("car-subscription").description(
  "Runs the car-subscription website, console and API. Settings come from the environment.",
);

program
  .command("start")
  .description("serve the website, the console and the API")
  .action(async () => (await import("./start.js")).start());

await program.parseAsync().catch((error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
