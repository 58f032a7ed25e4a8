import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import type { Outlook } from '@/data/areas/money/ahead/outlook';
import { accountDetail } from '@/data/areas/money/ledger/account-views';
import { useLive } from '@/data/engine/live/live';
import { canBeSpentFrom } from '@/domain/money/ahead/spending-accounts';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { showMenu } from '@/ui/overlays/overlays';

import { BalanceSheet } from '../accounts/balance-sheet';
import { ACCOUNT_LOOKS } from '../options';

function BalanceOf({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const account = useLive(accountDetail, id);
  return account && <BalanceSheet account={account} title={account.name} onClose={onClose} />;
}

/** Asks for the first balance, in place of safe to spend. `onChoose` offers which accounts count. */
export function BalancePrompt({
  accounts,
  onChoose,
}: Pick<Outlook, 'accounts'> & { onChoose: () => void }): ReactNode {
  const { t } = useText();
  const [stating, setStating] = useState<string | null>(null);
  const holders = accounts.filter((account) => canBeSpentFrom(account) && account.kind !== 'card');

  const ask = (): void =>
    showMenu({
      title: t('ahead.prompt.where'),
      items: [
        ...holders
          .filter(({ isSpentFrom }) => isSpentFrom)
          .map(({ id, name, kind }) => ({
            label: name,
            icon: ACCOUNT_LOOKS[kind].icon,
            onPress: () => setStating(id),
          })),
        {
          label: t('ahead.prompt.addBank'),
          icon: Plus,
          onPress: () => router.push('/account-form'),
        },
        holders.some(({ isSpentFrom }) => !isSpentFrom) && {
          label: t('ahead.sum.accounts'),
          icon: 'landmark',
          onPress: onChoose,
        },
      ],
    });

  return (
    <>
      <Button small variant="tinted" tone="money" label={t('ahead.prompt.ask')} onPress={ask} />
      {stating && <BalanceOf id={stating} onClose={() => setStating(null)} />}
    </>
  );
}
