import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { HabitDetails } from '@/data/areas/habits/details';
import { reminderTimes } from '@/domain/habits/reminders';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { IconTile } from '@/ui/content/icon';
import { Column, Divider, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { space, type Tone } from '@/ui/theme/tokens';

import { remindersText, scheduleText } from '../shared/wording';

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
  isMain?: boolean;
}

function Figure({ label, value, tone, isMain }: FigureProps): ReactNode {
  return (
    <Column gap={0} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="caption">{label}</Text>
      <Text variant={isMain ? 'display' : 'strong'} tone={tone} tabular>
        {value}
      </Text>
    </Column>
  );
}

/** The streak leads or, for a limit, the days since a slip. */
export function HabitFigures({ details }: { details: HabitDetails }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { habit, frequency, streak, bestStreak, daysSinceSlip, saved, strength } = details;
  const length = (count: number): string => t(`habits.periods.${frequency}`, { count });
  const current = { label: t('habits.page.current'), value: length(streak) };
  const main =
    daysSinceSlip === null
      ? current
      : { label: t('habits.limit.sinceSlip'), value: t('common.days', { count: daysSinceSlip }) };
  // A daily limit's streak leaves today out, and is otherwise the same number unless it was paused.
  const repeatsMain =
    daysSinceSlip === null || (frequency === 'daily' && Math.abs(daysSinceSlip - streak) <= 1);
  return (
    <Card leads={habit.color} gap={space.md}>
      <Row align="flex-start">
        <Figure {...main} isMain tone={habit.color} />
        <IconTile icon={habit.icon} tone={habit.color} size={48} />
      </Row>
      <Row wrap align="flex-start" gap={space.md} style={styles.figures}>
        {saved && (
          <Figure
            label={t('habits.cost.saved')}
            value={format.money(saved.amount, saved.currency)}
            tone="money"
          />
        )}
        {!repeatsMain && <Figure {...current} />}
        <Figure label={t('habits.page.strength')} value={format.percent(strength)} />
        <Figure label={t('habits.page.best')} value={length(bestStreak)} />
      </Row>
      <Divider />
      <Text variant="caption">
        {joinParts(
          scheduleText(wording, details),
          habit.link && t(`habits.linked.${habit.link}`),
          remindersText(wording, reminderTimes(habit)),
        )}
      </Text>
      {habit.note && <Text selectable>{habit.note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: space.sm },
  figure: { flexGrow: 1, flexShrink: 1 },
});
