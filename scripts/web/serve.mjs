import { once } from 'node:events';
import { extname } from 'node:path';

import compression from 'compression';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { DIST, HASHED_NAME } from '../lib/project.mjs';
import { PAGE_POLICY } from './policy.mjs';

const HEADERS = {
  'Content-Security-Policy': `${PAGE_POLICY}; frame-ancestors 'none'`,
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

/**
 * @typedef {number | 'starting' | undefined} BackendPort
 *
 * @typedef {object} ServeOptions
 * @property {number} port 0 takes a free one.
 * @property {() => BackendPort} [backendPort] Asked on each request, as the backend may start later.
 * @property {string} [directory]
 * @property {boolean} [compresses] Off, it spares the work for a browser that starts afresh each time.
 *
 * @typedef {{ url: string, close: () => Promise<void> }} WebServer
 */

/**
 * Serves the built app on loopback, and the backend under `/api`.
 * @param {ServeOptions} options
 * @returns {Promise<WebServer>}
 */
export async function serve({
  port,
  backendPort = () => undefined,
  directory = DIST,
  compresses = true,
}) {
  const app = express().disable('x-powered-by').set('env', 'production');
  const proxy = createProxyMiddleware({
    router: () => `http://127.0.0.1:${backendPort()}`,
    xfwd: true,
  });

  app.use('/api', (request, response, next) => {
    const target = backendPort();
    if (typeof target !== 'number') {
      response.status(503).json({ code: 'unavailable', starting: target === 'starting' });
    } else {
      void proxy(request, response, next);
    }
  });
  app.use((_request, response, next) => {
    response.set(HEADERS);
    next();
  });
  if (compresses) {
    app.use(compression());
  }
  app.use(
    express.static(directory, {
      redirect: false,
      setHeaders(response, file) {
        const lasting = HASHED_NAME.test(file);
        response.set('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    }),
  );
  app.get('/{*route}', (request, response, next) => {
    const isPage = extname(request.path) === '' || request.get('Accept')?.includes('text/html');
    if (isPage) {
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: directory });
    } else {
      next();
    }
  });

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = /** @type {import('node:net').AddressInfo} */ (server.address());
  return {
    url: `http://127.0.0.1:${address.port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
