import type { ReactNode } from 'react';

import { affordability } from '@/data/areas/money/ahead/afford';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { AffordQuestion } from '@/domain/capture/questions/question';
import { type Minor, minor, type Money, parseAmount } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { Notice } from '@/ui/layout/notice';
import { space } from '@/ui/theme/tokens';

function Answer({ price }: { price: Money }): ReactNode {
  const { t, format } = useText();
  const { baseCurrency } = useAppContext().settings;
  const answer = useLive(affordability, price);
  if (!answer || typeof answer === 'string') {
    return answer && <Notice text={t(`ahead.afford.${answer}`)} />;
  }
  const { safe, left, daily, until, fitsFrom } = answer;
  const money = (amount: Minor): string => format.money(amount, baseCurrency);
  const amount = format.money(price.amount, price.currency);
  const fits = left >= 0;
  return (
    <Card gap={space.xs} testID="afford-answer">
      <Text variant="heading" tone={fits ? 'money' : 'warning'} aria-live="polite">
        {t(fits ? 'ahead.afford.yes' : 'ahead.afford.no', { amount })}
      </Text>
      <Text>
        {fits
          ? t('ahead.afford.leaves', {
              left: money(left),
              daily: money(daily),
              day: format.day(until, 'short'),
            })
          : t('ahead.afford.short', { safe: money(safe), short: money(minor(-left)) })}
      </Text>
      {!fits && fitsFrom && (
        <Text tone="muted">{t('ahead.afford.later', { day: format.day(fitsFrom, 'short') })}</Text>
      )}
    </Card>
  );
}

/** Answers "can I afford this?" from safe to spend. Nothing is saved. */
export function AffordAnswer({ amount, currency }: AffordQuestion): ReactNode {
  const { format } = useText();
  const parsed = parseAmount(amount, currency, format.marks);
  return parsed.ok ? (
    <Answer price={{ amount: parsed.value, currency }} />
  ) : (
    <Notice tone="warning" text={format.problem(parsed.problem)} />
  );
}
