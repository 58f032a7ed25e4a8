import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { en } from './en';
import { es } from './es';

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

// A singular may spell out "a" or "one" in either language.
function placeholders(tree) {
  return Object.fromEntries(
    flatten(tree).map(([key, text]) => {
      const names = [...text.matchAll(/\{\{(.*?)\}\}/g)].map((match) => match[1]);
      return [key, new Set(names.filter((name) => !(key.endsWith('_one') && name === 'count')))];
    }),
  );
}

const wordsIn = (text) => text.replace(/\{\{.*?\}\}/g, '').match(/\p{L}{3,}/gu) ?? [];

test('Spanish has the same keys and placeholders as English', () => {
  expect(placeholders(es)).toEqual(placeholders(en));
});

test('every plural has both forms', () => {
  const keys = flatten(en).map(([key]) => key);
  const stems = (suffix) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));
  expect(new Set(stems('_one'))).toEqual(new Set(stems('_other')));
});

const SAME_IN_BOTH =
  /^(Pro|Color|General|English|Español|Jade|Cardio|RPE|min|Reps?|reps?|Loop|Habit|Tracker|Todoist)$/;

test('no Spanish text is left in English', () => {
  const english = Object.fromEntries(flatten(en));
  const untranslated = flatten(es).filter(
    ([key, text]) =>
      text === english[key] && wordsIn(text).some((word) => !SAME_IN_BOTH.test(word)),
  );
  expect(untranslated).toEqual([]);
});

test('every key is named in the source, whole or by the start of its path', () => {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && !/^i18n\/e[ns]\//.test(file))
    .map((file) => readFileSync(`src/${file}`, 'utf8'))
    .join('\n');
  const named = new Set(source.match(/(?<=')\w+\.[\w.-]+(?=')/g));
  const built = (source.match(/(?<=`)\w+\.([\w.]|\$\{[^`}]*\})+(?=`)/g) ?? []).map(
    (template) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '[\\w.-]+')}$`),
  );
  const unused = flatten(en)
    .map(([key]) => key.replace(/_(one|other)$/, ''))
    .filter((key) => !named.has(key) && !built.some((pattern) => pattern.test(key)));
  expect(unused).toEqual([]);
});
