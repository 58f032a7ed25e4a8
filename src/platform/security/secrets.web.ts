import type * as native from './secrets';

/** A browser has no keychain. Its storage is private to the origin, as the database is. */
export const secrets: typeof native.secrets = {
  read: async (name) => localStorage.getItem(`secret.${name}`),
  write: async (name, value) => localStorage.setItem(`secret.${name}`, value),
  remove: async (name) => localStorage.removeItem(`secret.${name}`),
};
