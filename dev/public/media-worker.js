/** Serves imported files from the Cache API, so that their URIs stay valid across reloads. */

self.addEventListener('install', () => self.skipWaiting());

// A page asks to be claimed at its first visit and after a hard reload, which bypasses the worker.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const isMediaFile = new URL(event.request.url).pathname.startsWith('/imported-media/');
  if (isMediaFile) event.respondWith(createFileResponse(event.request));
});

/** An audio element needs range responses to find the duration and to loop. */
async function createFileResponse(request) {
  const response = await self.caches.match(request.url, { ignoreSearch: true });
  // A player fails on an empty response as it does on a 404, which would also log an error.
  if (!response) return new Response(null, { status: 204 });

  const range = /^bytes=(\d+)-/.exec(request.headers.get('Range') ?? '');
  if (!range) return response;
  const file = await response.blob();
  return new Response(file.slice(Number(range[1])), {
    status: 206,
    headers: { 'Content-Range': `bytes ${range[1]}-${file.size - 1}/${file.size}` },
  });
}
