import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';

import { useText } from '@/i18n';
import { SwitchRow } from '@/ui/layout/list-row';

import { setLock, useLock } from './lock-state';

export function LockRow(): ReactNode {
  const { t } = useText();
  const enabled = useLock((lock) => lock.enabled === true);
  const [note, setNote] = useState<'about' | 'needsPasscode' | 'failed'>('about');
  const change = (next: boolean): void =>
    void setLock(next).then(
      (check) => setNote(check === 'noScreenLock' ? 'needsPasscode' : 'about'),
      () => setNote('failed'),
    );
  return (
    <SwitchRow
      icon={Lock}
      tone="xp"
      title={t('backup.lock.title')}
      subtitle={t(`backup.lock.${note}`)}
      value={enabled}
      onChange={change}
    />
  );
}
