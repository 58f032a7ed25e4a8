import Database from 'better-sqlite3';

import { THREE_MONTHS } from '@/data/areas/sample/life';
import { updateSettings } from '@/data/areas/settings/actions';

import { buildDatabase } from '../support/seed';

/** The longest weekday and month in Spanish. It is past, so the server's tokens and trial hold. */
export const TOUR_DAY = '2025-09-24';

export interface TourLife {
  database: Buffer;
  /** Fills each `{table}` or `{table:name}` in a path with the id of such a record. */
  resolve(path: string): string;
}

/** Three months of records named in Spanish, in an app that is still set to English. */
export async function buildTourLife(): Promise<TourLife> {
  const database = await buildDatabase({
    language: 'es',
    today: TOUR_DAY,
    life: THREE_MONTHS,
    async fill({ act, connection }) {
      await act(updateSettings, { language: 'en' });
      await connection.exec(`create trigger full_disk before insert on projects
        begin select raise(abort, 'disk full'); end; pragma journal_mode = delete`);
    },
  });
  const records = new Database(database);
  return {
    database,
    resolve: (path) =>
      path.replace(/\{(\w+):?(.*?)\}/g, (_, table: string, name: string) => {
        const rows = records.prepare(`select * from ${table} order by rowid desc`).all();
        const row = (rows as Record<string, string>[]).find(
          (each) => !name || Object.values(each).includes(name),
        );
        return String(row?.id);
      }),
  };
}
