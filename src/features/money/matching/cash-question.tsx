import Banknote from 'lucide-react-native/icons/banknote';
import { type ReactNode, useState } from 'react';

import type { TransactionInput } from '@/data/areas/money/ledger/transaction-values';
import { addTransaction } from '@/data/areas/money/ledger/transactions';
import type { Account } from '@/data/areas/money/lists';
import { cashShortfall } from '@/data/areas/money/matching/cash-shortfall';
import { useLive } from '@/data/engine/live/live';
import { mainAccount } from '@/domain/money/accounts';
import { parseAmount } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { BriefNotice, Notice } from '@/ui/layout/notice';
import { Sheet } from '@/ui/overlays/sheet';
import { OptionField } from '@/ui/pickers/option-picker';

import { AmountField } from '../../shared/amount-field';
import { useAction } from '../../shared/use-action';

interface CashQuestionProps {
  /** The entry about to be saved. Null while it is incomplete. */
  input: TransactionInput | null;
  /** Those saved with it that come first. */
  earlier?: TransactionInput[];
  accounts: Account[];
  isBrief?: boolean;
}

const NONE: TransactionInput[] = [];

/** Shows when an entry would take cash below zero. */
export function CashQuestion(props: CashQuestionProps): ReactNode {
  const { input, earlier = NONE, accounts, isBrief } = props;
  const { t, format } = useText();
  const shortfall = useLive(cashShortfall, input, earlier);
  const cash = accounts.find(({ id }) => id === input?.accountId);
  const sources = accounts.filter(
    ({ id, archived, kind }) =>
      id !== cash?.id && !archived && (kind === 'bank' || kind === 'card'),
  );
  const [open, setOpen] = useState(false);
  const [amount, setAmount] = useState('');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const withdraw = useAction(addTransaction, {
    message: t('matching.cash.saved'),
    undo: true,
    onSaved: () => setOpen(false),
  });
  if (!shortfall || !cash || !input) {
    return null;
  }
  const { currency } = cash;
  const accountId = chosenId ?? (mainAccount(sources) ?? sources[0])?.id;

  function save(): void {
    const parsed = parseAmount(amount, currency, format.marks);
    if (!parsed.ok) {
      withdraw.setProblems({ amount: parsed.problem });
    } else if (accountId) {
      const route = { accountId, toAccountId: cash?.id };
      void withdraw.run({
        type: 'transfer',
        amount: parsed.value,
        currency,
        day: input?.day,
        ...route,
      });
    }
  }

  const Shown = isBrief ? BriefNotice : Notice;
  const addWithdrawal = { label: t('matching.cash.withdrawal'), onPress: () => setOpen(true) };
  return (
    <>
      <Shown
        icon={Banknote}
        tone="warning"
        title={t('matching.cash.title', {
          account: cash.name,
          amount: format.money(shortfall.held, currency),
        })}
        text={t('matching.cash.text')}
        action={accountId ? addWithdrawal : undefined}
      />
      <Sheet
        open={open}
        title={t('matching.cash.withdrawal')}
        onClose={() => setOpen(false)}
        footer={<Button label={t('common.save')} onPress={save} />}
      >
        <AmountField
          autoFocus
          label={t('matching.cash.amount')}
          currency={currency}
          value={amount}
          error={withdraw.errors.amount ?? withdraw.errors.accountAmount}
          onChangeText={setAmount}
          onSubmitEditing={save}
        />
        <OptionField
          label={t('matching.cash.from')}
          options={sources.map(({ id, name }) => ({ value: id, label: name }))}
          value={accountId}
          onChange={setChosenId}
        />
      </Sheet>
    </>
  );
}
