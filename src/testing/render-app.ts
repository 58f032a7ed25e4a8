import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { generateLife, type LifeSize } from '@/data/areas/sample/life';
import { DATABASE_NAME } from '@/data/device-store';
import { openTestApp, type TestApp } from '@/data/testing/test-app';
import { asDay } from '@/domain/calendar/days';
import { openSession, useSession } from '@/features/shared/session';

import { databasePath, eraseDatabases } from './fake-sqlite';

interface Options extends Omit<NonNullable<Parameters<typeof openTestApp>[0]>, 'file'> {
  life?: LifeSize;
  /** Adds records through the app's own actions before the app opens. */
  fill?: (app: TestApp) => Promise<unknown>;
}

configure({ asyncUtilTimeout: 20_000 });

afterAll(eraseDatabases);

async function writeDatabase(options: Options): Promise<TestApp> {
  const { life, fill, today = asDay('2027-01-06'), plan = 'free', ...settings } = options;
  eraseDatabases();
  jest.useFakeTimers();
  jest.setSystemTime(new Date(`${today}T12:30`));
  const app = await openTestApp({ ...settings, today, plan, file: databasePath(DATABASE_NAME) });
  if (life) {
    await app.setPlan('pro');
    await app.act(generateLife, life, 1);
    await app.setPlan(plan);
  }
  await fill?.(app);
  return app;
}

/**
 * Gives the phone a new database, at half past noon on `today`, and starts no screen.
 * The result reads the same file, to check what the app has saved.
 */
export async function fillPhone(options: Options = {}): Promise<TestApp> {
  if (useSession.getState().status !== 'open') {
    return writeDatabase(options);
  }
  // An earlier test of the same file has started the app.
  let written: Promise<TestApp> | undefined;
  const write = (): Promise<TestApp> => (written ??= writeDatabase(options));
  await openSession(DATABASE_NAME, { whileClosed: async () => void (await write()) });
  return write();
}

/** Starts the whole app at `path` as a phone would, on the database of `fillPhone`. */
export async function renderApp(path = '/', options: Options = {}): Promise<TestApp> {
  const app = await fillPhone(options);
  renderRouter('src/app', { initialUrl: path });
  return app;
}
