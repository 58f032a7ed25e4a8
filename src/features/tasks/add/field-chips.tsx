import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Quote from 'lucide-react-native/icons/quote';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';

import type { Project } from '@/data/areas/tasks/projects';
import { useAppContext } from '@/data/engine/live/live';
import { newSchedule } from '@/domain/tasks/reschedule';
import { DEFAULT_PRIORITY } from '@/domain/tasks/schedule';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { DatePicker } from '@/ui/pickers/date-picker';
import { OptionPicker } from '@/ui/pickers/option-picker';
import { RepeatPicker } from '@/ui/pickers/repeat-picker';
import { TimePicker } from '@/ui/pickers/time-picker';

import { priorityOptions, projectOptions } from '../options';
import { priorityTone } from '../wording';
import type { LineFields } from './line-fields';

interface FieldChipsProps {
  fields: LineFields;
  projects: Project[];
  onPick: (picked: Partial<LineFields>) => void;
  /** Whether the line is taken word for word. Undefined when that would make no difference. */
  literal: boolean | undefined;
  onLiteralChange: (literal: boolean) => void;
}

/** What the typed line will be saved with. Each chip opens its picker. */
export function FieldChips({
  fields,
  projects,
  onPick,
  literal,
  onLiteralChange,
}: FieldChipsProps): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const [picking, setPicking] = useState<keyof LineFields | null>(null);
  const { dueTime, priority, projectId, newProject, repeat } = fields;
  const { dueDay } = newSchedule({ ...fields, repeatFromCompletion: false }, today);
  const project = projects.find(({ id }) => id === projectId);
  const names = {
    dueDay: t('tasks.form.dueDay'),
    dueTime: t('common.time'),
    repeat: t('common.repeat'),
    priority: t('tasks.form.priority'),
    projectId: t('tasks.form.project'),
  };
  const chip = (field: keyof typeof names, label: string) => ({
    label,
    accessibilityLabel: `${names[field]}: ${label}`,
    onPress: () => setPicking(field),
  });
  const picker = <Field extends keyof typeof names>(field: Field) => ({
    title: names[field],
    value: fields[field],
    onChange: (value: LineFields[Field]) => onPick({ [field]: value }),
    onClose: () => setPicking(null),
  });
  return (
    <Row wrap gap={6}>
      <Chip
        {...chip('dueDay', dueDay ? format.relativeDay(dueDay, today) : t('ui.date.none'))}
        icon={Calendar}
        selected={dueDay !== null}
      />
      {dueTime && <Chip {...chip('dueTime', format.time(dueTime))} icon={Clock} selected />}
      {repeat && <Chip {...chip('repeat', format.repeat(repeat))} icon={RepeatIcon} selected />}
      <Chip
        {...chip('priority', t('tasks.priorityShort', { priority }))}
        icon={Flag}
        tone={priorityTone(priority)}
        selected={priority !== DEFAULT_PRIORITY}
      />
      <Chip
        {...chip(
          'projectId',
          newProject
            ? t('tasks.add.createProject', { name: newProject })
            : (project?.name ?? t('tasks.views.inbox')),
        )}
        icon={newProject ? Plus : project ? Hash : Inbox}
        tone={project?.color}
        selected={project !== undefined || newProject !== null}
      />
      {literal !== undefined && (
        <Chip
          role="checkbox"
          icon={Quote}
          label={t('tasks.add.literal')}
          selected={literal}
          onPress={() => onLiteralChange(!literal)}
        />
      )}
      {picking === 'dueDay' && (
        <DatePicker
          {...picker('dueDay')}
          shortcuts="future"
          onClear={() => onPick({ dueDay: null, dueTime: null, repeat: null })}
        />
      )}
      {picking === 'dueTime' && (
        <TimePicker {...picker('dueTime')} onClear={() => onPick({ dueTime: null })} />
      )}
      {picking === 'repeat' && (
        <RepeatPicker
          {...picker('repeat')}
          start={fields.dueDay}
          onClear={() => onPick({ repeat: null })}
        />
      )}
      {picking === 'priority' && (
        <OptionPicker {...picker('priority')} options={priorityOptions(t)} />
      )}
      {picking === 'projectId' && (
        <OptionPicker {...picker('projectId')} options={projectOptions(t, projects)} />
      )}
    </Row>
  );
}
