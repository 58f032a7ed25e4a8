import fc from 'fast-check';

import { addDays, type Day } from '@/domain/calendar/days';
import type { Repeat } from '@/domain/calendar/repeat';

import type { Hands, LifeStep } from './life';
import type { ModelTask, RuleName, TasksModel } from './tasks-model';

export const RULES: Record<RuleName, Repeat> = {
  daily: { unit: 'day', interval: 1 },
  weekly: { unit: 'week', interval: 1 },
  fridays: { unit: 'week', interval: 1, weekdays: [5] },
  monthly: { unit: 'month', interval: 1 },
  paydays: { unit: 'month', interval: 1, monthDays: [15, 31] },
};

const draws = fc.record({
  pick: fc.nat(50),
  offset: fc.integer({ min: -9, max: 25 }),
  isDated: fc.boolean(),
  rule: fc.constantFrom(null, ...(Object.keys(RULES) as RuleName[])),
  scope: fc.constantFrom('one' as const, 'all' as const),
  field: fc.constantFrom('title', 'note', 'priority'),
});

export type Draw = (typeof draws extends fc.Arbitrary<infer Value> ? Value : never) & { day: Day };
type Run = (hands: Hands, model: TasksModel, draw: Draw) => Promise<void>;

export function step(name: string, run: Run): fc.Arbitrary<LifeStep<TasksModel>> {
  return draws.map((draw) => ({
    title: `${name} ${JSON.stringify(draw)}`,
    run: (hands, model) => run(hands, model, { ...draw, day: addDays(hands.today, draw.offset) }),
  }));
}

/** A step about one of the tasks that it suits. */
export function taskStep(
  name: string,
  suits: (task: ModelTask) => unknown,
  run: (task: ModelTask, ...args: Parameters<Run>) => Promise<void>,
): fc.Arbitrary<LifeStep<TasksModel>> {
  return step(name, async (hands, model, draw) => {
    const tasks = model.tasks.filter(suits);
    const task = tasks[draw.pick % tasks.length];
    await (task && run(task, hands, model, draw));
  });
}

export const isOpen = ({ completedOn }: ModelTask): boolean => !completedOn;
export const isParent = ({ parentId }: ModelTask): boolean => !parentId;
export const keyOf = ({ id, of, round }: ModelTask): string => `${of?.id ?? id}.${round}`;
