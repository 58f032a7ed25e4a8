import { type Clause, is, type Span, type Understood } from './clause';
import type { MoneyEntry } from './entries';
import { verbOf } from './money-kind';
import { priceOf } from './prices';
import { readHabit, readTaskDone } from './read-done';
import { readMoney } from './read-money';
import { readTask } from './read-task';
import { readWorkout } from './read-workout';

/** A question, a denial, a wish or someone else's doing. */
export function isNoReport(clause: Clause, name: Span[] = []): boolean {
  const [head] = clause.body;
  const price = priceOf(clause);
  // After the amount, "that" and "no" only describe the purchase: "4 on a latte with no sugar".
  const verb = verbOf(clause);
  const isPurchase =
    verb?.role === 'purchased' && head === verb.unit && !is(clause.next(head), 'negation');
  const settled = price && verb ? Math.max(isPurchase ? 0 : price.end, verb.unit.end) : Infinity;
  const doubts = clause.units.some(
    (unit) =>
      unit.start < settled && is(unit, 'negation', 'unreal', 'mustDo') && !name.includes(unit),
  );
  const isOthers = is(head, 'other') && !clause.has('paidMe', 'arrived', 'refund', 'cost', 'was');
  const isAhead = clause
    .all('date')
    .some(
      ({ when, end }) =>
        when.past > clause.context.today && (end <= (head?.start ?? 0) || is(head, 'prospect')),
    );
  const isProspect = clause.body.some(
    (unit) =>
      is(unit, 'prospect') &&
      unit !== head &&
      unit.start < (price?.start ?? 0) &&
      !clause.isThing(unit) &&
      !is(clause.previous(unit), 'went', 'self'),
  );
  return isProspect || isAhead || doubts || isOthers || is(head, 'asks') || clause.has('wonders');
}

/** What one clause says. Going to the gym can be both a workout and a habit. */
export function readClause(clause: Clause, inherited: MoneyEntry['kind'] | null): Understood[] {
  // Bare figures say nothing, apart from the "+20" of income.
  if (clause.content.length === 0 && !clause.has('small') && clause.line.word(0) !== '+') {
    return [];
  }
  const task = readTask(clause);
  // "Task X completed" begins like a new task.
  const isTicked = task && (is(clause.body[1], 'did') || is(clause.content.at(-1), 'did'));
  const ticked =
    isTicked && clause.body[0]?.end === (clause.body[0]?.start ?? 0) + 1 && readTaskDone(clause);
  if (ticked) {
    return [ticked];
  }
  if (task || clause.body.length === 0) {
    return task ? [task] : [];
  }
  if (isNoReport(clause)) {
    // The denial may be part of a name: "did my no sugar", "finished cancel the gym".
    const named = readTaskDone(clause) ?? readHabit(clause);
    return named && !isNoReport(clause, named.marked) ? [named] : [];
  }
  const workout = readWorkout(clause);
  const money = workout ? null : readMoney(clause, inherited);
  if (money) {
    return [money];
  }
  const habit = readHabit(clause);
  const done = readTaskDone(clause);
  if (done && done.marked.length >= (habit?.marked.length ?? 0) + Number(workout !== null)) {
    return [done];
  }
  // "Did my yoga" only ticks a habit of that name; with a time or sets it is a workout as well.
  const isOnlyTick =
    habit &&
    clause.has('did') &&
    !clause.has('trained') &&
    clause.units.every(({ kind }) => kind === 'words' || kind === 'date');
  return [isOnlyTick ? null : workout, habit].flatMap((understood) => understood ?? []);
}
