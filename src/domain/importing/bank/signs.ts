import { cached } from '../../cached';
import type { Written } from '../numbers';
import { ask, type Job } from '../reading';
import { CARD_CREDIT, directionIn } from './headings';
import { type Layout, roughly } from './layout';

export interface Signed {
  cells: string[];
  written: Written;
  note: string;
}

/** Never a charge on a card. */
const PAY = /\b(salar(y|ios?)|salaire|payroll|n[oó]mina|sueldo|haberes|gehalt|lohn)\b|^pay$/i;
const INCOME = /interest|inter[eé]s|deposit|ingreso/i;
/** With fewer rows, a card's credits can outnumber its purchases. */
const ROWS_TO_TELL = 3;

/** From marks in the amounts, or from a column that holds nothing but words such as "debit". */
function statedDirections(entries: Signed[], { width }: Layout): number[] | null {
  const direction = cached(directionIn);
  const isSigned = entries.some(({ written }) => written.sign < 0);
  let stated: number[] = entries.map(({ written }) => written.flag);
  for (let column = 0; column < width && !stated.some(Boolean); column++) {
    const cellsOf = ({ cells }: Signed): string => cells[column] ?? '';
    if (entries.every((entry) => direction(cellsOf(entry)) !== null)) {
      const values = entries.map((entry) => direction(cellsOf(entry)) ?? 0);
      // A lone letter throughout is more likely a status, such as C for cleared.
      const isLetter = entries.every((entry) => cellsOf(entry).length < 2);
      const isBothWays = values.includes(1) && values.includes(-1);
      // "Credit" throughout may name the card, and a few marks do not outweigh the amounts' signs.
      const isDoubtful = isLetter || values.every((value) => value === 1) || isSigned;
      stated = isBothWays || !isDoubtful ? values : stated;
    }
  }
  const [hasIn, hasOut] = [stated.includes(1), stated.includes(-1)];
  if (hasIn === hasOut) {
    return hasIn && !stated.includes(0) ? stated : null;
  }
  // Where only credits are marked, the rest are debits, and the other way round.
  return stated.map((value) => value || (hasIn ? -1 : 1));
}

/** Where amounts have no signs and the balance goes both ways. Nothing tells the oldest row's. */
function directionsFromBalance(entries: Signed[], { amount, balance }: Layout): number[] | null {
  const valueAt = (at: number, column: number | null): number =>
    roughly(entries[at]?.cells[column ?? -1]);
  for (const earlier of [-1, 1]) {
    const steps = entries.map((_, at) => {
      const step = valueAt(at, balance) - valueAt(at + earlier, balance);
      return entries[at + earlier] && Math.abs(Math.abs(step) - valueAt(at, amount)) < 0.5
        ? Math.sign(step)
        : 0;
    });
    if (
      steps.includes(1) &&
      steps.includes(-1) &&
      steps.filter(Boolean).length > entries.length / 2
    ) {
      return steps;
    }
  }
  return null;
}

/** For a single column of amounts: whether each is money out (-1) or in (1). 0 if nothing can tell. */
export function chooseSigns(job: Job, entries: Signed[], layout: Layout): number[] {
  const signs = entries.map(({ written }) => written.sign || 1);
  const directions = statedDirections(entries, layout);
  if (directions) {
    // A sign against the run of its kind is a reversal.
    const usualSign = (direction: number): number =>
      Math.sign(
        signs.reduce((sum, sign, at) => sum + (directions[at] === direction ? sign : 0), 0),
      );
    const [usualIn, usualOut] = [usualSign(1), usualSign(-1)];
    if (usualIn >= 0 || usualOut > 0) {
      return signs.map((sign, at) => sign * (directions[at] === 1 ? usualIn || 1 : -usualOut || 1));
    }
  }
  const negatives = entries.filter(({ written }) => written.sign < 0);
  const positives = entries.filter(({ written }) => written.sign >= 0);
  const hasBalance = layout.balance !== null;
  const stepped = hasBalance && negatives.length === 0 && directionsFromBalance(entries, layout);
  if (stepped) {
    return stepped;
  }
  const says = (words: RegExp, { cells }: Signed): boolean =>
    cells.some((cell) => words.test(cell));
  const looksLikeCard = negatives.length > 0 && negatives.every((row) => says(CARD_CREDIT, row));
  const hasPay = positives.some((row) => says(PAY, row));
  const isPlain =
    hasPay ||
    positives.every(({ written }) => written.sign > 0) ||
    (negatives.length >= ROWS_TO_TELL && negatives.length + Number(hasBalance) > positives.length);
  if (isPlain && negatives.length > 0 && !looksLikeCard) {
    return signs;
  }
  const looksLikeAccount =
    !looksLikeCard && (hasBalance || hasPay || positives.some(({ note }) => INCOME.test(note)));
  const [first] = positives;
  // The question is about a positive amount, so with none there is nothing to ask.
  if (!first) {
    return signs;
  }
  const example = [first.note, first.cells[layout.amount ?? 0]].filter(Boolean).join(', ');
  const options = ['inverted', 'asWritten'].map((value) => ({ value, result: '' }));
  const answer = ask(
    job,
    { topic: 'sign', example, options },
    looksLikeAccount ? 'asWritten' : 'inverted',
  );
  // With "+" only on some rows, those go one way and the unsigned ones the other.
  const onlyPlus = negatives.length === 0 && positives.some(({ written }) => written.sign > 0);
  return entries.map(({ written: { sign } }) =>
    answer === 'asWritten' || (onlyPlus && sign > 0) ? sign || 1 : -(sign || 1),
  );
}
