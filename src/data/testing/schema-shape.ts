import { APP_SCHEMA } from '@/data/engine/database/app-schema';

/** Each table's columns with their types, as the frozen samples record them. */
export function schemaShape(): Record<string, Record<string, string>> {
  return Object.fromEntries(
    Object.values(APP_SCHEMA.tables).map(({ name, columnArray }) => [
      name,
      Object.fromEntries(
        columnArray.map((column) => [column.name, column.type + (column.isOptional ? '?' : '')]),
      ),
    ]),
  );
}
