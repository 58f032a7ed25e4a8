import { create } from 'zustand';

import { useStore } from '@/data/engine/live/live';
import type { Store } from '@/data/engine/store/store';
import { quietBackupReminder } from '@/data/online/backup/reminder';
import { stopIfCancelled, wasCancelled } from '@/domain/refusal';
import { currentText } from '@/i18n';
import { shareFile } from '@/platform/files/share-file';
import { confirm, showSnackbar } from '@/ui/overlays/overlays';

/** Outside any screen, so that leaving Settings and coming back starts no second export. */
const useProgress = create<{ progress: number | null; cancel: () => void }>(() => ({
  progress: null,
  cancel: () => undefined,
}));

function confirmSaved(): Promise<boolean> {
  const { t } = currentText();
  return confirm({
    title: t('backup.export.savedQuestion'),
    message: t('backup.export.savedWhy'),
    confirmLabel: t('backup.export.saved'),
    cancelLabel: t('backup.export.notSaved'),
  });
}

async function exportData(store: Store): Promise<void> {
  if (useProgress.getState().progress !== null) {
    return;
  }
  const { t, format } = currentText();
  const work = new AbortController();
  useProgress.setState({ progress: 0, cancel: () => work.abort() });
  try {
    const { exportName, exportZip } = await import('@/data/transfer/export/write');
    const zip = await store.read(exportZip, format.marks, (fraction) => {
      stopIfCancelled(work.signal);
      useProgress.setState({ progress: Math.round(fraction * 100) / 100 });
    });
    const result = await shareFile(exportName(store.context.today), zip, 'application/zip');
    if (result === 'shared' || (result === 'unknown' && (await confirmSaved()))) {
      await store.run(quietBackupReminder);
    }
  } catch (error) {
    if (!wasCancelled(error)) {
      console.error(error);
      showSnackbar({ message: t('backup.export.failed') });
    }
  }
  useProgress.setState({ progress: null });
}

/** `progress` runs from 0 to 1, and is null while no export is being made. */
export function useExport(): { start: () => void; cancel: () => void; progress: number | null } {
  const store = useStore();
  return { start: () => void exportData(store), ...useProgress() };
}
