import { type Clause, is } from '../clause';
import type { Named } from '../entries';
import { isPast, isPastForm, matchNames } from '../names';
import type { Unit } from '../units';
import type { Role } from '../words/roles';

export const CLAIM_CUES: Role[] = ['did', 'went', 'detail', 'auxiliary'];

/** A claim that a habit or a task was done. */
interface Claim<Known> {
  record: Known;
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

export function claimsIn<Known extends Named>(
  clause: Clause,
  records: Known[],
  mustBeDone = false,
): Claim<Known>[] {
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
  return (done || !mustBeDone ? matchNames(records, words) : []).flatMap(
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
