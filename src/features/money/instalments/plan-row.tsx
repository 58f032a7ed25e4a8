import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ListedPlan } from '@/data/areas/money/instalments/views';
import { useAppContext } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import { useText, type Wording } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

import { categoryName } from '../../shared/names';
import { planHref } from '../../shared/navigation';

export function planTitle(t: Wording['t'], { note, category }: ListedPlan): string {
  return note ?? categoryName(t, category);
}

/** How a plan with nothing left came to its end. */
export function endingOf(
  t: Wording['t'],
  { paidOffOn, refunded, accountAmount }: ListedPlan,
): string {
  if (refunded >= -accountAmount) {
    return t('instalments.refunded');
  }
  return t(paidOffOn ? 'instalments.paidOff' : 'instalments.finished');
}

export function PlanRow({ plan }: { plan: ListedPlan }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const { card, category, parts, left } = plan;
  const later = parts.filter(({ day }) => day > today);
  const [next] = later;
  const status = next ? t('instalments.toGo', { count: later.length }) : endingOf(t, plan);
  return (
    <ListRow
      testID="instalment-plan"
      title={planTitle(t, plan)}
      subtitle={joinParts(status, card.name)}
      icon={category?.icon ?? 'tag'}
      tone={category?.color ?? 'gray'}
      value={next && format.money(left, card.currency)}
      detail={next && t('instalments.aMonth', { amount: format.money(next.amount, card.currency) })}
      onPress={() => router.push(planHref(plan.id))}
    />
  );
}
