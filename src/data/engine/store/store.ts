import { contextAt, NOTHING_STORED, readStored } from '@/data/areas/plans/context';
import { ENTITLEMENT } from '@/data/areas/plans/entitlement';
import { xpGained } from '@/data/areas/xp/events';
import { type Refusal, Refused } from '@/domain/refusal';
import type { Moment } from '@/platform/clock';
import type { SqlConnection } from '@/platform/database/sql-connection';

import { localSource } from '../database/adapter';
import { inTransaction } from '../database/transaction';
import { createWatermelon, forgetRecords } from '../database/watermelon';
import { type Action, Change, type ChangeServices } from './change';
import { type Context, type Query, Reader } from './reader';
import { StatementCache } from './statement-cache';
import { Turns } from './turns';
import { journalOf, undoJournal } from './undo';

export type Outcome<Value> =
  | { ok: true; value: Value; xp: number; undo: () => Promise<Outcome<void>> }
  | { ok: false; refusal: Refusal };

export interface StoreEvent {
  /** The tables and local values that a write committed. */
  sources: ReadonlySet<string>;
  contextChanged: boolean;
}

export interface StoreOptions {
  connection: SqlConnection;
  clock: () => Moment;
  newId: () => string;
  /** Run at the end of every action, in its transaction, to keep linked records in step. */
  followUps: Action<[], void>[];
}

/** The one way into the database: `read` runs a query and `run` runs an action. */
export class Store {
  context: Context;
  private readonly options: StoreOptions;
  private readonly services: ChangeServices;
  private readonly statements: StatementCache;
  private readonly turns = new Turns();
  private readonly listeners = new Set<(event: StoreEvent) => void>();
  private stored = NOTHING_STORED;
  private touched = new Set<string>();

  private constructor(options: StoreOptions) {
    const watermelon = createWatermelon(options.connection, (source) => this.touched.add(source));
    this.options = options;
    this.statements = new StatementCache(options.connection);
    this.services = { connection: options.connection, newId: options.newId, watermelon };
    this.context = contextAt(this.stored, options.clock());
  }

  static async load(options: StoreOptions): Promise<Store> {
    const store = new Store(options);
    store.stored = await store.read(readStored);
    store.checkClock();
    return store;
  }

  read<Args extends unknown[], Value>(query: Query<Args, Value>, ...args: Args): Promise<Value> {
    return this.turns.read(() =>
      query(new Reader(this.options.connection, this.context, this.options.clock().now), ...args),
    );
  }

  /** Like `read`, for what screens ask again and again: unchanged statements are not run twice. */
  readCached<Args extends unknown[], Value>(
    query: Query<Args, Value>,
    ...args: Args
  ): Promise<Value> {
    return this.turns.read(() =>
      query(new Reader(this.statements, this.context, this.options.clock().now), ...args),
    );
  }

  /** Resolves once the write is on disk. Never rejects: a failure is a refusal, and wrote nothing. */
  run<Args extends unknown[], Value>(
    action: Action<Args, Value>,
    ...args: Args
  ): Promise<Outcome<Value>> {
    return this.turns.write(async () => {
      try {
        return await this.commit((change) => action(change, ...args));
      } catch (cause) {
        return {
          ok: false,
          refusal: cause instanceof Refused ? cause.refusal : { kind: 'failed', cause },
        };
      } finally {
        forgetRecords(this.services.watermelon);
      }
    });
  }

  /** Looks up today and the plan again: on resume, at midnight, and before each write. */
  checkClock(): void {
    this.announce(new Set());
  }

  subscribe(listener: (event: StoreEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.turns.write(() => this.options.connection.close());
  }

  private async commit<Value>(action: Action<[], Value>): Promise<Outcome<Value>> {
    const { connection, clock, followUps } = this.options;
    this.checkClock();
    this.touched = new Set();
    const change = new Change(this.services, this.context, clock().now);
    const { value, journal, stored } = await inTransaction(connection, async () => {
      const result = await action(change);
      // Follow-ups run again after an undo, so only the action's own writes need taking back.
      const own = journalOf(change);
      for (const followUp of followUps) {
        await followUp(change);
      }
      await change.flush();
      const contextWritten =
        this.touched.has('settings') || this.touched.has(localSource(ENTITLEMENT.key));
      return {
        value: result,
        journal: own,
        stored: contextWritten ? await readStored(change) : this.stored,
      };
    });
    this.stored = stored;
    this.statements.forget(this.touched);
    this.announce(this.touched);
    return { ok: true, value, xp: xpGained(change), undo: () => this.run(undoJournal, journal) };
  }

  private announce(sources: ReadonlySet<string>): void {
    const context = contextAt(this.stored, this.options.clock());
    const contextChanged = JSON.stringify(context) !== JSON.stringify(this.context);
    if (contextChanged) {
      this.context = context;
    }
    if (contextChanged || sources.size > 0) {
      for (const listener of this.listeners) {
        listener({ sources, contextChanged });
      }
    }
  }
}
