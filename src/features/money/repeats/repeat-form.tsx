import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  createRepeat,
  deleteRepeat,
  editRepeat,
  type RuleInput,
} from '@/data/areas/money/repeats/rules';
import type { Change } from '@/data/engine/store/change';
import { parseAmount } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { categoryKindOf, type EntryType } from '@/domain/money/transactions';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Segmented } from '@/ui/controls/segmented';
import { TextField } from '@/ui/controls/text-field';
import { Screen } from '@/ui/layout/screen';
import { CurrencyField } from '@/ui/pickers/currency-picker';
import { OptionField } from '@/ui/pickers/option-picker';

import { AmountField } from '../../shared/amount-field';
import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { defaultsFor } from '../entry/entry-start';
import { accountOptions, categoryOptions } from '../options';
import { repeatDraftOf, type RepeatStart, repeatStart } from './repeat-draft';
import { TimingFields } from './timing-fields';

const REPEAT_TYPES: EntryType[] = ['expense', 'income', 'transfer'];

async function saveRepeat(change: Change, id: string | undefined, input: RuleInput): Promise<void> {
  await (id ? editRepeat(change, id, input) : createRepeat(change, input));
}

function RepeatForm({ start }: { start: RepeatStart }): ReactNode {
  const { t, format } = useText();
  const { rule, accounts, categories } = start;
  const { values, set, leave } = useDraft(repeatDraftOf(start, format));
  const onSaved = (): void => leave('/money?tab=upcoming');
  const save = useAction(saveRepeat, { message: t('common.saved'), onSaved });
  const remove = useAction(deleteRepeat, {
    message: t('budgets.repeats.deleted'),
    undo: true,
    onSaved,
  });
  const { errors } = save;
  const currencyOf = (wanted: string | null): Currency =>
    accounts.find(({ id }) => id === wanted)?.currency ?? values.currency;
  const isTransfer = values.type === 'transfer';
  const arrivesIn = currencyOf(values.toAccountId);
  const isExchange = isTransfer && arrivesIn !== values.currency;

  function setType(type: EntryType): void {
    const { categoryId, toAccountId } = defaultsFor(start, type);
    const currency = type === 'transfer' ? currencyOf(values.accountId) : values.currency;
    if (type !== values.type) {
      set({ type, categoryId, currency, toAccountId: values.toAccountId ?? toAccountId });
    }
  }

  function setAccount(accountId: string): void {
    const followsAccount = isTransfer || values.currency === currencyOf(values.accountId);
    set({ accountId, currency: followsAccount ? currencyOf(accountId) : values.currency });
  }

  function submit(): void {
    const sent = parseAmount(values.amount, values.currency, format.marks);
    const received =
      isExchange && values.toAmount.trim()
        ? parseAmount(values.toAmount, arrivesIn, format.marks)
        : null;
    if (!sent.ok) {
      save.setProblems({ amount: sent.problem });
    } else if (received && !received.ok) {
      save.setProblems({ toAmount: received.problem });
    } else {
      void save.run(rule?.id, { ...values, amount: sent.value, toAmount: received?.value });
    }
  }

  return (
    <FormScreen
      title={t(rule ? 'budgets.repeats.edit' : 'budgets.repeats.new')}
      accent="money"
      onSave={submit}
      error={errors.form}
    >
      <Segmented
        label={t('money.type')}
        options={REPEAT_TYPES.map((value) => ({ value, label: t(`money.types.${value}`) }))}
        value={values.type}
        onChange={setType}
      />
      <TextField
        label={t('common.name')}
        autoFocus={!rule}
        value={values.note}
        error={errors.note}
        onChangeText={(note) => set({ note })}
      />
      <AmountField
        label={t('common.amount')}
        currency={values.currency}
        value={values.amount}
        error={errors.amount}
        onChangeText={(amount) => set({ amount })}
        onSubmitEditing={submit}
      />
      <OptionField
        label={t(isTransfer ? 'money.entry.from' : 'money.account')}
        options={accountOptions(accounts, values.accountId)}
        value={values.accountId}
        error={errors.accountId}
        onChange={setAccount}
      />
      {isTransfer ? (
        <OptionField
          label={t('money.entry.to')}
          options={accountOptions(accounts, values.toAccountId)}
          value={values.toAccountId}
          error={errors.toAccountId}
          onChange={(toAccountId) => set({ toAccountId, toAmount: '' })}
        />
      ) : (
        <OptionField
          label={t('budgets.form.category')}
          options={categoryOptions(categories, categoryKindOf(values.type), values.categoryId)}
          value={values.categoryId}
          error={errors.categoryId}
          onChange={(categoryId) => set({ categoryId })}
        />
      )}
      {isExchange && (
        <AmountField
          label={t('money.entry.received')}
          currency={arrivesIn}
          value={values.toAmount}
          hint={t('budgets.repeats.followRate')}
          error={errors.toAmount}
          onChangeText={(toAmount) => set({ toAmount })}
        />
      )}
      <TimingFields values={values} set={set} errors={errors} isNew={!rule} />
      {!isTransfer && (
        <CurrencyField
          label={t('common.currency')}
          value={values.currency}
          error={errors.currency ?? errors.accountAmount}
          onChange={(currency) => set({ currency })}
        />
      )}
      {rule && (
        <Button
          variant="ghost"
          tone="danger"
          label={t('budgets.repeats.delete')}
          onPress={() => void remove.run(rule.id)}
        />
      )}
    </FormScreen>
  );
}

/** Creates a repeating transaction or, given an `id`, edits one. */
export function RepeatFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const start = useSnapshot(repeatStart, id);
  if (!start) {
    return <Screen />;
  }
  return id && !start.rule ? <GoneScreen kind="money" /> : <RepeatForm start={start} />;
}
