// Keeps the page and its assets, so that the app opens on a weak signal or none.
/* global RELEASE -- the build writes it above this file */

const PAGE = '/app/';
const SCREEN = /^\/app($|\/(?!assets\/))/;

// A quick connection gets the newest release now; a slow one, at its next launch.
const WAIT_FOR_SERVER_MS = 150;

const kept = async path =>
  (await caches.match(path, { cacheName: RELEASE.name })) ?? fetch(path);

async function keepRelease() {
  const cache = await caches.open(RELEASE.name);
  await cache.addAll([PAGE, ...RELEASE.assets]);
  await self.skipWaiting();
}

async function dropOtherReleases() {
  const others = (await caches.keys()).filter(name => name !== RELEASE.name);
  await Promise.all(others.map(name => caches.delete(name)));
}

async function page() {
  const reply = await Promise.race([
    fetch(PAGE).catch(() => null),
    new Promise(resolve => setTimeout(resolve, WAIT_FOR_SERVER_MS)),
  ]);
  return reply?.ok ? reply : kept(PAGE);
}

self.addEventListener('install', event => event.waitUntil(keepRelease()));
self.addEventListener('activate', event =>
  event.waitUntil(dropOtherReleases()),
);
self.addEventListener('fetch', event => {
  const { pathname } = new URL(event.request.url);
  if (RELEASE.assets.includes(pathname)) {
    event.respondWith(kept(pathname));
  } else if (event.request.mode === 'navigate' && SCREEN.test(pathname)) {
    event.respondWith(page());
  }
});
