import type { Href } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import Repeat from 'lucide-react-native/icons/repeat';
import Rows from 'lucide-react-native/icons/rows-3';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';

import type { Matches, MatchGroup } from '@/data/areas/search/everything';
import type { NamedKind } from '@/data/areas/search/names';
import type { Day } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';
import { directionOf } from '@/domain/money/transactions';
import { firstDayOf } from '@/domain/tasks/order';
import { joinParts } from '@/domain/text';
import type { Wording } from '@/i18n';
import type { IconSource } from '@/ui/content/icon';
import type { Tone } from '@/ui/theme/tokens';

import { AREA_LOOKS } from '../shared/area-looks';

export interface ResultRow {
  title: string;
  subtitle: string;
  icon: IconSource;
  tone: Tone;
  value?: string;
  href: Href;
}

/** How each kind looks unless the record has a look of its own, and the page that shows it. */
const KINDS: Record<NamedKind, { icon: IconSource; tone: Tone; page: string }> = {
  account: { icon: Landmark, tone: 'money', page: '/account?id=' },
  payee: { icon: Store, tone: 'money', page: '/payee?id=' },
  repeat: { icon: Repeat, tone: 'money', page: '/repeat-form?id=' },
  person: { icon: User, tone: 'money', page: '/person?id=' },
  tag: { icon: Hash, tone: 'xp', page: '/tag?id=' },
  goal: { ...AREA_LOOKS.money, page: '/goal?id=' },
  category: { ...AREA_LOOKS.money, page: '/transactions?categoryId=' },
  project: { icon: Folder, tone: 'tasks', page: '/project?id=' },
  section: { icon: Rows, tone: 'tasks', page: '/project?id=' },
  habit: { ...AREA_LOOKS.habits, page: '/habit?id=' },
  routine: { ...AREA_LOOKS.habits, page: '/routine?id=' },
  programme: { ...AREA_LOOKS.workouts, page: '/programme?id=' },
  template: { ...AREA_LOOKS.workouts, page: '/workout-template-form?id=' },
  exercise: { ...AREA_LOOKS.workouts, page: '/exercise?id=' },
};

export function resultRows(
  matches: Matches,
  { t, format }: Wording,
  today: Day,
): Record<MatchGroup, ResultRow[]> {
  const dayWords = (day: Day | null): string | null =>
    day && format.capitalize(format.relativeDay(day, today));
  return {
    names: matches.names.map(({ kind, id, name, icon, color, archived }) => ({
      title: name,
      subtitle: joinParts(t(`search.kinds.${kind}`), archived && t('search.archived')),
      icon: icon ?? KINDS[kind].icon,
      tone: color ?? KINDS[kind].tone,
      href: KINDS[kind].page + encodeURIComponent(id),
    })),
    transactions: matches.transactions.map(
      ({ id, type, day, amount, currency, accountId, paidById, names }) => {
        const [title = '', ...others] = names;
        const direction = type === 'transfer' || type === 'adjustment' ? 0 : directionOf(type);
        return {
          ...AREA_LOOKS.money,
          title,
          subtitle: joinParts(dayWords(day), ...others),
          value: format.money(minor(amount * (direction || 1)), currency, {
            signed: direction !== 0,
          }),
          href:
            type === 'adjustment'
              ? {
                  pathname: paidById ? '/person' : '/account',
                  params: { id: paidById ?? accountId },
                }
              : { pathname: '/transaction-form', params: { id } },
        };
      },
    ),
    tasks: matches.tasks.map((task) => ({
      title: task.title,
      subtitle: joinParts(
        task.completedOn
          ? t('tasks.form.completedOn', { day: format.relativeDay(task.completedOn, today) })
          : dayWords(firstDayOf(task)),
        task.projectName,
        task.tagLine,
      ),
      icon: task.completedOn ? CircleCheck : Circle,
      tone: 'tasks',
      href: { pathname: '/task-form', params: { id: task.id } },
    })),
    notes: matches.notes.map(({ habitId, habitName, day, text }) => ({
      ...AREA_LOOKS.habits,
      title: habitName,
      subtitle: joinParts(dayWords(day), text),
      href: { pathname: '/habit', params: { id: habitId } },
    })),
    workouts: matches.workouts.map(({ id, name, day, exerciseNames }) => ({
      ...AREA_LOOKS.workouts,
      title: name ?? t('search.workout'),
      subtitle: joinParts(dayWords(day), exerciseNames.join(', ')),
      href: { pathname: '/workout', params: { id } },
    })),
  };
}
