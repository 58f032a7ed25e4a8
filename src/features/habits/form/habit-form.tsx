import { useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { NEW_HABIT } from '@/data/areas/habits/actions';
import { presentCost } from '@/data/areas/habits/costs';
import { habitOn } from '@/data/areas/habits/details';
import { useAppContext } from '@/data/engine/live/live';
import type { Reader } from '@/data/engine/store/reader';
import { DAY_PARTS } from '@/domain/habits/schedule';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { ChipField } from '@/ui/controls/chip-field';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { TextField } from '@/ui/controls/text-field';

import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { LimitNotice } from '../../shared/plan-notices';
import { useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { LookButton } from '../shared/look-button';
import { CostFields } from './cost-fields';
import {
  draftLook,
  draftOf,
  type DraftProps,
  type HabitDraft,
  type SavedHabit,
  saveDraft,
} from './habit-draft';
import { LinkFields } from './link-fields';
import { ReminderFields } from './reminder-fields';
import { FrequencyFields, TargetFields } from './schedule-fields';

/** Folded until wanted, or until one of them is in use. */
function RarerFields({ values, set, errors }: DraftProps): ReactNode {
  const { t } = useText();
  const [isOpen, setOpen] = useState(Boolean(values.dayPart || values.link || values.note));
  if (!isOpen) {
    return (
      <Button
        small
        variant="ghost"
        icon={ChevronDown}
        label={t('habits.form.more')}
        onPress={() => {
          ignoreSecondTap();
          setOpen(true);
        }}
      />
    );
  }
  return (
    <>
      <ChipField
        label={t('habits.form.dayPart')}
        options={(['any', ...DAY_PARTS] as const).map((value) => ({
          value,
          label: t(`habits.dayParts.${value}`),
        }))}
        value={values.dayPart ?? 'any'}
        onChange={(part) => set({ dayPart: part === 'any' ? null : part })}
      />
      {values.unit.trim() === '' && !values.isLimit && (
        <LinkFields link={values.link} linkCategoryIds={values.linkCategoryIds} onChange={set} />
      )}
      <TextField
        label={t('common.note')}
        multiline
        value={values.note}
        error={errors.note}
        onChangeText={(note) => set({ note })}
      />
    </>
  );
}

function HabitForm({ id, habit }: { id: string | null; habit: SavedHabit }): ReactNode {
  const wording = useText();
  const { t } = wording;
  const opened = draftOf(wording, habit, useAppContext().settings.baseCurrency);
  const { values, set, leave } = useDraft(opened);
  const save = useAction(
    (change, draft: HabitDraft) => saveDraft(change, wording, { id, opened, draft }),
    {
      message: t(id ? 'common.saved' : 'habits.created'),
      undo: id !== null,
      onSaved: () => leave('/habits'),
    },
  );
  const submit = (): void => void save.run(values);
  const fields = { values, set, errors: save.errors };
  const saved = id ? opened : null;
  return (
    <FormScreen
      title={t(id ? 'habits.form.edit' : 'habits.form.new')}
      accent="habits"
      onSave={submit}
      error={save.errors.form}
    >
      {!id && <LimitNotice limit="habits" />}
      <TextField
        label={t('common.name')}
        placeholder={t('habits.form.namePlaceholder')}
        value={values.name}
        error={save.errors.name}
        autoFocus={id === null}
        suffix={
          <LookButton
            look={draftLook(values)}
            onChange={(picked) => set({ picked: { ...values.picked, ...picked } })}
          />
        }
        onChangeText={(name) => set({ name })}
        onSubmitEditing={submit}
      />
      <FrequencyFields saved={saved} {...fields} />
      <TargetFields saved={saved} {...fields} />
      {values.isLimit ? <CostFields opened={opened} {...fields} /> : <ReminderFields {...fields} />}
      <RarerFields {...fields} />
    </FormScreen>
  );
}

async function savedHabit(db: Reader, id: string): Promise<SavedHabit | null> {
  const status = await habitOn(db, id, db.today);
  if (!status) {
    return null;
  }
  const { habit, frequency, target, weekdays, everyDays } = status;
  return { ...habit, frequency, target, weekdays, everyDays, cost: await presentCost(db, id) };
}

function EditHabit({ id }: { id: string }): ReactNode {
  const habit = useSnapshot(savedHabit, id);
  return habit ? (
    <HabitForm id={id} habit={habit} />
  ) : (
    <GoneScreen kind="habit" loading={habit === undefined} />
  );
}

export function HabitFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <EditHabit id={id} /> : <HabitForm id={null} habit={{ ...NEW_HABIT, cost: null }} />;
}
