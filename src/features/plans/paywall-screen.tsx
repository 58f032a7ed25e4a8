import { useLocalSearchParams } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';

import { useAppContext, useLive } from '@/data/engine/live/live';
import { planStatus } from '@/data/online/account/plan-status';
import { FREE_LIMITS } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { IconTile } from '@/ui/content/icon';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { FieldError } from '@/ui/controls/field';
import { Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';

import { goBack } from '../shared/navigation';
import { ConnectionNotice } from '../shared/online-parts';
import { useServer } from '../shared/server';
import { CurrentPlan } from './current-plan';
import { LIMIT_NAMES, PlanComparison } from './plan-comparison';
import { ActiveChoiceRow } from './plan-rows';
import { Prices } from './prices';
import { type Period, type Upgrade, useUpgrade } from './use-upgrade';

function Buttons({ upgrade, period }: { upgrade: Upgrade; period: Period }): ReactNode {
  const { t } = useText();
  const { plan } = useAppContext();
  const trialAvailable = useLive(planStatus)?.trialAvailable ?? true;
  const { choose, busyWith, paymentPage } = upgrade;
  const offer = upgrade.offer.value;
  const canTry = offer && plan === 'free' && trialAvailable;
  const canBuy = offer?.purchaseAvailable && plan !== 'pro';
  return (
    <>
      {paymentPage && (
        <Notice
          icon={Hourglass}
          tone="xp"
          text={t('online.plan.paying')}
          action={{
            label: t('online.plan.openPayment'),
            onPress: () => void Linking.openURL(paymentPage),
          }}
        />
      )}
      <FieldError error={upgrade.error} />
      {offer && plan === 'free' && (
        <Text variant="caption" align="center">
          {t(canTry ? 'online.plan.trialTerms' : 'online.failures.trial_already_used')}
        </Text>
      )}
      {canBuy && plan === 'trial' && (
        <Text variant="caption" align="center">
          {t('online.plan.chargedAfterTrial')}
        </Text>
      )}
      {canTry && (
        <Button
          label={t('online.plan.startTrial', { days: offer.trialDays })}
          busy={busyWith === 'trial'}
          onPress={() => choose('trial')}
        />
      )}
      {canBuy && (
        <Button
          label={t(`online.plan.subscribe.${period}`)}
          variant={canTry ? 'tinted' : 'primary'}
          busy={busyWith === period}
          onPress={() => choose(period)}
        />
      )}
      {!(canTry && canBuy) && (
        <Button
          label={t(plan === 'free' ? 'plans.notNow' : 'common.done')}
          variant={canTry || canBuy ? 'ghost' : 'secondary'}
          small={Boolean(canTry || canBuy)}
          onPress={goBack}
        />
      )}
    </>
  );
}

export function PaywallScreen(): ReactNode {
  const { t } = useText();
  const { plan } = useAppContext();
  const { unavailable } = useServer();
  const params = useLocalSearchParams<{ limit?: string; reason?: string }>();
  const hit = plan === 'free' ? LIMIT_NAMES.find((name) => name === params.limit) : undefined;
  const [period, setPeriod] = useState<Period>('yearly');
  const upgrade = useUpgrade();
  const offer = plan === 'pro' ? null : upgrade.offer.value;
  return (
    <Screen accent="xp" onClose={goBack} footer={<Buttons upgrade={upgrade} period={period} />}>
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
      <ActiveChoiceRow />
      <CurrentPlan />
      {unavailable ? (
        <Notice text={t(`online.failures.${unavailable}`)} />
      ) : (
        Boolean(upgrade.offer.error) && <ConnectionNotice refresh={upgrade.offer} kept={false} />
      )}
      {offer?.purchaseAvailable && <Prices offer={offer} value={period} onChange={setPeriod} />}
      {offer && (
        <Text variant="caption" align="center">
          {t(
            offer.purchaseAvailable
              ? 'online.plan.renewalTerms'
              : 'online.failures.purchase_not_set_up',
          )}
        </Text>
      )}
      <PlanComparison hit={hit} />
      <Text variant="caption">{t('plans.everyPlan')}</Text>
      <Text variant="caption">{t('plans.ecb')}</Text>
    </Screen>
  );
}
