import * as v from 'valibot';

import { habitOn } from '@/data/areas/habits/details';
import { tickHabit } from '@/data/areas/habits/ticks';
import { completeTaskFor } from '@/data/areas/tasks/completion';
import type { Change } from '@/data/engine/store/change';
import type { Local } from '@/data/engine/store/reader';
import type { Subject } from '@/domain/reminders/plan';

/** A week of a widget's ticks may arrive at once. */
const ANSWERS_KEPT = 200;
/** The system can deliver one press twice: as an event, and as what launched the app. */
const ANSWERED: Local<string[]> = {
  key: 'reminders.answered',
  rule: v.fallback(v.array(v.string()), []),
};

/** `gone` if there was nothing left to do; `needsAmount` if only the user can say how much. */
export type DoneResult = 'habit' | 'task' | 'gone' | 'needsAmount';

async function finishHabit(change: Change, { subjectId, day }: Subject): Promise<DoneResult> {
  const status = await habitOn(change, subjectId, day);
  if (!status || status.met) {
    return 'gone';
  }
  if (status.habit.unit !== null && status.habit.step === null && status.frequency !== 'daily') {
    return 'needsAmount';
  }
  await tickHabit(change, subjectId, day);
  return 'habit';
}

async function finishTask(change: Change, { subjectId, day }: Subject): Promise<DoneResult> {
  const task = await change.find('tasks', subjectId);
  // A repeating task that has moved past the reminder's day is a later occurrence.
  if (!task || task.completedOn || (task.repeat && (task.dueDay ?? day) > day)) {
    return 'gone';
  }
  await completeTaskFor(change, subjectId, day);
  return 'task';
}

/** Done on a reminder or a widget: finishes the task, or ticks the habit once on the subject's own day. */
export async function markReminderDone(
  change: Change,
  reminderId: string,
  subject: Subject,
): Promise<DoneResult> {
  const answered = await change.getLocal(ANSWERED);
  // A notification that repeats has the same id every day.
  const answer = `${reminderId} ${subject.day}`;
  if (answered.includes(answer)) {
    return 'gone';
  }
  await change.setLocal(ANSWERED, [answer, ...answered].slice(0, ANSWERS_KEPT));
  return (subject.kind === 'task' ? finishTask : finishHabit)(change, subject);
}
