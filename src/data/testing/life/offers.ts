import fc from 'fast-check';
import { expect } from 'vitest';

import { createGoal, editGoal } from '@/data/areas/money/goals/actions';
import { shareOffers, takeShare } from '@/data/areas/money/goals/income-share';
import { listGoals } from '@/data/areas/money/goals/queries';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransaction, addTransactions } from '@/data/areas/money/ledger/transactions';
import { declineOffers } from '@/data/areas/money/offers';
import { listRules } from '@/data/areas/money/repeats/terms';
import { acceptRepeatOffer, repeatOffers } from '@/data/areas/money/subscriptions/found';
import { addDays, addMonths, type Day } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import type { Hands, LifePart, LifeStep } from './life';
import { scaled, sum } from './money-model';

interface OffersModel {
  goalId: string;
  percent: number;
  saved: number;
  turns: number;
  /** Those that the goal has not been asked about. */
  incomes: { day: Day; amount: number }[];
  histories: { note: string; lastDay: Day; answer: 'none' | 'yes' | 'no' }[];
}

type Step = fc.Arbitrary<LifeStep<OffersModel>>;

const accountId = 'offers.bank';
const NAMES = ['Quorvex', 'Zintaly', 'Jumbrel', 'Wexford', 'Kalyptra', 'Yondrik'];

const offeredParts = async (read: Hands['read']) => (await read(shareOffers))[0]?.parts ?? [];

const earn: Step = fc.constant({
  title: 'an income for the goal',
  async run({ act, today }, model) {
    model.turns += 1;
    const amount = minor(model.turns * 70_001);
    await act(addTransaction, { type: 'income', amount, accountId, note: 'Royalties' });
    model.incomes.push({ day: today, amount });
  },
});

const setShare: Step = fc.integer({ min: 1, max: 50 }).map((percent) => ({
  title: `the goal takes ${percent}%`,
  async run({ act }, model) {
    await act(editGoal, model.goalId, { incomeShare: percent });
    model.percent = percent;
  },
}));

const answerShare: Step = fc.boolean().map((isTaken) => ({
  title: `take the share: ${isTaken}`,
  async run({ act, read }, model) {
    // Other parts' incomes are offered too.
    const parts = await offeredParts(read);
    if (parts.length > 0) {
      await (isTaken
        ? act(takeShare, model.goalId)
        : act(
            declineOffers,
            parts.map(({ id }) => id),
          ));
      model.saved += isTaken ? sum(parts.map(({ amount }) => amount)) : 0;
      model.incomes = [];
    }
  },
}));

const payMonthly: Step = fc.integer({ min: 0, max: 20 }).map((ago) => ({
  title: `three monthly payments, the last ${ago} days ago`,
  async run({ act, today }, { histories }) {
    const note = NAMES[histories.length];
    if (note) {
      const lastDay = addDays(today, -ago);
      const paid = {
        type: 'expense',
        amount: minor(3 ** histories.length * 7013),
        accountId,
        note,
      } as const;
      await act(
        addTransactions,
        [-2, -1, 0].map((months) => ({ ...paid, day: addMonths(lastDay, months) })),
      );
      histories.push({ note, lastDay, answer: 'none' });
    }
  },
}));

const answerFound: Step = fc.constantFrom('yes' as const, 'no' as const).map((answer) => ({
  title: `say ${answer} to a found repeat`,
  async run({ act, read }, { histories }) {
    const offer = (await read(repeatOffers)).find(({ content }) => content.accountId === accountId);
    const history = histories.find(({ note }) => note === offer?.content.note);
    if (offer && history) {
      await (answer === 'yes' ? act(acceptRepeatOffer, offer.id) : act(declineOffers, [offer.id]));
      history.answer = answer;
    }
  },
}));

/** A goal's share of incomes, and repeats found in the history. */
export const OFFERS_LIFE: LifePart<OffersModel> = {
  async start({ act }) {
    await act(createAccount, { name: accountId, kind: 'bank', currency: 'USD' }, accountId);
    const goal = {
      name: 'Share',
      target: minor(9e11),
      currency: 'USD',
      accountId,
      incomeShare: 10,
    };
    const { id: goalId } = await act(createGoal, goal);
    return { goalId, percent: 10, saved: 0, turns: 0, incomes: [], histories: [] };
  },
  steps: fc.oneof(earn, setShare, answerShare, payMonthly, answerFound),
  async expectFigures(read, { goalId, percent, saved, incomes, histories }, today) {
    const own = (await offeredParts(read)).filter((part) => part.accountId === accountId);
    expect(own.map(({ amount }) => amount)).toEqual(
      incomes
        .filter(({ day }) => day >= addDays(today, -31))
        .map(({ amount }) => scaled(amount, percent, 100)),
    );
    expect((await read(listGoals)).find(({ id }) => id === goalId)?.saved).toBe(saved);
    const offered = (await read(repeatOffers)).map(({ content }) => content.note);
    const repeated = (await read(listRules)).map(({ note }) => note);
    for (const { note, lastDay, answer } of histories) {
      expect(repeated.filter((other) => other === note)).toHaveLength(Number(answer === 'yes'));
      if (answer !== 'none' || today <= addMonths(lastDay, 1)) {
        expect(offered.includes(note)).toBe(answer === 'none');
      }
    }
  },
};
