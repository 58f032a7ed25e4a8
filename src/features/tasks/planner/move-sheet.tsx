import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';

import type { AgendaItem } from '@/data/areas/tasks/entries';
import { addDays, type Day, type DayRange, daysOf } from '@/domain/calendar/days';
import { plannerDayOf } from '@/domain/tasks/order';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { Field } from '@/ui/controls/field';
import { ListRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';
import { Calendar } from '@/ui/pickers/calendar';

import { type Place, TRAY } from './drag';

interface PlannerMoveSheetProps {
  entry: AgendaItem;
  week: DayRange;
  onMove: (entry: AgendaItem, place: Place) => void;
  onEdit: (entry: AgendaItem) => void;
  onClose: () => void;
}

/** Does all that dragging does, for a keyboard, a screen reader or a day in another week. */
export function PlannerMoveSheet({
  entry,
  week,
  onMove,
  onEdit,
  onClose,
}: PlannerMoveSheetProps): ReactNode {
  const { t, format } = useText();
  const [browsing, setBrowsing] = useState(false);
  const current = plannerDayOf(entry);

  function move(place: Place): void {
    onClose();
    onMove(entry, place);
  }

  function edit(): void {
    onClose();
    onEdit(entry);
  }

  const chip = (day: Day, label: string): ReactNode => (
    <Chip key={day} label={label} selected={day === current} onPress={() => move(day)} />
  );
  return (
    <Sheet title={entry.title} onClose={onClose}>
      <Field label={t('tasks.planner.moveTo')}>
        {browsing ? (
          <Calendar value={current} onChange={move} />
        ) : (
          <Row wrap gap={6}>
            {daysOf(week).map((day) => chip(day, format.capitalize(format.day(day, 'weekday'))))}
            {chip(addDays(week.to, 1), t('tasks.planner.next'))}
          </Row>
        )}
      </Field>
      <Column gap={0}>
        {!browsing && (
          <ListRow
            icon={CalendarDays}
            title={t('tasks.planner.otherDay')}
            onPress={() => setBrowsing(true)}
          />
        )}
        {entry.plannedDay && (
          <ListRow icon={CalendarX} title={t('tasks.planner.unplan')} onPress={() => move(TRAY)} />
        )}
        <ListRow icon="pencil" title={t('common.edit')} onPress={edit} />
      </Column>
    </Sheet>
  );
}
