import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { hasFreeSlot } from '@/data/areas/plans/limits';
import { useAppContext } from '@/data/engine/live/live';
import { FREE_LIMITS, type SlotLimit } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Notice } from '@/ui/layout/notice';

import { openPaywall } from './navigation';
import { useSnapshot } from './use-snapshot';

/** Goes wherever the free plan's window hides records. Draws nothing on other plans. */
export function OlderRecordsNotice(): ReactNode {
  const { t } = useText();
  if (useAppContext().plan !== 'free') {
    return null;
  }
  return (
    <Notice
      icon={Lock}
      tone="xp"
      text={t('plans.olderKept', { days: FREE_LIMITS.historyDays })}
      action={{ label: t('plans.seePro'), onPress: () => openPaywall('historyDays') }}
    />
  );
}

export function ReadOnlyNotice({ limit }: { limit: SlotLimit }): ReactNode {
  const { t } = useText();
  return (
    <Notice
      icon={Lock}
      tone="warning"
      text={t('plans.readOnly')}
      action={{ label: t('plans.seePro'), onPress: () => openPaywall(limit, 'readOnly') }}
    />
  );
}

/** Heads a new record's form, so that nobody fills it in only to be refused. */
export function LimitNotice({ limit }: { limit: SlotLimit }): ReactNode {
  const { t } = useText();
  const { plan } = useAppContext();
  if (useSnapshot(hasFreeSlot, limit) !== false || plan !== 'free') {
    return null;
  }
  return (
    <Notice
      icon={Lock}
      tone="warning"
      text={t(`plans.full.${limit}`, { limit: FREE_LIMITS[limit] })}
      action={{ label: t('plans.seePro'), onPress: () => openPaywall(limit) }}
    />
  );
}
