import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { serve } from './serve.mjs';

const SCRIPT = `app-${'a'.repeat(32)}.js`;
const directory = mkdtempSync(join(tmpdir(), '.site-'));
let backendPort;
let site;

beforeAll(async () => {
  writeFileSync(join(directory, 'index.html'), 'page');
  writeFileSync(join(directory, SCRIPT), 'code;'.repeat(1000));
  site = await serve({ port: 0, directory, backendPort: () => backendPort });
});

afterAll(async () => {
  await site.close();
  rmSync(directory, { recursive: true });
});

test('a route gets the page, always fresh, and a missing file does not', async () => {
  const page = await fetch(`${site.url}/account/cash.USD`, { headers: { accept: 'text/html' } });
  expect([await page.text(), page.headers.get('cache-control')]).toEqual(['page', 'no-cache']);
  expect((await fetch(`${site.url}/old.js`)).status).toBe(404);
});

test('a hashed file is compressed and cached for good', async () => {
  const { headers } = await fetch(`${site.url}/${SCRIPT}`);
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toContain('immutable');
});

test('/api leads to the backend once there is one', async () => {
  expect((await fetch(`${site.url}/api/health`)).status).toBe(503);
  backendPort = 'starting';
  expect(await (await fetch(`${site.url}/api/health`)).json()).toMatchObject({ starting: true });
  const backend = createServer((request, response) => {
    response.write(`${request.url} `);
    request.pipe(response);
  }).listen(0, '127.0.0.1');
  await once(backend, 'listening');
  backendPort = backend.address().port;
  const answer = await fetch(`${site.url}/api/xp?week=1`, { method: 'POST', body: 'sent' });
  expect(await answer.text()).toBe('/xp?week=1 sent');
  backend.close().closeAllConnections();
});
