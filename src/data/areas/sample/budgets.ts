import { putLimit } from '@/data/areas/money/budgets/limits';
import { budgetMonth, type BudgetStatus } from '@/data/areas/money/budgets/month';
import { moveBetweenBudgets } from '@/data/areas/money/budgets/moves';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { totalsWithin } from '@/data/areas/money/sums/category-totals';
import type { Change } from '@/data/engine/store/change';
import { addDays, addMonths, type Day } from '@/domain/calendar/days';
import { nextOccurrence, MONTHLY } from '@/domain/calendar/repeat';
import { minor } from '@/domain/money/amount';
import { usualSecondPayday } from '@/domain/money/budgets/halves';
import { budgetIdOf } from '@/domain/money/budgets/terms';
import { type CategoryKey, seedCategoryId } from '@/domain/money/categories';

import { samplePricer } from './ledger';
import { BILLS, NOTES, sampleAccountId, type Wording } from './ledger-plan';
import type { LifeSize } from './life';

const DAYS_A_MONTH = 30.4;
/** `room` is the limit as a share of the usual month's spending. */
const BUDGETS: { key: CategoryKey; room: number; rollover: boolean; isInHalves?: boolean }[] = [
  { key: 'food', room: 1.02, rollover: true },
  { key: 'transport', room: 1, rollover: false, isInHalves: true },
  { key: 'fun', room: 0.9, rollover: false },
];
const PHONE: Wording = { en: 'Phone bill', es: 'Factura del teléfono' };

async function addBudgets(change: Change, firstDay: Day, days: number): Promise<void> {
  const { baseCurrency: currency, monthStartDay } = change.settings;
  const { categories } = await totalsWithin(change, { from: firstDay, to: change.today });
  const price = await samplePricer(change);
  for (const { key, room, rollover, isInHalves } of BUDGETS) {
    const categoryId = seedCategoryId(key);
    const spent = categories.find((total) => total.categoryId === categoryId)?.amount ?? 0;
    const step = price(1000);
    const amount = minor(
      Math.max(1, Math.round((spent * room * DAYS_A_MONTH) / days / step)) * step,
    );
    await change.put('budgets', budgetIdOf(categoryId), {
      categoryId,
      secondPayday: isInHalves ? usualSecondPayday(monthStartDay) : null,
    });
    await putLimit(change, budgetIdOf(categoryId), {
      fromDay: firstDay,
      amount,
      currency,
      rollover,
    });
  }
}

/** The budget with the most left gives some to the one with the least. */
async function moveSome(change: Change): Promise<void> {
  const leftOf = ({ available, spent }: BudgetStatus): number => available - spent.amount;
  const budgets = [...(await budgetMonth(change)).budgets].sort(
    (one, other) => leftOf(other) - leftOf(one),
  );
  const [giver, taker] = [budgets[0], budgets.at(-1)];
  const amount = (await samplePricer(change))(1000);
  if (giver && taker && leftOf(giver) >= amount) {
    await moveBetweenBudgets(change, { fromId: giver.id, toId: taker.id, amount });
  }
}

/** Turns the ledger's monthly entries with this note into a series that carries on after today. */
async function continueSeries(change: Change, note: Wording, postsItself: boolean): Promise<void> {
  const rows = await change.rows('transactions', {
    where: 'day > ? and note = ?',
    args: [addMonths(change.today, -3), note[change.settings.language]],
    orderBy: 'day desc',
  });
  const [latest] = rows;
  if (latest && latest.type !== 'refund' && latest.type !== 'adjustment') {
    const nextOn = nextOccurrence(latest.day, MONTHLY, change.today);
    const input = {
      ...latest,
      type: latest.type,
      accountAmount: null,
      schedule: MONTHLY,
      nextOn,
      postsItself,
    };
    const rule = await createRepeat(change, input);
    for (const row of rows) {
      change.patch('transactions', row, { repeatId: rule.id });
    }
  }
}

/** Three budgets as old as the life, with a move, its monthly entries as repeats, and a bill to confirm today. */
export async function sampleBudgets(change: Change, { days }: LifeSize): Promise<void> {
  await addBudgets(change, addDays(change.today, 1 - days), days);
  await moveSome(change);
  for (const bill of BILLS) {
    await continueSeries(change, bill, bill.min === bill.max);
  }
  for (const note of [NOTES.salary, NOTES.toSavings]) {
    await continueSeries(change, note, true);
  }
  await createRepeat(change, {
    type: 'expense',
    amount: (await samplePricer(change))(2400),
    accountId: sampleAccountId('checking'),
    categoryId: seedCategoryId('bills'),
    note: PHONE[change.settings.language],
    schedule: MONTHLY,
    nextOn: change.today,
    postsItself: false,
  });
}
