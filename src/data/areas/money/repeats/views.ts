import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day } from '@/domain/calendar/days';
import { type Slot, slotAfter } from '@/domain/money/repeats/occurrences';

import type { Content } from '../content-columns';
import { type Account, type Category, listAccounts, listCategories } from '../lists';
import { listLoans } from '../loan-books';
import { findOccurrence, type Occurrence, occurrencesOf, openFrom } from './occurrences';
import { listRules, type Rule, runningRules } from './terms';

/** Long enough for every monthly rule to show once. */
export const DAYS_AHEAD = 31;

export interface ListedRule extends Rule {
  /** Null when it has ended or is paused. */
  nextOn: Day | null;
}

export interface Upcoming {
  /** Open ones, overdue first, and skipped ones that can still be brought back. */
  occurrences: Occurrence[];
  rules: ListedRule[];
  accounts: Account[];
  categories: Category[];
}

export function closedIds(occurrences: Occurrence[]): Set<string> {
  const closed = occurrences.filter(({ state, isAhead }) => state !== 'open' && !isAhead);
  return new Set(closed.map(({ id }) => id));
}

/** The first occurrence, from `from` on, that is neither posted nor skipped. */
export function firstOpenSlot(rule: Rule, closed: Set<string>, from: Day): Slot | null {
  let slot = slotAfter(rule, addDays(from, -1));
  while (slot && closed.has(slot.id)) {
    slot = slotAfter(rule, slot.scheduledOn);
  }
  return slot;
}

function firstOpen(rule: Rule, closed: Set<string>, from: Day): Day | null {
  return firstOpenSlot(rule, closed, from)?.scheduledOn ?? null;
}

/** The first occurrence that an edit changes. A rule that has ended carries on from today. */
export async function nextScheduled(db: Reader, rule: Rule): Promise<Day | null> {
  const unending = rule.versions.map(({ from, terms }) => ({
    from,
    terms: { ...terms, endsOn: null },
  }));
  const closed = closedIds(await occurrencesOf(db, [rule], db.today));
  return firstOpen({ ...rule, versions: unending as Rule['versions'] }, closed, db.today);
}

export async function upcomingRepeats(db: Reader): Promise<Upcoming> {
  const [all, loans, accounts, categories] = await Promise.all([
    listRules(db),
    listLoans(db),
    listAccounts(db),
    listCategories(db),
  ]);
  const running = all.filter(({ paused }) => !paused);
  const occurrences = await occurrencesOf(db, running, addDays(db.today, DAYS_AHEAD));
  const closed = closedIds(occurrences);
  const paidOff = loans.filter(({ owed }) => owed <= 0).map(({ id }) => id);
  const rules = all.map((rule) => ({
    ...rule,
    nextOn:
      rule.paused || paidOff.includes(rule.toAccountId ?? '')
        ? null
        : firstOpen(rule, closed, openFrom(rule, db.today)),
  }));
  const shown = occurrences.filter(
    ({ state, dueDay }) => state === 'open' || (state === 'skipped' && dueDay >= db.today),
  );
  return { occurrences: shown, rules, accounts, categories };
}

/** Its note, or else where the money goes. */
export function titleOf(rule: Content, names: Pick<Upcoming, 'accounts' | 'categories'>): string {
  const named =
    names.categories.find(({ id }) => id === (rule.splits?.[0] ?? rule).categoryId) ??
    names.accounts.find(({ id }) => id === (rule.toAccountId ?? rule.accountId));
  return rule.note ?? named?.name ?? '';
}

export interface Bill extends Occurrence {
  title: string;
}

/** Occurrences of the rules that wait for confirmation: open ones, and those already ticked. */
export async function billsThrough(db: Reader, through: Day): Promise<Bill[]> {
  const rules = await runningRules(db, ({ postsItself }) => !postsItself);
  if (rules.length === 0) {
    return [];
  }
  const [occurrences, accounts, categories] = await Promise.all([
    occurrencesOf(db, rules, through),
    listAccounts(db),
    listCategories(db),
  ]);
  return occurrences
    .filter(({ state, rule }) => state !== 'skipped' && !rule.postsItself)
    .map((occurrence) => ({
      ...occurrence,
      title: titleOf(occurrence.rule, { accounts, categories }),
    }));
}

export async function findBill(db: Reader, id: string): Promise<Bill | null> {
  const [found, accounts, categories] = await Promise.all([
    findOccurrence(db, id),
    listAccounts(db),
    listCategories(db),
  ]);
  return found && { ...found, title: titleOf(found.rule, { accounts, categories }) };
}
