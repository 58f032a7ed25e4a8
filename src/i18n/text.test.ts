import { expect, test } from 'vitest';

import { CURRENCIES } from '@/domain/money/currency';

import { currencyName } from './currency-names';
import { translatorFor } from './translate';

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
