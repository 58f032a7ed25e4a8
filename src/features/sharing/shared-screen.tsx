import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useEffect, useState } from 'react';

import { useText } from '@/i18n';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../shared/navigation';
import { destinationOfShare } from './destination';

/** Where a share arrives. It stays only if nothing could be read. */
export function SharedScreen(): ReactNode {
  const { t } = useText();
  const [isEmpty, setEmpty] = useState(false);
  useEffect(() => {
    destinationOfShare().then(
      (destination) => (destination ? router.replace(destination) : setEmpty(true)),
      () => setEmpty(true),
    );
  }, []);
  return (
    <Screen title={t('phone.shared.title')} onBack={() => goBack()}>
      {isEmpty && (
        <EmptyState
          icon={FileUp}
          title={t('phone.shared.nothing')}
          action={{ label: t('importing.title'), onPress: () => router.replace('/import') }}
        />
      )}
    </Screen>
  );
}
