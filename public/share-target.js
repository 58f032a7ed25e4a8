// Part of the service worker. What is shared with the installed app waits here for its page, and
// never reaches the host.
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'POST' || request.url !== `${self.location.origin}/shared`) {
    return;
  }
  async function keep() {
    const cache = await caches.open('shared');
    await cache.put('/shared', new Response(await request.formData()));
    return Response.redirect('/shared', 303);
  }
  event.respondWith(keep());
});
