import type { ReactNode } from 'react';

import type { Account } from '@/data/areas/money/lists';
import { useAppContext } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import type { NumberMarks, Parsed } from '@/domain/decimal';
import { isSpendingKind } from '@/domain/money/accounts';
import { type Minor, minor, parseAmount } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { SwitchRow } from '@/ui/layout/list-row';
import { DateField } from '@/ui/pickers/date-picker';

import { AmountField } from '../../shared/amount-field';
import type { FieldErrors } from '../../shared/use-action';
import { asShown, balanceLabel } from './wording';

export interface BalanceValues {
  text: string;
  day: Day;
  countsAsSpending: boolean;
}

/** The signed balance that a typed figure stands for. */
export function parseBalance(text: string, account: Account, marks: NumberMarks): Parsed<Minor> {
  const parsed = parseAmount(text, account.currency, marks, {
    allowZero: true,
    allowNegative: true,
  });
  return parsed.ok ? { ok: true, value: asShown(account.kind, parsed.value) } : parsed;
}

interface BalanceFieldsProps {
  account: Account;
  values: BalanceValues;
  /** What the entries lead to, where that is known. */
  expected: Minor | undefined;
  errors: FieldErrors;
  autoFocus?: boolean;
  onChange: (patch: Partial<BalanceValues>) => void;
  onSubmit: () => void;
  /** Further switches. */
  children?: ReactNode;
}

export function BalanceFields(props: BalanceFieldsProps): ReactNode {
  const { account, values, expected, errors, autoFocus, onChange, onSubmit, children } = props;
  const { t, format } = useText();
  const { today } = useAppContext();
  const { kind, currency } = account;
  const typed = parseBalance(values.text, account, format.marks);
  const difference = typed.ok && expected !== undefined ? typed.value - expected : 0;
  const comparison =
    expected !== undefined &&
    difference !== 0 &&
    t('money.stated.compared', {
      expected: format.money(asShown(kind, expected), currency),
      difference: format.money(minor(Math.abs(difference)), currency),
    });
  return (
    <>
      <AmountField
        label={balanceLabel(t, kind)}
        autoFocus={autoFocus}
        allowZero
        allowNegative
        currency={currency}
        value={values.text}
        placeholder={
          expected === undefined ? undefined : format.amountInput(asShown(kind, expected), currency)
        }
        hint={comparison || t('money.stated.hint')}
        error={errors.balance ?? errors.form}
        onChangeText={(text) => onChange({ text })}
        onSubmitEditing={onSubmit}
      />
      {isSpendingKind(kind) && (difference < 0 || values.countsAsSpending) && (
        <SwitchRow
          title={t('money.stated.countAsSpending')}
          subtitle={t('money.stated.shrinks')}
          value={values.countsAsSpending}
          onChange={(countsAsSpending) => onChange({ countsAsSpending })}
        />
      )}
      {children}
      <DateField
        label={t('common.date')}
        value={values.day}
        max={today}
        error={errors.day}
        onChange={(day) => onChange({ day })}
      />
    </>
  );
}
