import { cached } from '../../cached';
import { addToGroup } from '../../collections';
import { compareText } from '../../text';
import type { Candidate } from './candidates';
import { learnPayees, type Meeting, type Naming, namingsAmong } from './payees';
import { bankRowOf, isBill, isTyped, pairKey, type Payment, type Sighting } from './payment';
import { commonAmounts, type Side } from './sides';
import { weigh } from './weigh';
import { CERTAINTIES, type Certainty, type Knowledge, POSTING_DAYS, type Weight } from './weight';
import { tellingWords } from './wording';

export interface Match<Paid extends Payment = Payment> {
  newcomer: Paid;
  other: Paid;
  certainty: Certainty;
}

/** What the user and earlier matches have settled. Pairs are sightings' ids, by `pairKey`. */
export interface Precedents extends Pick<Knowledge, 'shareFile' | 'periodOf' | 'statedOn'> {
  namings: Naming[];
  /** Those of the pairs that wait in the list to check. */
  meetings: Meeting[];
  apart: Set<string>;
  /** Pairs that wait in the list to check, which only the user's answer joins. */
  asked: Set<string>;
}

interface Weighed<Paid extends Payment> extends Weight {
  sides: Candidate<Paid>;
}

/** Twice is worth asking about. With this many others like it, it is the usual fare. */
const ROUTINE_TWINS = 2;
const RIVAL_POINTS = 1;

function hasPair(pairs: Set<string>, first: Sighting[], second: Sighting[]): boolean {
  return (
    pairs.size > 0 && first.some((one) => second.some(({ id }) => pairs.has(pairKey(one.id, id))))
  );
}

function meetingsAmong(candidates: Candidate[]): Meeting[] {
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
    };
  });
}

function knowledgeOf(
  candidates: Candidate[],
  { namings, meetings, ...precedents }: Precedents,
): Knowledge {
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
    payees: learnPayees([...namings, ...namingsAmong([...meetings, ...meetingsAmong(candidates)])]),
    isRoutine({ payment }) {
      const words = wordsOf(payment.note).join();
      const alike = twins
        .get(payment)
        ?.filter((twin) => wordsOf(twin.payment.note).join() === words);
      return new Set(alike?.map((twin) => twin.payment)).size >= ROUTINE_TWINS;
    },
  };
}

/** An equal amount goes before a tip or a rounding that is one step more certain. */
function rankOf({ sides, certainty }: Weighed<Payment>): number {
  const [one, other] = commonAmounts(...sides) ?? [];
  return CERTAINTIES.indexOf(certainty) + (one === other ? 1.5 : 0);
}

/** The strongest first. Among equals the earliest, so that a run of equal fares pairs off in order. */
function byStrength(first: Weighed<Payment>, second: Weighed<Payment>): number {
  const daysOf = ({ sides }: Weighed<Payment>): number => sides[0].epochDay + sides[1].epochDay;
  const keyOf = ({ sides }: Weighed<Payment>): string =>
    pairKey(sides[0].payment.id, sides[1].payment.id);
  return (
    rankOf(second) - rankOf(first) ||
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

/** Tells whether an entry fits about as well with a bank's row that is left over, and that differs. */
function rivalsAmong<Paid extends Payment>(
  pairs: Weighed<Paid>[],
  isLeftOver: (payment: Paid) => boolean,
): (pair: Weighed<Paid>) => boolean {
  const split = ({ sides }: Weighed<Paid>): (Side<Paid> | undefined)[] => [
    sides.find(({ bank }) => !bank),
    sides.find(({ bank }) => bank),
  ];
  const rivals = new Map<Side<Paid>, { row: Side<Paid>; points: number }[]>();
  for (const pair of pairs) {
    const [entry, row] = split(pair);
    if (entry && row && isLeftOver(row.payment)) {
      addToGroup(rivals, entry, { row, points: pair.points });
    }
  }
  return (pair) => {
    const [entry, row] = split(pair);
    return ((entry && rivals.get(entry)) ?? []).some(
      (rival) =>
        rival.points >= pair.points - RIVAL_POINTS &&
        (rival.row.accountId !== row?.accountId || rival.row.size !== row.size),
    );
  };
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
    const isAsked = weight && hasPair(precedents.asked, first, second);
    return weight ? [{ sides, ...weight, ...(isAsked && { certainty: 'possible' as const }) }] : [];
  });

  // Doubts join groups too, so that one row is not asked about with several entries.
  const groups = new Map<Paid, Paid[]>();
  const copied = new Set<Paid>();
  const chosen: Weighed<Paid>[] = [];
  for (const pair of pairs.sort(byStrength)) {
    const { sides } = pair;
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
      (isTwin ? copied.has(newcomer) : bothHave((told) => told.find(isTyped))) ||
      (isCopy
        ? copied.has(newcomer) || copied.has(other)
        : [true, false].some((isOut) => bothHave((told) => bankRowOf(told, isOut))));
    if (one.includes(other) || isTaken || hasPair(precedents.apart, first, second)) {
      continue;
    }
    // Until the user says otherwise twins are two payments, each with a bank's row of its own.
    const joined = isTwin ? [] : [...one, ...another];
    joined.forEach((paid) => groups.set(paid, joined));
    if (isCopy || isTwin) {
      copied.add(newcomer).add(other);
    }
    chosen.push(pair);
  }
  const isRivalled = rivalsAmong(pairs, (payment) => !groups.has(payment));
  return chosen.map((pair) => ({
    newcomer: pair.sides[0].payment,
    other: pair.sides[1].payment,
    certainty: pair.certainty === 'sure' && isRivalled(pair) ? 'likely' : pair.certainty,
  }));
}
