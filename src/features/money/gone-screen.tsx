import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { EmptyState } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { goBack } from '../shared/navigation';

/** For a link to a record that has since been deleted. */
export function GoneScreen(): ReactNode {
  const { t } = useText();
  const back = (): void => goBack('/money');
  return (
    <Screen title={t('money.title')} accent="money" onClose={back}>
      <EmptyState
        icon={SearchX}
        title={t('money.accounts.gone')}
        action={{ label: t('common.back'), onPress: back }}
      />
    </Screen>
  );
}
