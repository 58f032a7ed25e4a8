import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { EmptyState } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { goBack } from '../shared/navigation';

/** Stands in for a habit or routine while it loads, and explains when it has been deleted. */
export function GoneScreen({
  loading,
  routine,
}: {
  loading: boolean;
  routine?: boolean;
}): ReactNode {
  const { t } = useText();
  const action = {
    label: t(routine ? 'habits.routines.seeAll' : 'habits.seeAll'),
    onPress: () =>
      router.navigate({ pathname: '/habits', params: { tab: routine ? 'routines' : 'habits' } }),
  };
  return (
    <Screen accent="habits" onBack={() => goBack('/habits')}>
      {!loading && (
        <EmptyState
          icon="flame"
          title={t(routine ? 'habits.routines.gone' : 'habits.gone')}
          action={action}
        />
      )}
    </Screen>
  );
}
