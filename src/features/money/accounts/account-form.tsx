import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { type AccountDetail, accountDetail } from '@/data/areas/money/ledger/account-views';
import { type AccountInput, createAccount, editAccount } from '@/data/areas/money/ledger/accounts';
import { type LoanInput, removeLoanTerms, setLoanTerms } from '@/data/areas/money/loans/actions';
import { useAppContext } from '@/data/engine/live/live';
import type { Change } from '@/data/engine/store/change';
import { ACCOUNT_KINDS, type AccountKind } from '@/domain/money/accounts';
import { parseAmount } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { ChipField } from '@/ui/controls/chip-field';
import { TextField } from '@/ui/controls/text-field';
import { CurrencyField } from '@/ui/pickers/currency-picker';

import { AmountField } from '../../shared/amount-field';
import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { isBlank, loanDraftOf, type LoanStart, loanStart, readLoan } from '../loans/loan-draft';
import { LoanFields } from '../loans/loan-fields';
import { ACCOUNT_LOOKS } from '../options';
import { asShown, balanceLabel } from './wording';

async function saveAccount(
  change: Change,
  id: string | null,
  whole: AccountInput,
  edits: Partial<AccountInput>,
  /** Null removes the terms, and undefined leaves them. */
  loan: LoanInput | null | undefined,
): Promise<string> {
  const savedId = id
    ? await editAccount(change, id, edits)
    : (await createAccount(change, whole)).id;
  if (loan !== undefined) {
    await (loan ? setLoanTerms(change, savedId, loan) : removeLoanTerms(change, savedId));
  }
  return savedId;
}

function AccountForm({
  account,
  kind: startKind,
  start,
}: {
  account: AccountDetail | null;
  kind: AccountKind;
  start: LoanStart;
}): ReactNode {
  const { t, format } = useText();
  const { settings } = useAppContext();
  const { values, touched, set, leave } = useDraft({
    name: account?.name ?? '',
    kind: startKind,
    currency: account?.currency ?? settings.baseCurrency,
    balance: account?.openedWith
      ? format.amountInput(asShown(account.kind, account.openedWith), account.currency)
      : '',
    loan: loanDraftOf(start, account?.currency ?? settings.baseCurrency, format),
  });
  const save = useAction(saveAccount, {
    message: t('common.saved'),
    undo: account !== null && touched.loan !== undefined,
    onSaved(id) {
      leave('/accounts');
      if (account && id !== account.id) {
        router.dismissTo('/accounts');
      }
    },
  });
  const { name, kind, currency, balance } = values;
  const locked = account?.hasRecords === true;
  const loan = readLoan(values.loan, start, values, format.marks);
  const isLoan = kind === 'debt' && !isBlank(values.loan);

  async function submit(): Promise<void> {
    const parsed = parseAmount(balance.trim() || '0', currency, format.marks, {
      allowZero: true,
      allowNegative: true,
    });
    if (!parsed.ok || (isLoan && !loan.input)) {
      save.setProblems({
        ...(!parsed.ok && { openingBalance: parsed.problem }),
        ...(isLoan && loan.problems),
      });
      return;
    }
    const isStated = !locked && (balance.trim() !== '' || Boolean(account?.openedWith));
    const openingBalance = isStated ? asShown(kind, parsed.value) : undefined;
    const { balance: typed, loan: terms, ...edits } = touched;
    // The same figure means something else under another kind or currency.
    const isRestated = (typed ?? edits.kind ?? edits.currency) !== undefined;
    await save.run(
      account?.id ?? null,
      { name, kind, currency, openingBalance },
      isRestated ? { ...edits, openingBalance } : edits,
      terms || isRestated ? (isLoan ? loan.input : null) : undefined,
    );
  }

  return (
    <FormScreen
      title={t(account ? 'money.accounts.edit' : 'money.accounts.new')}
      accent="money"
      onSave={submit}
      error={save.errors.form}
    >
      <TextField
        label={t('common.name')}
        autoFocus={!account}
        value={name}
        error={save.errors.name}
        onChangeText={(text) => set({ name: text })}
        onSubmitEditing={submit}
      />
      <ChipField
        label={t('money.type')}
        options={ACCOUNT_KINDS.map((value) => ({
          value,
          icon: ACCOUNT_LOOKS[value].icon,
          label: t(`money.accounts.kinds.${value}`),
        }))}
        value={kind}
        onChange={(chosen) => set({ kind: chosen })}
      />
      <CurrencyField
        label={t('common.currency')}
        value={currency}
        disabled={locked}
        hint={locked ? format.problem({ code: 'currencyLocked' }) : undefined}
        error={save.errors.currency}
        onChange={(code) => set({ currency: code })}
      />
      {!locked && (
        <AmountField
          label={balanceLabel(t, kind)}
          allowZero
          allowNegative
          currency={currency}
          value={balance}
          error={save.errors.openingBalance}
          onChangeText={(text) => set({ balance: text })}
          onSubmitEditing={submit}
        />
      )}
      {kind === 'debt' && (
        <LoanFields
          start={start}
          draft={values.loan}
          reading={loan}
          currency={currency}
          errors={save.errors}
          onChange={(draft) => set({ loan: draft })}
        />
      )}
    </FormScreen>
  );
}

/** Creates an account of the given `kind` or, given an `id`, edits one. */
export function AccountFormScreen(): ReactNode {
  const { id, kind } = useLocalSearchParams<{ id?: string; kind?: string }>();
  const account = useSnapshot(accountDetail, id ?? '');
  const start = useSnapshot(loanStart, id ?? '');
  if (!start || (id && !account)) {
    return <GoneScreen kind="money" loading={!start || account === undefined} />;
  }
  return (
    <AccountForm
      account={account ?? null}
      start={start}
      kind={account?.kind ?? ACCOUNT_KINDS.find((known) => known === kind) ?? 'bank'}
    />
  );
}
