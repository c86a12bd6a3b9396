// These run in the page, so each function holds all that it needs.

/** Multiplies every text size, as a device's setting does, or with null puts them back. */
export function scaleText(factor) {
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

/**
 * What is wrong with the words and controls of the open dialog, or else of the whole page.
 * `probeTaps` also scrolls to each control, to see that nothing covers it. `wordsMayBreak` is
 * for tables, whose narrow cells would otherwise push the page sideways.
 */
export function layoutFaults({ probeTaps = false, wordsMayBreak = false } = {}) {
  const TARGET = 44;
  const SLACK = 1;
  const CONTROLS = `a[href], button, input, select, textarea, [role=button], [role=link], [role=tab],
    [role=radio], [role=checkbox], [role=switch]`;
  // A map is dragged past its edge, the middle tab's icon rises out of its bar, an excerpt
  // leads to its whole text, and a toast passes over the page.
  const MAY_STICK_OUT =
    ".leaflet-container, [role=navigation] [aria-hidden], .excerpt, .toasts, textarea";
  // An email address or a VIN may be wider than any line.
  const UNBREAKABLE = /@|\S{17}/;

  const scope = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const shows = (element) => element.checkVisibility({ visibilityProperty: true });
  const faults = new Set();

  function isReachable(parts) {
    const drawn = parts.find((part) => part.offsetWidth > 1);
    if (drawn.closest(".toasts")) return true;
    drawn.scrollIntoView({ block: "center", inline: "center" });
    const [{ x, y, width, height }] = drawn.getClientRects();
    const reaches = (right, down) => {
      const hits = document.elementsFromPoint(x + width / 2 + right, y + height / 2 + down);
      const top = hits.find((hit) => !hit.closest(".toasts"));
      return parts.some((part) => part.contains(top));
    };
    return [1 - TARGET / 2, TARGET / 2 - 1].every((by) => reaches(by, 0) && reaches(0, by));
  }

  const scrolled = [...document.querySelectorAll("*")].map((box) => [
    box,
    box.scrollLeft,
    box.scrollTop,
  ]);
  for (const control of [...scope.querySelectorAll(CONTROLS)].filter(shows)) {
    if (control.closest("[inert]")) continue;
    const name =
      control.ariaLabel ||
      control.labels?.[0]?.innerText ||
      control.querySelector("img")?.alt ||
      (!control.matches("select") && control.innerText.replace(/[\uE000-\uF8FF]/g, "").trim());
    if (!name) faults.add(`no label: ${control.outerHTML.slice(0, 200)}`);
    // A label works its field, and a row leads where its first link does.
    const cell = control.matches("a") && control.closest(".linked-row td:first-child");
    const parts = [control, ...(control.labels ?? []), ...(cell ? [cell] : [])];
    if (!parts.some((part) => Math.min(part.offsetWidth, part.offsetHeight) >= TARGET)) {
      faults.add(`only ${control.offsetWidth} by ${control.offsetHeight}: ${name}`);
    } else if (probeTaps && !isReachable(parts)) faults.add(`covered: ${name}`);
  }
  if (probeTaps) for (const [box, left, top] of scrolled) box.scrollTo(left, top);

  /** The boxes that must hold an element's text, up to the one that it scrolls in. */
  function framesOf(element) {
    const frames = [];
    for (let box = element; box; box = box.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(box);
      const [acrossFree, downFree] = [overflowX, overflowY].map((way) => /auto|scroll/.test(way));
      if (overflowX !== "visible" || backgroundColor !== "rgba(0, 0, 0, 0)") {
        frames.push({ rect: box.getBoundingClientRect(), acrossFree, downFree });
      }
      if (acrossFree || downFree) return { frames, scroller: box };
    }
    return { frames, scroller: null };
  }

  const leaves = (line, { rect, acrossFree, downFree }) =>
    (!acrossFree && (line.left < rect.left - SLACK || line.right > rect.right + SLACK)) ||
    (!downFree && (line.top < rect.top - SLACK || line.bottom > rect.bottom + SLACK));

  const smallest = parseFloat(getComputedStyle(document.documentElement).fontSize) * 0.68;
  const words = [];
  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { currentNode: node } = walker;
    const element = node.parentElement;
    const seen = element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
    if (!seen || !node.data.trim() || element.closest(MAY_STICK_OUT)) continue;
    const { fontFamily, fontSize, textOverflow } = getComputedStyle(element);
    if (textOverflow === "ellipsis" && element.ariaHidden) continue;
    if (parseFloat(fontSize) < smallest) faults.add(`stays small: ${node.data}`);
    const { frames, scroller } = framesOf(element);
    for (const { 0: word, index } of node.data.matchAll(/[^\s-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const label = fontFamily.includes("ionicons") ? "an icon" : `"${word}" in "${node.data}"`;
      // The box of a line is taller than its ink.
      const lines = [...range.getClientRects()].map(({ left, right, top, bottom }) => {
        const [middle, half] = [(top + bottom) / 2, parseFloat(fontSize) * 0.4];
        return { left, right, top: middle - half, bottom: middle + half };
      });
      const mayBreak = wordsMayBreak || UNBREAKABLE.test(word);
      if (!mayBreak && lines.some(({ top }) => top !== lines[0].top)) {
        faults.add(`broken: ${label}`);
      }
      for (const line of lines) {
        if (frames.some((frame) => leaves(line, frame))) faults.add(`cut off: ${label}`);
        words.push({ ...line, node, scroller, label });
      }
    }
  }

  const meet = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
  words.forEach((word, index) => {
    const other = words.find(
      (it, at) => at > index && it.scroller === word.scroller && meet(it, word),
    );
    if (other) faults.add(`overlap: ${word.label} and ${other.label}`);
  });

  for (const scroller of new Set(words.map((word) => word.scroller))) {
    const squeezed = scroller?.scrollHeight > scroller?.clientHeight + SLACK;
    if (squeezed && scroller.clientHeight < 2 * TARGET) {
      faults.add(`only ${scroller.clientHeight} points to scroll in`);
    }
  }
  for (const box of document.querySelectorAll("html, [role=dialog]")) {
    if (box.scrollWidth > box.clientWidth) faults.add(`${box.localName} scrolls sideways`);
  }
  return [...faults];
}
