import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';

import type { Wire } from '@/data/online/api/contract';
import { useText } from '@/i18n';
import { localDayOf } from '@/platform/clock';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';
import { confirm, showToast } from '@/ui/overlays/overlays';

import { goBack } from '../shared/navigation';
import { ConnectionNotice, SignInGate } from '../shared/online-parts';
import { useRefresh, useRequest } from '../shared/use-request';
import { useSignOut } from './use-sign-out';

function Devices(): ReactNode {
  const { t, format } = useText();
  const devices = useRefresh('devices', (server) => server.call('get /me/devices'));
  const signOutHere = useSignOut();
  const signOutThere = useRequest(
    async (server, deviceId: string) => {
      await server.call('delete /me/devices/{deviceId}', { path: { deviceId } });
      showToast(t('online.devices.signedOut'));
      devices.retry();
    },
    { toast: true },
  );

  async function askToSignOut({ id }: Wire<'Device'>, name: string): Promise<void> {
    const sure = await confirm({
      title: t('online.devices.signOutTitle', { name }),
      message: t('online.devices.signOutBody'),
      confirmLabel: t('online.account.signOut'),
      destructive: true,
    });
    if (sure) {
      await signOutThere.run(id);
    }
  }

  function row(device: Wire<'Device'>): ReactNode {
    const name = device.name ?? t('online.devices.unnamed');
    const used = Date.parse(device.lastUsedAt);
    const when = `${format.day(localDayOf(used))}, ${format.timeAt(used)}`;
    return (
      <ListRow
        key={device.id}
        title={name}
        subtitle={
          device.isCurrent ? t('online.devices.this') : t('online.devices.lastUsed', { when })
        }
        trailing={
          <IconButton
            icon={LogOut}
            label={`${t('online.account.signOut')}: ${name}`}
            onPress={device.isCurrent ? signOutHere : () => void askToSignOut(device, name)}
          />
        }
      />
    );
  }

  if (!devices.value) {
    return <ConnectionNotice refresh={devices} kept={false} />;
  }
  return (
    <>
      <Card rows>{devices.value.map(row)}</Card>
      <Text variant="caption">{t('online.devices.hint')}</Text>
    </>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useText();
  return (
    <Screen title={t('online.devices.title')} accent="xp" onBack={() => goBack('/profile')}>
      <SignInGate icon={MonitorSmartphone} title={t('online.solo')} text={t('online.account.why')}>
        {() => <Devices />}
      </SignInGate>
    </Screen>
  );
}
