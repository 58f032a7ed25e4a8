import fc from 'fast-check';
import { expect } from 'vitest';

import { createBudget, deleteBudget, editBudget } from '@/data/areas/money/budgets/actions';
import { budgetMonth } from '@/data/areas/money/budgets/month';
import { moveBetweenBudgets } from '@/data/areas/money/budgets/moves';
import { deleteCategory } from '@/data/areas/money/categories';
import { updateSettings } from '@/data/areas/settings/actions';
import { addDays, type Day, type DayRange } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import type { Hands } from './life';
import { draws, pick, step } from './money-draws';
import {
  byDay,
  exchange,
  type ModelBudget,
  type ModelLimit,
  type MoneyModel,
  sum,
  total,
} from './money-model';

export function monthAround(day: Day, payday: number): DayRange {
  const isPayday = (one: Day): boolean =>
    Number(one.slice(8)) === payday ||
    (Number(one.slice(8)) < payday && addDays(one, 1).endsWith('-01'));
  let [from, to] = [day, day];
  while (!isPayday(from)) {
    from = addDays(from, -1);
  }
  while (!isPayday(addDays(to, 1))) {
    to = addDays(to, 1);
  }
  return { from, to };
}

/** The last limit given by `to`. One for a single month counts only if it was given since `from`. */
function limitIn(limits: ModelLimit[], { from, to }: DayRange): ModelLimit | undefined {
  return limits
    .filter(({ day, isOnce }) => day <= to && (!isOnce || day >= from))
    .sort((first, second) => byDay(first, second) || Number(first.isOnce) - Number(second.isOnce))
    .pop();
}

interface Month extends DayRange {
  limit: ModelLimit;
  carried: number;
  available: number;
  spent: number;
}

/** A budget's months from its first through today's. */
function monthsOf(model: MoneyModel, categoryId: string, today: Day): Month[] {
  const { limits = [], gifts = [], moves = [], secondPayday } = model.budgets[categoryId] ?? {};
  const months: Month[] = [];
  for (let day = limits.map((limit) => limit.day).sort()[0]; day && day <= today;) {
    const { from, to } = monthAround(day, model.payday);
    const limit = limitIn(limits, { from, to }) as ModelLimit;
    const { currency } = limit;
    const last = months.at(-1);
    const brought = gifts.filter((gift) => from <= gift.day && gift.day <= to);
    if (last?.limit.rollover) {
      const left = last.available - last.spent;
      brought.push({ day: last.to, amount: left, currency: last.limit.currency });
    }
    const carried = sum(brought.map((one) => exchange(model, one, currency, one.day)));
    const upTo = to < today ? to : today;
    const spent = total(model, { kind: 'expense', categoryId, currency, from, to: upTo });
    const own = moves.filter((move) => from <= move.day && move.day <= to);
    const moved = sum(own.map((move) => exchange(model, move, currency, move.day)));
    // Half waits while the second payday is still ahead within the month.
    const second = monthAround(today, secondPayday ?? model.payday);
    const waits = today <= to && second.from < from && second.to < to;
    const given = waits ? Math.ceil(limit.amount / 2) : limit.amount;
    const kept = limit.rollover ? carried : 0;
    months.push({ from, to, limit, carried: kept, available: given + kept + moved, spent });
    day = addDays(to, 1);
  }
  return months;
}

function joined(model: MoneyModel, both: ModelBudget[], today: Day): ModelLimit[] {
  const days = new Set([today, ...both.flatMap(({ limits }) => limits.map(({ day }) => day))]);
  return [...days].flatMap((day) =>
    [false, true].flatMap((isOnce) => {
      const from = isOnce ? monthAround(day, model.payday).from : addDays(day, 1);
      const parts = both.flatMap(({ limits }) => limitIn(limits, { from, to: day }) ?? []);
      const currency = parts[0]?.currency ?? '';
      const rollover = parts.some((part) => part.rollover);
      const amount = sum(parts.map((part) => exchange(model, part, currency, day)));
      return parts.length > 0 ? { day, amount, currency, rollover, isOnce } : [];
    }),
  );
}

function mergeInModel(model: MoneyModel, id: string, heirId: string, today: Day): void {
  const before = [heirId, id].flatMap((one) => monthsOf(model, one, today).at(-1) ?? []);
  for (const entry of model.entries) {
    const moved = entry.parts.map((part) => (part.categoryId === id ? heirId : part.categoryId));
    entry.parts = [...new Set(moved)].map((categoryId) => ({
      categoryId,
      amount: sum(
        entry.parts.filter((_, at) => moved[at] === categoryId).map((part) => part.amount),
      ),
    }));
  }
  const [heir, given] = [model.budgets[heirId], model.budgets[id]];
  if (given) {
    const limits = joined(model, heir ? [heir, given] : [given], today);
    model.budgets[heirId] = {
      limits,
      gifts: heir?.gifts ?? [],
      moves: [...(heir?.moves ?? []), ...(given.moves ?? [])],
      secondPayday: (heir ?? given).secondPayday,
    };
    delete model.budgets[id];
  }
  const after = monthsOf(model, heirId, today).at(-1);
  if (after) {
    const { currency } = after.limit;
    const held = before.map(({ carried, limit }) =>
      exchange(model, { amount: carried, currency: limit.currency }, currency, today),
    );
    model.budgets[heirId]?.gifts.push({ day: today, currency, amount: sum(held) - after.carried });
  }
  model.categories.expense = model.categories.expense.filter((one) => one !== id);
}

const isAlike = (first?: ModelLimit, second?: ModelLimit): boolean =>
  (['amount', 'currency', 'rollover'] as const).every((key) => first?.[key] === second?.[key]);

const setLimit = step(
  'set a limit',
  {
    category: fc.nat(2),
    amount: draws.amount,
    currency: fc.constantFrom('USD', 'USD', 'USD', 'EUR'),
    rollover: fc.constantFrom(true, true, false),
    isOnce: fc.boolean(),
  },
  async ({ act, today }, model, { category, isOnce, ...terms }) => {
    const categoryId = pick(model.categories.expense, category) as string;
    const input = { ...terms, amount: minor(terms.amount) };
    const budget = model.budgets[categoryId];
    const limit = { ...terms, day: today, isOnce: isOnce && budget !== undefined };
    if (!budget) {
      model.budgets[categoryId] = { limits: [limit], gifts: [] };
      await act(createBudget, { ...input, categoryId });
      return;
    }
    const replaced = (old: ModelLimit): boolean => old.day === today && (old.isOnce || !isOnce);
    const months = [today, addDays(monthAround(today, model.payday).to, 1)].slice(
      0,
      isOnce ? 1 : 2,
    );
    if (
      !months.every((day) => isAlike(limit, limitIn(budget.limits, monthAround(day, model.payday))))
    ) {
      budget.limits = [...budget.limits.filter((old) => !replaced(old)), limit];
    }
    await act(editBudget, `budget.${categoryId}`, { ...input, onlyThisMonth: isOnce });
  },
);

export const budgetSteps = [
  setLimit,
  setLimit,
  step(
    'move money between budgets',
    { from: draws.index, to: draws.index, amount: draws.amount },
    async ({ act, today }, model, { from, to, amount: wanted }) => {
      const [giver = '', taker = ''] = [from, to].map((at) => pick(Object.keys(model.budgets), at));
      const month = monthsOf(model, giver, today).at(-1);
      const amount = minor(Math.min(wanted, month ? month.available - month.spent : 0));
      if (month && giver !== taker && amount > 0) {
        const move = { day: today, currency: month.limit.currency };
        ((model.budgets[giver] as ModelBudget).moves ??= []).push({ ...move, amount: -amount });
        ((model.budgets[taker] as ModelBudget).moves ??= []).push({ ...move, amount });
        await act(moveBetweenBudgets, {
          fromId: `budget.${giver}`,
          toId: `budget.${taker}`,
          amount,
        });
      }
    },
  ),
  step(
    'release a budget in halves',
    { at: draws.index, secondPayday: fc.constantFrom(null, 15, 22, 31) },
    async ({ act }, model, { at, secondPayday }) => {
      const [categoryId, budget] = pick(Object.entries(model.budgets), at) ?? [];
      if (budget) {
        budget.secondPayday = secondPayday;
        await act(editBudget, `budget.${categoryId}`, { secondPayday });
      }
    },
  ),
  step(
    'save a budget untouched, or delete it',
    { at: draws.index, deletes: fc.boolean() },
    async ({ act }, model, { at, deletes }) => {
      const categoryId = pick(Object.keys(model.budgets), at);
      if (categoryId && deletes) {
        delete model.budgets[categoryId];
        await act(deleteBudget, `budget.${categoryId}`);
      } else if (categoryId) {
        await act(editBudget, `budget.${categoryId}`, {});
      }
    },
  ),
  step(
    'set the payday',
    { payday: fc.constantFrom(1, 7, 15, 25, 31) },
    async ({ act }, model, { payday }) => {
      model.payday = payday;
      await act(updateSettings, { monthStartDay: payday });
    },
  ),
  step(
    'merge categories',
    { from: fc.nat(2), into: fc.nat(2) },
    async ({ act, today }, model, { from, into }) => {
      const [id, heirId] = [from, into].map((at) => pick(model.categories.expense, at));
      if (id && heirId && id !== heirId && model.categories.expense.length > 2) {
        mergeInModel(model, id, heirId, today);
        await act(deleteCategory, id, heirId);
      }
    },
  ),
];

/** This month and the one before. */
export async function expectBudgets(
  read: Hands['read'],
  model: MoneyModel,
  today: Day,
): Promise<void> {
  for (const day of [today, addDays(monthAround(today, model.payday).from, -1)]) {
    const { budgets } = await read(budgetMonth, day);
    for (const categoryId of model.categories.expense) {
      const shown = budgets.find(({ category }) => category.id === categoryId);
      const month = monthsOf(model, categoryId, today).find(
        ({ from, to }) => from <= day && day <= to,
      );
      expect(
        shown && [shown.limit, shown.rollover, shown.carried, shown.available, shown.spent.amount],
      ).toEqual(
        month && [
          month.limit.amount,
          month.limit.rollover,
          month.carried,
          month.available,
          month.spent,
        ],
      );
    }
  }
}
