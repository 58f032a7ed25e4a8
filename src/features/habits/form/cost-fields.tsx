import type { ReactNode } from 'react';

import { COST_PERIODS } from '@/domain/habits/savings';
import { useText } from '@/i18n';
import { Segmented } from '@/ui/controls/segmented';
import { TextField } from '@/ui/controls/text-field';
import { SwitchRow } from '@/ui/layout/list-row';

import { AmountField } from '../../shared/amount-field';
import { type DraftProps, type HabitDraft, isCostChanged } from './habit-draft';

/** What a limit saves. The rest appears once a price is typed. */
export function CostFields({
  opened,
  values,
  set,
  errors,
}: DraftProps & { opened: HabitDraft }): ReactNode {
  const { t } = useText();
  const unit = values.unit.trim();
  const hasPrice = values.amount.trim() !== '';
  return (
    <>
      <AmountField
        label={unit ? t('habits.cost.priceIn', { unit }) : t('habits.cost.price')}
        hint={hasPrice ? undefined : t('habits.cost.hint')}
        currency={values.currency}
        value={values.amount}
        error={errors.amount}
        onChangeText={(amount) => set({ amount })}
      />
      {hasPrice && (
        <>
          <TextField
            label={t('habits.cost.usual')}
            value={values.usual}
            error={errors.usual}
            suffix={unit || undefined}
            keyboardType="decimal-pad"
            onChangeText={(usual) => set({ usual })}
          />
          <Segmented
            label={t('habits.cost.period')}
            options={COST_PERIODS.map((value) => ({ value, label: t(`habits.cost.per.${value}`) }))}
            value={values.per}
            onChange={(per) => set({ per })}
          />
        </>
      )}
      {hasPrice && opened.amount !== '' && isCostChanged(opened, values) && (
        <SwitchRow
          title={t('habits.cost.corrects')}
          subtitle={t('habits.cost.correctsHint')}
          value={values.correctsCost}
          onChange={(correctsCost) => set({ correctsCost })}
        />
      )}
    </>
  );
}
