import { AFTER_FIRST_UNLOCK, getItem, setItem } from 'expo-secure-store';

const KEY = 'own-server';
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** The server that the user chose. It belongs to the device: no restore, sync or erasing moves it. */
export const ownServer = {
  read: (): string | null => getItem(KEY, OPTIONS) || null,
  write: (url: string | null): void => setItem(KEY, url ?? '', OPTIONS),
};
