import * as v from 'valibot';
import { expect, test } from 'vitest';

import { openNodeConnection } from '@/data/testing/node-connection';

import { Schema } from '../schema/schema';
import { flag, number, optional, table, text } from '../schema/table';
import { buildDerived } from './derived';
import { migrate } from './migrate';

const first = { title: text(v.string()) };
const second = { ...first, pinned: flag(), words: optional(number(v.number())) };
const indexes = { title: '(title)' };
const ONE = new Schema(1, [{ tables: { notes: table(first, { indexes }) } }]);
const upgrades = { 2: ({ title }) => ({ words: title.split(' ').length }) };
const TWO = new Schema(2, [
  { tables: { notes: table(second, { indexes, upgrades }), tags: table(first) } },
]);

async function prepared(schema, connection = openNodeConnection()) {
  await migrate(connection, schema);
  await buildDerived(connection, schema);
  return connection;
}

test('new columns and tables arrive as a new database has them, and rows take their steps', async () => {
  const old = await prepared(ONE);
  await old.exec(`insert into notes values ('a', 'updated', 'title', null, 'buy oat milk', 1, 2, null),
    ('gone', 'synced', '', null, '', 1, 2, 2)`);
  await prepared(TWO, old);

  const objects = 'select name, sql from sqlite_master order by name';
  expect(await old.query(objects, [])).toEqual(await (await prepared(TWO)).query(objects, []));
  expect(await old.query('select id, _status, pinned, words, updated_at from notes', [])).toEqual([
    { id: 'a', _status: 'updated', pinned: 0, words: 3, updated_at: 2 },
    { id: 'gone', _status: 'synced', pinned: 0, words: null, updated_at: 2 },
  ]);
});

test('a row from an export or a batch takes the same steps, and only once', () => {
  const row = { id: 'a', title: 'buy oat milk', createdAt: 1, updatedAt: 2 };
  expect(TWO.upgraded('notes', 1, row)).toMatchObject({ pinned: false, words: 3, updatedAt: 2 });
  expect(TWO.upgraded('notes', 2, row)).toMatchObject({ words: null });
});
