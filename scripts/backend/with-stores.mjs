// Runs Python in `server/` against a throw-away PostgreSQL and Redis. For example:
//   node scripts/backend/with-stores.mjs -m pytest tests/test_vault.py
// With --durable first, PostgreSQL syncs to disk and is sized as for production.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readOrMakeSecret } from './backend.mjs';
import { ProcessGroup } from './process-group.mjs';
import { findOrInstallPrograms } from './programs.mjs';
import {
  environmentWithoutSettings,
  prepareEnvironment,
  PYTHON,
  SERVER_FOLDER,
  toVariables,
} from './python.mjs';
import { startStores, WITHOUT_DURABILITY } from './stores.mjs';

const PRODUCTION_SIZE = { shared_buffers: '1GB', max_wal_size: '4GB' };

const isDurable = process.argv[2] === '--durable';
const pythonArguments = process.argv.slice(isDurable ? 3 : 2);
const dataDirectory = mkdtempSync(join(tmpdir(), 'money-habits-stores-'));
const group = new ProcessGroup(join(dataDirectory, 'stores.log'));
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => group.stop());

try {
  const programs = findOrInstallPrograms();
  await prepareEnvironment(group, programs.python, 'requirements-dev.txt');
  const settings = await startStores({
    group,
    programs,
    dataDirectory,
    secret: readOrMakeSecret(dataDirectory),
    postgresSettings: isDurable ? PRODUCTION_SIZE : WITHOUT_DURABILITY,
  });
  await group.run([PYTHON, ...pythonArguments], {
    cwd: SERVER_FOLDER,
    env: { ...environmentWithoutSettings(), ...toVariables(settings), THROW_AWAY_STORES: '1' },
    stdio: 'inherit',
  });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  await group.stop();
  rmSync(dataDirectory, { recursive: true, force: true });
}
