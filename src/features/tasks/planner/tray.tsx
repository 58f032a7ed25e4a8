import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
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
import { useLargeText } from '@/ui/theme/theme';
import { radius, space, TARGET } from '@/ui/theme/tokens';

import { usePaging } from '../../shared/use-paging';
import { type EntryOptions, useEntryRows } from '../use-entry-rows';
import { TRAY } from './drag';
import { DropTarget } from './drop-target';
import { FIRST_PAGE } from './first-page';
import { type Board, PlannerCard } from './planner-card';
import type { LastStep } from './use-last-step';

/** These fill the tray on a phone. The rest are drawn just after it has opened. */
const FIRST_CARDS = 3;
const ROOM_FOR_WORDS = 360;
const SHARE_OF_HEIGHT = 0.15;

interface TrayProps extends Pick<EntryOptions, 'onToggled'> {
  weekStart: Day;
  board: Board;
  lastStep: LastStep | null;
}

export function Tray({ weekStart, board, lastStep, onToggled }: TrayProps): ReactNode {
  const { t } = useText();
  const { height, width } = useWindowDimensions();
  const [open, setOpen] = useState(true);
  const { limit, showMore } = usePaging(FIRST_PAGE);
  const page = useLive(unplannedTasks, weekStart, limit);
  const opening = useDeferredValue(false, !board.wide);
  const { rows: cards, actions } = useEntryRows(page?.entries, { onToggled });
  const trayBoard = useMemo(() => ({ ...board, actions }), [board, actions]);
  const isCramped = useLargeText() || width < ROOM_FOR_WORDS;
  const walk = {
    label: t('tasks.walk.title'),
    onPress: () => router.push({ pathname: '/plan-week', params: { week: weekStart } }),
  };
  const waiting = page !== undefined && cards.length > 0;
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
          <Text variant="strong" maxFontSizeMultiplier={1.3}>
            {t('tasks.planner.unplanned')}
          </Text>
          {waiting && <Icon icon={open ? ChevronDown : ChevronUp} size={18} />}
        </Touchable>
        <Text
          variant="caption"
          grow
          align="right"
          aria-live="polite"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={(lastStep ? !lastStep.undo : !waiting) && styles.hint}
        >
          {lastStep?.message ?? (page && !waiting && t('tasks.planner.trayEmpty'))}
        </Text>
        {waiting &&
          !lastStep &&
          (isCramped ? (
            <IconButton {...walk} icon={CalendarCheck} variant="ghost" tone="accent" />
          ) : (
            <Button {...walk} small variant="ghost" style={styles.walk} />
          ))}
        {lastStep?.undo && (
          <IconButton
            icon={Undo}
            variant="ghost"
            tone="accent"
            label={t('common.undo')}
            onPress={lastStep.undo}
          />
        )}
      </Row>
      {open && waiting && (
        <ScrollView
          style={{ maxHeight: height * SHARE_OF_HEIGHT }}
          contentContainerStyle={[styles.cards, board.wide && styles.wideCards]}
        >
          {cards.slice(0, opening ? FIRST_CARDS : undefined).map((entry) => (
            <View key={entry.key} style={board.wide && styles.wideCard}>
              <PlannerCard entry={entry} day={null} board={trayBoard} />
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
  walk: { paddingLeft: 0, paddingRight: space.md },
  cards: { gap: space.xs, paddingHorizontal: 6, paddingBottom: 6 },
  wideCards: { flexDirection: 'row', flexWrap: 'wrap' },
  wideCard: { width: 210 },
});
