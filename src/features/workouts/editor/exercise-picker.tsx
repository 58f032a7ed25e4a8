import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';

import { toggled } from '@/domain/collections';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Button } from '@/ui/controls/button';
import { List } from '@/ui/layout/list';
import { ListRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';

import { CreateExerciseButton, useExerciseFilter } from '../exercise-filter';
import { useExerciseSheet } from '../use-exercise-sheet';

interface ExercisePickerProps {
  /** Picks with the first tap. */
  single: boolean;
  onPick: (exerciseIds: string[]) => void;
  onClose: () => void;
}

export function ExercisePicker({ single, onPick, onClose }: ExercisePickerProps): ReactNode {
  const { t } = useText();
  const { search, exercises, controls } = useExerciseFilter();
  const [chosen, setChosen] = useState<string[]>([]);
  const creation = useExerciseSheet(({ id }) => pick([...chosen, id]));

  function pick(ids: string[]): void {
    onClose();
    onPick(ids);
  }

  function toggle(id: string): void {
    if (single) {
      pick([id]);
    } else {
      setChosen(toggled(chosen, id));
    }
  }

  const footer = chosen.length > 0 && (
    <Button
      label={t('workouts.entry.addCount', { count: chosen.length })}
      onPress={() => pick(chosen)}
    />
  );
  // One sheet shows both, because iOS cannot present a second while the first is closing.
  if (creation.sheet) {
    return <Sheet {...creation.sheet} />;
  }
  return (
    <Sheet
      title={t(single ? 'workouts.entry.replace' : 'workouts.entry.add')}
      tall
      scroll={false}
      header={controls}
      footer={footer}
      onClose={onClose}
    >
      <List
        data={exercises}
        extraData={chosen}
        keyExtractor={({ id }) => id}
        ListFooterComponent={
          exercises && (
            <CreateExerciseButton search={search} onPress={() => creation.open({ name: search })} />
          )
        }
        renderItem={({ item: { id, name, muscle } }) => (
          <ListRow
            title={name}
            subtitle={t(`workouts.muscles.${muscle}`)}
            {...(!single && { role: 'checkbox', 'aria-checked': chosen.includes(id) })}
            accessory={
              !single && (
                <Icon
                  icon={chosen.includes(id) ? CircleCheck : Circle}
                  tone={chosen.includes(id) ? 'accent' : 'outline'}
                  size={24}
                />
              )
            }
            onPress={() => toggle(id)}
          />
        )}
      />
    </Sheet>
  );
}
