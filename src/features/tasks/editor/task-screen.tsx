import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { taskDetails } from '@/data/areas/tasks/queries';
import { useLive } from '@/data/engine/live/live';
import { isDay } from '@/domain/calendar/days';

import { GoneScreen } from '../../shared/gone-screen';
import { TaskForm } from './task-form';

type Params = Partial<Record<'id' | 'dueDay' | 'projectId' | 'sectionId', string>>;

function EditTask({ id }: { id: string }): ReactNode {
  const live = useLive(taskDetails, id);
  // The form outlives its task, so that deleting does not flash a notice on the way out.
  const [details, setDetails] = useState(live);
  if (live && live !== details) {
    setDetails(live);
  }
  if (!details) {
    return <GoneScreen kind="task" loading={live === undefined} />;
  }
  return <TaskForm key={details.task.id} initial={details.task} saved={details} />;
}

/** Creates a task, for the day and place given, or edits the one with `id`. */
export function TaskFormScreen(): ReactNode {
  const { id, dueDay = '', projectId = null, sectionId = null } = useLocalSearchParams<Params>();
  return id ? (
    <EditTask id={id} />
  ) : (
    <TaskForm initial={{ dueDay: isDay(dueDay) ? dueDay : null, projectId, sectionId }} />
  );
}
