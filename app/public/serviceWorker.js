// Opens the app while the server cannot be reached, from what keepAppOffline.web.ts has stored.
// Its scope is /app, so review links never pass through it, and it leaves the API and media alone.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

async function page(request) {
  const response = await fetch(request).catch(() => Response.error());
  const serverDown = response.type === 'error' || response.status >= 500;
  return (serverDown && (await caches.match('/app'))) || response;
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && /^\/app(\/|$)/.test(pathname)) {
    event.respondWith(page(request));
  } else if (/^\/(_expo|assets)\//.test(pathname)) {
    event.respondWith(caches.match(request.url).then((stored) => stored ?? fetch(request)));
  }
});
