import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { nextWorkout } from '@/data/areas/workouts/next-workout';
import { finishedSessions, liveWorkout } from '@/data/areas/workouts/sessions';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { daysOf, weekOf } from '@/domain/calendar/days';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { themedStyles, useLargeText } from '@/ui/theme/theme';
import { space, tint } from '@/ui/theme/tokens';

import { NextWorkoutRow } from './programmes/next-row';

/** Draws nothing unless a workout is under way. */
export function LiveWorkoutCard(): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const { today } = useAppContext();
  const workout = useLive(liveWorkout);
  if (!workout) {
    return null;
  }
  return (
    <Card rows style={styles.live}>
      <ListRow
        icon="dumbbell"
        tone="workouts"
        title={workout.name ?? t('workouts.untitled')}
        subtitle={t('workouts.live.since', {
          time:
            workout.day === today
              ? format.timeAt(workout.startedAt ?? workout.createdAt)
              : format.day(workout.day),
        })}
        value={t('workouts.live.resume')}
        valueTone="workouts"
        onPress={() => router.push('/live-workout')}
      />
    </Card>
  );
}

/** The followed programme's next workout, and the week so far. */
export function TrainingCard(): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const { today, settings } = useAppContext();
  const isLarge = useLargeText();
  const week = weekOf(today, settings.weekStart);
  const sessions = useLive(finishedSessions, week);
  const next = useLive(nextWorkout);
  if (!sessions || next === undefined) {
    return null;
  }
  const minutes = sessions.reduce((sum, { durationMin }) => sum + (durationMin ?? 0), 0);
  const summary = [
    t('workouts.count', { count: sessions.length }),
    minutes > 0 && format.duration(minutes),
  ];
  const days = (
    <Row gap={space.xs} aria-hidden>
      {daysOf(week).map((day) => (
        <View
          key={day}
          style={[
            styles.day,
            day === today && styles.today,
            sessions.some((session) => session.day === day) && styles.trained,
          ]}
        />
      ))}
    </Row>
  );
  return (
    <Card rows>
      {next && <NextWorkoutRow next={next} />}
      <ListRow
        icon={next ? 'trending-up' : 'dumbbell'}
        tone="workouts"
        title={t('workouts.trainingThisWeek')}
        subtitle={sessions.length > 0 ? joinParts(...summary) : t('workouts.noneThisWeek')}
        accessory={!isLarge && days}
        onPress={() => router.navigate('/workouts')}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  live: { backgroundColor: tint(colors.workouts) },
  day: { width: 7, height: 12, borderRadius: 3, backgroundColor: colors.line },
  today: { backgroundColor: colors.outline },
  trained: { height: 24, backgroundColor: colors.workouts },
}));
