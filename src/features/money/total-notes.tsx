import type { ReactNode } from 'react';

import type { Total } from '@/domain/money/rates/total';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';

/** Says what a converted total rests on and leaves out. Draws nothing for one in a single currency. */
export function TotalNotes({
  total,
  withDate = true,
}: {
  total: Total;
  /** Without it, the rates' date shows only when they were over a week old. */
  withDate?: boolean;
}): ReactNode {
  const { t, format } = useText();
  const asOf = total.oldRatesOf ?? (withDate ? total.ratesAsOf : null);
  const amounts = total.notConverted
    .map(({ amount, currency }) => format.money(amount, currency))
    .join(' · ');
  return (
    <>
      {amounts !== '' && (
        <Text variant="caption" tone="warning">
          {t('money.total.notConverted', { amounts })}
        </Text>
      )}
      {total.approximate && <Text variant="caption">{t('money.total.approximate')}</Text>}
      {asOf && <Text variant="caption">{t('money.total.asOf', { day: format.day(asOf) })}</Text>}
    </>
  );
}
