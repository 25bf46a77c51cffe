import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import type { DatabaseFile } from './SqlJsDriver';

const DATABASE_KEY = 'database';

export const browserKeyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** Stores one byte per character. */
export const browserDatabaseFile: DatabaseFile = {
  read() {
    const content = localStorage.getItem(DATABASE_KEY);
    return content === null
      ? null
      : Uint8Array.from(content, character => character.charCodeAt(0));
  },
  write(content) {
    localStorage.setItem(
      DATABASE_KEY,
      Array.from(content, byte => String.fromCharCode(byte)).join(''),
    );
  },
};
