import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays } from "../../../rules/days.js";
import { newVin } from "../../testing/fleet.js";
import { startServer } from "../../testing/server.js";

const server = await startServer();
after(server.close);
const { staff } = server;

const refusedAsStale = async (...call) => (await staff.refused("409 stale", ...call)).current;

test("a change to a car or lot is refused only for the fields that someone else changed", async () => {
  const [car] = (await staff.get("/staff/vehicles?limit=1")).items;
  const path = `/staff/vehicles/${car.id}`;
  const seen = { photos: car.photos };
  await staff.patch(path, { photos: ["/first"], seen });
  const current = await refusedAsStale("PATCH", path, { photos: ["/second"], seen });
  assert.deepEqual(current, { photos: ["/first"] });
  const saved = await staff.patch(path, { color: "Teal", seen: { color: car.color } });
  assert.deepEqual([saved.color, saved.photos], ["Teal", ["/first"]]);

  const rename = (name) => [`/staff/lots/${car.lotId}`, { name, seen: { name: car.lotName } }];
  await staff.patch(...rename("North"));
  assert.deepEqual(await refusedAsStale("PATCH", ...rename("South")), { name: "North" });
});

test("a subscribed car keeps its VIN and its market", async () => {
  const { vehicleId, vehicle } = (await server.reach("scheduled")).subscription;
  const path = `/staff/vehicles/${vehicleId}`;
  const [inDenver] = await staff.all("/staff/lots?marketId=denver");
  for (const change of [{ vin: newVin() }, { lotId: inDenver.id }]) {
    const { fields } = await staff.refused("409 wrong_state", "PATCH", path, change);
    assert.deepEqual(Object.keys(fields), Object.keys(change));
  }
  await staff.patch(path, { vin: vehicle.vin.toLowerCase(), mileage: 90_000 });
});

test("a decline is not overturned by an agent who has not seen it", async () => {
  const customer = await server.approved();
  const [scan] = await customer.all("/license-scans");
  const path = `/staff/license-scans/${scan.id}/decision`;
  const seen = { decision: "approved" };
  await staff.post(path, { decision: "declined", reason: "Forged", seen });
  const raise = { decision: "approved", limitCents: 900_00 };
  const current = await refusedAsStale("POST", path, { ...raise, seen });
  assert.deepEqual(current, { decision: "declined" });
  assert.equal((await customer.get("/me")).approvalStatus, "declined");
  await staff.post(path, { ...raise, seen: current });
});

test("terms written from an older version are refused, and a retry publishes once", async () => {
  const seen = { termsVersion: "1" };
  const publish = () => staff.post("/staff/terms", { text: "No smoking.\r\n", seen });
  const answers = await Promise.all([publish(), publish()]);
  assert.deepEqual(
    answers.map(({ termsVersion }) => termsVersion),
    ["2", "2"],
  );
  const current = await refusedAsStale("POST", "/staff/terms", { text: "No pets.", seen });
  assert.deepEqual(current, { termsVersion: "2" });
  assert.equal((await staff.all("/staff/terms")).length, 2);
});

test("a message that arrives just before a reply stays unanswered", async () => {
  const customer = await server.signUp();
  const path = `/staff/chats/${customer.id}`;
  const first = await customer.post("/chat", { clientId: "1", body: "When is my pickup?" });
  await customer.post("/chat", { clientId: "2", body: "Also, my card was stolen" });
  const reply = { clientId: "a", body: "At noon." };
  const seen = await refusedAsStale("POST", path, { ...reply, seen: { lastMessageId: first.id } });
  assert.equal((await staff.get("/staff/queues")).chats, 1);

  const sent = await staff.post(path, { ...reply, seen });
  assert.deepEqual(await staff.post(path, { ...reply, seen }), sent);
  assert.equal((await staff.get("/staff/queues")).chats, 0);
});

test("a flag raised since the agent looked is not cleared", async () => {
  const { subscription } = await server.reach("returning");
  const path = `/staff/subscriptions/${subscription.id}`;
  await server.moveClock(`${addDays(subscription.returnDate, 2)}T12:00:00Z`);
  const current = await refusedAsStale("POST", `${path}/clear-flag`, { seen: { flags: [] } });
  assert.deepEqual(current, { flags: ["overdue"] });
  assert.equal((await staff.post(`${path}/clear-flag`, { seen: current })).flagged, false);
});

test("a link made since the agent looked is not revoked", async () => {
  const driver = await server.linked();
  const path = `/staff/driver-links/${driver.id}`;
  const { accountId } = await staff.get(path);
  await driver.delete("/driver-link");
  await server.linked(driver);
  const seen = await refusedAsStale("POST", `${path}/revoke`, { seen: { accountId } });
  assert.equal((await driver.get("/me")).driverLinked, true);
  assert.equal((await staff.post(`${path}/revoke`, { seen })).status, "revoked");
});
