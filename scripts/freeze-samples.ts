// Saves a database, an export and a sync batch as this schema version writes them, for every later
// version to open. Run it once after raising SCHEMA_VERSION. `--replace` is for an unreleased one.
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { SCHEMA } from '@/data/area-list';
import { generateLife } from '@/data/areas/sample/life';
import { MemoryVault } from '@/data/testing/memory-vault';
import { allRecords, exportBytes } from '@/data/testing/records';
import { schemaShape } from '@/data/testing/schema-shape';
import { openTestApp } from '@/data/testing/test-app';

const FOLDER = `src/data/frozen/schema-${SCHEMA.version}`;
const LIFE = { days: 40, transactions: 40, habits: 4, tasks: 12, workouts: 3 };

async function freeze(): Promise<void> {
  if (existsSync(FOLDER) && !process.argv.includes('--replace')) {
    throw new Error(`${FOLDER} exists. Raise SCHEMA_VERSION first.`);
  }
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER, { recursive: true });
  const save = (name: string, content: string | Uint8Array): void =>
    writeFileSync(`${FOLDER}/${name}`, content);

  const file = `${FOLDER}/life.db`;
  const app = await openTestApp({ file, plan: 'pro', language: 'es', baseCurrency: 'EUR' });
  await app.act(generateLife, LIFE, 1);
  const vault = new MemoryVault();
  await vault.sync(app);
  vault.batches.forEach((batch, index) => save(`batch-${index + 1}.bin`, batch));
  save('export.zip', await app.read(exportBytes));
  save('records.json.gz', gzipSync(JSON.stringify(await app.read(allRecords))));
  save('schema.json', `${JSON.stringify(schemaShape(), null, 2)}\n`);
  await app.store.close();
  save('life.db.gz', gzipSync(readFileSync(file)));
  rmSync(file);
}

void freeze();
