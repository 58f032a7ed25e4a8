import type { ReactNode } from 'react';

import { titleOf } from '@/data/areas/money/repeats/views';
import { isSpendingKind } from '@/domain/money/accounts';
import type { Currency } from '@/domain/money/currency';
import { useText } from '@/i18n';
import { TextField } from '@/ui/controls/text-field';
import { SwitchRow } from '@/ui/layout/list-row';
import { DateField } from '@/ui/pickers/date-picker';
import { OptionField } from '@/ui/pickers/option-picker';

import { AmountField } from '../../shared/amount-field';
import type { FieldErrors } from '../../shared/use-action';
import { accountOptions, categoryOptions } from '../options';
import { isBlank, type LoanDraft, type LoanReading, type LoanStart } from './loan-draft';

const PERCENT = '%';

interface LoanFieldsProps {
  start: LoanStart;
  draft: LoanDraft;
  reading: LoanReading;
  currency: Currency;
  errors: FieldErrors;
  onChange: (draft: LoanDraft) => void;
}

/** A debt's rate and payment. The rest shows once either is given. */
export function LoanFields(props: LoanFieldsProps): ReactNode {
  const { start, draft, reading, currency, errors, onChange } = props;
  const { choices, alike, input } = reading;
  const { t } = useText();
  const set = (patch: Partial<LoanDraft>): void => onChange({ ...draft, ...patch });
  const { terms, hasPayments } = start;
  const hasNewRate = terms && input && input.yearlyRate !== terms.yearlyRate;
  const payers = start.accounts.filter(({ kind }) => isSpendingKind(kind));
  return (
    <>
      <TextField
        label={t('loans.rate')}
        keyboardType="decimal-pad"
        suffix={PERCENT}
        value={draft.yearlyRate}
        error={errors.yearlyRate}
        onChangeText={(yearlyRate) => set({ yearlyRate })}
      />
      {hasNewRate && hasPayments && (
        <SwitchRow
          title={t('loans.isChange')}
          subtitle={t('loans.isChangeHint')}
          value={draft.isChange}
          onChange={(isChange) => set({ isChange })}
        />
      )}
      <AmountField
        label={t('loans.payment')}
        currency={currency}
        value={draft.payment}
        hint={
          isBlank(draft)
            ? t('loans.hint')
            : !terms && hasPayments
              ? t('loans.earlierHint')
              : undefined
        }
        error={errors.payment}
        onChangeText={(payment) => set({ payment })}
      />
      {alike && (
        <SwitchRow
          title={t('loans.replaces', { name: titleOf(alike, start) })}
          value={choices.replacesId === alike.id}
          onChange={(replaces) => set({ replaces })}
        />
      )}
      {!isBlank(draft) && (
        <>
          <OptionField
            label={t('loans.payer')}
            options={accountOptions(payers, choices.payerId)}
            value={choices.payerId ?? null}
            error={errors.accountId ?? errors.accountAmount}
            onChange={(payerId) => set({ payerId })}
          />
          <DateField
            label={t('loans.next')}
            min={start.today}
            shortcuts="future"
            value={choices.nextOn}
            error={errors.nextOn}
            onChange={(nextOn) => set({ nextOn })}
          />
          <OptionField
            label={t('loans.category')}
            options={categoryOptions(start.categories, 'expense', choices.categoryId)}
            value={choices.categoryId ?? null}
            onChange={(categoryId) => set({ categoryId })}
          />
        </>
      )}
    </>
  );
}
