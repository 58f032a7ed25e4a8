import Bell from 'lucide-react-native/icons/bell';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';

import type { TaskFields } from '@/data/areas/tasks/actions';
import { useText } from '@/i18n';
import type { IconSource } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import type { Choice } from '@/ui/controls/segmented';
import { OptionPicker } from '@/ui/pickers/option-picker';

import { TagsChip } from '../../shared/tag-picker';
import { durationOptions, leadOptions } from '../options';

function MinutesChip({
  label,
  icon,
  ...choice
}: Choice<number | null> & { icon: IconSource }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value !== null && value === choice.value);
  return (
    <>
      <Chip
        icon={icon}
        label={chosen?.label ?? label}
        accessibilityLabel={chosen && `${label}: ${chosen.label}`}
        selected={chosen && true}
        onPress={() => setOpen(true)}
      />
      {isOpen && <OptionPicker {...choice} title={label} onClose={() => setOpen(false)} />}
    </>
  );
}

interface ExtraChipsProps {
  values: TaskFields;
  onChange: (patch: Partial<TaskFields>) => void;
}

/** What most tasks do without. A reminder needs a time to come before. */
export function ExtraChips({ values, onChange }: ExtraChipsProps): ReactNode {
  const wording = useText();
  const { t } = wording;
  return (
    <Row wrap gap={6}>
      {values.dueTime && (
        <MinutesChip
          icon={Bell}
          label={t('tasks.reminder.label')}
          options={leadOptions(wording)}
          value={values.remindBeforeMin}
          onChange={(remindBeforeMin) => onChange({ remindBeforeMin })}
        />
      )}
      <MinutesChip
        icon={Hourglass}
        label={t('tasks.duration.label')}
        options={durationOptions(wording, values.durationMin)}
        value={values.durationMin}
        onChange={(durationMin) => onChange({ durationMin })}
      />
      <TagsChip value={values.tagIds} onChange={(tagIds) => onChange({ tagIds })} />
    </Row>
  );
}
