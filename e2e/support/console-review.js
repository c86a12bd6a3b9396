import assert from "node:assert/strict";
import { inspect, keepPicture, PHONE, WIDE } from "./browser.js";
import { confirm, dialog } from "./console.js";
import { layoutFaults } from "./layout.js";
import { button } from "./locators.js";

const motionFaults = () =>
  [...document.querySelectorAll("body *")]
    .filter((element) =>
      [null, "::before", "::after"].some((part) => {
        const { animationName, transitionDuration } = getComputedStyle(element, part);
        return animationName !== "none" || /[1-9]/.test(transitionDuration);
      }),
    )
    .map(({ className }) => `still moves: ${className}`);

const LAYOUTS = [
  { viewport: WIDE, percent: 100 },
  { viewport: WIDE, percent: 200 },
  { viewport: PHONE, percent: 100 },
  { viewport: PHONE, percent: 200 },
];

/**
 * Holds a page or dialog of the console to axe. Then, with motion reduced, measures it in a wide
 * window and on a phone, with the browser's text size at 100% and 200%.
 */
export async function review(page, name) {
  await inspect(page, `console-${name}`);
  const browser = await page.context().newCDPSession(page);
  async function layOut({ viewport, percent }) {
    const standard = (16 * percent) / 100;
    await browser.send("Page.setFontSizes", { fontSizes: { standard } });
    await page.setViewportSize(viewport);
    await page.waitForFunction(
      (wanted) => getComputedStyle(document.documentElement).fontSize === `${wanted}px`,
      standard,
    );
  }

  const before = { viewport: page.viewportSize(), percent: 100 };
  await page.emulateMedia({ reducedMotion: "reduce" });
  const faults = await page.evaluate(motionFaults);
  for (const layout of LAYOUTS) {
    const label = `${layout.viewport.width}-${layout.percent}`;
    await layOut(layout);
    await keepPicture(page, `console-${name}-${label}`);
    const found = await page.evaluate(layoutFaults, { probeTaps: true, wordsMayBreak: true });
    faults.push(...found.map((fault) => `${label} ${fault}`));
  }
  await layOut(before);
  await page.emulateMedia({ reducedMotion: null });
  await browser.detach();
  assert.deepEqual(faults, [], name);
}

/** Reviews the open dialog, then presses its button. */
export async function reviewAndConfirm(page, name) {
  await button(dialog(page), name).waitFor();
  await review(
    page,
    `dialog-${String(name)
      .toLowerCase()
      .match(/[a-z]+/g)
      .join("-")}`,
  );
  await confirm(page, name);
}
