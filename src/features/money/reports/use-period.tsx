import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';

import { firstTransactionDay } from '@/data/areas/money/sums/balances';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { dayParts, type DayRange, FIRST_DAY } from '@/domain/calendar/days';
import { namingDayOf } from '@/domain/money/months';
import { NAMED_PERIODS, type Period, rangeOf } from '@/domain/money/worth/periods';
import { firstVisibleDay } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { showMenu } from '@/ui/overlays/overlays';

import { openPaywall } from '../../shared/navigation';
import { DatesSheet } from '../list/filter-sheets';

export interface PeriodChoice {
  period: Period;
  range: DayRange;
  name: string;
  /** A month's days, where its name would mislead: it starts on payday, or the plan hides its start. */
  days: string | null;
  /** Whether the plan hides records that the period reaches. */
  isCut: boolean;
  /** Counted from the current one. A month beyond the plan opens the paywall. */
  showMonth: (offset: number) => void;
  openMenu: () => void;
  /** The sheet that the menu may open. */
  sheet: ReactNode;
}

/** What a report covers, and the ways to change it. */
export function usePeriod(first: Period, offersMonth = true): PeriodChoice {
  const { t, format } = useText();
  const { today, plan, settings } = useAppContext();
  const [period, setPeriod] = useState(first);
  const [choosingDates, setChoosingDates] = useState(false);
  const firstRecord = useLive(firstTransactionDay);
  const range = rangeOf(period, today, settings.monthStartDay);
  const firstDay = firstVisibleDay(plan, today);

  function nameOf(shown: Period): string {
    if (shown.kind === 'month') {
      return format.capitalize(format.month(namingDayOf(range), 'year'));
    }
    if (shown.kind === 'custom') {
      return range.from === FIRST_DAY
        ? t('money.filters.until', { day: format.day(range.to) })
        : `${format.day(range.from)} – ${format.day(range.to)}`;
    }
    return t(`worth.reports.periods.${shown.kind}`);
  }

  function showMonth(offset: number): void {
    const next: Period = { kind: 'month', offset };
    if (rangeOf(next, today, settings.monthStartDay).to < firstDay) {
      openPaywall('historyDays');
    } else {
      setPeriod(next);
    }
  }

  function openMenu(): void {
    const offer = (label: string, locked: boolean, choose: () => void) =>
      locked
        ? {
            label: t('worth.reports.pro', { label }),
            icon: Lock,
            onPress: () => openPaywall('historyDays'),
          }
        : { label, icon: CalendarRange, onPress: choose };
    showMenu({
      title: t('worth.reports.period'),
      items: [
        offersMonth && offer(t('money.filters.thisMonth'), false, () => showMonth(0)),
        ...NAMED_PERIODS.map((kind) =>
          offer(
            nameOf({ kind }),
            rangeOf({ kind }, today, settings.monthStartDay).from < firstDay,
            () => setPeriod({ kind }),
          ),
        ),
        offer(t('worth.reports.periods.custom'), plan === 'free', () => setChoosingDates(true)),
      ],
    });
  }

  const sheet = choosingDates && (
    <DatesSheet
      filter={{ from: range.from === FIRST_DAY ? undefined : range.from, to: range.to }}
      onChange={(patch) => {
        const { from = FIRST_DAY, to = today } = { ...range, ...patch };
        setPeriod({ kind: 'custom', range: { from, to } });
      }}
      onClose={() => setChoosingDates(false)}
    />
  );
  const start = range.from < firstDay && firstDay <= range.to ? firstDay : range.from;
  const isPartial = period.kind === 'month' && dayParts(start).dayOfMonth > 1;
  return {
    period,
    range,
    name: nameOf(period),
    days: isPartial ? format.range({ from: start, to: range.to }) : null,
    isCut: range.from <= firstDay && (firstRecord ?? today) < firstDay,
    showMonth,
    openMenu,
    sheet,
  };
}
