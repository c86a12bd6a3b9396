// A page is made only of what the API tells a guest. It is kept with those answers, and sent again
// only after the same calls have given the same answers, so nothing can make it stale.
import { isDeepStrictEqual } from "node:util";
import DataLoader from "dataloader";
import { LRUCache } from "lru-cache";
import { callAsGuest } from "./own-calls.js";

const KEPT_BYTES = 16 * 2 ** 20;
const WAITING_PAGES = 32;

async function answerAll(app, calls) {
  const answer = async (call) => {
    const { statusCode: status, body } = await callAsGuest(app, call);
    if (status >= 500) throw new Error(`The API answered ${status}.`);
    return [call, { status, body }];
  };
  return Object.fromEntries(await Promise.all(calls.map(answer)));
}

/** Runs the built `file` in a thread of its own, from the first page on. It draws one at a time. */
export function startRenderer(app, file) {
  let starting;
  const start = async () => {
    const { Piscina } = await import("piscina");
    return new Piscina({ filename: file, minThreads: 1, maxThreads: 1, maxQueue: WAITING_PAGES });
  };
  app.addHook("onClose", async () => (await starting)?.destroy());
  return async (task) => (await (starting ??= start())).run(task);
}

/**
 * Makes `pageAt(url)`. `render({ url, answers })` answers a page, `{ status, html, gzipped }`,
 * or else the API calls that it still `needs`.
 */
export function createPages(app, render) {
  const kept = new LRUCache({
    maxSize: KEPT_BYTES,
    sizeCalculation: ({ page }, url) => page.html.length + url.length,
  });

  async function freshPage(url) {
    const last = kept.get(url);
    const answers = await answerAll(app, Object.keys(last?.answers ?? {}));
    if (isDeepStrictEqual(answers, last?.answers)) return last.page;
    let page = await render({ url, answers });
    while (page.needs) {
      Object.assign(answers, await answerAll(app, page.needs));
      page = await render({ url, answers });
    }
    kept.set(url, { answers, page });
    return page;
  }

  // Visitors who arrive together share one check, which begins after the last of them arrived.
  const arrivals = new DataLoader(
    async (urls) => {
      const pages = new Map([...new Set(urls)].map((url) => [url, freshPage(url)]));
      return urls.map((url) => pages.get(url));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
  return (url) => arrivals.load(url);
}
