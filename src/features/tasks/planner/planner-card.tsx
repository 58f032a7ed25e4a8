import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { AgendaItem } from '@/data/areas/tasks/entries';
import type { Day } from '@/domain/calendar/days';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { hasMouse } from '@/platform/feedback/dragging';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { themedStyles, useLargeText } from '@/ui/theme/theme';
import { radius, space, TARGET } from '@/ui/theme/tokens';

import { EntryCheck } from '../entry-row';
import type { EntryActions } from '../use-entry-rows';
import { amountWords, dueWords } from '../wording';
import type { Drag } from './drag';

const HOLD_MS = 250;
const SLOP = 6;

/** What every part of the board shares. */
export interface Board {
  drag: Drag;
  actions: EntryActions;
  offerMove: (entry: AgendaItem) => void;
  today: Day;
  wide: boolean;
}

function dragging(pan: PanGesture, drag: Drag, entry: AgendaItem): PanGesture {
  pan.runOnJS(true);
  pan.enabled(entry.completedOn === null);
  pan.onStart(({ absoluteX: x, absoluteY: y }) => drag.start(entry, { x, y }));
  pan.onUpdate(({ absoluteX: x, absoluteY: y }) => drag.move({ x, y }));
  pan.onEnd(({ absoluteX: x, absoluteY: y }, dropped) => void drag.end(dropped ? { x, y } : null));
  return pan;
}

/** The grip drags at once. The title drags after a hold or sideways, so a swipe on it scrolls. */
export const PlannerCard = memo(function PlannerCard({
  entry,
  day,
  board,
}: {
  entry: AgendaItem;
  day: Day | null;
  board: Board;
}): ReactNode {
  const styles = useStyles();
  const isLarge = useLargeText();
  const wording = useText();
  const { t, format } = wording;
  const { drag, actions, offerMove, today, wide } = board;
  const lifted = useStore(drag.state, (state) => state.entry?.key === entry.key);
  const gestures = useMemo(() => {
    const atOnce = (): PanGesture => dragging(Gesture.Pan().minDistance(SLOP), drag, entry);
    const title = hasMouse()
      ? atOnce()
      : Gesture.Race(
          dragging(Gesture.Pan().activateAfterLongPress(HOLD_MS), drag, entry),
          dragging(Gesture.Pan().activeOffsetX([-2 * SLOP, 2 * SLOP]), drag, entry),
        );
    return { title, grip: atOnce() };
  }, [drag, entry]);
  const due = dueWords(wording, entry, today, day);
  const onDueDay = due.tone === 'danger' ? t('tasks.late') : due.text;
  const dayText =
    entry.dueDay && entry.dueDay !== day ? t('tasks.dueOn', { day: due.text }) : onDueDay;
  const dueText = joinParts(
    amountWords(wording, entry),
    dayText,
    entry.durationMin && format.duration(entry.durationMin),
  );
  const done = entry.completedOn !== null;

  function press(): void {
    if (!drag.isActive()) {
      (done ? actions.open : offerMove)(entry);
    }
  }

  return (
    <View style={[styles.card, wide && styles.wideCard, lifted && styles.lifted]}>
      <EntryCheck entry={entry} actions={actions} />
      <GestureDetector gesture={gestures.title} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <Touchable
            label={[
              t(done ? 'tasks.editNamed' : 'tasks.planner.moveNamed', { title: entry.title }),
              dueText,
            ]
              .join(' ')
              .trim()}
            onPress={press}
            style={styles.words}
          >
            <Text
              variant={wide ? 'caption' : 'body'}
              tone={done ? 'muted' : 'text'}
              numberOfLines={isLarge ? undefined : wide ? 4 : 3}
            >
              {entry.title}
            </Text>
            {dueText ? (
              <Text variant={wide ? 'tiny' : 'caption'} tone={due.tone}>
                {dueText}
              </Text>
            ) : null}
          </Touchable>
        </View>
      </GestureDetector>
      {!wide && !done && (
        <GestureDetector gesture={gestures.grip}>
          <View collapsable={false} testID="grip" style={styles.grip}>
            <Icon icon={GripVertical} size={18} />
          </View>
        </GestureDetector>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    borderRadius: radius.small,
    backgroundColor: colors.raised,
  },
  wideCard: { gap: 6, paddingLeft: 6, paddingRight: space.xs },
  lifted: { opacity: 0.35 },
  fill: { flex: 1 },
  words: { minHeight: TARGET, justifyContent: 'center', paddingVertical: 6 },
  grip: {
    width: TARGET,
    marginLeft: -space.md,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
