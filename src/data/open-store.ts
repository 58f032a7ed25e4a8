import { APP_SCHEMA } from './database/app-schema';
import { MIGRATIONS } from './database/migrations';
import { buildDerived, migrate } from './database/prepare';
import { FOLLOW_UPS } from './follow-ups';
import { Store, type StoreOptions } from './store/store';

export async function openStore(options: Omit<StoreOptions, 'followUps'>): Promise<Store> {
  await migrate(options.connection, APP_SCHEMA, MIGRATIONS);
  await buildDerived(options.connection);
  return Store.load({ ...options, followUps: FOLLOW_UPS });
}
