import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

import { FREQUENCIES, isSameUnit } from '@/domain/habits/schedule';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { Field } from '@/ui/controls/field';
import { Segmented } from '@/ui/controls/segmented';
import { TextField } from '@/ui/controls/text-field';
import { Notice } from '@/ui/layout/notice';
import { WeekdayPicker } from '@/ui/pickers/weekday-picker';
import { space } from '@/ui/theme/tokens';

import type { DraftProps, HabitDraft } from './habit-draft';

/** `saved` is the habit as the form opened it, and null for a new one. */
type ScheduleProps = DraftProps & { saved: HabitDraft | null };

export function FrequencyFields({ saved, values, set, errors }: ScheduleProps): ReactNode {
  const { t } = useText();
  const isRescheduled = (['frequency', 'everyDays', 'target'] as const).some(
    (field) => saved && saved[field] !== values[field],
  );
  return (
    <>
      <Field
        label={t('habits.form.frequency')}
        hint={isRescheduled ? t('habits.form.fromNow') : undefined}
      >
        <Segmented
          label={t('habits.form.frequency')}
          options={FREQUENCIES.map((value) => ({ value, label: t(`habits.frequency.${value}`) }))}
          value={values.frequency}
          onChange={(frequency) => set({ frequency })}
        />
      </Field>
      {values.frequency === 'interval' && (
        <TextField
          label={t('habits.form.everyDays')}
          value={values.everyDays}
          error={errors.everyDays}
          keyboardType="number-pad"
          selectTextOnFocus
          onChangeText={(everyDays) => set({ everyDays })}
        />
      )}
    </>
  );
}

function LimitChoice({ saved, values: { isLimit, target }, set }: ScheduleProps): ReactNode {
  const { t } = useText();

  function toggle(): void {
    // A target that was not typed becomes "none at all", and back.
    const isUsual = target === (isLimit ? '0' : '1');
    set({ isLimit: !isLimit, target: isUsual ? String(Number(isLimit)) : target });
  }

  return (
    <>
      <Field hint={isLimit ? t('habits.limit.hint') : undefined}>
        <Row>
          <Chip
            icon={Ban}
            role="checkbox"
            label={t('habits.limit.choose')}
            selected={isLimit}
            onPress={toggle}
          />
        </Row>
      </Field>
      {saved && saved.isLimit !== isLimit && (
        <Notice tone="warning" text={t(isLimit ? 'habits.limit.becomes' : 'habits.limit.ends')} />
      )}
    </>
  );
}

export function TargetFields(props: ScheduleProps): ReactNode {
  const { t } = useText();
  const { saved, values, set, errors } = props;
  const { isLimit, frequency } = values;
  const unit = values.unit.trim() || null;
  const isRemeasured = saved && !isSameUnit(saved.unit || null, unit);
  const plainHint = unit === null ? t('habits.form.unitHint') : undefined;
  return (
    <>
      <Field hint={isRemeasured ? t('habits.form.unitFromNow') : plainHint}>
        <Row align="flex-start" gap={space.md}>
          <TextField
            grow
            label={t(`habits.${isLimit ? 'limit' : 'form'}.target.${frequency}`)}
            value={values.target}
            error={errors.target}
            keyboardType="decimal-pad"
            selectTextOnFocus
            onChangeText={(target) => set({ target })}
          />
          <TextField
            grow
            label={t('habits.form.unit')}
            placeholder={t('habits.form.unitPlaceholder')}
            value={values.unit}
            error={errors.unit}
            autoCapitalize="none"
            onChangeText={(text) => set({ unit: text })}
          />
        </Row>
      </Field>
      {unit !== null && values.link && (
        <Notice tone="warning" text={t(`habits.form.unlinks.${values.link}`)} />
      )}
      {unit !== null && (
        <TextField
          label={t('habits.form.step')}
          hint={t('habits.form.stepHint')}
          value={values.step}
          error={errors.step}
          suffix={unit}
          keyboardType="decimal-pad"
          onChangeText={(step) => set({ step })}
        />
      )}
      <LimitChoice {...props} />
      {frequency === 'daily' && !isLimit && (
        <WeekdayPicker
          label={t('habits.form.weekdays')}
          value={values.weekdays}
          error={errors.weekdays && t('habits.form.weekdaysRequired')}
          onChange={(weekdays) => set({ weekdays })}
        />
      )}
    </>
  );
}
