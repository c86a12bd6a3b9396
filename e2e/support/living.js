import { inspect, NARROW, PHONE, WIDE } from "./browser.js";

export const button = (page, name) => page.getByRole("button", { name, exact: true });

/** A row or tile, whose name goes on with its second line. */
export const tile = (page, start) => page.getByRole("button", { name: new RegExp(`^${start}`) });

export const tab = (page, name) => page.getByRole("tab", { name, exact: true });

export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const seen = (page, text) => shown(page, text).waitFor();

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

function scaleText(factor) {
  const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] *")]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => !style.fontFamily.includes("ionicons"))
    .filter(({ element }) => !element.closest("[role=navigation]"))
    .map(({ element, style }) => [element, style.fontSize, style.lineHeight]);
  for (const [{ style }, ...sizes] of texts) {
    [style.fontSize, style.lineHeight] = sizes.map((size) =>
      factor && size !== "normal" ? `${parseFloat(size) * factor}px` : "",
    );
  }
}

/** Inspects the page. For screenshots, it also tries other widths and text at 200%. */
export async function review(page, name) {
  await inspect(page, `${name}-390`);
  if (!process.env.SCREENSHOTS) return;
  await page.evaluate(scaleText, 2);
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-large.png` });
  await page.evaluate(scaleText, null);
  for (const viewport of [NARROW, WIDE]) {
    await page.setViewportSize(viewport);
    await inspect(page, `${name}-${viewport.width}`);
  }
  await page.setViewportSize(PHONE);
}
