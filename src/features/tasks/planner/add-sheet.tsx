import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { Day } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { Sheet } from '@/ui/overlays/sheet';

import { closeAsking } from '../../shared/use-draft';
import { AddField } from '../add/add-field';
import { useTaskLine } from '../add/use-task-line';

export function AddSheet({ day, onClose }: { day: Day; onClose: () => void }): ReactNode {
  const { t, format } = useText();
  const line = useTaskLine({ plannedDay: day });
  const input = useRef<TextInput>(null);
  return (
    <Sheet
      title={format.capitalize(format.day(day, 'long'))}
      onClose={() => closeAsking(line.count > 0, onClose)}
    >
      <AddField autoFocus line={line} input={input} placeholder={t('tasks.add.label')} />
    </Sheet>
  );
}
