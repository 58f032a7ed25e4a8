import { aheadAccounts } from '@/data/areas/money/ahead/accounts';
import type { Reader } from '@/data/engine/store/reader';
import { DAY_MS } from '@/domain/calendar/days';
import { isUsed, type LifeArea } from '@/domain/home-layout';

const NEW_FOR_DAYS = 14;

export interface FirstStep {
  name: 'balance' | 'payday' | 'habit' | 'file';
  isDone: boolean;
}

async function anyIn(db: Reader, table: string, where = 'true'): Promise<boolean> {
  const sql = `select exists (select 1 from ${table} where deleted_at is null and ${where})`;
  return (await db.number(sql)) === 1;
}

const STEPS: [FirstStep['name'], LifeArea | null, (db: Reader) => Promise<boolean>][] = [
  ['balance', 'money', async (db) => (await aheadAccounts(db)).some(({ isKnown }) => isKnown)],
  ['payday', 'money', (db) => anyIn(db, 'repeats', "type = 'income'")],
  ['habit', 'habits', (db) => anyIn(db, 'habits')],
  ['file', null, (db) => anyIn(db, 'imports')],
];

/** What a new Home suggests. None once it is no longer new, or only the file is left to bring. */
export async function firstSteps(db: Reader): Promise<FirstStep[]> {
  const onboarded = db.settings.hidesFirstSteps ? null : await db.find('settings', 'onboarded');
  if (!onboarded || db.now - onboarded.createdAt > NEW_FOR_DAYS * DAY_MS) {
    return [];
  }
  const steps = await Promise.all(
    STEPS.filter(([, area]) => isUsed(db.settings, area)).map(async ([name, , isDone]) => ({
      name,
      isDone: await isDone(db),
    })),
  );
  return steps.some(({ name, isDone }) => name !== 'file' && !isDone) ? steps : [];
}
