import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Quote from 'lucide-react-native/icons/quote';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';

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

import {
  durationOptions,
  placeName,
  placeOf,
  placeOptions,
  placeValue,
  priorityOptions,
} from '../options';
import { priorityTone } from '../wording';
import type { LineFields } from './line-fields';
import type { TaskLine } from './use-task-line';

/** What the typed line will be saved with. Each chip opens its picker. */
export function FieldChips({ line, extra }: { line: TaskLine; extra: ReactNode }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const [picking, setPicking] = useState<keyof LineFields | null>(null);
  const { fields, places, literal, pick: onPick } = line;
  const { dueTime, priority, projectId, newProject, repeat, durationMin, tags } = fields;
  const { dueDay } = newSchedule({ ...fields, repeatFromCompletion: false }, today);
  const project = places.projects.find(({ id }) => id === projectId);
  const names = {
    dueDay: t('tasks.form.dueDay'),
    dueTime: t('common.time'),
    repeat: t('common.repeat'),
    durationMin: t('tasks.duration.label'),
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
      {durationMin !== null && (
        <Chip {...chip('durationMin', format.duration(durationMin))} icon={Hourglass} selected />
      )}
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
            : placeName(t, places, fields),
        )}
        icon={newProject ? Plus : project ? Folder : Inbox}
        tone={project?.color}
        selected={project !== undefined || newProject !== null}
      />
      {tags.length > 0 && <Chip label={tags.map((name) => `#${name}`).join(' ')} selected />}
      {literal !== undefined && (
        <Chip
          role="checkbox"
          icon={Quote}
          label={t('tasks.add.literal')}
          selected={literal}
          onPress={() => line.setLiteral(!literal)}
        />
      )}
      {extra}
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
        <OptionPicker
          {...picker('projectId')}
          options={placeOptions(t, places)}
          value={placeValue(places, fields)}
          onChange={(id) => onPick(placeOf(places, id))}
        />
      )}
      {picking === 'durationMin' && (
        <OptionPicker {...picker('durationMin')} options={durationOptions(wording, durationMin)} />
      )}
    </Row>
  );
}
