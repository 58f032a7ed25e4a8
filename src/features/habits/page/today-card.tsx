import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactNode, useState } from 'react';

import { resumeHabits, skipHabit, unskipHabit } from '@/data/areas/habits/breaks';
import type { HabitDetails } from '@/data/areas/habits/details';
import { useAppContext } from '@/data/engine/live/live';
import { isMinutes } from '@/domain/habits/timer';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { useAction } from '../../shared/use-action';
import { HabitCheck } from '../day/habit-check';
import { NoteChip } from '../day/note-chip';
import { TimerChip } from '../day/timer-chip';
import type { Ticking } from '../day/use-ticking';
import { PauseSheet } from '../shared/pause-sheet';
import { progressText, restingText } from '../shared/wording';

export function TodayCard({
  details,
  ...ticking
}: Pick<Ticking, 'pressRing' | 'openDay'> & { details: HabitDetails }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const { habit, frequency, met, resting, due } = details;
  const [pausing, setPausing] = useState(false);
  const skip = useAction(skipHabit, { message: t('habits.skip.done'), undo: true });
  const unskip = useAction(unskipHabit);
  const resume = useAction(resumeHabits, { message: t('habits.pause.resumed'), undo: true });
  const state =
    restingText(wording, details) ??
    progressText(wording, details) ??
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
        leading={<HabitCheck status={details} {...ticking} />}
      />
      <Row wrap gap={6}>
        {isMinutes(habit.unit) && <TimerChip habit={habit} />}
        <NoteChip habitId={habit.id} day={today} />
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
