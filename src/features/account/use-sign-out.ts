import { useAppContext } from '@/data/engine/live/live';
import { signOut } from '@/data/online/account/session';
import { useText } from '@/i18n';
import { confirm } from '@/ui/overlays/overlays';

import { goBack } from '../shared/navigation';
import { useRequest } from '../shared/use-request';

/** Asks, signs this device out, and leaves the screen. */
export function useSignOut(): () => Promise<void> {
  const { t } = useText();
  const { plan } = useAppContext();
  const leave = useRequest(signOut, { toast: true });
  return async () => {
    const sure = await confirm({
      title: t('online.account.signOutTitle'),
      message: t(plan === 'free' ? 'online.account.signOutBody' : 'online.account.signOutProBody'),
      confirmLabel: t('online.account.signOut'),
    });
    if (sure && (await leave.run())) {
      goBack('/settings');
    }
  };
}
