import { type ReactNode, useState } from 'react';

import { latestNotes } from '@/data/areas/habits/notes';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { NoteSheet } from '../day/note-chip';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

export function HabitNotes({
  habitId,
  editable,
}: {
  habitId: string;
  editable: boolean;
}): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const [opened, setOpened] = useState<{ day: Day; note: string } | null>(null);
  const notes = useLive(latestNotes, habitId, shown + 1) ?? [];
  return (
    <>
      {notes.length > 0 && (
        <Card rows title={t('habits.notes.title')}>
          {notes.slice(0, shown).map(({ day, text }) => (
            <ListRow
              key={day}
              title={text}
              subtitle={format.capitalize(format.relativeDay(day, today))}
              onPress={editable ? () => setOpened({ day, note: text }) : undefined}
            />
          ))}
          {notes.length > shown && (
            <Button
              small
              variant="ghost"
              label={t('habits.notes.earlier')}
              onPress={() => setShown(shown + MORE_SHOWN)}
            />
          )}
        </Card>
      )}
      {opened && <NoteSheet habitId={habitId} {...opened} onClose={() => setOpened(null)} />}
    </>
  );
}
