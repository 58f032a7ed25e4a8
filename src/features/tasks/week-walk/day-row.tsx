import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PlannerDay } from '@/data/areas/tasks/agenda';
import { useAppContext } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { ListRow } from '@/ui/layout/list-row';
import { space } from '@/ui/theme/tokens';

import { amountWords, loadWords } from '../wording';

/** A day with its load, its bills and its workouts. With `onPick`, a tap puts the task in hand on it. */
export function DayRow({ plan, onPick }: { plan: PlannerDay; onPick?: () => void }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const bills = plan.entries.filter(({ kind, completedOn }) => kind === 'bill' && !completedOn);
  const count = plan.left - bills.length;
  const load = loadWords(wording, plan.minutes);
  const title = format.capitalize(format.relativeDay(plan.day, today));
  const fixed = [
    ...bills.map((bill) => ({
      icon: Receipt,
      tone: 'money' as const,
      text: `${bill.title} ${amountWords(wording, bill)}`,
    })),
    ...plan.workouts.map(({ name }) => ({
      icon: 'dumbbell' as const,
      tone: 'workouts' as const,
      text: name,
    })),
  ];
  const detail = joinParts(
    count > 0 ? t('tasks.count', { count }) : fixed.length === 0 && t('tasks.walk.free'),
    load?.text,
  );
  const subtitle = fixed.map(({ icon, tone, text }, at) => (
    <Row key={at} gap={space.xs}>
      <Icon icon={icon} tone={tone} size={13} />
      <Text variant="caption" style={styles.fixed}>
        {text}
      </Text>
    </Row>
  ));
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      // The load goes under the count, which leaves the bills their room.
      detail={detail.replace(' · ', '\n')}
      detailTone={load?.tone}
      chevron={onPick !== undefined}
      label={joinParts(
        t('tasks.walk.putOn', { day: format.day(plan.day, 'long') }),
        detail,
        ...fixed.map(({ text }) => text),
      )}
      onPress={onPick}
    />
  );
}

const styles = StyleSheet.create({ fixed: { flexShrink: 1 } });
