import { type Day, daysBetween } from '../../calendar/days';
import { compareText, fold } from '../../text';
import type { Minor } from '../amount';
import type { Part } from '../instalments/parts';
import { filingKinship } from './kinship';
import { rarityOf } from './payment';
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
  count: number;
  parts: Part[];
  /** What it cost without interest, where a bank may list that in place of the total. */
  price: Minor | null;
  /** A bank has listed the purchase whole, and so will hardly list its parts. */
  isListedWhole: boolean;
}

/** An expense that may only be telling of one of a purchase's parts. */
export interface Charge extends Worded {
  amount: Minor;
  isFromBank: boolean;
  accountGuessed: boolean;
  /** The purchase that it is taken for so far. */
  instalmentOfId: string | null;
}

export interface Claim<Row extends Charge> {
  charge: Row;
  planId: string;
  isSure: boolean;
}

/** A bank charges a part on its own day, or at the close of a statement up to a month later. */
export const CHARGE_DAYS = { early: 10, late: 40 };

const SAYS_INSTALMENT =
  /\b(instal+ments?|cuotas?|cta|msi|mensualidad|meses|plazos?|parcelas?|plan it|pay in \d)\b/;

/** 3 for "3/12" or "03 de 12", in a plan of 12. A longer date is no such thing. */
function numberIn(note: string | null, count: number): number | null {
  const pattern = new RegExp(`(?:^|[^\\d/])(\\d{1,3}) ?(?:/|de|of) ?0{0,2}${count}(?![\\d/])`);
  const number = Number(pattern.exec(fold(note ?? ''))?.[1] ?? 0);
  return number >= 1 && number <= count ? number : null;
}

const namesIn = (note: string | null): string[] =>
  tellingWords(note).filter((word) => !SAYS_INSTALMENT.test(word));

/** Banks give the odd cents to other parts than the first, and people round the price. */
function isAbout(size: Minor, amount: Minor, count: number): boolean {
  return Math.abs(size - amount) <= Math.max(count, size / 100);
}

export function sizesOf({ parts, price }: Planned): Minor[] {
  return [...new Set([...parts.map(({ amount }) => amount), ...(price ? [price] : [])])];
}

/** Whether the amount could be one of the plan's, whatever else is known of the two. */
export function fitsPlan(plan: Planned, amount: Minor): boolean {
  return sizesOf(plan).some((size) => isAbout(size, amount, plan.count));
}

/** The parts, and the price, that a charge could be, the likeliest first. */
function slotsFor(plan: Planned, charge: Charge): (Part | 'price')[] {
  const { parts, price, count } = plan;
  if (price && isAbout(price, charge.amount, count)) {
    return Math.abs(daysBetween(plan.day, charge.day)) <= POSTING_DAYS ? ['price'] : [];
  }
  const sized = parts.filter(({ amount }) => isAbout(amount, charge.amount, count));
  const near = sized.filter(({ day }) => {
    const lag = daysBetween(day, charge.day);
    return lag >= -CHARGE_DAYS.early && lag <= CHARGE_DAYS.late;
  });
  // Some banks date every instalment with the purchase's day.
  const number = numberIn(charge.note, count);
  return number ? sized.filter((part) => part.number === number).concat(near) : near;
}

const RANKS = { held: 4, numbered: 3, named: 2, told: 1, doubtful: 0 };

/** How much speaks for the charge being the plan's, or null if it is another payment. */
function rankOf(plan: Planned, charge: Charge, known: string[]): number | null {
  const isOwn = charge.accountId === plan.accountId;
  if (!isOwn && (charge.isFromBank || !charge.accountGuessed)) {
    return null;
  }
  const isNumbered = numberIn(charge.note, plan.count) !== null;
  const isWorded = SAYS_INSTALMENT.test(fold(charge.note ?? ''));
  const isNamed = shareWord(namesIn(charge.note), known);
  if (!charge.isFromBank) {
    const noteOf = ({ note }: Worded): string => ` ${fold(note ?? '')} `;
    const isMeant = isNamed || (plan.note !== null && noteOf(charge).includes(noteOf(plan)));
    return isMeant ? (isWorded || isNumbered ? RANKS.named : RANKS.doubtful) : null;
  }
  const isExact = sizesOf(plan).some((size) => Math.abs(size - charge.amount) < plan.count);
  const isUnlike = filingKinship(plan.categoryId, charge.categoryId) === 'unlike';
  if (isNumbered && (isWorded || isNamed || (isExact && !isUnlike))) {
    return RANKS.numbered;
  }
  if (isNamed && (isWorded || (isExact && !plan.isListedWhole))) {
    return RANKS.named;
  }
  if (isUnlike || !isExact) {
    return null;
  }
  if (isWorded || (!plan.isListedWhole && rarityOf(charge.amount) >= 4)) {
    return RANKS.told;
  }
  return plan.isListedWhole ? null : RANKS.doubtful;
}

/**
 * Which charges tell of which plans, and which the user should be asked about. Each part takes one
 * row of a bank's and one typed. A charge that was taken for a plan stays while it still fits.
 */
export function claimCharges<Row extends Charge>(
  plans: Planned[],
  charges: Row[],
  areApart: (planId: string, chargeId: string) => boolean,
): Claim<Row>[] {
  const pairs = plans.flatMap((plan) => {
    const fitting = charges.filter(
      (charge) => fitsPlan(plan, charge.amount) && !areApart(plan.id, charge.id),
    );
    const isHeld = (charge: Row): boolean =>
      charge.instalmentOfId === plan.id &&
      (charge.accountId === plan.accountId || !charge.isFromBank);
    const known = [plan, ...fitting.filter(isHeld)].flatMap(({ note }) => namesIn(note));
    return fitting.flatMap((charge) => {
      const rank = isHeld(charge) ? RANKS.held : rankOf(plan, charge, known);
      return rank === null ? [] : [{ plan, charge, rank }];
    });
  });
  pairs.sort(
    (first, second) =>
      second.rank - first.rank ||
      compareText(first.charge.day + first.charge.id, second.charge.day + second.charge.id),
  );
  const claims = new Map<Row, Claim<Row>>();
  const taken = new Set<string>();
  for (const { plan, charge, rank } of pairs) {
    const slot = slotsFor(plan, charge)
      .map((one) =>
        [plan.id, charge.isFromBank, one === 'price' ? one : `${one.day} ${one.number}`].join(),
      )
      .find((key) => !taken.has(key));
    if (!claims.has(charge) && (slot || rank === RANKS.held)) {
      claims.set(charge, { charge, planId: plan.id, isSure: rank > RANKS.doubtful });
      taken.add(slot ?? '');
    }
  }
  return [...claims.values()];
}
