import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import type { MoneyEntry } from '@/domain/capture/entries';
import { categoryKindOf } from '@/domain/money/transactions';
import { useText } from '@/i18n';
import { TextField } from '@/ui/controls/text-field';
import { CurrencyField } from '@/ui/pickers/currency-picker';
import { DateField } from '@/ui/pickers/date-picker';
import { OptionField } from '@/ui/pickers/option-picker';
import { RepeatField } from '@/ui/pickers/repeat-picker';

import { AmountField } from '../shared/amount-field';
import { type EditorProps, optionsOf } from './editor-props';
import { FieldPair } from './field-pair';
import { TermsFields } from './terms-fields';

const KINDS = ['expense', 'income', 'refund', 'transfer'] as const;

export function MoneyEditor(props: EditorProps<MoneyEntry>): ReactNode {
  const { entry, records, errors, onChange } = props;
  const { t } = useText();
  const { settings } = useAppContext();
  const set = (patch: Partial<MoneyEntry>): void => onChange({ ...entry, ...patch });
  const currency = entry.currency ?? settings.baseCurrency;
  const accounts = optionsOf(records.accounts);
  const categories = records.categories.filter(({ kind }) => kind === categoryKindOf(entry.kind));

  function setKind(kind: MoneyEntry['kind']): void {
    const keepsCategory = categoryKindOf(kind) === categoryKindOf(entry.kind);
    set({
      kind,
      categoryId: keepsCategory ? entry.categoryId : null,
      toAccountId: kind === entry.kind ? entry.toAccountId : null,
    });
  }

  return (
    <>
      <FieldPair>
        <AmountField
          label={t('capture.fields.amount')}
          currency={currency}
          suffix={entry.currency}
          value={entry.amount}
          error={errors.amount}
          onChangeText={(amount) => set({ amount })}
        />
        <OptionField
          label={t('capture.fields.kind')}
          options={KINDS.map((value) => ({ value, label: t(`capture.kinds.${value}`) }))}
          value={entry.kind}
          onChange={setKind}
        />
      </FieldPair>
      <FieldPair>
        <OptionField
          label={t('capture.fields.account')}
          options={accounts}
          value={entry.accountId ?? entry.guess?.accountId}
          error={errors.accountId}
          onChange={(accountId) => set({ accountId })}
        />
        {entry.kind === 'transfer' ? (
          <OptionField
            label={t('capture.fields.toAccount')}
            options={accounts}
            value={entry.toAccountId}
            error={errors.toAccountId}
            onChange={(toAccountId) => set({ toAccountId })}
          />
        ) : (
          !entry.person && (
            <OptionField
              label={t('capture.fields.category')}
              options={optionsOf(categories)}
              value={entry.categoryId}
              onChange={(categoryId) => set({ categoryId })}
            />
          )
        )}
      </FieldPair>
      <FieldPair>
        <DateField
          label={t('capture.fields.date')}
          value={entry.day}
          error={errors.day}
          onChange={(day) => set({ day })}
        />
        {entry.currency && (
          <CurrencyField
            label={t('capture.fields.currency')}
            value={currency}
            suggested={[settings.baseCurrency, ...entry.currencyChoices]}
            onChange={(chosen) => set({ currency: chosen })}
          />
        )}
      </FieldPair>
      {entry.repeat && (
        <RepeatField
          label={t('capture.fields.repeat')}
          start={entry.day}
          value={entry.repeat}
          onChange={(repeat) => set({ repeat })}
          onClear={() => set({ repeat: null })}
        />
      )}
      <TermsFields {...props} currency={currency} />
      <TextField
        label={t('capture.fields.note')}
        value={entry.note}
        error={errors.note}
        onChangeText={(note) => set({ note })}
      />
    </>
  );
}
