import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';

import type { Reading } from '@/domain/importing/reading';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { ListRow } from '@/ui/layout/list-row';

import { useIsSample } from './session';

function openImport(): void {
  router.push('/import');
}

export function ImportButton({ label }: { label: string }): ReactNode {
  return useIsSample() ? null : (
    <Button small variant="ghost" icon={FileUp} label={label} onPress={openImport} />
  );
}

/** For an area's empty state. */
export function ImportLink({ area }: { area: Reading['area'] }): ReactNode {
  const { t } = useText();
  return <ImportButton label={t(`importing.links.${area}`)} />;
}

export function ImportRow(): ReactNode {
  const { t } = useText();
  return (
    <ListRow
      icon={FileUp}
      tone="tasks"
      title={t('importing.title')}
      subtitle={t('importing.settingsRow')}
      chevron
      onPress={openImport}
    />
  );
}
