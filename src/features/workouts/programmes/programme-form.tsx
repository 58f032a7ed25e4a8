import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  createProgramme,
  editProgramme,
  type ProgrammeInput,
  programmeInput,
} from '@/data/areas/workouts/programmes';
import { listTemplates, type TemplateSummary } from '@/data/areas/workouts/templates';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { PROGRESSIONS } from '@/domain/workouts/progression';
import { MAX_PROGRAMME_DAYS, SCHEDULES } from '@/domain/workouts/schedule';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { ChipField } from '@/ui/controls/chip-field';
import { Segmented } from '@/ui/controls/segmented';
import { Stepper } from '@/ui/controls/stepper';
import { TextField } from '@/ui/controls/text-field';
import { OptionField } from '@/ui/pickers/option-picker';
import { WeekdayPicker } from '@/ui/pickers/weekday-picker';

import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { useAction } from '../../shared/use-action';
import { type Draft, useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { DaysField } from './days-field';
import { rulesText, stepOptions } from './wording';

function ProgressionFields({ values, set }: Draft<ProgrammeInput>): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const unit = useAppContext().settings.weightUnit;
  const [isOpen, setOpen] = useState(false);
  const { progression, deloadAfter, deloadPercent } = values;
  return (
    <>
      <ChipField
        label={t('training.form.progression')}
        options={PROGRESSIONS.map((value) => ({
          value,
          label: t(`training.form.progressions.${value}`),
        }))}
        value={progression}
        hint={rulesText(wording, { ...values, stepUnit: unit }, unit)}
        onChange={(chosen) => set({ progression: chosen })}
      />
      {progression !== 'none' && !isOpen && (
        <Button
          small
          variant="ghost"
          label={t('training.form.adjust')}
          onPress={() => setOpen(true)}
        />
      )}
      {progression !== 'none' && isOpen && (
        <>
          <OptionField
            label={t('training.form.step')}
            options={stepOptions(wording, unit)}
            value={values.step}
            onChange={(step) => set({ step })}
          />
          {progression === 'double' && (
            <Stepper
              label={t('training.form.extraReps')}
              min={1}
              max={10}
              value={values.extraReps}
              onChange={(extraReps) => set({ extraReps })}
            />
          )}
          <Stepper
            label={t('training.form.deloadAfter')}
            max={10}
            value={deloadAfter}
            text={deloadAfter === 0 ? t('training.form.never') : undefined}
            onChange={(count) => set({ deloadAfter: count })}
          />
          {deloadAfter > 0 && (
            <Stepper
              label={t('training.form.deloadPercent')}
              min={5}
              max={50}
              step={5}
              value={deloadPercent}
              text={format.percent(deloadPercent / 100)}
              onChange={(percent) => set({ deloadPercent: percent })}
            />
          )}
        </>
      )}
    </>
  );
}

interface ProgrammeFormProps {
  id: string | null;
  initial: ProgrammeInput;
  templates: TemplateSummary[];
}

function ProgrammeForm({ id, initial, templates }: ProgrammeFormProps): ReactNode {
  const { t } = useText();
  const draft = useDraft(initial);
  const { values, set } = draft;
  const saved = {
    message: t('training.programme.saved'),
    undo: true,
    onSaved: () => draft.leave('/workouts'),
  };
  const create = useAction(createProgramme, saved);
  const edit = useAction(editProgramme, saved);
  const { errors } = id ? edit : create;

  // A template that is made while the form is open was made for it.
  const [seen, setSeen] = useState(templates);
  if (seen !== templates) {
    const made = templates.filter((template) => !seen.some((known) => known.id === template.id));
    const added = made.map((template) => ({ templateId: template.id, weekdays: [] }));
    setSeen(templates);
    set({ days: [...values.days, ...added].slice(0, MAX_PROGRAMME_DAYS) });
  }

  return (
    <FormScreen
      title={t(id ? 'training.programme.edit' : 'training.programme.create')}
      accent="workouts"
      error={errors.form}
      onSave={() => void (id ? edit.run(id, draft.touched) : create.run(values))}
    >
      <TextField
        label={t('common.name')}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => set({ name })}
      />
      <Segmented
        label={t('training.form.schedule')}
        options={SCHEDULES.map((value) => ({
          value,
          label: t(`training.form.schedules.${value}`),
        }))}
        value={values.schedule}
        onChange={(schedule) => set({ schedule })}
      />
      <DaysField
        days={values.days}
        templates={templates}
        onWeekdays={values.schedule === 'weekdays'}
        error={errors.days}
        onChange={(days) => set({ days })}
      />
      {values.schedule === 'rotation' && (
        <WeekdayPicker
          label={t('training.form.trainingDays')}
          hint={t('training.form.trainingDaysHint')}
          value={values.weekdays}
          onChange={(weekdays) => set({ weekdays })}
        />
      )}
      <ProgressionFields {...draft} />
    </FormScreen>
  );
}

export function ProgrammeFormScreen(): ReactNode {
  const { id = null } = useLocalSearchParams<{ id?: string }>();
  const initial = useSnapshot(programmeInput, id);
  const templates = useLive(listTemplates);
  return initial && templates ? (
    <ProgrammeForm id={id} initial={initial} templates={templates} />
  ) : (
    <GoneScreen kind="workout" loading={initial !== null} />
  );
}
