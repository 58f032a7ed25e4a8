import { type Day, daysBetween } from '../../calendar/days';
import { type Minor, minor, ZERO } from '../amount';
import { interestWithin, type LoanTerms, monthsInterest } from './terms';

/** What one transaction does to a loan's account. */
export interface LoanEntry {
  id: string;
  day: Day;
  /** Positive lowers what is owed, before any interest. */
  amount: Minor;
  /** A `charge` is interest that the lender's own row records. */
  kind: 'payment' | 'charge' | 'other';
  /** The interest that the user gave for a payment. */
  given: Minor | null;
  /** How many of the account's stated balances it comes after. */
  stretch: number;
}

export interface LoanHistory {
  /** By stretch, then by day. */
  entries: LoanEntry[];
  /** What each stated balance says was owed, in order. */
  stated: number[];
  /** What was owed before the first entry. Null counts back from the first stated balance. */
  opening: number | null;
  /** Oldest first. The first also holds for all that came before it. */
  terms: [LoanTerms & { fromDay: Day }, ...(LoanTerms & { fromDay: Day })[]];
}

export interface Divided {
  /** By payment. */
  interest: Map<string, Minor>;
  /** After the last entry. */
  owed: Minor;
}

/** A payment this near in size to the monthly one is a month's. */
const USUAL_WITHIN = 0.1;
/** Another payment this near in days to a month's is an extra one. */
const EXTRA_WITHIN_DAYS = 20;

const monthOf = ({ day }: LoanEntry): string => day.slice(0, 'YYYY-MM'.length);

export function loanTermsOn<Terms extends { fromDay: Day }>(
  terms: [Terms, ...Terms[]],
  day: Day,
): Terms {
  return terms.findLast(({ fromDay }) => fromDay <= day) ?? terms[0];
}

/**
 * The payments that carry a month's interest: each usual one, however early or late, and another
 * where it stands in for one. The rest are extra, and go wholly to the principal.
 */
function monthlyAmong({ entries, terms }: LoanHistory): Set<LoanEntry> {
  const charged = new Set(entries.filter(({ kind }) => kind === 'charge').map(monthOf));
  const payments = entries.filter((one) => one.kind === 'payment' && !charged.has(monthOf(one)));
  const usual = payments.filter(({ amount, day, given }) => {
    const { payment } = loanTermsOn(terms, day);
    return given === null ? Math.abs(amount - payment) <= payment * USUAL_WITHIN : given > 0;
  });
  const monthly = new Set(usual);
  const usualMonths = new Set(usual.map(monthOf));
  let last: LoanEntry | undefined;
  let passed = 0;
  for (const payment of payments) {
    const isNear = (other?: LoanEntry): boolean =>
      other !== undefined && Math.abs(daysBetween(other.day, payment.day)) < EXTRA_WITHIN_DAYS;
    if (payment === usual[passed]) {
      passed += 1;
      last = payment;
    } else if (
      payment.given === null &&
      !usualMonths.has(monthOf(payment)) &&
      ![last, usual[passed]].some(isNear)
    ) {
      monthly.add(payment);
      last = payment;
    }
  }
  return monthly;
}

/** Works out every payment's interest from what was owed just before it. */
export function dividePayments(history: LoanHistory): Divided {
  const { entries, stated, opening, terms } = history;
  const monthly = monthlyAmong(history);
  const interest = new Map<string, Minor>();

  /** What the entry takes off the debt. */
  function principalOf(entry: LoanEntry, dueUnder: (terms: LoanTerms) => Minor): number {
    if (entry.kind !== 'payment') {
      return entry.amount;
    }
    const due =
      entry.given ?? (monthly.has(entry) ? dueUnder(loanTermsOn(terms, entry.day)) : ZERO);
    const paid = minor(Math.min(due, entry.amount));
    interest.set(entry.id, paid);
    return entry.amount - paid;
  }

  const early = opening === null ? entries.filter(({ stretch }) => stretch === 0) : [];
  let owed = stated[0] ?? 0;
  for (const entry of early.slice().reverse()) {
    owed += principalOf(entry, (rule) => interestWithin(owed + entry.amount, rule));
  }
  owed = opening ?? 0;
  let stretch = 0;
  for (const entry of entries.slice(early.length)) {
    owed = entry.stretch === stretch ? owed : (stated[entry.stretch - 1] ?? owed);
    stretch = entry.stretch;
    owed -= principalOf(entry, (rule) => monthsInterest(owed, rule));
  }
  return { interest, owed: minor(stretch < stated.length ? (stated.at(-1) ?? owed) : owed) };
}
