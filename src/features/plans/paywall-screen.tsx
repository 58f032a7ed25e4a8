import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppContext } from '@/data/store/live';
import { FREE_LIMITS } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { goBack } from '../shared/navigation';
import { LIMIT_NAMES, PlanComparison } from './plan-comparison';

export function PaywallScreen(): ReactNode {
  const { t } = useText();
  const free = useAppContext().plan === 'free';
  const params = useLocalSearchParams<{ limit?: string; reason?: string }>();
  const hit = free ? LIMIT_NAMES.find((name) => name === params.limit) : undefined;
  const footer = (
    <Button label={t(free ? 'plans.notNow' : 'common.done')} variant="secondary" onPress={goBack} />
  );
  return (
    <Screen accent="xp" onClose={goBack} footer={footer}>
      <Column align="center" gap={space.sm}>
        <IconTile icon={Crown} size={56} />
        <Text variant="title" level={1} align="center">
          {t('plans.title')}
        </Text>
        <Text tone="muted" align="center">
          {t('plans.body')}
        </Text>
      </Column>
      {hit && (
        <Notice icon={Lock} tone="xp" text={t(`plans.hit.${hit}`, { limit: FREE_LIMITS[hit] })} />
      )}
      {hit && params.reason === 'readOnly' && <Notice tone="warning" text={t('plans.readOnly')} />}
      {!free && <Notice icon={CircleCheck} tone="money" text={t('plans.active')} />}
      <PlanComparison hit={hit} />
      <Text variant="caption">{t('plans.everyPlan')}</Text>
      <Text variant="caption">{t('plans.ecb')}</Text>
    </Screen>
  );
}
