import Info from 'lucide-react-native/icons/info';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';

import { RemindersSection } from '../reminders';
import { goBack } from '../shared/navigation';
import { GeneralSection } from './general-section';

export function SettingsScreen(): ReactNode {
  const { t } = useText();
  return (
    <Screen title={t('settings.title')} onBack={goBack}>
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
