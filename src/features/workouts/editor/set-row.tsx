import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAppContext } from '@/data/engine/live/live';
import type { Parsed } from '@/domain/decimal';
import type { Problem } from '@/domain/problems';
import { joinParts } from '@/domain/text';
import { changeSet } from '@/domain/workouts/edits';
import {
  type Exercise,
  type Measure,
  MEASURE_FIELDS,
  type SetField,
} from '@/domain/workouts/exercise';
import {
  isPerformed,
  parseSetField,
  type SetValues,
  shownValue,
  typedValue,
} from '@/domain/workouts/sets';
import type { WorkoutSet } from '@/domain/workouts/workout';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Check } from '@/ui/controls/check';
import { FieldError } from '@/ui/controls/field';
import { Touchable } from '@/ui/controls/touchable';
import { useFontScale } from '@/ui/theme/text-size';
import { themedStyles } from '@/ui/theme/theme';
import { radius, space, TARGET } from '@/ui/theme/tokens';

import { BestMark } from '../best-mark';
import { fieldHeading, paceText, setText } from '../wording';
import { SetInput } from './set-input';
import type { EditorActions } from './use-editor';

const NARROWEST_WITH_PREVIOUS = 350;

/** On a small phone, or under large text, last time's set moves from its column to its own line. */
function useRoomForPrevious(): boolean {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return width / fontScale >= NARROWEST_WITH_PREVIOUS;
}

export function SetHeadings({
  measure,
  tickable,
}: {
  measure: Measure;
  tickable: boolean;
}): ReactNode {
  const styles = useStyles();
  const wording = useText();
  const { t } = wording;
  const unit = useAppContext().settings.weightUnit;
  const roomy = useRoomForPrevious();
  return (
    <Row gap={6} aria-hidden style={styles.headings}>
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.2} style={styles.markHeading}>
        {t('workouts.set.heading')}
      </Text>
      {roomy && (
        <Text variant="caption" grow>
          {t('workouts.set.previous')}
        </Text>
      )}
      {MEASURE_FIELDS[measure].map((field) => (
        <Text
          key={field}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1.5}
          style={roomy ? styles[field] : styles.fill}
        >
          {fieldHeading(wording, field, measure, unit)}
        </Text>
      ))}
      {tickable && <View style={styles.tick} />}
    </Row>
  );
}

interface SetRowProps {
  set: WorkoutSet;
  entryId: string;
  /** Its place among the entry's rows, from 1. */
  place: number;
  mark: string;
  isBest: boolean;
  exercise: Exercise;
  previous: SetValues | null;
  actions: EditorActions;
  followersOf: (setId: string, field: SetField) => string[];
  onMenu: (setId: string) => void;
  onTick?: (setId: string, done: boolean) => void;
}

export const SetRow = memo(function SetRow(props: SetRowProps): ReactNode {
  const styles = useStyles();
  const { set, entryId, place, mark, isBest, exercise, previous, actions, onMenu, onTick } = props;
  const wording = useText();
  const { t, format } = wording;
  const unit = useAppContext().settings.weightUnit;
  const roomy = useRoomForPrevious();
  const [problems, setProblems] = useState<Partial<Record<SetField, Problem | null>>>({});
  // Chosen on focus, so that the digits on the way to a number catch no other set.
  const followers = useRef<string[]>([]);
  const problem = Object.values(problems).find(Boolean);
  const unreadable = Boolean(problem);
  useEffect(() => {
    actions.markField(set.id, unreadable);
    return () => actions.markField(set.id, false);
  }, [actions, set.id, unreadable]);

  // What "1:05" means depends on the distance, which may be typed after it.
  const typedTime = useRef('');

  function read(field: SetField, text: string, values: SetValues = set): Parsed<number | null> {
    typedTime.current = field === 'seconds' ? text : typedTime.current;
    const kilometres = shownValue(values, 'distance', 'kg') ?? 0;
    return parseSetField(text, field, exercise.measure, format.marks, kilometres);
  }

  function enter(field: SetField, value: number | null): void {
    const patch = typedValue(field, value, unit);
    const time = field === 'distance' && read('seconds', typedTime.current, { ...set, ...patch });
    if (time && time.ok && time.value !== null) {
      actions.changeEntry(entryId, (entry) => changeSet(entry, set.id, { seconds: time.value }));
    }
    actions.changeEntry(entryId, (entry) => {
      const waiting = entry.sets.filter(({ id, done }) => !done && followers.current.includes(id));
      return [set, ...waiting].reduce((changed, { id }) => changeSet(changed, id, patch), entry);
    });
  }

  const name = t('workouts.set.name', { exercise: exercise.name, place });
  const previousText = previous ? setText(wording, previous, exercise.measure, unit, true) : '–';
  const notes = [
    !roomy && previous && `${t('workouts.set.previous')}: ${previousText}`,
    paceText(wording, set, exercise.id, unit),
    onTick &&
      set.done &&
      !isPerformed(set) &&
      t(
        `workouts.set.needs.${MEASURE_FIELDS[exercise.measure].includes('reps') ? 'reps' : 'time'}`,
      ),
    set.rpe && t('workouts.set.rpeValue', { value: format.number(set.rpe) }),
  ];
  return (
    <Column gap={2}>
      <Row gap={6} style={[styles.row, onTick && set.done && styles.done, isBest && styles.best]}>
        <Touchable
          label={t('workouts.set.options', {
            name,
            kind: t(isBest ? 'training.summary.best' : `workouts.kinds.${set.kind}`),
          })}
          highlight
          onPress={() => onMenu(set.id)}
          style={styles.mark}
        >
          {isBest ? (
            <BestMark />
          ) : (
            <Text
              variant="strong"
              tone={set.kind === 'normal' ? 'muted' : 'warning'}
              maxFontSizeMultiplier={1.5}
            >
              {mark}
            </Text>
          )}
        </Touchable>
        {roomy && (
          <Column gap={0} grow>
            {isBest && (
              <Text variant="label" tone="warning">
                {t('training.summary.best')}
              </Text>
            )}
            <Text variant="caption">{previousText}</Text>
          </Column>
        )}
        {MEASURE_FIELDS[exercise.measure].map((field) => (
          <View key={field} style={roomy ? styles[field] : styles.fill}>
            <SetInput
              label={`${name}, ${fieldHeading(wording, field, exercise.measure, unit)}`}
              field={field}
              read={(text) => read(field, text)}
              value={shownValue(set, field, unit)}
              onFocus={() => {
                followers.current = props.followersOf(set.id, field);
              }}
              onValue={(value) => enter(field, value)}
              onProblem={(found) => setProblems((known) => ({ ...known, [field]: found }))}
            />
          </View>
        ))}
        {onTick && (
          <View style={styles.tick}>
            <Check
              label={name}
              checked={set.done}
              disabled={unreadable}
              tone={set.done ? 'workouts' : 'outline'}
              onChange={(done) => onTick(set.id, done)}
            />
          </View>
        )}
      </Row>
      {notes.some(Boolean) && (
        <Text variant="caption" style={styles.notes}>
          {joinParts(...notes)}
        </Text>
      )}
      <FieldError error={problem ? format.problem(problem) : undefined} />
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  headings: { marginHorizontal: -space.xs, paddingRight: 2 },
  row: {
    marginHorizontal: -space.xs,
    paddingVertical: 2,
    paddingRight: 2,
    borderRadius: radius.small,
  },
  done: { backgroundColor: `${colors.workouts}17` },
  best: { backgroundColor: `${colors.warning}17` },
  mark: {
    width: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  markHeading: { width: TARGET },
  weight: { width: 68 },
  reps: { width: 56 },
  distance: { width: 60 },
  seconds: { width: 74 },
  fill: { flex: 1 },
  tick: { width: 38, alignItems: 'center' },
  notes: { paddingLeft: TARGET - space.xs },
}));
