import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import {
  drawSampleLicense,
  SAMPLE_FIELDS,
  sampleBarcodeText,
} from "../../../demo/sample-license.js";
import { updateRow } from "../../db/rows.js";
import { startHousekeeping } from "../../housekeeping.js";
import { blankPhoto, licenseScan } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";
import { readerBusy } from "./barcode-reader.js";

// 21:00 on 9 March in Chicago, and already 10 March in UTC.
const server = await startServer({
  DEMO_NOW: "2027-03-10T03:00:00Z",
  APPROVAL_LIMIT_CENTS: "45000",
});
after(server.close);
const { staff } = server;

const NO_BARCODE = { blank: true };

async function scan(license, { blank, ...typed } = {}, customer) {
  customer ??= await server.signUp({ marketId: null });
  const body = { ...(await licenseScan(customer, license)), ...typed };
  if (blank) body.backImageRef = (await customer.upload(await blankPhoto())).body.ref;
  const answer = await customer.send("POST", "/license-scans", body);
  return {
    ...answer.body,
    outcome: answer.body.decision ?? answer.body.error.code,
    customer,
    body,
  };
}

const OUTCOMES = [
  ["valid through its expiry day, in Chicago's time", { expiry: "2027-03-09" }, {}, "approved"],
  ["expired yesterday", { expiry: "2027-03-08" }, {}, "license_expired"],
  [
    "expired, with a later date typed over it",
    { expiry: "2027-03-08" },
    { expiry: "2031-01-01" },
    "license_expired",
  ],
  ["expired and under 18", { expiry: "2020-01-01", dob: "2015-01-01" }, {}, "license_expired"],
  ["18 today", { dob: "2009-03-09" }, {}, "approved"],
  ["18 tomorrow", { dob: "2009-03-10" }, {}, "declined"],
  [
    "under 18, with an earlier birth typed over it",
    { dob: "2012-01-01" },
    { dob: "1990-01-01" },
    "declined",
  ],
  [
    "other case, spacing and a middle name",
    { lastName: "DE LA CRUZ" },
    { fullName: " jordan  Lee DeLaCruz", issuingState: "il" },
    "approved",
  ],
  [
    "accents that the barcode cannot hold",
    { firstName: "JOSE" },
    { fullName: "José Sample" },
    "approved",
  ],
  ["another name", {}, { fullName: "Jordan Example" }, "pending"],
  ["a name that only ends alike", {}, { fullName: "Jordan Exsample" }, "pending"],
  ["another number", {}, { licenseNumber: "X1" }, "pending"],
  ["another birth date", {}, { dob: "1990-04-18" }, "pending"],
  ["no barcode", {}, NO_BARCODE, "pending"],
  [
    "a blank photo, sent with a barcode's text",
    SAMPLE_FIELDS,
    { ...NO_BARCODE, barcode: sampleBarcodeText() },
    "pending",
  ],
  ["a state that does not exist", {}, { issuingState: "ZZ" }, "invalid"],
  ["a name that no license prints", {}, { fullName: "李明" }, "invalid"],
  ["a state ID card", { documentType: "ID" }, {}, "id_card"],
  ["an issuer outside the US", { issuingState: "ON" }, {}, "pending"],
];

for (const [name, license, typed, expected] of OUTCOMES) {
  test(`${name}: ${expected}`, async () =>
    assert.equal((await scan(license, typed)).outcome, expected));
}

test("approval is at the operator's limit, and the raw barcode is not stored", async () => {
  const { customer } = await scan();
  const user = await customer.get("/me");
  assert.deepEqual([user.approvalStatus, user.approvedMonthlyLimitCents], ["approved", 450_00]);
  const rowsOf = (table) =>
    server.ctx.db.selectFrom(table).selectAll().where("userId", "=", customer.id).execute();
  const row = [await rowsOf("licenseScans"), await rowsOf("uploads")];
  assert.doesNotMatch(JSON.stringify(row), /ANSI|DAQ|SPECIMEN/);
});

test("a license that another account holds waits for an agent, and does not say why", async () => {
  await scan({ licenseNumber: "SHARED1" });
  const second = await scan({ licenseNumber: "SHARED1" });
  assert.deepEqual(
    [second.outcome, second.reason],
    ["pending", "An agent is checking your license."],
  );
});

test("a declined user may scan again", async () => {
  const { customer } = await scan({ dob: "2015-01-01" });
  assert.equal((await scan({}, {}, customer)).outcome, "approved");
});

test("an agent cannot approve someone under 18", async () => {
  const { customer, id } = await scan({ dob: "2009-03-10" });
  const decision = `/staff/license-scans/${id}/decision`;
  await staff.refused("409 wrong_state", "POST", decision, { decision: "approved" });
  assert.equal((await customer.get("/me")).approvalStatus, "declined");
});

test("an agent cannot approve a state or name that an earlier release let through", async () => {
  for (const stored of [{ issuingState: "ZZ" }, { fullName: "李明" }]) {
    const { id } = await scan({}, NO_BARCODE);
    await updateRow(server.ctx.db, "licenseScans", id, stored);
    await staff.refused("409 wrong_state", "POST", `/staff/license-scans/${id}/decision`, {
      decision: "approved",
    });
  }
});

for (const verdict of [
  { decision: "declined", reason: "Blurred." },
  { decision: "approved", limitCents: 700_00 },
]) {
  test(`once an agent has ${verdict.decision} a user, later scans stay pending`, async () => {
    const { customer, id } = await scan({}, NO_BARCODE);
    await staff.post(`/staff/license-scans/${id}/decision`, verdict);
    const user = await customer.get("/me");
    assert.deepEqual(
      [user.approvalStatus, user.approvedMonthlyLimitCents],
      [verdict.decision, verdict.limitCents ?? null],
    );
    assert.equal((await scan({}, {}, customer)).outcome, "pending");
    await staff.refused("409 wrong_state", "POST", `/staff/license-scans/${id}/decision`, verdict);
  });
}

test("the server reads the barcode from a photo", async () => {
  const customer = await server.signUp();
  const { ref } = (
    await customer.upload(await drawSampleLicense("back", { licenseNumber: "P4455" }))
  ).body;
  const fields = await customer.post("/license-scans/read", { imageRef: ref });
  assert.equal(fields.licenseNumber, "P4455");
  const { decision } = await customer.post("/license-scans", {
    ...fields,
    frontImageRef: ref,
    backImageRef: ref,
  });
  assert.equal(decision, "approved");
  const blank = (await customer.upload(await blankPhoto())).body;
  await customer.refused("422 unreadable", "POST", "/license-scans/read", { imageRef: blank.ref });
});

test("a photo is read once, however often it is asked about", async (t) => {
  const read = t.mock.method(server.ctx.barcodeReader, "read");
  const customer = await server.signUp();
  const body = await licenseScan(customer);
  const ask = () => customer.post("/license-scans/read", { imageRef: body.backImageRef });
  await Promise.all([ask(), ask(), ask()]);
  assert.equal((await customer.post("/license-scans", body)).decision, "approved");
  assert.equal(read.mock.callCount(), 1);
});

test("a busy reader asks for another try, and sends nobody to an agent", async (t) => {
  const read = t.mock.method(server.ctx.barcodeReader, "read", () => Promise.reject(readerBusy()));
  const { customer, body, outcome } = await scan();
  assert.equal(outcome, "reader_busy");
  await customer.refused("503 reader_busy", "POST", "/license-scans/read", {
    imageRef: body.backImageRef,
  });
  assert.deepEqual(await customer.all("/license-scans"), []);
  read.mock.restore();
  assert.equal((await customer.post("/license-scans", body)).decision, "approved");
});

test("photos lose their metadata, and only their owner and staff see them", async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const tagged = sharp(await blankPhoto(64, 40))
    .withExif({ IFD0: { Artist: "Ana" } })
    .withMetadata({ orientation: 6 });
  const { ref } = (await owner.upload(await tagged.toBuffer())).body;
  const { exif, width } = await sharp(await owner.get(`/uploads/${ref}`)).metadata();
  assert.deepEqual([exif, width], [undefined, 40]);
  await staff.get(`/uploads/${ref}`);
  await other.refused("404 not_found", "GET", `/uploads/${ref}`);
  await other.refused("404 not_found", "POST", "/license-scans", {
    ...(await licenseScan(other)),
    frontImageRef: ref,
  });
});

test("expiry is checked again at an agent's approval, Start, signing and handover", async () => {
  const expiring = () => server.approved({}, { expiry: "2027-03-09" });
  await server.moveClock("2027-03-10T05:50:00Z");
  const waiting = await scan({ expiry: "2027-03-09" }, NO_BARCODE);
  const renewer = await expiring();
  const starter = await expiring();
  const signer = await server.reach("draft", { customer: await expiring() });
  const collector = await server.reach("scheduled", { customer: await expiring() });
  await server.advance({ minutes: 15 });
  const waitingPath = `/staff/license-scans/${waiting.id}`;
  await staff.refused("409 license_expired", "POST", `${waitingPath}/decision`, {
    decision: "approved",
  });
  assert.match((await staff.get(waitingPath)).obstacle, /expired/);
  assert.equal((await starter.get("/standing")).licenseExpired, true);
  assert.equal((await starter.all("/license-scans"))[0].expired, true);
  assert.equal((await scan({}, { keepApproval: true }, renewer)).expired, false);
  await assert.rejects(server.draft(starter), /409.*license_expired/);
  await assert.rejects(server.sign(signer.customer, signer.subscription), /409.*license_expired/);
  await staff.refused(
    "409 license_expired",
    "POST",
    `/staff/subscriptions/${collector.subscription.id}/handover`,
  );
});

test("a customer who was declined after paying is not handed the car", async () => {
  const { customer, subscription } = await server.reach("scheduled");
  const [{ id }] = await customer.all("/license-scans");
  await staff.post(`/staff/license-scans/${id}/decision`, { decision: "declined" });
  const handover = `/staff/subscriptions/${subscription.id}/handover`;
  await staff.refused("409 not_approved", "POST", handover);

  const again = await scan({}, {}, customer);
  assert.equal(again.outcome, "pending");
  await staff.refused("409 not_approved", "POST", handover);
  await staff.post(`/staff/license-scans/${again.id}/decision`, { decision: "approved" });
  assert.equal((await staff.post(handover)).state, "active");
});

test("a renewal that waits for an agent does not stop the handover", async () => {
  const { customer, subscription } = await server.reach("scheduled");
  assert.equal((await scan({}, NO_BARCODE, customer)).outcome, "pending");
  const { state } = await staff.post(`/staff/subscriptions/${subscription.id}/handover`);
  assert.equal(state, "active");
});

test("a photo that was never used is cleared after a week, also by a server that has just started", async () => {
  const { customer, frontImageRef } = await scan();
  const { ref } = (await customer.upload(await blankPhoto())).body;
  await server.advance({ days: 8 });
  const stop = await startHousekeeping(server.ctx);
  stop();
  await customer.refused("404 not_found", "GET", `/uploads/${ref}`);
  await customer.get(`/uploads/${frontImageRef}`);
});
