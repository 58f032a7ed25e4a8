import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { EmptyState } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { goBack } from '../shared/navigation';

/** For a link to something that has since been deleted. */
export function GoneScreen({ message }: { message: string }): ReactNode {
  const { t } = useText();
  return (
    <Screen title={t('tasks.title')} accent="tasks" onBack={() => goBack('/tasks')}>
      <EmptyState
        icon={SearchX}
        title={message}
        action={{ label: t('tasks.form.toTasks'), onPress: () => router.dismissTo('/tasks') }}
      />
    </Screen>
  );
}
