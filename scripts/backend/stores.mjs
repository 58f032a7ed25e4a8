import { execFile, spawnSync } from 'node:child_process';
import { createHmac } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { acceptsConnections, freePort } from './process-group.mjs';

/**
 * @typedef {object} StoreOptions
 * @property {import('./process-group.mjs').ProcessGroup} group
 * @property {import('./programs.mjs').Programs} programs
 * @property {string} dataDirectory
 * @property {string} secret
 * @property {Record<string, string>} [postgresSettings]
 */

/** For data that is thrown away. */
export const WITHOUT_DURABILITY = { fsync: 'off', full_page_writes: 'off' };

/**
 * PostgreSQL refuses to run as root.
 * @returns {{ uid: number, gid: number } | undefined}
 */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (/** @type {string} */ flag) => Number(spawnSync('id', [flag, 'nobody']).stdout);
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * @param {StoreOptions} options
 * @param {string} password
 * @returns {Promise<string>} its address
 */
async function startPostgres({ group, programs, dataDirectory, postgresSettings }, password) {
  const folder = join(dataDirectory, 'postgres');
  const program = (/** @type {string} */ name) => join(programs.postgresFolder, name);
  const user = unprivilegedUser();
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  if (user) fs.chownSync(folder, user.uid, user.gid);
  // That user may not pass through the folders above, such as /root. An open descriptor skips them.
  const descriptor = fs.openSync(folder, 'r');
  const path = user && process.platform === 'linux' ? '/proc/self/fd/3' : folder;
  /** @type {import('node:child_process').SpawnOptions} */
  const options = {
    ...user,
    cwd: '/',
    env: { ...process.env, LC_ALL: 'C' },
    stdio: ['ignore', 'pipe', 'pipe', descriptor],
  };
  try {
    if (!fs.existsSync(join(folder, 'data'))) {
      // Made under another name, so that an interrupted first start leaves no half-made database.
      fs.rmSync(join(folder, 'new'), { recursive: true, force: true });
      fs.writeFileSync(join(folder, 'password'), password, { mode: 0o600 });
      if (user) fs.chownSync(join(folder, 'password'), user.uid, user.gid);
      const access = ['--username=app', '--auth=scram-sha-256', `--pwfile=${path}/password`];
      const format = ['--encoding=UTF8', '--no-locale'];
      const sync = postgresSettings?.fsync === 'off' ? ['--no-sync'] : [];
      await group.run([program('initdb'), `${path}/new`, ...access, ...format, ...sync], options);
      fs.rmSync(join(folder, 'password'));
      fs.renameSync(join(folder, 'new'), join(folder, 'data'));
    }
    const port = String(await freePort());
    const flags = Object.entries({
      port,
      listen_addresses: '127.0.0.1',
      unix_socket_directories: '',
      // An error's details quote rows, and so email addresses.
      log_error_verbosity: 'terse',
      ...postgresSettings,
    }).map(([name, value]) => `--${name}=${value}`);
    const probe = ['-h', '127.0.0.1', '-p', port, '-U', 'app', '-d', 'postgres'];
    await group.start([program('postgres'), '-D', `${path}/data`, ...flags], {
      ...options,
      isReady: () => promisify(execFile)(program('pg_isready'), probe).then(Boolean),
    });
    return `postgresql://app:${password}@127.0.0.1:${port}/postgres`;
  } finally {
    fs.closeSync(descriptor);
  }
}

/**
 * Redis holds only counters and queued jobs, so it keeps nothing on disk.
 * @param {StoreOptions} options
 * @param {string} password
 * @returns {Promise<string>} its address
 */
async function startRedis({ group, programs }, password) {
  const port = await freePort();
  await group.start([programs.redis, '-'], {
    ...unprivilegedUser(),
    cwd: '/',
    input: `bind 127.0.0.1\nport ${port}\nsave ""\nrequirepass ${password}\n`,
    isReady: () => acceptsConnections(port),
  });
  return `redis://:${password}@127.0.0.1:${port}/0`;
}

/**
 * Starts a private PostgreSQL and Redis on free loopback ports.
 * @param {StoreOptions} options
 * @returns {Promise<{ SECRET: string, DATABASE_URL: string, REDIS_URL: string }>} server settings
 */
export async function startStores(options) {
  const password = createHmac('sha256', options.secret).update('stores').digest('hex');
  return {
    SECRET: options.secret,
    DATABASE_URL: await startPostgres(options, password),
    REDIS_URL: await startRedis(options, password),
  };
}
