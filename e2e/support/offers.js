import { formatMoney } from "../../rules/money.js";
import { button, shown } from "./locators.js";

export const badge = (page) => shown(page, /^Driver offer$/);

export const linkedPill = (page) => shown(page, /^Linked$/);

export function driverPrice(page, { driverMonthlyCents, monthlyCents }) {
  const [driver, standard] = [driverMonthlyCents, monthlyCents].map(formatMoney);
  const name = `driver price ${driver} a month, down from ${standard}`;
  return page.getByRole("group", { name, exact: true }).first();
}

export const standardPrice = (page, { monthlyCents }) =>
  page.getByRole("group", { name: `${formatMoney(monthlyCents)} a month`, exact: true }).first();

/** In the open password sheet. */
export async function submitPartnerPassword(page, { email, password }) {
  await page.getByLabel("Driver account email").fill(email);
  await page.getByLabel("Driver account password").fill(password);
  await button(page, "Link account").click();
}

/** On the partner's consent page. */
export async function allow(page, { email, password }) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, "Allow").click();
}

/** The two ways to link from Offers. */
export const LINK_WAYS = {
  async password(page, credentials) {
    await button(page, "Link with email and password").click();
    await submitPartnerPassword(page, credentials);
  },
  async consent(page, credentials) {
    await button(page, "Link with Ride Partner").click();
    await allow(page, credentials);
  },
};

/** From Offers, through the dialog. */
export async function unlink(page) {
  await button(page, "Unlink").click();
  await button(page, "Unlink my account").click();
  await shown(page, /^Unlinked$/).waitFor();
}

/** Has the app ask for the user now, as it does on coming back to the foreground. */
export const returnToForeground = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event("visibilitychange", { bubbles: true })));

/** Chicago's offers as a linked driver sees them, cheapest first. */
export async function offeredCars(server) {
  const scout = await server.linked(await server.signUp());
  return scout.all("/vehicles?marketId=chicago&driverOffer=true");
}
