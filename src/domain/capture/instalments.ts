import { MAX_INSTALMENTS, MIN_INSTALMENTS } from '../money/instalments/terms';
import { type Amount, readAmount } from './amounts';
import type { Line } from './line';
import { readNumber } from './numbers';
import type { Found } from './phrases';

function skipAll(line: Line, role: 'instalmentLead' | 'instalmentGlue', index: number): number {
  const next = line.skip(role, index);
  return next === index ? index : skipAll(line, role, next);
}

/** The 12 of "in 12 monthly payments", "a 12 meses sin intereses" and "over 12 months". */
export function readInstalmentCount(line: Line, index: number): Found<number> | null {
  const payIn = line.word(index) === 'pay' && /^in ([346])$/.exec(line.slice(index + 1, index + 3));
  if (payIn && index > 0 && index + 3 === line.words.length) {
    return { value: Number(payIn[1]), end: index + 3 };
  }
  if (!line.mentions('instalments')) {
    return null;
  }
  const start = skipAll(line, 'instalmentLead', index);
  // Digits stand alone here: "1200 12 cuotas" holds no cents.
  const count = /^\d+$/.test(line.word(start))
    ? { value: Number(line.word(start)), end: start + 1 }
    : readNumber(line, start);
  const noun = count && line.find('instalments', skipAll(line, 'instalmentGlue', count.end));
  if (!noun || count.value < MIN_INSTALMENTS || count.value > MAX_INSTALMENTS) {
    return null;
  }
  const end = skipAll(line, 'instalmentGlue', noun.end);
  // Months are instalments in "a 6 meses" and "6 months interest free", and not in "6 months of gym".
  const isSaid =
    noun.value === 'certain' || end > noun.end || /^(a|over|across)$/.test(line.word(start - 1));
  // "Paid 2 instalments of 50" buys nothing new.
  const isRepaid =
    start === index && (line.find('spent', index - 1) ?? line.find('light', index - 1));
  return isSaid && !isRepaid ? { value: count.value, end } : null;
}

/** The whole price in "4 payments of 25" and "3 cuotas de 25000". */
export function readInstalmentPrice(line: Line, index: number): Found<Amount> | null {
  const count = readInstalmentCount(line, index);
  const each =
    count && /^(of|de|at)$/.test(line.word(count.end)) && readAmount(line, count.end + 1);
  if (!each || each.value.measure) {
    return null;
  }
  const value = Math.round(each.value.value * count.value * 1000) / 1000;
  return {
    value: { ...each.value, value, digits: null, instalments: count.value },
    end: line.skip('each', each.end),
  };
}
