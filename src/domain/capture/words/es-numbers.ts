import type { PhraseList } from '../phrases';

type Numbers = Record<number, PhraseList>;

// prettier-ignore
const UNITS: Numbers = {
  1: 'uno', 2: 'dos', 3: 'tres', 4: 'cuatro', 5: 'cinco', 6: 'seis', 7: 'siete', 8: 'ocho', 9: 'nueve',
};

// prettier-ignore
const TENS: Numbers = {
  20: 'veinte', 30: 'treinta', 40: 'cuarenta', 50: 'cincuenta', 60: 'sesenta', 70: 'setenta',
  80: 'ochenta', 90: 'noventa',
};

// prettier-ignore
const OTHERS: Numbers = {
  0: 'cero', 10: 'diez', 11: 'once', 12: 'doce', 13: 'trece', 14: 'catorce', 15: 'quince',
  100: 'cien(to|)', 200: 'do(sc|c|s)ient(o|a)s', 300: 'tre(sc|c|s)ient(o|a)s', 400: 'cuatro(c|s)ient(o|a)s',
  500: 'quinient(o|a)s', 600: 'sei(sc|c|s)ient(o|a)s', 700: '(se|sie)te(sc|c|s)ient(o|a)s',
  800: 'ocho(c|s)ient(o|a)s', 900: '(no|nue)ve(c|s)ient(o|a)s',
};

/** How a ten opens a number that ends in a unit, where it is not "treinta y". */
const JOINED: Numbers = { 10: '(dieci|diesi|dieci |diez y )', 20: '(veinti|venti|veinti )' };
const FIRST_JOINED_TEEN = 16;

/** People and recognisers write "treinta y cinco" and "dos mil" as one word too. */
function compounds(): Numbers {
  const numbers: Numbers = {};
  for (const [tens, word] of Object.entries({ 10: '', ...TENS })) {
    for (const [unit, ending] of Object.entries({ ...UNITS, 1: 'un(o|a|)' })) {
      const value = Number(tens) + Number(unit);
      if (value >= FIRST_JOINED_TEEN) {
        numbers[value] = (JOINED[Number(tens)] ?? `${word}(y|i)`) + ending;
      }
    }
  }
  for (const [value, word] of Object.entries({ ...UNITS, ...TENS, ...OTHERS })) {
    if (Number(value) > 1) {
      numbers[Number(value) * 1000] = `${word}mil`;
    }
  }
  return numbers;
}

export const ES_NUMBERS: Numbers = {
  ...UNITS,
  ...TENS,
  ...OTHERS,
  ...compounds(),
  2: 'dos, un par de',
};
