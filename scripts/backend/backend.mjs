import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { freePort, ProcessGroup } from './process-group.mjs';
import { findPrograms } from './programs.mjs';
import { prepareEnvironment, PYTHON, SERVER_ARGUMENTS, toVariables } from './python.mjs';
import { startStores } from './stores.mjs';

/**
 * @typedef {object} BackendOptions
 * @property {string} dataDirectory holds the database, the secret and `server.log`
 * @property {number} [port] the API's loopback port; a free one by default
 * @property {string[]} [appOrigins]
 * @property {Record<string, string>} [settings] by their names without `MONEY_HABITS_`
 * @property {Record<string, string>} [postgresSettings]
 * @property {NodeJS.ProcessEnv} [environment] what the server's processes inherit
 * @property {AbortSignal} [signal] stops everything, also while it is still starting
 *
 * @typedef {object} Backend
 * @property {string} url
 * @property {number} port
 * @property {Record<string, string>} variables what the server's command needs to reach it
 * @property {string} postgresFolder
 * @property {string} logFile
 * @property {() => Promise<void>} stop
 */

/**
 * @param {string} dataDirectory
 * @returns {string}
 */
export function readOrMakeSecret(dataDirectory) {
  const file = join(dataDirectory, 'secret');
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

/**
 * Starts PostgreSQL, Redis, the API and a worker, all on loopback. Nothing is left up if it fails.
 * @param {BackendOptions} options
 * @returns {Promise<Backend>}
 * @throws {import('./programs.mjs').MissingProgramsError}
 */
export async function startBackend(options) {
  const { dataDirectory, appOrigins = [], environment = process.env, postgresSettings } = options;
  const programs = findPrograms();
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const logFile = join(dataDirectory, 'server.log');
  writeFileSync(logFile, '');
  const group = new ProcessGroup(logFile);
  /** @type {Promise<void> | undefined} */
  let stopping;
  const stop = () => (stopping ??= group.stop());
  options.signal?.addEventListener('abort', stop);
  try {
    await prepareEnvironment(group, programs.python, 'requirements.txt');
    const secret = readOrMakeSecret(dataDirectory);
    const variables = toVariables({
      ...(await startStores({ group, programs, dataDirectory, secret, postgresSettings })),
      APP_ORIGINS: appOrigins.join(','),
      ...options.settings,
    });
    const env = { ...environment, ...variables };
    const port = options.port ?? (await freePort());
    const url = `http://127.0.0.1:${port}`;
    const command = [PYTHON, ...SERVER_ARGUMENTS];
    await group.run([...command, 'migrate'], { env });
    await group.start([...command, 'worker'], { env, isReady: async () => true });
    await group.start([...command, 'serve', '--port', String(port)], {
      env,
      isReady: async () => (await fetch(`${url}/health`)).ok,
    });
    return { url, port, variables, postgresFolder: programs.postgresFolder, logFile, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
