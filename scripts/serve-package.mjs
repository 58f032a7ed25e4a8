#!/usr/bin/env node
// The installed package's command: serves the app that was built when it was packed.
import { launch } from './web/launch.mjs';

const { BACKEND_PORT } = process.env;

await launch(() => (BACKEND_PORT ? Number(BACKEND_PORT) : undefined));
