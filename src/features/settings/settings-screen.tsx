import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';

import { AccountRow, ServerRow } from '../account';
import { DataRows, DeleteAllRow } from '../backup';
import { CatchUpRow } from '../catch-up';
import { HideAmountsRow, LockRow } from '../lock';
import { ActiveChoiceRow, PlanRow } from '../plans';
import { RemindersSection } from '../reminders';
import { SampleRow } from '../sample';
import { ImportRow } from '../shared/import-link';
import { goBack } from '../shared/navigation';
import { useIsSample } from '../shared/session';
import { GeneralSection } from './general-section';

export function SettingsScreen(): ReactNode {
  const { t } = useText();
  const isSample = useIsSample();
  return (
    <Screen title={t('settings.title')} onBack={goBack}>
      <Card rows>
        <AccountRow />
        <PlanRow />
      </Card>
      <ActiveChoiceRow />
      <CatchUpRow />
      <GeneralSection />
      <RemindersSection />
      {!isSample && (
        <>
          <SectionHeader title={t('backup.section')} />
          <Card rows>
            <DataRows />
            <ImportRow />
            <LockRow />
            <HideAmountsRow />
            <DeleteAllRow />
          </Card>
        </>
      )}
      <Card rows>
        {!isSample && <SampleRow />}
        {!isSample && <ServerRow />}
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
