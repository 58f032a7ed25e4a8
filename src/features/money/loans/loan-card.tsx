import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Account } from '@/data/areas/money/lists';
import type { LoanOutlook } from '@/data/areas/money/loans/queries';
import { ONE_PERCENT, RATE_DECIMALS } from '@/domain/money/loans/terms';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

/** When a loan ends and what it costs or, for a debt with no terms, the way to give them. */
export function LoanCard({
  account,
  loan,
}: {
  account: Account;
  loan: LoanOutlook | null;
}): ReactNode {
  const { t, format } = useText();
  const { id, currency } = account;
  const edit = (): void => router.push({ pathname: '/account-form', params: { id } });
  if (!loan) {
    return (
      <Card rows>
        <ListRow title={t('loans.setUp')} subtitle={t('loans.setUpHint')} chevron onPress={edit} />
      </Card>
    );
  }
  const { payoff, interestPaid } = loan;
  const terms = t('loans.terms', {
    payment: format.money(loan.payment, currency),
    rate: format.number(loan.terms.yearlyRate / ONE_PERCENT, RATE_DECIMALS),
  });
  const isRunning = payoff !== null && payoff.payments > 0;
  const ended = t(payoff ? 'loans.paidOff' : 'loans.never');
  return (
    <Card rows testID="loan-card">
      <ListRow
        title={isRunning ? t('loans.payoff', { month: format.month(payoff.day, 'year') }) : ended}
        titleTone={payoff ? undefined : 'danger'}
        subtitle={joinParts(terms, isRunning && t('loans.left', { count: payoff.payments }))}
        chevron
        onPress={edit}
      />
      {interestPaid > 0 && (
        <ListRow title={t('loans.interestPaid')} value={format.money(interestPaid, currency)} />
      )}
      {isRunning && payoff.interest > 0 && (
        <ListRow title={t('loans.interestLeft')} value={format.money(payoff.interest, currency)} />
      )}
    </Card>
  );
}
