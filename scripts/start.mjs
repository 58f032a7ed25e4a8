import { runBesideApp } from './backend/beside-app.mjs';
import { installPackages } from './lib/install.mjs';

installPackages();

// These need the packages, so they load after the install.
const { buildWhenStale } = await import('./web/build.mjs');
const { launch } = await import('./web/launch.mjs');

await buildWhenStale();

/** @type {{ port: import('./web/serve.mjs').BackendPort }} */
const backend = { port: 'starting' };
const app = await launch(() => backend.port);
backend.port = await runBesideApp(app.url);
