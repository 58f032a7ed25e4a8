import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { send } from './transport';

test('a proxy’s error page is an outage, and its Retry-After is kept', async () => {
  const proxy = createServer((_, response) => {
    response.writeHead(503, { 'Retry-After': '120' }).end('<h1>Down for maintenance</h1>');
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void proxy.close());
  await once(proxy, 'listening');
  await expect(
    send(`http://127.0.0.1:${proxy.address().port}`, 'get /me', {}),
  ).rejects.toMatchObject({ code: 'offline', retryAfterSeconds: 120 });
});
