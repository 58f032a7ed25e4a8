import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { onTestFinished } from 'vitest';

/** The path of a copy of a gzipped database, which lasts as long as the test. */
export function unpackedDatabase(...path: string[]): string {
  const folder = mkdtempSync(join(tmpdir(), 'unpacked-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'life.db');
  writeFileSync(file, gunzipSync(readFileSync(join(...path))));
  return file;
}
