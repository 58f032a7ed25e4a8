import type { Area } from '@/data/engine/store/area';
import { followHeirs } from '@/data/engine/store/heirs';
import { tagKey } from '@/domain/tags';
import { countNamesakes } from '@/domain/unique-name';

import { tagTables } from './tables';

export const TAGS: Area = {
  tables: tagTables,
  breaches: async (db) => countNamesakes(await db.rows('tags'), tagKey),
  startDay: (change) => followHeirs(change, 'tags'),
};
