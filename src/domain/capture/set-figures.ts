import { readCurrency } from './amounts';
import type { Line } from './line';
import { readNumber } from './numbers';
import type { Found } from './phrases';

/** One number of "225x5x3" or "5 by 140 kg". */
export interface Figure {
  value: number;
  unit: 'kg' | 'lb' | null;
}

/** Figures multiplied with each other, or a list of each set's reps. */
export interface SetFigures {
  figures: Figure[];
  /** `sets` when the words say that the first figure counts sets: "4 series de 10". `weighted` is a list after its weight. */
  form: 'product' | 'sets' | 'list' | 'weighted';
}

const MAX_PRODUCT = 3;
const MAX_FIGURES = 12;

function weightUnitAt(line: Line, index: number): Found<'kg' | 'lb'> | null {
  const measure = line.find('measure', index);
  if (measure?.value === 'kg' || measure?.value === 'lb') {
    return { value: measure.value, end: measure.end };
  }
  const pounds = readCurrency(line, index);
  return pounds?.value.otherwise === 'GBP' ? { value: 'lb', end: pounds.end } : null;
}

function readFigure(line: Line, index: number): Found<Figure> | null {
  // Digits stand alone here: "3x8 100" holds no 8,100.
  const number = /^\d+$/.test(line.word(index))
    ? { value: Number(line.word(index)), end: index + 1 }
    : readNumber(line, index);
  const unit = number && weightUnitAt(line, number.end);
  return (
    number && {
      value: { value: number.value, unit: unit?.value ?? null },
      end: (unit ?? number).end,
    }
  );
}

/** "10/8/6" and "10,8,6", which elsewhere are a date and a number. */
function readRepList(line: Line, index: number): Found<SetFigures> | null {
  const isList = /^\d\d?([/,-]\d\d?){2,}$/.test(line.word(index)) && line.mentions('exercise');
  if (!isList) {
    return null;
  }
  const figures = line
    .word(index)
    .split(/\D/)
    .map((digits) => ({ value: Number(digits), unit: null }));
  return { value: { figures, form: 'list' }, end: line.skip('reps', index + 1) };
}

export function readSetFigures(line: Line, index: number): Found<SetFigures> | null {
  const first = line.mentions('by') || line.mentions('sets') ? readFigure(line, index) : null;
  if (!first) {
    return readRepList(line, index);
  }
  const figures = [first.value];
  const setsWord = line.find('sets', first.end);
  let { end } = first;
  let sign = setsWord ?? line.find('by', end);
  while (sign && figures.length < MAX_FIGURES) {
    const next = readFigure(line, line.skip('by', sign.end));
    if (!next) {
      break;
    }
    figures.push(next.value);
    end = next.end;
    sign = line.find('by', end);
  }
  // "135 x 8 x 8 x 6" is a weight and then each set's reps.
  const isList = figures.length > MAX_PRODUCT;
  // "Compré 2 por 30" is a price, so "por" and "by" need an exercise or a weight nearby.
  const isLifting =
    setsWord ??
    line.find('reps', end) ??
    (line.mentions('exercise') || line.mentions('measure', 'kg') || line.mentions('measure', 'lb'));
  return figures.length > 1 && isLifting
    ? {
        value: { figures, form: isList ? 'weighted' : setsWord ? 'sets' : 'product' },
        end: line.skip('reps', end),
      }
    : readRepList(line, index);
}
