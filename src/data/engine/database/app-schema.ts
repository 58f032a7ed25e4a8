import { appSchema, tableSchema } from '@nozbe/watermelondb/Schema';

import { columnsOf } from '../schema/codec';
import { TABLE_NAMES, type TableName } from '../schema/rows';
import { SCHEMA_VERSION } from './migrations';

// Numeric affinity stores whole numbers as integers, however a platform binds them.
const AFFINITY = { string: 'text', json: 'text', number: 'numeric', boolean: 'numeric' };

function createTableSql(name: TableName): string {
  const columns = columnsOf(name).map(
    ({ sqlName, storage }) => `"${sqlName}" ${AFFINITY[storage]}`,
  );
  return `create table "${name}" (id text primary key, _status text, _changed text, ${columns.join(', ')});`;
}

export const APP_SCHEMA = appSchema({
  version: SCHEMA_VERSION,
  tables: TABLE_NAMES.map((name) =>
    tableSchema({
      name,
      columns: columnsOf(name).map(({ sqlName, storage, optional }) => ({
        name: sqlName,
        type: storage === 'json' ? 'string' : storage,
        isOptional: optional,
      })),
      unsafeSql: () => createTableSql(name),
    }),
  ),
});
