import type { ReactNode } from 'react';

import type { HabitStatus } from '@/data/areas/habits/queries';
import { useAppContext } from '@/data/engine/live/live';
import { Check } from '@/ui/controls/check';

import { isTicked, type Ticking } from './use-ticking';

/** More digits than this do not fit in the ring. */
const MAX_SHOWN_COUNT = 99;

interface HabitCheckProps extends Pick<Ticking, 'pressRing' | 'openDay'> {
  status: HabitStatus;
  size?: number;
}

export function HabitCheck({ status, size, pressRing, openDay }: HabitCheckProps): ReactNode {
  const { today } = useAppContext();
  const { habit, count } = status;
  const fits = count > 0 && count <= MAX_SHOWN_COUNT && Number.isInteger(count);
  return (
    <Check
      label={habit.name}
      checked={isTicked(status)}
      tone={habit.color}
      size={size}
      text={fits ? String(count) : undefined}
      onChange={() => pressRing(status)}
      onLongPress={() => openDay(status, today)}
    />
  );
}
