import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Notice } from '@/ui/layout/notice';

import { openPaywall } from './navigation';

/** Says how many of a search's matches the free plan keeps out of sight, if any. */
export function HiddenMatches({ count = 0 }: { count: number | undefined }): ReactNode {
  const { t, format } = useText();
  return (
    count > 0 && (
      <Notice
        icon={Lock}
        tone="xp"
        text={t('money.list.hidden', { count, shown: format.number(count) })}
        action={{ label: t('plans.seePro'), onPress: () => openPaywall('historyDays') }}
      />
    )
  );
}
