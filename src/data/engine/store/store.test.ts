import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { updateSettings } from '@/data/areas/settings/actions';
import { awardXp } from '@/data/areas/xp/events';
import { xpLevel } from '@/data/areas/xp/totals';
import { openNodeConnection } from '@/data/testing/node-connection';
import { openTestApp } from '@/data/testing/test-app';

import { UnknownSchemaError } from '../database/migrate';

const project = (name) => ({ name, color: 'blue', position: 0 });
const addProject = async (change, name) => change.insert('projects', project(name));
const projectNames = async (db) =>
  (await db.rows('projects', { orderBy: 'name' })).map(({ name }) => name);
const temporaryFile = () => join(mkdtempSync(join(tmpdir(), 'store-')), 'life.db');

test('a confirmed save is in the file without the app closing it', async () => {
  const file = temporaryFile();
  await (await openTestApp({ file })).act(addProject, ' Work ');
  expect(await (await openTestApp({ file })).read(projectNames)).toEqual(['Work']);
});

test('a write that fails midway leaves neither the record nor its XP', async () => {
  const app = await openTestApp();
  const { id } = await app.act(addProject, 'Work');
  await app.connection.exec(
    "create trigger full before insert on xp_events begin select raise(abort, 'disk full'); end",
  );
  const refusal = await app.refused(async (change) => {
    await change.update('projects', id, { name: 'Lost' });
    await change.flush();
    await awardXp(change, 'task', 'one', 5);
  });
  expect(refusal.kind).toBe('failed');
  await app.act((change) => change.update('projects', id, { color: 'red' }));
  expect(await app.read(projectNames)).toEqual(['Work']);
  expect((await app.read(xpLevel)).total).toBe(0);
});

test('bad values are refused at their fields', async () => {
  const app = await openTestApp();
  expect(await app.refused(addProject, '  ')).toEqual({
    kind: 'invalid',
    problems: { name: { code: 'required' } },
  });
  expect(await app.refused(addProject, 'x'.repeat(61))).toMatchObject({
    problems: { name: { code: 'tooLong', params: { max: 60 } } },
  });
});

test('undo takes back its own columns and keeps a later edit', async () => {
  const app = await openTestApp();
  const { id } = await app.act(addProject, 'Work');
  const edit = await app.store.run((change) => change.update('projects', id, { name: 'Job' }));
  await app.act((change) => change.update('projects', id, { color: 'teal' }));
  await edit.undo();
  expect(await app.read((db) => db.get('projects', id))).toMatchObject({
    name: 'Work',
    color: 'teal',
  });
});

test('undo revives a deleted row and removes a new one with its XP', async () => {
  const app = await openTestApp();
  const { id } = await app.act(addProject, 'Work');
  const outcome = await app.store.run(async (change) => {
    await change.remove('projects', id);
    await addProject(change, 'Home');
    await awardXp(change, 'task', 'one', 5);
  });
  expect(outcome.xp).toBe(5);
  expect((await outcome.undo()).xp).toBe(-5);
  expect(await app.read(projectNames)).toEqual(['Work']);
});

test('a read never sees half of a write', async () => {
  const app = await openTestApp();
  const write = app.store.run(async (change) => {
    await addProject(change, 'Half');
    await change.flush();
    await new Promise(setImmediate);
    throw new Error('interrupted');
  });
  expect(await app.read(projectNames)).toEqual([]);
  expect((await write).ok).toBe(false);
});

test('listeners hear which tables were written, and when the settings change', async () => {
  const app = await openTestApp();
  const events = [];
  app.store.subscribe(({ writes, contextChanged }) =>
    events.push([[...writes.keys()], contextChanged]),
  );
  await app.act(addProject, 'Work');
  await app.act(updateSettings, { language: 'es' });
  expect(events).toEqual([
    [['projects'], false],
    [['settings'], true],
  ]);
  expect(app.store.context.settings.language).toBe('es');
});

test('a database from a newer version is refused and left whole', async () => {
  const file = temporaryFile();
  const app = await openTestApp({ file });
  await app.act(addProject, 'Work');
  await app.connection.exec('pragma user_version = 999');
  await expect(openTestApp({ file })).rejects.toBeInstanceOf(UnknownSchemaError);
  expect(await openNodeConnection(file).query('select name from projects', [])).toEqual([
    { name: 'Work' },
  ]);
});
