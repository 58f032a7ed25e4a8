import { availableParallelism } from 'node:os';

import { runSteps } from './checks/run-steps.mjs';
import { installChromium, installPackages } from './lib/install.mjs';

const cores = availableParallelism();
const half = Math.ceil(cores / 2);

/**
 * Long steps come first, so that short ones fill the gaps.
 * @type {import('./checks/run-steps.mjs').Step[]}
 */
const STEPS = [
  { name: 'sqlite', command: 'node scripts/checks/build-sqlite.mjs' },
  { name: 'python', command: 'node scripts/backend/prepare.mjs' },
  { name: 'build', command: 'node scripts/build.mjs' },
  {
    name: 'browser',
    command: `playwright test --workers=${Math.max(2, half)}`,
    after: ['sqlite', 'python', 'build'],
  },
  {
    name: 'native',
    command: "NODE_OPTIONS=--max-semi-space-size=64 jest -i --testMatch '**/testing/one-launch.ts'",
    after: ['sqlite'],
  },
  { name: 'bundles', command: 'node scripts/checks/export-phone-bundles.mjs' },
  {
    name: 'unit',
    command: `vitest run --exclude '**/*.server.test.ts' --maxWorkers=${half}`,
    after: ['sqlite'],
  },
  { name: 'client', command: 'vitest run .server.test.ts', after: ['sqlite', 'python'] },
  {
    name: 'server',
    command: 'node scripts/backend/with-stores.mjs -m pytest -q',
    after: ['python'],
  },
  {
    name: 'server-lint',
    command: 'cd server && .venv/bin/ruff format --check && .venv/bin/ruff check && .venv/bin/mypy',
    after: ['python'],
  },
  { name: 'types', command: 'tsgo && tsgo --project tsconfig.native.json' },
  { name: 'contract', command: 'node scripts/api-types.mjs --check' },
  { name: 'lint', command: 'oxlint --deny-warnings' },
  { name: 'unused', command: 'knip --no-config-hints' },
  { name: 'format', command: 'oxfmt --check' },
];

const names = process.argv.slice(2);
const unknown = names.filter((name) => !STEPS.some((step) => step.name === name));
if (unknown.length > 0) {
  console.error(
    `No step is named ${unknown}. Choose from: ${STEPS.map(({ name }) => name).join(', ')}.`,
  );
  process.exit(2);
}
const wanted = STEPS.filter(({ name }) => names.length === 0 || names.includes(name));
const steps = STEPS.filter(
  (step) => wanted.includes(step) || wanted.some(({ after }) => after?.includes(step.name)),
);

installPackages();
installChromium();

const { passed, failed } = await runSteps(steps, cores);
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
