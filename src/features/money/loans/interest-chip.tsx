import Percent from 'lucide-react-native/icons/percent';
import { type ReactNode, useState } from 'react';

import type { Account } from '@/data/areas/money/lists';
import { interestFor } from '@/data/areas/money/loans/queries';
import { useLive } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { type Minor, minor, parseAmount } from '@/domain/money/amount';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { Sheet } from '@/ui/overlays/sheet';

import { AmountField } from '../../shared/amount-field';

interface InterestProps {
  loan: Account;
  /** Its amount is what reaches the loan's account, and its id is given once it is saved. */
  payment: { id?: string; day: Day; amount: Minor };
  /** Null follows the loan's terms. */
  value: Minor | null;
  onChange: (interest: Minor | null) => void;
}

function InterestSheet(props: InterestProps & { usual: Minor; onClose: () => void }): ReactNode {
  const { loan, payment, value, usual, onChange, onClose } = props;
  const { t, format } = useText();
  const { currency } = loan;
  const [typed, setTyped] = useState(value === null ? '' : format.amountInput(value, currency));
  const [error, setError] = useState<string>();

  function finish(): void {
    const parsed = typed.trim()
      ? parseAmount(typed, currency, format.marks, { allowZero: true })
      : null;
    if (parsed && !parsed.ok) {
      setError(format.problem(parsed.problem));
    } else if (parsed && parsed.value > payment.amount) {
      setError(t('loans.overPayment'));
    } else {
      onChange(parsed && parsed.value);
      onClose();
    }
  }

  return (
    <Sheet
      title={t('loans.interest')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <AmountField
        label={t('loans.interest')}
        hideLabel
        autoFocus
        allowZero
        currency={currency}
        value={typed}
        placeholder={format.amountInput(usual, currency)}
        hint={t('loans.interestHint')}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={finish}
      />
    </Sheet>
  );
}

/** How a payment into a loan divides, and the way to give its interest. */
export function InterestChip(props: InterestProps): ReactNode {
  const { loan, payment, value } = props;
  const { t, format } = useText();
  const [isOpen, setOpen] = useState(false);
  const usual = useLive(interestFor, loan.id, payment) ?? null;
  if (usual === null || payment.amount <= 0) {
    return null;
  }
  const interest = minor(Math.min(value ?? usual, payment.amount));
  const money = (amount: number): string => format.money(minor(amount), loan.currency);
  return (
    <>
      <Chip
        icon={Percent}
        label={joinParts(
          t('loans.interestOf', { amount: money(interest) }),
          t('loans.principalOf', { amount: money(payment.amount - interest) }),
        )}
        selected={value === null ? undefined : true}
        onPress={() => setOpen(true)}
      />
      {isOpen && <InterestSheet {...props} usual={usual} onClose={() => setOpen(false)} />}
    </>
  );
}
