import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import type { BalanceEntry, BodyWeightEntry, GoalEntry } from '@/domain/capture/entries';
import type { Currency } from '@/domain/money/currency';
import { BODY_DECIMALS } from '@/domain/workouts/body';
import { useText } from '@/i18n';
import { Segmented } from '@/ui/controls/segmented';
import { DateField } from '@/ui/pickers/date-picker';
import { OptionField } from '@/ui/pickers/option-picker';

import { AmountField } from '../shared/amount-field';
import { type EditorProps, optionsOf } from './editor-props';
import { FieldPair } from './field-pair';
import { NumberField } from './number-field';

function FigureAndDay({
  entry,
  errors,
  currency,
  onChange,
}: EditorProps<GoalEntry | BalanceEntry> & { currency: Currency | undefined }): ReactNode {
  const { t } = useText();
  const { today, settings } = useAppContext();
  const isBalance = entry.kind === 'balance';
  return (
    <FieldPair>
      <AmountField
        label={t('capture.fields.amount')}
        currency={currency ?? settings.baseCurrency}
        allowZero={isBalance}
        allowNegative={isBalance}
        value={entry.figure}
        error={errors.amount}
        onChangeText={(figure) => onChange({ ...entry, figure })}
      />
      <DateField
        label={t('capture.fields.date')}
        max={today}
        value={entry.day}
        error={errors.day}
        onChange={(day) => onChange({ ...entry, day })}
      />
    </FieldPair>
  );
}

export function GoalEditor(props: EditorProps<GoalEntry>): ReactNode {
  const { entry, records, onChange } = props;
  const { t } = useText();
  const moves = (['putIn', 'takenOut'] as const).map((value) => ({
    value,
    label: t(`capture.goal.${value}`),
  }));
  return (
    <>
      <OptionField
        label={t('capture.kinds.goal')}
        options={optionsOf(records.goals)}
        value={entry.goalId}
        onChange={(goalId) => onChange({ ...entry, goalId })}
      />
      <FigureAndDay
        {...props}
        currency={records.goals.find(({ id }) => id === entry.goalId)?.currency}
      />
      <Segmented
        label={t('capture.fields.kind')}
        options={moves}
        value={entry.isTakenOut ? 'takenOut' : 'putIn'}
        onChange={(move) => onChange({ ...entry, isTakenOut: move === 'takenOut' })}
      />
    </>
  );
}

export function BalanceEditor(props: EditorProps<BalanceEntry>): ReactNode {
  const { entry, records, errors, onChange } = props;
  const { t } = useText();
  return (
    <>
      <OptionField
        label={t('capture.fields.account')}
        options={optionsOf(records.accounts)}
        value={entry.accountId}
        error={errors.accountId}
        onChange={(accountId) => onChange({ ...entry, accountId })}
      />
      <FigureAndDay
        {...props}
        currency={records.accounts.find(({ id }) => id === entry.accountId)?.currency}
      />
    </>
  );
}

export function BodyWeightEditor({
  entry,
  errors,
  onChange,
}: EditorProps<BodyWeightEntry>): ReactNode {
  const { t } = useText();
  const { today, settings } = useAppContext();
  return (
    <FieldPair>
      <NumberField
        label={t('capture.fields.weight')}
        suffix={entry.unit ?? settings.weightUnit}
        decimals={BODY_DECIMALS}
        value={entry.value}
        error={errors.value}
        onChange={(value) => onChange({ ...entry, value })}
      />
      <DateField
        label={t('capture.fields.date')}
        max={today}
        value={entry.day}
        error={errors.day}
        onChange={(day) => onChange({ ...entry, day })}
      />
    </FieldPair>
  );
}
