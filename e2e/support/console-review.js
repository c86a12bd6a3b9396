import assert from "node:assert/strict";
import { inspect, keepPicture, PHONE, WIDE } from "./browser.js";
import { confirm, dialog } from "./console.js";
import { button } from "./locators.js";

// These three run in the page, so each holds all that it needs.

/** Controls with no label, or with no 44 points across and down at which a tap reaches them. */
function controlFaults() {
  const TARGET = 44;
  const scope = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
  const controls = [...scope.querySelectorAll("a[href], button, input, select, textarea")].filter(
    (control) => control.checkVisibility({ visibilityProperty: true }),
  );

  function isEasyToTap(control) {
    // A label works its field, and a row leads where its first link does.
    const cell = control.matches("a") && control.closest(".linked-row td:first-child");
    const parts = [control, ...(control.labels ?? []), ...(cell ? [cell] : [])];
    const isLarge = (part) => Math.min(part.offsetWidth, part.offsetHeight) >= TARGET;
    const reaches = (x, y) => {
      const top = document.elementsFromPoint(x, y).find((hit) => !hit.closest(".toasts"));
      return control.closest(".toasts") || parts.some((part) => part.contains(top));
    };
    const drawn = parts.find((part) => part.offsetWidth > 1);
    drawn.scrollIntoView({ block: "center", inline: "center" });
    const [{ x, y, width, height }] = drawn.getClientRects();
    const [across, down] = [x + width / 2, y + height / 2];
    const edges = [1 - TARGET / 2, TARGET / 2 - 1];
    return (
      parts.some(isLarge) &&
      edges.every((by) => reaches(across + by, down) && reaches(across, down + by))
    );
  }

  const scrolled = [...document.querySelectorAll("*")].map((box) => [
    box,
    box.scrollLeft,
    box.scrollTop,
  ]);
  const faults = controls.flatMap((control) => {
    const name =
      control.ariaLabel ||
      control.labels?.[0]?.innerText ||
      control.querySelector("img")?.alt ||
      (control.matches("a, button") && control.innerText.replace(/[\uE000-\uF8FF]/g, "").trim());
    if (!name) return `no label: ${control.outerHTML.slice(0, 200)}`;
    const size = `${control.offsetWidth} by ${control.offsetHeight}`;
    return isEasyToTap(control) ? [] : `small or covered target: ${name} (${size})`;
  });
  for (const [box, left, top] of scrolled) box.scrollTo(left, top);
  return faults;
}

/** Text that does not follow the reader's size, or that leaves the window or its box. */
function textFaults() {
  const faults = [];
  const smallest = parseFloat(getComputedStyle(document.documentElement).fontSize) * 0.68;
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { parentElement: element, data } = node;
    // An excerpt leads to its whole text.
    if (
      !data.trim() ||
      !element.checkVisibility({ opacityProperty: true }) ||
      element.closest("textarea, .excerpt")
    )
      continue;
    const size = parseFloat(getComputedStyle(element).fontSize);
    if (size < smallest) faults.push(`stays small: ${data}`);
    const range = new Range();
    range.selectNode(node);
    const text = range.getBoundingClientRect();
    // A line's box is taller than its letters.
    const slack = size * 0.3;
    for (let box = element; box && text.width > 0; box = box.parentElement) {
      const { overflowX, backgroundColor } = getComputedStyle(box);
      if (overflowX === "auto" || overflowX === "scroll") break;
      if (overflowX === "visible" && backgroundColor === "rgba(0, 0, 0, 0)") continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const across = Math.max(left - text.left, text.right - right);
      const down = Math.max(top - text.top, text.bottom - bottom);
      if (across > 1 || (down > slack && box !== document.body)) faults.push(`cut off: ${data}`);
    }
  }
  for (const box of document.querySelectorAll("html, [role=dialog]")) {
    if (box.scrollWidth > box.clientWidth) faults.push(`${box.localName} scrolls sideways`);
  }
  return [...new Set(faults)];
}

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
    for (const measure of [textFaults, controlFaults]) {
      faults.push(...(await page.evaluate(measure)).map((fault) => `${label} ${fault}`));
    }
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
