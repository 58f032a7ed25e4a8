import Info from 'lucide-react-native/icons/info';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';

import { AccountRow } from '../account';
import { ActiveChoiceRow, PlanRow } from '../plans';
import { RemindersSection } from '../reminders';
import { goBack } from '../shared/navigation';
import { GeneralSection } from './general-section';

export function SettingsScreen(): ReactNode {
  const { t } = useText();
  return (
    <Screen title={t('settings.title')} onBack={goBack}>
      <Card rows>
        <AccountRow />
        <PlanRow />
      </Card>
      <ActiveChoiceRow />
      <GeneralSection />
      <RemindersSection />
      <Card rows>
        <ListRow
          icon={Info}
          tone="gray"
          title={t('settings.about.title')}
          chevron
          onPress={() => router.push('/about')}
        />
      </Card>
    </Screen>
  );
}
