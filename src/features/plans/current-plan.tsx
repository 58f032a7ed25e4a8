import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useAppContext, useLive } from '@/data/engine/live/live';
import { cancelPlan, resumePlan } from '@/data/online/account/billing';
import { planStatus } from '@/data/online/account/plan-status';
import { useText } from '@/i18n';
import { Notice } from '@/ui/layout/notice';
import { confirm } from '@/ui/overlays/overlays';

import { useRequest } from '../shared/use-request';
import { usePlanWords } from './use-plan-words';

/** Draws nothing on the free plan, unless a renewal may still be charged. */
export function CurrentPlan(): ReactNode {
  const { t } = useText();
  const { name, state } = usePlanWords();
  const { plan } = useAppContext();
  const status = useLive(planStatus);
  const cancel = useRequest(cancelPlan, { toast: true });
  const resume = useRequest(resumePlan, { toast: true });
  const label = t(status?.name === 'trial' ? 'online.plan.cancelTrial' : 'online.plan.cancel');

  async function askToCancel(): Promise<void> {
    const sure = await confirm({
      title: t('online.plan.cancelTitle'),
      message: t(plan === 'free' ? 'online.plan.cancelUnpaidBody' : 'online.plan.cancelBody'),
      confirmLabel: label,
      cancelLabel: t(plan === 'free' ? 'plans.notNow' : 'online.plan.keep'),
      destructive: true,
    });
    if (sure) {
      await cancel.run();
    }
  }

  if (plan === 'free') {
    return status?.renewalUnpaid ? (
      <Notice tone="warning" text={state} action={{ label, onPress: askToCancel }} />
    ) : null;
  }
  const cancellable = status?.renews || (status?.name === 'trial' && !status.cancelled);
  const resumeAction =
    status?.cancelled && status.source !== 'operator'
      ? { label: t('online.plan.resume'), onPress: () => void resume.run() }
      : undefined;
  return (
    <Notice
      icon={CircleCheck}
      tone="money"
      title={name}
      text={state}
      action={cancellable ? { label, onPress: askToCancel } : resumeAction}
    />
  );
}
