import type { ReactNode } from 'react';

import { ROWS_ANSWERED } from '@/data/areas/capture/answers';
import type { CaptureRecords } from '@/data/areas/capture/records';
import { outlook } from '@/data/areas/money/ahead/outlook';
import { budgetMonth } from '@/data/areas/money/budgets/month';
import { peopleBalances, type PersonBalance } from '@/data/areas/money/people/balances';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { isOwedKind } from '@/domain/money/accounts';
import { minor, type Money } from '@/domain/money/amount';
import { fold, joinParts } from '@/domain/text';
import { useText, type Wording } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

import { asShown, standingWords } from '../../money';
import { AnswerCard, follow } from './answer-card';

/** A figure for each currency, since adding them up would need a rate. */
function sumText({ format }: Wording, amounts: Money[]): string {
  const sums = new Map<string, number>();
  amounts.forEach(({ amount, currency }) => sums.set(currency, (sums.get(currency) ?? 0) + amount));
  return [...sums].map(([currency, sum]) => format.money(minor(sum), currency)).join(' · ');
}

function SafeAnswer(): ReactNode {
  const { t, format } = useText();
  const ahead = useLive(outlook);
  return (
    ahead?.isKnown && (
      <AnswerCard
        accent="money"
        label={t('ahead.safe')}
        answer={format.money(ahead.total.amount, ahead.total.currency)}
        detail={t('answers.until', { day: format.day(ahead.until, 'short') })}
        link={{ label: t('answers.see.forecast'), href: '/money?tab=ahead' }}
      />
    )
  );
}

export function BudgetAnswer({
  categoryId,
  records,
}: {
  categoryId: string | null;
  records: CaptureRecords;
}): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const month = useLive(budgetMonth, useAppContext().today);
  if (!month) {
    return null;
  }
  const name = records.categories.find(({ id }) => id === categoryId)?.name;
  const label = joinParts(name ?? t('answers.budgets'), format.range(month));
  const budget = categoryId
    ? month.budgets.find(({ category }) => category.id === categoryId)
    : month.budgets[0] && month.total;
  const standing = budget && standingWords(wording, budget);
  const safe = !categoryId && <SafeAnswer />;
  if (!budget || !standing) {
    const href = { pathname: '/budget-form', params: categoryId ? { categoryId } : {} } as const;
    const link = { label: t('answers.setBudget'), href };
    return (
      <>
        {safe}
        <AnswerCard accent="money" label={label} answer={t('answers.noBudget')} link={link} />
      </>
    );
  }
  return (
    <>
      <AnswerCard
        accent="money"
        label={label}
        answer={standing.text}
        tone={standing.barTone}
        detail={t('answers.spentOf', {
          spent: format.money(budget.spent.amount, budget.currency),
          available: format.money(budget.available, budget.currency),
        })}
        link={{ label: t('answers.see.budgets'), href: '/money?tab=now' }}
      />
      {safe}
    </>
  );
}

export function BalanceAnswer({ accountIds }: { accountIds: string[] | null }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const all = useLive(accountBalances);
  if (!all) {
    return null;
  }
  const asked = all.filter(({ id, kind, archived }) =>
    accountIds ? accountIds.includes(id) : !archived && (kind === 'cash' || kind === 'bank'),
  );
  const [only] = asked.length === 1 ? asked : [];
  const isOwed = asked.length > 0 && asked.every(({ kind }) => isOwedKind(kind));
  const amounts = asked.map(({ kind, balance, currency }) => ({
    amount: isOwed ? asShown(kind, balance) : balance,
    currency,
  }));
  return (
    <AnswerCard
      accent="money"
      label={joinParts(t(isOwed ? 'answers.owedOn' : 'answers.balance'), only?.name)}
      answer={sumText(wording, amounts) || t('answers.noAccounts')}
      link={{
        label: t(only ? 'answers.see.transactions' : 'answers.see.accounts'),
        href: only ? { pathname: '/account', params: { id: only.id } } : '/accounts',
      }}
    >
      {(only ? [] : asked).slice(0, ROWS_ANSWERED).map(({ id, name, currency }, position) => (
        <ListRow
          key={id}
          title={name}
          value={format.money(amounts[position]?.amount ?? minor(0), currency)}
          onPress={() => follow({ pathname: '/account', params: { id } })}
        />
      ))}
    </AnswerCard>
  );
}

function owingText(wording: Wording, people: PersonBalance[]): string {
  const balances = people.flatMap((person) => person.balances);
  const [owed, owing] = [1, -1].map((sign) =>
    sumText(
      wording,
      balances
        .filter(({ amount }) => amount * sign > 0)
        .map((money) => ({ ...money, amount: minor(money.amount * sign) })),
    ),
  );
  return (
    joinParts(
      owed && wording.t('answers.owedToYou', { amount: owed }),
      owing && wording.t('answers.youOwe', { amount: owing }),
    ) || wording.t('answers.nothingOwed')
  );
}

export function OwedAnswer({ person }: { person: string | null }): ReactNode {
  const wording = useText();
  const { t } = wording;
  const people = useLive(peopleBalances);
  if (!people) {
    return null;
  }
  // "Sam" asks about Sam Lee too, unless someone is called just that.
  const wanted = fold(person ?? '');
  const exact = people.filter(({ name }) => fold(name) === wanted);
  const asked = exact[0]
    ? exact
    : people.filter(({ name, balances }) =>
        person ? fold(name).split(' ').includes(wanted) : balances[0],
      );
  const [only] = asked.length === 1 ? asked : [];
  return (
    <AnswerCard
      accent="money"
      label={only?.name ?? person ?? t('answers.everyone')}
      answer={owingText(wording, asked)}
      link={{
        label: t(only ? 'answers.see.transactions' : 'answers.see.people'),
        href: only ? { pathname: '/person', params: { id: only.id } } : '/people',
      }}
    >
      {(only ? [] : asked).slice(0, ROWS_ANSWERED).map((one) => (
        <ListRow
          key={one.id}
          title={one.name}
          subtitle={owingText(wording, [one])}
          onPress={() => follow({ pathname: '/person', params: { id: one.id } })}
        />
      ))}
    </AnswerCard>
  );
}
