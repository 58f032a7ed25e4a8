import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { listProjects } from '@/data/areas/tasks/projects';
import { projectTasks } from '@/data/areas/tasks/queries';
import { sectionsOf } from '@/data/areas/tasks/sections';
import { subtasksOf } from '@/data/areas/tasks/series';
import { useLive } from '@/data/engine/live/live';
import { reorder } from '@/data/engine/store/positions';
import type { Reader } from '@/data/engine/store/reader';
import { useText } from '@/i18n';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../shared/navigation';
import { type OrderItem, StoredOrder } from '../shared/order-list';
import { useAction } from '../shared/use-action';

const LISTS = ['tasks', 'subtasks', 'sections', 'projects'] as const;
const MOST_TASKS = 500;

/** `id` is the subtasks' parent, or the project. Tasks without one are the inbox. */
async function orderItems(
  db: Reader,
  list: (typeof LISTS)[number],
  id: string,
  section: string,
): Promise<OrderItem[]> {
  if (list === 'projects' || list === 'sections') {
    const named = list === 'projects' ? await listProjects(db) : await sectionsOf(db, id);
    return named.map((record) => ({ key: record.id, title: record.name }));
  }
  const tasks =
    list === 'subtasks'
      ? await subtasksOf(db, id)
      : (await projectTasks(db, id || null, MOST_TASKS)).entries.filter(
          ({ completedOn, sectionId }) => !completedOn && (sectionId ?? '') === section,
        );
  return tasks.map((task) => ({ key: task.id, title: task.title }));
}

export function TaskOrderScreen(): ReactNode {
  const { t } = useText();
  const {
    of,
    id = '',
    section = '',
  } = useLocalSearchParams<Partial<Record<'of' | 'id' | 'section', string>>>();
  const list = LISTS.find((name) => name === of) ?? 'tasks';
  const stored = useLive(orderItems, list, id, section);
  const { run } = useAction(reorder);
  const table = list === 'subtasks' ? 'tasks' : list;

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
