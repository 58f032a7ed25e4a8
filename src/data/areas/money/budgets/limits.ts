import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { DAY_MS, FIRST_DAY, fromEpochDay } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import { compareLimits, type Limit } from '@/domain/money/budgets/limits';
import { monthKeyOf, monthNamed } from '@/domain/money/budgets/terms';

export type StoredLimit = Row<'budget_limits'> & Limit;

/** By budget, oldest first. */
export async function limitsByBudget(db: Reader): Promise<Map<string, StoredLimit[]>> {
  const rows = await db.rows('budget_limits', { orderBy: 'from_day, updated_at' });
  const limits = rows.map((row) => ({
    ...row,
    fromDay: row.fromDay ?? monthNamed(row.fromMonth ?? FIRST_DAY, db.settings.monthStartDay).from,
  }));
  const groups = new Map<string, StoredLimit[]>();
  for (const limit of limits.sort(compareLimits)) {
    const usual = groups.get(limit.budgetId)?.findLast(({ onlyThisMonth }) => !onlyThisMonth);
    const { amount, currency } = (limit.changes === 'rollover' && usual) || limit;
    const { rollover } = (limit.changes === 'amount' && usual) || limit;
    addToGroup(groups, limit.budgetId, { ...limit, amount, currency, rollover });
  }
  return groups;
}

export async function limitsOf(db: Reader, budgetId: string): Promise<StoredLimit[]> {
  return (await limitsByBudget(db)).get(budgetId) ?? [];
}

export async function putLimit(
  change: Change,
  budgetId: string,
  limit: Omit<Limit, 'onlyThisMonth'> & Partial<Pick<StoredLimit, 'onlyThisMonth' | 'changes'>>,
): Promise<void> {
  const { fromDay, amount, currency, rollover, onlyThisMonth = false, changes = null } = limit;
  const id = [budgetId, fromDay, onlyThisMonth ? 'only' : (changes ?? 'usual')].join('.');
  const values = { budgetId, fromDay, amount, currency, rollover, onlyThisMonth, changes };
  await change.put('budget_limits', id, values);
}

/** Version 1 kept only a month's name. A limit that was made within its month began on that day. */
export async function dateNamedLimits(change: Change): Promise<void> {
  // A restore brings the setting in this same action.
  const startDay = Number((await change.find('settings', 'monthStartDay'))?.value ?? 1);
  for (const row of await change.rows('budget_limits', { where: 'from_day is null' })) {
    const fromDay = fromEpochDay(Math.floor(row.createdAt / DAY_MS));
    const isWithin = monthKeyOf(fromDay, startDay) === row.fromMonth;
    if (isWithin && fromDay <= change.today) {
      change.patch('budget_limits', row, { fromDay });
    }
  }
}
