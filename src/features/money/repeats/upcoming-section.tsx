import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Tick from 'lucide-react-native/icons/check';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { confirmOccurrence } from '@/data/areas/money/repeats/occurrence-actions';
import type { Occurrence } from '@/data/areas/money/repeats/occurrences';
import type { Terms } from '@/data/areas/money/repeats/terms';
import {
  DAYS_AHEAD,
  type ListedRule,
  titleOf,
  type Upcoming,
  upcomingRepeats,
} from '@/data/areas/money/repeats/views';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { minor, type Money } from '@/domain/money/amount';
import { directionOf } from '@/domain/money/transactions';
import { useText, type Wording } from '@/i18n';
import type { IconSource } from '@/ui/content/icon';
import { IconButton } from '@/ui/controls/button';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import type { Tone } from '@/ui/theme/tokens';

import { useAction } from '../../shared/use-action';
import { useSteadyRows } from '../../shared/use-steady-rows';
import { SectionScroll } from '../section-scroll';

/** More come into view as these are dealt with. */
const MAX_ROWS = 100;

interface Looks {
  title: string;
  icon: IconSource;
  tone: Tone;
  value: string;
  valueTone?: Tone;
}

function looksOf(
  { format }: Wording,
  names: Upcoming,
  rule: Terms,
  { amount, currency }: Money,
): Looks {
  const title = titleOf(rule, names);
  if (rule.type === 'transfer') {
    const value = format.money(amount, currency);
    return { title, icon: ArrowLeftRight, tone: 'purple', value, valueTone: 'muted' };
  }
  const category = names.categories.find(({ id }) => id === (rule.splits?.[0] ?? rule).categoryId);
  const isIncome = directionOf(rule.type) > 0;
  return {
    title,
    icon: category?.icon ?? 'tag',
    tone: category?.color ?? 'gray',
    value: format.money(isIncome ? amount : minor(-amount), currency, { signed: true }),
    valueTone: isIncome ? 'money' : undefined,
  };
}

function Occurrences({
  title,
  shown,
  names,
}: {
  title: string;
  shown: Occurrence[];
  names: Upcoming;
}): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const confirm = useAction(confirmOccurrence, {
    message: t('budgets.repeats.posted'),
    undo: true,
  });

  const { rows, hold, hasLeft } = useSteadyRows(shown, ({ id }) => id);

  function row(occurrence: Occurrence): ReactNode {
    const { id, rule, dueDay, state } = occurrence;
    const looks = looksOf(wording, names, rule, occurrence);
    const day = format.capitalize(format.relativeDay(dueDay, today));
    const isSkipped = state === 'skipped';
    const mode = rule.postsItself ? 'automatic' : 'toConfirm';
    const tick = dueDay <= today && !isSkipped && !rule.postsItself && (
      <IconButton
        variant="tinted"
        icon={Tick}
        disabled={hasLeft(occurrence)}
        label={t('budgets.repeats.confirmNamed', { title: looks.title, day })}
        onPress={() => {
          hold(occurrence);
          void confirm.run(id);
        }}
      />
    );
    return (
      <ListRow
        key={id}
        testID="occurrence"
        {...looks}
        {...(isSkipped && { tone: 'gray', titleTone: 'muted', valueTone: 'muted' })}
        value={tick ? undefined : looks.value}
        subtitle={
          tick
            ? `${looks.value} · ${hasLeft(occurrence) ? t('budgets.repeats.posted') : day}`
            : `${day} · ${t(`budgets.repeats.${isSkipped ? 'skipped' : mode}`)}`
        }
        trailing={tick}
        onPress={() => router.push({ pathname: '/occurrence-form', params: { id } })}
      />
    );
  }

  return (
    rows.length > 0 && (
      <>
        <SectionHeader title={title} />
        <Card rows>{rows.slice(0, MAX_ROWS).map(row)}</Card>
      </>
    )
  );
}

export function UpcomingSection(): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const upcoming = useLive(upcomingRepeats);
  if (!upcoming) {
    return null;
  }
  if (upcoming.rules.length === 0) {
    return (
      <SectionScroll>
        <EmptyState
          icon={RepeatIcon}
          title={t('budgets.repeats.emptyTitle')}
          text={t('budgets.repeats.emptyText')}
          action={{ label: t('budgets.repeats.new'), onPress: () => router.push('/repeat-form') }}
        />
      </SectionScroll>
    );
  }

  function statusOf({ nextOn, paused }: ListedRule): string {
    if (!nextOn) {
      return t(paused ? 'budgets.repeats.paused' : 'budgets.repeats.ended');
    }
    const day = format.day(nextOn, nextOn.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
    return t('budgets.repeats.nextOn', { day: day.replace(/ /g, '\u00a0') });
  }

  const isDue = ({ dueDay, state }: Occurrence): boolean => dueDay <= today && state === 'open';
  return (
    <SectionScroll>
      <Occurrences
        title={t('budgets.repeats.due')}
        shown={upcoming.occurrences.filter(isDue)}
        names={upcoming}
      />
      <Occurrences
        title={t('budgets.repeats.ahead', { days: DAYS_AHEAD })}
        shown={upcoming.occurrences.filter((occurrence) => !isDue(occurrence))}
        names={upcoming}
      />
      <SectionHeader title={t('budgets.repeats.title')} />
      <Card rows>
        {upcoming.rules.map((rule) => (
          <ListRow
            key={rule.id}
            testID="repeat"
            {...looksOf(wording, upcoming, rule, rule)}
            subtitle={`${format.repeat(rule.schedule)} · ${statusOf(rule)}`}
            onPress={() => router.push({ pathname: '/repeat-form', params: { id: rule.id } })}
          />
        ))}
      </Card>
    </SectionScroll>
  );
}
