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

const tools = () => import("./tools.js");

program
  .command("add-staff")
  .description("make a console account and print its password")
  .argument("<email>")
  .option("--name <name>", "the name shown beside this agent's actions")
  .action(async (email, { name }) => (await tools()).addStaffAccount(email, name));

program
  .command("remove-staff")
  .description("take an account's console access away")
  .argument("<email>")
  .action(async (email) => (await tools()).removeStaffAccount(email));

program
  .command("backup")
  .description("write all data to one file (stop the server first if the database is embedded)")
  .argument("<file>")
  .action(async (file) => (await tools()).backUp(file));

program
  .command("restore")
  .description("load a backup into an empty database, embedded or PostgreSQL")
  .argument("<file>")
  .action(async (file) => (await tools()).restore(file));

await program.parseAsync().catch((error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
