import { expect, test } from 'vitest';

import { SCHEMA } from '@/data/area-list';
import { backup } from '@/i18n/en/backup';

test('Recently deleted has a word for each kind of record that it can list', () => {
  const listed = SCHEMA.tableNames.filter((table) => SCHEMA.table(table).recoverable);
  expect(Object.keys(backup.deleted.kinds).sort()).toEqual(listed.sort());
});
