import fc from 'fast-check';
import { expect } from 'vitest';

import { setSpentFrom } from '@/data/areas/money/ahead/accounts';
import { forecast } from '@/data/areas/money/ahead/forecast';
import { setSavedFor } from '@/data/areas/money/ahead/large-bills';
import { outlook } from '@/data/areas/money/ahead/outlook';
import { setBillPaid, setBillSkipped } from '@/data/areas/money/bills';
import { setCardCycle } from '@/data/areas/money/cards/actions';
import { createCategory } from '@/data/areas/money/categories';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { listAccounts } from '@/data/areas/money/lists';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { billEntries } from '@/data/areas/tasks/bills';
import { addDays, earlierOf, LAST_DAY } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import { expectPlans, instalmentSteps, PLANS_CATEGORY } from './ahead-instalments';
import { type AheadModel, CARD, flowsThrough, heldIn, safeIn, statementIn } from './ahead-model';
import type { LifePart, LifeStep } from './life';

type Step = fc.Arbitrary<LifeStep<AheadModel>>;

const OPENING = { 'ahead.bank': 400_000, 'ahead.savings': 900_000, [CARD]: 0 };
const ACCOUNT = fc.constantFrom(...Object.keys(OPENING));

/** Each amount is far from every other, so that no two payments are taken for one. */
function nextAmount(model: AheadModel): number {
  model.turns += 1;
  return model.turns * 1009;
}

const entry: Step = fc
  .record({ from: ACCOUNT, days: fc.integer({ min: 0, max: 40 }), isPayment: fc.boolean() })
  .map(({ from, days, isPayment }) => ({
    title: `${isPayment ? 'pay the card' : `spend from ${from}`} in ${days % 2 ? days : 0} days`,
    async run({ act, today }, model) {
      const amount = minor(nextAmount(model));
      const day = addDays(today, days % 2 ? days : 0);
      const [accountId, toAccountId] = isPayment ? ['ahead.bank', CARD] : [from, null];
      const type = isPayment ? 'transfer' : 'expense';
      await act(addTransaction, { type, amount, accountId, toAccountId, day });
      model.flows.push({ day, amount, from: accountId, to: toAccountId });
    },
  }));

const repeat: Step = fc
  .record({
    accountId: ACCOUNT,
    isPay: fc.boolean(),
    months: fc.constantFrom(1, 1, 3, 12),
    days: fc.integer({ min: 1, max: 100 }),
  })
  .map(({ accountId: drawn, isPay, months, days }) => ({
    title: `${isPay ? 'pay' : 'a bill'} in ${drawn} every ${months} months, in ${days} days`,
    async run({ act, today }, model) {
      const accountId = isPay && drawn === CARD ? 'ahead.bank' : drawn;
      const amount = minor(nextAmount(model) * 100 + 7);
      const first = addDays(today, days);
      const { id } = await act(createRepeat, {
        type: isPay ? 'income' : 'expense',
        amount,
        accountId,
        note: `Ahead ${model.turns}`,
        schedule: { unit: 'month', interval: months },
        nextOn: first,
        postsItself: true,
      });
      model.repeats.push({
        id,
        accountId,
        amount,
        isPay,
        months,
        first,
        entered: today,
        isSavedFor: true,
      });
    },
  }));

const spendFrom: Step = fc.tuple(ACCOUNT, fc.boolean()).map(([id, isOn]) => ({
  title: `spend from ${id}: ${isOn}`,
  async run({ act }, model) {
    await act(setSpentFrom, id, isOn);
    model.spentFrom[id] = isOn;
  },
}));

const saveFor: Step = fc.nat().map((draw) => ({
  title: `switch saving for repeat ${draw}`,
  async run({ act }, { repeats }) {
    const chosen = repeats[draw % repeats.length];
    if (chosen) {
      chosen.isSavedFor = !chosen.isSavedFor;
      await act(setSavedFor, chosen.id, chosen.isSavedFor);
    }
  },
}));

const DAY_OF_MONTH = fc.integer({ min: 1, max: 28 });
const cycle: Step = fc.record({ closesOn: DAY_OF_MONTH, dueOn: DAY_OF_MONTH }).map((days) => ({
  title: `the card closes on ${days.closesOn} and is due on ${days.dueOn}`,
  async run({ act, today }, model) {
    await act(setCardCycle, CARD, days);
    model.cycle = { ...days, since: model.cycle?.since ?? today };
  },
}));

const settle: Step = fc.constantFrom('pay', 'pay', 'skip').map((how) => ({
  title: `${how} the statement`,
  async run({ act, read, today }, model) {
    const statement = statementIn(model, today);
    const bill = (await read(billEntries, LAST_DAY)).find(({ id }) => id.includes(CARD));
    if (statement && bill && how === 'skip') {
      await act(setBillSkipped, bill.id, true);
      model.skippedMonths.push(statement.month);
    } else if (statement && bill) {
      await act(setBillPaid, bill.id, true);
      const day = earlierOf(statement.day, today);
      model.flows.push({ day, amount: statement.amount, from: 'ahead.bank', to: CARD });
    }
  },
}));

/** Safe to spend, the forecast, large bills, statements and instalments. Its accounts are the only ones spent from, so it starts last. */
export const AHEAD_LIFE: LifePart<AheadModel> = {
  async start({ act, read, today }) {
    for (const { id } of await read(listAccounts)) {
      await act(setSpentFrom, id, false);
    }
    for (const [id, amount] of Object.entries(OPENING)) {
      const kind = id === CARD ? 'card' : 'bank';
      await act(
        createAccount,
        { name: id, kind, currency: 'USD', openingBalance: minor(amount) },
        id,
      );
    }
    const look = { icon: 'tag', color: 'gray' } as const;
    await act(createCategory, { name: 'Instalments', kind: 'expense', ...look }, PLANS_CATEGORY);
    // A statement is paid from wherever the last payment came.
    const paid = { day: today, amount: minor(503), from: 'ahead.bank', to: CARD };
    await act(addTransaction, {
      ...paid,
      type: 'transfer',
      accountId: paid.from,
      toAccountId: paid.to,
    });
    const spentFrom = { 'ahead.bank': true, 'ahead.savings': false, [CARD]: true };
    return {
      turns: 0,
      opening: OPENING,
      spentFrom,
      flows: [paid],
      plans: [],
      repeats: [],
      cycle: null,
      skippedMonths: [],
    };
  },
  steps: fc.oneof(
    entry,
    entry,
    repeat,
    spendFrom,
    saveFor,
    cycle,
    settle,
    instalmentSteps,
    instalmentSteps,
    instalmentSteps,
  ),
  async expectFigures(read, model, today) {
    const { total, daily, accounts } = await read(outlook);
    // Another part may have changed the base currency, or opened an account.
    if (
      total.currency === 'USD' &&
      accounts.every(({ id, isSpentFrom }) => id in OPENING || !isSpentFrom)
    ) {
      expect({ safe: total.amount, daily }).toEqual(safeIn(model, today));
    }
    await expectPlans(read, model, today);
    const statement = statementIn(model, today);
    const bills = (await read(billEntries, LAST_DAY)).filter(
      ({ id, completedOn }) => id.includes(CARD) && !completedOn,
    );
    expect(bills.map(({ dueDay, amount }) => [dueDay, amount])).toEqual(
      statement ? [[statement.day, statement.amount]] : [],
    );
    const { levels } = await read(forecast, 'ahead.bank', 3);
    const flows = flowsThrough(model, today, addDays(today, 93));
    expect(levels.map(({ value }) => value)).toEqual(
      levels.map(({ to }) => heldIn(model, flows, 'ahead.bank', to)),
    );
  },
};
