import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { cancelPlan } from '@/data/account/billing';
import { planStatus } from '@/data/account/plan-status';
import { useLive } from '@/data/store/live';
import { useText } from '@/i18n';
import { Notice } from '@/ui/notice';
import { confirm } from '@/ui/overlays';

import { useRequest } from '../shared/use-request';
import { usePlanWords } from './use-plan-words';

export function CurrentPlan(): ReactNode {
  const { t } = useText();
  const { name, state } = usePlanWords();
  const status = useLive(planStatus);
  const cancel = useRequest(cancelPlan, { toast: true });
  const label = t(status?.name === 'trial' ? 'online.plan.cancelTrial' : 'online.plan.cancel');

  async function askToCancel(): Promise<void> {
    const sure = await confirm({
      title: t('online.plan.cancelTitle'),
      message: t('online.plan.cancelBody'),
      confirmLabel: label,
      cancelLabel: t('online.plan.keep'),
      destructive: true,
    });
    if (sure) {
      await cancel.run();
    }
  }

  const cancellable = status?.renews || (status?.name === 'trial' && !status.cancelled);
  return (
    <Notice
      icon={CircleCheck}
      tone="money"
      title={name}
      text={state}
      action={cancellable ? { label, onPress: askToCancel } : undefined}
    />
  );
}
