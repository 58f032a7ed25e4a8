import { router } from 'expo-router';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';

import type { Rhythm } from '@/data/areas/money/repeats/rules';
import { findRule } from '@/data/areas/money/repeats/terms';
import { useLive } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { MONTHLY } from '@/domain/calendar/repeat';
import { MONEY_REPEAT_UNITS } from '@/domain/money/repeats/occurrences';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { RepeatPicker } from '@/ui/pickers/repeat-picker';

import { repeatsWords } from '../repeat-wording';

interface RepeatChipsProps {
  /** The rule that the edited transaction came from. */
  repeatId: string | null | undefined;
  day: Day;
  value: Rhythm | null;
  onChange: (value: Rhythm | null) => void;
}

export function ConfirmFirstChip({
  postsItself,
  onChange,
}: {
  postsItself: boolean;
  onChange: (postsItself: boolean) => void;
}): ReactNode {
  const { t } = useText();
  return (
    <Chip
      role="checkbox"
      label={t('budgets.repeats.confirmFirst')}
      selected={!postsItself}
      onPress={() => onChange(!postsItself)}
    />
  );
}

/** In the entry form: starts a repeat from this entry, or leads to the one it belongs to. */
export function RepeatChips({ repeatId, day, value, onChange }: RepeatChipsProps): ReactNode {
  const wording = useText();
  const { t } = wording;
  const rule = useLive(findRule, repeatId ?? '');
  const [open, setOpen] = useState(false);
  if (repeatId && rule !== null) {
    return (
      rule && (
        <Chip
          icon={RepeatIcon}
          label={repeatsWords(wording, rule.schedule)}
          onPress={() => router.push({ pathname: '/repeat-form', params: { id: rule.id } })}
        />
      )
    );
  }
  return (
    <>
      {value ? (
        <>
          <Chip
            selected
            icon={RepeatIcon}
            label={repeatsWords(wording, value.schedule)}
            onPress={() => setOpen(true)}
          />
          <ConfirmFirstChip
            postsItself={value.postsItself}
            onChange={(postsItself) => onChange({ ...value, postsItself })}
          />
        </>
      ) : (
        <IconButton
          variant="ghost"
          tone="muted"
          icon={RepeatIcon}
          label={t('common.repeat')}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <RepeatPicker
          units={MONEY_REPEAT_UNITS}
          weekdays={false}
          start={day}
          value={value?.schedule ?? MONTHLY}
          onChange={(schedule) => onChange({ postsItself: true, ...value, schedule })}
          onClear={() => onChange(null)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
