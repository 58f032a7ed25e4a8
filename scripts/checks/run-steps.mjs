import { spawn } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';

import { ROOT } from '../lib/project.mjs';
import { toolEnvironment } from '../lib/run.mjs';

/**
 * @typedef {object} Step
 * @property {string} name
 * @property {string} command Run by the shell, with the project's tools on PATH.
 * @property {string[]} [after] Steps that must pass first.
 *
 * @typedef {{ passed: number, failed: number }} Tally
 */

/**
 * Test runners end on their totals. Any other step counts as one check.
 * @param {string} output
 * @param {boolean} succeeded
 * @returns {Tally}
 */
function tally(output, succeeded) {
  /** @param {string} word */
  const last = (word) =>
    Number([...output.matchAll(new RegExp(`(\\d+) ${word}`, 'g'))].at(-1)?.[1] ?? 0);
  return succeeded
    ? { passed: last('passed') || 1, failed: 0 }
    : { passed: last('passed'), failed: last('failed') || 1 };
}

/**
 * @param {Step} step
 * @returns {Promise<Tally>}
 */
async function runStep({ name, command }) {
  console.log(`start ${name}`);
  const startedAt = Date.now();
  const child = spawn(command, {
    cwd: ROOT,
    shell: true,
    env: toolEnvironment(),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const succeeded = (await new Promise((resolve) => child.once('close', resolve))) === 0;
  if (!succeeded || /\d+ flaky/.test(output)) {
    console.log(`\n$ ${command}\n${output}`);
  }
  const result = tally(stripVTControlCharacters(output), succeeded);
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(
    `${succeeded ? 'ok   ' : 'FAIL '} ${name} (${result.passed + result.failed} in ${seconds} s)`,
  );
  return result;
}

/**
 * Runs up to `lanes` steps at once, earliest in the list first.
 * @param {Step[]} steps
 * @param {number} lanes
 * @returns {Promise<Tally>}
 */
export async function runSteps(steps, lanes) {
  const waiting = new Set(steps);
  /** @type {Map<string, Tally>} */
  const results = new Map();
  /** @type {Set<Promise<void>>} */
  const running = new Set();
  do {
    await Promise.race(running.size > 0 ? running : [undefined]);
    for (const step of waiting) {
      const isReady = (step.after ?? []).every((name) => results.get(name)?.failed === 0);
      if (isReady && running.size < lanes) {
        waiting.delete(step);
        const finished = runStep(step).then((result) => {
          results.set(step.name, result);
          running.delete(finished);
        });
        running.add(finished);
      }
    }
  } while (running.size > 0);

  const total = { passed: 0, failed: waiting.size };
  for (const { name, after } of waiting) {
    console.log(`FAIL  ${name} (not run: needs ${after?.join(', ')})`);
  }
  for (const { passed, failed } of results.values()) {
    total.passed += passed;
    total.failed += failed;
  }
  return total;
}
