import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { ShareSheet } from '@appTypes/Device';

import { getChartFilePath } from './FileStore';

/** The library's Android file provider covers the cache, not documents. */
const SHARE_DIRECTORY = `${RNFS.CachesDirectoryPath}/share`;

export const shareSheet: ShareSheet = {
  async sharePng(fileName, sharedName) {
    // The receiving app reads the copy later, so it is kept until the next share.
    if (await RNFS.exists(SHARE_DIRECTORY)) {
      await RNFS.unlink(SHARE_DIRECTORY);
    }
    await RNFS.mkdir(SHARE_DIRECTORY);
    await RNFS.copyFile(
      getChartFilePath(fileName),
      `${SHARE_DIRECTORY}/${sharedName}`,
    );
    await Share.open({
      url: `file://${SHARE_DIRECTORY}/${encodeURIComponent(sharedName)}`,
      type: 'image/png',
      failOnCancel: false,
    });
  },
};
