import { deepStrictEqual } from 'node:assert';

import fc from 'fast-check';

import {
  deleteMeasurement,
  editMeasurement,
  logMeasurement,
  readingsOf,
} from '@/data/areas/workouts/body';
import { addDays, type Day } from '@/domain/calendar/days';

import type { LifePart, LifeStep } from './life';

/** Kilograms by day. */
type Model = Record<Day, number>;

const steps = fc
  .tuple(
    fc.constantFrom('weigh', 'weigh', 'move', 'delete'),
    fc.nat(3),
    fc.nat(3),
    fc.integer({ min: 70, max: 90 }),
  )
  .map(([what, back, otherBack, value]): LifeStep<Model> => ({
    title: `${what} ${back} ${otherBack} ${value}`,
    async run({ act, today }, model) {
      const [day, otherDay] = [addDays(today, -back), addDays(today, -otherBack)];
      const weighed = model[day];
      if (what === 'weigh') {
        await act(logMeasurement, { day, value, unit: 'kg' });
        model[day] = value;
      } else if (weighed && what === 'move') {
        await act(editMeasurement, `weight.${day}`, { day: otherDay });
        delete model[day];
        model[otherDay] = weighed;
      } else if (weighed) {
        await act(deleteMeasurement, `weight.${day}`);
        delete model[day];
      }
    },
  }));

/** Weighings that are repeated, moved onto one another and deleted. */
export const BODY_PART: LifePart<Model> = {
  start: async () => ({}),
  steps,
  async expectFigures(read, model) {
    const readings = await read(readingsOf, 'weight');
    deepStrictEqual(Object.fromEntries(readings.map(({ day, value }) => [day, value])), model);
  },
};
