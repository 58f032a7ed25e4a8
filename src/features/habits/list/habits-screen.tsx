import { router, useLocalSearchParams } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Screen } from '@/ui/layout/screen';

import { RoutineList } from '../routines/routine-list';
import { openHabitForm, openRoutineForm } from '../shared/navigation';
import { HabitList } from './habit-list';

export function HabitsScreen(): ReactNode {
  const { t } = useText();
  const routines = useLocalSearchParams<{ tab?: string }>().tab === 'routines';
  const actions = (
    <>
      <Chip
        icon={routines ? 'flame' : ListChecks}
        label={t(routines ? 'habits.title' : 'habits.routines.title')}
        onPress={() => {
          ignoreSecondTap();
          router.setParams({ tab: routines ? 'habits' : 'routines' });
        }}
      />
      <IconButton
        icon={Plus}
        variant="tinted"
        label={t(routines ? 'habits.routines.add' : 'habits.add')}
        onPress={() => (routines ? openRoutineForm() : openHabitForm())}
      />
    </>
  );
  return (
    <Screen
      title={t(routines ? 'habits.routines.title' : 'habits.title')}
      scroll={routines}
      actions={actions}
    >
      {routines ? <RoutineList /> : <HabitList />}
    </Screen>
  );
}
