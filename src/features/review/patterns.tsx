import Link from 'lucide-react-native/icons/link-2';
import { type ReactNode, useEffect, useState } from 'react';

import { patternUpTo } from '@/data/areas/review/patterns';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { whenQuiet } from '@/data/engine/live/result-batches';
import type { Day } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { IconTile } from '@/ui/content/icon';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

function PatternLine({ to }: { to: Day }): ReactNode {
  const { t, format } = useText();
  const { baseCurrency } = useAppContext().settings;
  const pattern = useLive(patternUpTo, to);
  if (!pattern) {
    return null;
  }
  const { factor, outcome, withIt, withoutIt } = pattern;

  function figure(average: number): string {
    if (outcome.kind === 'spending') {
      return format.money(minor(Math.round(average)), baseCurrency);
    }
    return outcome.kind === 'tasks' ? format.number(average, 1) : format.percent(average);
  }

  return (
    <Card testID="pattern">
      <Row align="flex-start" gap={space.md}>
        <IconTile icon={Link} tone="xp" />
        <Column gap={space.xs} grow>
          <Text>
            {t(`patterns.outcome.${outcome.kind}`, {
              days: t(`patterns.factor.${factor.kind}`, { name: factor.name }),
              name: outcome.name,
              figure: figure(withIt.average),
              other: figure(withoutIt.average),
            })}
          </Text>
          <Text variant="caption">
            {t('patterns.basis', {
              days: withIt.days,
              others: withoutIt.days,
              range: format.range(pattern),
            })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** What goes together across areas, if anything. It is looked for once the review is on screen. */
export function Patterns({ to }: { to: Day }): ReactNode {
  const [readyFor, setReadyFor] = useState<Day | null>(null);
  useEffect(() => void whenQuiet().then(() => setReadyFor(to)), [to]);
  return readyFor === to && <PatternLine to={to} />;
}
