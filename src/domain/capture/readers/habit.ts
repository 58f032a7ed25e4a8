import { type Clause, is, type Span } from '../clause';
import type { KnownHabit } from '../entries';
import { SENSES } from '../lexicon';
import { convertMeasure } from '../measures';
import { stemOf } from '../names';
import { once } from '../once';
import { isPlainlyMoney } from '../prices';
import { wordsOf } from '../tokens';
import type { UnitOf } from '../units';
import { CLAIM_CUES, claimsIn } from './claims';
import type { Understood } from './reader';

/** "No smoking" and "Dejar el azúcar" name what is not to be done. */
export function isAvoidance({ name }: KnownHabit): boolean {
  const words = wordsOf(name);
  const sensesAt = (index: number): string[] =>
    SENSES.at(words, index).map(({ value }) => value.role);
  return (
    words.length > 1 &&
    (sensesAt(0).includes('avoids') || sensesAt(words.length - 1).includes('freeOf'))
  );
}

const habitsToDo = once((habits: KnownHabit[]) => habits.filter((habit) => !isAvoidance(habit)));

function countIn(clause: Clause, habit: KnownHabit, count: UnitOf<'amount'>): number | null {
  const [unit] = wordsOf(habit.unit ?? '');
  const { value, measure } = count.amount;
  if (!unit) {
    // A limit counts the things themselves: "had 3 coffees".
    const isCount = measure ? measure === 'times' || measure === 'glass' : habit.isLimit;
    return isCount && Number.isInteger(value) ? value : null;
  }
  const own = SENSES.at([unit], 0).find((sense) => sense.value.role === 'measure')?.value.value;
  // "5k" was read as 5,000, which is its metres.
  const isInK = clause.line.word(count.end - 1) === 'k';
  const converted = convertMeasure(value, isInK ? 'm' : measure, own ?? '');
  const counted = clause.line.word(measure ? count.end - 1 : count.end);
  const isInUnit = !/^[a-z]/.test(counted) || stemOf(counted).startsWith(stemOf(unit));
  return converted ?? (isInUnit ? value : null);
}

/** The amount said, where it can be put in the unit that the habit counts. */
export function quantityOf(
  clause: Clause,
  habit: KnownHabit,
): { value: number; span: Span } | null {
  const [unit] = wordsOf(habit.unit ?? '');
  const [duration] = clause.all('duration');
  const minutes = SENSES.at([unit ?? ''], 0).find(({ value }) => value.role === 'minutes');
  const [count] = clause.all('amount');
  const span = duration && minutes ? duration : count;
  const value =
    duration && minutes
      ? duration.minutes / Number(minutes.value.value)
      : count && countIn(clause, habit, count);
  return span && value ? { value: Math.round(value * 100) / 100, span } : null;
}

/** A tick for each day that is named: "medité ayer y hoy". */
export function ticksOf(
  clause: Clause,
  habitId: string,
  quantity: { value: number; span: Span } | null,
  claim: Pick<Understood, 'marked' | 'complete'>,
): Understood[] {
  const { today } = clause.context;
  const dates = clause.all('date').filter(({ when }) => when.past <= today);
  const days = new Set(dates.length > 0 ? dates.map(({ when }) => when.past) : [today]);
  return [...days].map((day) => ({
    entry: { kind: 'habit', habitId, quantity: quantity?.value ?? null, day },
    marked: [...claim.marked, ...dates, ...(quantity ? [quantity.span] : [])],
    cues: CLAIM_CUES,
    complete: claim.complete,
  }));
}

export function readHabit(clause: Clause): Understood[] {
  const amounts = clause.all('amount');
  const isOrder =
    is(clause.body[0], 'commands') &&
    !clause.has('did') &&
    (clause.content.length > 2 || clause.line.language === 'es');
  const isAsked = /^[a-z]{3,}[ai]ste$/.test(clause.line.word(clause.body[0]?.start ?? 0));
  if (isOrder || isAsked || amounts.some(({ amount }) => amount.currency || amount.value === 0)) {
    return [];
  }
  const isMeasured =
    clause.all('duration').length > 0 || amounts.some((unit) => !isPlainlyMoney(unit));
  const claim = claimsIn(clause, habitsToDo(clause.context.habits)).find(
    ({ whole, verb, done, extra, objects, said }) => {
      if (!whole) {
        return (
          (extra === 0 || (objects === 0 && extra <= 2 && (clause.has('did') || isMeasured))) &&
          (done || isMeasured || !verb)
        );
      }
      // "Read my messages" is an order, so a name of one word needs more to stand among others.
      const isSure = isMeasured || clause.has('did') || (done && said > 1);
      return extra <= (isSure ? 3 : done || clause.has('self') || objects === 0 ? 2 : 0);
    },
  );
  if (!claim) {
    return [];
  }
  const { record, marked, done } = claim;
  const complete = done || clause.has('self');
  return ticksOf(clause, record.id, quantityOf(clause, record), { marked, complete });
}

/** "New habit: floss". */
export function readNewHabit(clause: Clause): Understood[] {
  const [cue, ...rest] = clause.body;
  if (!cue || !is(cue, 'newHabit')) {
    return [];
  }
  // A new habit is daily. How often else is set on its own screen, so that is left out.
  const daily = clause
    .all('repeat')
    .filter(({ repeat }) => repeat.unit === 'day' && repeat.interval === 1);
  const from = rest.findIndex((unit) => !is(unit, 'titleLead') && !clause.isPunctuation(unit));
  const kept =
    from < 0
      ? []
      : rest.slice(from).filter((unit) => unit.kind !== 'repeat' && !clause.isPunctuation(unit));
  const entry = { kind: 'new-habit', name: clause.textOf(kept), isDone: false } as const;
  return entry.name
    ? [{ entry, marked: [cue, ...daily], kept, cues: ['titleLead'], complete: true }]
    : [];
}
