import History from 'lucide-react-native/icons/history';
import { type ReactNode, useEffect, useState } from 'react';

import { useStore } from '@/data/engine/live/live';
import { BACKUP_LINK } from '@/data/online/backup/link';
import type { Copy } from '@/domain/sync/copies';
import { useText } from '@/i18n';
import { listCopies } from '@/platform/database/copies';
import { CAN_CHOOSE_FOLDER } from '@/platform/files/chosen-folder';
import { Text } from '@/ui/content/text';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { confirm, showToast } from '@/ui/overlays/overlays';

import { goBack } from '../shared/navigation';
import { CopyFolderCard } from './copy-folder-card';
import { CopyList } from './copy-list';
import { takeDailyCare } from './daily-care';
import { goBackTo } from './go-back';
import { ownDataOnly } from './own-data-only';
import { dayAndTime } from './when';

function Copies(): ReactNode {
  const { t, format } = useText();
  const store = useStore();
  const [copies, setCopies] = useState<Copy[]>();
  const [isBusy, setBusy] = useState(false);
  useEffect(() => {
    // Today's copy can take a while, so the earlier ones do not wait for it.
    void listCopies().then((held) => held.length > 0 && setCopies(held), console.warn);
    void takeDailyCare(store)
      .catch(console.warn)
      .then(listCopies)
      .then(setCopies, () => setCopies([]));
  }, [store]);

  async function choose({ name, at }: Copy): Promise<void> {
    const isSyncing = await store.read((db) => db.getLocal(BACKUP_LINK));
    const agreed = await confirm({
      title: t('backup.copies.question', { when: dayAndTime(format, at) }),
      message: t(isSyncing ? 'backup.copies.effectWithSync' : 'backup.copies.effect'),
      confirmLabel: t('backup.copies.goBack'),
      destructive: true,
    });
    if (agreed) {
      setBusy(true);
      const isDone = await goBackTo(store, name).catch(() => false);
      setBusy(false);
      showToast(
        t(isDone ? 'backup.copies.done' : 'backup.copies.failed'),
        isDone ? 'done' : 'error',
      );
    }
  }

  return (
    <Screen title={t('backup.copies.title')} onBack={() => goBack('/settings')}>
      <Text tone="muted">{t('backup.copies.intro')}</Text>
      {CAN_CHOOSE_FOLDER && <CopyFolderCard onCopied={() => void listCopies().then(setCopies)} />}
      {copies?.length === 0 && (
        <EmptyState
          icon={History}
          title={t('backup.copies.none')}
          text={t('backup.copies.noneWhy')}
        />
      )}
      {copies && copies.length > 0 && (
        <CopyList copies={copies} disabled={isBusy} onChoose={(copy) => void choose(copy)} />
      )}
    </Screen>
  );
}

export const CopiesScreen = ownDataOnly(Copies);
