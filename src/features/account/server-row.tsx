import { router } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { ownServer } from '@/platform/security/own-server';
import { ListRow } from '@/ui/layout/list-row';

export function ServerRow(): ReactNode {
  const { t } = useText();
  return (
    <ListRow
      icon={Server}
      tone="gray"
      title={t('online.server.title')}
      subtitle={ownServer.read()?.replace(/^https?:\/\//, '')}
      chevron
      onPress={() => router.push('/server-form')}
    />
  );
}
