import type { ReactNode } from 'react';

import type { Account } from '@/data/areas/money/lists';
import type { Paid } from '@/data/areas/money/matching/payments';
import { minor } from '@/domain/money/amount';
import type { Figures, Witness } from '@/domain/money/matching/payment';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

interface SightingRowProps {
  told: Figures;
  witness: Witness;
  accounts: Account[];
}

/** A payment as one source told it. */
export function SightingRow({ told, witness, accounts }: SightingRowProps): ReactNode {
  const { t, format } = useText();
  const names = [told.accountId, told.toAccountId].flatMap(
    (id) => accounts.find((account) => account.id === id)?.name ?? [],
  );
  const amount = minor(Math.sign(told.accountAmount) * told.amount);
  return (
    <ListRow
      title={told.note ?? t('matching.noNote')}
      subtitle={joinParts(t(`matching.witnesses.${witness}`), names.join(' → '))}
      value={format.money(amount, told.currency, { signed: true })}
      detail={format.day(told.day, 'short')}
    />
  );
}

export function PaymentRow({
  payment,
  accounts,
}: {
  payment: Paid;
  accounts: Account[];
}): ReactNode {
  return (
    <SightingRow
      told={payment}
      witness={payment.sightings[0]?.witness ?? 'user'}
      accounts={accounts}
    />
  );
}
