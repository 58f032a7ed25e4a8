import { cached } from '../../cached';
import { RECEIVING_ACCOUNT } from '../apps/register';
import type { Written } from '../numbers';
import { ask, type Job } from '../reading';
import { joinNote, plainWords } from '../words';
import { CARD_CREDIT, directionIn, type Role } from './headings';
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
function statedDirections(entries: Signed[], { width, header }: Layout): number[] | null {
  // A transfer that names where it goes leaves the row's own account.
  const namesReceiver = header.some((heading) => RECEIVING_ACCOUNT.test(plainWords(heading)));
  const direction = cached((cell) =>
    namesReceiver && /^(transfer(encia)?|traspaso)$/i.test(cell) ? -1 : directionIn(cell),
  );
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

/** Which way the balance moves at each row, where the amounts explain it. The oldest row's is 0. */
function stepsOfBalance(entries: Signed[], { amount, balance }: Layout): number[] | null {
  const valueAt = (at: number, column: number | null): number =>
    roughly(entries[at]?.cells[column ?? -1]);
  for (const earlier of [-1, 1]) {
    const steps = entries.map((_, at) => {
      const step = valueAt(at, balance) - valueAt(at + earlier, balance);
      return entries[at + earlier] && Math.abs(Math.abs(step) - valueAt(at, amount)) < 0.5
        ? Math.sign(step)
        : 0;
    });
    if (steps.filter(Boolean).length >= entries.length / 2) {
      return steps;
    }
  }
  return null;
}

/** The column that sorts unsigned amounts into two kinds, such as D and K, whatever they mean. */
function twoWayColumn(entries: Signed[], { width, header, roles }: Layout): number | undefined {
  const headedAs = (role: Role): number[] => roles[role]?.map(({ column }) => column) ?? [];
  const taken = (['status', 'currency', 'account', 'category', 'payee'] as const).flatMap(headedAs);
  return Array.from({ length: width }, (_, column) => column).find((column) => {
    const values = [...new Set(entries.map(({ cells }) => plainWords(cells[column] ?? '')))];
    const heading = plainWords(header[column] ?? '').split(' ');
    return (
      values.length === 2 &&
      !taken.includes(column) &&
      (headedAs('direction').includes(column) ||
        values.every((value) => heading.includes(value) || /^[a-z]{1,2}$/.test(value)) ||
        values.some((value) => value !== '' && directionIn(value)))
    );
  });
}

/** The balances say what the two kinds mean. Without them, one question does. */
function directionsByKind(job: Job, entries: Signed[], layout: Layout, column: number): number[] {
  const kindOf = ({ cells }: Signed): string => plainWords(cells[column] ?? '');
  // The same kind in every file of this layout, since the answer is remembered for the next.
  const first = entries.reduce((least, entry) => (kindOf(entry) < kindOf(least) ? entry : least));
  const sides = entries.map((entry) => (kindOf(entry) === kindOf(first) ? 1 : -1));
  const vote = (ballots: number[]): number =>
    Math.sign(ballots.reduce((sum, ballot, at) => sum + ballot * (sides[at] ?? 0), 0));
  const steps = layout.balance === null ? null : stepsOfBalance(entries, layout);
  if (steps) {
    // Kinds such as "card" and "transfer" go both ways, and then only the steps can tell.
    const isOneWay = steps.every(
      (step, at) => step === 0 || step === vote(steps) * (sides[at] ?? 0),
    );
    return isOneWay ? sides.map((side) => side * vote(steps)) : steps;
  }
  const likely =
    vote(entries.map(({ note }) => Number(PAY.test(note)))) ||
    vote(entries.map(({ cells }) => directionIn(cells[column] ?? '') ?? 0)) ||
    vote(entries.map(() => -1));
  const example = joinNote([
    first.note,
    first.cells[layout.amount ?? 0] ?? '',
    first.cells[column] ?? '',
  ]);
  const options = ['kindOut', 'kindIn', 'allOut'].map((value) => ({ value, result: '' }));
  const answer = ask(job, { topic: 'sign', example, options }, likely > 0 ? 'kindIn' : 'kindOut');
  return sides.map((side) => (answer === 'allOut' ? -1 : side * (answer === 'kindIn' ? 1 : -1)));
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
  const twoWay = negatives.length === 0 ? twoWayColumn(entries, layout) : undefined;
  if (twoWay !== undefined) {
    return directionsByKind(job, entries, layout, twoWay);
  }
  const stepped = hasBalance && negatives.length === 0 ? stepsOfBalance(entries, layout) : null;
  if (stepped?.includes(1) && stepped.includes(-1)) {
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
    !looksLikeCard &&
    (hasBalance ||
      hasPay ||
      negatives.length >= positives.length ||
      positives.some(({ note }) => INCOME.test(note)));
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
