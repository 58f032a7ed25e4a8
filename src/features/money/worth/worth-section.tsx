import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useDeferredValue } from 'react';

import {
  type GoalHolding,
  WORTH_GROUPS,
  type WorthBreakdown,
  worthBreakdown,
} from '@/data/areas/money/worth/breakdown';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Total } from '@/domain/money/rates/total';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { AccountRow } from '../accounts/account-row';
import { PersonRow } from '../people/person-row';
import { SectionScroll } from '../section-scroll';
import { TotalNotes } from '../total-notes';
import { HistoryCard } from './history-card';

function Group({
  name,
  total,
  children,
}: {
  name: keyof WorthBreakdown;
  total: Total;
  children: ReactNode[];
}): ReactNode {
  const { t, format } = useText();
  const sum = (
    <Text variant="strong" tone="muted" tabular>
      {format.money(total.amount, total.currency)}
    </Text>
  );
  return (
    children.length > 0 && (
      <Card rows title={t(`worth.groups.${name}`)} aside={sum} testID={`worth-${name}`}>
        {children}
        <TotalNotes total={total} withDate={false} />
      </Card>
    )
  );
}

function HoldingRow({ holding }: { holding: GoalHolding }): ReactNode {
  const { format } = useText();
  const base = useAppContext().settings.baseCurrency;
  const { goalId, amount, currency, baseAmount } = holding;
  return (
    <ListRow
      icon={holding.icon}
      tone={holding.color}
      title={holding.name}
      subtitle={holding.accountName}
      value={format.money(amount, currency)}
      detail={currency !== base && baseAmount !== null ? `≈ ${format.money(baseAmount, base)}` : ''}
      onPress={() => router.push({ pathname: '/goal', params: { id: goalId } })}
    />
  );
}

function Breakdown(): ReactNode {
  const { t } = useText();
  // Deferred, so that these many rows never hold back the figure and the chart above them.
  const groups = useDeferredValue(useLive(worthBreakdown));
  if (!groups) {
    return null;
  }
  return (
    <>
      {WORTH_GROUPS.map((name) => (
        <Group key={name} name={name} total={groups[name].total}>
          {groups[name].rows.map((account) => (
            <AccountRow key={account.id} account={account} />
          ))}
        </Group>
      ))}
      <Group name="goals" total={groups.goals.total}>
        {groups.goals.rows.map((holding) => (
          <HoldingRow key={`${holding.goalId} ${holding.accountId}`} holding={holding} />
        ))}
      </Group>
      <Group name="people" total={groups.people.total}>
        {groups.people.rows.map((person) => (
          <PersonRow key={person.id} person={person} />
        ))}
      </Group>
      <Button
        small
        variant="secondary"
        icon={Plus}
        label={t('worth.addMore')}
        onPress={() => router.push('/account-form')}
      />
    </>
  );
}

export function WorthSection(): ReactNode {
  return (
    <SectionScroll>
      <HistoryCard>
        <Breakdown />
      </HistoryCard>
    </SectionScroll>
  );
}
