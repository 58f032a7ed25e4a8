import { fold } from '../text';
import { type Clause, is, type Understood } from './clause';
import type { HabitEntry, Named } from './entries';
import { isPast, isPastForm, matchNames, stemOf } from './names';
import { isPlainlyMoney } from './prices';
import type { Unit } from './units';

/** A claim that a habit or a task was done. */
interface Claim {
  record: Named;
  marked: Unit[];
  /** How many words of the name were said. */
  said: number;
  whole: boolean;
  /** The first word of the name, usually its verb, was said. */
  verb: boolean;
  /** It is said to be done: "did my", "finished", or a past form. */
  done: boolean;
  /** How many words the name does not explain. */
  extra: number;
  /** Those of them that do not just say where or with whom, as "on the train" does. */
  objects: number;
}

const NONE: Named[] = [];

function claimsIn(clause: Clause, records: Named[], mustBeDone = false): Claim[] {
  const { line } = clause;
  // "The dentist is booked" says the same as "dentist booked".
  const content = clause.content.filter(
    (unit) => !is(unit, 'auxiliary') || !isPastForm(line.word(unit.end)),
  );
  const [head] = content;
  const measures = clause.all('amount').filter(({ amount }) => amount.measure !== null);
  const spoken = [
    ...content.flatMap((unit) =>
      line.words.slice(unit.start, unit.end).map((word) => ({ unit, word })),
    ),
    ...measures.map((unit): { unit: Unit; word: string } => ({
      unit,
      word: line.word(unit.end - 1),
    })),
  ];
  if (!head || clause.day > clause.context.today || clause.all('repeat')[0]) {
    return [];
  }
  const endsInPast = isPastForm(line.word(content.at(-1)?.start ?? 0));
  const done = clause.has('did') || isPast(clause, head) || is(head, 'detail') || endsInPast;
  const words = spoken.map(({ word }) => word);
  return matchNames(done || !mustBeDone ? records : NONE, words).flatMap(
    ({ record, used, said }) => {
      const marked = [...new Set(spoken.filter((_, index) => used[index]).map(({ unit }) => unit))];
      const others = content.filter(
        (unit) => !marked.includes(unit) && !is(unit, 'did', 'went', 'detail'),
      );
      const isAside =
        others.includes(head) &&
        !is(content.at(-1), 'did') &&
        (clause.body[0] === head ||
          (/^(the|my|los|mis)$/.test(line.word(head.start - 1)) &&
            clause.next(head) === marked[0] &&
            !endsInPast));
      // "Time to meditate" and "out of water".
      const isProspect =
        /^(to|a|para|out of)$/.test(
          clause.textOf(clause.units.filter(({ end }) => end === marked[0]?.start)),
        ) &&
        (line.language === 'es' || line.word((marked[0]?.start ?? 0) - 1) !== 'a') &&
        !clause.has('did', 'went') &&
        !isPast(clause, head) &&
        !clause.all('duration')[0];
      if (
        isProspect ||
        (isAside && said.filter(Boolean).length < 3) ||
        clause.units.some((unit) => is(unit, 'other') && !marked.includes(unit)) ||
        others.some((unit) => is(unit, 'states', 'was', 'other', 'device'))
      ) {
        return [];
      }
      const count = said.filter(Boolean).length;
      const setting = clause.units.find(
        (unit) => is(unit, 'circumstance') && unit.start >= (marked.at(-1)?.end ?? Infinity),
      );
      return {
        record,
        marked,
        said: count,
        whole: count === said.length,
        verb: said[0] === true,
        done,
        extra: others.length,
        objects: others.filter(({ start }) => start < (setting?.start ?? Infinity)).length,
      };
    },
  );
}

/** The amount said, where it is in the unit that the habit counts. */
function quantityOf(clause: Clause, habit: Named): number | null {
  const unit = clause.context.habits.find(({ id }) => id === habit.id)?.unit?.toLowerCase();
  const [duration] = clause.all('duration');
  const [count] = clause.all('amount');
  const counted = count && clause.line.word(count.amount.measure ? count.end - 1 : count.end);
  if (!unit) {
    return count && /^(times|veces)$/.test(counted ?? '') ? count.amount.value : null;
  }
  if (duration && /^(min|h$|hr|hour|hora)/.test(unit)) {
    return unit.startsWith('min') ? duration.minutes : Math.round(duration.minutes / 0.6) / 100;
  }
  const isInUnit = !counted || stemOf(counted).startsWith(stemOf(fold(unit)));
  return count && isInUnit ? count.amount.value : null;
}

export function readHabit(clause: Clause): Understood | null {
  const amounts = clause.all('amount');
  const isOrder =
    is(clause.body[0], 'commands') &&
    !clause.has('did') &&
    (clause.content.length > 2 || clause.line.language === 'es');
  const isAsked = /^[a-z]{3,}[ai]ste$/.test(clause.line.word(clause.body[0]?.start ?? 0));
  if (isOrder || isAsked || amounts.some(({ amount }) => amount.currency)) {
    return null;
  }
  const isMeasured =
    clause.all('duration').length > 0 || amounts.some((unit) => !isPlainlyMoney(unit));
  const claim = claimsIn(clause, clause.context.habits).find(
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
    return null;
  }
  const { record, marked, done } = claim;
  const entry: HabitEntry = {
    kind: 'habit',
    habitId: record.id,
    quantity: quantityOf(clause, record),
    day: clause.day,
  };
  return {
    entry,
    marked: [...marked, ...clause.all('date')],
    complete: done || clause.has('self'),
  };
}

export function readTaskDone(clause: Clause): Understood | null {
  const claim = claimsIn(clause, clause.context.tasks, true).find(
    ({ whole, verb, done, extra, said }) => {
      if (whole || said > 1) {
        return (verb ? done : clause.has('did')) && extra <= (whole ? 2 : 1);
      }
      return clause.has('did') && !verb && extra <= Number(clause.has('chore'));
    },
  );
  const entry = claim && ({ kind: 'task-done', taskId: claim.record.id } as const);
  return entry ? { entry, marked: claim.marked, complete: true } : null;
}
