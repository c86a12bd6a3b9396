// One customer passes through every standing, with each screen open in a tab of its own. After each
// event, every tab is read as it was left, and each screen again on a device that restarts.
import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { breakProvider, reversePayment } from "../server/testing/faults.js";
import { METHODS } from "../server/testing/journeys.js";
import { keepPicture, startWebsite } from "./support/browser.js";
import { offeredCars } from "./support/offers.js";
import { faultsIn, readFacts, SCREENS } from "./support/standings.js";

const PATIENCE_MS = 30_000;
const NUDGE_MS = 2000;

const { server, open } = await startWebsite({ DEMO_NOW: "2027-03-01T18:00:00Z" });
const { staff } = server;
const customer = await server.linked();
const [car] = await offeredCars(server);
await customer.put(`/saved-vehicles/${car.id}`);

let own;
let mendProvider;
const hold = async () => (own = await server.draft(customer, car));
const sign = () => server.sign(customer, own);
const pay = (method) => server.pay(customer, own, method);
const openSheet = () => customer.post(`/subscriptions/${own.id}/payment-intent`);
const agent = (step, body) => staff.post(`/staff/subscriptions/${own.id}/${step}`, body);
const editCar = (changes) => staff.patch(`/staff/vehicles/${car.id}`, changes);
const payNow = () => customer.post("/billing/pay");
const wait = (days, minutes) => () => server.advance({ days, minutes });
const cutProvider = (t) => (mendProvider = breakProvider(t, server.ctx.providers.payments));
const newestPayment = async () => (await customer.get("/payments")).items[0];

const useMethod = (method) => async () =>
  server.confirm((await customer.post("/payment-method-setups")).clientSecret, method);

async function payInOutage(t) {
  const { clientSecret, paymentId } = await openSheet();
  cutProvider(t);
  await server.confirm(clientSecret);
  await customer.get(`/payments/${paymentId}`);
}

async function giveNotice() {
  const { earliestReturnDate: returnDate } = await customer.get(`/subscriptions/${own.id}`);
  await customer.post(`/subscriptions/${own.id}/return`, { returnDate });
}

const changeOffer = () =>
  editCar({
    driverMonthlyCents: car.driverMonthlyCents + 7_00,
    upfrontCents: car.upfrontCents + 11_00,
  });
const loseLink = () => server.setPartnerAccount(customer.partner.email, { status: "revoked" });
const reverse = async () => reversePayment(server, await newestPayment());
const schedule = () => server.schedule(customer, own);
const handOver = () => agent("handover");
const service = () => editCar({ status: "available" });
const payWith = (method) => () => pay(method);
const payByCard = payWith(METHODS.good);
const endOutage = [() => mendProvider(), wait(0, 20)];

// A name, the events that lead there, and the standing: the subscription's state, what became of its
// upfront fee, and whatever else is true. `debt` is "unpaid", "checking" or "early" (not yet due).
// prettier-ignore
const STANDINGS = [
  ["a draft", [], { state: "draft", fee: "due" }],
  ["a changed offer, signed, with the sheet only opened", [changeOffer, sign, openSheet], { state: "signed", fee: "due" }],
  ["an ended hold", [wait(0, 31)], { state: "cancelled", fee: "none", ended: "has ended", checkout: "Your hold has ended" }],
  ["a declined card", [hold, sign, payWith(METHODS.declined)], { state: "signed", fee: "due", checkout: "Your card was declined." }],
  ["a payment in doubt", [payInOutage], { state: "signed", fee: "checking" }],
  ["paid", endOutage, { state: "paid", fee: "paid" }],
  ["a lost link", [loseLink], { state: "paid", fee: "paid" }],
  ["a reversed fee", [reverse], { state: "paid", fee: "owed", debt: "unpaid", pill: "FEE OWED", checkout: "was reversed" }],
  ["scheduled", [payNow, schedule], { state: "scheduled", fee: "paid" }],
  ["active", [handOver], { state: "active", fee: "paid" }],
  ["a debt", [useMethod(METHODS.failsMonthly), wait(31)], { state: "active", fee: "paid", debt: "unpaid" }],
  ["a debt's payment in doubt", [cutProvider, payNow], { state: "active", fee: "paid", debt: "checking" }],
  ["returning", [...endOutage, useMethod(METHODS.good), giveNotice], { state: "returning", fee: "paid" }],
  ["an overdue car", [wait(33)], { state: "returning", fee: "paid", overdue: true, pill: "OVERDUE" }],
  ["returned", [() => agent("return"), wait(0, 1), service], { state: "returned", fee: "paid", debt: "early" }],
  ["a bank debit, with the last car's bill not yet due", [hold, sign, payWith(METHODS.failingBank)], { state: "signed", fee: "processing", debt: "early" }],
  ["a failed debit", [wait(3)], { state: "cancelled", fee: "none", debt: "early", ended: "has ended", checkout: "didn't go through" }],
  ["a hold that ends with its payment in doubt", [hold, sign, payInOutage, wait(0, 31)], { state: "cancelled", fee: "checking", debt: "early", ended: "has ended", checkout: "still checking your payment" }],
  ["cancelled by staff", [...endOutage, payNow, hold, sign, payByCard, () => agent("cancel", { reason: "Hail" })], { state: "cancelled", fee: "refunded", ended: "was cancelled", checkout: "We refunded" }],
  ["ended by staff", [hold, sign, payByCard, schedule, handOver, () => agent("end", { reason: "Wrecked" }), service], { state: "returned", fee: "paid", pill: "ENDED", checkout: "Our team ended" }],
];

/** Runs in the page: `poll()` runs its slow timers now. A screen that never polls still never learns. */
function takeOverPolls() {
  const { setInterval, clearInterval } = window;
  const polls = new Map();
  window.setInterval = (run, ms) => {
    const id = setInterval(run, ms);
    if (ms >= 4000 && ms <= 30_000) polls.set(id, run);
    return id;
  };
  window.clearInterval = (id) => {
    polls.delete(id);
    clearInterval(id);
  };
  window.poll = () => [...polls.values()].forEach((run) => run());
}

/** Runs in the page: opens another screen with no new start. */
function moveTo(url) {
  history.replaceState(null, "", url);
  dispatchEvent(new PopStateEvent("popstate"));
}

async function faultsOn(page, name, facts, nudge) {
  const deadline = Date.now() + PATIENCE_MS;
  let nudgedAt = 0;
  for (;;) {
    if (nudge && Date.now() - nudgedAt > NUDGE_MS) {
      await nudge();
      nudgedAt = Date.now();
    }
    await setTimeout(100);
    const text = (await page.locator("body").innerText()).replace(/\s+/g, " ");
    const faults = faultsIn(text, SCREENS[name], facts);
    if (faults.length === 0) return [];
    if (Date.now() > deadline) return [`${name} ${faults.join(" and ")}: ${text}`];
  }
}

const NAMES = Object.keys(SCREENS);
const urlOf = (name) => SCREENS[name].url({ car, subscription: own });

async function openTabs(t) {
  const first = await open(t, "/profile", { customer });
  await first.context().addInitScript(takeOverPolls);
  const tabs = {};
  for (const name of NAMES) {
    tabs[name] = await first.context().newPage();
    await tabs[name].goto(urlOf(name));
    await tabs[name].getByRole("heading").first().waitFor();
  }
  await first.close();
  return tabs;
}

async function readLeftOpen(tabs, facts) {
  const read = (name) =>
    faultsOn(tabs[name], name, facts, () => tabs[name].evaluate(() => window.poll()));
  return (await Promise.all(NAMES.map(read))).flat();
}

/** Each standing starts the app on another screen, and goes on from there. */
async function readRestarted(page, facts, turn) {
  const faults = [];
  for (const step of NAMES.keys()) {
    const name = NAMES[(turn + step) % NAMES.length];
    await (step === 0 ? page.goto(urlOf(name)) : page.evaluate(moveTo, urlOf(name)));
    faults.push(...(await faultsOn(page, name, facts)));
    await keepPicture(page, `standing-${turn}-${name}`);
  }
  return faults;
}

test("every screen tells the truth about every standing", async (t) => {
  await hold();
  const [tabs, device] = await Promise.all([openTabs(t), open(t, "/profile", { customer })]);

  for (const [turn, [standing, events, expected]] of STANDINGS.entries()) {
    await t.test(standing, async () => {
      // The app is closed meanwhile, so that what it has stored is out of date.
      await device.goto("about:blank");
      for (const event of events) {
        await event(t);
        // A new hold has addresses of its own, which are then left open like the rest.
        for (const name of event === hold ? ["Checkout", "Delivery"] : []) {
          await tabs[name].goto(urlOf(name));
          await tabs[name].getByRole("heading").first().waitFor();
        }
      }
      const facts = { ...(await readFacts(customer, own)), ...expected };
      assert.equal(facts.subscription.state, expected.state);
      const [leftOpen, restarted] = await Promise.all([
        readLeftOpen(tabs, facts),
        readRestarted(device, facts, turn),
      ]);
      assert.deepEqual({ leftOpen, restarted }, { leftOpen: [], restarted: [] });
    });
  }
});
