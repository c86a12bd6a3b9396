import assert from "node:assert/strict";
import { inspect, keepPicture, NARROW, PHONE, WIDE } from "./browser.js";
import { layoutFaults, scaleText } from "./layout.js";

const ATTEMPTS = 5;

async function checkLayout(page, name, textScale) {
  const label = `${name}-${page.viewportSize().width}${textScale > 1 ? "-large" : ""}`;
  let faults;
  // A page that was just resized may need a moment to render again.
  for (let attempt = 0; attempt < ATTEMPTS && faults?.length !== 0; attempt += 1) {
    await page.waitForTimeout(attempt * 200);
    await page.evaluate(scaleText, textScale);
    faults = await page.evaluate(layoutFaults);
    if (textScale > 1) await keepPicture(page, label);
    await page.evaluate(scaleText, null);
  }
  assert.deepEqual(faults, [], `layout of ${label}`);
}

/**
 * Holds one of the app's screens to axe, and then to `layoutFaults` with text at 100% and 200%.
 * A phone's screen is also tried on the narrowest phone, and for screenshots in a wide window.
 */
export async function review(page, name, viewport = PHONE) {
  const thorough = Boolean(process.env.SCREENSHOTS);
  const others = thorough ? [NARROW, WIDE] : [NARROW];
  for (const size of viewport === PHONE ? [PHONE, ...others] : [viewport]) {
    await page.setViewportSize(size);
    if (size === viewport || thorough) await inspect(page, `${name}-${size.width}`);
    for (const textScale of [1, 2]) await checkLayout(page, name, textScale);
  }
  await page.setViewportSize(viewport);
}
