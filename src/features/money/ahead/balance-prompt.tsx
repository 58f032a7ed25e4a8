import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { type Outlook, outlook } from '@/data/areas/money/ahead/outlook';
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

interface AskingProps extends Pick<Outlook, 'accounts'> {
  /** Offers which accounts count. */
  onChoose?: () => void;
  /** The control that asks. */
  children: (ask: () => void) => ReactNode;
}

function Asking({ accounts, onChoose, children }: AskingProps): ReactNode {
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
        holders.some(({ isSpentFrom }) => !isSpentFrom) &&
          onChoose && {
            label: t('ahead.sum.accounts'),
            icon: 'landmark',
            onPress: onChoose,
          },
      ],
    });

  return (
    <>
      {children(ask)}
      {stating && <BalanceOf id={stating} onClose={() => setStating(null)} />}
    </>
  );
}

/** Asks for the first balance, in place of safe to spend. */
export function BalancePrompt(props: Omit<AskingProps, 'children'>): ReactNode {
  const { t } = useText();
  return (
    <Asking {...props}>
      {(ask) => (
        <Button small variant="tinted" tone="money" label={t('ahead.prompt.ask')} onPress={ask} />
      )}
    </Asking>
  );
}

/** The same question, behind a control of the caller's. */
export function FirstBalance({ children }: Pick<AskingProps, 'children'>): ReactNode {
  return <Asking accounts={useLive(outlook)?.accounts ?? []}>{children}</Asking>;
}
