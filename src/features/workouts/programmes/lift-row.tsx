import type { ReactNode } from 'react';

import type { Lift } from '@/data/areas/workouts/targets';
import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';

import { planText, whyText, whyTone } from './wording';

/** Why a programme chose a lift's numbers. Draws nothing where it did not. */
export function LiftReason({ lift }: { lift: Lift }): ReactNode {
  const why = whyText(useText(), lift);
  return (
    why && (
      <Text variant="caption" tone={whyTone(lift)}>
        {why}
      </Text>
    )
  );
}

/** An exercise with the sets that it has next, and why. */
export function LiftRow({ lift }: { lift: Lift }): ReactNode {
  const wording = useText();
  const unit = useAppContext().settings.weightUnit;
  return (
    <Column gap={0}>
      <Row wrap justify="space-between">
        <Text>{lift.exercise.name}</Text>
        <Text variant="strong" tabular>
          {planText(wording, lift, unit)}
        </Text>
      </Row>
      <LiftReason lift={lift} />
    </Column>
  );
}
