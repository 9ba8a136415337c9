import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { fileStore } from '@device/FileStore';

const NAME = 'chart.raw';
const BYTES = Uint8Array.of(0, 127, 128, 200, 255);

test('reads a range of binary data', async () => {
  await fileStore.writeBytes(NAME, BYTES, 0);

  expect(await fileStore.readBytes(NAME, 1, 3)).toEqual(
    Uint8Array.of(127, 128, 200),
  );
});

test('a write at an offset overwrites and extends the file', async () => {
  await fileStore.writeBytes(NAME, BYTES, 0);

  await fileStore.writeBytes(NAME, Uint8Array.of(1, 2), 4);

  expect(await fileStore.readBytes(NAME, 0, 6)).toEqual(
    Uint8Array.of(0, 127, 128, 200, 1, 2),
  );
});

test('writes only the bytes of a subarray', async () => {
  await fileStore.writeBytes(NAME, BYTES.subarray(1, 3), 0);

  expect(await fileStore.getFileSize(NAME)).toBe(2);
});

test('a missing file has size 0', async () => {
  expect(await fileStore.getFileSize(NAME)).toBe(0);
});

test('deletes a file', async () => {
  await fileStore.writeBytes(NAME, BYTES, 0);

  await fileStore.deleteFile(NAME);

  expect(await fileStore.listFiles()).toEqual([]);
});

test('deleting a missing file resolves', async () => {
  await expect(fileStore.deleteFile(NAME)).resolves.toBeUndefined();
});

test('lists no files on a fresh install', async () => {
  expect(await fileStore.listFiles()).toEqual([]);
});

test('lists the name, size and modification time of each file', async () => {
  await fileStore.writeBytes(NAME, BYTES, 0);

  expect(await fileStore.listFiles()).toEqual([
    { name: NAME, sizeBytes: 5, modifiedAt: expect.any(Date) },
  ]);
});

test('reports the free space of the volume', async () => {
  expect(await fileStore.getFreeBytes()).toBe(8e9);
});

test('getUri returns the file URL', async () => {
  await fileStore.writeBytes(NAME, BYTES, 0);

  const contents = readFileSync(fileURLToPath(fileStore.getUri(NAME)));

  expect(Uint8Array.from(contents)).toEqual(BYTES);
});
