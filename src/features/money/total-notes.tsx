import type { ReactNode } from 'react';

import type { Day } from '@/domain/calendar/days';
import type { Total } from '@/domain/money/rates/total';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';

/** What a converted total leaves out or only estimates. */
export function TotalGaps({ total }: { total: Total }): ReactNode {
  const { t, format } = useText();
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
    </>
  );
}

export function RatesDate({ day }: { day: Day | null | undefined }): ReactNode {
  const { t, format } = useText();
  return day && <Text variant="caption">{t('money.total.asOf', { day: format.day(day) })}</Text>;
}

/** Says what a converted total rests on and leaves out. Draws nothing for one in a single currency. */
export function TotalNotes({
  total,
  withDate = true,
}: {
  total: Total;
  /** Without it, the rates' date shows only when they were over a week old. */
  withDate?: boolean;
}): ReactNode {
  return (
    <>
      <TotalGaps total={total} />
      <RatesDate day={total.oldRatesOf ?? (withDate ? total.ratesAsOf : null)} />
    </>
  );
}
