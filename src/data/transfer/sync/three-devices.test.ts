import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCategory } from '@/data/areas/money/categories';
import {
  addTransaction,
  deleteTransactions,
  editTransaction,
} from '@/data/areas/money/ledger/transactions';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { FAULTS, syncWithFault } from '@/data/testing/life/faults';
import { MemoryVault } from '@/data/testing/memory-vault';
import { allRecords } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';
import { addDays } from '@/domain/calendar/days';

import { eraseOldDeletions } from '../deleted/erase';
import { countUnsent } from './unsent';

const FIRST_DAY = '2027-01-07';
const released = (name) => readFileSync(`src/data/frozen/schema-1/unsent/${name}`);
const FILINGS = ['expense Food', 'expense Pets', 'income Salary', 'refund Food', 'expense Fun'];

/** Every value that a field was given, in the order in which it really happened. */
class Field {
  constructor(value) {
    this.values = [value];
    this.replaced = new Set();
    this.hadWrongClock = false;
  }

  edit(seen, value, hasWrongClock) {
    this.values.push(value);
    this.replaced.add(seen);
    this.hadWrongClock ||= hasWrongClock;
  }

  /** The last edit wins. With a wrong clock, any may that no other edit knowingly replaced. */
  get allowed() {
    const standing = this.values.filter(
      (value) => !this.replaced.has(value) || FILINGS.includes(value),
    );
    return this.hadWrongClock ? standing : this.values.slice(-1);
  }
}

const entry = (amount, note, filing = 'expense Food') => ({
  amount: new Field(amount),
  note: new Field(note),
  filing: new Field(filing),
});

/** The first device was last used with the release, and has yet to send or see these edits. */
async function upgradingHousehold() {
  const vault = new MemoryVault();
  vault.batches.push(released('batch-1.bin'), released('batch-2.bin'));
  const options = { plan: 'pro', today: FIRST_DAY };
  const devices = [
    await openTestApp({ ...options, file: gunzipSync(released('life.db.gz')) }),
    await openTestApp(options),
    await openTestApp(options),
  ];
  const model = new Map([
    ['both', entry(200, 'unsent')],
    ['there', entry(300, 'first')],
    ['new', entry(400, 'unsent')],
  ]);
  return { vault, devices, model };
}

async function entriesOn(app) {
  const categories = await app.read((db) => db.rows('categories'));
  const nameOf = (id) => {
    const category = categories.find((row) => row.id === id);
    return app.store.schema.nameOf('categories', category, 'en');
  };
  const rows = await app.read((db) => db.rows('transactions', { orderBy: 'id' }));
  return rows.map((row) => ({ ...row, filing: `${row.type} ${nameOf(row.categoryId)}` }));
}

async function filedAs(app, filing) {
  const [type, name] = filing.split(' ');
  if (name !== 'Pets') {
    return { type, categoryId: `category.${name.toLowerCase()}` };
  }
  const [held] = await app.read((db) => db.rows('categories', { where: "name = 'Pets'" }));
  const pets = { name, kind: 'expense', icon: 'tag', color: 'blue' };
  return { type, categoryId: (held ?? (await app.act(createCategory, pets))).id };
}

async function expectModel({ vault, devices, model }, today) {
  const fresh = await openTestApp({ plan: 'pro', onboarded: false, today });
  for (const app of devices) {
    await app.openOn(today);
  }
  for (const app of [...devices, ...devices, ...devices, fresh]) {
    await vault.sync(app);
  }
  const entries = await entriesOn(fresh);
  expect(entries.map(({ id }) => id)).toEqual([...model.keys()].sort());
  let balance = 0;
  for (const held of entries) {
    for (const [name, field] of Object.entries(model.get(held.id))) {
      expect(field.allowed).toContain(held[name]);
    }
    balance += held.type === 'expense' ? -held.amount : held.amount;
  }
  const records = await fresh.read(allRecords);
  expect(records.categories.filter(({ name }) => name === 'Pets').length).toBeLessThan(2);
  for (const app of devices) {
    expect(await app.read(accountBalances)).toMatchObject([{ balance }]);
    expect(await app.read(allRecords)).toEqual(records);
    expect(await app.read(countUnsent)).toBe(0);
  }
}

const STEPS = fc.record({
  device: fc.nat(2),
  kind: fc.constantFrom(
    ...'add amount amount note note filing filing delete sync sync sync sync sync days dump putBack erase'.split(
      ' ',
    ),
  ),
  clockOffBy: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, -1, 365, -365),
  pick: fc.nat(99),
  fault: FAULTS,
});

async function live(steps) {
  const household = await upgradingHousehold();
  const { vault, devices, model } = household;
  let today = FIRST_DAY;
  let putBack = vault.dump();
  for (const [at, { device, kind, clockOffBy, pick, fault }] of steps.entries()) {
    const app = devices[device];
    await app.openOn(addDays(today, clockOffBy));
    const entries = await entriesOn(app);
    const seen = entries[pick % Math.min(entries.length, 3)];
    const values = {
      amount: 1000 + at,
      note: `note ${at}`,
      filing: FILINGS[pick % FILINGS.length],
    };
    if (kind === 'add') {
      const { amount, note, filing } = values;
      const input = { amount, note, accountId: 'account.cash.USD', day: FIRST_DAY };
      await app.act(addTransaction, { ...input, ...(await filedAs(app, filing)), id: `id${at}` });
      model.set(`id${at}`, entry(amount, note, filing));
    } else if (kind in values && seen && seen[kind] !== values[kind]) {
      const edit = kind === 'filing' ? await filedAs(app, values.filing) : { [kind]: values[kind] };
      await app.act(editTransaction, seen.id, edit);
      model.get(seen.id)?.[kind].edit(seen[kind], values[kind], clockOffBy !== 0);
    } else if (kind === 'delete' && seen) {
      await app.act(deleteTransactions, [seen.id]);
      model.delete(seen.id);
    } else if (kind === 'sync') {
      await syncWithFault(vault, app, fault);
    } else if (kind === 'days') {
      today = addDays(today, pick % 2 ? 2 : 40);
    } else if (kind === 'dump') {
      putBack = vault.dump();
    } else if (kind === 'putBack') {
      putBack();
    } else if (kind === 'erase') {
      await app.act(eraseOldDeletions);
    }
  }
  await expectModel(household, today);
}

test("a released device's unsent edits merge with what another released device sent", async () => {
  await expectModel(await upgradingHousehold(), FIRST_DAY);
});

test('three devices end with the figures of the model, on bad days too', async () => {
  await fc.assert(fc.asyncProperty(fc.array(STEPS, { maxLength: 70, size: 'max' }), live), {
    seed: Number(process.env.SEED ?? 22),
    numRuns: Number(process.env.LIVES ?? 15),
  });
}, 600_000);
