import { installPackages } from './lib/install.mjs';
import { run } from './lib/run.mjs';

// npm runs this after an install in a checkout, before packing, and in the clone that it makes for
// a git URL, which it marks with this variable. Only a package needs the built app.
const isPacking =
  ['pack', 'publish'].includes(process.env.npm_command ?? '') ||
  '_PACOTE_NO_PREPARE_' in process.env;

if (isPacking) {
  installPackages();
  run(process.execPath, ['scripts/build.mjs']);
} else {
  run('patch-package', ['--error-on-fail']);
}
