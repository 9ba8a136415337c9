import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import { fileStore } from '@device/FileStore';
import { shareSheet } from '@device/ShareSheet';

const BYTES = Uint8Array.of(137, 80, 78, 71);

/** Returns the path that the receiving app is given. */
async function shareChartAs(sharedName: string): Promise<string> {
  await shareSheet.sharePng('chart.png', sharedName);
  return fileURLToPath(jest.mocked(Share.open).mock.lastCall![0].url!);
}

beforeEach(() => fileStore.writeBytes('chart.png', BYTES, 0));

test('shares a copy of the file', async () => {
  const sharedPath = await shareChartAs('Analysis.png');

  expect(Uint8Array.from(readFileSync(sharedPath))).toEqual(BYTES);
});

test('passes a percent-encoded URL inside the cache directory', async () => {
  await shareChartAs('Météo.png');

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: `file://${RNFS.CachesDirectoryPath}/share/M%C3%A9t%C3%A9o.png`,
      type: 'image/png',
    }),
  );
});

test('resolves when the user cancels', async () => {
  await expect(
    shareSheet.sharePng('chart.png', 'Analysis.png'),
  ).resolves.toBeUndefined();
});

test('shares under the same name twice', async () => {
  await shareChartAs('Analysis.png');

  expect(existsSync(await shareChartAs('Analysis.png'))).toBe(true);
});

test('deletes the previous copy', async () => {
  const previousPath = await shareChartAs('Analysis.png');

  await shareChartAs('Forecast.png');

  expect(existsSync(previousPath)).toBe(false);
});
