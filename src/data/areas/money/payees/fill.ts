import type { Change } from '@/data/engine/store/change';
import { cached } from '@/domain/cached';
import { payeeIn, payeeSaid } from '@/domain/capture/payees';

import { IS_BANKS } from '../ledger-tables';
import { openDirectory, type Payee } from './directory';

const ROWS_PER_STEP = 2000;

/** Gives each transaction without a payee the one that its note names, and counts those that got one. */
export async function fillPayees(change: Change): Promise<number> {
  const directory = await openDirectory(change);
  const described = cached((note) => directory.orNew(payeeIn(note) ?? ''));
  const said = cached((note) =>
    directory.orNew(payeeSaid(note, (key) => directory.hasKey(key))?.name ?? ''),
  );
  const rows = await change.many<{ id: string; note: string; isBanks: number }>(
    ['id', 'note', 'isBanks'],
    `select id, note, ${IS_BANKS} as is_banks from transactions
    where deleted_at is null and payee_id is null and note is not null and not follows_repeat
      and type in ('expense', 'income', 'refund') order by day`,
  );
  const found = rows.flatMap(({ id, note, isBanks }): [string, Payee][] => {
    const payee = (isBanks ? described : said)(note);
    return payee ? [[id, payee]] : [];
  });
  await directory.save(change, new Set(found.map(([, payee]) => payee)));
  await change.automatically(async () => {
    for (let start = 0; start < found.length; start += ROWS_PER_STEP) {
      const payees = new Map(found.slice(start, start + ROWS_PER_STEP));
      for (const [id, row] of await change.findAllEvenDeleted('transactions', [...payees.keys()])) {
        change.patch('transactions', row, { payeeId: payees.get(id)?.id });
      }
    }
  });
  return found.length;
}
