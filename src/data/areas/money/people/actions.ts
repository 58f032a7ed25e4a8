import type { Change } from '@/data/engine/store/change';
import { repoint } from '@/data/engine/store/heirs';
import { hasRecords } from '@/data/engine/store/references';
import type { Day } from '@/domain/calendar/days';
import { fingerprint } from '@/domain/importing/words';
import { mainAccount } from '@/domain/money/accounts';
import { minor, type Money } from '@/domain/money/amount';
import { seedCategoryId } from '@/domain/money/categories';
import { debtOf } from '@/domain/money/people/shares';
import { refuseField } from '@/domain/refusal';
import { fold } from '@/domain/text';
import { requireUniqueName } from '@/domain/unique-name';

import { addTransactions } from '../ledger/transactions';
import { listAccounts, listPeople, type Person } from '../lists';
import { peopleBalances, peopleLedger } from './balances';
import { earlierDebtId } from './history';

/** The person of this name, who is added if there is none. */
export async function personNamed(change: Change, name: string): Promise<Person> {
  const wanted = fold(name.trim());
  const known = (await listPeople(change)).find((person) => fold(person.name) === wanted);
  return known
    ? change.patch('people', known, { archived: false })
    : change.insert('people', { name: name.trim() });
}

export async function renamePerson(change: Change, id: string, name: string): Promise<void> {
  const others = (await listPeople(change)).filter((person) => person.id !== id);
  const former = others.find((one) => one.archived && fold(one.name) === fold(name.trim()));
  requireUniqueName(
    others.filter((person) => person !== former),
    name,
  );
  await change.update('people', id, { name: name.trim() });
  // Adding that name would have brought the deleted person back, and so does taking it.
  if (former) {
    await mergePeople(change, former.id, id);
  }
}

/** Every payment and repeat of `id` becomes `heirId`'s. No share changes its size. */
export async function mergePeople(change: Change, id: string, heirId: string): Promise<void> {
  await change.get('people', heirId);
  if (id === heirId) {
    refuseField('form', { code: 'invalid' });
  }
  await change.update('people', id, { movedToId: heirId, deletedAt: change.now });
  // Only the name is different, so an edit of the same payment on another device must still win.
  await change.automatically(() => repoint(change, 'people', id, heirId));
}

/** Every transaction has an account, even one that moves none. */
async function anyAccountId(change: Change): Promise<string> {
  const accounts = await listAccounts(change);
  return (mainAccount(accounts) ?? accounts[0])?.id ?? '';
}

/**
 * States a debt from before the records began, in place of the one with this id. It moves no account,
 * and is neither spending nor income. Negative is what the user owed.
 */
export async function setEarlierDebt(
  change: Change,
  personId: string,
  { amount, currency, day }: Money & { day: Day },
  id = earlierDebtId(personId),
): Promise<void> {
  const debt = { amount: minor(Math.abs(amount)), currency, day, ...debtOf(personId, amount > 0) };
  if (await change.find('transactions', id)) {
    await change.update('transactions', id, debt);
  } else {
    const place = { accountId: await anyAccountId(change), accountGuessed: true };
    await addTransactions(change, [
      { ...debt, ...place, id, type: 'expense', isAdjustment: true, revives: true },
    ]);
  }
}

/** Ends all that is owed, with no money moved: a debt forgiven is spent, and one let off is earned. */
export async function writeOff(change: Change, id: string, note?: string): Promise<void> {
  const person = (await peopleBalances(change)).find((one) => one.id === id);
  const accountId = await anyAccountId(change);
  const lines = (await peopleLedger(change)).moves.filter(({ personId }) => personId === id).length;
  const inputs = (person?.balances ?? []).map(async ({ amount, currency }) => {
    const filed = await change.find(
      'categories',
      seedCategoryId(amount > 0 ? 'other' : 'other-income'),
    );
    return {
      // Two devices that write off the same debt make one record of it.
      id: `writeoff.${fingerprint(`${id} ${lines} ${amount} ${currency}`)}`,
      revives: true,
      type: amount > 0 ? ('expense' as const) : ('income' as const),
      amount: minor(Math.abs(amount)),
      currency,
      accountId,
      accountGuessed: true,
      paidById: id,
      note,
      categoryId: filed?.id,
    };
  });
  await addTransactions(change, await Promise.all(inputs));
}

/** What is still owed is written off. Their payments keep the name, so no past figure changes. */
export async function deletePerson(change: Change, id: string, note?: string): Promise<void> {
  await writeOff(change, id, note);
  const isNamed = await hasRecords(change, 'people', id);
  await change.update('people', id, isNamed ? { archived: true } : { deletedAt: change.now });
}
