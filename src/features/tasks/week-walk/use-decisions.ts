import { useState } from 'react';

import { planTask } from '@/data/areas/tasks/actions';
import type { TaskEntry } from '@/data/areas/tasks/entries';
import {
  deleteTasks,
  finishTasks,
  rescheduleTasks,
  skipOccurrence,
  undateTasks,
} from '@/data/areas/tasks/picked';
import { useAppContext } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { firstDayOf } from '@/domain/tasks/order';
import { useText } from '@/i18n';
import { ignoreSecondTap } from '@/ui/controls/second-tap';

import { type ActionOutcome, useAction } from '../../shared/use-action';
import type { NoteStep } from '../planner/use-last-step';

export type Decision = Day | 'done' | 'someday' | 'skip' | 'delete' | 'pass';

interface Decisions {
  /** The ids of the tasks that were left as they were. */
  passed: string[];
  /** Of those that lost their date here, and so are not asked about among the undated. */
  shelved: string[];
  decide: (task: TaskEntry, decision: Decision) => void;
}

export function useDecisions(note: NoteStep): Decisions {
  const { t, format } = useText();
  const { today } = useAppContext();
  const [passed, setPassed] = useState<string[]>([]);
  const [shelved, setShelved] = useState<string[]>([]);
  const reschedule = useAction(rescheduleTasks);
  const plan = useAction(planTask);
  const finish = useAction(finishTasks);
  const undate = useAction(undateTasks);
  const skip = useAction(skipOccurrence);
  const remove = useAction(deleteTasks);

  function carryOut(
    task: TaskEntry,
    decision: Exclude<Decision, 'pass'>,
  ): [words: string, Promise<ActionOutcome<unknown>>] {
    const keys = [task.key];
    switch (decision) {
      case 'done':
        return [t('common.done'), finish.run(keys)];
      case 'someday':
        setShelved([...shelved, task.id]);
        return [t('ui.date.none'), undate.run(keys)];
      case 'skip':
        return [t('tasks.walk.skipped'), skip.run(task.key)];
      case 'delete':
        return [t('tasks.deleted'), remove.run(keys, 'one')];
      default:
        return [
          format.capitalize(format.relativeDay(decision, today)),
          // A task without a date is given a plan, not a deadline.
          firstDayOf(task) ? reschedule.run(keys, decision) : plan.run(task.id, decision),
        ];
    }
  }

  async function decide(task: TaskEntry, decision: Decision): Promise<void> {
    // The next task comes up in the same place.
    ignoreSecondTap();
    if (decision === 'pass') {
      setPassed([...passed, task.id]);
      return;
    }
    const [words, running] = carryOut(task, decision);
    const outcome = await running;
    if (outcome.ok) {
      note(`${words}: ${task.title}`, outcome);
    }
  }

  return { passed, shelved, decide };
}
