import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { HabitDetails } from '@/data/areas/habits/details';
import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { LineChart } from '@/ui/charts/line-chart';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { themedStyles, useColor } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

const BAR_HEIGHT = 64;
/** With less than two weeks behind it, a weekday's share is only what happened once. */
const FEWEST_DAYS = 2;

function WeekdayPattern({
  details: { habit, weekdayPattern },
}: {
  details: HabitDetails;
}): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const backgroundColor = useColor(habit.color);
  const first = useAppContext().settings.weekStart === 'sunday' ? -1 : 0;
  if (!weekdayPattern.some(({ days }) => days >= FEWEST_DAYS)) {
    return null;
  }
  const week = [...weekdayPattern.slice(first), ...weekdayPattern.slice(0, first)];
  return (
    <Card title={t(habit.isLimit ? 'habits.limit.byWeekday' : 'habits.page.byWeekday')}>
      <Row gap={0}>
        {week.map(({ weekday, days, share }) => {
          const figure = days > 0 ? format.percent(share) : '–';
          return (
            <Column
              key={weekday}
              gap={space.xs}
              accessible
              role="img"
              aria-label={`${format.weekday(weekday)}: ${figure}`}
              style={styles.column}
            >
              <Text variant="tiny" tabular maxFontSizeMultiplier={1.1}>
                {figure}
              </Text>
              <View style={styles.track}>
                <View style={{ height: share * BAR_HEIGHT, backgroundColor }} />
              </View>
              <Text variant="tiny" tone="muted" maxFontSizeMultiplier={1.3}>
                {format.capitalize(format.weekday(weekday, 'short'))}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

export function HabitTrends({ details }: { details: HabitDetails }): ReactNode {
  const { t, format } = useText();
  const { habit, recentStrength } = details;
  return (
    <>
      <WeekdayPattern details={details} />
      {recentStrength.length > 1 && (
        <Card title={t('habits.page.strength')}>
          <LineChart
            label={t('habits.page.strength')}
            points={recentStrength}
            formatValue={format.percent}
            formatAxis={format.percent}
            tone={habit.color}
            height={96}
          />
          <Text variant="caption">{t('habits.page.strengthHint')}</Text>
        </Card>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { flex: 1, alignItems: 'center' },
  track: {
    width: 22,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 6,
    backgroundColor: colors.line,
    overflow: 'hidden',
  },
}));
