import { installPackages } from './lib/install.mjs';

installPackages();

// These need the packages, so they load after the install.
const { buildWhenStale } = await import('./web/build.mjs');
const { launch } = await import('./web/launch.mjs');

await buildWhenStale();
await launch(() => undefined);
