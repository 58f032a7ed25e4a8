import type { ReactNode } from 'react';

import type { HabitSummary } from '@/data/areas/habits/queries';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';

/** "23 days" or, where there is no room for that, a flame and the number. */
export function StreakBadge({
  summary,
  small,
}: {
  summary: HabitSummary;
  small?: boolean;
}): ReactNode {
  const { t, format } = useText();
  const { streak: count, frequency } = summary;
  return (
    <Row gap={2} accessible role="img" aria-label={t('habits.streak', { count })}>
      {small && <Icon icon="flame" tone={count > 0 ? 'habits' : 'muted'} size={12} />}
      <Text variant={small ? 'tiny' : 'caption'} tone="muted" tabular>
        {small ? format.number(count) : t(`habits.periods.${frequency}`, { count })}
      </Text>
    </Row>
  );
}
