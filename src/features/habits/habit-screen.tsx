import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { archiveHabit, deleteHabit, unarchiveHabit } from '@/data/areas/habits/actions';
import { resumeHabits, skipHabit, unskipHabit } from '@/data/areas/habits/breaks';
import { type HabitDetails, habitDetails } from '@/data/areas/habits/details';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { showMenu } from '@/ui/overlays/overlays';

import { GoneScreen } from '../shared/gone-screen';
import { goBack } from '../shared/navigation';
import { ReadOnlyNotice } from '../shared/plan-notices';
import { useAction } from '../shared/use-action';
import { HabitCheck } from './habit-check';
import { HabitFigures, HabitHistory, HabitPauses } from './habit-figures';
import { HabitMonth } from './habit-month';
import { openHabitForm } from './navigation';
import { PauseSheet } from './pause-sheet';
import { type Ticking, useTicking } from './use-ticking';
import { progressText, restingText, scheduleText } from './wording';

function TodayCard({
  details,
  ...ticking
}: Pick<Ticking, 'pressRing' | 'openDay'> & { details: HabitDetails }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const { habit, frequency, count, target, met, resting, due } = details;
  const [pausing, setPausing] = useState(false);
  const skip = useAction(skipHabit, { message: t('habits.skip.done'), undo: true });
  const unskip = useAction(unskipHabit);
  const resume = useAction(resumeHabits, { message: t('habits.pause.resumed'), undo: true });
  const progress = progressText(wording, details);
  const state =
    restingText(wording, details) ??
    progress ??
    format.capitalize(t(met ? 'habits.dayState.done' : 'habits.dayState.empty'));

  /** Each of these chips turns into its opposite. */
  const once = (run: () => Promise<unknown>) => (): void => {
    ignoreSecondTap();
    void run();
  };

  return (
    <Card gap={6}>
      <ListRow
        title={t('common.today')}
        subtitle={state}
        leading={<HabitCheck status={details} size={36} {...ticking} />}
      />
      {progress && target > 0 && (
        <ProgressBar
          value={count / target}
          tone={habit.isLimit && count > target ? 'danger' : habit.color}
        />
      )}
      <Row wrap gap={6}>
        {due && (
          <Chip
            icon={SkipForward}
            label={t(frequency === 'daily' ? 'habits.skip.today' : `habits.skip.${frequency}`)}
            onPress={once(() => skip.run(habit.id, today))}
          />
        )}
        {resting === 'skip' && (
          <Chip label={t('habits.day.unskip')} onPress={once(() => unskip.run(habit.id, today))} />
        )}
        {resting === 'pause' ? (
          <Chip
            icon={Play}
            label={t('habits.pause.resume')}
            onPress={once(() => resume.run([habit.id]))}
          />
        ) : (
          <Chip icon={Pause} label={t('habits.pause.action')} onPress={() => setPausing(true)} />
        )}
      </Row>
      {pausing && <PauseSheet habitIds={[habit.id]} onClose={() => setPausing(false)} />}
    </Card>
  );
}

export function HabitScreen(): ReactNode {
  const wording = useText();
  const { t, format } = wording;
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
  const summary = joinParts(
    scheduleText(wording, details),
    habit.link && t(`habits.linked.${habit.link}`),
    habit.reminderTime && t('habits.reminderAt', { time: format.time(habit.reminderTime) }),
  );
  return (
    <Screen title={habit.name} accent="habits" onBack={() => goBack('/habits')} actions={actions}>
      <Text tone="muted">{summary}</Text>
      {habit.note && <Text selectable>{habit.note}</Text>}
      {readOnly && <ReadOnlyNotice limit="habits" />}
      {habit.archived && (
        <Notice
          icon={Archive}
          text={t('habits.status.archived')}
          action={{ label: t('common.unarchive'), onPress: () => void unarchive.run(id) }}
        />
      )}
      <HabitFigures details={details} />
      {editable && <TodayCard {...{ details, pressRing, openDay }} />}
      <HabitMonth status={details} openDay={openDay} />
      <HabitHistory details={details} />
      <HabitPauses details={details} />
      {sheet}
    </Screen>
  );
}
