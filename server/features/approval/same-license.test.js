import assert from "node:assert/strict";
import { after, test } from "node:test";
import { ON_POSTGRES } from "../../testing/database.js";
import { licenseScan, METHODS } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";

const server = await startServer();
after(server.close);

async function newAccountWith(licenseNumber, typed) {
  const customer = await server.signUp();
  const body = { ...(await licenseScan(customer, { licenseNumber })), ...typed };
  return { ...customer, scan: await customer.post("/license-scans", body) };
}

const decide = ({ scan }, verdict) =>
  server.staff.post(`/staff/license-scans/${scan.id}/decision`, verdict);

async function holdAndCancel(customer) {
  const hold = await server.draft(customer);
  await customer.post(`/subscriptions/${hold.id}/cancel`);
  return hold;
}

test("a license in good standing is approved again on a new account", async () => {
  await (await newAccountWith("GOOD1")).delete("/me");
  const again = await newAccountWith("GOOD1");
  assert.deepEqual(
    [again.scan.decision, (await holdAndCancel(again)).cardOnly],
    ["approved", false],
  );
});

for (const [number, ruling, verdict, typed] of [
  ["RULED1", "decline", { decision: "declined" }],
  ["RULED2", "limit", { decision: "approved", limitCents: 200_00 }],
  ["RULED3", "decline of a mistyped number", { decision: "declined" }, { licenseNumber: "X3" }],
]) {
  test(`an agent's ${ruling} outlasts the account`, async () => {
    const first = await newAccountWith(number, typed);
    await decide(first, verdict);
    await first.delete("/me");
    const { scan } = await newAccountWith(number);
    const { decision, reviewCause } = await server.staff.get(`/staff/license-scans/${scan.id}`);
    assert.equal(decision, "pending");
    assert.match(reviewCause, /An agent has declined this license/);
  });
}

test("a license has ten holds a day, on however many accounts", async () => {
  for (const holds of [4, 6]) {
    const customer = await newAccountWith("HOLDS1");
    for (let count = 0; count < holds; count += 1) await holdAndCancel(customer);
    await customer.delete("/me");
  }
  const third = await newAccountWith("HOLDS1");
  await assert.rejects(server.draft(third), /429.*10 cars in 24 hours/);
  await server.advance({ days: 1, minutes: 1 });
  await holdAndCancel(third);
});

test("a failed debit stays with its license, and not with a number that was only typed", async () => {
  const first = await newAccountWith("DEBIT1");
  await server.pay(first, await server.sign(first, await server.draft(first)), METHODS.failingBank);
  await server.advance({ days: 3 });
  await first.post("/license-scans", { ...(await licenseScan(first)), licenseNumber: "OTHER1" });
  await first.delete("/me");
  assert.equal((await holdAndCancel(await newAccountWith("DEBIT1"))).cardOnly, true);
  assert.equal((await holdAndCancel(await newAccountWith("OTHER1"))).cardOnly, false);
});

test(
  "a scan that races the old account's deletion still meets the decline",
  ON_POSTGRES,
  async () => {
    for (let round = 0; round < 5; round += 1) {
      const licenseNumber = `RACE${round}`;
      const [first, second] = [await newAccountWith(licenseNumber), await server.signUp()];
      await decide(first, { decision: "declined" });
      const body = await licenseScan(second, { licenseNumber });
      await second.post("/license-scans/read", { imageRef: body.backImageRef });
      const [scan] = await Promise.all([second.post("/license-scans", body), first.delete("/me")]);
      assert.equal(scan.decision, "pending");
    }
  },
);
