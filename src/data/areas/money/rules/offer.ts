import { payeeIn } from '@/domain/capture/payees';
import { ruleWords } from '@/domain/money/filing/rules';

import type { Content } from '../content-columns';
import { isFromBank } from '../ledger-tables';
import type { Transaction } from '../ledger/transactions';
import type { RuleValues } from './rules';

const MAX_WORDS = 3;

/** The words that the next row from the same payee will have too, without dates and references. */
function lastingWords(description: string): string {
  const words = ruleWords(description);
  const name = payeeIn(description);
  if (name && ruleWords(name).every((word) => words.includes(word))) {
    return name;
  }
  const plain = description
    .split(/[\s*·;,:]+/)
    .filter((word) => /^\D+$/.test(word) && ruleWords(word)[0]);
  return name ?? plain.slice(0, MAX_WORDS).join(' ');
}

/** The rule that would have spared the user this correction of an imported row. Null if there is none. */
export function ruleForCorrection(
  row: Transaction,
  changes: Partial<Content>,
): Partial<RuleValues> | null {
  const banked = isFromBank(row) && row.type !== 'transfer';
  const text = banked && lastingWords(row.sightings?.find(isFromBank)?.note ?? row.note ?? '');
  const { type, accountId, toAccountId } = { ...row, ...changes };
  const ends = [accountId, toAccountId];
  const other = ends.includes(row.accountId) ? ends.find((id) => id !== row.accountId) : null;
  const tagIds = changes.tagIds?.filter((id) => !row.tagIds?.includes(id)) ?? [];
  const sets = {
    categoryId: type === 'transfer' ? null : (changes.categoryId ?? null),
    transferAccountId: (type === 'transfer' && other) || null,
    payeeId: changes.payeeId ?? null,
    tagIds: tagIds.length > 0 ? tagIds : null,
  };
  const isOut = row.type === 'expense';
  const staysSo =
    (type === 'transfer' ? accountId === row.accountId : type === 'expense') === isOut;
  if (!text || !staysSo || Object.values(sets).every((value) => value === null)) {
    return null;
  }
  // "Transfer" means another thing on each account's statement.
  return {
    text,
    direction: isOut ? 'out' : 'in',
    accountId: sets.transferAccountId && row.accountId,
    ...sets,
  };
}
