import { expect, test } from 'vitest';

import type { Correction } from './corrections';
import type { CaptureContext, CapturedEntry } from './entries';
import { offersFor } from './offers';
import { parseLine } from './parse-line';
import { type Edit, previewOf, withEdit } from './preview';

const CONTEXT: CaptureContext = {
  today: '2027-01-06',
  language: 'en',
  region: 'US',
  marks: { decimal: '.', group: ',' },
  baseCurrency: 'USD',
  habits: [{ id: 'smoke', name: 'No smoking' }],
  tasks: [],
  projects: [],
  accounts: [{ id: 'cash', name: 'Cash', kind: 'cash' }],
  categories: [],
  recall: () => null,
};

const entriesOf = (text: string) => parseLine(text, CONTEXT).entries;
const itemsOf = (text: string, corrections: Correction[]) =>
  previewOf(entriesOf(text), corrections, CONTEXT, {
    accounts: [],
    lessons: [],
    payees: [],
    rules: [],
    categories: [],
  });
const shown = (text: string, corrections: Correction[]) =>
  itemsOf(text, corrections).map(({ entry }) => entry);

function correct(text: string, edit: (entry: CapturedEntry) => Edit): Correction[] {
  const [item] = itemsOf(text, []);
  return withEdit(entriesOf(text), [], item!, edit(item!.entry));
}

test('a removal outlives more typing, and takes only one of two equal entries', () => {
  const removed = correct('bus 2', () => 'removed');
  expect(shown('bus 2, bus 2, tea 3', removed)).toMatchObject([{ note: 'Bus' }, { note: 'Tea' }]);
  expect(shown('bus 2, tea 3 yesterday', removed)).toMatchObject([{ note: 'Tea' }]);
  expect(shown('bus 3', removed)).toHaveLength(1);
});

test('a correction survives an edit elsewhere, and gives way only to newer words for its field', () => {
  const corrections = correct('lunch 12', (entry) => ({
    edited: { ...entry, amount: '13', categoryId: 'work' } as CapturedEntry,
  }));
  expect(shown('tea 3, lunch 12 and uber 18 yesterday', corrections)).toMatchObject([
    { amount: '3', categoryId: null },
    { amount: '13', categoryId: 'work', day: '2027-01-05' },
    { amount: '18', categoryId: null },
  ]);
  expect(shown('lunch with Ana 14', corrections)).toMatchObject([
    { amount: '14', categoryId: 'work' },
  ]);
  expect(shown('taxi 12', corrections)).toMatchObject([{ amount: '12', categoryId: null }]);
});

test('an entry changed to another kind stays so while the line grows', () => {
  const corrections = correct('bus 42', () => ({
    instead: offersFor('bus 42', CONTEXT).get('task')!,
  }));
  expect(shown('bus 42, tea 3', corrections)).toMatchObject([
    { kind: 'task', title: 'Bus 42' },
    { kind: 'expense' },
  ]);
});

test('a line that gives no entry is offered as a task, an expense or a new habit', () => {
  expect(entriesOf('buy milk')).toEqual([]);
  expect([...offersFor('buy milk', CONTEXT).values()]).toMatchObject([
    { kind: 'task', title: 'buy milk' },
    { kind: 'expense', amount: '' },
    { kind: 'new-habit', name: 'buy milk', isDone: false },
  ]);
  expect(offersFor('did my juggling', CONTEXT).get('new-habit')).toMatchObject({
    name: 'juggling',
    isDone: true,
  });
});

test('a slip is never a tick, and can take back the one of its day', () => {
  expect(entriesOf('smoked today')).toEqual([]);
  expect(offersFor('smoked today', CONTEXT).get('slip')).toMatchObject({
    habitId: 'smoke',
    quantity: 0,
  });
});

test('a transfer names the accounts that it lacks, and never takes Cash for one of them', () => {
  expect(shown('withdrew 50', [])).toMatchObject([{ accountId: null, missingAccounts: ['bank'] }]);
  expect(shown('moved 200 from checking to savings', [])).toMatchObject([
    { kind: 'transfer', accountId: null, missingAccounts: ['bank', 'savings'] },
  ]);
});

test.each([
  ['en', 'smoked today', { habitId: 'smoke', quantity: null }],
  ['en', 'smoked 3 cigarettes yesterday', { habitId: 'smoke', quantity: 3, day: '2027-01-05' }],
  ['en', 'didn’t smoke today', { habitId: 'smoke', quantity: 0 }],
  ['en', 'had 2 coffees', { habitId: 'coffee', quantity: 2 }],
  ['en', 'coffee 4', { kind: 'expense', amount: '4' }],
  ['es', 'hoy fumé', { habitId: 'smoke', quantity: null }],
])('with limit habits, in %s, “%s” is %o', (language, text, entry) => {
  const habits = [
    { id: 'smoke', name: language === 'en' ? 'No smoking' : 'No fumar', isLimit: true },
    { id: 'coffee', name: 'Coffee', isLimit: true },
  ];
  expect(parseLine(text, { ...CONTEXT, language, habits }).entries).toMatchObject([entry]);
});
