import fc from 'fast-check';
import { expect } from 'vitest';

import { createCategory } from '@/data/areas/money/categories';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import {
  addTransaction,
  deleteTransactions,
  editTransaction,
} from '@/data/areas/money/ledger/transactions';
import {
  mergePeople,
  personNamed,
  renamePerson,
  setEarlierDebt,
} from '@/data/areas/money/people/actions';
import { peopleBalances } from '@/data/areas/money/people/balances';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { totalsWithin } from '@/data/areas/money/sums/category-totals';
import { worthBreakdown } from '@/data/areas/money/worth/breakdown';
import { netWorthOver } from '@/data/areas/money/worth/history';
import { addDays, FIRST_DAY } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import type { LifePart, LifeStep } from './life';

interface Cost {
  id: string;
  amount: number;
  /** 1 for money out, and -1 for money in. */
  sign: number;
  others: string[];
  hasUser: boolean;
  /** What the first of the others was said to owe. */
  given: number | null;
  payer: string | null;
}

interface PeopleModel {
  turns: number;
  people: string[];
  costs: Cost[];
  /** By whom it was stated for. A merge gives it to another person. */
  earlier: Record<string, { person: string; amount: number }>;
}

type Step = fc.Arbitrary<LifeStep<PeopleModel>>;

const [ACCOUNT, CATEGORY] = ['people.bank', 'people.outings'];
const LEAST = 700_001;

const total = (amounts: number[]): number => amounts.reduce((sum, amount) => sum + amount, 0);
const pick = <Item>(items: Item[], draw: number): Item | undefined => items[draw % items.length];

/** Each of the others' parts. The user has what they leave. */
function partsOf({ amount, others, hasUser, given }: Cost): number[] {
  const heads = others.length + Number(hasUser) - Number(given !== null);
  const each = Math.floor((amount - (given ?? 0)) / heads);
  return others.map((_, at) => (at === 0 ? (given ?? each) : each));
}

const ownPartOf = (cost: Cost): number => cost.amount - total(partsOf(cost));

function owedBy(person: string, cost: Cost): number {
  if (cost.payer) {
    return cost.payer === person ? -cost.sign * ownPartOf(cost) : 0;
  }
  return cost.sign * total(partsOf(cost).filter((_, at) => cost.others[at] === person));
}

const meet: Step = fc.constant({
  title: 'add a person',
  async run({ act }, model) {
    model.turns += 1;
    model.people.push((await act(personNamed, `Friend ${model.turns}`)).id);
  },
});

const pay: Step = fc
  .record({
    how: fc.constantFrom('equally', 'by amounts', 'they paid', 'handed over'),
    draws: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
    isOut: fc.boolean(),
    daysAgo: fc.nat(40),
  })
  .map(({ how, draws, isOut, daysAgo }) => ({
    title: `${how}, ${isOut ? 'out' : 'in'}, with ${draws.join()}, ${daysAgo} days ago`,
    async run({ act, today }, model) {
      model.turns += 1;
      const hasUser = how !== 'handed over';
      const drawn = draws.slice(0, hasUser ? undefined : 1);
      const others = [...new Set(drawn.map((draw) => pick(model.people, draw) ?? ''))];
      const amount = minor(LEAST + model.turns * 1013);
      const given = how === 'by amounts' ? minor(model.turns * 7) : null;
      const payer = how === 'they paid' ? (others[0] ?? null) : null;
      const { id } = await act(addTransaction, {
        type: isOut ? 'expense' : hasUser ? 'refund' : 'income',
        amount,
        accountId: ACCOUNT,
        categoryId: hasUser ? CATEGORY : null,
        day: addDays(today, -daysAgo),
        paidById: payer,
        shares: [...others, ...(hasUser ? [null] : [])].map((personId, at) => ({
          personId,
          amount: at === 0 ? given : null,
        })),
      });
      model.costs.push({ id, amount, sign: isOut ? 1 : -1, others, hasUser, given, payer });
    },
  }));

const owe: Step = fc.tuple(fc.nat(), fc.boolean()).map(([draw, isOwed]) => ({
  title: `a debt from before, ${isOwed ? 'of' : 'to'} person ${draw}`,
  async run({ act, today }, model) {
    model.turns += 1;
    const person = pick(model.people, draw) ?? '';
    const amount = minor((isOwed ? 311 : -311) * model.turns);
    await act(setEarlierDebt, person, { amount, currency: 'USD', day: addDays(today, -50) });
    model.earlier[person] = { person, amount };
  },
}));

const change: Step = fc
  .tuple(fc.nat(), fc.constantFrom('amount', 'payer', 'delete'))
  .map(([draw, what]) => ({
    title: `${what} of shared cost ${draw}`,
    async run({ act }, model) {
      const cost = pick(model.costs, draw);
      if (cost && what === 'delete') {
        await act(deleteTransactions, [cost.id]);
        model.costs.splice(model.costs.indexOf(cost), 1);
      } else if (cost && what === 'amount') {
        cost.amount += 101;
        await act(editTransaction, cost.id, { amount: minor(cost.amount) });
      } else if (cost) {
        cost.payer = cost.payer ? null : (cost.others[0] ?? null);
        await act(editTransaction, cost.id, { paidById: cost.payer });
      }
    },
  }));

const tidy: Step = fc.tuple(fc.nat(), fc.nat()).map(([draw, heirDraw]) => ({
  title: `merge person ${draw} into ${heirDraw}, or rename them`,
  async run({ act }, model) {
    const [id = '', heir = ''] = [pick(model.people, draw), pick(model.people, heirDraw)];
    model.turns += 1;
    if (id === heir) {
      await act(renamePerson, id, `Friend ${model.turns}`);
      return;
    }
    await act(mergePeople, id, heir);
    model.people.splice(model.people.indexOf(id), 1);
    for (const debt of Object.values(model.earlier).filter(({ person }) => person === id)) {
      debt.person = heir;
    }
    for (const cost of model.costs) {
      cost.others = cost.others.map((other) => (other === id ? heir : other));
      cost.payer = cost.payer === id ? heir : cost.payer;
    }
  },
}));

/** Shared costs and IOUs, on an account and in a category of their own. */
export const PEOPLE_LIFE: LifePart<PeopleModel> = {
  async start({ act }) {
    await act(createAccount, { name: ACCOUNT, kind: 'bank', currency: 'USD' }, ACCOUNT);
    const look = { icon: 'tag', color: 'gray' } as const;
    await act(createCategory, { name: CATEGORY, kind: 'expense', ...look }, CATEGORY);
    const friends = [await act(personNamed, 'Ana'), await act(personNamed, 'Luis')];
    return { turns: 0, people: friends.map(({ id }) => id), costs: [], earlier: {} };
  },
  steps: fc.oneof(meet, pay, pay, pay, owe, change, change, tidy),
  async expectFigures(read, { people, costs, earlier }, today) {
    const owedInAll = (id: string): number =>
      total(costs.map((cost) => owedBy(id, cost))) +
      total(Object.values(earlier).map(({ person, amount }) => (person === id ? amount : 0)));
    const owed = (await read(peopleBalances)).map(({ id, balances }) => [
      id,
      balances[0]?.amount ?? 0,
    ]);
    expect(Object.fromEntries(owed)).toEqual(
      Object.fromEntries(people.map((id) => [id, owedInAll(id)])),
    );
    const only = { currency: 'USD', categoryIds: [CATEGORY] };
    const { spending } = await read(totalsWithin, { from: FIRST_DAY, to: today }, only);
    expect(spending.amount).toBe(total(costs.map((cost) => cost.sign * ownPartOf(cost))));
    expect((await read(accountBalances)).find(({ id }) => id === ACCOUNT)?.balance).toBe(
      total(costs.map(({ payer, sign, amount }) => (payer ? 0 : -sign * amount))),
    );
    const [[worth], groups] = [await read(netWorthOver, [today]), await read(worthBreakdown)];
    expect(worth?.amount).toBe(total(Object.values(groups).map((group) => group.total.amount)));
  },
};
