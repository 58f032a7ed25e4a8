import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Screen, type ScreenProps } from '@/ui/layout/screen';

import { goBack } from '../shared/navigation';

export function BackupFrame(screen: ScreenProps): ReactNode {
  const { t } = useText();
  return (
    <Screen title={t('backup.sync.title')} accent="money" onBack={() => goBack()} {...screen} />
  );
}
