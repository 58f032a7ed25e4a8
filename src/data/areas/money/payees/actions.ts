import { IN_LIST } from '@/data/engine/database/lists';
import { UNDONE } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import { followHeirs, repoint } from '@/data/engine/store/heirs';
import { isNeededSql } from '@/data/engine/store/references';
import { payeeKey } from '@/domain/money/filing/payees';
import { refuseField } from '@/domain/refusal';

import { listPayees, openDirectory, payeeIdFor, payeeName } from './directory';

/** The id of the payee with exactly this name, which is made if there is none. */
export async function addPayee(change: Change, typed: string): Promise<string> {
  const name = payeeName(typed) || refuseField('name', { code: 'required' });
  const directory = await openDirectory(change);
  const payee = directory.orNew(name);
  if (payee && payeeKey(payee.name) === payeeKey(name)) {
    await directory.save(change, [payee]);
    return payee.id;
  }
  // The name's own id belongs to a payee that was renamed, merged or deleted.
  return change.insert('payees', { name }).id;
}

export async function renamePayee(change: Change, id: string, typed: string): Promise<void> {
  const name = payeeName(typed) || refuseField('name', { code: 'required' });
  const others = (await listPayees(change)).filter((payee) => payee.id !== id);
  if (others.some((payee) => payeeKey(payee.name) === payeeKey(name))) {
    refuseField('name', { code: 'nameTaken' });
  }
  const formerId = payeeIdFor((await change.get('payees', id)).name);
  await change.update('payees', id, { name });
  // Whatever still comes under the old name belongs to it.
  if (formerId !== payeeIdFor(name) && !(await change.findEvenDeleted('payees', formerId))) {
    change.bury('payees', formerId, { movedToId: id });
  }
}

/** Its payments, repeats and rules go to `movedToId` or, without one, have no payee. */
export async function removePayee(
  change: Change,
  id: string,
  movedToId: string | null,
): Promise<void> {
  if (movedToId !== null && (await change.get('payees', movedToId)).id === id) {
    refuseField('form', { code: 'invalid' });
  }
  await change.update('payees', id, { movedToId, deletedAt: change.now });
  await change.automatically(() => repoint(change, 'payees', id, movedToId));
}

/** Takes back the payees that came by themselves and that nothing has used or changed since. */
export async function dropUnusedPayees(change: Change): Promise<void> {
  const used = isNeededSql(change.schema, 'payees', `coalesce(user.deleted_at, 0) != ${UNDONE}`);
  const unused = await change.rows('payees', {
    where: `updated_at = created_at and not ${used}
      and id not in (select moved_to_id from payees where moved_to_id is not null)`,
  });
  unused.forEach((row) => change.patch('payees', row, { deletedAt: UNDONE }));
}

/** A form that was open, or a source's own telling, may name a payee that has gone since. */
export async function keepPayeesLiving(change: Change): Promise<void> {
  const ids = new Set<string>();
  for (const { before, after } of change.written('transactions')) {
    if (after.payeeId && (before?.payeeId !== after.payeeId || before.deletedAt !== null)) {
      ids.add(after.payeeId);
    }
  }
  const gone = `select 1 from payees where deleted_at is not null and id ${IN_LIST} limit 1`;
  if (ids.size > 0 && (await change.number(gone, [JSON.stringify([...ids])]))) {
    await followHeirs(change, 'payees');
  }
}
