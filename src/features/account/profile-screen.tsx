import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { signOut } from '@/data/online/account/session';
import type { Account } from '@/data/online/api/owner';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';
import { confirm } from '@/ui/overlays/overlays';
import { space } from '@/ui/theme/tokens';

import { goBack } from '../shared/navigation';
import { Avatar, SignInGate } from '../shared/online-parts';
import { useRequest } from '../shared/use-request';

function Profile({ handle, email }: Account): ReactNode {
  const { t } = useText();
  const { plan } = useAppContext();
  const leave = useRequest(signOut, { toast: true });

  async function askToSignOut(): Promise<void> {
    const sure = await confirm({
      title: t('online.account.signOutTitle'),
      message: t(plan === 'free' ? 'online.account.signOutBody' : 'online.account.signOutProBody'),
      confirmLabel: t('online.account.signOut'),
    });
    if (sure && (await leave.run())) {
      goBack('/settings');
    }
  }

  return (
    <>
      <Card>
        <Column align="center" gap={space.xs}>
          <Avatar handle={handle} size={64} />
          <Text variant="heading" align="center">{`@${handle}`}</Text>
          <Text tone="muted" align="center">
            {email}
          </Text>
        </Column>
      </Card>
      <Card rows>
        <ListRow
          icon={AtSign}
          tone="xp"
          title={t('online.account.changeHandle')}
          chevron
          onPress={() => router.push('/handle-form')}
        />
        <ListRow
          icon={KeyRound}
          tone="tasks"
          title={t('online.account.changePassword')}
          chevron
          onPress={() => router.push('/password-form')}
        />
        <ListRow
          icon={LogOut}
          tone="gray"
          title={t('online.account.signOut')}
          onPress={askToSignOut}
        />
      </Card>
      <Card rows>
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('online.account.delete')}
          titleTone="danger"
          chevron
          onPress={() => router.push('/delete-all')}
        />
      </Card>
      <Text variant="caption">{t('online.account.privacy')}</Text>
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useText();
  return (
    <Screen title={t('online.account.title')} accent="xp" onBack={() => goBack('/settings')}>
      <SignInGate icon={UserRound} title={t('online.solo')} text={t('online.account.why')}>
        {(account) => <Profile {...account} />}
      </SignInGate>
    </Screen>
  );
}
