// Lets the website start with no connection. It keeps the app's own files and car photos, and
// leaves every other request alone: data is cached by the app, which knows whose it is.
/* global BUILD -- { version, files }, which build-web.js puts above this */
const CACHE = `website-${BUILD.version}`;
// The empty page. One that the server drew would hold the prices of its day.
const SHELL = "/index.html";
const UNCHANGING = /^\/(_expo|assets|api\/photos|demo\/cars)\//;
const NOT_THE_APP = /^\/(api|console|demo|stand-ins|payment-sheet)(\/|$)/;

async function install() {
  await (await caches.open(CACHE)).addAll([SHELL, ...BUILD.files]);
  await self.skipWaiting();
}

async function activate() {
  // A tab that was open before a deploy still runs the last build, and may need its other files.
  const outdated = (await caches.keys()).filter((name) => name !== CACHE).slice(0, -1);
  await Promise.all(outdated.map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function keptOrFetched(event) {
  const cache = await caches.open(CACHE);
  const kept = await caches.match(event.request, { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(event.request);
  if (response.ok) event.waitUntil(cache.put(event.request, response.clone()));
  return response;
}

self.addEventListener("install", (event) => event.waitUntil(install()));
self.addEventListener("activate", (event) => event.waitUntil(activate()));
self.addEventListener("fetch", (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (event.request.method !== "GET" || origin !== self.origin) return;
  if (UNCHANGING.test(pathname)) {
    event.respondWith(keptOrFetched(event));
  } else if (event.request.mode === "navigate" && !NOT_THE_APP.test(pathname)) {
    event.respondWith(
      fetch(event.request).catch(() => caches.match(SHELL, { cacheName: CACHE, ignoreVary: true })),
    );
  }
});
