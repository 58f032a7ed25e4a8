import fc from 'fast-check';
import { expect, test } from 'vitest';

import { loadBar, USUAL_RACKS } from './plates';
import { rampTo } from './warm-ups';

test('102.5 kg on a 20 kg bar is 25, 15 and 1.25 a side', () => {
  expect(loadBar(102.5, USUAL_RACKS.kg)).toEqual({ side: [25, 15, 1.25], total: 102.5 });
});

test('a weight under the bar leaves it empty', () => {
  expect(loadBar(15, USUAL_RACKS.kg)).toEqual({ side: [], total: 20 });
});

test('no choice of the user’s plates comes closer, or as close with fewer', () => {
  const plate = fc.record({ weight: fc.constantFrom(20, 15, 10, 4, 2.5, 0.5), pairs: fc.nat(2) });
  const racks = fc.uniqueArray(plate, { selector: ({ weight }) => weight });
  fc.assert(
    fc.property(racks, fc.integer({ min: 20, max: 160 }), (plates, wanted) => {
      const choices = plates
        .flatMap(({ weight, pairs }) => Array(pairs).fill(weight))
        .reduce(
          (all, weight) =>
            all.flatMap(([sum, count]) => [
              [sum, count],
              [sum + 2 * weight, count + 1],
            ]),
          [[20, 0]],
        )
        .filter(([sum]) => sum <= wanted)
        .toSorted((one, other) => other[0] - one[0] || one[1] - other[1]);
      const { side, total } = loadBar(wanted, { bar: 20, plates });
      expect([total, side.length]).toEqual(choices[0]);
    }),
    { seed: 1 },
  );
});

test('warm-ups climb to the working weight in loads that the bar can take', () => {
  const weights = (working, rack) => rampTo(working, 'kg', rack).map(({ weight }) => weight);
  expect(weights(100, USUAL_RACKS.kg)).toEqual([40, 60, 80]);
  expect(weights(30, USUAL_RACKS.kg)).toEqual([20, 22.5]);
  expect(weights(20, USUAL_RACKS.kg)).toEqual([]);
  expect(weights(14, null)).toEqual([5, 7.5, 10]);
});
