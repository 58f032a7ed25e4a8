import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test, vi } from 'vitest';

import { readJson, send } from './transport';

async function serving(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

function replyingWith(response) {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', async () => response);
  onTestFinished(() => void vi.useRealTimers().unstubAllGlobals());
}

test('a proxy’s error page is an outage, and its Retry-After is kept', async () => {
  const proxy = await serving((_, response) => {
    response.writeHead(503, { 'Retry-After': '120' }).end('<h1>Down for maintenance</h1>');
  });
  await expect(send(proxy, 'get /me', {})).rejects.toMatchObject({
    code: 'offline',
    retryAfterSeconds: 120,
  });
});

test('a hotel’s page, even an empty one, is no reply', async () => {
  const hotel = await serving((request, response) =>
    response.end(request.url === '/me' ? '<h1>Welcome</h1>' : ''),
  );
  for (const route of ['get /me', 'delete /vault']) {
    await expect(send(hotel, route, {}).then(readJson)).rejects.toMatchObject({ code: 'offline' });
  }
});

test('a body that comes slowly arrives, and one that stalls is being offline', async () => {
  async function outcomeOf(pauses) {
    const pull = async (stream) => {
      await new Promise((resolve) => setTimeout(resolve, pauses.shift()));
      return pauses.length > 0 ? stream.enqueue(Uint8Array.of(7)) : stream.close();
    };
    replyingWith(new Response(new ReadableStream({ pull })));
    const outcome = send('http://127.0.0.1', 'get /me', {}).then(
      ({ body }) => [...body],
      ({ code }) => code,
    );
    await vi.advanceTimersByTimeAsync(60_000);
    return outcome;
  }
  expect(await outcomeOf([10_000, 10_000, 10_000])).toEqual([7, 7]);
  expect(await outcomeOf([0, 3_600_000])).toBe('offline');
});

test('a body that ends before its stated length, as on Android, is being offline', async () => {
  replyingWith(new Response(new Uint8Array(40), { headers: { 'Content-Length': '100' } }));
  await expect(send('http://127.0.0.1', 'get /me', {})).rejects.toMatchObject({ code: 'offline' });
});
