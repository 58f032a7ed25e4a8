import { peopleBalances } from '@/data/areas/money/people/balances';
import { totalsWithin } from '@/data/areas/money/sums/category-totals';
import { netWorthOver } from '@/data/areas/money/worth/history';
import { FIRST_DAY } from '@/domain/calendar/days';

import type { TestApp } from './test-app';

interface Figures {
  spent: number;
  earned: number;
  worth: number;
  /** By name, such as `50 EUR -3.5 USD`. Those who are settled are left out. */
  owed: Record<string, string>;
}

/** All time up to today, in whole units of a currency with cents. */
export function figuresOf(app: TestApp): Promise<Figures> {
  return app.read(async (db) => {
    const { spending, income } = await totalsWithin(db, { from: FIRST_DAY, to: db.today });
    const [worth] = await netWorthOver(db, [db.today]);
    const owing = (await peopleBalances(db)).filter(({ balances }) => balances.length > 0);
    const owed = owing.map(({ name, balances }) => [
      name,
      balances.map(({ amount, currency }) => `${amount / 100} ${currency}`).join(' '),
    ]);
    return {
      spent: spending.amount / 100,
      earned: income.amount / 100,
      worth: (worth?.amount ?? 0) / 100,
      owed: Object.fromEntries(owed) as Figures['owed'],
    };
  });
}
