import { cached } from '../../cached';
import { addToGroup } from '../../collections';
import type { Candidate } from './candidates';
import { learnPayees, type Meeting, type Naming, namingsAmong } from './payees';
import type { Payment } from './payment';
import type { Side } from './sides';
import { type Knowledge, POSTING_DAYS } from './weight';
import { tellingWords } from './wording';

/** What the user and earlier matches have settled. Pairs are sightings' ids, by `pairKey`. */
export interface Precedents extends Pick<
  Knowledge,
  'people' | 'crowded' | 'shareFile' | 'periodOf' | 'statedOn' | 'cardOf'
> {
  namings: Naming[];
  /** Those of the pairs that wait in the list to check. */
  meetings: Meeting[];
  apart: Set<string>;
  /** Pairs that wait in the list to check, which only the user's answer joins. */
  asked: Set<string>;
}

/** Twice is worth asking about. With this many others like it, it is the usual fare. */
const ROUTINE_TWINS = 2;
/** So many other amounts of a category in one account are no coincidence. */
const HABIT_AMOUNTS = 2;

type Met = Meeting & { accountId: string };

function meetingsAmong(candidates: Candidate[]): Met[] {
  return candidates.flatMap(([first, second]) => {
    const [banked, told] = first.bank ? [first, second] : [second, first];
    const lag = banked.epochDay - told.epochDay;
    const fits = first.size === second.size && lag >= 0 && lag <= POSTING_DAYS;
    if (!fits || !banked.bank || told.bank) {
      return [];
    }
    const { id, note, categoryId } = told.payment;
    return {
      entryId: id,
      rowId: banked.bank.id,
      bankNote: banked.bank.note,
      note,
      categoryId,
      size: told.size,
      accountId: banked.accountId,
    };
  });
}

function habitsAmong(meetings: Met[]): Knowledge['isHabit'] {
  const sizes = new Map<string, Set<number>>();
  for (const { categoryId, accountId, size } of meetings.filter((one) => one.categoryId)) {
    const key = `${categoryId} ${accountId}`;
    sizes.set(key, (sizes.get(key) ?? new Set<number>()).add(size));
  }
  return ({ payment, size }, accountId) => {
    const met = sizes.get(`${payment.categoryId} ${accountId}`);
    return met !== undefined && met.size - Number(met.has(size)) >= HABIT_AMOUNTS;
  };
}

/** What these candidates, taken together, add to the precedents. */
export function knowledgeOf(
  candidates: Candidate[],
  { namings, meetings, ...precedents }: Precedents,
): Knowledge {
  const wordsOf = cached(tellingWords);
  const met = meetingsAmong(candidates);
  const twins = new Map<Payment, Side[]>();
  for (const [first, second] of candidates) {
    if (first.typed && second.typed) {
      addToGroup(twins, first.payment, second);
      addToGroup(twins, second.payment, first);
    }
  }
  return {
    ...precedents,
    wordsOf,
    payees: learnPayees([...namings, ...namingsAmong([...meetings, ...met])]),
    isHabit: habitsAmong(met),
    isRoutine({ payment }) {
      const words = wordsOf(payment.note).join();
      const alike = twins
        .get(payment)
        ?.filter((twin) => wordsOf(twin.payment.note).join() === words);
      return new Set(alike?.map((twin) => twin.payment)).size >= ROUTINE_TWINS;
    },
  };
}
