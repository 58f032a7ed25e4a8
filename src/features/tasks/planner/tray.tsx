import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { unplannedTasks } from '@/data/areas/tasks/agenda';
import { useLive } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { radius, space, TARGET } from '@/ui/theme/tokens';

import { usePaging } from '../../shared/use-paging';
import { TRAY } from './drag';
import { DropTarget } from './drop-target';
import { FIRST_PAGE } from './first-page';
import { type Board, PlannerCard } from './planner-card';
import type { LastMove } from './use-move';

/** These fill the tray on a phone. The rest are drawn just after it has opened. */
const FIRST_CARDS = 3;
const SHARE_OF_HEIGHT = 0.15;

interface TrayProps {
  weekStart: Day;
  board: Board;
  lastMove: LastMove | null;
}

export function Tray({ weekStart, board, lastMove }: TrayProps): ReactNode {
  const { t } = useText();
  const { height } = useWindowDimensions();
  const [open, setOpen] = useState(true);
  const { limit, showMore } = usePaging(FIRST_PAGE);
  const page = useLive(unplannedTasks, weekStart, limit);
  const opening = useDeferredValue(false, !board.wide);
  const waiting = page !== undefined && page.entries.length > 0;
  return (
    <DropTarget
      drag={board.drag}
      place={TRAY}
      role="group"
      aria-label={t('tasks.planner.unplanned')}
      style={styles.tray}
    >
      <Row gap={0}>
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
          <Text variant="strong">{t('tasks.planner.unplanned')}</Text>
          {waiting && <Icon icon={open ? ChevronDown : ChevronUp} size={18} />}
        </Touchable>
        <Text
          variant="caption"
          grow
          align="right"
          aria-live="polite"
          style={!lastMove?.undo && styles.hint}
        >
          {lastMove?.message ??
            (page && t(waiting ? 'tasks.planner.hint' : 'tasks.planner.trayEmpty'))}
        </Text>
        {lastMove?.undo && (
          <IconButton
            icon={Undo}
            variant="ghost"
            tone="accent"
            label={t('common.undo')}
            onPress={lastMove.undo}
          />
        )}
      </Row>
      {open && waiting && (
        <ScrollView
          style={{ maxHeight: height * SHARE_OF_HEIGHT }}
          contentContainerStyle={[styles.cards, board.wide && styles.wideCards]}
        >
          {page.entries.slice(0, opening ? FIRST_CARDS : undefined).map((entry) => (
            <View key={entry.key} style={board.wide && styles.wideCard}>
              <PlannerCard entry={entry} day={null} board={board} />
            </View>
          ))}
          {page.hasMore && (
            <Button small variant="ghost" label={t('tasks.showMore')} onPress={() => showMore()} />
          )}
        </ScrollView>
      )}
    </DropTarget>
  );
}

const styles = StyleSheet.create({
  tray: { borderRadius: radius.card, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TARGET,
    paddingHorizontal: space.md,
  },
  hint: { paddingRight: space.md },
  cards: { gap: space.xs, paddingHorizontal: 6, paddingBottom: 6 },
  wideCards: { flexDirection: 'row', flexWrap: 'wrap' },
  wideCard: { width: 210 },
});
