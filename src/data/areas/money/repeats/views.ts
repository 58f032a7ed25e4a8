import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, FIRST_DAY } from '@/domain/calendar/days';
import { scheduledAfter } from '@/domain/money/repeats/occurrences';

import { type Account, type Category, listAccounts, listCategories } from '../lists';
import {
  findOccurrence,
  type Occurrence,
  occurrencesOf,
  type Rule,
  runningRules,
} from './occurrences';

/** Long enough for every monthly rule to show once. */
export const DAYS_AHEAD = 31;

export interface ListedRule extends Rule {
  /** Null when it has ended or is paused. */
  nextOn: Day | null;
  paused: boolean;
}

export interface Upcoming {
  /** Open ones, overdue first, and skipped ones that can still be brought back. */
  occurrences: Occurrence[];
  rules: ListedRule[];
  accounts: Account[];
  categories: Category[];
}

/** The first scheduled day after `after` that is neither posted nor skipped. */
function firstOpen(rule: Rule, occurrences: Occurrence[], after: Day): Day | null {
  const closed = new Set(
    occurrences
      .filter((occurrence) => occurrence.rule.id === rule.id && occurrence.state !== 'open')
      .map(({ scheduledOn }) => scheduledOn),
  );
  let day = scheduledAfter(rule, after);
  while (day && closed.has(day)) {
    day = scheduledAfter(rule, day);
  }
  return day;
}

/** Where an edit takes effect. A rule that is paused, or has ended, carries on from today. */
export async function nextScheduled(db: Reader, rule: Rule): Promise<Day | null> {
  const yesterday = addDays(db.today, -1);
  const [running] = await runningRules(db, { where: 'id = ?', args: [rule.id] });
  const occurrences = await occurrencesOf(db, [rule], db.today);
  const waiting = running ? firstOpen(running, occurrences, FIRST_DAY) : null;
  return waiting ?? firstOpen(rule, occurrences, yesterday);
}

export async function upcomingRepeats(db: Reader): Promise<Upcoming> {
  const through = addDays(db.today, DAYS_AHEAD);
  const [all, running, accounts, categories] = await Promise.all([
    db.rows('repeats', { orderBy: 'created_at, id' }),
    runningRules(db),
    listAccounts(db),
    listCategories(db),
  ]);
  const occurrences = await occurrencesOf(db, running, through);
  const rules = all.map((rule) => {
    const paused = !running.some(({ id }) => id === rule.id);
    return { ...rule, paused, nextOn: paused ? null : firstOpen(rule, occurrences, FIRST_DAY) };
  });
  const shown = occurrences.filter(
    ({ state, dueDay }) => state === 'open' || (state === 'skipped' && dueDay >= db.today),
  );
  return { occurrences: shown, rules, accounts, categories };
}

/** Its note, or else where the money goes. */
export function titleOf(rule: Rule, names: Pick<Upcoming, 'accounts' | 'categories'>): string {
  const named =
    names.categories.find(({ id }) => id === rule.categoryId) ??
    names.accounts.find(({ id }) => id === (rule.toAccountId ?? rule.accountId));
  return rule.note ?? named?.name ?? '';
}

export interface Bill extends Occurrence {
  title: string;
}

/** Occurrences of the rules that wait for confirmation: open ones, and those already ticked. */
export async function billsThrough(db: Reader, through: Day): Promise<Bill[]> {
  const rules = await runningRules(db, { where: 'not posts_itself' });
  if (rules.length === 0) {
    return [];
  }
  const [occurrences, accounts, categories] = await Promise.all([
    occurrencesOf(db, rules, through),
    listAccounts(db),
    listCategories(db),
  ]);
  return occurrences
    .filter(({ state }) => state !== 'skipped')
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
