import type { Store } from '@/data/engine/store/store';
import { earlierOwners } from '@/data/online/api/owner';
import { currentText } from '@/i18n';
import { confirm } from '@/ui/overlays/overlays';

/** Asks before records that were kept from someone else go into this account's backup. */
export async function mayUpload(store: Store): Promise<boolean> {
  const { t } = currentText();
  const [owner] = await store.read(earlierOwners);
  return (
    !owner ||
    confirm({
      title: t('online.owner.uploadTitle', { owner: owner.handle }),
      message: t('online.owner.uploadBody', { owner: owner.handle }),
      confirmLabel: t('online.owner.upload'),
    })
  );
}
