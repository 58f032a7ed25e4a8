import { join, relative } from 'node:path';

import { ROOT } from '../lib/project.mjs';
import { startBackend } from './backend.mjs';

const DATA_DIRECTORY = join(ROOT, '.local/server');

/**
 * Runs the backend until this process is interrupted. If it cannot start, says why.
 * @param {string} appUrl
 * @returns {Promise<number | undefined>} the API's port
 */
export async function runBesideApp(appUrl) {
  const interruption = new AbortController();
  const starting = startBackend({
    dataDirectory: DATA_DIRECTORY,
    appOrigins: [appUrl, appUrl.replace('127.0.0.1', 'localhost')],
    signal: interruption.signal,
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, async () => {
      interruption.abort();
      await starting.then(({ stop }) => stop()).catch(() => undefined);
      process.exit();
    });
  }
  console.log('Starting the server for accounts, leagues, friends, sync and Pro…');
  try {
    const { port, logFile } = await starting;
    console.log(`The server is ready. Its log is ${relative(ROOT, logFile)}`);
    return port;
  } catch (error) {
    if (!interruption.signal.aborted) {
      console.error(error instanceof Error ? error.message : error);
      console.error('The app runs solo: everything works but sign-in and what needs it.');
    }
    return undefined;
  }
}
