import * as v from 'valibot';

import { anyId, lasting, name, reference } from '@/data/engine/schema/columns';
import { type Column, listOf, optional, table } from '@/data/engine/schema/table';
import { MAX_TAGS, tagKey } from '@/domain/tags';
import { because } from '@/domain/validation';

const list = listOf(reference('tags'));

/** The column in which any record holds its tags. An empty list is stored as null. */
export const tagIds: Column<string[] | null> = optional({
  ...list,
  rule: v.pipe(
    list.rule,
    v.transform((ids) => [...new Set(ids)]),
    v.maxLength(MAX_TAGS, because('tooMany', { max: MAX_TAGS })),
    v.transform((ids) => (ids.length > 0 ? ids : null)),
  ),
});

/** SQL for a row of a table with that column: it has the tag whose id is the next argument. */
export const HAS_TAG =
  'tag_ids is not null and exists (select 1 from json_each(tag_ids) where value = ?)';

export const tagTables = {
  tags: table(
    {
      name,
      /** Set on a merge: the tag that took its records. */
      movedToId: lasting(optional(anyId)),
    },
    {
      uniqueName: { heirIn: 'movedToId', keyOf: tagKey },
      recoverable: { where: 'moved_to_id is null' },
    },
  ),
};

type TagTables = typeof tagTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends TagTables {}
}
