import { fromByteArray, toByteArray } from 'base64-js';
import RNFS from 'react-native-fs';

import type { FileStore } from '@appTypes/Device';

const CHART_DIRECTORY = `${RNFS.DocumentDirectoryPath}/charts`;

export function getChartFilePath(name: string): string {
  return `${CHART_DIRECTORY}/${name}`;
}

export const fileStore: FileStore = {
  async writeBytes(name, bytes, offset) {
    if (offset === 0) {
      await RNFS.mkdir(CHART_DIRECTORY);
    }
    await RNFS.write(
      getChartFilePath(name),
      fromByteArray(bytes),
      offset,
      'base64',
    );
  },
  async readBytes(name, offset, length) {
    return toByteArray(
      await RNFS.read(getChartFilePath(name), length, offset, 'base64'),
    );
  },
  async getFileSize(name) {
    const path = getChartFilePath(name);
    return (await RNFS.exists(path)) ? (await RNFS.stat(path)).size : 0;
  },
  async deleteFile(name) {
    const path = getChartFilePath(name);
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
  async listFiles() {
    await RNFS.mkdir(CHART_DIRECTORY);
    const items = await RNFS.readDir(CHART_DIRECTORY);
    return items.map(({ name, size, mtime }) => ({
      name,
      sizeBytes: size,
      modifiedAt: mtime ?? new Date(),
    }));
  },
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  getUri: name => `file://${getChartFilePath(name)}`,
};
