import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { runCommand, scratchFolder } from "../server/testing/command.js";
import { contentsOf } from "../server/testing/contents.js";
import { embeddedFolder, lastingDatabase } from "../server/testing/database.js";
import { startServer } from "../server/testing/server.js";

const folder = scratchFolder();
const source = await embeddedFolder();
const file = path.join(folder, "all.backup");

// The embedded database's backup goes into PostgreSQL when the tests run there.
const { env: target, drop } = await lastingDatabase();
after(drop);

async function fails(args, env, message) {
  const { code, output } = await runCommand(args, env);
  assert.match(output, message);
  assert.equal(code, 1);
}

test("a backup restores whole, and the restored server carries on", async (t) => {
  const first = await startServer(source);
  const { customer, subscription } = await first.reach("active");
  await customer.post("/chat", { clientId: "a", body: '#end\n"quoted" \\ Łódź \u2028 🚗' });
  const pdfPath = `/subscriptions/${subscription.id}/contract.pdf`;
  const pdf = await customer.get(pdfPath);
  await first.advance({ days: 35 });
  await fails(["backup", file], source, /Another process is using the database/).finally(
    first.close,
  );

  assert.equal((await runCommand(["backup", file], source)).code, 0);
  assert.equal(fs.statSync(file).mode & 0o077, 0);
  await fails(["backup", file], source, /already exists/);

  const cut = path.join(folder, "cut.backup");
  fs.writeFileSync(cut, fs.readFileSync(file).subarray(0, -200));
  await fails(["restore", cut], target, /not a whole backup/);
  assert.equal((await runCommand(["restore", file], target)).code, 0);
  await fails(["restore", file], target, /not empty/);
  assert.deepEqual(await contentsOf(target), await contentsOf(source));

  const { output } = await runCommand(
    ["add-staff", "second@example.com", "--name", "Second"],
    target,
  );
  const second = await startServer(target);
  t.after(second.close);
  const password = /Password +(\w+)/.exec(output)[1];
  const { user } = await second.guest.post("/auth/login", {
    email: "second@example.com",
    password,
  });
  assert.deepEqual([user.name, user.role], ["Second", "staff"]);

  const again = second.callerFor(customer.token);
  assert.deepEqual(await again.get(pdfPath), pdf);
  await second.advance({ days: 31 });
  assert.deepEqual(
    (await again.all("/payments")).map(({ status }) => status),
    Array(3).fill("succeeded"),
  );
});
