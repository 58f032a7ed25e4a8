import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createHabit, type HabitInput, NEW_HABIT, updateHabit } from '@/data/areas/habits/actions';
import { habitOn } from '@/data/areas/habits/details';
import { useAppContext } from '@/data/engine/live/live';
import type { Change } from '@/data/engine/store/change';
import { WEEKDAYS } from '@/domain/calendar/days';
import { changedFields } from '@/domain/changed-fields';
import { isSameUnit } from '@/domain/habits/schedule';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Field } from '@/ui/controls/field';
import { TextField } from '@/ui/controls/text-field';
import { Notice } from '@/ui/layout/notice';
import { ColorField, IconField } from '@/ui/pickers/appearance-pickers';
import { TimeField } from '@/ui/pickers/time-picker';
import { WeekdayPicker } from '@/ui/pickers/weekday-picker';
import { space } from '@/ui/theme/tokens';

import { FormScreen } from '../shared/form-screen';
import { GoneScreen } from '../shared/gone-screen';
import { LimitNotice } from '../shared/plan-notices';
import { useAction } from '../shared/use-action';
import { useDraft } from '../shared/use-draft';
import { useSnapshot } from '../shared/use-snapshot';
import { LinkFields } from './link-fields';
import { FrequencyFields, LimitChoice } from './schedule-fields';
import { readQuantity } from './wording';

const USUAL_INTERVAL = 2;

/** An edit writes only what differs from `opened`, so that another device's changes stand. */
async function saveHabit(
  change: Change,
  id: string | null,
  opened: HabitInput,
  input: HabitInput,
): Promise<void> {
  await (id ? updateHabit(change, id, changedFields(opened, input)) : createHabit(change, input));
}

function HabitForm({ id, initial }: { id: string | null; initial: HabitInput }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const opened = {
    ...initial,
    note: initial.note ?? '',
    weekdays: initial.weekdays ?? [...WEEKDAYS],
  };
  const { values, set, leave } = useDraft({
    ...opened,
    unit: initial.unit ?? '',
    target: format.numberInput(initial.target),
    everyDays: String(initial.everyDays ?? USUAL_INTERVAL),
    step: initial.step === null ? '' : format.numberInput(initial.step),
  });
  const save = useAction(saveHabit, {
    message: t(id ? 'common.saved' : 'habits.created'),
    onSaved: () => leave('/habits'),
  });
  const { errors } = save;
  const { isLimit } = values;
  const unit = values.unit.trim() || null;

  async function submit(): Promise<void> {
    const target = readQuantity(wording, values.target, unit === null);
    const step = unit !== null && values.step.trim() ? readQuantity(wording, values.step) : null;
    const days =
      values.frequency === 'interval' ? readQuantity(wording, values.everyDays, true) : null;
    if (days && !days.ok) {
      save.setProblems({ everyDays: days.problem });
    } else if (!target.ok) {
      save.setProblems({ target: target.problem });
    } else if (step && !step.ok) {
      save.setProblems({ step: step.problem });
    } else {
      const read = {
        unit,
        target: target.value,
        step: step?.value ?? null,
        everyDays: days?.value ?? null,
        link: unit === null && !isLimit ? values.link : null,
      };
      await save.run(id, opened, { ...values, ...read });
    }
  }

  const isRemeasured = id !== null && !isSameUnit(initial.unit, unit);
  const plainHint = unit === null ? t('habits.form.unitHint') : undefined;
  const unitHint = isRemeasured ? t('habits.form.unitFromNow') : plainHint;
  const rescheduled =
    id !== null &&
    (values.frequency !== initial.frequency ||
      values.everyDays !== String(initial.everyDays ?? USUAL_INTERVAL) ||
      values.target !== format.numberInput(initial.target));
  return (
    <FormScreen
      title={t(id ? 'habits.form.edit' : 'habits.form.new')}
      accent="habits"
      onSave={() => void submit()}
      error={errors.form}
    >
      {!id && <LimitNotice limit="habits" />}
      <TextField
        label={t('common.name')}
        placeholder={t('habits.form.namePlaceholder')}
        value={values.name}
        error={errors.name}
        autoFocus={id === null}
        onChangeText={(name) => set({ name })}
        onSubmitEditing={() => void submit()}
      />
      <FrequencyFields
        frequency={values.frequency}
        everyDays={values.everyDays}
        hint={rescheduled ? t('habits.form.fromNow') : undefined}
        error={errors.everyDays}
        onChange={set}
      />
      <Field hint={unitHint}>
        <Row align="flex-start" gap={space.md}>
          <TextField
            grow
            label={t(`habits.${isLimit ? 'limit' : 'form'}.target.${values.frequency}`)}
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
      {id === null && (
        <LimitChoice
          isLimit={isLimit}
          onChange={(chosen) => {
            // A target that was not typed becomes "none at all", and back.
            const isUsual = values.target === (chosen ? '1' : '0');
            set({ isLimit: chosen, target: isUsual ? String(Number(!chosen)) : values.target });
          }}
        />
      )}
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
      {values.frequency === 'daily' && !isLimit && (
        <WeekdayPicker
          label={t('habits.form.weekdays')}
          value={values.weekdays}
          error={errors.weekdays && t('habits.form.weekdaysRequired')}
          onChange={(weekdays) => set({ weekdays })}
        />
      )}
      {!isLimit && (
        <TimeField
          label={t('habits.form.reminder')}
          placeholder={t('habits.form.noReminder')}
          value={values.reminderTime}
          onChange={(reminderTime) => set({ reminderTime })}
          onClear={() => set({ reminderTime: null })}
        />
      )}
      {unit === null && !isLimit && (
        <LinkFields link={values.link} linkCategoryIds={values.linkCategoryIds} onChange={set} />
      )}
      <IconField value={values.icon} tone={values.color} onChange={(icon) => set({ icon })} />
      <ColorField value={values.color} onChange={(color) => set({ color })} />
      <TextField
        label={t('common.note')}
        multiline
        value={values.note}
        error={errors.note}
        onChangeText={(note) => set({ note })}
      />
    </FormScreen>
  );
}

function EditHabit({ id }: { id: string }): ReactNode {
  const status = useSnapshot(habitOn, id, useAppContext().today);
  if (!status) {
    return <GoneScreen kind="habit" loading={status === undefined} />;
  }
  const { habit, frequency, target, weekdays, everyDays } = status;
  return <HabitForm id={id} initial={{ ...habit, frequency, target, weekdays, everyDays }} />;
}

export function HabitFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <EditHabit id={id} /> : <HabitForm id={null} initial={NEW_HABIT} />;
}
