const APP_SCRIPT = "**/index-*.js";

export const NO_WORKER = { serviceWorkers: "block" };

export const appStarted = (page) =>
  page.waitForFunction(() => window.early.listening.signal.aborted);

/** Visits a page as a slow phone does: it is there, and the app is not until `letAppStart()`. */
export async function visitBeforeApp(page, url) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(APP_SCRIPT, (route) => released.then(() => route.continue()), { times: 1 });
  await page.goto(url, { waitUntil: "commit" });
  await page.waitForFunction(() => document.readyState !== "loading");
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  return async function letAppStart() {
    release();
    await appStarted(page);
  };
}

/** Runs in the page: each text, picture and control in the window, and where it is. */
export function whatShows() {
  const drawn = (element) =>
    element.matches("img, input") || [...element.childNodes].some((node) => node.data?.trim());
  return [...document.querySelectorAll("#root *")]
    .filter((element) => drawn(element) && element.checkVisibility({ visibilityProperty: true }))
    .map((element) => [element, element.getBoundingClientRect()])
    .filter(([, box]) => box.bottom > 0 && box.top < innerHeight && box.left < innerWidth)
    .map(([element, box]) => ({
      what: element.textContent || element.getAttribute("src") || element.localName,
      look: ["font", "color"].map((name) => getComputedStyle(element)[name]).join(" "),
      box: [box.x, box.y, box.width, box.height],
    }))
    .sort(
      (a, b) =>
        a.what.localeCompare(b.what) ||
        Math.round((a.box[1] - b.box[1]) / 4) ||
        a.box[0] - b.box[0],
    );
}

/** The paths of the API calls that the page makes from now on. */
export function watchCalls(page) {
  const calls = [];
  page.on("request", (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith("/api/")) calls.push(pathname);
  });
  return calls;
}
