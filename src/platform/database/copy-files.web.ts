import { deserializeDatabaseAsync } from 'expo-sqlite';

import type * as native from './copy-files';

// SQLite's own store in a browser has room for only six files.
const folder = (): Promise<Cache> => caches.open('database-copies');
const addressOf = (name: string): string => `/copies/${name}`;

export const listCopyFiles: typeof native.listCopyFiles = async () =>
  (await (await folder()).keys()).map(({ url }) => url.slice(url.lastIndexOf('/') + 1));

export const openCopyFile: typeof native.openCopyFile = async (name) => {
  const copy = await (await folder()).match(addressOf(name));
  if (!copy) {
    throw new Error(`There is no copy named ${name}`);
  }
  return deserializeDatabaseAsync(new Uint8Array(await copy.arrayBuffer()));
};

export const saveCopyFile: typeof native.saveCopyFile = async (name, database) => {
  const bytes = (await database.serializeAsync()) as Uint8Array<ArrayBuffer>;
  await (await folder()).put(addressOf(name), new Response(bytes));
};

export const removeCopyFile: typeof native.removeCopyFile = async (name) => {
  await (await folder()).delete(addressOf(name));
};
