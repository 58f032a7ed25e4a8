import { type ReactNode, useState } from 'react';

import { contribute, type GoalMove, withdraw } from '@/data/areas/money/goals/entries';
import type { Goal, GoalDetail } from '@/data/areas/money/goals/queries';
import { convertMoney } from '@/data/areas/rates/load';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { type Minor, minor, parseAmount, ZERO } from '@/domain/money/amount';
import { paceOf } from '@/domain/money/goals/pace';
import { withdrawalsFrom } from '@/domain/money/goals/pots';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { Notice } from '@/ui/layout/notice';
import { celebrate } from '@/ui/overlays/overlays';
import { Sheet } from '@/ui/overlays/sheet';
import { DateField } from '@/ui/pickers/date-picker';

import { AmountField } from '../../shared/amount-field';
import { useAction } from '../../shared/use-action';
import { closeAsking } from '../../shared/use-draft';

export type Direction = 'contribute' | 'withdraw';
type Suggestion = ['monthlyAmount' | 'restAmount' | 'allAmount', Minor];

function moveMoney(
  change: Change,
  direction: Direction,
  id: string,
  move: GoalMove,
): Promise<boolean | void> {
  return (direction === 'contribute' ? contribute : withdraw)(change, id, move);
}

function suggestionsFor(goal: Goal, direction: Direction, today: Day): Suggestion[] {
  const pace = paceOf(goal, today);
  if (direction === 'withdraw') {
    return [['allAmount', goal.contributed]];
  }
  if (pace.state === 'reached') {
    return [];
  }
  const rest: Suggestion = ['restAmount', pace.left];
  return pace.state === 'due' && pace.monthly < pace.left
    ? [['monthlyAmount', pace.monthly], rest]
    : [rest];
}

interface GoalMoveSheetProps {
  goal: Goal;
  detail: GoalDetail;
  direction: Direction;
  onClose: () => void;
}

export function GoalMoveSheet({ goal, detail, direction, onClose }: GoalMoveSheetProps): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const [text, setText] = useState('');
  const [charged, setCharged] = useState('');
  const [day, setDay] = useState(today);
  const isAdding = direction === 'contribute';
  const save = useAction(moveMoney, {
    message: t(isAdding ? 'worth.goals.contributed' : 'worth.goals.withdrawn'),
    undo: true,
  });
  const { currency, name } = goal;
  const accounts = byId(detail.accounts);
  const source = isAdding ? accounts.get(goal.accountId ?? '') : undefined;
  const foreign = source?.currency === currency ? undefined : source;
  const parsed = parseAmount(text, currency, format.marks);
  const amount = parsed.ok ? parsed.value : ZERO;
  const converted = useLive(
    convertMoney,
    { amount: foreign ? amount : ZERO, currency },
    foreign?.currency ?? currency,
    day,
  );
  const returns = (isAdding ? [] : (withdrawalsFrom(detail.entries, amount, day) ?? [])).flatMap(
    (entry) => {
      const account = accounts.get(entry.accountId ?? '');
      return account
        ? t('worth.goals.goesBack', {
            amount: format.money(entry.accountAmount ?? ZERO, account.currency),
            account: account.name,
          })
        : [];
    },
  );
  const given =
    foreign && charged.trim() !== '' ? parseAmount(charged, foreign.currency, format.marks) : null;
  const taken = given?.ok ? given.value : foreign ? (converted?.amount ?? ZERO) : amount;

  async function submit(): Promise<void> {
    if (!parsed.ok) {
      save.setProblems({ amount: parsed.problem });
      return;
    }
    if (given && !given.ok) {
      save.setProblems({ accountAmount: given.problem });
      return;
    }
    const outcome = await save.run(direction, goal.id, {
      amount,
      day,
      accountAmount: given?.value,
    });
    if (outcome.ok || outcome.refusal.kind === 'readOnly') {
      onClose();
    }
    if (outcome.ok && outcome.value) {
      celebrate({
        title: t('worth.goals.pace.reached'),
        message: name,
        icon: goal.icon,
        tone: goal.color,
      });
    }
  }

  return (
    <Sheet
      title={t(isAdding ? 'worth.goals.contributeTo' : 'worth.goals.withdrawFrom', { name })}
      onClose={() => closeAsking(text + charged !== '', onClose)}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <AmountField
        label={t('common.amount')}
        autoFocus
        currency={currency}
        value={text}
        hint={
          source
            ? t('worth.goals.comesFrom', { account: source.name })
            : returns.join(' ') || undefined
        }
        error={save.errors.amount ?? save.errors.form}
        onChangeText={(typed) => {
          setText(typed);
          save.setProblems({});
        }}
        onSubmitEditing={submit}
      />
      {source && taken > Math.max(0, source.balance) && (
        <Notice
          tone="warning"
          text={t('worth.goals.overdraws', {
            account: source.name,
            amount: format.money(minor(taken - Math.max(0, source.balance)), source.currency),
          })}
        />
      )}
      <Row wrap gap={6}>
        {suggestionsFor(goal, direction, today).map(([key, suggested]) => (
          <Chip
            key={key}
            label={t(`worth.goals.${key}`, { amount: format.money(suggested, currency) })}
            selected={suggested === amount}
            onPress={() => {
              setText(format.amountInput(suggested, currency));
              save.setProblems({});
            }}
          />
        ))}
      </Row>
      {foreign && (
        <AmountField
          label={t('money.entry.charged', { account: foreign.name })}
          currency={foreign.currency}
          value={charged}
          placeholder={format.amountInput(converted?.amount ?? ZERO, foreign.currency)}
          hint={t('worth.goals.chargedHint')}
          error={save.errors.accountAmount}
          onChangeText={setCharged}
          onSubmitEditing={submit}
        />
      )}
      <DateField
        label={t('common.date')}
        value={day}
        max={today}
        error={save.errors.day}
        onChange={setDay}
      />
    </Sheet>
  );
}
