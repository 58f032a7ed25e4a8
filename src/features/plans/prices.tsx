import type { ReactNode } from 'react';

import type { Wire } from '@/data/online/api/contract';
import { minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { themedStyles } from '@/ui/theme/theme';
import { CARD_PADDING, radius, space, tint } from '@/ui/theme/tokens';

import type { Period } from './use-upgrade';

interface PricesProps {
  offer: Wire<'Offer'>;
  value: Period;
  onChange: (period: Period) => void;
}

export function Prices({ offer, value, onChange }: PricesProps): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const prices = { yearly: offer.yearlyPrice, monthly: offer.monthlyPrice };
  // Rounded down, so that it never promises more than it saves.
  const saved = Math.floor(100 - (100 * prices.yearly) / (12 * prices.monthly)) / 100;
  return (
    <Row role="radiogroup" aria-label={t('online.plan.period')} align="stretch" gap={space.md}>
      {(['yearly', 'monthly'] as const).map((period) => (
        <Touchable
          key={period}
          role="radio"
          aria-checked={period === value}
          onPress={() => onChange(period)}
          style={[styles.price, period === value && styles.chosen]}
        >
          <Row wrap justify="space-between">
            <Text tone={period === value ? 'text' : 'muted'}>{t(`online.plan.${period}`)}</Text>
            {period === 'yearly' && saved > 0 && (
              <Text variant="label" tone="money">
                {t('online.plan.save', { percent: format.percent(saved) })}
              </Text>
            )}
          </Row>
          <Text variant="heading" tabular>
            {format.money(minor(prices[period]), offer.currency)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  price: {
    flex: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    padding: CARD_PADDING,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.xp, backgroundColor: tint(colors.xp) },
}));
