import { deleteBudget } from '@/data/areas/money/budgets/actions';
import { countCategoryRecords } from '@/data/areas/money/categories';
import { accountHasRecords } from '@/data/areas/money/ledger/accounts';
import { paymentsHolding } from '@/data/areas/money/matching/payments';
import { importsByRow } from '@/data/areas/money/matching/statements';
import { withdrawSightings } from '@/data/areas/money/matching/take-apart';
import { dropUnusedPayees } from '@/data/areas/money/payees/actions';
import { accountsWithBalance } from '@/data/areas/money/stated/queries';
import type { Row } from '@/data/engine/schema/rows';
import { UNDONE } from '@/data/engine/schema/table';
import { settle } from '@/data/engine/store/area-steps';
import type { Change } from '@/data/engine/store/change';
import { hasRecords } from '@/data/engine/store/references';
import type { Pace } from '@/domain/importing/pace';
import { budgetIdOf } from '@/domain/money/budgets/terms';

import { undoRevision } from './save-revision';

const PARTS_PER_STEP = 10;

/** A row that another import holds too stays, as that import's. */
async function removeRows(change: Change, part: Row<'statement_parts'>): Promise<void> {
  const days = { from: part.fromDay, to: part.toDay };
  const [others, rows] = await Promise.all([
    importsByRow(change, days),
    change.findAllEvenDeleted('transactions', part.rowIds),
  ]);
  const matched: string[] = [];
  for (const id of part.rowIds) {
    const [row, [heir] = []] = [rows.get(id), others.get(id)];
    if (heir) {
      if (row?.importId === part.importId) {
        change.patch('transactions', row, { importId: heir });
      }
    } else if (row?.deletedAt === null && !row.sightings) {
      change.patch('transactions', row, { deletedAt: UNDONE });
    } else {
      matched.push(id);
    }
  }
  await withdrawSightings(change, await paymentsHolding(change, matched, days), new Set(matched));
}

async function removeClosings(change: Change, { closingIds }: Row<'imports'>): Promise<void> {
  const others = await change.rows('imports', { where: 'closing_ids is not null' });
  for (const id of closingIds ?? []) {
    const closing = await change.find('stated_balances', id);
    const heir = others.find((other) => other.closingIds?.includes(id));
    if (closing) {
      change.patch(
        'stated_balances',
        closing,
        heir ? { importId: heir.id } : { deletedAt: UNDONE },
      );
    }
  }
}

async function moveBack(change: Change, { moved }: Row<'imports'>): Promise<void> {
  for (const [id, accountId, movedTo] of moved ?? []) {
    const row = await change.find('transactions', id);
    if (
      row?.accountGuessed &&
      row.accountId === movedTo &&
      (await change.find('accounts', accountId))
    ) {
      change.patch('transactions', row, { accountId });
    }
  }
}

/** What another import still uses goes when that one is undone. */
async function removeUnused(
  change: Change,
  { madeIds, accountIds, format }: Row<'imports'>,
): Promise<void> {
  const withBalance = await accountsWithBalance(change);
  const used = Object.values(accountIds);
  const heir = (await change.rows('imports', { orderBy: 'created_at' })).find((other) =>
    Object.values(other.accountIds).some((id) => used.includes(id)),
  );
  if (heir) {
    change.patch('imports', heir, { madeIds: [...heir.madeIds, ...madeIds] });
  }
  for (const id of madeIds) {
    const [account, category] = [
      await change.find('accounts', id),
      await change.find('categories', id),
    ];
    if (account && !withBalance.includes(id) && !(await accountHasRecords(change, id))) {
      change.patch('accounts', account, { deletedAt: UNDONE });
    }
    const person = await change.find('people', id);
    if (person && !(await hasRecords(change, 'people', id))) {
      change.patch('people', person, { deletedAt: UNDONE });
    }
    if (format === 'ynab' && heir?.format !== format && (await change.find('budgets', id))) {
      await deleteBudget(change, id, UNDONE);
    }
    const isBudgeted = category && (await change.find('budgets', budgetIdOf(id)));
    if (category && !isBudgeted && (await countCategoryRecords(change, id)) === 0) {
      change.patch('categories', category, { deletedAt: UNDONE });
    }
  }
}

export async function removeMoney(
  change: Change,
  record: Row<'imports'>,
  pace: Pace,
): Promise<void> {
  const parts = await change.rows('statement_parts', { where: 'import_id = ?', args: [record.id] });
  parts.forEach((part) => change.discard('statement_parts', part));
  for (const [at, part] of parts.entries()) {
    await removeRows(change, part);
    if ((at + 1) % PARTS_PER_STEP === 0) {
      await settle(change);
    }
    await pace(at / parts.length);
  }
  if (record.format === 'splitwise') {
    await undoRevision(change, record);
  }
  await removeClosings(change, record);
  await moveBack(change, record);
  await removeUnused(change, record);
  await dropUnusedPayees(change);
}
