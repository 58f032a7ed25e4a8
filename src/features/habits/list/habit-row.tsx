import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HabitSummary } from '@/data/areas/habits/queries';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Divider } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { radius, space, TARGET } from '@/ui/theme/tokens';

import type { Ticking } from '../day/use-ticking';
import { openHabit } from '../shared/navigation';
import { StreakBadge } from '../shared/streak-badge';
import { progressText, restingText } from '../shared/wording';
import { WeekStrip } from './week-strip';

export const HabitRow = memo(function HabitRow({
  summary,
  ...ticking
}: Pick<Ticking, 'pressDay' | 'openDay'> & { summary: HabitSummary }): ReactNode {
  const wording = useText();
  const { habit } = summary;
  const note = restingText(wording, summary) ?? progressText(wording, summary);
  return (
    <View testID="habit">
      <Divider />
      <Touchable onPress={() => openHabit(habit.id)} style={styles.heading}>
        <Icon icon={habit.icon} tone={habit.color} size={18} />
        <View style={styles.words}>
          <Text variant="strong">{habit.name}</Text>
          {note && <Text variant="caption">{note}</Text>}
        </View>
        <StreakBadge summary={summary} />
      </Touchable>
      <WeekStrip summary={summary} {...ticking} />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: TARGET,
    paddingTop: space.sm,
    borderRadius: radius.small,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
