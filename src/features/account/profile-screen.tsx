import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import type { Account } from '@/data/online/api/owner';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';

import { goBack } from '../shared/navigation';
import { Avatar, SignInGate } from '../shared/online-parts';
import { useSignOut } from './use-sign-out';

function Profile({ handle, email, emailNeeds }: Account): ReactNode {
  const { t } = useText();
  const askToSignOut = useSignOut();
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
      {emailNeeds && (
        <Notice
          icon={Mail}
          tone={emailNeeds === 'code' ? 'xp' : 'warning'}
          text={t(`online.email.needs.${emailNeeds}`)}
          action={{
            label: t(emailNeeds === 'code' ? 'online.email.confirm' : 'online.email.useAnother'),
            onPress: () => router.push('/email-form?mode=confirm'),
          }}
        />
      )}
      <Card rows>
        <ListRow
          icon={AtSign}
          tone="xp"
          title={t('online.account.changeHandle')}
          chevron
          onPress={() => router.push('/handle-form')}
        />
        <ListRow
          icon={Mail}
          tone="money"
          title={t('online.email.change')}
          chevron
          onPress={() => router.push('/email-form')}
        />
        <ListRow
          icon={KeyRound}
          tone="tasks"
          title={t('online.account.changePassword')}
          chevron
          onPress={() => router.push('/password-form')}
        />
        <ListRow
          icon={MonitorSmartphone}
          tone="habits"
          title={t('online.devices.title')}
          chevron
          onPress={() => router.push('/devices')}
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
