import Circle from 'lucide-react-native/icons/circle';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { space } from '@/ui/theme/tokens';

import type { ReadLine } from './use-task-line';

/** How a pasted list was read: how many tasks it makes, and the first of them. */
export function ListPreview({ count, lines }: { count: number; lines: ReadLine[] }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  return (
    <Column gap={space.xs} aria-live="polite">
      <Text variant="strong">{t('tasks.add.oneEachLine', { count })}</Text>
      {lines.map(({ title, dueDay, dueTime, isIndented }, at) => (
        <Row key={at}>
          <Icon icon={isIndented ? CornerDownRight : Circle} size={13} />
          <Text grow variant="caption" numberOfLines={1}>
            {joinParts(
              title,
              dueDay && format.relativeDay(dueDay, today),
              dueTime && format.time(dueTime),
            )}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
