import type { Page } from '@playwright/test';

import { asDay, type Day } from '@/domain/calendar/days';

import { placeDatabase } from './browser-storage';
import { buildDatabase, type Seed } from './seed';

/** The day on which the app opens unless told otherwise, a Wednesday. */
export const TODAY: Day = asDay('2027-01-06');

export interface OpenOptions extends Seed {
  path?: string;
  /** A first launch: no database, so onboarding shows. */
  fresh?: boolean;
  /** A database from `buildDatabase`, to build once and open many times. */
  database?: Buffer;
  /** The time on the device's clock, such as `23:59`. */
  time?: string;
  /** Leaves the clock alone, for benchmarks and for tests with the server. */
  realClock?: boolean;
}

/** One person's browser. */
export interface Device {
  page: Page;
  /** Opens the app as an onboarded user with the given history. Call it once. */
  open(options?: OpenOptions): Promise<void>;
  /** Sets the clock, which keeps running, in the device's time zone. The page stays as it is. */
  setClock(day: Day, time?: string): Promise<void>;
  /** Sets the clock and restarts the app on the same screen. */
  reopenOn(day: Day, time?: string): Promise<void>;
}

export function createDevice(page: Page, url: string): Device {
  async function setClock(day: Day, time = '12:30'): Promise<void> {
    const instant = await page.evaluate((local) => new Date(local).getTime(), `${day}T${time}`);
    await page.clock.setSystemTime(instant);
  }

  return {
    page,
    setClock,
    async open({ path = '/', fresh, database, time, realClock, ...seed } = {}) {
      const today =
        seed.today ?? (realClock ? asDay(new Date().toISOString().slice(0, 10)) : TODAY);
      if (!fresh) {
        const bytes = database ?? (await buildDatabase({ ...seed, today }));
        await placeDatabase(page.context(), url, bytes);
      }
      if (!realClock) {
        await setClock(today, time);
      }
      await page.goto(url + path);
    },
    async reopenOn(day, time) {
      await setClock(day, time);
      await page.reload();
    },
  };
}
