import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransaction, editTransaction } from '@/data/areas/money/ledger/transactions';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { upcomingRepeats } from '@/data/areas/money/repeats/views';
import { renderApp } from '@/testing/render-app';

const SHOES = {
  id: 'shoes',
  type: 'expense',
  amount: 3500,
  accountId: 'account.cash.USD',
  categoryId: 'category.shopping',
  note: 'Shoes',
};

const button = (name) => screen.findByRole('button', { name });
const rows = (app) => app.read((db) => db.rows('transactions', { orderBy: 'created_at' }));
const expectRows = (app, expected) =>
  waitFor(async () => expect(await rows(app)).toMatchObject(expected));

async function press(...names) {
  for (const name of names) {
    fireEvent.press(await button(name));
  }
}

function keyboard(change: 'Show' | 'Hide') {
  const name = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  act(() => DeviceEventEmitter.emit(name, { endCoordinates, duration: 0, easing: 'keyboard' }));
}

function editing(entry) {
  return renderApp('/transaction-form?id=shoes', {
    fill: (app) => app.act(addTransaction, { ...SHOES, ...entry }),
  });
}

test("with the phone's keyboard up, only the keypad makes way, and the first tap on Refund counts", async () => {
  const app = await renderApp('/transaction-form');
  await press('1', '2');
  const note = screen.getByLabelText('Note');
  fireEvent(note, 'focus');
  keyboard('Show');
  fireEvent.changeText(note, 'Returned');
  fireEvent(note, 'blur');
  expect(screen.queryByRole('button', { name: '7' })).toBeNull();
  for (const name of ['Food', 'Account: Cash', 'Date: Today', 'Save']) {
    expect(await button(name)).toBeOnTheScreen();
  }
  await press('Refund', 'Transport');
  keyboard('Hide');
  await press('0', 'Save');
  await expectRows(app, [
    { type: 'refund', amount: 12_000, note: 'Returned', categoryId: 'category.transport' },
  ]);
});

test('Refund on a 35 purchase, then 5, keeps the purchase and adds a linked refund', async () => {
  const app = await editing({ day: '2027-01-02' });
  await press('Refund');
  await screen.findByText('A refund of the $35.00 purchase.');
  await press('5', 'Save');
  await expectRows(app, [
    SHOES,
    {
      type: 'refund',
      amount: 500,
      refundOfId: 'shoes',
      categoryId: SHOES.categoryId,
      day: '2027-01-06',
    },
  ]);
});

test('a refund of a split goes back to its parts', async () => {
  const splits = [
    { categoryId: 'category.food', amount: 2800 },
    { categoryId: 'category.health', amount: 700 },
  ];
  const app = await editing({ splits });
  await press('Refund', '5', 'Save');
  await expectRows(app, [{ splits }, { splits: [{ amount: 400 }, { amount: 100 }] }]);
});

test("a new note leaves the amount that another device's edit brought while the form was open", async () => {
  const app = await editing({});
  const note = await screen.findByLabelText('Note');
  await app.act(editTransaction, 'shoes', { amount: 4000 });
  fireEvent.changeText(note, 'Boots');
  await press('Save');
  await expectRows(app, [{ note: 'Boots', amount: 4000 }]);
});

test('a look at the other types, and Save, changes nothing', async () => {
  const app = await editing({ currency: 'EUR', accountAmount: 3999 });
  const before = await rows(app);
  for (const name of ['Income', 'Transfer', 'Expense']) {
    fireEvent.press(await screen.findByRole('radio', { name }));
  }
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
  expect(await rows(app)).toEqual(before);
});

test('an entry before a stated balance says that the balance stays', async () => {
  const bank = { name: 'Bank', kind: 'bank', currency: 'USD', openingBalance: 200_000 };
  await renderApp('/transaction-form?accountId=bank&day=2027-01-05', {
    fill: (app) => app.act(createAccount, bank, 'bank'),
  });
  expect(await screen.findByText('Already in your Jan 6 balance, which stays.')).toBeOnTheScreen();
});

test('moving rent into the month that has had it asks, and the first answer posts it once', async () => {
  const rent = {
    ...SHOES,
    note: 'Rent',
    schedule: { unit: 'month', interval: 1 },
    postsItself: true,
  };
  const app = await renderApp('/money?tab=upcoming', {
    fill: (data) => data.act(createRepeat, { ...rent, nextOn: '2027-01-01' }),
  });
  fireEvent.press(await screen.findByTestId('repeat'));
  await press(/^Next date/, 'Tomorrow', 'Save', 'Next on Feb 7');
  await waitFor(async () =>
    expect((await app.read(upcomingRepeats)).rules).toMatchObject([{ nextOn: '2027-02-07' }]),
  );
});
