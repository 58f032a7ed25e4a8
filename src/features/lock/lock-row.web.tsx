import Lock from 'lucide-react-native/icons/lock';

import { useText } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

import type * as native from './lock-row';

export const LockRow: typeof native.LockRow = () => {
  const { t } = useText();
  return (
    <ListRow
      icon={Lock}
      tone="gray"
      title={t('backup.lock.title')}
      subtitle={t('backup.lock.notInBrowser')}
    />
  );
};
