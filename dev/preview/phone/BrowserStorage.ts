import { createStore, del, entries, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { KeyValueStore, SqlValue } from '@appTypes/Device';

import {
  MemoryFileStore,
  type MemoryFile,
} from '../../../test/device/MemoryFileStore';
import { SqlJsDatabase } from '../../../test/device/SqlJsDatabase';

const DATABASE_KEY = 'offing.sqlite';
const FLUSH_INTERVAL_MS = 1000;
const storedFiles = createStore('offing-files', 'files');

/** IndexedDB cannot append, so changed files are stored whole, in batches. */
class BrowserFileStore extends MemoryFileStore {
  private readonly changedNames = new Set<string>();
  private readonly objectUrls = new Map<string, string>();

  async writeBytes(name: string, bytes: Uint8Array, offset: number) {
    await super.writeBytes(name, bytes, offset);
    this.changedNames.add(name);
  }

  async deleteFile(name: string) {
    await super.deleteFile(name);
    await del(name, storedFiles);
  }

  getUri(name: string) {
    const url =
      this.objectUrls.get(name) ??
      URL.createObjectURL(
        new Blob([this.getBytes(name)], { type: 'image/png' }),
      );
    this.objectUrls.set(name, url);
    return url;
  }

  async flushFiles() {
    const changedFiles = [...this.files].filter(([name]) =>
      this.changedNames.has(name),
    );
    this.changedNames.clear();
    await Promise.all(
      changedFiles.map(([name, file]) =>
        set(name, { ...file, bytes: file.bytes.slice() }, storedFiles),
      ),
    );
  }
}

const keyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

/** Stand-ins whose contents survive a page reload. */
export async function openBrowserStorage() {
  const fileStore = new BrowserFileStore(
    new Map(await entries<string, MemoryFile>(storedFiles)),
  );
  setInterval(() => fileStore.flushFiles(), FLUSH_INTERVAL_MS);

  class BrowserDatabase extends SqlJsDatabase {
    async execute(sql: string, params?: SqlValue[]) {
      const rows = await super.execute(sql, params);
      if (!sql.startsWith('SELECT')) {
        // Files go first, as a record must not outlive the files it names.
        await fileStore.flushFiles();
        await set(DATABASE_KEY, this.connection.export());
      }
      return rows;
    }
  }

  const { Database } = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const database = new BrowserDatabase(new Database(await get(DATABASE_KEY)));
  return { database, fileStore, keyValueStore };
}
