import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays } from "../../../rules/days.js";
import { licenseScan } from "../../testing/journeys.js";
import { STAFF, startServer } from "../../testing/server.js";

const server = await startServer();
after(server.close);
const { staff } = server;

/** The customers in a queue, read one to a page, which must agree with its count. */
async function waitingIn(queue) {
  const customers = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await staff.get(`/staff/queues/${queue}?limit=1&cursor=${cursor}`);
    customers.push(...page.items.map(({ customer }) => customer.id));
    cursor = page.nextCursor;
  }
  assert.equal((await staff.get("/staff/queues"))[queue], customers.length);
  return customers;
}

async function book({ customer, subscription: { id } }, kind, place) {
  const { slotStart, lotId } = (await customer.all(`/slots?subscriptionId=${id}&kind=${kind}`)).at(
    place,
  );
  return customer.post("/appointments", { subscriptionId: id, kind, slotStart, lotId });
}

test("chats wait oldest first, until answered or closed", async () => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  const seen = await first.post("/chat", { clientId: "1", body: "Hello?" });
  await server.advance({ minutes: 1 });
  await second.post("/chat", { clientId: "1", body: "Hi" });
  const unseen = await first.post("/chat", { clientId: "2", body: "Anyone?" });
  assert.deepEqual(await waitingIn("chats"), [first.id, second.id]);
  assert.equal((await staff.all("/staff/chats"))[0].excerpt, "Anyone?");

  const path = `/staff/chats/${first.id}`;
  await staff.post(`${path}/read`);
  await staff.post(`${path}/read`);
  assert.deepEqual(
    (await staff.all(path)).map(({ status }) => status),
    ["read", "read"],
  );
  await staff.refused("409 new_message", "POST", `${path}/close`, { lastMessageId: seen.id });
  await staff.post(`${path}/close`, { lastMessageId: unseen.id });
  await staff.post(`/staff/chats/${second.id}`, { body: "Hello" });
  assert.deepEqual(await waitingIn("chats"), []);
  const trail = await staff.all(`/staff/audit-events?subjectType=user&subjectId=${first.id}`);
  assert.deepEqual(
    trail.map(({ action, staffEmail }) => [action, staffEmail]),
    [
      ["chat_closed", STAFF.email],
      ["chat_read", STAFF.email],
    ],
  );
});

test("only a customer's newest pending scan waits, and the list holds no license data", async () => {
  const customer = await server.signUp();
  const send = async () =>
    customer.post("/license-scans", { ...(await licenseScan(customer)), fullName: "Some One" });
  await send();
  const { id, licenseNumber } = await send();
  assert.deepEqual(await waitingIn("licenses"), [customer.id]);
  assert.doesNotMatch(
    JSON.stringify(await staff.all("/staff/queues/licenses")),
    new RegExp(`${licenseNumber}|1990-04`),
  );
  const scan = await staff.get(`/staff/license-scans/${id}`);
  assert.deepEqual([scan.licenseNumber, scan.defaultLimitCents], [licenseNumber, 500_00]);
  assert.match(scan.reviewCause, /differ from the barcode/);
  await staff.post(`/staff/license-scans/${id}/decision`, { decision: "approved" });
  assert.deepEqual(await waitingIn("licenses"), []);
  assert.equal((await staff.get(`/staff/customers/${customer.id}`)).license.id, id);
});

test("handovers and returns come soonest first, and an overdue car is flagged", async () => {
  const [late, soon] = [await server.reach("paid"), await server.reach("paid")];
  await book(late, "pickup", -1);
  await book(soon, "pickup", 0);
  const inOrder = [soon.customer.id, late.customer.id];
  assert.deepEqual(await waitingIn("handovers"), inOrder);

  for (const [{ customer, subscription }, extraDays] of [
    [late, 9],
    [soon, 0],
  ]) {
    const { id, earliestReturnDate } = await staff.post(
      `/staff/subscriptions/${subscription.id}/handover`,
    );
    await customer.post(`/subscriptions/${id}/return`, {
      returnDate: addDays(earliestReturnDate, extraDays),
    });
  }
  assert.deepEqual(await waitingIn("handovers"), []);
  assert.deepEqual(await waitingIn("returns"), inOrder);
  await server.advance({ days: 7 });
  assert.deepEqual(await waitingIn("flagged"), [soon.customer.id]);

  const { flags, timeline } = await staff.get(`/staff/subscriptions/${soon.subscription.id}`);
  assert.deepEqual(flags, ["overdue"]);
  assert.deepEqual(
    timeline.map(({ state }) => state),
    ["draft", "signed", "paid", "scheduled", "active", "returning"],
  );
});

test("roadside requests and maintenance are closed once, on the subscription's record", async () => {
  const driving = await server.reach("active");
  const subscriptionId = driving.subscription.id;
  const request = await driving.customer.post("/roadside", { subscriptionId, note: "Flat" });
  const visit = await book(driving, "maintenance", 0);
  for (const [queue, { id }, body] of [
    ["roadside", request],
    ["maintenance", visit, { status: "done" }],
  ]) {
    assert.deepEqual(await waitingIn(queue), [driving.customer.id]);
    await staff.post(`/staff/${queue}/${id}/close`, body);
    await staff.refused("409 wrong_state", "POST", `/staff/${queue}/${id}/close`, body);
    assert.deepEqual(await waitingIn(queue), []);
  }
  const trail = await staff.all(
    `/staff/audit-events?subjectType=subscription&subjectId=${subscriptionId}`,
  );
  assert.deepEqual(
    trail.map(({ action }) => action),
    ["maintenance_done", "roadside_closed", "handed_over"],
  );

  const pickup = await book(await server.reach("paid"), "pickup", 0);
  await staff.refused("404 not_found", "POST", `/staff/maintenance/${pickup.id}/close`, {
    status: "done",
  });
});

test("search finds the start of any word, whatever its case, accents or punctuation", async () => {
  const customer = await server.approved({
    name: "Zoë O'Brien-Nguyễn",
    email: "zed.z@mail.example",
  });
  const { subscription } = await server.reach("paid", { customer });
  const found = async (list, q) =>
    (await staff.all(`/staff/${list}?q=${encodeURIComponent(q)}`)).map(({ id }) => id);
  for (const q of ["zoe", "NGUYEN zo", "o'brien", "zed.z@mail.example"]) {
    assert.deepEqual(await found("customers", q), [customer.id], q);
    assert.deepEqual(await found("subscriptions", q), [subscription.id], q);
  }
  for (const q of ["zoe smith", "%", "!:* |", STAFF.email])
    assert.deepEqual(await found("customers", q), [], q);
});

test("staff read the contract and payments that the customer has, also after deletion", async () => {
  const { customer, subscription } = await server.reach("paid");
  const path = `/subscriptions/${subscription.id}`;
  await staff.post(`/staff${path}/cancel`);
  const own = [
    await customer.get(`${path}/contract`),
    await customer.get(`${path}/contract.pdf`),
    await customer.all("/payments"),
  ];
  await customer.delete("/me");
  assert.deepEqual(
    [
      await staff.get(`/staff${path}/contract`),
      await staff.get(`/staff${path}/contract.pdf`),
      (await staff.all(`/staff/payments?subscriptionId=${subscription.id}`)).map(
        ({ customer, vehicle, timeZone, day, ...payment }) => payment,
      ),
    ],
    own,
  );
  const emptied = await staff.get(`/staff/customers/${customer.id}`);
  assert.deepEqual(
    [emptied.email, emptied.license, "passwordHash" in emptied],
    [null, null, false],
  );
});
