/** All that the website has put in the browser's storage, as one text. */
export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

export const untilStored = (page, text) =>
  page.waitForFunction((wanted) => JSON.stringify({ ...localStorage }).includes(wanted), text);

/** Waits until the website could start with no connection. */
export const untilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);
