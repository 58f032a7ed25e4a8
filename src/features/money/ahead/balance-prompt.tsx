import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { aheadAccounts } from '@/data/areas/money/ahead/accounts';
import { accountDetail } from '@/data/areas/money/ledger/account-views';
import { useLive, useStore } from '@/data/engine/live/live';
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

interface AskingProps {
  /** Offers which accounts count. */
  onChoose?: () => void;
  /** The control that asks. */
  children: (ask: () => void) => ReactNode;
}

/** Asks for the first balance, behind a control of the caller's. */
export function FirstBalance({ onChoose, children }: AskingProps): ReactNode {
  const { t } = useText();
  const store = useStore();
  const [stating, setStating] = useState<string | null>(null);

  async function ask(): Promise<void> {
    const accounts = await store.read(aheadAccounts);
    const holders = accounts.filter((one) => canBeSpentFrom(one) && one.kind !== 'card');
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
        holders.some(({ isSpentFrom }) => !isSpentFrom) &&
          onChoose && {
            label: t('ahead.sum.accounts'),
            icon: 'landmark',
            onPress: onChoose,
          },
      ],
    });
  }

  return (
    <>
      {children(() => void ask())}
      {stating && <BalanceOf id={stating} onClose={() => setStating(null)} />}
    </>
  );
}

/** Asks for the first balance, in place of safe to spend. */
export function BalancePrompt(props: Omit<AskingProps, 'children'>): ReactNode {
  const { t } = useText();
  return (
    <FirstBalance {...props}>
      {(ask) => (
        <Button small variant="tinted" tone="money" label={t('ahead.prompt.ask')} onPress={ask} />
      )}
    </FirstBalance>
  );
}
