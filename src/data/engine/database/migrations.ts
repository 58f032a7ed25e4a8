import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** A change to a table raises this and adds a migration. Migrations only add. */
export const SCHEMA_VERSION = 1;

export const MIGRATIONS = schemaMigrations({ migrations: [] });
