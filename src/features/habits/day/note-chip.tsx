import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactNode, useState } from 'react';

import { habitNote, setHabitNote } from '@/data/areas/habits/notes';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { TextField } from '@/ui/controls/text-field';
import { Sheet } from '@/ui/overlays/sheet';

import { useAction } from '../../shared/use-action';
import { closeAsking } from '../../shared/use-draft';

interface NoteProps {
  habitId: string;
  day: Day;
}

/** Saved by itself, so that writing why a day was missed never ticks it. */
export function NoteSheet({
  habitId,
  day,
  note,
  onClose,
}: NoteProps & { note: string; onClose: () => void }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const [typed, setTyped] = useState<string | null>(null);
  const save = useAction(setHabitNote, {
    message: (_, _habitId, _day, text) => t(text.trim() ? 'common.saved' : 'habits.notes.removed'),
    undo: true,
    onSaved: onClose,
  });
  const footer = (
    <Row>
      {note !== '' && (
        <Button
          label={t('common.delete')}
          variant="secondary"
          onPress={() => void save.run(habitId, day, '')}
        />
      )}
      <Button
        label={t('habits.notes.save')}
        grow
        onPress={() => (typed === null ? onClose() : void save.run(habitId, day, typed))}
      />
    </Row>
  );
  return (
    <Sheet
      title={joinParts(t('common.note'), format.relativeDay(day, today))}
      onClose={() => closeAsking(typed !== null, onClose)}
      footer={footer}
    >
      <TextField
        label={t('common.note')}
        hideLabel
        multiline
        autoFocus
        value={typed ?? note}
        error={save.errors.text}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}

export function NoteChip({ habitId, day }: NoteProps): ReactNode {
  const { t } = useText();
  const note = useLive(habitNote, habitId, day);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon={StickyNote}
        label={t(note ? 'habits.notes.edit' : 'habits.notes.add')}
        onPress={() => setOpen(true)}
      />
      {isOpen && note !== undefined && (
        <NoteSheet {...{ habitId, day, note }} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
