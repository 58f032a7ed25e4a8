import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { setBillPaid, setBillSkipped } from '@/data/areas/money/bills';
import { setCardCycle } from '@/data/areas/money/cards/actions';
import { lastStatementOf } from '@/data/areas/money/cards/statements';
import { laterOnCard } from '@/data/areas/money/instalment-plans';
import type { Account } from '@/data/areas/money/lists';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';
import { OptionField } from '@/ui/pickers/option-picker';
import { space } from '@/ui/theme/tokens';

import { useAction } from '../../shared/use-action';
import { dayOfMonthOptions } from '../day-of-month';

function CycleSheet({ card, onClose }: { card: Account; onClose: () => void }): ReactNode {
  const { t, format } = useText();
  const [closesOn, setClosesOn] = useState(card.closesOn);
  const [dueOn, setDueOn] = useState(card.dueOn);
  const save = useAction(setCardCycle, {
    message: t('common.saved'),
    undo: true,
    onSaved: onClose,
  });
  const [isTried, setTried] = useState(false);
  const options = dayOfMonthOptions(t);
  const missing = isTried ? format.problem({ code: 'required' }) : undefined;

  function submit(): void {
    setTried(true);
    if (closesOn && dueOn) {
      void save.run(card.id, { closesOn, dueOn });
    }
  }

  return (
    <Sheet
      title={t('ahead.card.days')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <Text tone="muted">{t('ahead.card.why')}</Text>
      <OptionField
        label={t('ahead.card.closesOn')}
        options={options}
        value={closesOn}
        error={closesOn ? undefined : missing}
        onChange={setClosesOn}
      />
      <OptionField
        label={t('ahead.card.dueOn')}
        options={options}
        value={dueOn}
        error={dueOn ? undefined : missing}
        onChange={setDueOn}
      />
      {card.closesOn !== null && (
        <Button
          small
          variant="ghost"
          tone="danger"
          label={t('ahead.card.stop')}
          onPress={() => void save.run(card.id, null)}
        />
      )}
    </Sheet>
  );
}

function LastStatement({ cardId }: { cardId: string }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const statement = useLive(lastStatementOf, cardId);
  const pay = useAction(setBillPaid, { message: t('budgets.repeats.posted'), undo: true });
  const unskip = useAction(setBillSkipped);
  if (!statement) {
    return null;
  }
  const { id, card, closeDay, dueDay, owed, toPay, said, payer } = statement;
  const due = t('ahead.card.due', { day: format.day(dueDay, 'short') });
  const isLate = toPay > 0 && dueDay < today;
  const action = said?.skipped
    ? { label: t('budgets.repeats.unskip'), onPress: () => void unskip.run(id, false) }
    : {
        label: t('ahead.card.payFrom', { name: payer?.name ?? '' }),
        onPress: () => void pay.run(id, true),
      };
  return (
    <>
      <ListRow
        testID="statement"
        title={t('ahead.card.statementOf', { day: format.day(closeDay, 'short') })}
        subtitle={
          owed > toPay
            ? t('ahead.card.scheduled', {
                amount: format.money(minor(owed - toPay), card.currency),
              })
            : ''
        }
        value={owed > 0 ? format.money(owed, card.currency) : undefined}
        detail={owed > 0 ? due : t('ahead.card.nothingDue')}
        detailTone={isLate ? 'danger' : undefined}
      />
      {payer && (toPay > 0 || statement.payments.length > 0) && (
        <Button small variant="tinted" disabled={toPay === 0} {...action} />
      )}
    </>
  );
}

/** A card's last statement, and the days that make it. */
export function StatementCard({ card }: { card: Account }): ReactNode {
  const { t, format } = useText();
  const later = useLive(laterOnCard, card.id, useAppContext().today);
  const [isEditing, setEditing] = useState(false);
  const { closesOn, dueOn } = card;
  return (
    <Card rows gap={space.xs}>
      {closesOn !== null && <LastStatement cardId={card.id} />}
      <ListRow
        title={t('ahead.card.days')}
        subtitle={closesOn && dueOn ? t('ahead.card.cycle', { closesOn, dueOn }) : ''}
        chevron
        onPress={() => setEditing(true)}
      />
      <ListRow
        title={t('instalments.title')}
        subtitle={
          later ? t('instalments.later', { amount: format.money(later, card.currency) }) : ''
        }
        chevron
        onPress={() => router.push({ pathname: '/instalments', params: { accountId: card.id } })}
      />
      {isEditing && <CycleSheet card={card} onClose={() => setEditing(false)} />}
    </Card>
  );
}
