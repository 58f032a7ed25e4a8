import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { HabitStatus } from '@/data/areas/habits/queries';
import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Check } from '@/ui/controls/check';
import { TARGET } from '@/ui/theme/tokens';

import { isTicked, type Ticking } from './use-ticking';

/** More digits than this do not fit in the ring. */
const MAX_SHOWN_COUNT = 99;
const RING_SIZE = 26;

interface HabitCheckProps extends Pick<Ticking, 'pressRing' | 'openDay'> {
  status: HabitStatus;
  size?: number;
}

export function HabitCheck({
  status,
  size = RING_SIZE,
  pressRing,
  openDay,
}: HabitCheckProps): ReactNode {
  const { today } = useAppContext();
  const { habit, count } = status;
  const { t } = useText();
  if (habit.isLimit) {
    return (
      <IconButton
        icon={Plus}
        variant="ghost"
        tone={count > status.target ? 'danger' : habit.color}
        label={t(status.target === 0 ? 'habits.limit.logSlip' : 'habits.limit.log', {
          name: habit.name,
        })}
        onPress={() => pressRing(status)}
        style={{ marginHorizontal: (size - TARGET) / 2, zIndex: 1 }}
      />
    );
  }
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
