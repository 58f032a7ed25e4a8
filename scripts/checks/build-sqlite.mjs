import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../lib/project.mjs';
import { run } from '../lib/run.mjs';

const probe = spawnSync(process.execPath, ['-e', "new (require('better-sqlite3'))()"], {
  cwd: ROOT,
});

if (probe.status !== 0) {
  // Where no prebuilt binary can be fetched, Node's own headers spare node-gyp a download too.
  const nodeFolder = join(process.execPath, '../..');
  const hasHeaders = existsSync(join(nodeFolder, 'include/node/node.h'));
  run('npm', ['rebuild', 'better-sqlite3'], hasHeaders ? { npm_config_nodedir: nodeFolder } : {});
}
