import type { Change } from '@/data/engine/store/change';

import { netWorthOver } from './history';

/** Records net worth once a day, for exports. No screen reads it, since backdating would outdate it. */
export async function takeWorthSnapshot(change: Change): Promise<void> {
  const day = change.today;
  if (await change.findEvenDeleted('net_worth_snapshots', day)) {
    return;
  }
  for (const { amount, currency } of await netWorthOver(change, [day])) {
    change.insert('net_worth_snapshots', { day, baseCurrency: currency, total: amount }, day);
  }
}
