import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { habitDetails } from '@/data/areas/habits/details';
import type { HabitSummary } from '@/data/areas/habits/queries';
import { useLive } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { IconTile } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { radius, space, TARGET } from '@/ui/theme/tokens';

import { HeatMap } from './heat-map';
import { openHabit } from './navigation';
import { StreakBadge } from './streak-badge';
import type { Ticking } from './use-ticking';
import { WeekStrip } from './week-strip';
import { progressText, restingText, scheduleText } from './wording';

function BestStreak({ habitId }: { habitId: string }): ReactNode {
  const { t } = useText();
  const count = useLive(habitDetails, habitId)?.bestStreak;
  return count ? ` · ${t('habits.bestStreak', { count })}` : null;
}

interface HabitTileProps extends Pick<Ticking, 'pressDay' | 'openDay'> {
  summary: HabitSummary;
  /** The first habit also shows its recent months. */
  featured: boolean;
}

export const HabitTile = memo(function HabitTile({
  summary,
  featured,
  ...ticking
}: HabitTileProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { habit, streak, count, frequency } = summary;
  // The week's circles already show how far a plain weekly habit has come.
  const showsProgress =
    count > 0 && (frequency !== 'weekly' || habit.unit !== null || habit.isLimit);
  const detail =
    restingText(wording, summary) ??
    (habit.link ? t(`habits.linked.${habit.link}`) : null) ??
    (habit.reminderTime && t('habits.reminderAt', { time: format.time(habit.reminderTime) }));
  return (
    <Card gap={2} style={styles.card} testID="habit">
      <Touchable highlight onPress={() => openHabit(habit.id)} style={styles.header}>
        <IconTile icon={habit.icon} tone={habit.color} />
        <View style={styles.words}>
          <Text variant="strong">{habit.name}</Text>
          <Text variant="caption">
            {joinParts(
              (showsProgress && progressText(wording, summary)) || scheduleText(wording, summary),
              detail,
            )}
            {featured && !detail && <BestStreak habitId={habit.id} />}
          </Text>
        </View>
        <StreakBadge streak={streak} />
      </Touchable>
      <WeekStrip summary={summary} {...ticking} />
      {featured && (
        <View style={styles.map}>
          <HeatMap habitId={habit.id} color={habit.color} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 10, marginBottom: space.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    borderRadius: radius.small,
  },
  words: { flex: 1 },
  map: { paddingVertical: space.xs },
});
