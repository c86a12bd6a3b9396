import { button } from "./locators.js";

/** A row or tile, whose name goes on with its second line. */
export const tile = (page, start) => page.getByRole("button", { name: new RegExp(`^${start}`) });

export async function say(page, body) {
  const field = page.getByLabel("Message", { exact: true });
  await field.fill(body);
  await button(page, "Send").click();
  await page.waitForFunction((input) => input.value === "", await field.elementHandle());
}

/** All that the website has put in the browser's storage, as one text. */
export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

export const untilStored = (page, text) =>
  page.waitForFunction((wanted) => JSON.stringify({ ...localStorage }).includes(wanted), text);

/** Waits until the website could start with no connection. */
export const untilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);
