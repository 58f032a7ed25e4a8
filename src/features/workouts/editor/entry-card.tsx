import { randomUUID } from 'expo-crypto';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Background } from '@/data/areas/workouts/progress';
import type { Lift } from '@/data/areas/workouts/targets';
import { useAppContext } from '@/data/engine/live/live';
import { MAX_NOTE_LENGTH } from '@/domain/validation';
import { newBest } from '@/domain/workouts/bests';
import { addSet, changeSet, followersOf } from '@/domain/workouts/edits';
import type { SetField } from '@/domain/workouts/exercise';
import { REST_CHOICES } from '@/domain/workouts/rest';
import { type WorkoutExercise, MAX_SETS, pairWithPrevious } from '@/domain/workouts/workout';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { Card } from '@/ui/layout/card';
import { OptionPicker } from '@/ui/pickers/option-picker';
import { space, TARGET } from '@/ui/theme/tokens';
import { useLatest } from '@/ui/use-latest';

import { LiftReason } from '../programmes/lift-row';
import { restText, setMarks } from '../wording';
import { SetHeadings, SetRow } from './set-row';
import type { EditorActions } from './use-editor';
import { type Picking, useEntryMenus } from './use-entry-menus';

const RPE_CHOICES = [6, 7, 8, 8.5, 9, 9.5, 10];

interface EntryCardProps {
  entry: WorkoutExercise;
  background: Background;
  /** How many earlier entries are of the same exercise. */
  occurrence: number;
  /** What a programme asks of it. */
  lift: Lift | undefined;
  first: boolean;
  last: boolean;
  /** Whether it follows an exercise that is in a superset with it. */
  joined: boolean;
  actions: EditorActions;
  onReplace: (entryId: string) => void;
  /** Only in a live workout. */
  onTick?: (entry: WorkoutExercise, setId: string, done: boolean) => void;
}

export const EntryCard = memo(function EntryCard({
  entry,
  background,
  occurrence,
  lift,
  first,
  last,
  joined,
  actions,
  onReplace,
  onTick,
}: EntryCardProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const unit = useAppContext().settings.weightUnit;
  const [picking, setPicking] = useState<Picking>(null);
  const { exercise, records } = background;
  const change = (edit: (current: WorkoutExercise) => WorkoutExercise): void =>
    actions.changeEntry(entry.id, edit);

  const tick = useLatest((setId: string, done: boolean) =>
    onTick?.(last ? { ...entry, supersetWithNext: false } : entry, setId, done),
  );
  const followers = useLatest((setId: string, field: SetField) => followersOf(entry, setId, field));

  const { openMenu, openSetMenu } = useEntryMenus(
    { entry, exercise, first, last, actions, onReplace },
    setPicking,
  );

  const best =
    onTick &&
    newBest(
      entry.sets.filter(({ done }) => done),
      exercise.measure,
      records,
    );
  const previous = pairWithPrevious(entry.sets, background.last[occurrence]?.sets ?? []);
  const needsWeight = Boolean(lift?.rule) && lift?.weight === null;
  const marks = setMarks(wording, entry.sets);
  return (
    <Card gap={space.xs} style={styles.card}>
      <Row gap={0}>
        <Column grow gap={0}>
          <Text variant="strong" level={2}>
            {exercise.name}
          </Text>
          {lift && <LiftReason lift={lift} />}
          {needsWeight && <Text variant="caption">{t('training.next.first')}</Text>}
        </Column>
        <IconButton
          icon={Ellipsis}
          variant="ghost"
          label={t('workouts.optionsFor', { name: exercise.name })}
          onPress={openMenu}
          style={styles.menu}
        />
      </Row>
      {(joined || (entry.supersetWithNext && !last)) && (
        <Text variant="label" tone="xp">
          {t('workouts.entry.superset')}
        </Text>
      )}
      {entry.note !== null && (
        <TextField
          label={t('common.note')}
          hideLabel
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={entry.note}
          style={styles.note}
          onChangeText={(note) => change((current) => ({ ...current, note }))}
        />
      )}
      {entry.sets.length > 0 && (
        <SetHeadings measure={exercise.measure} tickable={Boolean(onTick)} />
      )}
      {entry.sets.map((set, index) => (
        <SetRow
          key={set.id}
          set={set}
          entryId={entry.id}
          place={index + 1}
          mark={marks[index] ?? ''}
          isBest={set.id === best?.id}
          exercise={exercise}
          previous={previous[index] ?? null}
          actions={actions}
          followersOf={followers}
          onMenu={openSetMenu}
          onTick={onTick && tick}
        />
      ))}
      <Button
        small
        variant="ghost"
        tone="muted"
        icon={Plus}
        label={t('workouts.set.add')}
        accessibilityLabel={`${t('workouts.set.add')}: ${exercise.name}`}
        disabled={entry.sets.length >= MAX_SETS}
        onPress={() => change((current) => addSet(current, unit, randomUUID()))}
      />
      {picking === 'rest' && (
        <OptionPicker
          title={t('workouts.rest.timer')}
          options={REST_CHOICES.map((value) => ({ value, label: restText(wording, value) }))}
          value={entry.restSeconds}
          onChange={(restSeconds) => change((current) => ({ ...current, restSeconds }))}
          onClose={() => setPicking(null)}
        />
      )}
      {picking && picking !== 'rest' && (
        <OptionPicker
          title={t('workouts.set.rpe')}
          options={[
            { value: null, label: t('common.none') },
            ...RPE_CHOICES.map((value) => ({ value, label: format.number(value) })),
          ]}
          value={picking.rpe}
          onChange={(rpe) => change((current) => changeSet(current, picking.id, { rpe }))}
          onClose={() => setPicking(null)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: 2 },
  menu: { marginRight: -space.sm },
  note: { minHeight: TARGET },
});
