import Link from 'lucide-react-native/icons/link-2';
import type { ReactNode } from 'react';

import { patternUpTo } from '@/data/areas/review/patterns';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { IconTile } from '@/ui/content/icon';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

/** What goes together across areas, with its figures. Most of the time there is nothing to draw. */
export function Patterns({ to }: { to: Day }): ReactNode {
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
