import { useAppContext, useLive } from '@/data/engine/live/live';
import { planStatus } from '@/data/online/account/plan-status';
import { useText } from '@/i18n';
import { localDayOf } from '@/platform/clock';

/** The plan's name, and a sentence on where it stands. */
export function usePlanWords(): { name: string; state: string } {
  const { t, format } = useText();
  const { plan } = useAppContext();
  const status = useLive(planStatus);
  const on = (instant: string): { date: string } => ({
    date: format.day(localDayOf(Date.parse(instant))),
  });

  function state(): string {
    if (plan === 'free') {
      if (status?.renewalUnpaid) {
        return t('online.plan.unpaid');
      }
      if (status?.name === 'pro') {
        return t('online.plan.unconfirmed');
      }
      return status?.trialEndsAt ? t('online.plan.trialUsed') : t('online.plan.freeState');
    }
    if (!status?.endsAt) {
      return t('plans.active');
    }
    if (status.cancelled) {
      return t('online.plan.cancelled', on(status.endsAt));
    }
    return t(status.renews ? 'online.plan.renews' : 'online.plan.ends', on(status.endsAt));
  }

  const kind = plan === 'pro' ? (status?.period ?? plan) : plan;
  return { name: t(`online.plan.names.${kind}`), state: state() };
}
