import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';

import { HabitList } from './habit-list';
import { openHabitForm, openRoutineForm } from './navigation';
import { RoutineList } from './routines/routine-list';

export function HabitsScreen(): ReactNode {
  const { t } = useText();
  const routines = useLocalSearchParams<{ tab?: string }>().tab === 'routines';
  const options = [
    { value: 'habits', label: t('habits.title') },
    { value: 'routines', label: t('habits.routines.title') },
  ];
  return (
    <Screen
      title={t('habits.title')}
      scroll={routines}
      actions={
        <IconButton
          icon={Plus}
          variant="tinted"
          label={t(routines ? 'habits.routines.add' : 'habits.add')}
          onPress={() => (routines ? openRoutineForm() : openHabitForm())}
        />
      }
      header={
        <Segmented
          tabs
          label={t('habits.sections')}
          options={options}
          value={routines ? 'routines' : 'habits'}
          onChange={(tab) => router.setParams({ tab })}
        />
      }
    >
      {routines ? <RoutineList /> : <HabitList />}
    </Screen>
  );
}
