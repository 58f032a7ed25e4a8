import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { filesUnder, ROOT } from '../lib/project.mjs';
import { run } from '../lib/run.mjs';

const OUTPUT = '.local/phone-bundles';
const PLATFORMS = ['ios', 'android'];

const HERMES_BUILD = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMES_BUILD, 'hermesc');
// Hermes's compiler is not published for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

run(
  'expo',
  [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${OUTPUT}`,
    '--no-minify',
    '--no-bytecode',
    '--max-workers=1',
  ],
  {
    EXPO_OVERRIDE_METRO_CONFIG: join(ROOT, 'scripts/native/both-phones.config.js'),
    // Babel makes so much garbage that collecting it less often pays.
    NODE_OPTIONS: '--max-semi-space-size=64',
  },
);

for (const platform of PLATFORMS) {
  const [bundle] = filesUnder([`${OUTPUT}/_expo/static/js/${platform}`]);
  if (!bundle) {
    throw new Error(`No bundle was exported for ${platform}.`);
  }
  // Without optimising, it still refuses the syntax and regular expressions that Hermes lacks.
  if (hasCompiler) {
    run(HERMES, ['-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  }
}
rmSync(join(ROOT, OUTPUT), { recursive: true });
