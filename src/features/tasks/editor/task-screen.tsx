import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useLive } from '@/data/store/live';
import { taskDetails } from '@/data/tasks/queries';
import { isDay } from '@/domain/calendar/days';
import { useText } from '@/i18n';

import { GoneScreen } from '../gone-screen';
import { TaskForm } from './task-form';

export function NewTaskScreen(): ReactNode {
  const { dueDay = '', projectId = null } = useLocalSearchParams<{
    dueDay?: string;
    projectId?: string;
  }>();
  return <TaskForm initial={{ dueDay: isDay(dueDay) ? dueDay : null, projectId }} />;
}

export function TaskScreen(): ReactNode {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const live = useLive(taskDetails, id);
  // The form outlives its task, so that deleting does not flash a notice on the way out.
  const [details, setDetails] = useState(live);
  if (live && live !== details) {
    setDetails(live);
  }
  if (!details) {
    return live === null && <GoneScreen message={t('tasks.form.gone')} />;
  }
  return <TaskForm key={details.task.id} initial={details.task} saved={details} />;
}
