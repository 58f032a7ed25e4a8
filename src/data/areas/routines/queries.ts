import { habitsOn, type HabitStatus } from '@/data/areas/habits/queries';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import {
  isHabitStepDone,
  isRoutineDay,
  standingChecks,
  type StepKind,
} from '@/domain/routines/steps';

export interface RunStep {
  id: string;
  kind: StepKind;
  refId: string | null;
  title: string;
  done: boolean;
  /**
   * False for a habit that asks for nothing today or ticks itself once the day is over, and for a
   * repeating task whose day has not come.
   */
  expected: boolean;
  habit: HabitStatus | null;
  /** What checking this step added to its habit. */
  added: number | null;
}

export interface RoutineRun {
  routine: Row<'routines'>;
  /** Today is one of its days. It can be run on the others too. */
  isDue: boolean;
  steps: RunStep[];
  done: number;
  total: number;
}

interface StepTask {
  id: string;
  title: string;
  done: number;
  ahead: number;
}

/** The tasks that are steps, without the one-off ones finished before today. */
function stepTasks(db: Reader): Promise<StepTask[]> {
  return db.all<StepTask>(
    `select id, title, repeat is not null and due_day > ? as ahead,
       completed_on is not null or (due_day > ? and exists (
         select 1 from tasks finished where finished.series_id = tasks.id
         and finished.deleted_at is null and finished.completed_on = ?)) as done
     from tasks
     where deleted_at is null and (completed_on is null or completed_on >= ?)
       and id in (select ref_id from routine_steps where kind = 'task' and deleted_at is null)`,
    [db.today, db.today, db.today, db.today],
  );
}

export function listRoutines(db: Reader): Promise<Row<'routines'>[]> {
  return db.rows('routines', { orderBy: 'position, created_at' });
}

/** Today's run of each routine. Steps whose habit or task is gone, or is now a limit, are left out. */
export async function routineRuns(db: Reader): Promise<RoutineRun[]> {
  const routines = await listRoutines(db);
  if (routines.length === 0) {
    return [];
  }
  const [rows, checks, habits, tasks] = await Promise.all([
    db.rows('routine_steps', { orderBy: 'position, id' }),
    db.rows('routine_checks', { where: 'day = ?', args: [db.today], orderBy: 'updated_at desc' }),
    habitsOn(db),
    stepTasks(db),
  ]);

  const refIds = new Map(rows.map(({ id, refId }) => [id, refId]));

  function toStep({ id, kind, refId, title }: Row<'routine_steps'>): RunStep[] {
    const step = {
      id,
      kind,
      refId,
      title: title ?? '',
      done: checks.some(({ stepId }) => stepId === id),
      expected: true,
      habit: null,
      added: null,
    };
    if (kind === 'task') {
      const task = tasks.find((candidate) => candidate.id === refId);
      return task ? [{ ...step, title: task.title, done: !!task.done, expected: !task.ahead }] : [];
    }
    const habit = habits.find((candidate) => candidate.habit.id === refId);
    if (kind === 'habit' && habit && !habit.habit.isLimit) {
      const ofHabit = checks.filter(({ stepId }) => refIds.get(stepId) === refId);
      const check = standingChecks(ofHabit, habit.total).find(({ stepId }) => stepId === id);
      const done = isHabitStepDone({
        ...habit,
        daily: habit.frequency === 'daily',
        checked: !!check,
      });
      const { name, link } = habit.habit;
      const expected = habit.due && link !== 'noSpend';
      return [{ ...step, title: name, done, expected, habit, added: check?.quantity ?? null }];
    }
    return kind === 'plain' ? [step] : [];
  }

  return routines.map((routine) => {
    const steps = rows.filter(({ routineId }) => routineId === routine.id).flatMap(toStep);
    return {
      routine,
      isDue: isRoutineDay(routine.weekdays, db.today),
      steps,
      done: steps.filter(({ done }) => done).length,
      total: steps.filter(({ done, expected }) => done || expected).length,
    };
  });
}

export async function routineRun(db: Reader, id: string): Promise<RoutineRun | null> {
  return (await routineRuns(db)).find(({ routine }) => routine.id === id) ?? null;
}
