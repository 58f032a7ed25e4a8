import { join } from 'node:path';

import { generateSW } from 'workbox-build';

import { HASHED_NAME } from '../lib/project.mjs';

/**
 * Writes the worker that keeps every file of the built app in `directory` for use offline.
 * @param {string} directory
 * @returns {Promise<void>}
 */
export async function writeServiceWorker(directory) {
  const { warnings } = await generateSW({
    swDest: join(directory, 'sw.js'),
    globDirectory: directory,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, where Expo puts SQLite.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: HASHED_NAME,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    importScripts: ['/share-target.js'],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    babelPresetEnvTargets: ['chrome >= 108'],
  });
  if (warnings.length > 0) {
    throw new Error(warnings.join('\n'));
  }
}
