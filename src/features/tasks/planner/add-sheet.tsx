import { type ReactNode, useState } from 'react';

import type { Day } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { Sheet } from '@/ui/sheet';

import { confirmDiscard } from '../../shared/use-draft';
import { AddField } from '../add/add-field';

export function AddSheet({ day, onClose }: { day: Day; onClose: () => void }): ReactNode {
  const { format } = useText();
  const [dirty, setDirty] = useState(false);

  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet title={format.capitalize(format.day(day, 'long'))} onClose={close}>
      <AddField autoFocus defaults={{ plannedDay: day }} onDirtyChange={setDirty} />
    </Sheet>
  );
}
