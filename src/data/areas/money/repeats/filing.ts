import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { refiled } from '@/domain/money/transactions';

export type FiledTerms = Row<'repeats'> | Row<'repeat_edits'>;

/** Repeats, and edits of them, that use any of these categories. */
export async function termsFiledUnder(db: Reader, ids: string[]): Promise<FiledTerms[]> {
  const selection = {
    where: `category_id ${IN_LIST} or exists
      (select 1 from json_each(splits) where value ->> 'categoryId' ${IN_LIST})`,
    args: [JSON.stringify(ids), JSON.stringify(ids)],
  };
  return [...(await db.rows('repeats', selection)), ...(await db.rows('repeat_edits', selection))];
}

export async function countRepeatsFiledUnder(db: Reader, id: string): Promise<number> {
  const rows = await termsFiledUnder(db, [id]);
  return new Set(rows.map((row) => ('repeatId' in row ? row.repeatId : row.id))).size;
}

export function refileTerms(
  change: Change,
  row: FiledTerms,
  heirs: Map<string | null, string>,
): void {
  const filing = refiled(row, (id) => heirs.get(id));
  if ('repeatId' in row) {
    change.patch('repeat_edits', row, filing);
  } else {
    change.patch('repeats', row, filing);
  }
}
