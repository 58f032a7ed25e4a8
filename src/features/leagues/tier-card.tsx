import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { KeptStanding } from '@/data/online/leagues/kept';
import { tierNumbered, TIERS, timeLeft } from '@/domain/leagues';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { themedStyles, useColor } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

import { useNow } from '../shared/use-now';
import { TIER_LOOKS, TierBadge } from './tier-badge';

function Countdown({ endsAt, serverTime, receivedAt }: KeptStanding): ReactNode {
  const { t, format } = useText();
  const sinceReply = Math.max(0, useNow() - receivedAt);
  const { days, hours, minutes } = timeLeft(
    Date.parse(endsAt) - Date.parse(serverTime) - sinceReply,
  );
  const time =
    days > 0
      ? t('online.league.daysAndHours', { days, hours })
      : format.duration(hours * 60 + minutes);
  return (
    <Row gap={6}>
      <Icon icon={Clock} size={15} />
      <Text variant="caption" grow>
        {days + hours + minutes > 0
          ? t('online.league.endsIn', { time })
          : t('online.league.ended')}
      </Text>
    </Row>
  );
}

export function TierCard({ standing }: { standing: KeptStanding }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const tier = tierNumbered(standing.tier);
  const reached = { backgroundColor: useColor(TIER_LOOKS[tier].tone) };
  const next = TIERS[standing.tier];
  return (
    <Card gap={space.md}>
      <Row gap={space.md}>
        <TierBadge tier={tier} size={60} />
        <Column grow gap={2}>
          <Text variant="heading" level={2}>
            {t(`online.tiers.${tier}`)}
          </Text>
          <Countdown {...standing} />
        </Column>
      </Row>
      <Column gap={6}>
        <Row gap={space.xs} aria-hidden>
          {TIERS.map((step, index) => (
            <View key={step} style={[styles.step, index < standing.tier && reached]} />
          ))}
        </Row>
        <Row wrap justify="space-between">
          <Text variant="caption">
            {t('online.league.tierOf', { tier: standing.tier, total: TIERS.length })}
          </Text>
          {next && (
            <Text variant="caption">
              {t('online.league.next', { tier: t(`online.tiers.${next}`) })}
            </Text>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.line },
}));
