import ListChecks from 'lucide-react-native/icons/list-checks';

import type { Format, Reading } from '@/domain/importing/reading';
import type { Wording } from '@/i18n';

type Area = Reading['area'];

export const AREAS: Record<Format, Area> = {
  bank: 'money',
  ofx: 'money',
  qif: 'money',
  ynab: 'money',
  splitwise: 'money',
  loop: 'habits',
  todoist: 'tasks',
  strong: 'workouts',
  hevy: 'workouts',
};

export const AREA_ICONS = {
  money: 'landmark',
  habits: 'flame',
  tasks: ListChecks,
  workouts: 'dumbbell',
} as const;

/** The values for a text with a plural and a grouped number. */
export function counted({ format }: Wording, count: number): { count: number; number: string } {
  return { count, number: format.number(count) };
}

export function countOf(wording: Wording, things: Area | 'sets' | 'days', count: number): string {
  return wording.t(`importing.counts.${things}`, counted(wording, count));
}
