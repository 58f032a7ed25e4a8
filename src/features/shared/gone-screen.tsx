import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack } from './navigation';

const KINDS = {
  money: { area: 'money', home: '/money', message: 'money.accounts.gone', list: null },
  habit: {
    area: 'habits',
    home: '/habits?tab=habits',
    message: 'habits.gone',
    list: 'habits.seeAll',
  },
  routine: {
    area: 'habits',
    home: '/habits?tab=routines',
    message: 'habits.routines.gone',
    list: 'habits.routines.seeAll',
  },
  task: { area: 'tasks', home: '/tasks', message: 'tasks.form.gone', list: 'tasks.form.toTasks' },
  project: {
    area: 'tasks',
    home: '/tasks',
    message: 'tasks.project.gone',
    list: 'tasks.form.toTasks',
  },
  workout: { area: 'workouts', home: '/workouts', message: 'problems.missingRecord', list: null },
} as const;

interface GoneScreenProps {
  kind: keyof typeof KINDS;
  /** The record may yet arrive, so nothing is said. */
  loading?: boolean;
}

/** Stands in for the screen of a record that has been deleted. */
export function GoneScreen({ kind, loading }: GoneScreenProps): ReactNode {
  const { t } = useText();
  const { area, home, message, list } = KINDS[kind];
  const back = (): void => goBack(home);
  if (loading) {
    return <Screen />;
  }
  const action = list
    ? { label: t(list), onPress: () => router.dismissTo(home) }
    : { label: t('common.back'), onPress: back };
  return (
    <Screen title={t(`${area}.title`)} accent={area} onBack={back}>
      <EmptyState icon={SearchX} title={t(message)} action={action} />
    </Screen>
  );
}
