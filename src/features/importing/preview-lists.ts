import type { Offer } from '@/data/transfer/importing/money-plan';
import type { PlannedRow } from '@/data/transfer/importing/money-rows';
import type { Plan } from '@/data/transfer/importing/preview';
import type { Unclaimed } from '@/data/transfer/importing/unclaimed';
import { CHANGES, type Reading, type Skipped } from '@/domain/importing/reading';

/** The first that has rows is open, so that a doubt is asked in view. */
export const TABS = [
  'doubts',
  'fresh',
  'matches',
  'transfers',
  'moved',
  'deleted',
  'skipped',
  'replaced',
  'changed',
] as const;
export type Tab = (typeof TABS)[number];

export interface Lists
  extends
    Record<'doubts' | 'matches' | 'transfers', Offer[]>,
    Record<'skipped' | 'replaced' | 'changed', Skipped[]> {
  fresh: unknown[];
  moved: Unclaimed[];
  deleted: PlannedRow[];
}

const isChange = ({ reason }: Skipped): boolean => CHANGES.some((change) => change === reason);

export function listsOf(reading: Reading, plan: Plan): Lists {
  const money = plan.area === 'money' ? plan : null;
  const noted = reading.skipped.concat(plan.skipped ?? []);
  const offers = money?.offers ?? [];
  return {
    doubts: offers.filter(({ match }) => match.certainty !== 'sure'),
    fresh: plan.fresh,
    matches: offers.filter(({ match, isTransfer }) => match.certainty === 'sure' && !isTransfer),
    transfers: offers.filter(({ match, isTransfer }) => match.certainty === 'sure' && isTransfer),
    moved: money?.unclaimed ?? [],
    deleted: money?.deleted ?? [],
    skipped: noted.filter((note) => !isChange(note)),
    replaced: plan.area === 'money' ? plan.revision.notes : [],
    changed: noted.filter(isChange),
  };
}
