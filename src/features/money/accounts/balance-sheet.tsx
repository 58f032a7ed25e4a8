import { type ReactNode, useState } from 'react';

import { laterOnCard } from '@/data/areas/money/instalment-plans';
import { type AccountDetail, closingBalances } from '@/data/areas/money/ledger/account-views';
import { setAsideFrom } from '@/data/areas/money/set-aside';
import { setBalance } from '@/data/areas/money/stated/actions';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { minor, ZERO } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { SwitchRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';

import { useAction } from '../../shared/use-action';
import { closeAsking } from '../../shared/use-draft';
import { BalanceFields, type BalanceValues, parseBalance } from './balance-fields';

/** States an account's balance. */
export function BalanceSheet({
  account,
  title,
  onClose,
}: {
  account: AccountDetail;
  title: string;
  onClose: () => void;
}): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const { id, currency } = account;
  const [values, setValues] = useState<BalanceValues>({
    text: '',
    day: today,
    countsAsSpending: false,
  });
  const [withGoals, setWithGoals] = useState(true);
  const { text, ...statement } = values;
  const held = useLive(closingBalances, id, [values.day])?.[0]?.[1];
  const inGoals = useLive(setAsideFrom, id, values.day) ?? ZERO;
  const later = useLive(laterOnCard, id, values.day) ?? ZERO;
  const parsed = parseBalance(text, account, format.marks);
  // Banks show it either way, and the figure is usually nearer to the one that is meant.
  const looksWhole = !parsed.ok || parsed.value <= (held ?? 0) + later / 2;
  const [withInstalments = looksWhole, setWithInstalments] = useState<boolean>();
  const save = useAction(setBalance, {
    message: t('money.accounts.balanceSet'),
    undo: true,
    onSaved: onClose,
  });

  function submit(): void {
    if (parsed.ok) {
      void save.run(id, parsed.value, { ...statement, withGoals, withInstalments });
    } else {
      save.setProblems({ balance: parsed.problem });
    }
  }

  return (
    <Sheet
      title={title}
      onClose={() => closeAsking(text !== '', onClose)}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <BalanceFields
        account={account}
        autoFocus
        values={values}
        expected={
          held === undefined
            ? held
            : minor(held - (withGoals ? 0 : inGoals) + (withInstalments ? 0 : later))
        }
        errors={save.errors}
        onChange={(patch) => setValues({ ...values, ...patch })}
        onSubmit={submit}
      >
        {inGoals > 0 && (
          <SwitchRow
            title={t('money.accounts.withGoals', { amount: format.money(inGoals, currency) })}
            value={withGoals}
            onChange={setWithGoals}
          />
        )}
        {later > 0 && (
          <SwitchRow
            title={t('instalments.inBalance', { amount: format.money(later, currency) })}
            value={withInstalments}
            onChange={setWithInstalments}
          />
        )}
      </BalanceFields>
    </Sheet>
  );
}
