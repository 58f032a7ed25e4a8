import { computedHabits } from '@/data/areas/habits/figures';
import { missionsWithin } from '@/data/areas/missions/missions';
import { budgetMonth } from '@/data/areas/money/budgets/month';
import { listGoals } from '@/data/areas/money/goals/queries';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { loadRates } from '@/data/areas/rates/load';
import { currenciesInUse } from '@/data/areas/rates/overview';
import { xpLevel, xpWithin } from '@/data/areas/xp/totals';
import type { Fields } from '@/data/engine/schema/codec';
import type { Row, TableName } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { FIRST_DAY, LAST_DAY, weekOf } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';

export type Computed = { [Name in TableName]?: (row: Row<Name>) => Fields };

/** The figures that the app computes from the records. They are for readers; a restore skips them. */
export async function computedFields(db: Reader): Promise<Computed> {
  const balances = new Map((await accountBalances(db)).map(({ id, balance }) => [id, balance]));
  const { budgets } = await budgetMonth(db);
  const habits = await computedHabits(db);
  const missions = await missionsWithin(db, { from: FIRST_DAY, to: LAST_DAY });
  const missionsById = byId(missions);
  const goals = byId(await listGoals(db));
  return {
    accounts: ({ id }) => ({ balance: balances.get(id) }),
    budgets({ id }) {
      const { limit, currency, spent } = budgets.find((budget) => budget.id === id) ?? {};
      return { monthlyLimit: limit, currency, spent: spent?.amount };
    },
    goals: ({ id }) => ({ saved: goals.get(id)?.saved ?? 0 }),
    tasks: ({ completedOn }) => ({ status: completedOn ? 'done' : 'open' }),
    habits({ id }) {
      const { periodKeyOf: _periodKeyOf, ...figures } = habits.get(id) ?? {};
      return figures;
    },
    habit_ticks: ({ habitId, day, quantity }) => ({
      periodKey: habits.get(habitId)?.periodKeyOf(day),
      count: quantity,
    }),
    missions: ({ id }) => ({
      progress: missionsById.get(id)?.progress,
      done: missionsById.get(id)?.done,
    }),
  };
}

/** Entities that are computed whole. */
export async function computedEntities(db: Reader): Promise<Record<string, Fields[]>> {
  const { language, baseCurrency, weekStart } = db.settings;
  const { level, total } = await xpLevel(db);
  const weeklyXp = await xpWithin(db, weekOf(db.today, weekStart));
  const currencies = await currenciesInUse(db);
  const rates = await loadRates(db, ['USD', ...currencies]);
  return {
    profile: [{ level, totalXp: total, weeklyXp, language, baseCurrency, plan: db.plan }],
    fx_rates: currencies
      .filter((code) => code !== 'USD')
      .map((code) => {
        const found = rates.on(code, db.today);
        return { base: 'USD', code, rate: found?.rate, day: found?.day };
      }),
  };
}
