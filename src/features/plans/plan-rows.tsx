import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { readOnlyCount } from '@/data/areas/plans/active-choice';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { openPaywall } from '../shared/navigation';
import { usePlanWords } from './use-plan-words';

export function PlanRow(): ReactNode {
  const { name, state } = usePlanWords();
  return (
    <ListRow
      icon={Crown}
      tone="xp"
      title={name}
      subtitle={state}
      chevron
      onPress={() => openPaywall()}
    />
  );
}

/** Draws nothing unless some records are read-only. */
export function ActiveChoiceRow(): ReactNode {
  const { t } = useText();
  const count = useLive(readOnlyCount) ?? 0;
  return (
    count > 0 && (
      <Card rows>
        <ListRow
          icon={ListChecks}
          tone="warning"
          title={t('online.choice.title')}
          subtitle={t('online.choice.readOnlyCount', { count })}
          chevron
          onPress={() => router.push('/active-records-form')}
        />
      </Card>
    )
  );
}
