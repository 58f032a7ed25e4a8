import type { Day } from '@/domain/calendar/days';
import { type Refusal, Refused } from '@/domain/refusal';
import { Turns } from '@/domain/turns';
import type { Moment } from '@/platform/clock';
import type { SqlConnection } from '@/platform/database/sql-connection';

import { buildDerived } from '../database/derived';
import { migrate } from '../database/migrate';
import { inTransaction, inTrial } from '../database/transaction';
import { type Edition, Watermelon } from '../database/watermelon';
import type { Schema } from '../schema/schema';
import type { Area } from './area';
import { finishUpgrades, runStep, UPGRADED_FROM } from './area-steps';
import { type Action, Change, type ChangeServices } from './change';
import { KeptResults } from './kept-results';
import { refuseUndo, undoLate } from './late-undo';
import { type Context, type Query, Reader } from './reader';
import { type Reads, type StoreEvent, touches, Writes } from './staleness';
import { type Journal, journalOf, undoJournal } from './undo';

export interface Undoable {
  /** Refused once it no longer fits what has happened since. */
  undo: () => Promise<Outcome<void>>;
  /** Tries the undo, and keeps nothing of it. */
  canUndo: () => Promise<boolean>;
}

export type Outcome<Value> =
  | ({ ok: true; value: Value; xp: number } & Undoable)
  | { ok: false; refusal: Refusal };

/** A clock that is further behind the last action than this has been set back. */
const STALLED_CLOCK_MS = 10_000;

export interface Device {
  connection: SqlConnection;
  clock: () => Moment;
  newId: () => string;
  /** Called while an older database is still as it was. */
  beforeUpgrade?: () => Promise<unknown>;
}

/** What the records say of the context. The clock supplies the rest. */
export type ContextAt = (moment: Moment) => Context;

export interface StoreOptions extends Device {
  schema: Schema;
  areas: readonly Area[];
  /** Stands until `readContext` has answered. */
  blankContext: ContextAt;
  readContext: Query<[], ContextAt>;
  xpGained: (change: Change) => number;
}

interface StoredContext extends Reads {
  at: ContextAt;
}

/** The one way into the database: `read` runs a query and `run` runs an action. */
export class Store {
  context: Context;
  readonly schema: Schema;
  private readonly options: StoreOptions;
  private readonly services: ChangeServices;
  private readonly kept = new KeptResults();
  private readonly turns = new Turns();
  private readonly listeners = new Set<(event: StoreEvent) => void>();
  private stored: StoredContext;
  private lastInstant = 0;
  /** Counts the commits that wrote records. */
  private revision = 0;

  private constructor(options: StoreOptions) {
    const { connection, schema, areas, newId } = options;
    const watermelon = new Watermelon(connection, schema);
    this.options = options;
    this.schema = schema;
    this.services = { connection, schema, areas, newId, watermelon };
    this.stored = { at: options.blankContext, sources: new Set() };
    this.context = this.stored.at(options.clock());
  }

  /** Each stage commits whole and leaves a trace of the next, so a kill at any point loses nothing. */
  static async open(options: StoreOptions): Promise<Store> {
    // Otherwise what is erased would linger in the file's free space.
    await options.connection.exec('pragma secure_delete = on');
    await migrate(options.connection, options.schema, options.beforeUpgrade);
    await buildDerived(options.connection, options.schema);
    const store = new Store(options);
    const [stored, upgradedFrom] = await Promise.all([
      store.readContext(),
      store.read((db) => db.getLocal(UPGRADED_FROM)),
    ]);
    store.stored = stored;
    store.checkClock();
    if (upgradedFrom !== null) {
      await store.commit(finishUpgrades);
    }
    return store;
  }

  /** Reads everything afresh. */
  read<Args extends unknown[], Value>(query: Query<Args, Value>, ...args: Args): Promise<Value> {
    return this.turns.read(() => query(this.reader(), ...args));
  }

  /** Like `read`, for what screens ask again and again: nothing is read twice until it is stale. */
  readCached<Args extends unknown[], Value>(
    query: Query<Args, Value>,
    ...args: Args
  ): Promise<Value> {
    return this.turns.read(() => query(this.reader(this.kept), ...args));
  }

  /** Resolves once the write is on disk. Never rejects: a failure is a refusal, and wrote nothing. */
  run<Args extends unknown[], Value>(
    action: Action<Args, Value>,
    ...args: Args
  ): Promise<Outcome<Value>> {
    return this.runOn(null, action, ...args);
  }

  /** Like `run`, for what the user did on an earlier day, while the app was closed. */
  runOn<Args extends unknown[], Value>(
    day: Day | null,
    action: Action<Args, Value>,
    ...args: Args
  ): Promise<Outcome<Value>> {
    return this.turns.write(async () => {
      try {
        return await this.commit((change) => action(change, ...args), day);
      } catch (cause) {
        return {
          ok: false,
          refusal: cause instanceof Refused ? cause.refusal : { kind: 'failed', cause },
        };
      }
    });
  }

  /** What the action would return on each of these days in turn. Nothing that it writes is kept. */
  foresee<Value>(days: readonly Day[], action: Action<[], Value>): Promise<Value[]> {
    return this.turns.write(() =>
      inTrial(this.options.connection, async () => {
        const values: Value[] = [];
        for (const day of days) {
          const change = this.changeOn(day);
          values.push(await action(change));
          await change.flush();
        }
        return values;
      }),
    );
  }

  /** Looks up today and the plan again: on resume, at midnight, and before each write. */
  checkClock(): void {
    this.announce(new Writes());
  }

  subscribe(listener: (event: StoreEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Empties the write-ahead log, which holds pages as they were before the last writes. */
  checkpoint(): Promise<void> {
    return this.turns.write(() => this.options.connection.exec('pragma wal_checkpoint(truncate)'));
  }

  close(): Promise<void> {
    return this.turns.write(() => this.options.connection.close());
  }

  private reader(kept?: KeptResults): Reader {
    return new Reader({ ...this.services, kept }, this.context, this.options.clock().now);
  }

  /** No two actions share an instant, so it orders their rows and tells which were deleted together. */
  private nextInstant(): number {
    const { now } = this.options.clock();
    const isStalled = now <= this.lastInstant && this.lastInstant - now < STALLED_CLOCK_MS;
    this.lastInstant = isStalled ? this.lastInstant + 1 : now;
    return this.lastInstant;
  }

  private async readContext(): Promise<StoredContext> {
    const db = this.reader();
    return { at: await this.options.readContext(db), sources: db.sources };
  }

  private changeOn(day: Day | null): Change {
    const context = day ? { ...this.context, today: day } : this.context;
    return new Change(this.services, context, this.nextInstant());
  }

  private async commit<Value>(
    action: Action<[], Value>,
    day: Day | null = null,
  ): Promise<Outcome<Value>> {
    const { connection, xpGained } = this.options;
    this.checkClock();
    const change = this.changeOn(day);
    const { value, journal, stored } = await inTransaction(connection, async () => {
      const result = await action(change);
      await runStep(change, 'followUp');
      await change.flush();
      return {
        value: result,
        journal: change.isUndoable ? journalOf(change) : null,
        stored: touches(change.writes, this.stored) ? await this.readContext() : this.stored,
      };
    });
    this.stored = stored;
    if ([...change.writes.keys()].some((source) => this.schema.isTable(source))) {
      this.revision += 1;
    }
    this.announce(change.writes);
    return { ok: true, value, xp: xpGained(change), ...this.undoable(journal, change.edition) };
  }

  private undoable(journal: Journal | null, edition: Edition): Undoable {
    const { revision } = this;
    const undo = (change: Change): Promise<void> => {
      if (!journal) {
        return refuseUndo();
      }
      if (this.revision !== revision) {
        return undoLate(change, journal, edition.now);
      }
      change.edition.undoes = edition;
      return undoJournal(change, journal);
    };
    return {
      undo: () => this.run(undo),
      canUndo: async () => {
        let fits = journal !== null && this.revision === revision;
        if (!fits) {
          await this.run(async (change) => {
            await undo(change);
            fits = true;
            // Rolls the trial back.
            refuseUndo();
          });
        }
        return fits;
      },
    };
  }

  private announce(writes: Writes): void {
    const context = this.stored.at(this.options.clock());
    const contextChanged = JSON.stringify(context) !== JSON.stringify(this.context);
    if (contextChanged) {
      this.context = context;
    }
    if (contextChanged || writes.size > 0) {
      const event = { writes, contextChanged };
      this.kept.forget(event);
      for (const listener of this.listeners) {
        listener(event);
      }
    }
  }
}
