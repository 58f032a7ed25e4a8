import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DIST, filesUnder, fingerprint, hasStamp } from '../lib/project.mjs';
import { run } from '../lib/run.mjs';
import { finishPage } from './finish-page.mjs';

const STAMP_FILE = join(DIST, '.sources');
const SOURCES = [
  'src',
  'assets',
  'public',
  'patches',
  'scripts/web',
  'index.web.ts',
  'app.json',
  'metro.config.js',
  'package-lock.json',
  '.env',
];

/**
 * Exports the production web app into `dist`, unless it was built from the same sources.
 * @returns {Promise<void>}
 */
export async function buildWhenStale() {
  const settings = { EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL ?? '/api' };
  const sources = filesUnder(SOURCES).filter((file) => !/\.test\.tsx?$|\/testing\//.test(file));
  const publicSettings = Object.entries({ ...process.env, ...settings })
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort();
  const stamp = fingerprint(sources) + JSON.stringify(publicSettings);
  if (hasStamp(STAMP_FILE, stamp)) {
    return;
  }
  console.error('Building the web app…');
  run('expo', ['export', '--platform', 'web', '--output-dir', DIST], settings);
  finishPage();
  // Workbox is slow to load, and most calls have nothing to build.
  const { writeServiceWorker } = await import('./service-worker.mjs');
  await writeServiceWorker(DIST);
  writeFileSync(STAMP_FILE, stamp);
}
