import { type Clause, is, type Understood } from './clause';
import type { HabitEntry, Named } from './entries';
import { isPastForm, matchNames } from './names';
import { isPlainlyMoney } from './prices';
import type { Unit } from './units';

interface Claim {
  record: Named;
  marked: Unit[];
  /** Every word of the name was said. */
  whole: boolean;
  /** The first word of the name, usually its verb, was said. */
  verb: boolean;
  /** It is said to be done: "did my", "finished", or a past form. */
  done: boolean;
  /** Words that the name does not explain. */
  extra: number;
}

function isPast(clause: Clause, unit: Unit): boolean {
  const word = clause.line.word(unit.start);
  // Without its accent, "medite" is still the first person of the past.
  const isSpanishPast = clause.line.language === 'es' || /[éí]$/.test(clause.textOf([unit]));
  return (
    isPastForm(word) ||
    (isSpanishPast && /..[^e][ei]$/.test(word)) ||
    /^(read|put|cut|set)$/.test(word)
  );
}

function claimsIn(clause: Clause, records: Named[]): Claim[] {
  const { content, line } = clause;
  const measures = clause.all('amount').filter(({ amount }) => amount.measure !== null);
  const said = [...content, ...measures];
  const positions = said.flatMap((unit): { unit: Unit; word: string }[] =>
    unit.kind === 'words'
      ? line.words.slice(unit.start, unit.end).map((word) => ({ unit, word }))
      : [{ unit, word: line.word(unit.end - 1) }],
  );
  return matchNames(
    records,
    positions.map(({ word }) => word),
  ).flatMap(({ record, used, said: named }) => {
    const marked = said.filter((unit) =>
      positions.some((at, index) => at.unit === unit && used[index]),
    );
    const others = content.filter(
      (unit) => !marked.includes(unit) && !is(unit, 'did', 'went', 'detail'),
    );
    const [head] = content;
    const opens = head !== undefined && !others.includes(head);
    const isGlued =
      is(clause.previous(marked[0] as Unit), 'did') || clause.body[0]?.kind !== 'words';
    const done =
      clause.has('did') || (head !== undefined && (isPast(clause, head) || is(head, 'detail')));
    if (
      (!opens && !isGlued) ||
      others.some((unit) => is(unit, 'states', 'was', 'other', 'device'))
    ) {
      return [];
    }
    return {
      record,
      marked,
      whole: named.every(Boolean),
      verb: named[0] === true,
      done,
      extra: others.length,
    };
  });
}

function quantityOf(clause: Clause): HabitEntry['quantity'] {
  const [duration] = clause.all('duration');
  const [count] = clause.all('amount');
  if (count) {
    const unit = count.amount.measure ? count.end - 1 : count.end;
    return { value: count.amount.value, unit: clause.line.word(unit) };
  }
  return duration ? { value: duration.minutes, unit: 'min' } : null;
}

export function readHabit(clause: Clause): Understood | null {
  const amounts = clause.all('amount');
  const isOrder = is(clause.body[0], 'commands') && !clause.has('did') && clause.content.length > 2;
  const isAhead = clause.day > clause.context.today;
  if (
    isOrder ||
    isAhead ||
    amounts.some(({ amount }) => amount.currency) ||
    clause.all('repeat')[0]
  ) {
    return null;
  }
  const isMeasured =
    clause.all('duration').length > 0 || amounts.some((unit) => !isPlainlyMoney(unit));
  const claim = claimsIn(clause, clause.context.habits).find(
    ({ whole, verb, done, extra, marked }) => {
      // "Read my messages" is an order, and "read the label" is no one's habit.
      const isAmbiguous = !clause.has('did') && marked.length === 1 && !isMeasured;
      if (whole) {
        return (
          extra <= (done || isMeasured ? (isAmbiguous ? Number(clause.has('self')) * 2 : 3) : 0)
        );
      }
      return (
        extra === 0 &&
        (done || isMeasured || !verb) &&
        marked.some(({ kind }) => kind === 'words' || verb || done)
      );
    },
  );
  if (!claim) {
    return null;
  }
  const entry: HabitEntry = {
    kind: 'habit',
    habitId: claim.record.id,
    quantity: quantityOf(clause),
    day: clause.day,
  };
  return { entry, marked: [...claim.marked, ...clause.all('date')], complete: claim.done };
}

export function readTaskDone(clause: Clause): Understood | null {
  const claim = claimsIn(clause, clause.context.tasks).find(
    ({ whole, verb, done, extra, marked }) => {
      const isCalledDone = clause.has('did') && (!verb || marked.length > 1);
      const isPastOfTitle = verb && marked.length > 1 && done;
      return whole
        ? done && extra <= 2
        : (isCalledDone || isPastOfTitle) &&
            extra <=
              Number(
                marked.length > 1 || (isCalledDone && marked.length > 0 && clause.has('chore')),
              );
    },
  );
  return claim
    ? {
        entry: { kind: 'task-done', taskId: claim.record.id },
        marked: claim.marked,
        complete: true,
      }
    : null;
}
