import { cached } from '../../cached';
import { addToGroup } from '../../collections';
import { compareText } from '../../text';
import type { Candidate } from './candidates';
import { type Knowledge, POSTING_DAYS, weigh, type Weight } from './evidence';
import { learnPayees, type Naming } from './payees';
import { bankRowOf, isBill, isTyped, pairKey, type Payment, type Sighting } from './payment';
import type { Side } from './sides';
import { payeeOf, tellingWords } from './wording';

export interface Match<Paid extends Payment = Payment> {
  newcomer: Paid;
  other: Paid;
  /** Otherwise the user is asked. */
  isSure: boolean;
}

/** What the user and earlier matches have settled. Pairs are sightings' ids, by `pairKey`. */
export interface Precedents extends Pick<Knowledge, 'shareFile' | 'periodOf' | 'statedOn'> {
  namings: Naming[];
  apart: Set<string>;
  /** Pairs that wait in the list to check, which only the user's answer joins. */
  asked: Set<string>;
}

interface Weighed<Paid extends Payment> extends Weight {
  sides: Candidate<Paid>;
}

/** Twice is worth asking about. With this many others like it, it is the usual fare. */
const ROUTINE_TWINS = 2;

function hasPair(pairs: Set<string>, first: Sighting[], second: Sighting[]): boolean {
  return (
    pairs.size > 0 && first.some((one) => second.some(({ id }) => pairs.has(pairKey(one.id, id))))
  );
}

/** Words that meet one payee again and again, at equal amounts that differ, are its name. */
function namingsAmong(candidates: Candidate[], wordsOf: Knowledge['wordsOf']): Naming[] {
  const meetings = new Map<string, (Naming & { size: number })[]>();
  for (const [first, second] of candidates) {
    const [banked, typed] = first.bank ? [first, second] : [second, first];
    const lag = banked.epochDay - typed.epochDay;
    if (
      banked.bank &&
      !typed.bank &&
      first.size === second.size &&
      lag >= 0 &&
      lag <= POSTING_DAYS
    ) {
      const { note, categoryId } = typed.payment;
      const bankNote = banked.bank.note;
      const key = `${payeeOf(wordsOf(bankNote))}\n${categoryId ?? wordsOf(note).join()}`;
      addToGroup(meetings, key, { bankNote, note, categoryId, size: first.size });
    }
  }
  return [...meetings.values()]
    .filter((namings) => new Set(namings.map(({ size }) => size)).size > 1)
    .flat();
}

function knowledgeOf(candidates: Candidate[], { namings, ...precedents }: Precedents): Knowledge {
  const wordsOf = cached(tellingWords);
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
    payees: learnPayees([...namings, ...namingsAmong(candidates, wordsOf)]),
    isRoutine({ payment }) {
      const words = wordsOf(payment.note).join();
      const alike = twins
        .get(payment)
        ?.filter((twin) => wordsOf(twin.payment.note).join() === words);
      return new Set(alike?.map((twin) => twin.payment)).size >= ROUTINE_TWINS;
    },
  };
}

/** The strongest first. Among equals the earliest, so that a run of equal fares pairs off in order. */
function byStrength(first: Weighed<Payment>, second: Weighed<Payment>): number {
  const daysOf = ({ sides }: Weighed<Payment>): number => sides[0].epochDay + sides[1].epochDay;
  const keyOf = ({ sides }: Weighed<Payment>): string =>
    pairKey(sides[0].payment.id, sides[1].payment.id);
  return (
    Number(second.isSure) - Number(first.isSure) ||
    second.points - first.points ||
    daysOf(first) - daysOf(second) ||
    compareText(keyOf(first), keyOf(second))
  );
}

/** A payment has one bill, and one bank's row for each of its legs. */
function haveRoom(first: Sighting[], second: Sighting[]): boolean {
  const fit = (one?: Sighting, other?: Sighting): boolean => !one || !other || one.id === other.id;
  return (
    fit(first.find(isBill), second.find(isBill)) &&
    [true, false].every((isOut) => {
      const [one, other] = [bankRowOf(first, isOut), bankRowOf(second, isOut)];
      const areCopies =
        one?.accountId === other?.accountId &&
        one?.day === other?.day &&
        one?.accountAmount === other?.accountAmount;
      return fit(one, other) || areCopies;
    })
  );
}

/** Whether a pair that was in doubt can still be one, after the matches made since. */
export function mayBeOne(first: Payment, second: Payment): boolean {
  return first.id !== second.id && haveRoom(first.sightings, second.sightings);
}

/**
 * Decides which candidates are one payment and which the user should be asked about. Sure matches
 * come first, and may chain: an entry, its bill and its bank row are two matches.
 */
export function decideMatches<Paid extends Payment>(
  candidates: Candidate<Paid>[],
  precedents: Precedents,
): Match<Paid>[] {
  const known = knowledgeOf(candidates, precedents);
  const pairs = candidates.flatMap((sides): Weighed<Paid>[] => {
    const weight = weigh(...sides, known);
    const [first, second] = [sides[0].payment.sightings, sides[1].payment.sightings];
    const isSure = weight?.isSure === true && !hasPair(precedents.asked, first, second);
    return weight ? [{ sides, points: weight.points, isSure }] : [];
  });

  // Doubts join groups too, so that one row is not asked about with several entries.
  const groups = new Map<Paid, Paid[]>();
  const copied = new Set<Paid>();
  const matches: Match<Paid>[] = [];
  for (const { sides, isSure } of pairs.sort(byStrength)) {
    const [{ payment: newcomer }, { payment: other }] = sides;
    const [one = [], another = []] = [newcomer, other].map((paid) => groups.get(paid) ?? [paid]);
    const [first = [], second = []] = [one, another].map((group) =>
      group.flatMap(({ sightings }) => sightings),
    );
    const isCopy = sides.every(({ bank }) => bank) && sides[0].isOut === sides[1].isOut;
    const isTwin = sides.every(({ typed }) => typed);
    const bothHave = (find: (sightings: Sighting[]) => unknown): boolean =>
      Boolean(find(first) && find(second));
    const isTaken =
      !haveRoom(first, second) ||
      (!isTwin && bothHave((told) => told.find(isTyped))) ||
      (isCopy
        ? copied.has(newcomer) || copied.has(other)
        : [true, false].some((isOut) => bothHave((told) => bankRowOf(told, isOut))));
    if (one.includes(other) || isTaken || hasPair(precedents.apart, first, second)) {
      continue;
    }
    const joined = [...one, ...another];
    joined.forEach((paid) => groups.set(paid, joined));
    if (isCopy) {
      copied.add(newcomer).add(other);
    }
    matches.push({ newcomer, other, isSure });
  }
  return matches;
}
