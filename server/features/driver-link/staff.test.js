import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { findRow } from "../../db/rows.js";
import { linkNotices, offeredCar } from "../../testing/partner.js";
import { startServer } from "../../testing/server.js";

const server = await startServer();
after(() => server.close());

const { staff } = server;
const pathOf = ({ id }) => `/staff/driver-links/${id}`;

async function auditOf({ id }) {
  const events = server.ctx.db.selectFrom("auditEvents").select("action");
  const rows = await events.where("subjectId", "=", id).orderBy("seq").execute();
  return rows.map(({ action }) => action);
}

test("links are listed by status, and found by customer or by partner account", async () => {
  const borrower = await server.approved({ name: "Noor Haddad" });
  await borrower.post("/driver-link", await server.partnerAccount({ name: "Émile Fontaine" }));
  const gone = await server.linked();
  await gone.delete("/driver-link");
  const find = async (query) =>
    (await staff.all(`/staff/driver-links?${query}`)).map(({ userId }) => userId);

  const { driverAccountId } = await borrower.get("/me");
  for (const query of ["q=hadd", "q=emile", `q=${driverAccountId}`, "status=active"]) {
    assert.deepEqual(await find(query), [borrower.id]);
  }
  assert.deepEqual(await find("q="), [gone.id, borrower.id]);
  assert.deepEqual(await find("q=hadd&status=unlinked"), []);

  const detail = await staff.get(pathOf(borrower));
  assert.deepEqual([detail.accountName, detail.licenseName], ["Émile Fontaine", "JORDAN SAMPLE"]);
  assert.doesNotMatch(JSON.stringify(detail), /token/i);
});

test("a draft keeps the name of the account that priced it, for the handover", async () => {
  const customer = await server.approved();
  await customer.post("/driver-link", await server.partnerAccount({ name: "A Lender" }));
  const { id } = await server.draft(customer, await offeredCar(customer));
  await server.linked(customer);
  assert.equal((await findRow(server.ctx.db, "subscriptions", id)).driverAccountName, "A Lender");
});

test("a re-check acts on what the partner says, and is recorded", async () => {
  const driver = await server.linked();
  await server.setPartnerOutage(true);
  await staff.refused("503 partner_unavailable", "POST", `${pathOf(driver)}/check`);
  await server.setPartnerOutage(false);
  await server.setPartnerAccount(driver.partner.email, { status: "ineligible", notify: false });

  const { history } = await staff.post(`${pathOf(driver)}/check`);
  assert.deepEqual(
    history.map(({ status }) => status),
    ["revoked", "active"],
  );
  await staff.refused("409 wrong_state", "POST", `${pathOf(driver)}/check`);
  assert.deepEqual(await auditOf(driver), ["driver_link_checked", "driver_link_checked"]);
});

for (const unlinkedFirst of [false, true]) {
  test(`revoking frees a disputed account${unlinkedFirst ? " that only a contract holds" : ""}`, async () => {
    const [customer, owner] = await Promise.all([server.linked(), server.signUp()]);
    const vehicle = await offeredCar(customer);
    const { subscription } = await server.reach("paid", { customer, vehicle });
    if (unlinkedFirst) await customer.delete("/driver-link");
    assert.equal((await staff.get(pathOf(customer))).backedSubscriptionId, subscription.id);

    const revoked = await staff.post(`${pathOf(customer)}/revoke`);
    assert.deepEqual([revoked.driverLinked, revoked.canRevoke], [false, false]);
    assert.equal((await owner.post("/driver-link", customer.partner)).status, "active");
    const kept = await customer.get(`/subscriptions/${subscription.id}`);
    assert.equal(kept.monthlyCents, vehicle.driverMonthlyCents);
    assert.equal((await linkNotices(customer)).length, unlinkedFirst ? 0 : 1);

    await staff.refused("409 wrong_state", "POST", `${pathOf(customer)}/revoke`);
    assert.deepEqual(await auditOf(customer), ["driver_link_revoked"]);
  });
}

test("a customer who never linked has status none, and a stranger is not found", async () => {
  assert.equal((await staff.get(pathOf(await server.signUp()))).status, "none");
  const stranger = pathOf({ id: randomUUID() });
  await staff.refused("404 not_found", "GET", stranger);
  await staff.refused("404 not_found", "POST", `${stranger}/check`);
  await staff.refused("404 not_found", "POST", `${stranger}/revoke`);
});

test("an agent finds a partner account by its email, also once its holder has unlinked", async () => {
  const holder = await server.linked();
  const { email } = holder.partner;
  await holder.delete("/driver-link");
  const links = await server.staff.all(`/staff/driver-links?q=${email.toUpperCase()}`);
  assert.deepEqual(
    links.map(({ userId, accountEmail }) => [userId, accountEmail]),
    [[holder.id, email]],
  );
});
