import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { spreadRange } from '@/domain/catch-up/spread';
import { useText } from '@/i18n';
import { ChipField } from '@/ui/controls/chip-field';
import { Accent } from '@/ui/theme/theme';

import type { CatchUpDraft } from './draft';

const CHOICES = ['spread', 'oneByOne'] as const;

interface TasksSectionProps {
  count: number;
  value: CatchUpDraft['tasks'];
  onChange: (value: CatchUpDraft['tasks']) => void;
}

export function TasksSection({ count, value, onChange }: TasksSectionProps): ReactNode {
  const { t, format } = useText();
  const { today, settings } = useAppContext();
  const range = format.range(spreadRange(today, settings.weekStart));
  return (
    <Accent value="tasks">
      <ChipField
        label={t('catchUp.tasks.title', { count })}
        options={CHOICES.map((choice) => ({ value: choice, label: t(`catchUp.tasks.${choice}`) }))}
        value={value}
        hint={
          value === 'spread'
            ? t('catchUp.tasks.spreadHint', { range })
            : t('catchUp.tasks.oneByOneHint')
        }
        onChange={onChange}
      />
    </Accent>
  );
}
