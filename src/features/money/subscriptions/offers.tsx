import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { declineOffers } from '@/data/areas/money/offers';
import { editRepeat } from '@/data/areas/money/repeats/editing';
import { titleOf } from '@/data/areas/money/repeats/views';
import { acceptRepeatOffer, type RepeatOffer } from '@/data/areas/money/subscriptions/found';
import type { PriceRise } from '@/data/areas/money/subscriptions/rises';
import type { RunningCosts } from '@/data/areas/money/subscriptions/views';
import { type Minor, minor } from '@/domain/money/amount';
import { yearlyCost } from '@/domain/money/repeats/yearly';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';

import { useAction } from '../../shared/use-action';
import { OfferCard } from '../offer-card';
import { looksOf } from '../repeats/due-rows';

export function FoundCard({
  offer,
  names,
}: {
  offer: RepeatOffer;
  names: RunningCosts;
}): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { id, content, schedule, nextOn, payments, varies, roseFrom } = offer;
  const accept = useAction(acceptRepeatOffer, { message: t('offers.found.added'), undo: true });
  const decline = useAction(declineOffers, { message: t('offers.found.declined'), undo: true });
  const money = (amount: Minor): string => format.money(amount, content.currency);
  return (
    <OfferCard
      testID="found-repeat"
      {...looksOf(wording, names, content)}
      detail={t('offers.aYear', { amount: money(yearlyCost(content.amount, schedule)) })}
      subtitle={
        <>
          <Text variant="caption">
            {joinParts(
              format.repeat(schedule),
              t('budgets.repeats.nextOn', { day: format.day(nextOn, 'short') }),
              t(varies ? 'offers.found.seenVarying' : 'offers.found.seen', {
                times: payments.length,
              }),
            )}
          </Text>
          {roseFrom !== null && content.type === 'expense' && (
            <Text variant="caption" tone="warning">
              {t('offers.rise.from', { amount: money(roseFrom) })}
            </Text>
          )}
        </>
      }
      yes={{ label: t('offers.found.add'), onPress: () => void accept.run(id) }}
      no={{ label: t('offers.found.decline'), onPress: () => void decline.run([id]) }}
    />
  );
}

export function RiseCard({ rise, names }: { rise: PriceRise; names: RunningCosts }): ReactNode {
  const { t, format } = useText();
  const { id, rule, amount } = rise;
  const update = useAction(editRepeat, { message: t('common.saved'), undo: true });
  const decline = useAction(declineOffers, { message: t('offers.rise.kept'), undo: true });
  const money = (size: Minor): string => format.money(size, rule.currency);
  return (
    <OfferCard
      testID="price-rise"
      icon={TrendingUp}
      tone="warning"
      title={t('offers.rise.title', { name: titleOf(rule, names), amount: money(amount) })}
      subtitle={t('offers.rise.costs', {
        was: money(rule.amount),
        more: money(yearlyCost(minor(amount - rule.amount), rule.schedule)),
      })}
      yes={{ label: t('offers.rise.update'), onPress: () => void update.run(rule.id, { amount }) }}
      no={{ label: t('offers.rise.keep'), onPress: () => void decline.run([id]) }}
    />
  );
}
