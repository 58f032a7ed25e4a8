import { type Day, daysBetween } from '../../calendar/days';
import { compareText, fold } from '../../text';
import type { Minor } from '../amount';
import type { Part } from '../instalments/parts';
import { saysPayment } from './card-payments';
import { filingKinship } from './kinship';
import { isBanks, isBill, rarityOf, type Sighting } from './payment';
import { POSTING_DAYS } from './weight';
import { shareWord, tellingWords } from './wording';

interface Worded {
  id: string;
  accountId: string;
  day: Day;
  note: string | null;
  categoryId: string | null;
}

/** A purchase in instalments. Amounts are in its card's currency. */
export interface Planned extends Worded {
  /** What the user and the bank called it. */
  notes: (string | null)[];
  count: number;
  parts: Part[];
  total: Minor;
  /** What it cost without interest, where a bank may list that in place of the total. */
  price: Minor | null;
  /** Each amount that a record of it can have: its parts', its total and its price. */
  sizes: Minor[];
  /** A bank has listed the purchase whole, and so will hardly list its parts. */
  isListedWhole: boolean;
}

/**
 * A record that may only be telling of a purchase: an expense for one of its parts, or the credit
 * with which a bank moves it into instalments.
 */
export interface Charge extends Worded {
  amount: Minor;
  isCredit: boolean;
  accountGuessed: boolean;
  repeatId: string | null;
  sightings: Sighting[];
  /** The purchase that it is taken for so far. */
  instalmentOfId: string | null;
}

export interface Claim {
  chargeId: string;
  planId: string;
  isSure: boolean;
}

/** A bank charges a part on its own day, or at the close of a statement up to a month later. */
export const CHARGE_DAYS = { early: 10, late: 40 };

const SAYS_INSTALMENT =
  /\b(instal+ments?|cuotas?|cta|msi|mensualidad|meses|plazos?|parcelas?|plan it|pay in \d)\b/;
const NUMBERED = /(?:^|[^\d/])(\d{1,3}) ?(\/|de|of) ?(\d{1,3})(?![\d/])/;
const SAYS_DEFERRED = /\b(difer|aplaz|fraccion|financia|conver|plan\b)/;
const SAYS_REAL = /\b(refund|return|cancel|devol|reembols|anula|pago\b|payment\b(?! plan)|cta\b)/;

/** 3 for "3/12" or "03 de 12", in a plan of 12. A longer date is no such thing. */
function numberIn(note: string | null, count: number): number | null {
  const pattern = new RegExp(`(?:^|[^\\d/])(\\d{1,3}) ?(?:/|de|of) ?0{0,2}${count}(?![\\d/])`);
  const number = Number(pattern.exec(fold(note ?? ''))?.[1] ?? 0);
  return number >= 1 && number <= count ? number : null;
}

/** How many are left after a row worded "04 de 06" or "cuota 4/6". Null for any other row. */
export function instalmentsAfter(note: string | null): number | null {
  const wording = fold(note ?? '');
  const [, number = 0, mark, count = 0] = NUMBERED.exec(wording) ?? [];
  const isMeant = mark !== '/' || SAYS_INSTALMENT.test(wording);
  // More than two years of them is likelier a month and its year.
  return isMeant && +number >= 1 && +number <= +count && +count <= 24 ? +count - +number : null;
}

const namesIn = (note: string | null): string[] =>
  tellingWords(note).filter((word) => !SAYS_INSTALMENT.test(word));

/** Banks give the odd cents to other parts than the first, and people round the price. */
function isAbout(size: Minor, amount: Minor, count: number): boolean {
  return Math.abs(size - amount) <= Math.max(count, size / 100);
}

/** Whether the amount could be one of the plan's, whatever else is known of the two. */
export function fitsPlan(plan: Planned, amount: Minor): boolean {
  return plan.sizes.some((size) => isAbout(size, amount, plan.count));
}

/** The same, for a record of money that left or came in. An expense for the total is the purchase itself. */
export function mayTellOf(plan: Planned, amount: Minor, isCredit: boolean): boolean {
  const { total, price, parts, count } = plan;
  const sizes = isCredit ? [total] : parts.map((part) => part.amount);
  return (
    (isCredit || amount !== total) &&
    [...sizes, ...(price ? [price] : [])].some((size) => isAbout(size, amount, count))
  );
}

/** Whether a note names something, and none of the others names the same. */
export function namesAnother(note: string | null, others: (string | null)[]): boolean {
  const names = namesIn(note);
  return names.length > 0 && !shareWord(names, others.flatMap(namesIn));
}

/** All that its sources called it. */
function wordingOf({ note, sightings }: Charge): string {
  return fold([note, ...sightings.map((told) => told.note)].filter(Boolean).join(' · '));
}

/** Whether a credit is the bank's own bookkeeping, and not a refund or a payment of the card. */
function saysMoved(wording: string): boolean {
  const isDeferred = SAYS_INSTALMENT.test(wording) || SAYS_DEFERRED.test(wording);
  return isDeferred && !SAYS_REAL.test(wording);
}

/** Whether a bank's credit that names the purchase gives all of it back. */
export function returnsPlan(plan: Planned, charge: Charge): boolean {
  const wording = wordingOf(charge);
  return (
    charge.isCredit &&
    charge.sightings.some(isBanks) &&
    charge.accountId === plan.accountId &&
    charge.day >= plan.day &&
    [plan.total, plan.price].includes(charge.amount) &&
    shareWord(namesIn(wording), plan.notes.flatMap(namesIn)) &&
    !saysMoved(wording) &&
    !saysPayment(wording)
  );
}

/** What a charge could be of the plan, the likeliest first. */
function slotsFor(plan: Planned, charge: Charge): string[] {
  const { parts, price, count } = plan;
  const isAboutIt = (size: Minor | null): boolean =>
    size !== null && isAbout(size, charge.amount, count);
  const isNear = (day: Day, early: number, late: number): boolean =>
    daysBetween(charge.day, day) <= early && daysBetween(day, charge.day) <= late;
  if (charge.isCredit) {
    return isNear(plan.day, POSTING_DAYS, CHARGE_DAYS.late) ? ['credit'] : [];
  }
  if (isAboutIt(price)) {
    return isNear(plan.day, POSTING_DAYS, POSTING_DAYS) ? ['price'] : [];
  }
  const sized = parts.filter(({ amount }) => isAboutIt(amount));
  const near = sized.filter(({ day }) => isNear(day, CHARGE_DAYS.early, CHARGE_DAYS.late));
  // Some banks date every instalment with the purchase's day.
  const number = numberIn(wordingOf(charge), count);
  return sized
    .filter((part) => number !== null && part.number === number)
    .concat(near)
    .map((part) => `${part.day} ${part.number}`);
}

const RANKS = { held: 4, numbered: 3, named: 2, told: 1, doubtful: 0 };

/** What a charge has in common with a plan, and with the charges that were taken for it. */
type Clues = Record<
  'isNumbered' | 'isWorded' | 'isNamed' | 'isExact' | 'isUnlike' | 'isListedWhole',
  boolean
>;

function cluesOf(plan: Planned, charge: Charge, held: Charge[]): Clues {
  const wording = wordingOf(charge);
  const known = [...plan.notes, ...held.map(wordingOf)].flatMap(namesIn);
  return {
    isNumbered: numberIn(wording, plan.count) !== null,
    isWorded: SAYS_INSTALMENT.test(wording),
    isNamed:
      shareWord(namesIn(wording), known) ||
      (plan.note !== null && ` ${wording} `.includes(` ${fold(plan.note)} `)),
    isExact: plan.sizes.some((size) => Math.abs(size - charge.amount) < plan.count),
    isUnlike: filingKinship(plan.categoryId, charge.categoryId) === 'unlike',
    isListedWhole: plan.isListedWhole && !held.some(({ isCredit }) => isCredit),
  };
}

function bankRank(clues: Clues, amount: Minor): number | null {
  const { isNumbered, isWorded, isNamed, isExact, isUnlike, isListedWhole } = clues;
  if (isNumbered && (isWorded || isNamed || (isExact && !isUnlike))) {
    return RANKS.numbered;
  }
  if (isNamed && (isWorded || (isExact && !isListedWhole))) {
    return RANKS.named;
  }
  if (isUnlike || !isExact) {
    return null;
  }
  if (isWorded || (!isListedWhole && rarityOf(amount) >= 4)) {
    return RANKS.told;
  }
  return isListedWhole ? null : RANKS.doubtful;
}

/** A repeat is how people kept instalments before they entered the purchase. */
function billRank({ isWorded, isNamed, isExact, isUnlike }: Clues): number | null {
  if (isNamed && (isExact || isWorded)) {
    return RANKS.named;
  }
  return isExact && (isWorded || !isUnlike) ? RANKS.doubtful : null;
}

/** How much speaks for the charge being the plan's, or null if it is another payment. */
function rankOf(plan: Planned, charge: Charge, held: Charge[]): number | null {
  const { sightings, repeatId } = charge;
  const bank = sightings.find(isBanks);
  if (charge.accountId !== plan.accountId && !charge.accountGuessed) {
    return null;
  }
  if (held.includes(charge)) {
    return RANKS.held;
  }
  const clues = cluesOf(plan, charge, held);
  if (charge.isCredit) {
    return bank && saysMoved(wordingOf(charge)) ? RANKS.told : null;
  }
  if (repeatId !== null && held.some((other) => other.repeatId === repeatId)) {
    return RANKS.named;
  }
  if (bank) {
    const rank = bankRank(clues, charge.amount);
    const isAnother =
      !clues.isNamed && sightings.some((told) => !isBanks(told) && namesIn(told.note).length > 0);
    // The user's own name for it outweighs an amount, and casts doubt on the bank's words.
    const isDoubtful = rank !== null && (clues.isNumbered || clues.isWorded);
    return isAnother ? (isDoubtful ? RANKS.doubtful : null) : rank;
  }
  if (sightings.some(isBill)) {
    return billRank(clues);
  }
  return clues.isNamed ? (clues.isWorded || clues.isNumbered ? RANKS.named : RANKS.doubtful) : null;
}

/**
 * Which charges tell of which plans, and which the user should be asked about. Each part takes one
 * record from each kind of source. A charge that was taken for a plan stays while it still fits.
 */
export function claimCharges(
  plans: Planned[],
  charges: Charge[],
  areApart: (planId: string, charge: Charge) => boolean,
): Claim[] {
  const pairs = plans.flatMap((plan) => {
    const fitting = charges.filter(
      (charge) => mayTellOf(plan, charge.amount, charge.isCredit) && !areApart(plan.id, charge),
    );
    const held = fitting.filter(({ instalmentOfId }) => instalmentOfId === plan.id);
    return fitting.flatMap((charge) => {
      const rank = rankOf(plan, charge, held);
      return rank === null ? [] : [{ plan, charge, rank }];
    });
  });
  pairs.sort(
    (first, second) =>
      second.rank - first.rank ||
      compareText(first.charge.day + first.charge.id, second.charge.day + second.charge.id),
  );
  const claims = new Map<Charge, Claim>();
  const taken = new Set<string>();
  for (const { plan, charge, rank } of pairs) {
    const places = slotsFor(plan, charge)
      .map((slot) =>
        charge.sightings.map((told) => [plan.id, isBill(told) || told.witness, slot].join()),
      )
      .find((keys) => !keys.some((key) => taken.has(key)));
    if (!claims.has(charge) && (places || rank === RANKS.held)) {
      claims.set(charge, { chargeId: charge.id, planId: plan.id, isSure: rank > RANKS.doubtful });
      places?.forEach((key) => taken.add(key));
    }
  }
  // What was just recognised gives the bank's name for the purchase, which may settle more.
  const learned = charges.map((charge) => {
    const claim = charge.instalmentOfId === null ? claims.get(charge) : undefined;
    return claim?.isSure ? { ...charge, instalmentOfId: claim.planId } : charge;
  });
  return learned.some((charge, at) => charge !== charges[at])
    ? claimCharges(plans, learned, areApart)
    : [...claims.values()];
}
