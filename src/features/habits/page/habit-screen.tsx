import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useDeferredValue } from 'react';

import { archiveHabit, deleteHabit, unarchiveHabit } from '@/data/areas/habits/actions';
import { type HabitDetails, habitDetails } from '@/data/areas/habits/details';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { showMenu } from '@/ui/overlays/overlays';

import { GoneScreen } from '../../shared/gone-screen';
import { goBack } from '../../shared/navigation';
import { ReadOnlyNotice } from '../../shared/plan-notices';
import { useAction } from '../../shared/use-action';
import { RunningTimers } from '../day/running-timers';
import { useTicking } from '../day/use-ticking';
import { openHabitForm } from '../shared/navigation';
import { HabitFigures } from './habit-figures';
import { HabitMonth } from './habit-month';
import { HabitNotes } from './habit-notes';
import { HabitPauses } from './habit-pauses';
import { HabitTrends } from './habit-trends';
import { TodayCard } from './today-card';
import { YearGrid } from './year-grid';

/** Below the fold, so they wait until the rest has been drawn. */
function Charts({ details }: { details: HabitDetails }): ReactNode {
  return (
    useDeferredValue(true, false) && (
      <>
        <YearGrid details={details} />
        <HabitTrends details={details} />
      </>
    )
  );
}

export function HabitScreen(): ReactNode {
  const { t } = useText();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const details = useLive(habitDetails, id);
  const { pressRing, openDay, sheet } = useTicking();
  const archive = useAction(archiveHabit, { message: t('habits.archived'), undo: true });
  const unarchive = useAction(unarchiveHabit, { message: t('habits.unarchived') });
  const remove = useAction(deleteHabit, { message: t('habits.deleted'), undo: true });
  if (!details) {
    return <GoneScreen kind="habit" loading={details === undefined} />;
  }
  const { habit, readOnly } = details;
  const editable = !habit.archived && !readOnly;

  function leaveAnd(action: typeof remove): void {
    goBack('/habits');
    void action.run(id);
  }

  function openMenu(): void {
    showMenu({
      title: habit.name,
      items: [
        !habit.archived && {
          label: t('common.archive'),
          icon: Archive,
          onPress: () => leaveAnd(archive),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => leaveAnd(remove),
        },
      ],
    });
  }

  const actions = (
    <>
      {editable && (
        <IconButton icon="pencil" label={t('habits.form.edit')} onPress={() => openHabitForm(id)} />
      )}
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />
    </>
  );
  return (
    <Screen title={habit.name} accent="habits" onBack={() => goBack('/habits')} actions={actions}>
      {readOnly && <ReadOnlyNotice limit="habits" />}
      {habit.archived && (
        <Notice
          icon={Archive}
          text={t('habits.status.archived')}
          action={{ label: t('common.unarchive'), onPress: () => void unarchive.run(id) }}
        />
      )}
      <HabitFigures details={details} />
      <RunningTimers habitId={id} openDay={openDay} />
      {editable && <TodayCard {...{ details, pressRing, openDay }} />}
      <HabitMonth status={details} openDay={openDay} />
      <HabitNotes habitId={id} editable={editable} />
      <Charts details={details} />
      <HabitPauses details={details} />
      {sheet}
    </Screen>
  );
}
