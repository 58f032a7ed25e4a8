import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { type Minor, minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { MarkedText } from '@/ui/content/marked-text';

/** What a period's spending left of its income, in the base currency. */
export function KeptLine({ spent, earned }: { spent: Minor; earned: Minor }): ReactNode {
  const { t, format } = useText();
  const { baseCurrency } = useAppContext().settings;
  const whole = (amount: number): string =>
    format.money(minor(amount), baseCurrency, { whole: true });
  const amounts = { earned: whole(earned), amount: whole(Math.abs(earned - spent)) };
  const isKept = spent <= earned;
  const key = isKept ? 'worth.reports.kept' : 'worth.reports.beyond';
  return (
    <MarkedText variant="caption" tones={[isKept ? 'money' : 'warning']}>
      {earned > 0 ? t(key, amounts) : t('worth.reports.noIncome')}
    </MarkedText>
  );
}
