// Runs inside the service worker. A new build takes over at once and drops the old build's files,
// but a page that is still open loads its screens lazily under the old names. So they are copied
// aside first, into the cache that the worker falls back on for scripts (see tools/build-web.ts).
const MOST_FILES_KEPT = 400;

async function keepCurrentScripts() {
  const kept = await caches.open('earlier-builds');
  const names = await caches.keys();
  for (const name of names.filter((cacheName) => cacheName.startsWith('workbox-precache'))) {
    const precache = await caches.open(name);
    const requests = await precache.keys();
    for (const request of requests.filter(({ url }) => url.includes('/_expo/'))) {
      await kept.put(request, await precache.match(request));
    }
  }
  const oldest = (await kept.keys()).slice(0, -MOST_FILES_KEPT);
  await Promise.all(oldest.map((request) => kept.delete(request)));
}

self.addEventListener('install', (event) => event.waitUntil(keepCurrentScripts()));
