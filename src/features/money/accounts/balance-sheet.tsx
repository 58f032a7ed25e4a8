import { type ReactNode, useState } from 'react';

import type { AccountDetail } from '@/data/areas/money/ledger/account-views';
import { setBalance } from '@/data/areas/money/stated/actions';
import { useAppContext } from '@/data/engine/live/live';
import { minor, parseAmount } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { SwitchRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';
import { DateField } from '@/ui/pickers/date-picker';

import { AmountField } from '../../shared/amount-field';
import { useAction } from '../../shared/use-action';
import { closeAsking } from '../../shared/use-draft';
import { asShown, balanceLabel } from './wording';

export function BalanceSheet({
  account,
  title,
  onClose,
}: {
  account: AccountDetail;
  title: string;
  onClose: () => void;
}): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const { id, kind, currency, inGoals } = account;
  const [text, setText] = useState('');
  const [day, setDay] = useState(today);
  const [withGoals, setWithGoals] = useState(true);
  const expected = minor(account.balance + (withGoals ? inGoals : 0));
  const save = useAction(setBalance, { message: t('money.accounts.balanceSet'), undo: true });

  async function submit(): Promise<void> {
    const parsed = parseAmount(text, currency, format.marks, {
      allowZero: true,
      allowNegative: true,
    });
    if (!parsed.ok) {
      save.setProblems({ balance: parsed.problem });
    } else if ((await save.run(id, asShown(kind, parsed.value), { day, withGoals })).ok) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={() => closeAsking(text !== '', onClose)}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <AmountField
        label={balanceLabel(t, kind)}
        autoFocus
        allowZero
        allowNegative
        currency={currency}
        value={text}
        placeholder={format.amountInput(asShown(kind, expected), currency)}
        hint={t('money.accounts.setBalanceHint')}
        error={save.errors.balance ?? save.errors.form}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {inGoals > 0 && (
        <SwitchRow
          title={t('money.accounts.withGoals', { amount: format.money(inGoals, currency) })}
          value={withGoals}
          onChange={setWithGoals}
        />
      )}
      <DateField
        label={t('common.date')}
        value={day}
        max={today}
        error={save.errors.day}
        onChange={setDay}
      />
    </Sheet>
  );
}
