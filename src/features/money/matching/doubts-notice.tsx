import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { countDoubts } from '@/data/areas/money/matching/doubts';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Notice } from '@/ui/layout/notice';

export function DoubtsNotice({ count }: { count: number }): ReactNode {
  const { t } = useText();
  return (
    <Notice
      icon={Copy}
      tone="warning"
      text={t('matching.list.notice', { count })}
      action={{ label: t('matching.list.open'), onPress: () => router.push('/to-check') }}
    />
  );
}

/** Draws nothing while the list to check is empty. */
export function ToCheckNotice(): ReactNode {
  const count = useLive(countDoubts) ?? 0;
  return count > 0 && <DoubtsNotice count={count} />;
}
