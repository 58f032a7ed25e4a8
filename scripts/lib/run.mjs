import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';

import { EXPO_ENVIRONMENT, ROOT } from './project.mjs';

/**
 * @param {Record<string, string>} [added]
 * @returns {NodeJS.ProcessEnv}
 */
export function toolEnvironment(added = {}) {
  const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  return { ...process.env, ...EXPO_ENVIRONMENT, PATH, ...added };
}

/**
 * Runs a command in the project, and throws if it fails. Its output goes to standard error, which
 * leaves standard output to callers that print a result.
 * @param {string} command
 * @param {string[]} args
 * @param {Record<string, string>} [environment]
 * @returns {void}
 */
export function run(command, args, environment) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: ['inherit', 2, 2],
    env: toolEnvironment(environment),
  });
  if (status !== 0) {
    throw new Error(`Failed: ${[command, ...args].join(' ')}`, { cause: error });
  }
}
