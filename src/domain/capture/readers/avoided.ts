import { type Clause, is } from '../clause';
import type { HabitEntry, KnownHabit } from '../entries';
import { SENSES } from '../lexicon';
import { isPast, matchNames } from '../names';
import { once } from '../once';
import { isPlainlyMoney } from '../prices';
import { wordsOf } from '../tokens';
import type { Unit } from '../units';
import { isAvoidance, ticksOf } from './habit';
import type { Understood } from './reader';

/** Each such habit under the name of what it avoids: "No smoking" as "smoking". */
const avoidedThings = once((habits: KnownHabit[]) =>
  habits.filter(isAvoidance).map((habit) => ({
    ...habit,
    name: wordsOf(habit.name)
      .filter(
        (word) =>
          !SENSES.at([word], 0).some(
            ({ value }) => value.role === 'avoids' || value.role === 'freeOf',
          ),
      )
      .join(' '),
  })),
);

const MAX_OTHER_WORDS = 1;

/** What is said of such a habit: that the day was kept, or that it was not. */
function verdictOf(clause: Clause): { habitId: string; isKept: boolean; marked: Unit[] } | null {
  const { line, context } = clause;
  const things = avoidedThings(context.habits);
  if (things.length === 0 || clause.day > context.today || clause.all('repeat')[0]) {
    return null;
  }
  const denials = clause.units.filter((unit) => is(unit, 'negation', 'avoids', 'freeOf', 'broke'));
  const words = clause.content.filter((unit) => !denials.includes(unit));
  const match = matchNames(
    things,
    words.map(({ end }) => line.word(end - 1)),
  ).find(({ said }) => said.every(Boolean));
  const named = words.filter((_, index) => match?.used[index]);
  const others = words.filter(
    (unit) => !named.includes(unit) && !is(unit, 'did', 'detail', 'consumed'),
  );
  const [count] = clause.all('amount');
  const isRemark =
    others.length > MAX_OTHER_WORDS ||
    others.some((unit) => is(unit, 'states', 'commands', 'device', 'spent', 'purchased'));
  if (!match || isRemark || (count && isPlainlyMoney(count))) {
    return null;
  }
  // "Didn't do my no sugar" denies twice.
  const isKept = denials.length === 1 && !clause.has('broke');
  const isSlip =
    !isKept && (denials.length > 0 || clause.has('consumed') || isPast(clause, words[0]));
  const marked = [...named, ...denials, ...clause.units.filter((unit) => is(unit, 'consumed'))];
  return isKept || isSlip ? { habitId: match.record.id, isKept, marked } : null;
}

/** "Didn't smoke" ticks "No smoking". */
export function readAvoided(clause: Clause): Understood[] {
  const verdict = verdictOf(clause);
  return verdict?.isKept
    ? ticksOf(clause, verdict.habitId, null, { marked: verdict.marked, complete: true })
    : [];
}

/** "Smoked today" logs nothing by itself. It can take back a tick that was made too early. */
export function readSlip(clause: Clause): HabitEntry | null {
  const verdict = verdictOf(clause);
  return verdict && !verdict.isKept
    ? { kind: 'habit', habitId: verdict.habitId, quantity: 0, day: clause.day }
    : null;
}
