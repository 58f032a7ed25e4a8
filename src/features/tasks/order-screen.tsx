import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { listProjects } from '@/data/areas/tasks/projects';
import { projectTasks } from '@/data/areas/tasks/queries';
import { subtasksOf } from '@/data/areas/tasks/series';
import { useLive } from '@/data/engine/live/live';
import { reorder } from '@/data/engine/store/positions';
import type { Reader } from '@/data/engine/store/reader';
import { useText } from '@/i18n';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../shared/navigation';
import { type OrderItem, StoredOrder } from '../shared/order-list';
import { useAction } from '../shared/use-action';

const LISTS = ['tasks', 'subtasks', 'projects'] as const;
const MOST_TASKS = 500;

/** `id` is the subtasks' parent or the tasks' project. Tasks without one are the inbox. */
async function orderItems(
  db: Reader,
  list: (typeof LISTS)[number],
  id: string,
): Promise<OrderItem[]> {
  if (list === 'projects') {
    return (await listProjects(db)).map((project) => ({ key: project.id, title: project.name }));
  }
  const tasks =
    list === 'subtasks'
      ? await subtasksOf(db, id)
      : (await projectTasks(db, id || null, MOST_TASKS)).entries.filter(
          ({ completedOn }) => !completedOn,
        );
  return tasks.map((task) => ({ key: task.id, title: task.title }));
}

export function TaskOrderScreen(): ReactNode {
  const { t } = useText();
  const { of, id = '' } = useLocalSearchParams<{ of?: string; id?: string }>();
  const list = LISTS.find((name) => name === of) ?? 'tasks';
  const stored = useLive(orderItems, list, id);
  const { run } = useAction(reorder);
  const table = list === 'projects' ? 'projects' : 'tasks';

  return (
    <Screen
      title={t(`tasks.order.${list}`)}
      accent="tasks"
      scroll={false}
      onBack={() => goBack('/tasks')}
    >
      {stored && <StoredOrder stored={stored} save={(ids) => run(table, ids)} />}
    </Screen>
  );
}
