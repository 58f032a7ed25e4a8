import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join, parse } from 'node:path';

import { DIST, filesUnder } from '../lib/project.mjs';
import { PAGE_POLICY } from './policy.mjs';

/**
 * @param {string} url
 * @returns {string}
 */
function chunkName(url) {
  return basename(url).replace(/-[0-9a-f]{32}\.js$/, '');
}

/**
 * Tells the exported page what to fetch early, and what src/platform/lifecycle/chunks.web.ts fetches later.
 * @returns {void}
 */
export function finishPage() {
  const urls = filesUnder(['dist']).map((file) => file.slice('dist'.length));
  const file = join(DIST, 'index.html');
  const page = readFileSync(file, 'utf8').replace(/<script[^>]*\/__common-[^>]*><\/script>/, '');
  // Home is in the first download, so a chunk of that name is a library, which loads when it is needed.
  const routes = filesUnder(['src/app'])
    .map((route) => parse(route).name)
    .filter((name) => name !== 'index');
  const chunks = {
    shared: urls.filter((url) => chunkName(url) === '__common'),
    screens: urls.filter((url) => routes.includes(chunkName(url))),
  };
  const tags = [
    ...urls
      .filter((url) => /\.(woff2|ttf)$/.test(url))
      .map((url) => `<link rel="preload" as="font" href="${url}" crossorigin>`),
    // SQLite's worker cannot use the page's preloads, but it does find these in the cache.
    ...urls
      .filter((url) => url.endsWith('.wasm') || chunkName(url) === 'worker')
      .map((url) => `<link rel="prefetch" href="${url}">`),
    `<script id="chunks" type="application/json">${JSON.stringify(chunks)}</script>`,
  ];
  const policy = `<meta http-equiv="Content-Security-Policy" content="${PAGE_POLICY}">`;
  writeFileSync(
    file,
    page
      .replace(/<meta charset[^>]*>/, (tag) => `${tag}\n${policy}`)
      .replace('</head>', `${tags.join('\n')}\n</head>`),
  );
}
