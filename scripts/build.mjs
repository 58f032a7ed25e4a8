import { buildWhenStale } from './web/build.mjs';

await buildWhenStale();
