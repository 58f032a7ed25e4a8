import { expect, test } from 'vitest';

import { CURRENCIES } from '@/domain/money/currency';

import { currencyName } from './currency-names';
import { en } from './en';
import { es } from './es';
import { translatorFor } from './translate';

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

test('Spanish has the same keys and placeholders as English', () => {
  expect(placeholders(es)).toEqual(placeholders(en));
});

test('every plural has both forms', () => {
  const keys = flatten(en).map(([key]) => key);
  const stems = (suffix) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));
  expect(new Set(stems('_one'))).toEqual(new Set(stems('_other')));
});

test('plurals hold for none, one and a million', () => {
  const t = translatorFor('es');
  expect([0, 1, 2, 1_000_000].map((count) => t('common.days', { count }))).toEqual([
    '0 días',
    '1 día',
    '2 días',
    '1000000 días',
  ]);
});

test.each(['<b>R&D</b>', '$t(common.save)', '{{query}}', "$& $' $$"])(
  'the text %s stays as the user typed it',
  (query) => {
    expect(translatorFor('en')('ui.noMatches', { query })).toBe(`Nothing matches “${query}”.`);
  },
);

test('currencies are named in both languages', () => {
  expect(currencyName('MXN', 'en')).toBe('Mexican Peso');
  expect(currencyName('USD', 'es')).toBe('Dólar estadounidense');
  expect(CURRENCIES.filter((code) => currencyName(code, 'en') === code).length).toBeLessThan(5);
});
