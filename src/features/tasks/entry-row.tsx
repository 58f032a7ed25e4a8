import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Tick from 'lucide-react-native/icons/check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Folder from 'lucide-react-native/icons/folder';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AgendaItem } from '@/data/areas/tasks/entries';
import type { Day } from '@/domain/calendar/days';
import { cardIdOf } from '@/domain/money/ahead/card-cycle';
import { DEFAULT_PRIORITY } from '@/domain/tasks/schedule';
import { useText, type Wording } from '@/i18n';
import { Icon, type IconSource } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Check } from '@/ui/controls/check';
import { SwipeRow } from '@/ui/controls/swipe-row';
import { ListRow } from '@/ui/layout/list-row';
import { space, type Tone } from '@/ui/theme/tokens';

import { isSelectable } from './select/selection';
import type { EntryActions } from './use-entry-rows';
import { amountWords, dueWords, priorityTone } from './wording';

export interface EntryRowProps {
  entry: AgendaItem;
  actions: EntryActions;
  today: Day;
  /** The day that the list already names. */
  listDay?: Day | null;
  hide?: 'project' | 'details';
  /** While several tasks are being selected: whether this one is. */
  isPicked?: boolean;
  onPick?: (key: string) => void;
}

interface Detail {
  icon?: IconSource;
  text: string;
  tone?: Tone;
}

/** The ring has the priority's colour and name. A bare digit would read as a count, as a habit's is. */
export function EntryCheck({
  entry,
  actions,
}: Pick<EntryRowProps, 'entry' | 'actions'>): ReactNode {
  const { t } = useText();
  const { priority } = entry;
  return (
    <Check
      label={entry.title}
      checked={entry.completedOn !== null}
      tone={entry.kind === 'bill' ? 'money' : entry.completedOn ? 'tasks' : priorityTone(priority)}
      text={priority < DEFAULT_PRIORITY ? t('tasks.priorityShort', { priority }) : undefined}

      onChange={(done) => actions.toggle(entry, done)}
    />
  );
}

function detailsOf(
  { t, format }: Wording,
  entry: AgendaItem,
  hide: EntryRowProps['hide'],
): Detail[] {
  if (entry.kind === 'bill') {
    return cardIdOf(entry.id)
      ? [{ icon: CreditCard, text: t('ahead.status.statement') }]
      : [{ icon: RepeatIcon, text: t('tasks.repeats') }];
  }
  const { projectName, projectColor, parentTitle, subtasks, durationMin, tagLine } = entry;
  const candidates: (Detail | false)[] = [
    parentTitle !== null && { icon: CornerDownRight, text: parentTitle },
    projectName !== null &&
      hide !== 'project' && { icon: Folder, text: projectName, tone: projectColor ?? 'muted' },
    durationMin !== null && { icon: Hourglass, text: format.duration(durationMin) },
    subtasks > 0 && {
      icon: ListChecks,
      text: t('tasks.subtaskCount', { done: entry.subtasksDone, total: subtasks }),
    },
    entry.repeats && { icon: RepeatIcon, text: t('tasks.repeats') },
    entry.hasNote && { icon: StickyNote, text: t('common.note') },
    tagLine !== null && { text: tagLine },
  ];
  return candidates.filter((detail) => detail !== false);
}

export const EntryRow = memo(function EntryRow({
  entry,
  actions,
  today,
  listDay = null,
  hide,
  isPicked,
  onPick,
}: EntryRowProps): ReactNode {
  const wording = useText();
  const { t } = wording;
  const due = dueWords(wording, entry, today, listDay);
  const { title, priority } = entry;
  const amount = amountWords(wording, entry);
  const details = hide === 'details' ? [] : detailsOf(wording, entry, hide);
  const spoken = [
    t('tasks.editNamed', { title }),
    priority < DEFAULT_PRIORITY && t('tasks.priorityLong', { priority }),
    amount,
    due.text,
    ...details.map(({ text }) => text),
  ];
  const subtitle = details.length > 0 && (
    <Row wrap gap={10}>
      {details.map(({ icon, text, tone }, index) => (
        <Row key={index} gap={space.xs} style={styles.detail}>
          {icon && <Icon icon={icon} tone={tone} size={13} />}
          <Text variant="caption" numberOfLines={1}>
            {text}
          </Text>
        </Row>
      ))}
    </Row>
  );
  const row = {
    title,
    titleNote: amount,
    titleTone: entry.completedOn ? ('muted' as const) : undefined,
    subtitle,
    // The time goes under the day, which leaves the title its room.
    detail: due.text.replace(' · ', '\n'),
    detailTone: due.tone,
  };
  if (onPick) {
    return isSelectable(entry) ? (
      <ListRow
        {...row}
        role="checkbox"
        aria-checked={isPicked}
        label={t('tasks.select.named', { title })}
        accessory={
          <Icon
            icon={isPicked ? SquareCheck : Square}
            tone={isPicked ? 'tasks' : 'muted'}
            size={24}
          />
        }
        onPress={() => onPick(entry.key)}
      />
    ) : (
      <ListRow {...row} titleTone="muted" />
    );
  }
  const isBill = entry.kind === 'bill';
  return (
    <SwipeRow
      disabled={entry.completedOn !== null}
      right={{
        label: t('common.done'),
        icon: Tick,
        tone: 'money',
        onSwipe: () => actions.toggle(entry, true),
      }}
      left={{
        label: t(isBill ? 'common.moreActions' : 'tasks.postpone.label'),
        icon: CalendarClock,
        tone: 'warning',
        onSwipe: () => actions.offerDays(entry),
      }}
    >
      <ListRow
        {...row}
        label={spoken.filter(Boolean).join(', ')}
        leading={<EntryCheck entry={entry} actions={actions} />}
        onPress={() => actions.open(entry)}
        onLongPress={() => actions.offerMenu(entry)}
      />
    </SwipeRow>
  );
});

const styles = StyleSheet.create({ detail: { maxWidth: '100%' } });
