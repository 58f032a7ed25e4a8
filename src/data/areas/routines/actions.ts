import { tickHabit, untickHabit } from '@/data/areas/habits/ticks';
import { completeTaskFor, reopenTask } from '@/data/areas/tasks/completion';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { nextPosition } from '@/data/engine/store/positions';
import type { ColorName, IconName } from '@/domain/appearance';
import type { TimeOfDay, Weekday } from '@/domain/calendar/days';
import { changedFields } from '@/domain/changed-fields';
import { byId } from '@/domain/collections';
import { tidyWeekdays } from '@/domain/habits/schedule';
import { refuseField } from '@/domain/refusal';
import { MAX_STEPS, type StepKind } from '@/domain/routines/steps';

import { routineRun, type RunStep } from './queries';

export interface StepInput {
  /** Given for a step that the routine has already, so that today's check stays with it. */
  id?: string;
  kind: StepKind;
  refId?: string | null;
  title?: string | null;
}

export interface RoutineInput {
  name: string;
  icon: IconName;
  color: ColorName;
  weekdays?: Weekday[] | null;
  reminderTime?: TimeOfDay | null;
  steps: StepInput[];
}

function stepsOf(change: Change, routineId: string): Promise<Row<'routine_steps'>[]> {
  return change.rows('routine_steps', { where: 'routine_id = ?', args: [routineId] });
}

/** Only the steps in `seen` may go: not an archived habit's, nor one that another device has added. */
async function writeSteps(
  change: Change,
  routineId: string,
  steps: StepInput[],
  seen: StepInput[],
): Promise<void> {
  if (steps.length === 0) {
    refuseField('steps', { code: 'required' });
  }
  if (steps.length > MAX_STEPS) {
    refuseField('steps', { code: 'tooMany', params: { max: MAX_STEPS } });
  }
  const stored = byId(await stepsOf(change, routineId));
  for (const { id = '' } of seen.filter((step) => !steps.some((kept) => kept.id === step.id))) {
    if (stored.has(id)) {
      await change.remove('routine_steps', id);
    }
  }
  for (const [position, { id, kind, refId, title }] of steps.entries()) {
    if (id === undefined) {
      if (kind !== 'plain') {
        await change.get(kind === 'habit' ? 'habits' : 'tasks', refId ?? '', 'steps');
      }
      // Checking the step would log a slip.
      if (kind === 'habit' && (await change.get('habits', refId ?? '')).isLimit) {
        refuseField('steps', { code: 'invalid' });
      }
      const content = kind === 'plain' ? { title: title ?? '' } : { refId };
      change.insert('routine_steps', { routineId, kind, position, ...content });
    } else if (stored.has(id)) {
      await change.update('routine_steps', id, { position });
    }
  }
}

export async function createRoutine(
  change: Change,
  { name, icon, color, weekdays = null, reminderTime = null, steps }: RoutineInput,
): Promise<Row<'routines'>> {
  const position = await nextPosition(change, 'routines');
  const routine = change.insert('routines', {
    name,
    icon,
    color,
    weekdays: tidyWeekdays(weekdays),
    reminderTime,
    position,
  });
  await writeSteps(change, routine.id, steps, []);
  return routine;
}

/** Changes only what differs from the routine as the form `opened` it. */
export async function editRoutine(
  change: Change,
  id: string,
  opened: RoutineInput,
  input: RoutineInput,
): Promise<void> {
  const { name, icon, color, weekdays, reminderTime } = changedFields(opened, input);
  await change.update('routines', id, {
    name,
    icon,
    color,
    weekdays: weekdays && tidyWeekdays(weekdays),
    reminderTime,
  });
  const orderOf = ({ steps }: RoutineInput): string => steps.map((step) => step.id ?? '+').join();
  if (orderOf(input) !== orderOf(opened)) {
    await writeSteps(change, id, input.steps, opened.steps);
  }
}

export async function deleteRoutine(change: Change, id: string): Promise<void> {
  await change.remove('routines', id);
  for (const step of await stepsOf(change, id)) {
    change.discard('routine_steps', step);
  }
}

async function runStep(change: Change, stepId: string): Promise<RunStep> {
  const { routineId } = await change.get('routine_steps', stepId);
  const step = (await routineRun(change, routineId))?.steps.find(({ id }) => id === stepId);
  return step ?? refuseField('form', { code: 'missingRecord' });
}

/** A habit step writes the ordinary tick, and a task step finishes the task. */
export async function checkStep(change: Change, stepId: string): Promise<void> {
  const { today } = change;
  const { kind, refId, done, habit } = await runStep(change, stepId);
  if (done) {
    return;
  }
  if (kind === 'task' && refId) {
    await completeTaskFor(change, refId, change.today);
    return;
  }
  const tick = habit && (await tickHabit(change, habit.habit.id, today));
  const check = { stepId, day: today, quantity: tick?.quantity || null };
  await change.put('routine_checks', `${stepId}.${today}`, check);
}

/** Takes back what the step added, or one tick. An amount that was typed elsewhere is left alone. */
export async function uncheckStep(change: Change, stepId: string): Promise<void> {
  const { today } = change;
  const { kind, refId, done, habit, added } = await runStep(change, stepId);
  if (!done) {
    return;
  }
  const check = await change.find('routine_checks', `${stepId}.${today}`);
  if (check) {
    change.discard('routine_checks', check);
  }
  if (kind === 'task' && refId) {
    await reopenTask(change, refId);
  } else if (habit && (added !== null || habit.habit.unit === null)) {
    await untickHabit(change, habit.habit.id, today, habit.habit.unit === null ? null : added);
  }
}
