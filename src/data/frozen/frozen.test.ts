import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { describe, expect, onTestFinished, test } from 'vitest';

import { MIGRATIONS, SCHEMA_VERSION } from '@/data/engine/database/migrations';
import { TABLE_NAMES } from '@/data/engine/schema/rows';
import { openExport } from '@/data/transfer/export/archive';
import { restoreExport } from '@/data/transfer/export/restore';

import { MemoryVault } from '../testing/memory-vault';
import { allRecords } from '../testing/records';
import { schemaShape } from '../testing/schema-shape';
import { openTestApp } from '../testing/test-app';

const folderOf = (version) => `src/data/frozen/schema-${version}`;
const read = (version, name) => readFileSync(join(folderOf(version), name));
const shapeOf = (version) => JSON.parse(read(version, 'schema.json').toString());
const emptyApp = (file?) => openTestApp({ onboarded: false, plan: 'pro', file });

async function columnsIn({ connection }) {
  const columns = 'select name from pragma_table_info(?) order by name';
  return Promise.all(TABLE_NAMES.map((table) => connection.query(columns, [table])));
}

test('the tables change only with a new schema version, and its samples from `npm run freeze`', () => {
  expect(schemaShape()).toEqual(shapeOf(SCHEMA_VERSION));
});

test('each version has a migration, and migrations only add', () => {
  const migrations = MIGRATIONS.sortedMigrations;
  const steps = migrations.flatMap((migration) => migration.steps);
  expect([1, ...migrations.map(({ toVersion }) => toVersion)]).toHaveLength(SCHEMA_VERSION);
  expect(steps.filter(({ type }) => !['create_table', 'add_columns'].includes(type))).toEqual([]);
});

describe.each(Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1))(
  'what schema %i wrote',
  (version) => {
    async function expectItsRecords(app) {
      const records = JSON.parse(gunzipSync(read(version, 'records.json.gz')).toString());
      expect(records.transactions.length).toBeGreaterThan(0);
      expect(await app.read(allRecords)).toMatchObject(records);
    }

    test('its tables and columns are all still there', () => {
      expect(schemaShape()).toMatchObject(shapeOf(version));
    });

    test("its database opens, and migrates to a new one's columns", async () => {
      const folder = mkdtempSync(join(tmpdir(), 'frozen-'));
      onTestFinished(() => rmSync(folder, { recursive: true }));
      writeFileSync(join(folder, 'life.db'), gunzipSync(read(version, 'life.db.gz')));
      const app = await emptyApp(join(folder, 'life.db'));
      expect(await columnsIn(app)).toEqual(await columnsIn(await emptyApp()));
      await expectItsRecords(app);
    });

    test('its export restores', async () => {
      const app = await emptyApp();
      await app.act(restoreExport, openExport(read(version, 'export.zip')));
      await expectItsRecords(app);
    });

    test('its sync batches merge', async () => {
      const vault = new MemoryVault();
      const names = readdirSync(folderOf(version)).filter((name) => name.startsWith('batch-'));
      vault.batches.push(...names.sort().map((name) => read(version, name)));
      const app = await emptyApp();
      await vault.sync(app);
      await expectItsRecords(app);
    });
  },
);
