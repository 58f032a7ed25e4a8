import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { weekAgenda } from '@/data/areas/tasks/agenda';
import type { AgendaItem } from '@/data/areas/tasks/entries';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Undoable } from '@/data/engine/store/store';
import { addDays, type Day, isDay, weekOf } from '@/domain/calendar/days';
import { firstVisibleDay } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { IconButton } from '@/ui/controls/button';
import { StepButtons } from '@/ui/controls/step-buttons';
import { Screen } from '@/ui/layout/screen';
import { hideSnackbar } from '@/ui/overlays/overlays';
import { DatePicker } from '@/ui/pickers/date-picker';
import { useWide } from '@/ui/theme/theme';

import { goBack } from '../../shared/navigation';
import { OlderRecordsNotice } from '../../shared/plan-notices';
import { usePaging } from '../../shared/use-paging';
import { useEntryRows } from '../use-entry-rows';
import { AddSheet } from './add-sheet';
import { Drag } from './drag';
import { Ghost } from './drop-target';
import { FIRST_PAGE } from './first-page';
import { PlannerMoveSheet } from './move-sheet';
import { Tray } from './tray';
import { useLastStep } from './use-last-step';
import { useMove } from './use-move';
import { WeekBoard } from './week-board';

const ROOM_FOR_RANGE = 360;

export function PlannerScreen(): ReactNode {
  const { t, format } = useText();
  const { today, settings, plan } = useAppContext();
  const params = useLocalSearchParams<{ week?: string }>();
  const week = weekOf(params.week && isDay(params.week) ? params.week : today, settings.weekStart);
  const { limit, showMore } = usePaging(FIRST_PAGE);
  const days = useLive(weekAgenda, week, limit);
  const [moving, setMoving] = useState<AgendaItem | null>(null);
  const [addingOn, setAddingOn] = useState<Day | null>(null);
  const [browsing, setBrowsing] = useState(false);
  const [lastStep, note] = useLastStep();
  const onToggled = ({ title, completedOn }: AgendaItem, outcome: Undoable): void =>
    note(completedOn ? t('tasks.planner.done', { title }) : t('tasks.reopened'), outcome);
  // A ticked card stays on its day by itself, so only the tray has rows to hold.
  const { actions } = useEntryRows([], { onToggled });
  const move = useMove(note);
  const [drag] = useState(() => new Drag(move));
  const wide = useWide();
  const narrow = useWindowDimensions().width < ROOM_FOR_RANGE;
  const board = useMemo(
    () => ({ drag, actions, offerMove: setMoving, today, wide }),
    [drag, actions, today, wide],
  );
  // The last screen's Undo would cover the tray.
  useEffect(hideSnackbar, []);
  const show = (day: Day): void => router.setParams({ week: day });

  const steps = (
    <Row gap={0}>
      <StepButtons
        variant="ghost"
        previous={{
          label: t('tasks.planner.previous'),
          onPress: () => show(addDays(week.from, -7)),
        }}
        next={{ label: t('tasks.planner.next'), onPress: () => show(addDays(week.from, 7)) }}
      >
        <IconButton
          variant="ghost"
          icon={CalendarDays}
          label={t('tasks.planner.goTo')}
          onPress={() => setBrowsing(true)}
        />
      </StepButtons>
    </Row>
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <Screen
        wide
        accent="tasks"
        scroll={false}
        title={t('tasks.planner.title')}
        eyebrow={narrow ? format.month(addDays(week.from, 3), 'shortYear') : format.range(week)}
        actions={steps}
        onBack={() => goBack('/tasks')}
        footer={<Tray key={week.from} {...{ lastStep, onToggled, board }} weekStart={week.from} />}
      >
        {days && (
          <WeekBoard
            days={days}
            board={board}
            onAdd={setAddingOn}
            onMore={() => showMore()}
            footer={week.from < firstVisibleDay(plan, today) && <OlderRecordsNotice />}
          />
        )}
        {moving && (
          <PlannerMoveSheet
            entry={moving}
            week={week}
            onMove={move}
            onEdit={actions.open}
            onClose={() => setMoving(null)}
          />
        )}
        {addingOn && <AddSheet day={addingOn} onClose={() => setAddingOn(null)} />}
        {browsing && (
          <DatePicker
            title={t('tasks.planner.goTo')}
            shortcuts="future"
            value={week.from}
            onChange={show}
            onClose={() => setBrowsing(false)}
          />
        )}
      </Screen>
      <Ghost drag={drag} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
