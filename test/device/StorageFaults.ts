import type { FakeDevice } from './FakeDevice';

/** `fail` rejects one operation; `kill` also rejects all that follow it. */
export type FaultKind = 'fail' | 'kill';

/** Returns views of a device's storage in which one chosen write goes wrong. */
export function injectStorageFault(
  { database, fileStore }: FakeDevice,
  kind: FaultKind,
) {
  let remainingWriteCount = Infinity;

  function shouldFail(): boolean {
    remainingWriteCount--;
    return kind === 'kill'
      ? remainingWriteCount < 0
      : remainingWriteCount === -1;
  }

  const faultyDatabase: typeof database = Object.create(database);
  faultyDatabase.execute = async (sql, params) => {
    if (!sql.startsWith('SELECT') && shouldFail()) {
      throw new Error('Injected database fault');
    }
    return database.execute(sql, params);
  };

  const faultyFileStore: typeof fileStore = Object.create(fileStore);
  faultyFileStore.deleteFile = async name => {
    if (shouldFail()) {
      throw new Error('Injected delete fault');
    }
    return fileStore.deleteFile(name);
  };
  faultyFileStore.writeBytes = async (name, bytes, offset) => {
    if (!shouldFail()) {
      return fileStore.writeBytes(name, bytes, offset);
    }
    if (remainingWriteCount === -1) {
      await fileStore.writeBytes(
        name,
        bytes.subarray(0, bytes.length / 2),
        offset,
      );
    }
    throw new Error('Injected write fault');
  };

  return {
    storage: { database: faultyDatabase, fileStore: faultyFileStore },
    failAfter(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    hasFailed: () => remainingWriteCount < 0,
  };
}
