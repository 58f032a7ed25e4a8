import { type ReactNode, useState } from 'react';

import { payOffPlan } from '@/data/areas/money/instalments/actions';
import type { ListedPlan } from '@/data/areas/money/instalments/views';
import { parseAmount } from '@/domain/money/amount';
import { interestIn } from '@/domain/money/instalments/quote';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Sheet } from '@/ui/overlays/sheet';

import { AmountField } from '../../shared/amount-field';
import { useAction } from '../../shared/use-action';

export function PayOffSheet({
  plan,
  onClose,
}: {
  plan: ListedPlan;
  onClose: () => void;
}): ReactNode {
  const { t, format } = useText();
  const { currency } = plan.card;
  const [text, setText] = useState(format.amountInput(plan.left, currency));
  const save = useAction(payOffPlan, {
    message: t('instalments.paidOff'),
    undo: true,
    onSaved: onClose,
  });
  const interest = interestIn(plan.left, plan);

  function submit(): void {
    const parsed = parseAmount(text, currency, format.marks);
    if (parsed.ok) {
      void save.run(plan.id, parsed.value);
    } else {
      save.setProblems({ amount: parsed.problem });
    }
  }

  return (
    <Sheet
      title={t('instalments.payOff')}
      onClose={onClose}
      footer={<Button label={t('instalments.payOffNow')} onPress={submit} />}
    >
      <Text tone="muted">{t('instalments.payOffHow', { card: plan.card.name })}</Text>
      <AmountField
        label={t('instalments.settledAt')}
        currency={currency}
        value={text}
        hint={
          interest > 0
            ? t('instalments.maySave', { amount: format.money(interest, currency) })
            : undefined
        }
        error={save.errors.amount ?? save.errors.form}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
