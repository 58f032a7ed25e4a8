import { describe, expect, test } from 'vitest';

import { BACK_ON, leaveLife, LEFT_ON } from '@/data/testing/absence';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';
import { balanceOf, doubtsOf, importRows, ledgerOf, typeLine } from '@/data/testing/wallet';
import { addDays } from '@/domain/calendar/days';
import { UNLOGGED } from '@/domain/money/categories';

import { createHabit } from '../habits/actions';
import { habitSummaries } from '../habits/queries';
import { tickHabit } from '../habits/ticks';
import { setCardCycle } from '../money/cards/actions';
import { createAccount } from '../money/ledger/accounts';
import { addTransaction } from '../money/ledger/transactions';
import { setSkipped } from '../money/repeats/occurrence-actions';
import { createRepeat } from '../money/repeats/rules';
import { setBalance } from '../money/stated/actions';
import { totalsWithin } from '../money/sums/category-totals';
import { review } from '../review/review';
import { createTask } from '../tasks/actions';
import { todayAgenda } from '../tasks/agenda';
import { recentAbsence, unloggedGap } from './absence';
import { catchUp, skipCatchUp } from './actions';
import { loadBacklog, offeredAbsence } from './backlog';
import { expectedBalance } from './money';

const BILL = { type: 'expense', currency: 'USD', accountId: 'bank', categoryId: 'category.fun' };
const STATED = [{ accountId: 'bank', balance: 131_000, countsAsSpending: true }];

async function away(beforeLeaving = async (_app) => undefined, backOn = BACK_ON) {
  const app = await openTestApp({ plan: 'pro', today: '2027-02-01' });
  await leaveLife(app);
  await beforeLeaving(app);
  await app.openOn(backOn);
  return app;
}

const billsOf = async (app) => (await app.read(loadBacklog)).bills;
const streaksOf = async (app) => (await app.read(habitSummaries)).map(({ streak }) => streak);
const dueDaysOf = async (app) =>
  Object.fromEntries((await app.read((db) => db.rows('tasks'))).map((t) => [t.title, t.dueDay]));

async function spendingOf(app) {
  const { spending, categories } = await app.read(totalsWithin, { from: LEFT_ON, to: BACK_ON });
  const unlogged = categories.find(({ categoryId }) => categoryId === UNLOGGED)?.amount ?? 0;
  return { all: spending.amount / 100, unlogged: unlogged / 100 };
}

describe('being away', () => {
  test('takes a week, whatever the app posted by itself and however often it was opened', async () => {
    const daily = { ...BILL, amount: 100, schedule: { unit: 'day', interval: 1 } };
    const app = await away(
      (one) => one.act(createRepeat, { ...daily, postsItself: true, nextOn: LEFT_ON }),
      '2027-02-09',
    );
    expect(await app.read(offeredAbsence)).toBeNull();
    await app.openOn('2027-02-10');
    expect(await app.read(offeredAbsence)).toMatchObject({ leftOn: LEFT_ON, backOn: '2027-02-10' });
  });

  test('is not said of someone who never began', async () => {
    const app = await openTestApp();
    await app.openOn(BACK_ON);
    expect(await app.read(offeredAbsence)).toBeNull();
  });

  test('is offered for a week after logging resumes, and can be found for a month', async () => {
    const app = await away();
    const seen = [];
    for (const days of [0, 6, 7, 13, 19, 25, 29, 30]) {
      await app.openOn(addDays(BACK_ON, days));
      await typeLine(app, 'coffee 4');
      seen.push([await app.read(offeredAbsence), await app.read(recentAbsence)].filter(Boolean));
    }
    expect(seen.map(({ length }) => length)).toEqual([2, 2, 1, 1, 1, 1, 1, 0]);
  });

  test('once skipped can still be settled, and is offered again after another week', async () => {
    const app = await away();
    await app.act(skipCatchUp);
    expect(await app.read(offeredAbsence)).toBeNull();
    await app.openOn(addDays(BACK_ON, 7));
    expect(await app.read(offeredAbsence)).toMatchObject({ leftOn: LEFT_ON });
    await app.act(skipCatchUp);
    await app.act(catchUp);
    expect(await streaksOf(app)).toEqual([3]);
  });

  test('marks the month until the spending of those days arrives', async () => {
    const app = await away();
    expect(await app.read(unloggedGap)).toEqual({ from: '2027-02-04', to: '2027-02-16' });
    await importRows(app, ['2027-02-08,SHELL OIL,41.00,'], { name: 'Checking' });
    expect(await app.read(unloggedGap)).toBeNull();
  });

  test('still marks the month after catching up, unless a balance was stated', async () => {
    const app = await away();
    await app.act(catchUp);
    expect(await app.read(unloggedGap)).not.toBeNull();
    await app.act(catchUp, { balances: STATED });
    expect(await app.read(unloggedGap)).toBeNull();
  });

  test('puts every overdue bill before the tasks, beyond the length of the list', async () => {
    const { entries, left } = await (await away()).read(todayAgenda, 1);
    expect(entries.map(({ title }) => title)).toEqual(['Rent', 'Phone']);
    expect(left).toBe(13);
  });
});

describe('catching up', () => {
  test('unread, it pays and states nothing, keeps the streak and spreads the tasks', async () => {
    const app = await away();
    expect(await streaksOf(app)).toEqual([0]);
    await app.act(catchUp);
    expect(await ledgerOf(app)).toEqual([]);
    expect(await app.read((db) => db.rows('stated_balances'))).toHaveLength(1);
    expect(await streaksOf(app)).toEqual([3]);
    const days = Object.values(await dueDaysOf(app)).map((day) => day.slice(-2));
    expect(days.sort().join(' ')).toBe('17 17 17 18 18 19 19 20 20 21 21');
    expect(await app.read(offeredAbsence)).toBeNull();
  });

  test('1,310 for 1,800, then 400 imported, leaves 90 of the 490 unlogged', async () => {
    const app = await away();
    const { bills, accounts } = await app.read(loadBacklog);
    expect(accounts.map((account) => expectedBalance(account, [bills[0]]))).toEqual([180_000]);
    await app.act(catchUp, { paidBillIds: [bills[0].id], balances: STATED });
    expect(await spendingOf(app)).toEqual({ all: 600 + 490, unlogged: 490 });
    const rows = ['2027-02-06,SAFEWAY,250,', '2027-02-10,RENT,600,', '2027-02-12,SHELL OIL,150,'];
    await importRows(app, rows, { name: 'Checking' });
    expect(await balanceOf(app, 'Checking')).toBe(1310);
    expect(await spendingOf(app)).toEqual({ all: 600 + 490, unlogged: 90 });
  });

  test("a card's overdue statement is paid once, as a transfer and not as spending", async () => {
    const app = await away(async ({ act }) => {
      await act(createAccount, { name: 'Visa', kind: 'card', currency: 'USD' }, 'card');
      await act(addTransaction, { ...BILL, amount: 20_000, accountId: 'card', day: '2027-01-15' });
      await act(setCardCycle, 'card', { closesOn: 20, dueOn: 10 });
    });
    const { bills, accounts } = await app.read(loadBacklog);
    expect(accounts.map((account) => expectedBalance(account, [bills[0]]))).toEqual([220_000, 0]);
    const answers = { paidBillIds: [bills[0].id], balances: [{ ...STATED[0], balance: 220_000 }] };
    await app.act(catchUp, answers);
    await app.act(catchUp, answers);
    expect(await ledgerOf(app)).toEqual(['01-15 -200 Visa', '02-10 -200 Checking Visa']);
    expect(await spendingOf(app)).toEqual({ all: 0, unlogged: 0 });
  });

  test('a bill due today is inside the typed balance', async () => {
    const app = await away(undefined, '2027-02-10');
    await app.act(catchUp, { paidBillIds: [(await billsOf(app))[0].id], balances: STATED });
    expect(await balanceOf(app, 'Checking')).toBe(1310);
  });

  test('a bill that a later balance holds does not lower the expected figure', async () => {
    const app = await away();
    await app.act(setBalance, 'bank', 180_000, { day: '2027-02-12' });
    const { bills, accounts } = await app.read(loadBacklog);
    expect(expectedBalance(accounts[0], bills)).toBe(177_000);
    await app.act(catchUp, { paidBillIds: bills.map(({ id }) => id) });
    expect(await balanceOf(app, 'Checking')).toBe(1770);
  });

  test('bills paid or skipped while the screen was open are not paid by it', async () => {
    const app = await away();
    const paidBillIds = (await billsOf(app)).map(({ id }) => id);
    await importRows(app, ['2027-02-10,RENT,600,'], { name: 'Checking' });
    await app.act(setSkipped, paidBillIds[1], true);
    await app.act(catchUp, { paidBillIds });
    expect(await balanceOf(app, 'Checking')).toBe(1800);
  });

  test('a bill that a logged payment may have paid is left to the list to check', async () => {
    const app = await away();
    await importRows(app, ['2027-02-16,ZELLE J SMITH,600,'], { name: 'Checking' });
    expect(await doubtsOf(app)).toHaveLength(1);
    expect((await billsOf(app)).map(({ title }) => title)).toEqual(['Phone']);
  });

  test('a week that holds only its ticked bills is not compared in the review', async () => {
    const app = await away();
    await app.act(catchUp, { paidBillIds: (await billsOf(app)).map(({ id }) => id) });
    expect((await app.read(review, 'week', -1)).money.isLogged).toBe(false);
  });

  test('asks about an account that was never given a balance only once it is used', async () => {
    const cash = { ...BILL, amount: 500, accountId: 'account.cash.USD' };
    const app = await away((one) => one.act(addTransaction, cash));
    expect((await app.read(loadBacklog)).accounts).toMatchObject([
      { name: 'Cash', wasGivenBalance: false },
      { name: 'Checking', wasGivenBalance: true },
    ]);
  });

  test('filled days lengthen the streak, and the rest are paused', async () => {
    const app = await away();
    const [{ habit }] = (await app.read(loadBacklog)).habits;
    await app.act(catchUp, { doneDays: { [habit.id]: ['2027-02-04', '2027-02-09'] } });
    expect(await streaksOf(app)).toEqual([5]);
  });

  test('keeps a streak that was not ticked on the days of leaving and returning', async () => {
    const app = await away(async (one) => {
      await one.openOn('2027-02-04');
      await typeLine(one, 'coffee 4');
    });
    await typeLine(app, 'coffee 4');
    await app.openOn('2027-02-18');
    await app.act(catchUp);
    expect(await streaksOf(app)).toEqual([3]);
  });

  test('revives no streak that had ended before the absence', async () => {
    const app = await away(async (one) => {
      await one.openOn('2027-02-05');
      await typeLine(one, 'coffee 4');
    });
    await app.act(catchUp);
    expect(await streaksOf(app)).toEqual([0]);
  });

  test('keeps a weekly streak, also through the week of the return', async () => {
    const app = await away(async (one) => {
      const gym = await one.act(createHabit, { name: 'Gym', frequency: 'weekly', target: 1 });
      await one.act(tickHabit, gym.id);
    });
    await app.act(catchUp);
    expect(await streaksOf(app)).toEqual([3, 1]);
    await app.openOn('2027-02-22');
    expect((await streaksOf(app))[1]).toBe(1);
  });

  test('neither pauses a limit nor offers its days to tick as slips', async () => {
    const app = await away(async ({ act }) => {
      const limit = await act(createHabit, { name: 'Smoking', isLimit: true, target: 0 });
      await act(tickHabit, limit.id);
    });
    expect((await app.read(loadBacklog)).habits.map(({ habit }) => habit.name)).toEqual(['Read']);
  });

  test('a chore comes today, a subtask goes with its task, and a deadline to come stays', async () => {
    const app = await away(async ({ act }) => {
      const repeat = { unit: 'day', interval: 1 };
      await act(createTask, { title: 'Chore', dueDay: '2027-02-15', repeat });
      await act(createTask, { title: 'Tax', dueDay: '2027-02-18', plannedDay: '2027-02-16' });
      const trip = await act(createTask, { title: 'Trip', dueDay: '2027-02-15' });
      await act(createTask, { title: 'Pack', dueDay: '2027-02-05', parentId: trip.id });
    });
    await app.act(catchUp);
    expect(await dueDaysOf(app)).toMatchObject({
      Chore: BACK_ON,
      Tax: '2027-02-18',
      Trip: '2027-02-21',
      Pack: '2027-02-21',
    });
    expect((await app.read(loadBacklog)).oldTasks).toBe(0);
  });

  test('habits and tasks can be left as they are', async () => {
    const app = await away();
    await app.act(catchUp, { leavesHabits: true, leavesTasks: true });
    expect(await streaksOf(app)).toEqual([0]);
    expect((await app.read(loadBacklog)).oldTasks).toBe(11);
  });

  test('is undone as a whole, also after another entry, and is then offered again', async () => {
    const app = await away();
    const { bills, habits } = await app.read(loadBacklog);
    const dueDays = await dueDaysOf(app);
    const { undo } = await app.store.run(catchUp, {
      paidBillIds: [bills[0].id],
      balances: STATED,
      doneDays: { [habits[0].habit.id]: ['2027-02-04'] },
    });
    await app.act(createHabit, { name: 'Walk' });
    expect((await undo()).ok).toBe(true);
    expect(await app.read(loadBacklog)).toMatchObject({ bills, habits });
    expect(await balanceOf(app, 'Checking')).toBe(2400);
    expect(await dueDaysOf(app)).toEqual(dueDays);
    expect(await app.read(offeredAbsence)).not.toBeNull();
  });
});

describe('on two devices', () => {
  async function twoDevices() {
    const vault = new MemoryVault();
    const phone = await away(undefined, LEFT_ON);
    const tablet = await openTestApp({ plan: 'pro', onboarded: false, today: LEFT_ON });
    const sync = async () => {
      for (const app of [phone, tablet, phone]) {
        await vault.sync(app);
      }
    };
    await sync();
    return { phone, tablet, sync };
  }

  test('someone who used the other was not away', async () => {
    const { phone, tablet, sync } = await twoDevices();
    for (const day of ['2027-02-08', '2027-02-13']) {
      await tablet.openOn(day);
      await tablet.act(createTask, { title: day });
    }
    await phone.openOn(BACK_ON);
    await sync();
    expect(await phone.read(recentAbsence)).toBeNull();
  });

  test('catching up on one ends the offer on the other', async () => {
    const { phone, tablet, sync } = await twoDevices();
    await Promise.all([phone.openOn(BACK_ON), tablet.openOn(BACK_ON)]);
    await phone.act(catchUp);
    await sync();
    expect(await tablet.read(offeredAbsence)).toBeNull();
  });

  test('catching up on both counts the rent, the shortfall and each tick once', async () => {
    const { phone, tablet, sync } = await twoDevices();
    for (const app of [phone, tablet]) {
      await app.openOn(BACK_ON);
      const { bills, habits } = await app.read(loadBacklog);
      const doneDays = { [habits[0].habit.id]: ['2027-02-04'] };
      await app.act(catchUp, { paidBillIds: [bills[0].id], balances: STATED, doneDays });
    }
    await sync();
    for (const app of [phone, tablet]) {
      expect(await ledgerOf(app)).toEqual(['02-10 Rent -600 Checking']);
      expect(await balanceOf(app, 'Checking')).toBe(1310);
      expect(await spendingOf(app)).toEqual({ all: 1090, unlogged: 490 });
      expect(await app.read((db) => db.rows('habit_ticks'))).toHaveLength(4);
      expect(await streaksOf(app)).toEqual([4]);
    }
  });
});
