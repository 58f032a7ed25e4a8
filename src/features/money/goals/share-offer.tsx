import type { ReactNode } from 'react';

import { type ShareOffer, shareOffers, takeShare } from '@/data/areas/money/goals/income-share';
import { declineOffers } from '@/data/areas/money/offers';
import { useLive } from '@/data/engine/live/live';
import { sumOf } from '@/domain/money/amount';
import { useText } from '@/i18n';

import { useAction } from '../../shared/use-action';
import { OfferCard } from '../offer-card';

function Offer({ offer: { goal, parts } }: { offer: ShareOffer }): ReactNode {
  const { t, format } = useText();
  const amount = format.money(sumOf(parts.map((part) => part.amount)), goal.currency);
  const income = format.money(sumOf(parts.map((part) => part.income)), goal.currency);
  const take = useAction(takeShare, {
    message: t('offers.share.taken', { amount, name: goal.name }),
    undo: true,
  });
  const decline = useAction(declineOffers, { message: t('offers.share.skipped'), undo: true });
  return (
    <OfferCard
      testID="share-offer"
      icon={goal.icon}
      tone={goal.color}
      title={t('offers.share.ask', { amount, name: goal.name })}
      subtitle={t('offers.share.of', { count: parts.length, income })}
      yes={{
        label: t(goal.follows ? 'offers.share.transfer' : 'offers.share.take'),
        onPress: () => void take.run(goal.id),
      }}
      no={{
        label: t('offers.share.skip'),
        onPress: () => void decline.run(parts.map(({ id }) => id)),
      }}
    />
  );
}

/** One goal's offer: this one's, or the first that has any. */
export function ShareOfferCard({ goalId }: { goalId?: string }): ReactNode {
  const offer = useLive(shareOffers)?.find(({ goal }) => goal.id === (goalId ?? goal.id));
  return offer && <Offer offer={offer} />;
}
