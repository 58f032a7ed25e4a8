import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import Rows from 'lucide-react-native/icons/rows-3';

import type { Place, Places } from '@/data/areas/tasks/places';
import { MINUTES_A_DAY, PRIORITIES } from '@/domain/tasks/schedule';
import type { Translate, Wording } from '@/i18n';
import type { Option } from '@/ui/controls/segmented';
import type { Tone } from '@/ui/theme/tokens';

import { priorityTone } from './wording';

export function priorityOptions(t: Translate): (Option<number> & { tone: Tone })[] {
  return PRIORITIES.map((priority) => ({
    value: priority,
    label: t('tasks.priorityShort', { priority }),
    icon: Flag,
    tone: priorityTone(priority),
  }));
}

export const NO_PLACES: Places = { projects: [], sections: [] };

/** The inbox, and each project followed by its sections. A value is the id of either. */
export function placeOptions(
  t: Translate,
  { projects, sections }: Places,
): Option<string | null>[] {
  return [
    { value: null, label: t('tasks.views.inbox'), icon: Inbox, tone: 'muted' },
    ...projects.flatMap(({ id, name, color: tone }) => [
      { value: id, label: name, icon: Folder, tone },
      ...sections
        .filter(({ projectId }) => projectId === id)
        .map((section) => ({
          value: section.id,
          label: `${name} / ${section.name}`,
          icon: Rows,
          tone,
        })),
    ]),
  ];
}

export function placeOf({ sections }: Places, value: string | null): Place {
  const section = sections.find(({ id }) => id === value);
  return { projectId: section?.projectId ?? value, sectionId: section?.id ?? null };
}

export function placeValue({ projects, sections }: Places, place: Place): string | null {
  const section = sections.find(
    ({ id, projectId }) => id === place.sectionId && projectId === place.projectId,
  );
  return (section ?? projects.find(({ id }) => id === place.projectId))?.id ?? null;
}

export function placeName(t: Translate, places: Places, place: Place): string {
  const value = placeValue(places, place);
  return placeOptions(t, places).find((option) => option.value === value)?.label ?? '';
}

const DURATIONS = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 480];
const LEADS = [5, 15, 30, 60, 120, MINUTES_A_DAY, 2 * MINUTES_A_DAY, 7 * MINUTES_A_DAY];

/** The usual lengths, and the task's own if it was typed or imported. */
export function durationOptions(
  { t, format }: Wording,
  own: number | null,
): Option<number | null>[] {
  const all = [...new Set([...DURATIONS, ...(own ? [own] : [])])].sort((one, other) => one - other);
  return [
    { value: null, label: t('tasks.duration.none') },
    ...all.map((value) => ({ value, label: format.duration(value) })),
  ];
}

export function leadOptions({ t, format }: Wording): Option<number | null>[] {
  const lengthOf = (minutes: number): string =>
    minutes < MINUTES_A_DAY
      ? format.duration(minutes)
      : t('common.days', { count: minutes / MINUTES_A_DAY });
  return [
    { value: null, label: t('tasks.reminder.onTime') },
    ...LEADS.map((value) => ({
      value,
      label: t('tasks.reminder.before', { length: lengthOf(value) }),
    })),
  ];
}
