import { randomUUID } from 'node:crypto';

import { ENTITLEMENT } from '@/data/areas/plans/entitlement';
import { finishOnboarding } from '@/data/areas/settings/actions';
import { startDay } from '@/data/engine/store/area-steps';
import type { Action } from '@/data/engine/store/change';
import type { Store } from '@/data/engine/store/store';
import { asDay, type Day } from '@/domain/calendar/days';
import type { Plan } from '@/domain/plans/limits';
import type { Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import type { Moment } from '@/platform/clock';
import type { SqlConnection } from '@/platform/database/sql-connection';

import { openStore } from '../open-store';
import { openNodeConnection } from './node-connection';

export interface TestApp {
  store: Store;
  connection: SqlConnection;
  read: Store['read'];
  /** Runs an action that must succeed. */
  act<Args extends unknown[], Value>(action: Action<Args, Value>, ...args: Args): Promise<Value>;
  /** Runs an action that must be refused. */
  refused<Args extends unknown[]>(action: Action<Args, unknown>, ...args: Args): Promise<Refusal>;
  /** Moves the clock to noon on that day and starts it, as opening the app does. */
  openOn(day: Day): Promise<void>;
  setPlan(plan: Plan): Promise<void>;
}

interface TestAppOptions extends Partial<Settings> {
  today?: Day;
  plan?: Plan;
  file?: string;
  region?: string;
}

/** Shared, so that what a test does later is later on every device of that day. */
let ticks = 0;

/** The app's data layer on real SQLite with a clock that tests move. Onboarded unless told not to be. */
export async function openTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const {
    today = asDay('2027-01-06'),
    plan = 'free',
    file,
    region,
    onboarded = true,
    ...settings
  } = options;
  const noonOf = (day: Day): Moment => ({ today: day, now: Date.parse(`${day}T12:00:00Z`) });
  let moment = noonOf(today);
  const clock = (): Moment => ({ ...moment, now: moment.now + ++ticks });
  const connection = openNodeConnection(file);
  const store = await openStore({ connection, clock, newId: randomUUID }, region);

  const app: TestApp = {
    store,
    connection,
    read: (query, ...args) => store.read(query, ...args),
    async act(action, ...args) {
      const outcome = await store.run(action, ...args);
      if (outcome.ok) {
        return outcome.value;
      }
      const { refusal } = outcome;
      throw refusal.kind === 'failed' ? refusal.cause : new Error(JSON.stringify(refusal));
    },
    async refused(action, ...args) {
      const outcome = await store.run(action, ...args);
      if (outcome.ok) {
        throw new Error('The action was not refused');
      }
      return outcome.refusal;
    },
    async openOn(day) {
      const held = store.context.plan;
      moment = noonOf(day);
      await app.setPlan(held);
      await app.act(startDay);
    },
    setPlan: (next) =>
      app.act((change) =>
        change.setLocal(ENTITLEMENT, { plan: next, endsAt: null, checkedAt: change.now }),
      ),
  };
  await app.setPlan(plan);
  if (onboarded) {
    await app.act(finishOnboarding, { language: 'en', baseCurrency: 'USD', ...settings });
    await app.act(startDay);
  }
  return app;
}
