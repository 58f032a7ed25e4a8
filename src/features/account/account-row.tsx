import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { useLive } from '@/data/engine/live/live';
import { dataOwner } from '@/data/online/api/owner';
import { useText } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

export function AccountRow(): ReactNode {
  const { t } = useText();
  const owner = useLive(dataOwner);
  const account = owner?.status === 'signedIn' ? owner : null;
  const invitation =
    owner?.status === 'deleted'
      ? t('online.account.deleted', { handle: owner.handle })
      : t(owner?.status === 'expired' ? 'online.account.expired' : 'online.account.why');
  return (
    <ListRow
      icon={UserRound}
      tone="tasks"
      title={account ? `@${account.handle}` : t('online.account.signIn')}
      subtitle={account?.email ?? invitation}
      chevron
      onPress={() => router.push(account ? '/profile' : '/sign-in')}
    />
  );
}
