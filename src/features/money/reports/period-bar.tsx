import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { dayParts, FIRST_DAY } from '@/domain/calendar/days';
import { namingDayOf } from '@/domain/money/months';
import { NAMED_PERIODS, type Period, rangeOf } from '@/domain/money/worth/periods';
import { firstVisibleDay } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { showMenu } from '@/ui/overlays/overlays';
import { space } from '@/ui/theme/tokens';

import { openPaywall } from '../../shared/navigation';
import { DatesSheet } from '../list/filter-sheets';

/** Steps through months, and offers the longer periods. Those beyond the plan open the paywall. */
export function PeriodBar({
  period,
  offersMonth,
  onChange,
}: {
  period: Period;
  offersMonth: boolean;
  onChange: (period: Period) => void;
}): ReactNode {
  const { t, format } = useText();
  const { today, plan, settings } = useAppContext();
  const [choosingDates, setChoosingDates] = useState(false);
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

  function step(offset: number): void {
    const next: Period = { kind: 'month', offset };
    if (rangeOf(next, today, settings.monthStartDay).to < firstDay) {
      openPaywall('historyDays');
    } else {
      onChange(next);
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
        offersMonth && offer(t('money.filters.thisMonth'), false, () => step(0)),
        ...NAMED_PERIODS.map((kind) =>
          offer(
            nameOf({ kind }),
            rangeOf({ kind }, today, settings.monthStartDay).from < firstDay,
            () => onChange({ kind }),
          ),
        ),
        offer(t('worth.reports.periods.custom'), plan === 'free', () => setChoosingDates(true)),
      ],
    });
  }

  // A month's name alone would mislead where it starts on payday, or the plan hides its first days.
  const start = range.from < firstDay && firstDay <= range.to ? firstDay : range.from;
  const isPartial = period.kind === 'month' && dayParts(start).dayOfMonth > 1;

  return (
    <Column gap={space.xs}>
      <Row>
        {period.kind === 'month' && (
          <IconButton
            icon={ChevronLeft}
            label={t('worth.reports.previous')}
            onPress={() => step(period.offset - 1)}
          />
        )}
        <Button
          small
          grow
          variant="secondary"
          testID="report-period"
          icon={CalendarRange}
          label={nameOf(period)}
          onPress={openMenu}
        />
        {period.kind === 'month' && (
          <IconButton
            icon={ChevronRight}
            label={t('worth.reports.next')}
            disabled={period.offset >= 0}
            onPress={() => step(period.offset + 1)}
          />
        )}
        {choosingDates && (
          <DatesSheet
            filter={{ from: range.from === FIRST_DAY ? undefined : range.from, to: range.to }}
            onChange={(patch) => {
              const { from = FIRST_DAY, to = today } = { ...range, ...patch };
              onChange({ kind: 'custom', range: { from, to } });
            }}
            onClose={() => setChoosingDates(false)}
          />
        )}
      </Row>
      {isPartial && (
        <Text variant="caption" align="center" testID="report-days">
          {format.range({ from: start, to: range.to })}
        </Text>
      )}
    </Column>
  );
}
