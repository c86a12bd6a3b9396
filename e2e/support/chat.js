import { button } from "./locators.js";

export async function say(page, body) {
  const field = page.getByLabel("Message", { exact: true });
  await field.fill(body);
  await button(page, "Send").click();
  await page.waitForFunction((input) => input.value === "", await field.elementHandle());
}
