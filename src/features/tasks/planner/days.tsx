import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { PlannerDay } from '@/data/areas/tasks/agenda';
import { type Day, dayParts, weekdayOf } from '@/domain/calendar/days';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { SevenAcross } from '@/ui/pickers/seven-across';
import { themedStyles } from '@/ui/theme/theme';
import { radius, space, TARGET } from '@/ui/theme/tokens';

import { loadWords } from '../wording';
import { DropTarget } from './drop-target';
import { LaterCard, WorkoutCard } from './later-card';
import { type Board, PlannerCard } from './planner-card';

const MOST_DOTS = 4;

function DateLabel({ day, today }: { day: Day; today: Day }): ReactNode {
  const { format } = useText();
  const isToday = day === today;
  return (
    <>
      <Text variant="tiny" tone={isToday ? 'tasks' : 'muted'} maxFontSizeMultiplier={1.3}>
        {format.capitalize(format.weekday(weekdayOf(day), 'short'))}
      </Text>
      <Text
        variant="strong"
        tone={isToday ? 'tasks' : day < today ? 'muted' : 'text'}
        tabular
        maxFontSizeMultiplier={1.3}
      >
        {dayParts(day).dayOfMonth}
      </Text>
    </>
  );
}

/** The day's load if its tasks have durations, and else a dot for each. */
function Load({ plan: { left, minutes } }: { plan: PlannerDay }): ReactNode {
  const styles = useStyles();
  const load = loadWords(useText(), minutes);
  return (
    <View style={styles.load}>
      {load ? (
        <Text variant="tiny" tone={load.tone} tabular numberOfLines={1} maxFontSizeMultiplier={1}>
          {load.short}
        </Text>
      ) : (
        Array.from({ length: Math.min(left, MOST_DOTS) }, (_, index) => (
          <View key={index} style={styles.dot} />
        ))
      )}
    </View>
  );
}

/** Stays in view, so that every day can be dropped on without scrolling. */
export function DayStrip({
  days,
  board,
  onPress,
}: {
  days: PlannerDay[];
  board: Board;
  onPress: (day: Day) => void;
}): ReactNode {
  const styles = useStyles();
  const wording = useText();
  const { t, format } = wording;
  const labelOf = ({ day, left, minutes }: PlannerDay): string =>
    `${format.day(day, 'long')}: ${joinParts(t('tasks.count', { count: left }), loadWords(wording, minutes)?.text)}`;
  return (
    <SevenAcross>
      <Row gap={board.wide ? space.sm : 0} align="stretch">
        {days.map((plan) => (
          <DropTarget
            key={plan.day}
            drag={board.drag}
            place={plan.day}
            style={[styles.fill, plan.day === board.today && styles.today]}
          >
            <Touchable
              label={labelOf(plan)}
              onPress={() => onPress(plan.day)}
              style={styles.stripDay}
            >
              <DateLabel day={plan.day} today={board.today} />
              <Load plan={plan} />
            </Touchable>
          </DropTarget>
        ))}
      </Row>
    </SevenAcross>
  );
}

interface DayColumnProps {
  plan: PlannerDay;
  board: Board;
  onAdd: () => void;
  onMore: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A column under its date on a wide screen, and a band of full-width titles on a phone. */
export function DayColumn({
  plan: { day, entries, later, workouts, hasMore },
  board,
  onAdd,
  onMore,
  onLayout,
}: DayColumnProps): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const { wide, drag, today } = board;
  const name = format.day(day, 'long');
  const addLabel = t('tasks.planner.addOn', { day: name });
  const empty = entries.length + later.length + workouts.length === 0;
  return (
    <DropTarget
      scrolls
      drag={drag}
      place={day}
      role="group"
      aria-label={name}
      onLayout={onLayout}
      style={[styles.day, wide ? styles.fill : styles.band]}
    >
      {!wide && (
        <Touchable
          label={addLabel}
          highlight
          onPress={onAdd}
          style={[styles.dateButton, empty && styles.fill]}
        >
          <View style={styles.date}>
            <DateLabel day={day} today={today} />
          </View>
          {empty && (
            <Row gap={space.md} style={styles.invitation}>
              <Icon icon={Plus} size={18} />
              <Text variant="caption">{t('tasks.add.label')}</Text>
            </Row>
          )}
        </Touchable>
      )}
      {!empty && (
        <View style={[styles.cards, !wide && styles.fill]}>
          {entries.map((entry) => (
            <PlannerCard key={entry.key} entry={entry} day={day} board={board} />
          ))}
          {later.map((occurrence) => (
            <LaterCard key={occurrence.id} occurrence={occurrence} board={board} />
          ))}
          {workouts.map((workout) => (
            <WorkoutCard key={workout.templateId} workout={workout} board={board} />
          ))}
          {hasMore && <Button small variant="ghost" label={t('tasks.showMore')} onPress={onMore} />}
        </View>
      )}
      {wide && (
        <Touchable label={addLabel} highlight onPress={onAdd} style={styles.add}>
          <Icon icon={Plus} size={18} />
        </Touchable>
      )}
    </DropTarget>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  today: { borderColor: colors.outline },
  // It covers its target's border too.
  stripDay: {
    margin: -1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  load: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 14 },
  dot: { width: 4, height: 4, borderRadius: radius.round, backgroundColor: colors.tasks },
  day: { gap: space.xs, padding: 3 },
  band: { flexDirection: 'row' },
  dateButton: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: radius.small },
  date: { width: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  invitation: { flex: 1, alignSelf: 'center', paddingLeft: 18 },
  cards: { gap: space.xs },
  add: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
}));
