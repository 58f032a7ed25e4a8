import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Notice } from '@/ui/layout/notice';

export function UnfiledNotice({ count }: { count: number }): ReactNode {
  const { t, format } = useText();
  return (
    <Notice
      icon="tag"
      text={t('filing.unfiled.notice', { count, shown: format.number(count) })}
      action={{ label: t('filing.unfiled.open'), onPress: () => router.push('/to-file') }}
    />
  );
}
