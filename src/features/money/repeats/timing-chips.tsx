import CalendarOff from 'lucide-react-native/icons/calendar-off';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';

import { MONEY_REPEAT_UNITS } from '@/domain/money/repeats/occurrences';
import { useText } from '@/i18n';
import { Chip } from '@/ui/controls/chip';
import { DatePicker } from '@/ui/pickers/date-picker';
import { RepeatPicker } from '@/ui/pickers/repeat-picker';

import type { TransactionForm } from '../entry/use-entry';
import type { RepeatDraft } from './repeat-draft';

interface TimingProps {
  entry: TransactionForm<RepeatDraft>;
}

export function ScheduleChip({ entry: { draft, set } }: TimingProps): ReactNode {
  const { t, format } = useText();
  const [open, setOpen] = useState(false);
  const words = format.repeat(draft.schedule);
  return (
    <>
      <Chip
        selected
        icon={RepeatIcon}
        label={words}
        accessibilityLabel={`${t('common.repeat')}: ${words}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <RepeatPicker
          units={MONEY_REPEAT_UNITS}
          weekdays={false}
          start={draft.day}
          value={draft.schedule}
          onChange={(schedule) => set({ schedule })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function EndChip({ entry: { draft, set } }: TimingProps): ReactNode {
  const { t, format } = useText();
  const [open, setOpen] = useState(false);
  const { endsOn } = draft;
  const title = t('budgets.repeats.ends');
  return (
    <>
      <Chip
        icon={CalendarOff}
        label={endsOn ? `${title}: ${format.day(endsOn, 'medium')}` : title}
        selected={endsOn ? true : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          title={title}
          shortcuts="future"
          value={endsOn}
          onChange={(day) => set({ endsOn: day })}
          onClear={() => set({ endsOn: null })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
