import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../lib/project.mjs';

export const SERVER_FOLDER = join(ROOT, 'server');
const ENVIRONMENT_FOLDER = join(SERVER_FOLDER, '.venv');
export const PYTHON = join(ENVIRONMENT_FOLDER, 'bin', 'python');
export const SERVER_ARGUMENTS = ['-m', 'money_habits_server'];

/**
 * Makes `server/.venv` hold the pinned requirements. It does nothing if it already does.
 * @param {import('./process-group.mjs').ProcessGroup} group
 * @param {string} systemPython
 * @param {'requirements.txt' | 'requirements-dev.txt'} requirementsName
 * @returns {Promise<void>}
 */
export async function prepareEnvironment(group, systemPython, requirementsName) {
  const requirementsFile = join(SERVER_FOLDER, requirementsName);
  const stampFile = join(ENVIRONMENT_FOLDER, 'installed.txt');
  const wanted = readFileSync(requirementsFile, 'utf8');
  const isUsable = existsSync(PYTHON) && existsSync(stampFile);
  const installed = new Set(isUsable ? readFileSync(stampFile, 'utf8').split('\n') : []);
  if (wanted.split('\n').every((line) => installed.has(line))) return;
  if (!isUsable) await group.run([systemPython, '-m', 'venv', '--clear', ENVIRONMENT_FOLDER]);
  const install = ['install', '--quiet', '--no-deps', '--no-compile', '-r', requirementsFile];
  await group.run([PYTHON, '-m', 'pip', ...install]);
  writeFileSync(stampFile, wanted);
}

/**
 * @param {Record<string, string>} settings by their names without the `MONEY_HABITS_` prefix
 * @returns {Record<string, string>}
 */
export function toVariables(settings) {
  const entries = Object.entries(settings).map(([name, value]) => [`MONEY_HABITS_${name}`, value]);
  return { ...Object.fromEntries(entries), PYTHONPATH: join(SERVER_FOLDER, 'src') };
}

/**
 * Tests must never reach the mail server, Stripe account or rates source of whoever runs them.
 * @returns {NodeJS.ProcessEnv}
 */
export function environmentWithoutSettings() {
  const environment = { ...process.env };
  for (const name of Object.keys(environment)) {
    if (name.startsWith('MONEY_HABITS_')) delete environment[name];
  }
  return environment;
}
