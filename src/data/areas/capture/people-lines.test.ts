import { expect, test } from 'vitest';

import { peopleBalances } from '@/data/areas/money/people/balances';
import { listTags } from '@/data/areas/tags/tags';
import { readingsOf } from '@/data/areas/workouts/body';
import { balanceOf, openWallet, typeLine } from '@/data/testing/wallet';

import { agendaAnswer, bestsAnswer, flowAnswer, streakAnswer } from './answers';

async function afterLines(...lines: string[]) {
  const app = await openWallet();
  for (const line of lines) {
    await typeLine(app, line);
  }
  const spent = (asked = {}) =>
    app.read(flowAnswer, {
      topic: 'spent',
      range: null,
      categoryId: null,
      about: null,
      accountIds: [],
      ...asked,
    });
  const owed = async () =>
    (await app.read(peopleBalances)).map(({ name, total }) => `${name} ${total.amount / 100}`);
  return { app, spent, owed };
}

test('of a split dinner only the own share is spending, and being paid back is no income', async () => {
  const { spent, owed } = await afterLines('dinner 90 split with Sam and Ana', 'sam paid me 30');
  expect(await owed()).toEqual(['Ana 30', 'Sam 0']);
  expect((await spent()).total.amount).toBe(3000);
  expect((await spent({ topic: 'earned' })).total.amount).toBe(0);
});

test('settling up with no amount pays all that is owed, in its direction', async () => {
  const { app, owed } = await afterLines(
    'I owe Ana 12 for lunch',
    'borrowed 8 from Ana in cash',
    'settled up with Ana in cash',
  );
  expect(await owed()).toEqual(['Ana 0']);
  expect(await balanceOf(app, 'Cash')).toBe(-12);
});

test('paying someone who is owed nothing is spending', async () => {
  const { spent, owed } = await afterLines('lent Sam 50', 'paid Sam 20');
  expect(await owed()).toEqual(['Sam 50']);
  expect((await spent()).total.amount).toBe(2000);
});

test('a loan with a tag is still a loan', async () => {
  const { app, spent, owed } = await afterLines(
    'lent Sam 50 #lisbon-trip',
    'lent Sam 5 for the bus #work',
  );
  expect([await owed(), (await spent()).total.amount]).toEqual([['Sam 55'], 0]);
  expect(await app.read(listTags)).toMatchObject([{ name: 'lisbon-trip' }, { name: 'work' }]);
});

test('instalments go on the card in full, and this month takes one part', async () => {
  const { app, spent } = await afterLines('TV 900 in 12 payments of 85');
  expect(await balanceOf(app, 'Nu crédito')).toBe(-1020);
  expect((await spent()).total.amount).toBe(8500);
});

test('a thing is answered by itself, beside its whole category', async () => {
  const { app, spent } = await afterLines('coffee 4 #Lisbon', 'pizza 12');
  expect(await spent({ about: 'coffee', categoryId: 'category.food' })).toMatchObject({
    total: { amount: 400 },
    wider: { total: { amount: 1600 } },
  });
  expect(await app.read(listTags)).toMatchObject([{ name: 'Lisbon' }]);
  expect((await spent({ about: '#lisbon' })).total.amount).toBe(400);
});

test('what was typed can be asked about: weight, tasks, streaks and bests', async () => {
  const { app } = await afterLines(
    'weight 81.4 kg',
    'remind me to call Bo tomorrow',
    'new habit: floss',
    'flossed',
    'bench 60x10, 70x8',
  );
  expect(await app.read(readingsOf, 'weight')).toHaveLength(1);
  expect(await app.read(agendaAnswer, { from: '2027-01-07', to: '2027-01-07' })).toMatchObject({
    count: 1,
    rows: [{ title: 'Call Bo' }],
  });
  expect(await app.read(streakAnswer, null)).toMatchObject([{ streak: 1 }]);
  const [bench] = await app.read(bestsAnswer, 'bench');
  expect(bench.metrics[0].best.set).toMatchObject({ weight: 70, reps: 8 });
});
