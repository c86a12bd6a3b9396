import fs from "node:fs";
import path from "node:path";
import { systemClock } from "../server/clock.js";
import { readStorageConfig } from "../server/config.js";
import { writeBackup } from "../server/db/backup.js";
import { withoutTimeouts } from "../server/db/connect.js";
import { migrate, SERVER_SCHEMA } from "../server/db/migrate.js";
import { restoreBackup } from "../server/db/restore.js";
import { listTables } from "../server/db/tables.js";
import { SetupError } from "../server/errors.js";
import { addStaff, removeStaff } from "../server/features/accounts/staff.js";
import { createLog } from "../server/log.js";
import { randomPassword } from "../server/secrets.js";

function withDatabase(work) {
  const config = readStorageConfig(process.env);
  return withoutTimeouts(config, createLog(config), work);
}

export const addStaffAccount = (email, name) =>
  withDatabase(async (db) => {
    await migrate(db);
    const password = randomPassword();
    if (!(await addStaff({ db, clock: systemClock }, { name, email, password }))) {
      throw new SetupError(`${email} already has a staff account.`);
    }
    console.log(`Staff     ${email}\nPassword  ${password}`);
  });

export const removeStaffAccount = (email) =>
  withDatabase(async (db) => {
    await migrate(db);
    await removeStaff({ db }, email);
    console.log(`${email} is no longer staff.`);
  });

export function backUp(file) {
  if (fs.existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`);
  if (!fs.existsSync(path.dirname(file)))
    throw new SetupError(`There is no folder ${path.dirname(file)}.`);
  return withDatabase(async (db) => {
    if ((await listTables(db)).length === 0) {
      throw new SetupError("This database is empty. Check DATA_DIR or DATABASE_URL.");
    }
    await writeBackup(db, file);
    console.log(`Wrote ${file}. It holds license photos and contracts, so keep it private.`);
  });
}

const schemasFor = async (migrations) =>
  migrations.some((name) => name.startsWith("demo/"))
    ? [SERVER_SCHEMA, (await import("../demo/schema.js")).DEMO_SCHEMA]
    : [SERVER_SCHEMA];

export const restore = (file) =>
  withDatabase(async (db) => {
    await restoreBackup(db, file, schemasFor);
    console.log(`Restored ${file}.`);
  });
