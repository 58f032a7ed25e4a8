// WatermelonDB's SQL encoders ship without types. The package is pinned to one exact version.
declare module '@nozbe/watermelondb/adapters/sqlite/encodeQuery' {
  import type { SerializedQuery } from '@nozbe/watermelondb/Query';

  export default function encodeQuery(query: SerializedQuery, count?: boolean): [string, unknown[]];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeBatch' {
  import type { AppSchema } from '@nozbe/watermelondb';
  import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

  export default function encodeBatch(
    operations: BatchOperation[],
    schema: AppSchema,
  ): [cacheEffect: number, table: string | null, sql: string, rows: unknown[][]][];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeSchema' {
  import type { AppSchema } from '@nozbe/watermelondb';
  import type { MigrationStep } from '@nozbe/watermelondb/Schema/migrations';

  export function encodeSchema(schema: AppSchema): string;
  export function encodeMigrationSteps(steps: MigrationStep[]): string;
}

declare module '@nozbe/watermelondb/Schema/migrations/stepsForMigration' {
  import type { MigrationStep, SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

  export function stepsForMigration(range: {
    migrations: SchemaMigrations;
    fromVersion: number;
    toVersion: number;
  }): MigrationStep[] | null;
}
