import { expect, test } from 'vitest';

import { MemoryVault } from './memory-vault';
import { allRecords } from './records';
import { openTestApp, type TestApp } from './test-app';

interface Stage {
  vault: MemoryVault;
  phone: TestApp;
  tablet: TestApp;
  /** Syncs both, and expects them to hold the same records. */
  sync: () => Promise<void>;
}

export async function syncAll(vault: MemoryVault, devices: TestApp[]): Promise<void> {
  for (const app of [...devices, ...devices]) {
    await vault.sync(app);
  }
  const [first, ...others] = await Promise.all(devices.map((app) => app.read(allRecords)));
  others.forEach((records) => expect(records).toEqual(first));
}

/** Plays a story twice, since its end must not depend on which device syncs first. */
export function story(title: string, play: (stage: Stage) => Promise<void>): void {
  test.each(['phone', 'tablet'])(`${title} (the %s syncs first)`, async (first) => {
    const vault = new MemoryVault();
    const [phone, tablet] = [await openTestApp(), await openTestApp()];
    const devices = first === 'phone' ? [phone, tablet] : [tablet, phone];
    await play({ vault, phone, tablet, sync: () => syncAll(vault, devices) });
  });
}
