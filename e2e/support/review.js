import path from "node:path";
import { inspect, NARROW, PHONE, WIDE } from "./browser.js";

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

/** Inspects the page at phone size. For screenshots, it also tries text at 200% and other widths. */
export async function review(page, name) {
  await page.setViewportSize(PHONE);
  await inspect(page, `${name}-${PHONE.width}`);
  if (!process.env.SCREENSHOTS) return;
  await page.evaluate(scaleText, 2);
  await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}-large.png`) });
  await page.evaluate(scaleText, null);
  for (const viewport of [NARROW, WIDE]) {
    await page.setViewportSize(viewport);
    await inspect(page, `${name}-${viewport.width}`);
  }
  await page.setViewportSize(PHONE);
}
