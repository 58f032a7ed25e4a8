import fc from 'fast-check';
import { expect, test } from 'vitest';

import { stillHeld, withHeldRows } from './held-rows';

const keyOf = (row) => row[0];

test('a held row keeps its place and takes its new state, and a newcomer goes below it', () => {
  const held = [{ key: 'b', row: 'b?', above: ['a'] }];
  expect(withHeldRows(['a', 'n', 'c', 'b!'], held, keyOf)).toEqual(['a', 'b!', 'n', 'c']);
  expect(withHeldRows(['a', 'c'], held, keyOf)).toEqual(['a', 'b?', 'c']);
});

test('in whatever order rows are held and leave the list, none moves', () => {
  const all = ['a', 'b', 'c', 'd', 'e', 'f'];
  fc.assert(
    fc.property(fc.shuffledSubarray(all), (tapped) => {
      const held = tapped.map((key) => ({ key, row: key, above: all.slice(0, all.indexOf(key)) }));
      const live = all.filter((key) => !tapped.includes(key));
      expect(withHeldRows(live, held, keyOf)).toEqual(all);
    }),
    { seed: 1 },
  );
});

test('a row that left and came back is no longer held', () => {
  const held = stillHeld([{ key: 'a', row: 'a', above: [] }], new Set('a'));
  expect(stillHeld(held, new Set())).toHaveLength(1);
  expect(stillHeld(stillHeld(held, new Set()), new Set('a'))).toEqual([]);
});
