import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, onTestFinished, test } from 'vitest';

import { SCHEMA } from '@/data/area-list';
import { openStore } from '@/data/open-store';
import { openNodeConnection } from '@/data/testing/node-connection';
import { openZip } from '@/data/testing/records';
import { restoreExport } from '@/data/transfer/export/restore';

import { MemoryVault } from '../testing/memory-vault';
import { allRecords, exportBytes } from '../testing/records';
import { schemaShape } from '../testing/schema-shape';
import { openTestApp } from '../testing/test-app';

const folderOf = (version) => `src/data/frozen/schema-${version}`;
const read = (version, name) => readFileSync(join(folderOf(version), name));
const shapeOf = (version) => JSON.parse(read(version, 'schema.json').toString());
const emptyApp = (file?) => openTestApp({ onboarded: false, plan: 'pro', file });

const VERSIONS = Array.from({ length: SCHEMA.version }, (_, index) => index + 1);

function databaseOf(version) {
  const folder = mkdtempSync(join(tmpdir(), 'frozen-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'life.db'), gunzipSync(read(version, 'life.db.gz')));
  return join(folder, 'life.db');
}

const objectsIn = ({ connection }) =>
  connection.query('select type, name, tbl_name, sql from sqlite_master order by name', []);

async function takeBatches(version) {
  const vault = new MemoryVault();
  const names = readdirSync(folderOf(version)).filter((name) => name.startsWith('batch-'));
  vault.batches.push(...names.sort().map((name) => read(version, name)));
  const app = await emptyApp();
  await vault.sync(app);
  return app;
}

/** What the app worked out from the records, by an export's own account of it. */
function figuresIn(zip) {
  const files = unzipSync(zip);
  const pick = (name, ...fields) =>
    Object.fromEntries(
      JSON.parse(strFromU8(files[`json/${name}.json`])).map((row) => [
        row.id,
        fields.map((field) => row[field]),
      ]),
    );
  return {
    balances: pick('accounts', 'balance'),
    budgets: pick('budgets', 'monthlyLimit', 'spent'),
    goals: pick('goals', 'saved'),
    streaks: pick('habits', 'currentStreak', 'bestStreak'),
    xp: pick('profile', 'level', 'totalXp'),
  };
}

test('the tables change only with a new schema version, and its samples from `npm run freeze`', () => {
  expect(schemaShape()).toEqual(shapeOf(SCHEMA.version));
});

test('every column refers to a table, and takes its currency from a column, that exists', () => {
  for (const table of SCHEMA.tableNames) {
    const { columns } = SCHEMA.table(table);
    for (const { refersTo, currencyFrom } of Object.values(columns)) {
      expect([undefined, ...SCHEMA.tableNames]).toContain(refersTo);
      expect([undefined, ...Object.keys(columns)]).toContain(currencyFrom);
    }
  }
});

describe.each(VERSIONS)('what schema %i wrote', (version) => {
  async function expectItsRecords(app) {
    const records = JSON.parse(gunzipSync(read(version, 'records.json.gz')).toString());
    expect(records.transactions.length).toBeGreaterThan(0);
    const held = await app.read(allRecords);
    for (const [table, rows] of Object.entries(records)) {
      const upgraded = rows.map((row) => {
        const { updatedAt: _updatedAt, ...values } = SCHEMA.upgraded(table, version, row);
        return values;
      });
      expect(held[table]).toEqual(expect.arrayContaining(upgraded));
    }
    expect(figuresIn(await app.read(exportBytes))).toEqual(figuresIn(read(version, 'export.zip')));
  }

  test('its tables and columns are all still there', () => {
    const now = schemaShape();
    for (const [table, columns] of Object.entries(shapeOf(version))) {
      expect(Object.keys(now[table])).toEqual(expect.arrayContaining(Object.keys(columns)));
    }
  });

  test('its database opens with the same figures, and becomes identical to a new one', async () => {
    const app = await emptyApp(databaseOf(version));
    expect(await objectsIn(app)).toEqual(await objectsIn(await emptyApp()));
    await expectItsRecords(app);
  });

  test('a kill at any statement of the upgrade loses nothing', async () => {
    let wasKilled = true;
    for (let allowed = 0; wasKilled; allowed = Math.ceil(allowed * 1.8) + 1) {
      const file = databaseOf(version);
      const connection = openNodeConnection(file);
      let left = allowed;
      const dying =
        (run) =>
        (...args) =>
          left-- > 0 ? run(...args) : Promise.reject(new Error('killed'));
      wasKilled = await openStore({
        connection: { ...connection, exec: dying(connection.exec), query: dying(connection.query) },
        clock: () => ({ today: '2027-01-06', now: Date.parse('2027-01-06T13:00Z') }),
        newId: randomUUID,
      }).then(
        () => false,
        () => true,
      );
      await connection.close();
      await expectItsRecords(await emptyApp(file));
    }
  });

  test('its export restores', async () => {
    const app = await emptyApp();
    await app.act(restoreExport, openZip(read(version, 'export.zip')));
    await expectItsRecords(app);
  });

  test('its sync batches merge, and leave the very rows that its upgraded database has', async () => {
    const [merged, upgraded] = [await takeBatches(version), await emptyApp(databaseOf(version))];
    await expectItsRecords(merged);
    const rowsOf = (app) => app.read((db) => db.rows('transactions', { orderBy: 'id' }));
    expect(await rowsOf(merged)).toEqual(await rowsOf(upgraded));
  });
});
