import { type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PlannerDay } from '@/data/areas/tasks/agenda';
import type { Day } from '@/domain/calendar/days';
import { holdScrollWhile } from '@/platform/feedback/dragging';
import { GUTTER, space } from '@/ui/theme/tokens';

import { DayColumn, DayStrip } from './days';
import type { Board } from './planner-card';

const GAP = 6;
/** These fill a phone's screen. The days below them are drawn just after it has opened. */
const FIRST_ROWS = 9;

function daysInSight(days: PlannerDay[]): PlannerDay[] {
  let rows = 0;
  return days.filter(({ entries, later, workouts }) => {
    const inSight = rows < FIRST_ROWS;
    rows += Math.max(1, entries.length + later.length + workouts.length);
    return inSight;
  });
}

interface WeekBoardProps {
  days: PlannerDay[];
  board: Board;
  onAdd: (day: Day) => void;
  onMore: () => void;
  footer: ReactNode;
}

export function WeekBoard({ days, board, onAdd, onMore, footer }: WeekBoardProps): ReactNode {
  const { drag, wide } = board;
  const { setBoard, measureTargets } = drag;
  const scroller = useRef<ScrollView>(null);
  const heights = useRef(new Map<Day, number>());
  const opening = useDeferredValue(false, !wide);
  useEffect(() => holdScrollWhile(drag.isActive), [drag]);

  function reveal(day: Day): void {
    // Heights, not offsets: a browser reports a layout only when its size changes.
    const above = days.filter((other) => other.day < day);
    const y = above.reduce((sum, other) => sum + (heights.current.get(other.day) ?? 0) + GAP, 0);
    scroller.current?.scrollTo({ y });
  }

  return (
    <View style={styles.board}>
      <DayStrip days={days} board={board} onPress={wide ? onAdd : reveal} />
      <View ref={setBoard} collapsable={false} style={styles.fill}>
        <ScrollView
          ref={scroller}
          onScroll={measureTargets}
          scrollEventThrottle={100}
          contentContainerStyle={styles.content}
        >
          <View style={wide ? styles.columns : styles.bands}>
            {(opening ? daysInSight(days) : days).map((plan) => (
              <DayColumn
                key={plan.day}
                plan={plan}
                board={board}
                onAdd={() => onAdd(plan.day)}
                onMore={onMore}
                onLayout={({ nativeEvent }) =>
                  heights.current.set(plan.day, nativeEvent.layout.height)
                }
              />
            ))}
          </View>
          {footer}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  board: { flex: 1, gap: space.md, paddingHorizontal: GUTTER },
  content: { flexGrow: 1, gap: space.md },
  bands: { gap: GAP },
  columns: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
});
