import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';

import { isPausedWithAll, resumeAllHabits } from '@/data/areas/habits/breaks';
import { archivedHabits, type HabitSummary } from '@/data/areas/habits/queries';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { space } from '@/ui/theme/tokens';

import { ReorderChip } from '../../shared/reorder-chip';
import { useAction } from '../../shared/use-action';
import { PauseSheet } from '../shared/pause-sheet';
import { Starters } from './starters';

/** From this many habits on, the starters step aside. */
const SETTLED_IN = 3;

export function ListTools({ summaries }: { summaries: HabitSummary[] }): ReactNode {
  const { t } = useText();
  const archived = useLive(archivedHabits) ?? [];
  const [pausing, setPausing] = useState(false);
  const resume = useAction(resumeAllHabits, { message: t('habits.pause.resumed'), undo: true });
  const editable = summaries.filter(({ readOnly }) => !readOnly);
  const ids = editable.map(({ habit }) => habit.id);
  const isHeld = useLive(isPausedWithAll, ids);
  const allPaused = isHeld || editable.every(({ resting }) => resting === 'pause');
  return (
    <Column gap={space.lg}>
      {summaries.length < SETTLED_IN && (
        <Starters taken={summaries.map(({ habit }) => habit.name)} />
      )}
      <Row wrap gap={6} justify="center">
        {summaries.length > 1 && <ReorderChip href="/habit-order" />}
        {ids.length > 1 && allPaused && (
          <Chip
            icon={Play}
            label={t('habits.pause.resumeAll')}
            onPress={() => {
              ignoreSecondTap();
              void resume.run(ids);
            }}
          />
        )}
        {ids.length > 1 && !allPaused && (
          <Chip icon={Pause} label={t('habits.pause.all')} onPress={() => setPausing(true)} />
        )}
        {archived.length > 0 && (
          <Chip
            icon={Archive}
            label={t('habits.archive.title')}
            onPress={() => router.push('/habit-archive')}
          />
        )}
      </Row>
      {pausing && <PauseSheet withAll habitIds={ids} onClose={() => setPausing(false)} />}
    </Column>
  );
}
