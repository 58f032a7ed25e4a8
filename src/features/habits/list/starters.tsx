import type { ReactNode } from 'react';

import { createHabit, type HabitInput } from '@/data/areas/habits/actions';
import { lookOf } from '@/domain/habits/look';
import { seedCategoryId } from '@/domain/money/categories';
import { type Translate, useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Chip } from '@/ui/controls/chip';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { space } from '@/ui/theme/tokens';

import { useAction } from '../../shared/use-action';

function starters(t: Translate): (Partial<HabitInput> & Pick<HabitInput, 'name'>)[] {
  return [
    { name: t('habits.starters.meditate') },
    {
      name: t('habits.starters.read'),
      target: 20,
      unit: t('habits.starters.pages'),
    },
    {
      name: t('habits.starters.water'),
      target: 8,
      step: 1,
      unit: t('habits.starters.glasses'),
    },
    { name: t('habits.starters.walk') },
    {
      name: t('habits.starters.gym'),
      frequency: 'weekly',
      target: 3,
      link: 'workout',
    },
    {
      name: t('habits.starters.noEatingOut'),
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
              icon={lookOf(starter.name).icon}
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
