import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { earlierOf } from '@/domain/calendar/days';
import { occurrencesWithin } from '@/domain/calendar/repeat';
import { MONEY_REPEAT_UNITS } from '@/domain/money/repeats/occurrences';
import { useText } from '@/i18n';
import { Field } from '@/ui/controls/field';
import { Segmented } from '@/ui/controls/segmented';
import { DateField } from '@/ui/pickers/date-picker';
import { RepeatField } from '@/ui/pickers/repeat-picker';

import type { FieldErrors } from '../../shared/use-action';
import type { Draft } from '../../shared/use-draft';
import type { RepeatDraft } from './repeat-draft';

const MODES = ['automatic', 'confirmFirst'] as const;

interface TimingFieldsProps extends Pick<Draft<RepeatDraft>, 'values' | 'set'> {
  errors: FieldErrors;
  isNew: boolean;
}

export function TimingFields({ values, set, errors, isNew }: TimingFieldsProps): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const { schedule, nextOn, endsOn, postsItself } = values;
  const to = earlierOf(endsOn ?? today, today);
  const count = occurrencesWithin(nextOn, schedule, { from: nextOn, to }).length;
  const catchUp = count > 0 ? t('budgets.repeats.catchUp', { count }) : undefined;
  return (
    <>
      <RepeatField
        label={t('common.repeat')}
        units={MONEY_REPEAT_UNITS}
        weekdays={false}
        value={schedule}
        onChange={(chosen) => set({ schedule: chosen })}
      />
      <DateField
        label={t(isNew ? 'budgets.repeats.first' : 'budgets.repeats.next')}
        shortcuts="future"
        min={isNew ? undefined : today}
        value={nextOn}
        hint={isNew ? catchUp : t('budgets.repeats.pastKept')}
        error={errors.nextOn}
        onChange={(day) => set({ nextOn: day })}
      />
      <Field
        label={t('budgets.repeats.posting')}
        hint={t(postsItself ? 'budgets.repeats.automaticWhy' : 'budgets.repeats.confirmWhy')}
      >
        <Segmented
          label={t('budgets.repeats.posting')}
          options={MODES.map((value) => ({ value, label: t(`budgets.repeats.${value}`) }))}
          value={postsItself ? 'automatic' : 'confirmFirst'}
          onChange={(mode) => set({ postsItself: mode === 'automatic' })}
        />
      </Field>
      <DateField
        label={t('budgets.repeats.ends')}
        placeholder={t('budgets.repeats.never')}
        shortcuts="future"
        value={endsOn}
        error={errors.endsOn}
        onChange={(day) => set({ endsOn: day })}
        onClear={() => set({ endsOn: null })}
      />
    </>
  );
}
