// The same calls against the fake and against the real server, so that the two cannot drift apart.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";
import { drawSampleLicense, sampleBarcodeText } from "../../demo/sample-license.js";
import { blankPhoto, PASSWORD } from "../../server/testing/journeys.js";
import { startServer } from "../../server/testing/server.js";
import { createClient } from "./client.js";
import { DRIVER } from "./fake/driverLink.js";
import { createFakeClient } from "./fake/index.js";

const server = await startServer();
after(() => server.close());

const CLIENTS = {
  fake: createFakeClient,
  real: (options) => createClient({ origin: server.origin, ...options }),
};
const CHICAGO = { marketId: "chicago" };

function connect(create) {
  const device = { token: null, ended: [] };
  const api = create({
    getToken: () => device.token,
    onSessionEnd: (token) => device.ended.push(token),
  });
  async function signUp() {
    const account = { name: "Dana", email: `${randomUUID()}@example.com`, password: PASSWORD };
    device.token = (await api.signUp({ ...account, ...CHICAGO })).token;
    return account;
  }
  return { api, device, signUp };
}

const pricesOf = ({ items }) => items.map((car) => car.shownMonthlyCents);

for (const [name, create] of Object.entries(CLIENTS)) {
  describe(`the ${name} client`, () => {
    test("signs up, edits the profile, signs out and in, and deletes the account", async () => {
      const { api, device, signUp } = connect(create);
      const account = await signUp();
      assert.equal((await api.updateMe({ name: "Dana Reyes" })).name, "Dana Reyes");
      assert.equal(await api.signOut(), null);
      await assert.rejects(api.getMe(), { status: 401 });
      assert.deepEqual(device.ended, [device.token]);

      device.token = null;
      const { token, user } = await api.signIn({
        email: account.email.toUpperCase(),
        password: PASSWORD,
      });
      assert.deepEqual([user.name, user.approvalStatus], ["Dana Reyes", "none"]);
      device.token = token;
      await api.deleteMe();
      await assert.rejects(api.getMe(), { status: 401 });
    });

    test("names each refusal, and a wrong password ends no session", async () => {
      const { api, device, signUp } = connect(create);
      const { email } = await signUp();
      const account = { name: "Dana", email, password: PASSWORD };
      await assert.rejects(api.signUp(account), { status: 409, code: "email_taken" });
      await assert.rejects(api.signUp({ ...account, password: "short" }), {
        code: "invalid",
        fields: { password: "Use a password of at least 8 characters." },
      });
      await assert.rejects(api.signIn({ email, password: "not the one" }), {
        code: "wrong_credentials",
      });
      await assert.rejects(
        api.confirmPasswordReset({ email, code: "00000000", password: PASSWORD }),
        { code: "bad_code" },
      );
      await assert.rejects(api.getVehicle(randomUUID()), { status: 404 });
      assert.deepEqual(device.ended, []);
    });

    test("pages, sorts and filters cars, with no driver price for a guest", async () => {
      const { api } = connect(create);
      const all = await api.listVehicles({ ...CHICAGO, limit: 100 });
      const prices = pricesOf(all);
      assert.deepEqual(
        prices,
        prices.toSorted((a, b) => a - b),
      );
      assert.ok(all.items.every((car) => !car.driverOffer && car.driverMonthlyCents === null));

      const { nextCursor: cursor, total } = await api.listVehicles({ ...CHICAGO, limit: 2 });
      assert.equal(total, prices.length);
      assert.deepEqual(
        pricesOf(await api.listVehicles({ ...CHICAGO, limit: 2, cursor })),
        prices.slice(2, 4),
      );

      const range = { minCents: prices[1], maxCents: prices[3], sort: "price_desc" };
      const within = prices.filter((cents) => cents >= prices[1] && cents <= prices[3]).reverse();
      assert.deepEqual(pricesOf(await api.listVehicles({ ...CHICAGO, ...range })), within);
      assert.deepEqual((await api.listVehicles({ ...CHICAGO, driverOffer: true })).items, []);
      assert.deepEqual((await api.listVehicles({ marketId: "austin" })).items, []);

      const lots = (await api.listLots(CHICAGO)).items;
      assert.equal(
        lots.reduce((sum, lot) => sum + lot.vehicleCount, 0),
        total,
      );
    });

    test("links a driver account, lists its offers, and unlinks", async () => {
      const { api, signUp } = connect(create);
      await signUp();
      for (const [code, credentials] of Object.entries({
        partner_rejected: { ...DRIVER, password: "wrong" },
        driver_ineligible: { ...DRIVER, email: "ineligible@partner.example" },
      })) {
        await assert.rejects(api.linkDriver(credentials), { status: 422, code });
      }
      await assert.rejects(api.linkDriver({ code: "made up", state: "made up" }), {
        extras: { reason: "consent_expired" },
      });
      assert.ok(new URL((await api.startDriverConsent()).url).searchParams.has("state"));

      const link = await api.linkDriver(DRIVER);
      assert.deepEqual([link.status, link.linkRevision], ["active", 1]);
      assert.equal((await api.checkDriverLink()).status, "active");
      const { items, total } = await api.listDriverOffers(CHICAGO);
      assert.ok(items[0].savingCents > items.at(-1).savingCents);
      await api.saveVehicle(items[0].id);
      const preview = { offerCount: total, savedOffers: [items[0]], subscription: null };
      assert.deepEqual(await api.previewUnlink(), preview);

      assert.equal((await api.unlinkDriver()).linkRevision, 2);
      assert.deepEqual((await api.listDriverOffers(CHICAGO)).items, []);
      const history = (await api.listDriverLinkHistory()).items;
      assert.deepEqual(
        history.map(({ cause }) => cause),
        ["user", "password"],
      );
    });

    test("saves a car and joins a waitlist once, however often asked", async () => {
      const { api, signUp } = connect(create);
      const [{ id }] = (await api.listVehicles(CHICAGO)).items;
      await assert.rejects(api.saveVehicle(id), { status: 401 });
      await signUp();
      await api.saveVehicle(id);
      await api.saveVehicle(id);
      assert.deepEqual(
        (await api.listSavedVehicles()).items.map((car) => car.id),
        [id],
      );
      await api.unsaveVehicle(id);
      assert.deepEqual((await api.listSavedVehicles()).items, []);

      const entry = await api.joinWaitlist({ marketId: "austin" });
      assert.equal((await api.joinWaitlist({ marketId: "austin" })).id, entry.id);
      await api.joinWaitlist({ marketId: null, area: "Boise" });
      await api.leaveWaitlist(entry.id);
      assert.deepEqual(
        (await api.listWaitlist()).items.map(({ area }) => area),
        ["Boise"],
      );
    });

    test("uploads a license, reads its barcode and decides on it", async () => {
      const { api, signUp } = connect(create);
      await signUp();
      const upload = async (bytes, barcode) => {
        const uri = `data:image/jpeg;base64,${bytes.toString("base64")}`;
        if (barcode) api.fake?.world.barcodes.set(uri, barcode);
        return (await api.uploadImage(uri)).ref;
      };
      const frontImageRef = await upload(await blankPhoto());
      const backImageRef = await upload(await drawSampleLicense("back"), sampleBarcodeText());
      await assert.rejects(api.readLicense(frontImageRef), { status: 422, code: "unreadable" });
      const { firstName, lastName, ...fields } = await api.readLicense(backImageRef);
      const submit = (changes) =>
        api.submitLicenseScan({ frontImageRef, backImageRef, ...fields, ...changes });

      await assert.rejects(submit({ expiry: "2020-01-01" }), { code: "license_expired" });
      assert.equal((await submit({ dob: "2020-01-01" })).decision, "declined");
      assert.equal((await submit({ fullName: "Someone Else" })).decision, "pending");
      const scan = await submit();
      assert.deepEqual([scan.decision, scan.limitCents], ["approved", 500_00]);
      assert.deepEqual(await submit({ fullName: "Someone Else", keepApproval: true }), scan);
      assert.deepEqual((await api.listLicenseScans({ limit: 1 })).items, [scan]);
      assert.equal((await api.getMe()).approvedMonthlyLimitCents, 500_00);
    });
  });
}

test("the fake's records have the server's fields", async () => {
  async function fieldsFrom(create) {
    const { api, signUp } = connect(create);
    await signUp();
    const [vehicle] = (await api.listVehicles(CHICAGO)).items;
    const records = {
      vehicle,
      detail: await api.getVehicle(vehicle.id),
      user: await api.getMe(),
      settings: await api.getSettings(),
      market: (await api.listMarkets()).items[0],
      lot: (await api.listLots(CHICAGO)).items[0],
      link: await api.linkDriver(DRIVER),
      offer: (await api.listDriverOffers(CHICAGO)).items[0],
      linkEvent: (await api.listDriverLinkHistory()).items[0],
      entry: await api.joinWaitlist({ marketId: "austin" }),
    };
    return Object.entries(records)
      .flatMap(([kind, record]) => Object.keys(record).map((field) => `${kind}.${field}`))
      .sort();
  }
  assert.deepEqual(await fieldsFrom(CLIENTS.fake), await fieldsFrom(CLIENTS.real));
});
