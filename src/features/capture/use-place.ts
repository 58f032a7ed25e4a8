import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { sectionsOf } from '@/data/areas/tasks/sections';
import { useLive } from '@/data/engine/live/live';
import { isDay } from '@/domain/calendar/days';
import type { Named } from '@/domain/capture/entries';
import type { Place } from '@/domain/capture/place';
import { LIFE_AREAS } from '@/domain/home-layout';

import type { CapturePlace } from '../shared/bar-controls';

/** The tab or list whose bar opened Quick add. Null from Home and from a link. */
export function usePlace(projects: Named[]): Place | null {
  const { on, dueDay = '', projectId: wanted, sectionId } = useLocalSearchParams<CapturePlace>();
  const area = LIFE_AREAS.find((name) => name === on);
  const projectId = projects.find(({ id }) => id === wanted)?.id ?? null;
  const section = useLive(sectionsOf, projectId ?? '')?.find(({ id }) => id === sectionId);
  return useMemo(
    () => (area ? { area, dueDay: isDay(dueDay) ? dueDay : null, projectId, section } : null),
    [area, dueDay, projectId, section],
  );
}
