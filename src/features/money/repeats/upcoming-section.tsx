import { router } from 'expo-router';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';

import type { Occurrence } from '@/data/areas/money/repeats/occurrences';
import { DAYS_AHEAD, type ListedRule, upcomingRepeats } from '@/data/areas/money/repeats/views';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';

import { SectionScroll } from '../section-scroll';
import { type Due, DueRows, looksOf } from './due-rows';

const FIRST_DUE = 12;
const RULES_AT_ONCE = 30;

function dueOf({ id, dueDay, rule, state }: Occurrence): Due {
  const isSkipped = state === 'skipped';
  return { id, source: 'repeat', dueDay, content: rule, waits: !rule.postsItself, isSkipped };
}

export function UpcomingSection(): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const upcoming = useLive(upcomingRepeats);
  const [limit, setLimit] = useState(RULES_AT_ONCE);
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
      <DueRows
        title={t('budgets.repeats.due')}
        shown={upcoming.occurrences.filter(isDue).map(dueOf)}
        names={upcoming}
      />
      <DueRows
        title={t('budgets.repeats.ahead', { days: DAYS_AHEAD })}
        shown={upcoming.occurrences.filter((occurrence) => !isDue(occurrence)).map(dueOf)}
        atFirst={FIRST_DUE}
        names={upcoming}
      />
      <SectionHeader title={t('budgets.repeats.title')} />
      <Card rows>
        {upcoming.rules.slice(0, limit).map((rule) => (
          <ListRow
            key={rule.id}
            testID="repeat"
            {...looksOf(wording, upcoming, rule)}
            subtitle={`${format.repeat(rule.schedule)} · ${statusOf(rule)}`}
            onPress={() => router.push({ pathname: '/repeat-form', params: { id: rule.id } })}
          />
        ))}
        {upcoming.rules.length > limit && (
          <ListRow
            title={t('ahead.more', { count: upcoming.rules.length - limit })}
            titleTone="muted"
            chevron
            onPress={() => setLimit(limit * 2)}
          />
        )}
      </Card>
    </SectionScroll>
  );
}
