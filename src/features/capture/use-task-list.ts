import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { isDay } from '@/domain/calendar/days';
import type { Named } from '@/domain/capture/entries';
import type { TaskList } from '@/domain/capture/on-list';

import type { CapturePlace } from '../shared/bar-controls';

/** The list of tasks whose bar opened Quick add, if one did. */
export function useTaskList(projects: Named[]): TaskList | null {
  const { on, dueDay = '', projectId: wanted } = useLocalSearchParams<CapturePlace>();
  const projectId = projects.find(({ id }) => id === wanted)?.id ?? null;
  return useMemo(
    () => (on === 'tasks' ? { dueDay: isDay(dueDay) ? dueDay : null, projectId } : null),
    [on, dueDay, projectId],
  );
}
