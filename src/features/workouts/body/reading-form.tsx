import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import {
  deleteMeasurement,
  editMeasurement,
  logMeasurement,
  measurementId,
  readingsOf,
} from '@/data/areas/workouts/body';
import { useAppContext } from '@/data/engine/live/live';
import { BODY_KINDS, type BodyKind, bodyUnitFor, type Reading } from '@/domain/workouts/body';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { DateField } from '@/ui/pickers/date-picker';

import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { readNumber } from '../read-number';
import { weightText } from '../wording';

interface ReadingFormProps {
  kind: BodyKind;
  readings: Reading[];
  edited: Reading | undefined;
}

function ReadingForm({ kind, readings, edited }: ReadingFormProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today, settings } = useAppContext();
  const unit = bodyUnitFor(kind, settings.weightUnit);
  const draft = useDraft({
    text: edited ? format.numberInput(edited.value) : '',
    day: edited?.day ?? today,
  });
  const { text, day } = draft.values;
  const saved = { undo: true, onSaved: () => draft.leave('/body') };
  const add = useAction(logMeasurement, saved);
  const edit = useAction(editMeasurement, saved);
  const remove = useAction(deleteMeasurement, { ...saved, message: t('training.body.deleted') });
  const { errors, setProblems } = edited ? edit : add;
  const id = edited && measurementId(kind, edited.day);
  const replaced = readings.find((reading) => reading.day === day && reading !== edited);

  function submit(): void {
    const typed = readNumber(text, format.marks);
    if (!typed.ok) {
      setProblems({ value: typed.problem });
    } else if (id) {
      void edit.run(id, { day, value: 'text' in draft.touched ? typed.value : undefined });
    } else {
      void add.run({ kind, day, value: typed.value });
    }
  }

  return (
    <FormScreen
      accent="workouts"
      title={t(id ? 'training.body.edit' : 'training.body.add')}
      error={errors.form}
      actions={
        id && (
          <IconButton icon={Trash} label={t('common.delete')} onPress={() => void remove.run(id)} />
        )
      }
      onSave={submit}
    >
      <TextField
        label={t(`training.body.kinds.${kind}`)}
        suffix={unit}
        inputMode="decimal"
        autoFocus={!id}
        selectTextOnFocus
        value={text}
        error={errors.value}
        onChangeText={(typed) => draft.set({ text: typed })}
        onSubmitEditing={submit}
      />
      <DateField
        label={t('common.date')}
        value={day}
        max={today}
        shortcuts="past"
        error={errors.day}
        hint={
          replaced &&
          t('training.body.replaces', { value: weightText(wording, replaced.value, unit) })
        }
        onChange={(chosen) => draft.set({ day: chosen })}
      />
    </FormScreen>
  );
}

/** `?kind=` says what is measured, and `?day=` which reading to edit. */
export function ReadingFormScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string; day?: string }>();
  const kind = BODY_KINDS.find((one) => one === params.kind) ?? 'weight';
  const readings = useSnapshot(readingsOf, kind);
  const edited = readings?.find(({ day }) => day === params.day);
  return readings && (edited || !params.day) ? (
    <ReadingForm kind={kind} readings={readings} edited={edited} />
  ) : (
    <GoneScreen kind="workout" loading={!readings} />
  );
}
