import { requireEditable, requireSlot } from '@/data/areas/plans/limits';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { ColorName, IconName } from '@/domain/appearance';
import type { Day } from '@/domain/calendar/days';
import type { Minor } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { refuseField } from '@/domain/refusal';

import { goalEntries } from './queries';

export interface GoalInput {
  name: string;
  target: Minor;
  currency: Currency;
  deadline?: Day | null;
  accountId?: string | null;
  follows?: boolean;
  incomeShare?: number | null;
  icon?: IconName;
  color?: ColorName;
}

export const GOAL_LOOK: { icon: IconName; color: ColorName } = {
  icon: 'piggy-bank',
  color: 'green',
};

export async function createGoal(change: Change, input: GoalInput): Promise<Row<'goals'>> {
  await requireSlot(change, 'goals');
  if (input.accountId) {
    await change.get('accounts', input.accountId, 'accountId');
  }
  return change.insert('goals', {
    ...GOAL_LOOK,
    ...input,
    shareFrom: input.incomeShare ? change.today : null,
  });
}

/** Another account applies to later contributions. Earlier ones still go back where they came from. */
export async function editGoal(
  change: Change,
  id: string,
  input: Partial<GoalInput>,
): Promise<void> {
  const goal = await change.get('goals', id);
  await requireEditable(change, 'goals', id);
  if (input.accountId && input.accountId !== goal.accountId) {
    await change.get('accounts', input.accountId, 'accountId');
  }
  // Even an empty goal keeps its currency, since another device may be contributing in it.
  if ((input.currency ?? goal.currency) !== goal.currency) {
    refuseField('currency', { code: 'currencyLocked' });
  }
  const isNewShare = input.incomeShare && !goal.incomeShare;
  change.patch('goals', goal, { ...input, ...(isNewShare && { shareFrom: change.today }) });
}

export async function setGoalArchived(
  change: Change,
  id: string,
  archived: boolean,
): Promise<void> {
  const goal = await change.get('goals', id);
  if (goal.archived && !archived) {
    await requireSlot(change, 'goals');
  }
  change.patch('goals', goal, { archived });
}

/** Its entries go with it, which gives the money back to the accounts. */
export async function deleteGoal(change: Change, id: string): Promise<void> {
  for (const entry of await goalEntries(change, id)) {
    change.discard('goal_contributions', entry);
  }
  await change.remove('goals', id);
}
