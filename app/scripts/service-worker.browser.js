// Lets the website start with no connection. It keeps the app's own files and car photos, and
// leaves every other request alone: data is cached by the app, which knows whose it is.
/* global BUILD -- { version, files }, which build-web.js puts above this */
const CACHE = `website-${BUILD.version}`;
const UNCHANGING = /^\/(_expo|assets|api\/photos|demo\/cars)\//;
const NOT_THE_APP = /^\/(api|console|demo|stand-ins)(\/|$)/;

async function install() {
  await (await caches.open(CACHE)).addAll(BUILD.files);
  await self.skipWaiting();
}

async function activate() {
  const outdated = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(outdated.map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function keptOrFetched(event) {
  const cache = await caches.open(CACHE);
  const kept = await cache.match(event.request, { ignoreVary: true });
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
    event.respondWith(fetch(event.request).catch(() => caches.match("/", { ignoreVary: true })));
  }
});
