import { createURL } from 'expo-linking';

import type { WidgetDay } from '@/data/areas/widgets/days';
import type { ThemeChoice } from '@/domain/appearance';
import { addDays, type Day } from '@/domain/calendar/days';
import { joinParts } from '@/domain/text';
import type { WidgetColors, WidgetPage } from '@/domain/widgets/page';
import { currentText } from '@/i18n';
import { DARK, LIGHT } from '@/ui/theme/palettes';

export interface WidgetLook {
  today: Day;
  theme: ThemeChoice;
  /** With the app lock on, a widget only counts what is left. */
  isDiscreet: boolean;
}

function colorsIn(scheme: 'light' | 'dark', choice: ThemeChoice): WidgetColors {
  const { colors } = (choice === 'system' ? scheme : choice) === 'light' ? LIGHT : DARK;
  const { card, text, muted, money, danger, habits, tasks, xp } = colors;
  return { background: card, text, muted, money, danger, habit: habits, task: tasks, add: xp };
}

function emptyPage(day: Day, theme: ThemeChoice): WidgetPage {
  const { t } = currentText();
  return {
    day,
    heading: t('phone.widget.name'),
    rows: [],
    note: t('phone.widget.open'),
    add: { label: t('capture.field'), link: createURL('capture') },
    colors: { light: colorsIn('light', theme), dark: colorsIn('dark', theme) },
  };
}

function pageFor(
  { day, safe, rows, habitsLeft, tasksLeft }: WidgetDay,
  { theme, isDiscreet }: WidgetLook,
): WidgetPage {
  const { t, format } = currentText();
  const left = joinParts(
    habitsLeft > 0 ? t('phone.widget.habits', { count: habitsLeft }) : null,
    tasksLeft > 0 ? t('phone.widget.tasks', { count: tasksLeft }) : null,
  );
  const page = {
    ...emptyPage(day, theme),
    heading: format.capitalize(format.day(day, 'weekday')),
    note: left || t('phone.widget.nothing'),
  };
  if (isDiscreet) {
    return page;
  }
  return {
    ...page,
    rows: rows.map((row) => ({
      ...row,
      link: createURL(row.kind === 'habit' ? 'habit' : 'task-form', {
        queryParams: { id: row.subjectId },
      }),
    })),
    ...(safe && {
      safe: {
        name: t('ahead.safe'),
        amount: format.money(safe.total.amount, safe.total.currency),
        daily: t('budgets.perDay', { amount: format.money(safe.daily, safe.total.currency) }),
        tone: safe.total.amount < 0 ? 'danger' : 'money',
      },
    }),
  };
}

/** The last page asks for the app to be opened, so that no old figure stays on show. */
export function widgetPages(days: WidgetDay[], look: WidgetLook): WidgetPage[] {
  const after = addDays(look.today, days.length);
  return [...days.map((day) => pageFor(day, look)), emptyPage(after, look.theme)];
}
