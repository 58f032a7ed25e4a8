import type { ReactNode } from 'react';

import type { HabitGap } from '@/data/areas/catch-up/habits';
import { type Day, dayParts, weekdayOf } from '@/domain/calendar/days';
import { toggled } from '@/domain/collections';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { ChipField } from '@/ui/controls/chip-field';
import { Card } from '@/ui/layout/card';
import { Accent } from '@/ui/theme/theme';

import type { CatchUpDraft } from './draft';
import { TickAll } from './tick-all';

interface HabitDaysProps {
  gap: HabitGap;
  done: Day[];
  onChange: (done: Day[]) => void;
}

function HabitDays({ gap: { habit, fillable }, done, onChange }: HabitDaysProps): ReactNode {
  const { format } = useText();
  const days = fillable.map(({ day }) => day);
  return (
    <Card
      title={habit.name}
      aside={
        <TickAll of={habit.name} items={days} ticked={done} tone="habits" onChange={onChange} />
      }
    >
      <Row wrap gap={6}>
        {days.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={`${format.weekday(weekdayOf(day), 'short')} ${dayParts(day).dayOfMonth}`}
            accessibilityLabel={`${habit.name}, ${format.day(day, 'long')}`}
            selected={done.includes(day)}
            onPress={() => onChange(toggled(done, day))}
          />
        ))}
      </Row>
    </Card>
  );
}

interface HabitsSectionProps extends Pick<CatchUpDraft, 'habits' | 'doneDays'> {
  gaps: HabitGap[];
  onChange: (patch: Partial<CatchUpDraft>) => void;
}

export function HabitsSection({ gaps, habits, doneDays, onChange }: HabitsSectionProps): ReactNode {
  const { t } = useText();
  const toFill = gaps.filter(({ fillable }) => fillable.length > 0);
  const choices = (['pause', 'fill', 'leave'] as const).filter(
    (choice) => choice !== 'fill' || toFill.length > 0,
  );
  return (
    <Accent value="habits">
      <ChipField
        label={t('habits.title')}
        options={choices.map((value) => ({ value, label: t(`catchUp.habits.${value}`) }))}
        value={habits}
        hint={t(`catchUp.habits.hints.${habits}`)}
        onChange={(choice) => onChange({ habits: choice })}
      />
      {habits === 'fill' &&
        toFill.map((gap) => (
          <HabitDays
            key={gap.habit.id}
            gap={gap}
            done={doneDays[gap.habit.id] ?? []}
            onChange={(done) => onChange({ doneDays: { ...doneDays, [gap.habit.id]: done } })}
          />
        ))}
    </Accent>
  );
}
