import { randomUUID } from "node:crypto";
import path from "node:path";
import pg from "pg";
import { scratchFolder } from "./command.js";
import { emptyCluster } from "./empty-cluster.js";

/** Set this to run the tests on PostgreSQL. Each server then gets a new database there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

/** Test options for what one embedded connection cannot show, such as races. */
export const ON_POSTGRES = { skip: !POSTGRES_URL && "needs TEST_DATABASE_URL" };

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function newPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return {
    env: { DATABASE_URL: url.href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** An empty database for one server, as settings in `env` or an `image`, and `drop` to remove it. */
export const freshDatabase = async () =>
  POSTGRES_URL ? newPostgresDatabase() : { image: await emptyCluster(), drop: async () => {} };

/** Settings for an empty embedded database on disk. */
export async function embeddedFolder() {
  const DATA_DIR = scratchFolder();
  const { PGlite } = await import("@electric-sql/pglite");
  const loadDataDir = await emptyCluster();
  await (await PGlite.create(path.join(DATA_DIR, "postgres"), { loadDataDir })).close();
  return { DATA_DIR };
}

/** An empty database that outlasts its server, as `{ env, drop }`. */
export const lastingDatabase = async () =>
  POSTGRES_URL ? newPostgresDatabase() : { env: await embeddedFolder(), drop: async () => {} };
