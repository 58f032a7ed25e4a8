import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { activeHabits } from '@/data/areas/habits/histories';
import type { StepInput } from '@/data/areas/routines/actions';
import { openTasks } from '@/data/areas/tasks/queries';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { IconButton } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { TextField } from '@/ui/controls/text-field';
import { OptionPicker } from '@/ui/pickers/option-picker';
import { CARD_PADDING, space } from '@/ui/theme/tokens';

interface StepAdderProps {
  /** The plain step being typed. */
  text: string;
  error: string | undefined;
  /** The habits and tasks that are steps already. */
  usedIds: StepInput['refId'][];
  onChangeText: (text: string) => void;
  onAddTyped: () => void;
  onAdd: (step: StepInput) => void;
}

export function StepAdder({
  text,
  error,
  usedIds,
  onChangeText,
  onAddTyped,
  onAdd,
}: StepAdderProps): ReactNode {
  const { t } = useText();
  const [picking, setPicking] = useState<'habit' | 'task' | null>(null);
  const unused = ({ id }: { id: string }): boolean => !usedIds.includes(id);
  const options = {
    habit: (useLive(activeHabits) ?? [])
      .filter(({ isLimit }) => !isLimit)
      .filter(unused)
      .map(({ id, name, icon, color }) => ({ value: id, label: name, icon, tone: color })),
    task: (useLive(openTasks) ?? [])
      .filter(unused)
      .map(({ id, title }) => ({ value: id, label: title })),
  };
  const labels = { habit: t('habits.routines.addHabit'), task: t('habits.routines.addTask') };
  return (
    <Column gap={space.xs}>
      <TextField
        label={t('habits.routines.newStep')}
        hideLabel
        value={text}
        error={error}
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={onChangeText}
        onSubmitEditing={onAddTyped}
        suffix={
          <IconButton
            icon={Plus}
            variant="ghost"
            tone="accent"
            label={t('habits.routines.addStep')}
            onPress={onAddTyped}
            style={styles.add}
          />
        }
      />
      <Row wrap gap={6}>
        {options.habit.length > 0 && (
          <Chip icon="flame" label={labels.habit} onPress={() => setPicking('habit')} />
        )}
        {options.task.length > 0 && (
          <Chip icon={ListChecks} label={labels.task} onPress={() => setPicking('task')} />
        )}
      </Row>
      {picking && (
        <OptionPicker
          title={labels[picking]}
          options={options[picking]}
          value={null}
          onChange={(refId) =>
            onAdd({
              kind: picking,
              refId,
              title: options[picking].find(({ value }) => value === refId)?.label,
            })
          }
          onClose={() => setPicking(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ add: { marginRight: -CARD_PADDING } });
