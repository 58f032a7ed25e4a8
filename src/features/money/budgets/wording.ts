import type { BudgetFigures } from '@/data/areas/money/budgets/month';
import { type Minor, minor } from '@/domain/money/amount';
import { dailyAllowance } from '@/domain/money/budgets/halves';
import { type Standing, standingOf } from '@/domain/money/budgets/terms';
import type { Wording } from '@/i18n';
import type { Tone } from '@/ui/theme/tokens';

const TONES: Record<Standing, Tone> = { within: 'money', nearly: 'warning', over: 'danger' };

export interface StandingWords {
  standing: Standing;
  left: Minor;
  text: string;
  textTone: Tone;
  barTone: Tone;
  /** How full the bar is. */
  used: number;
}

export function standingWords(
  { t, format }: Wording,
  { spent, available, currency }: BudgetFigures,
): StandingWords {
  const standing = standingOf(spent.amount, available);
  const left = minor(available - spent.amount);
  const amount = format.money(minor(Math.abs(left)), currency);
  return {
    standing,
    left,
    text: left === 0 ? t('budgets.allSpent') : t(`budgets.${standing}`, { amount }),
    textTone: standing === 'within' ? 'muted' : TONES[standing],
    barTone: TONES[standing],
    used: available > 0 ? spent.amount / available : Number(left <= 0),
  };
}

/** What can be spent each day once upcoming bills are set aside. Null when there is nothing to pace. */
export function paceWords(
  { t, format }: Wording,
  figures: BudgetFigures,
  daysLeft: number,
): { text: string; tone: Tone } | null {
  const { spent, available, upcoming, release, currency } = figures;
  const left = minor(available - spent.amount);
  if (daysLeft === 0 || left < 0 || (left === 0 && upcoming === 0)) {
    return null;
  }
  const short = upcoming - left - Math.min(release?.upcoming ?? 0, release?.amount ?? 0);
  if (short > 0) {
    const amount = format.money(minor(short), currency);
    return { text: t('budgets.short', { amount }), tone: 'warning' };
  }
  const daily = t('budgets.perDay', {
    amount: format.money(dailyAllowance(left, figures, daysLeft), currency),
  });
  const amount = format.money(upcoming, currency);
  return {
    text: upcoming > 0 ? t('budgets.afterUpcoming', { perDay: daily, amount }) : daily,
    tone: 'muted',
  };
}
