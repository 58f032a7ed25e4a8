import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppContext } from '@/data/engine/live/live';
import type { Exercise } from '@/domain/workouts/exercise';
import type { SetValues } from '@/domain/workouts/sets';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';

import { BestMark } from './best-mark';
import { paceText, setMarks, setText } from './wording';

/** Finished sets, to read. */
export function SetLines({
  sets,
  exercise: { id, measure },
  best,
}: {
  sets: SetValues[];
  exercise: Exercise;
  best?: SetValues;
}): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const unit = useAppContext().settings.weightUnit;
  const marks = setMarks(wording, sets);
  return sets.map((set, index) => (
    <Row key={index} wrap>
      {set === best ? (
        <BestMark />
      ) : (
        <Text
          variant="strong"
          tone={set.kind === 'normal' ? 'muted' : 'warning'}
          style={styles.mark}
        >
          {marks[index]}
        </Text>
      )}
      <Text tabular style={styles.numbers}>
        {setText(wording, set, measure, unit)}
      </Text>
      {set === best && (
        <Text variant="label" tone="warning">
          {t('training.summary.best')}
        </Text>
      )}
      {measure === 'distance' && <Text variant="caption">{paceText(wording, set, id, unit)}</Text>}
      {set.kind !== 'normal' && <Text variant="caption">{t(`workouts.kinds.${set.kind}`)}</Text>}
      {set.rpe ? (
        <Text variant="caption">
          {t('workouts.set.rpeValue', { value: format.number(set.rpe) })}
        </Text>
      ) : null}
    </Row>
  ));
}

const styles = StyleSheet.create({ mark: { minWidth: 20 }, numbers: { flexGrow: 1 } });
