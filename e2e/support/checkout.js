import { METHODS } from "../../server/testing/journeys.js";
import { button } from "./locators.js";

const SHEET_LABELS = {
  number: "Card number",
  expiry: "Expiry (MM/YY)",
  cvc: "CVC",
  routingNumber: "Routing number",
  accountNumber: "Account number",
};

export const acceptButton = (page) => button(page, "Accept and sign");

const payButton = (page) => page.getByRole("button", { name: /^(Pay now|Try again)$/ });

export const paidHeading = (page) => page.getByRole("heading", { name: /is yours$/ });

export const signaturePad = (page) => page.getByLabel(/^Signature pad/);

export const termsBox = (page) => page.getByRole("region", { name: "Contract terms" });

export const providerPage = (page) => page.getByTitle("Payment details").contentFrame();

/** On Review & Sign: scrolls through the terms, which unlocks the pad, and gives consent. */
export async function readAndAgree(page) {
  await termsBox(page).evaluate((box) => (box.scrollTop = box.scrollHeight));
  await page.getByText("You've reached the end").waitFor();
  await page.getByRole("checkbox", { name: /^I agree to sign electronically/ }).check();
}

/** Draws one looping stroke of exactly this many points with the mouse. */
export async function draw(page, points = 60) {
  await signaturePad(page).scrollIntoViewIfNeeded();
  const { x, y, width, height } = await signaturePad(page).boundingBox();
  const moveTo = (step) =>
    page.mouse.move(
      x + width * (0.15 + (0.7 * step) / points) + 18 * Math.cos(step / 2),
      y + height * (0.45 + 0.22 * Math.sin(step / 2)),
    );
  await moveTo(0);
  await page.mouse.down();
  for (let step = 1; step < points; step += 1) await moveTo(step);
  await page.mouse.up();
}

/** From Review & Sign to Payment Setup. */
export async function sign(page) {
  await readAndAgree(page);
  await draw(page);
  await acceptButton(page).click();
  await payButton(page).waitFor();
}

/** Enters one of METHODS in the provider's open sheet and submits it. */
export async function fillSheet(
  page,
  { card, bank } = METHODS.good,
  tap = (target) => target.click(),
) {
  const sheet = providerPage(page);
  if (bank) await sheet.getByRole("tab", { name: "Bank account" }).click();
  for (const [name, value] of Object.entries(card ?? bank)) {
    await sheet.getByLabel(SHEET_LABELS[name]).fill(value);
  }
  await tap(sheet.getByRole("button", { name: /^(Pay \$|Save method)/ }));
}

/** On Payment Setup: pays, and waits for the sheet to close. */
export async function pay(page, method) {
  await payButton(page).click();
  await fillSheet(page, method);
  await page.getByTitle("Payment details").waitFor({ state: "detached" });
}

/** From a successful payment on to Delivery. */
export const goOnToDelivery = (page) =>
  page.getByRole("button", { name: "Choose pickup or delivery" }).click();

/** Makes `openAt(t, state, options)`: a new customer's checkout in that state, on a new device. */
export const checkoutOpener =
  (server, open) =>
  async (t, state, { customer: given, ...options } = {}) => {
    const { customer, subscription } = await server.reach(state, { customer: given });
    const page = await open(t, `/checkout/${subscription.id}`, { customer, ...options });
    const read = () => customer.get(`/subscriptions/${subscription.id}`);
    return { page, customer, subscription, read, state: async () => (await read()).state };
  };
