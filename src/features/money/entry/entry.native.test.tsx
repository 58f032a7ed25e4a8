import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransactions, editTransaction } from '@/data/areas/money/ledger/transactions';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { upcomingRepeats } from '@/data/areas/money/repeats/views';
import { renderApp } from '@/testing/render-app';

const BOUGHT = {
  type: 'expense',
  amount: 3500,
  accountId: 'account.cash.USD',
  categoryId: 'category.shopping',
};
const SPLITS = [
  { categoryId: 'category.food', amount: 2800 },
  { categoryId: 'category.health', amount: 700 },
];
const BANK = { name: 'Bank', kind: 'bank', currency: 'USD', openingBalance: 200_000 };
const RENT = { note: 'Rent', amount: 78_000, schedule: { unit: 'month', interval: 1 } };
const INTERNET = {
  note: 'Internet',
  amount: 4500,
  accountId: 'bank',
  categoryId: 'category.bills',
};

async function fill(data) {
  await data.act(createAccount, BANK, 'bank');
  await data.act(addTransactions, [
    { ...BOUGHT, id: 'shoes', note: 'Shoes', day: '2027-01-02' },
    { ...BOUGHT, id: 'market', note: 'Market', splits: SPLITS },
    { ...BOUGHT, id: 'coat', note: 'Coat' },
    { ...BOUGHT, id: 'held', accountId: 'bank', day: '2027-01-05' },
    { ...BOUGHT, id: 'paris', note: 'Paris', currency: 'EUR', accountAmount: 3999 },
  ]);
  await data.act(createRepeat, { ...BOUGHT, ...RENT, postsItself: true, nextOn: '2027-01-01' });
  await data.act(createRepeat, {
    ...BOUGHT,
    ...RENT,
    ...INTERNET,
    postsItself: true,
    nextOn: '2027-01-07',
  });
}

let app;

/** The app opens its database once, so the tests share one, and each has records of its own. */
async function open(path) {
  if (app) {
    renderRouter('src/app', { initialUrl: path });
  } else {
    app = await renderApp(path, { fill });
  }
}

const button = (name) => screen.findByRole('button', { name });
const noted = (note) =>
  app.read((db) => db.rows('transactions', { where: 'note = ?', args: [note], orderBy: 'type' }));
const expectNoted = (note, expected) =>
  waitFor(async () => expect(await noted(note)).toMatchObject(expected));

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

test("with the phone's keyboard up, only the keypad makes way, and the first tap on Refund counts", async () => {
  await open('/transaction-form');
  await press('1', '2');
  const note = screen.getByLabelText('Note');
  fireEvent(note, 'focus');
  keyboard('Show');
  fireEvent.changeText(note, 'Returned');
  fireEvent(note, 'blur');
  expect(screen.queryByRole('button', { name: '7' })).toBeNull();
  for (const name of ['Shopping', 'Account: Cash', 'Date: Today', 'Save']) {
    expect(await button(name)).toBeOnTheScreen();
  }
  await press('Refund', 'Food');
  keyboard('Hide');
  await press('0', 'Save');
  await expectNoted('Returned', [{ type: 'refund', amount: 12_000, categoryId: 'category.food' }]);
});

test('Refund on a 35 purchase, then 5, keeps the purchase and adds a linked refund', async () => {
  await open('/transaction-form?id=shoes');
  await press('Refund');
  await screen.findByText('A refund of the $35.00 purchase.');
  await press('5', 'Save');
  await expectNoted('Shoes', [
    BOUGHT,
    { ...BOUGHT, type: 'refund', amount: 500, refundOfId: 'shoes', day: '2027-01-06' },
  ]);
});

test('a refund of a split goes back to its parts', async () => {
  await open('/transaction-form?id=market');
  await press('Refund', '5', 'Save');
  await expectNoted('Market', [{ splits: SPLITS }, { splits: [{ amount: 400 }, { amount: 100 }] }]);
});

test("a new note leaves the amount that another device's edit brought while the form was open", async () => {
  await open('/transaction-form?id=coat');
  const note = await screen.findByLabelText('Note');
  await app.act(editTransaction, 'coat', { amount: 4000 });
  fireEvent.changeText(note, 'Jacket');
  await press('Save');
  await expectNoted('Jacket', [{ amount: 4000 }]);
});

test('a look at the other types, and Save, changes nothing', async () => {
  await open('/transaction-form?id=paris');
  const before = await noted('Paris');
  for (const name of ['Income', 'Transfer', 'Expense']) {
    fireEvent.press(await screen.findByRole('radio', { name }));
  }
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
  expect(await noted('Paris')).toEqual(before);
});

test('an entry before a stated balance says that the balance stays', async () => {
  await open('/transaction-form?accountId=bank&day=2027-01-05');
  expect(await screen.findByText('Already in your Jan 6 balance, which stays.')).toBeOnTheScreen();
});

test('deleting an entry that a stated balance holds says that the balance stays', async () => {
  await open('/transaction-form?id=held');
  await press('Delete');
  await screen.findByText('Transaction deleted. Your Jan 6 balance stays.');
});

test('moving rent into the month that has had it asks, and the first answer posts it once', async () => {
  await open('/money?tab=upcoming');
  const rows = await screen.findAllByTestId('repeat');
  fireEvent.press(rows.find((row) => within(row).queryByText('Rent')));
  await press(/^Next date/, 'Tomorrow', 'Save', 'Next on Feb 7');
  await waitFor(async () =>
    expect((await app.read(upcomingRepeats)).rules).toContainEqual(
      expect.objectContaining({ note: 'Rent', nextOn: '2027-02-07' }),
    ),
  );
});

test('an entry that pays a bill shows the bill’s account and category before Save', async () => {
  await open('/transaction-form?amount=45&note=Internet');
  await screen.findByText('Pays the bill due Jan 7');
  await button('Account: Bank');
  await press('Save');
  await expectNoted('Internet', [INTERNET]);
});

test('a typed conversion that no longer fits the amount is pointed out', async () => {
  await open('/transaction-form?id=paris');
  await press('3', '5', '0');
  expect(await screen.findByText(/^\$39.99 is far from the day’s rate/)).toBeOnTheScreen();
});
