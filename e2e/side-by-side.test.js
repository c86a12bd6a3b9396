import assert from "node:assert/strict";
import { test } from "node:test";
import { vehicleName } from "../rules/vehicle.js";
import { startWebsite } from "./support/browser.js";
import { captureLicense } from "./support/camera.js";
import { say } from "./support/chat.js";
import { goOnToDelivery, pay, sign } from "./support/checkout.js";
import { card, confirm, consoleOpener, goTo, handOver, link } from "./support/console.js";
import {
  badge,
  driverPrice,
  LINK_WAYS,
  linkedPill,
  returnToForeground,
  standardPrice,
} from "./support/offers.js";
import { button, field, seen, tab, tile } from "./support/locators.js";

const { server, open } = await startWebsite();
const openConsole = consoleOpener(open);

test("the app shows the result of everything that an agent does, from license to return", async (t) => {
  const name = "Jordan Sample";
  const customer = await server.signUp({ name });
  const [app, desk] = await Promise.all([open(t, "/offers", { customer }), openConsole(t)]);
  await LINK_WAYS.password(app, await server.partnerAccount({ name }));
  await linkedPill(app).waitFor();
  const [car, otherCar, thirdCar] = await customer.all(
    "/vehicles?marketId=chicago&driverOffer=true",
  );

  async function openFromQueue(queue) {
    await goTo(desk, "Queues");
    await link(desk.getByRole("navigation", { name: "Queues" }), queue).click();
    await link(desk.getByRole("group", { name: queue }), name).click();
  }

  await t.test("a pending license is approved", async () => {
    await app.goto(`/cars/${car.id}`);
    await button(app, "Start").click();
    await captureLicense(app);
    await field(app, "Full name").fill("Jordan Q");
    await button(app, "Submit for approval").click();
    await seen(app, "We're checking your license");
    await openFromQueue("Licenses");
    await button(desk, "Approve").click();
    await confirm(desk, "Approve license");
    await seen(app, "You're approved");
  });

  await t.test("the car is signed for and paid", async () => {
    await button(app, "Start").click();
    await sign(app);
    await pay(app);
    await goOnToDelivery(app);
    await button(app, "Book pickup").click();
    await openFromQueue("Handovers");
    await seen(card(desk, "Payments"), "Succeeded");
    await seen(card(desk, "Contract"), "Driver price: Locked");
  });

  await t.test("it is made ready and handed over", async () => {
    await button(desk, "Mark ready").click();
    await confirm(desk, "Mark ready");
    await seen(app, "Your car is ready");
    await button(app, "Go to My Car").click();
    await handOver(desk);
    await tile(app, "Roadside Help").waitFor();
  });

  await t.test("a chat is answered", async () => {
    await tab(app, "Chat").click();
    await say(app, "Where is the spare tire?");
    await openFromQueue("Chats");
    await seen(card(desk, "Car"), vehicleName(car));
    await field(desk, "Reply").fill("Under the trunk floor.");
    await button(desk, "Send").click();
    await seen(app, "Under the trunk floor.");
  });

  await t.test("an offer is withdrawn", async () => {
    await app.goto(`/cars/${otherCar.id}`);
    await driverPrice(app, otherCar).waitFor();
    await desk.goto(`/console/cars/${otherCar.id}`);
    await field(desk, "Driver price (optional)").fill("");
    await button(desk, "Save changes").click();
    await seen(desk, /^Saved/);
    await app.reload();
    await standardPrice(app, otherCar).waitFor();
  });

  await t.test("the link is revoked, and the contract keeps its price", async () => {
    await app.goto(`/cars/${thirdCar.id}`);
    await driverPrice(app, thirdCar).waitFor();
    await goTo(desk, "Drivers");
    await link(desk, name).click();
    await button(desk, "Revoke").click();
    await confirm(desk, "Revoke link");
    await returnToForeground(app);
    await standardPrice(app, thirdCar).waitFor();
    await badge(app).waitFor({ state: "hidden" });
    await app.goto("/my-car");
    await seen(app, /is locked and saves/);
  });

  await t.test("the car is returned", async () => {
    await tile(app, "Return Car").click();
    await app.getByRole("radio", { disabled: false }).first().click();
    await button(app, "Give notice").click();
    await button(app, "Confirm return").click();
    await button(app, "Cancel notice").waitFor();
    await app.goto("/my-car");
    await openFromQueue("Returns");
    await button(desk, "Take back").click();
    await field(desk, "Odometer").fill(String(car.mileage + 120));
    await confirm(desk, "Confirm return");
    await button(app, "Find your next car").waitFor();
    const [{ state, monthlyCents }] = await customer.all("/subscriptions");
    assert.deepEqual([state, monthlyCents], ["returned", car.driverMonthlyCents]);
  });
});
