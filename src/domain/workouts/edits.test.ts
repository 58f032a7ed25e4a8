import { expect, test } from 'vitest';

import {
  changeSet,
  followersOf,
  keepEntries,
  newEntry,
  restAfter,
  withoutEmptySets,
} from './edits';

function threeSets() {
  const ids = ['entry', 'a', 'b', 'c'];
  return newEntry({ id: 'squat', measure: 'weight' }, null, 'kg', () => ids.shift()!);
}

test('typing fills the empty sets below and moves equal weights, but never a ticked or different set', () => {
  const entry = threeSets();
  expect(followersOf(entry, 'a', 'reps')).toEqual(['b', 'c']);
  const filled = { ...entry, sets: entry.sets.map((set) => ({ ...set, weight: 60, reps: 8 })) };
  expect(followersOf(filled, 'a', 'reps')).toEqual([]);
  expect(followersOf(changeSet(filled, 'c', { weight: 70 }), 'a', 'weight')).toEqual(['b']);
  expect(followersOf(changeSet(filled, 'b', { done: true }), 'a', 'weight')).toEqual([]);
});

test('there is no rest inside a superset or before a drop set', () => {
  const entry = changeSet(threeSets(), 'c', { kind: 'drop' });
  expect(['a', 'b', 'c'].map((id) => restAfter(entry, id))).toEqual([90, 0, 90]);
  expect(restAfter({ ...entry, supersetWithNext: true }, 'a')).toBe(0);
});

test('empty rows are not saved as sets', () => {
  expect(withoutEmptySets([changeSet(threeSets(), 'b', { reps: 0 })])[0]?.sets).toMatchObject([
    { id: 'b' },
  ]);
});

test('leaving out the end of a superset does not join what follows it', () => {
  const entries = ['a', 'b', 'c', 'd'].map((id) => ({
    ...threeSets(),
    id,
    supersetWithNext: id < 'c',
  }));
  const without = (ids: string) =>
    keepEntries(entries, ({ id }) => !ids.includes(id)).map((entry) => entry.supersetWithNext);
  expect(without('b')).toEqual([true, false, false]);
  expect(without('c')).toEqual([true, false, false]);
  expect(without('bc')).toEqual([false, false]);
});
