import { type ReactNode, useState } from 'react';

import type { Account } from '@/data/areas/money/lists';
import { deleteStatedBalance, editStatedBalance } from '@/data/areas/money/stated/actions';
import type { ExplainedBalance } from '@/data/areas/money/stated/differences';
import { changedFields } from '@/domain/changed-fields';
import { minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Sheet } from '@/ui/overlays/sheet';

import { useAction } from '../../shared/use-action';
import { closeAsking } from '../../shared/use-draft';
import { BalanceFields, type BalanceValues, parseBalance } from './balance-fields';
import { asShown } from './wording';

/** Corrects or deletes a balance that was stated before. */
export function StatedSheet({
  account,
  stated,
  onClose,
}: {
  account: Account;
  stated: ExplainedBalance;
  onClose: () => void;
}): ReactNode {
  const { t, format } = useText();
  const start: BalanceValues = {
    text: format.amountInput(asShown(account.kind, stated.amount), account.currency),
    day: stated.day,
    countsAsSpending: stated.countsAsSpending,
  };
  const [values, setValues] = useState(start);
  const touched = changedFields(start, values);
  const done = { undo: true, onSaved: onClose };
  const save = useAction(editStatedBalance, { ...done, message: t('money.accounts.balanceSet') });
  const remove = useAction(deleteStatedBalance, { ...done, message: t('money.stated.deleted') });
  const isComparable = !stated.isOrigin && !touched.day;

  function submit(): void {
    const { text, ...edits } = touched;
    const parsed = text === undefined ? undefined : parseBalance(text, account, format.marks);
    if (parsed?.ok === false) {
      save.setProblems({ balance: parsed.problem });
    } else {
      void save.run(stated.id, { ...edits, balance: parsed?.value });
    }
  }

  return (
    <Sheet
      title={t(`money.stated.sources.${stated.source}`)}
      onClose={() => closeAsking(Object.keys(touched).length > 0, onClose)}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <BalanceFields
        account={account}
        values={values}
        expected={isComparable ? minor(stated.amount - stated.difference) : undefined}
        errors={save.errors}
        onChange={(patch) => setValues({ ...values, ...patch })}
        onSubmit={submit}
      />
      <Button
        variant="ghost"
        tone="danger"
        label={t('common.delete')}
        onPress={() => void remove.run(stated.id)}
      />
    </Sheet>
  );
}
