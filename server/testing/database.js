import { randomUUID } from "node:crypto";
import pg from "pg";
import { scratchFolder } from "./command.js";

/** Set this to run the tests on PostgreSQL. Each server then gets a new database there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

/** Test options for what one embedded connection cannot show, such as races. */
export const ON_POSTGRES = { skip: !POSTGRES_URL && "needs TEST_DATABASE_URL" };

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty database, and a function that removes it. */
export async function freshDatabase() {
  if (!POSTGRES_URL) return { env: { DATA_DIR: ":memory:" }, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return {
    env: { DATABASE_URL: url.href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** The same for one that outlasts its server. */
export const lastingDatabase = async () =>
  POSTGRES_URL ? freshDatabase() : { env: { DATA_DIR: scratchFolder() }, drop: async () => {} };
