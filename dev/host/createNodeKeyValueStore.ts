import fs from 'node:fs';
import path from 'node:path';
import type { KeyValueStore } from '../../src/services/interfaces/KeyValueStore';

/** Stores each value in a file named by its key. */
export function createNodeKeyValueStore(directory: string): KeyValueStore {
  fs.mkdirSync(directory, { recursive: true });
  const getPath = (key: string) => path.join(directory, encodeURIComponent(key));
  return {
    getItem: async key =>
      fs.existsSync(getPath(key)) ? fs.readFileSync(getPath(key), 'utf8') : null,
    setItem: async (key, value) => fs.writeFileSync(getPath(key), value),
    removeItem: async key => fs.rmSync(getPath(key), { force: true }),
  };
}
