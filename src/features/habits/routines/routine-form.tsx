import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import {
  createRoutine,
  editRoutine,
  type RoutineInput,
  type StepInput,
} from '@/data/areas/routines/actions';
import { routineRun } from '@/data/areas/routines/queries';
import { WEEKDAYS } from '@/domain/calendar/days';
import { type Look, lookOf } from '@/domain/habits/look';
import { MAX_TITLE_LENGTH } from '@/domain/validation';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { TextField } from '@/ui/controls/text-field';
import { TimeField } from '@/ui/pickers/time-picker';
import { WeekdayPicker } from '@/ui/pickers/weekday-picker';
import { space } from '@/ui/theme/tokens';

import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { type OrderItem, OrderList } from '../../shared/order-list';
import { useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { LookButton } from '../shared/look-button';
import { routineStarters } from './starters';
import { StepAdder } from './step-adder';

const NEW_ROUTINE: RoutineInput = { name: '', ...lookOf(''), steps: [] };

function RoutineForm({ id, initial }: { id: string | null; initial: RoutineInput }): ReactNode {
  const { t } = useText();
  const nextKey = useRef(initial.steps.length);
  const toItem = (
    { id: stepId, kind, refId, title }: StepInput,
    key: number,
  ): StepInput & OrderItem => ({
    key: String(key),
    id: stepId,
    kind,
    refId,
    title: title ?? '',
    subtitle: kind === 'plain' ? undefined : t(`habits.routines.kinds.${kind}`),
  });
  const opened = { ...initial, weekdays: initial.weekdays ?? [...WEEKDAYS] };
  const { values, set, leave } = useDraft({
    ...opened,
    picked: {} as Partial<Look>,
    steps: initial.steps.map(toItem),
    typed: '',
  });
  const save = useAction(
    async (change, input: RoutineInput) => {
      await (id ? editRoutine(change, id, opened, input) : createRoutine(change, input));
    },
    {
      message: t('common.saved'),
      onSaved: () => leave('/habits?tab=routines'),
    },
  );
  const { errors } = save;
  const look = { ...(initial.name ? initial : lookOf(values.name)), ...values.picked };
  const typed = values.typed.trim();

  function add(step: StepInput): void {
    nextKey.current += 1;
    set({ steps: [...values.steps, toItem(step, nextKey.current)] });
    save.setProblems({});
  }

  function addTyped(): void {
    if (typed.length > MAX_TITLE_LENGTH) {
      save.setProblems({ title: { code: 'tooLong', params: { max: MAX_TITLE_LENGTH } } });
    } else if (typed) {
      add({ kind: 'plain', title: typed });
      set({ typed: '' });
    }
  }

  async function submit(): Promise<void> {
    // A step that was typed but not yet added is still meant.
    const steps: StepInput[] = typed
      ? [...values.steps, { kind: 'plain', title: typed }]
      : values.steps;
    await save.run({ ...values, icon: look.icon, color: look.color, steps });
  }

  const header = (
    <Column style={styles.header}>
      <TextField
        label={t('common.name')}
        placeholder={t('habits.routines.namePlaceholder')}
        value={values.name}
        error={errors.name}
        autoFocus={initial.name === ''}
        suffix={
          <LookButton
            look={look}
            onChange={(picked) => set({ picked: { ...values.picked, ...picked } })}
          />
        }
        onChangeText={(name) => set({ name })}
      />
      <Text variant="label" tone="muted" level={2}>
        {t('habits.routines.steps')}
      </Text>
    </Column>
  );
  const stepsError =
    errors.steps && (values.steps.length === 0 ? t('habits.routines.stepsRequired') : errors.steps);
  const footer = (
    <Column>
      <StepAdder
        text={values.typed}
        error={errors.title ?? stepsError}
        usedIds={values.steps.map(({ refId }) => refId)}
        onChangeText={(text) => set({ typed: text })}
        onAddTyped={addTyped}
        onAdd={add}
      />
      <WeekdayPicker
        label={t('habits.form.weekdays')}
        value={values.weekdays}
        error={errors.weekdays && t('habits.form.weekdaysRequired')}
        onChange={(weekdays) => set({ weekdays })}
      />
      <TimeField
        label={t('habits.form.reminder')}
        placeholder={t('habits.form.noReminder')}
        value={values.reminderTime ?? null}
        onChange={(reminderTime) => set({ reminderTime })}
        onClear={() => set({ reminderTime: null })}
      />
    </Column>
  );
  return (
    <FormScreen
      title={t(id ? 'habits.routines.edit' : 'habits.routines.new')}
      accent="habits"
      scroll={false}
      onSave={() => void submit()}
      error={errors.form}
    >
      <OrderList
        removable
        items={values.steps}
        onChange={(steps) => set({ steps })}
        header={header}
        footer={footer}
      />
    </FormScreen>
  );
}

function EditRoutine({ id }: { id: string }): ReactNode {
  const run = useSnapshot(routineRun, id);
  return run ? (
    <RoutineForm id={id} initial={{ ...run.routine, steps: run.steps }} />
  ) : (
    <GoneScreen kind="routine" loading={run === undefined} />
  );
}

export function RoutineFormScreen(): ReactNode {
  const { t } = useText();
  const { id, starter } = useLocalSearchParams<{ id?: string; starter?: string }>();
  const initial = routineStarters(t).find(({ key }) => key === starter) ?? NEW_ROUTINE;
  return id ? <EditRoutine id={id} /> : <RoutineForm id={null} initial={initial} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: 6, gap: space.md } });
