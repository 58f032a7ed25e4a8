import { serve } from './serve.mjs';

const DEFAULT_PORT = 8081;

/**
 * Serves the app at `PORT` and says where, or ends the process with the reason.
 * @param {() => import('./serve.mjs').BackendPort} backendPort
 * @returns {Promise<import('./serve.mjs').WebServer>}
 */
export async function launch(backendPort) {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  try {
    const server = await serve({ port, backendPort });
    console.log(`Money Habits is at ${server.url} (Ctrl-C stops it)`);
    return server;
  } catch (error) {
    console.error(`Cannot serve the app. Set PORT to a free port.\n${error}`);
    process.exit(1);
  }
}
