import { readdirSync, readFileSync } from 'node:fs';
import { join, posix, sep } from 'node:path';

import { ROOT } from '../lib/project.mjs';

/** @type {Map<string, Set<string>> | undefined} */
let graph;

/**
 * The project's file that an import names, without its ending. A package gives nothing.
 * @param {string} from
 * @param {string} name
 * @returns {string | undefined}
 */
export function targetOf(from, name) {
  if (name.startsWith('@/')) {
    return `src/${name.slice(2)}`;
  }
  return name.startsWith('.') ? posix.join(posix.dirname(from), name) : undefined;
}

/**
 * The two sibling folders that an import crosses between, if it does.
 * @param {string} from
 * @param {string} to
 * @returns {[string, string] | undefined}
 */
function crossing(from, to) {
  const source = from.split('/').slice(0, -1);
  const target = to.split('/').slice(0, -1);
  const depth = source.findIndex((name, at) => name !== target[at]) + 1;
  return depth > 0 && depth <= target.length
    ? [source.slice(0, depth).join('/'), target.slice(0, depth).join('/')]
    : undefined;
}

/** @returns {Map<string, Set<string>>} */
function readGraph() {
  const imports = new Map();
  const files = readdirSync(join(ROOT, 'src'), { recursive: true, encoding: 'utf8' })
    .map((file) => `src/${file.replaceAll(sep, '/')}`)
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|\/testing\//.test(file));
  for (const file of files) {
    const text = readFileSync(join(ROOT, file), 'utf8');
    for (const [, name = ''] of text.matchAll(/(?:from |import[( ])'([^']+)'/g)) {
      const [source, target] = crossing(file, targetOf(file, name) ?? '') ?? [];
      if (source && target) {
        imports.set(source, (imports.get(source) ?? new Set()).add(target));
      }
    }
  }
  return imports;
}

/**
 * @param {string} from
 * @param {string} to
 * @returns {string | undefined}
 */
export function cycleProblem(from, to) {
  const [source, target] = crossing(from, to) ?? [];
  if (!source || !target) {
    return undefined;
  }
  graph ??= readGraph();
  const reached = new Set([target]);
  for (const folder of reached) {
    graph.get(folder)?.forEach((next) => reached.add(next));
  }
  return reached.has(source) ? `${source} and ${target} import each other.` : undefined;
}
