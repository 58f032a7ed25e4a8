import type * as native from './own-server';

const KEY = 'own-server';

export const ownServer: typeof native.ownServer = {
  read: () => localStorage.getItem(KEY),
  write: (url) => (url ? localStorage.setItem(KEY, url) : localStorage.removeItem(KEY)),
};
