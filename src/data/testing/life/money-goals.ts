import fc from 'fast-check';
import { expect } from 'vitest';

import { deleteGoal, editGoal } from '@/data/areas/money/goals/actions';
import { contribute, withdraw } from '@/data/areas/money/goals/entries';
import { addDays, type Day } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import { draws, pick, step } from './money-draws';
import { currencyOf, exchange, type Saving, scaled, sum } from './money-model';

/** The least that a pot holds on this day or any later one. */
function spareOn(pot: Saving[], day: Day): number {
  const days = [day, ...pot.map((saving) => saving.day).filter((other) => other > day)];
  const heldOn = (end: Day): number =>
    sum(pot.filter((one) => one.day <= end).map((one) => one.amount));
  return Math.min(...days.map(heldOn));
}

const move = { at: draws.index, amount: draws.amount, ago: draws.ago };

export const goalSteps = [
  step(
    'contribute',
    { ...move, given: fc.option(draws.amount, { freq: 2 }) },
    async ({ act, today }, model, { at, amount, ago, given }) => {
      const {
        id: goalId = '',
        currency = '',
        accountId = null,
        follows,
      } = pick(model.goals, at) ?? {};
      if (follows && accountId) {
        return;
      }
      const day = addDays(today, -ago);
      const held = accountId ? currencyOf(model, accountId) : currency;
      const converted = given ?? Math.max(1, exchange(model, { amount, currency }, held, day));
      model.savings.push({
        goalId,
        accountId,
        day,
        amount,
        taken: held === currency ? amount : converted,
      });
      const accountAmount = given === null ? null : minor(given);
      await act(contribute, goalId, { amount: minor(amount), day, accountAmount });
    },
  ),
  step('withdraw', move, async ({ act, refused, today }, model, { at, amount, ago }) => {
    const goalId = pick(model.goals, at)?.id ?? '';
    const day = addDays(today, -ago);
    const own = model.savings.filter((saving) => saving.goalId === goalId);
    const pots = [...new Set(own.map((saving) => saving.accountId).reverse())].map((accountId) =>
      own.filter((saving) => saving.accountId === accountId),
    );
    const spare = sum(pots.map((pot) => spareOn(pot, day)));
    expect((await refused(withdraw, goalId, { amount: minor(spare + 1), day })).kind).toBe(
      'invalid',
    );
    // Two pots touched at one moment have no order, so each withdrawal stays within one.
    const pot = pots.find((one) => spareOn(one, day) > 0);
    if (pot) {
      const part = Math.min(amount, spareOn(pot, day));
      const taken = -scaled(
        sum(pot.map((one) => one.taken)),
        part,
        sum(pot.map((one) => one.amount)),
      );
      model.savings.push({
        goalId,
        accountId: pot[0]?.accountId ?? null,
        day,
        amount: -part,
        taken,
      });
      await act(withdraw, goalId, { amount: minor(part), day });
    }
  }),
  step(
    'link a goal',
    {
      at: draws.index,
      account: fc.option(draws.index, { freq: 4 }),
      follows: fc.constantFrom(false, false, true),
    },
    async ({ act }, model, { at, account, follows }) => {
      const goal = pick(model.goals, at);
      if (goal) {
        goal.accountId = account === null ? null : (pick(model.accounts, account)?.id ?? null);
        goal.follows = follows;
        await act(editGoal, goal.id, { accountId: goal.accountId, follows });
      }
    },
  ),
  step('delete a goal', { at: draws.index }, async ({ act }, model, { at }) => {
    const goal = pick(model.goals, at);
    if (goal && model.goals.length > 1) {
      model.goals = model.goals.filter((one) => one !== goal);
      model.savings = model.savings.filter(({ goalId }) => goalId !== goal.id);
      await act(deleteGoal, goal.id);
    }
  }),
];
