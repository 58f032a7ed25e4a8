import { APP_SCHEMA } from './engine/database/app-schema';
import { MIGRATIONS } from './engine/database/migrations';
import { buildDerived, migrate } from './engine/database/prepare';
import { Store, type StoreOptions } from './engine/store/store';
import { FOLLOW_UPS } from './follow-ups';

export async function openStore(options: Omit<StoreOptions, 'followUps'>): Promise<Store> {
  await migrate(options.connection, APP_SCHEMA, MIGRATIONS);
  await buildDerived(options.connection);
  return Store.load({ ...options, followUps: FOLLOW_UPS });
}
