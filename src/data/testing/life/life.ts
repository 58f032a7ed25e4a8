import fc from 'fast-check';

import type { Action } from '@/data/engine/store/change';
import type { Store } from '@/data/engine/store/store';
import { restoreExport } from '@/data/transfer/export/restore';
import { addDays, type Day } from '@/domain/calendar/days';

import { MemoryVault } from '../memory-vault';
import { exportBytes, openZip } from '../records';
import { openTestApp, type TestApp } from '../test-app';
import { type Fault, FAULTS, syncWithFault } from './faults';

/** What a step does things with. Its writes go through `act`, so that they can be undone. */
export interface Hands {
  today: Day;
  read: Store['read'];
  /** Runs an action that must succeed. */
  act: TestApp['act'];
  refused: TestApp['refused'];
}

/** One thing that a user does, to the app and to the model alike. */
export interface LifeStep<Model> {
  /** Names it, with its values, in a failure's report. */
  title: string;
  run(hands: Hands, model: Model): Promise<void>;
}

/** One area of a life. Its model is plain data, and shares no logic with the app. */
export interface LifePart<Model> {
  start(hands: Hands): Promise<Model>;
  steps: fc.Arbitrary<LifeStep<Model>>;
  /** The app was opened on a later day. */
  openOn?(model: Model, today: Day): void;
  expectFigures(read: Store['read'], model: Model, today: Day): Promise<void>;
}

type Happening =
  | { kind: 'step'; part: number; step: LifeStep<unknown>; isUndone: boolean }
  | { kind: 'days'; count: number }
  | { kind: 'otherDevice' }
  | { kind: 'badSync'; device: number; fault: Fault }
  | { kind: 'wrongClock'; device: number; offBy: number }
  | { kind: 'serverPutBack' };

const DEVICES = 3;

const TROUBLES: fc.Arbitrary<Happening> = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      kind: fc.constant('badSync' as const),
      device: fc.nat(DEVICES - 1),
      fault: FAULTS,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('wrongClock' as const),
      device: fc.nat(DEVICES - 1),
      offBy: fc.constantFrom(1, -1, 365, -365),
    }),
  },
  { weight: 2, arbitrary: fc.constant({ kind: 'otherDevice' as const }) },
  { weight: 1, arbitrary: fc.constant({ kind: 'serverPutBack' as const }) },
);

function happenings(parts: LifePart<unknown>[], onBadDays: boolean): fc.Arbitrary<Happening> {
  const isUndone = fc.nat(5).map((draw) => draw === 5);
  const steps = parts.map(({ steps: step }, part) =>
    fc.record({ kind: fc.constant('step' as const), part: fc.constant(part), step, isUndone }),
  );
  return fc.oneof(
    { weight: 12, arbitrary: fc.oneof(...steps) },
    {
      weight: 3,
      arbitrary: fc.record({
        kind: fc.constant('days' as const),
        count: fc.constantFrom(1, 1, 2, 6, 19),
      }),
    },
    { weight: 1, arbitrary: fc.constant({ kind: 'otherDevice' as const }) },
    ...(onBadDays ? [{ weight: 5, arbitrary: TROUBLES }] : []),
  );
}

function handsOn(app: TestApp, undos: (() => Promise<unknown>)[] = []): Hands {
  async function act<Args extends unknown[], Value>(
    action: Action<Args, Value>,
    ...args: Args
  ): Promise<Value> {
    const outcome = await app.store.run(action, ...args);
    if (!outcome.ok) {
      const { refusal } = outcome;
      throw refusal.kind === 'failed' ? refusal.cause : new Error(JSON.stringify(refusal));
    }
    undos.unshift(async () => {
      const undone = await outcome.undo();
      if (!undone.ok) {
        throw new Error(`Undo was refused: ${JSON.stringify(undone.refusal)}`);
      }
    });
    return outcome.value;
  }
  return { today: app.store.context.today, read: app.read, refused: app.refused, act };
}

async function live(parts: LifePart<unknown>[], life: Happening[]): Promise<void> {
  const vault = new MemoryVault();
  const devices = [await openTestApp({ plan: 'pro' })];
  let turn = 0;
  let putBack = vault.dump();
  let app = devices[0] as TestApp;
  const models: unknown[] = [];
  for (const part of parts) {
    models.push(await part.start(handsOn(app)));
  }

  async function expectFigures({ store }: TestApp): Promise<void> {
    for (const [at, part] of parts.entries()) {
      await part.expectFigures(store.read.bind(store), models[at], store.context.today);
      await part.expectFigures(store.readCached.bind(store), models[at], store.context.today);
    }
  }

  for (const happening of life) {
    const { today } = app.store.context;
    if (happening.kind === 'step') {
      const { part, step, isUndone } = happening;
      const undos: (() => Promise<unknown>)[] = [];
      await step.run(handsOn(app, undos), isUndone ? structuredClone(models[part]) : models[part]);
      for (const undo of isUndone ? undos : []) {
        await undo();
      }
    } else if (happening.kind === 'days') {
      await app.openOn(addDays(today, happening.count));
      parts.forEach((part, at) => part.openOn?.(models[at], app.store.context.today));
    } else if (happening.kind === 'badSync') {
      // A device that is not in use starts the day on what it last knew.
      const woken = devices[happening.device] ?? app;
      await woken.openOn(today);
      await syncWithFault(vault, woken, happening.fault);
      if (woken === app) {
        await vault.sync(app);
      }
    } else if (happening.kind === 'wrongClock') {
      const woken = devices[happening.device] ?? app;
      for (const day of [addDays(today, happening.offBy), today]) {
        await woken.openOn(day);
        await vault.sync(woken);
        await vault.sync(app);
      }
    } else if (happening.kind === 'serverPutBack') {
      putBack();
      await vault.sync(app);
      putBack = vault.dump();
    } else {
      await vault.sync(app);
      turn = (turn + 1) % DEVICES;
      app = devices[turn] ??= await openTestApp({ plan: 'pro', onboarded: false, today });
      // As in the app, the day starts before the first pull.
      if (app.store.context.settings.onboarded) {
        await app.openOn(today);
      }
      await vault.sync(app);
    }
    await expectFigures(app);
  }

  const restored = await openTestApp({
    plan: 'pro',
    onboarded: false,
    today: app.store.context.today,
  });
  await restored.act(restoreExport, openZip(await app.read(exportBytes)));
  await expectFigures(restored);
}

interface LifeOptions {
  seed: number;
  lives: number;
  steps: number;
  /** Adds lost replies, kills, compactions, stale devices, wrong clocks and a server put back from a dump. */
  onBadDays?: boolean;
}

/**
 * Lives random lives made of these parts, with Undo, passing days and changes of device. After each
 * step the figures must be the model's, read afresh and from the cache, and at the end once restored.
 */
export async function expectLivesToMatch(
  parts: LifePart<unknown>[],
  { seed, lives, steps, onBadDays = false }: LifeOptions,
): Promise<void> {
  const life = fc.array(happenings(parts, onBadDays), { maxLength: steps, size: 'max' });
  await fc.assert(
    fc.asyncProperty(life, (drawn) => live(parts, drawn)),
    { seed: Number(process.env.SEED ?? seed), numRuns: Number(process.env.LIVES ?? lives) },
  );
}
