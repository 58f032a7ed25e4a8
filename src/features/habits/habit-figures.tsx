import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { removePause } from '@/data/areas/habits/breaks';
import type { HabitDetails } from '@/data/areas/habits/details';
import { useText } from '@/i18n';
import { BarChart } from '@/ui/charts/bar-chart';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { space, type Tone } from '@/ui/theme/tokens';

import { useAction } from '../shared/use-action';
import { useSteadyRows } from '../shared/use-steady-rows';
import { HeatMap } from './heat-map';
import { amountText } from './wording';

const NO_FIGURE = '–';

function Figure({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactNode {
  return (
    <Column gap={2} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="heading" tone={tone} tabular>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </Column>
  );
}

export function HabitFigures({ details }: { details: HabitDetails }): ReactNode {
  const { t, format } = useText();
  const { habit, frequency, streak, bestStreak, daysSinceSlip, score } = details;
  // A bare number is taken for days.
  const length = (count: number): string =>
    frequency === 'daily' ? format.number(count) : t(`habits.periods.${frequency}`, { count });
  return (
    <Card>
      <Row wrap align="flex-start" style={styles.figures}>
        <Figure label={t('habits.page.current')} value={length(streak)} tone={habit.color} />
        <Figure label={t('habits.page.best')} value={length(bestStreak)} />
        {daysSinceSlip === null ? (
          <Figure
            label={t('habits.page.rate')}
            value={score.due > 0 ? format.percent(score.met / score.due) : NO_FIGURE}
          />
        ) : (
          <Figure label={t('habits.limit.sinceSlip')} value={format.number(daysSinceSlip)} />
        )}
      </Row>
    </Card>
  );
}

export function HabitHistory({ details }: { details: HabitDetails }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { habit, lifetime, start, months } = details;
  const amount = lifetime
    .map(({ total, unit }) =>
      unit === null ? t('habits.times', { count: total }) : amountText(wording, total, unit),
    )
    .join(' + ');
  const groups = months
    .filter(({ due }) => due > 0)
    .map(({ month, met, due }) => ({ label: format.month(month, 'short'), values: [met / due] }));
  return (
    <>
      <Card title={t('habits.page.history')}>
        <HeatMap habitId={habit.id} color={habit.color} />
        <Text variant="caption">
          {t('habits.page.lifetime', { amount, day: format.day(start) })}
        </Text>
      </Card>
      {groups.length > 1 && (
        <Card title={t('habits.page.byMonth')}>
          <BarChart
            label={t('habits.page.byMonth')}
            series={[{ label: t('habits.page.rate'), tone: habit.color }]}
            groups={groups}
            formatValue={format.percent}
            height={88}
          />
        </Card>
      )}
    </>
  );
}

export function HabitPauses({ details }: { details: HabitDetails }): ReactNode {
  const { t, format } = useText();
  const remove = useAction(removePause, { message: t('habits.pause.removed'), undo: true });
  const { rows, holdBriefly, hasLeft } = useSteadyRows(details.pauses, ({ id }) => id);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card rows title={t('habits.pause.list')}>
      {rows.map((pause) => {
        const { id, fromDay, toDay } = pause;
        const days = toDay
          ? format.range({ from: fromDay, to: toDay })
          : t('habits.pause.since', { day: format.day(fromDay, 'short') });
        const button = (
          <IconButton
            icon={X}
            variant="ghost"
            label={t('habits.pause.remove', { days })}
            disabled={hasLeft(pause)}
            onPress={() => {
              holdBriefly(pause);
              void remove.run(id);
            }}
          />
        );
        return <ListRow key={id} title={days} trailing={!details.habit.archived && button} />;
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { rowGap: space.sm }, figure: { flexGrow: 1 } });
