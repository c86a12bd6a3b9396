// What a visitor did on the server's page, said so that it can be done again on the app's.
import { flushSync } from "react-dom";

const isShown = (element) =>
  element.getClientRects().length > 0 && getComputedStyle(element).visibility === "visible";

const shown = (selector, test) =>
  [...document.querySelectorAll(`#root ${selector}`)].filter(test).filter(isShown);

const nameOf = (element) =>
  element.getAttribute("aria-label") ?? element.getAttribute("href") ?? element.textContent;

const namesakes = ({ tag, name }) => shown(tag, (element) => nameOf(element) === name);

/** Finds the element that takes this one's place: the same tag and name, and as far down. */
function twinOf(element) {
  const likeness = { tag: element.localName, name: nameOf(element) };
  const place = namesakes(likeness).indexOf(element);
  return () => namesakes(likeness)[place];
}

const scrollers = () =>
  shown("div", (element) => /auto|scroll/.test(getComputedStyle(element).overflow));

const wasChanged = (field) =>
  field.options
    ? field.selectedIndex !==
      Math.max(
        0,
        [...field.options].findIndex((o) => o.defaultSelected),
      )
    : field.value !== field.defaultValue;

export function noteVisit({ taps, movedAt }) {
  const focused = document.activeElement;
  const scrolled = movedAt ? scrollers() : [];
  return {
    scrolls: scrolled.map(({ scrollTop, scrollLeft }) => ({ scrollTop, scrollLeft })),
    entries: shown(":is(input, select)", wasChanged).map((field) => [twinOf(field), field.value]),
    taps: [...taps].map(twinOf),
    focus: focused.closest("#root") && twinOf(focused),
  };
}

function enter(field, value) {
  // React ignores a value set through the element's own property, which it watches.
  Reflect.set(Object.getPrototypeOf(field), "value", value, field);
  field.dispatchEvent(new Event(field.options ? "change" : "input", { bubbles: true }));
}

function tap(control) {
  if (!control.matches("input")) return control.click();
  return control.dispatchEvent(new KeyboardEvent("keydown", { key: "Enter", bubbles: true }));
}

export function replayVisit({ scrolls, entries, taps, focus }) {
  if (scrolls.length > 0) scrollers().forEach((element, n) => Object.assign(element, scrolls[n]));
  focus?.()?.focus({ preventScroll: true });
  // Each acts on the page as the one before left it.
  const act = (find, action, value) => find() && flushSync(() => action(find(), value));
  for (const [find, value] of entries) act(find, enter, value);
  for (const find of taps) act(find, tap);
}
