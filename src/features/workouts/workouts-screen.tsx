import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useContext, useState } from 'react';

import { workoutsLeft } from '@/data/areas/workouts/usage';
import { LivePaused, useStore } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';
import { SceneFocused } from '@/ui/theme/theme';

import { openPaywall } from '../shared/navigation';
import { ExercisesView } from './exercises-view';
import { HistoryView } from './history-view';
import { TrainView } from './train-view';

const SECTIONS = ['train', 'history', 'exercises'] as const;

export function WorkoutsScreen(): ReactNode {
  const { t } = useText();
  const store = useStore();
  // Under a live workout, each keystroke would otherwise read these lists again.
  const covered = !useContext(SceneFocused);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('train');

  // Checked first, so that nobody types a workout that cannot be saved.
  async function log(): Promise<void> {
    if ((await store.read(workoutsLeft)) === 0) {
      openPaywall('workoutsPerMonth');
    } else {
      router.push('/workout-form');
    }
  }

  const options = SECTIONS.map((value) => ({ value, label: t(`workouts.sections.${value}`) }));
  return (
    <Screen
      accent="workouts"
      title={t('shell.tabs.workouts')}
      scroll={section === 'train'}
      actions={
        <IconButton icon={Plus} variant="tinted" label={t('workouts.form.log')} onPress={log} />
      }
      header={
        <Segmented
          tabs
          label={t('workouts.title')}
          options={options}
          value={section}
          onChange={setSection}
        />
      }
    >
      <LivePaused value={covered}>
        {section === 'train' && <TrainView />}
        {section === 'history' && <HistoryView onLog={log} />}
        {section === 'exercises' && <ExercisesView />}
      </LivePaused>
    </Screen>
  );
}
