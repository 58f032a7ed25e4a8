import ListChecks from 'lucide-react-native/icons/list-checks';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import type { WeekFigures, WeekReview } from '@/data/areas/review/week';
import { minor } from '@/domain/money/amount';
import { UNLOGGED } from '@/domain/money/categories';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';

import { TotalNotes } from '../money';
import { Comparison, Share } from './comparison';

const TOP_CATEGORIES = 3;

const habitRate = ({ habits }: WeekFigures): number | null =>
  habits.due > 0 ? Math.round((100 * habits.met) / habits.due) : null;

export function AreaCards({ week, before, categories }: WeekReview): ReactNode {
  const { t, format } = useText();
  const { money, habits, tasks, training } = week;
  const asMoney = (amount: number): string => format.money(minor(amount), money.spending.currency);
  const largest = money.categories
    .filter(({ kind, amount }) => kind === 'expense' && amount > 0)
    .slice(0, TOP_CATEGORIES);
  const isComparable = week.hasSpendingLogged && before.hasSpendingLogged;
  const effort = [
    training.minutes > 0 && format.duration(training.minutes),
    training.sets > 0 && t('review.sets', { count: training.sets }),
    training.volume > 0 && `${format.number(training.volume)} ${training.unit}`,
  ];

  function score({ met, due, progress }: WeekFigures['habits']['habits'][number]): string {
    if (!progress) {
      return t('common.countOf', { done: met, total: due });
    }
    const amounts = { done: format.number(progress.count), total: format.number(progress.target) };
    const amount = `${t('common.countOf', amounts)} ${progress.unit ?? ''}`.trim();
    return progress.frequency === 'monthly'
      ? t('review.inMonth', { amount, month: format.month(progress.from) })
      : amount;
  }

  return (
    <>
      <Comparison
        title={t('review.spending')}
        icon={Wallet}
        tone="money"
        value={money.spending.amount}
        before={isComparable ? before.money.spending.amount : null}
        detail={week.hasSpendingLogged ? undefined : t('review.noSpending')}
        formatValue={asMoney}
        lowerIsBetter
      >
        {largest.map(({ categoryId, amount }) => (
          <Share
            key={categoryId}
            name={
              categories.find(({ id }) => id === categoryId)?.name ??
              t(categoryId === UNLOGGED ? 'money.stated.unlogged' : 'review.noCategory')
            }
            value={asMoney(amount)}
          />
        ))}
        <TotalNotes total={money.spending} />
      </Comparison>
      <Comparison
        title={t('review.habits')}
        icon="flame"
        tone="habits"
        value={habitRate(week)}
        before={habitRate(before)}
        formatValue={(rate) => format.percent(rate / 100)}
        detail={habits.habits.length === 0 ? t('review.noHabits') : undefined}
      >
        {habits.habits.map((habit) => (
          <Share key={habit.id} name={habit.name} value={score(habit)} />
        ))}
      </Comparison>
      <Comparison
        title={t('review.tasks')}
        icon={ListChecks}
        tone="tasks"
        value={tasks.done}
        before={before.tasks.done}
        formatValue={format.number}
        detail={tasks.left > 0 ? t('review.left', { count: tasks.left }) : undefined}
      />
      <Comparison
        title={t('review.workouts')}
        icon="dumbbell"
        tone="workouts"
        value={training.workouts}
        before={before.training.workouts}
        formatValue={format.number}
        detail={joinParts(...effort)}
      />
      <Comparison
        title={t('review.xp')}
        icon="star"
        tone="xp"
        value={week.xp}
        before={before.xp}
        formatValue={format.number}
      />
    </>
  );
}
