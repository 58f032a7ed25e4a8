import { type ReactNode, useState } from 'react';

import type { Day } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { Sheet } from '@/ui/overlays/sheet';

import { closeAsking } from '../../shared/use-draft';
import { AddField } from '../add/add-field';

export function AddSheet({ day, onClose }: { day: Day; onClose: () => void }): ReactNode {
  const { format } = useText();
  const [dirty, setDirty] = useState(false);

  return (
    <Sheet
      title={format.capitalize(format.day(day, 'long'))}
      onClose={() => closeAsking(dirty, onClose)}
    >
      <AddField autoFocus defaults={{ plannedDay: day }} onDirtyChange={setDirty} />
    </Sheet>
  );
}
