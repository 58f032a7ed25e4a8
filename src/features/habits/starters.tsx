import type { ReactNode } from 'react';

import { createHabit, type HabitInput } from '@/data/areas/habits/actions';
import { seedCategoryId } from '@/domain/money/categories';
import { type Translate, useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Chip } from '@/ui/controls/chip';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { space } from '@/ui/theme/tokens';

import { useAction } from '../shared/use-action';

function starters(t: Translate): (Partial<HabitInput> & Pick<HabitInput, 'name' | 'icon'>)[] {
  return [
    { name: t('habits.starters.meditate'), icon: 'brain' },
    {
      name: t('habits.starters.read'),
      icon: 'book-open',
      target: 20,
      unit: t('habits.starters.pages'),
    },
    {
      name: t('habits.starters.water'),
      icon: 'droplet',
      color: 'blue',
      target: 8,
      step: 1,
      unit: t('habits.starters.glasses'),
    },
    { name: t('habits.starters.walk'), icon: 'footprints', color: 'teal' },
    {
      name: t('habits.starters.gym'),
      icon: 'dumbbell',
      color: 'pink',
      frequency: 'weekly',
      target: 3,
      link: 'workout',
    },
    {
      name: t('habits.starters.noEatingOut'),
      icon: 'piggy-bank',
      color: 'green',
      link: 'noSpend',
      linkCategoryIds: [seedCategoryId('food')],
    },
  ];
}

/** One tap adds one. Those whose name is `taken` are left out. */
export function Starters({ taken }: { taken: string[] }): ReactNode {
  const { t } = useText();
  const create = useAction(createHabit, { message: t('habits.created'), undo: true });
  return (
    <Column gap={space.xs}>
      <Text variant="label" tone="muted" align="center">
        {t('habits.starters.title')}
      </Text>
      <Row wrap gap={6} justify="center">
        {starters(t)
          .filter(({ name }) => !taken.includes(name))
          .map((starter) => (
            <Chip
              key={starter.name}
              label={starter.name}
              icon={starter.icon}
              onPress={() => {
                ignoreSecondTap();
                void create.run(starter);
              }}
            />
          ))}
      </Row>
    </Column>
  );
}
