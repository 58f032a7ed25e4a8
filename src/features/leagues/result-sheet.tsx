import type { ReactNode } from 'react';

import { useLive } from '@/data/engine/live/live';
import { keptStanding, markResultSeen } from '@/data/online/leagues/kept';
import { refreshStanding } from '@/data/online/leagues/standing';
import { asDay } from '@/domain/calendar/days';
import { tierNumbered } from '@/domain/leagues';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Sheet } from '@/ui/overlays/sheet';
import { space } from '@/ui/theme/tokens';

import { useServer } from '../shared/server';
import { useAction } from '../shared/use-action';
import { TierBadge } from './tier-badge';

/** Each week's result, oldest first, until it is closed once on any of the account's devices. */
export function ResultSheet(): ReactNode {
  const { t, format } = useText();
  const server = useServer();
  const markSeen = useAction(markResultSeen);
  const result = useLive(keptStanding)?.result;
  if (!result) {
    return null;
  }
  const { weekStart, outcome, rank, groupSize, weeklyXp } = result;
  const tier = tierNumbered(result.toTier);

  async function close(): Promise<void> {
    await markSeen.run(weekStart);
    // If this fails, the next refresh tells the server.
    await refreshStanding(server).catch(() => undefined);
  }

  return (
    <Sheet
      title={t('online.result.title')}
      onClose={close}
      footer={<Button label={t('online.result.close')} tone="xp" onPress={close} />}
    >
      <Column align="center" gap={space.md}>
        <Text variant="caption">
          {t('online.result.week', { date: format.day(asDay(weekStart)) })}
        </Text>
        <TierBadge tier={tier} size={84} />
        <Text variant="heading" align="center">
          {t(`online.result.${outcome}`, { tier: t(`online.tiers.${tier}`) })}
        </Text>
        <Text tone="muted" align="center">
          {t('online.result.place', { rank, size: groupSize, amount: format.number(weeklyXp) })}
        </Text>
      </Column>
    </Sheet>
  );
}
