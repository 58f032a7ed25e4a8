import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useEffect, useState } from 'react';

import { useAppContext, useLive } from '@/data/engine/live/live';
import { signedInAccount } from '@/data/online/api/owner';
import { activeBackup, type BackupLink } from '@/data/online/backup/link';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { EmptyState, Notice } from '@/ui/layout/notice';

import { ConnectionNotice, SignInGate } from '../shared/online-parts';
import { useServer } from '../shared/server';
import { useActivity } from './activity';
import { BackupFrame } from './backup-frame';
import { BackupOptions } from './backup-options';
import { JoinBackup } from './join-backup';
import { NewBackup } from './new-backup';
import { ownDataOnly } from './own-data-only';
import { ShowKey, StatusCard, StorageCard } from './sync-status';

function AccountBackup({ link }: { link: BackupLink | null }): ReactNode {
  const { t } = useText();
  const server = useServer();
  const { onboarded } = useAppContext().settings;
  const [cameFromOnboarding] = useState(!onboarded);
  const [creating, setCreating] = useState<{ replaces: string | undefined } | null>(null);
  const { data, error, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: ['vault', link],
    queryFn: () => server.call('get /vault'),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  const reload = (): void => void refetch();
  const needsKey = !link || link.stopped === 'vaultGone' || link.stopped === 'keyMissing';
  const vaultId = needsKey ? data?.vault?.id : link.vaultId;
  const startNew = (): void => setCreating({ replaces: vaultId });

  if (creating) {
    const close = (): void => {
      setCreating(null);
      reload();
    };
    return <NewBackup replaces={creating.replaces} onClose={close} />;
  }
  const notice = link?.stopped && (
    <Notice tone="warning" text={t(`backup.sync.stops.${link.stopped}`)} />
  );
  const options = (
    <BackupOptions
      // Half of a first download must not replace the whole backup.
      vaultId={link && !link.syncedAt && !link.stopped ? undefined : vaultId}
      isLinked={link !== null}
      onStartNew={startNew}
      onDeleted={reload}
    />
  );
  if (!needsKey) {
    const done = <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />;
    return (
      <BackupFrame footer={cameFromOnboarding && link.syncedAt ? done : undefined}>
        {notice}
        <StatusCard link={link} />
        {data && <StorageCard status={data} />}
        <ShowKey />
        {options}
      </BackupFrame>
    );
  }
  if (!data || isPlaceholderData) {
    return (
      <BackupFrame>
        {notice}
        <ConnectionNotice
          refresh={{ value: data, error, busy: isFetching, retry: reload }}
          kept={false}
        />
      </BackupFrame>
    );
  }
  if (data.vault) {
    return (
      <JoinBackup vault={data.vault} notice={notice}>
        {options}
      </JoinBackup>
    );
  }
  return (
    <BackupFrame>
      {notice}
      {onboarded ? (
        <EmptyState
          icon={ShieldCheck}
          title={t('backup.sync.introTitle')}
          text={t('backup.sync.intro')}
          action={{ label: t('backup.sync.turnOn'), onPress: startNew }}
        />
      ) : (
        <EmptyState
          icon={CloudOff}
          title={t('backup.sync.noneTitle')}
          text={t('backup.sync.none')}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {options}
    </BackupFrame>
  );
}

function Backup(): ReactNode {
  const { t } = useText();
  const account = useLive(signedInAccount);
  const link = useLive(activeBackup);
  useEffect(() => {
    useActivity.setState({ onScreen: true });
    return () => useActivity.setState({ onScreen: false });
  }, []);
  if (account && link !== undefined) {
    return <AccountBackup key={account.userId} link={link} />;
  }
  return (
    <BackupFrame>
      <SignInGate
        icon={ShieldCheck}
        title={t('backup.sync.introTitle')}
        text={t('backup.sync.intro')}
      >
        {() => null}
      </SignInGate>
    </BackupFrame>
  );
}

export const BackupScreen = ownDataOnly(Backup);
