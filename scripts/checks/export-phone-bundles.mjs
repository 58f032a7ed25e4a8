import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { filesUnder, ROOT } from '../lib/project.mjs';
import { run } from '../lib/run.mjs';

const OUTPUT = '.local/phone-bundles';

// Hermes's compiler is not published for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

run('expo', [
  'export',
  '--platform=ios',
  '--platform=android',
  `--output-dir=${OUTPUT}`,
  ...(hasCompiler ? [] : ['--no-bytecode']),
]);
const bundles = filesUnder([`${OUTPUT}/_expo/static/js`]);
rmSync(join(ROOT, OUTPUT), { recursive: true });

for (const platform of ['ios', 'android']) {
  const extension = hasCompiler ? '.hbc' : '.js';
  if (!bundles.some((file) => file.includes(`/${platform}/`) && file.endsWith(extension))) {
    throw new Error(`No ${extension} bundle was exported for ${platform}.`);
  }
}
