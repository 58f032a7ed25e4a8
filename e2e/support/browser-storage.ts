import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { BrowserContext } from '@playwright/test';

import { ROOT } from '../../scripts/lib/project.mjs';

const VFS_FOLDER = join(ROOT, 'node_modules/expo-sqlite/web/wa-sqlite');

// expo-sqlite keeps databases in a pool of files with headers of its own, so its code writes ours.
const WORKER = `
  import { AccessHandlePoolVFS } from './AccessHandlePoolVFS.js';
  import { SQLITE_OPEN_CREATE, SQLITE_OPEN_MAIN_DB, SQLITE_OPEN_READWRITE } from './VFS.js';

  onmessage = async ({ data: file }) => {
    try {
      const bytes = new Uint8Array(await file.arrayBuffer());
      const files = await AccessHandlePoolVFS.create('expo-sqlite', {});
      const flags = SQLITE_OPEN_CREATE | SQLITE_OPEN_MAIN_DB | SQLITE_OPEN_READWRITE;
      files.jOpen('life.db', 1, flags, new DataView(new ArrayBuffer(4)));
      files.jTruncate(1, 0);
      files.jWrite(1, bytes, 0);
      files.jClose(1);
      await files.close();
      postMessage(null);
    } catch (error) {
      postMessage(String(error));
    }
  };
`;

/** Puts a database where the app at `url` will find it. The app must not be open in this context. */
export async function placeDatabase(
  context: BrowserContext,
  url: string,
  database: Buffer,
): Promise<void> {
  // A ten-year ledger is too large for the browser's debugging connection, so it goes as a file.
  const folder = await mkdtemp(join(tmpdir(), 'database-'));
  await writeFile(join(folder, 'life.db'), database);
  const page = await context.newPage();
  try {
    await page.route(`${url}/seed/*`, async (route) => {
      const name = route.request().url().slice(`${url}/seed/`.length);
      const body = name === 'worker.js' ? WORKER : await readFile(join(VFS_FOLDER, name));
      await route.fulfill({ contentType: 'text/javascript', body });
    });
    await page.goto(`${url}/robots.txt`);
    await page.setContent('<input type="file">');
    await page.setInputFiles('input', join(folder, 'life.db'));
    const failure = await page.locator('input').evaluate(
      (input: HTMLInputElement) =>
        new Promise((resolve) => {
          const worker = new Worker('/seed/worker.js', { type: 'module' });
          worker.addEventListener('message', ({ data }) => resolve(data));
          worker.addEventListener('error', () => resolve('The worker did not load'));
          worker.postMessage(input.files?.[0]);
        }),
    );
    if (failure) {
      throw new Error(`The database was not placed: ${failure}`);
    }
  } finally {
    await page.close();
    await rm(folder, { recursive: true });
  }
}
