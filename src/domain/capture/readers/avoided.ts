import { type Clause, is } from '../clause';
import type { HabitEntry, KnownHabit } from '../entries';
import { SENSES } from '../lexicon';
import { isPast, matchNames } from '../names';
import { once } from '../once';
import { isPlainlyMoney } from '../prices';
import { wordsOf } from '../tokens';
import type { Unit } from '../units';
import { isAvoidance, quantityOf, ticksOf } from './habit';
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
function verdictOf(clause: Clause): { habit: KnownHabit; isKept: boolean; marked: Unit[] } | null {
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
  return isKept || isSlip ? { habit: match.record, isKept, marked } : null;
}

/** "Didn't smoke" ticks "No smoking". If that is a limit, it clears the day, and "smoked" logs a slip. */
export function readAvoided(clause: Clause): Understood[] {
  const verdict = verdictOf(clause);
  if (!verdict || !(verdict.isKept || verdict.habit.isLimit)) {
    return [];
  }
  const { habit, isKept, marked } = verdict;
  const quantity = isKept ? null : quantityOf(clause, habit);
  const ticks = ticksOf(clause, habit.id, quantity, { marked, complete: true });
  return isKept && habit.isLimit
    ? ticks.map((tick) => ({ ...tick, entry: { ...(tick.entry as HabitEntry), quantity: 0 } }))
    : ticks;
}

/** For a habit that is ticked when kept, "smoked today" can take back a tick that was made too early. */
export function readSlip(clause: Clause): HabitEntry | null {
  const verdict = verdictOf(clause);
  return verdict && !verdict.isKept && !verdict.habit.isLimit
    ? { kind: 'habit', habitId: verdict.habit.id, quantity: 0, day: clause.day }
    : null;
}
