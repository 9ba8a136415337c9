import fc from 'fast-check';

import { getSharedFileName } from '@services/library/ChartFileNames';

import { decodePng, drawPattern, receiveChart } from '../../test/Charts';
import { launchServices } from '../../test/Launch';

const createdAt = new Date(2027, 0, 7, 9, 25).toISOString();

test('the shared PNG has the edits made just before', async () => {
  const app = await launchServices();
  const chart = await receiveChart(app, drawPattern(24));
  await app.library.editChart(chart, { rotationDegrees: 90, bwEnabled: true });

  await app.sharing.shareChart(chart.state);

  const [{ fileName }] = app.device.shareSheet.sharedFiles;
  const png = decodePng(app.device.fileStore.getBytes(fileName));
  expect([png.width, png.height]).toEqual([24, 1809]);
  expect(new Set(png.pixels)).toEqual(new Set([0, 255]));
});

test.each([
  ['Fax 2027-01-07 09:25', 'Fax-2027-01-07-0925.png'],
  ['48 h wind', '48-h-wind-2027-01-07-0925.png'],
  ['../Nordsee/Böen #2?', 'NordseeBöen-2-2027-01-07-0925.png'],
  ['///', '2027-01-07-0925.png'],
])('"%s" is shared as %s', (title, expectedName) => {
  expect(getSharedFileName({ title, createdAt })).toBe(expectedName);
});

test('any title gives one valid path component', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
      title => {
        const name = getSharedFileName({ title, createdAt });

        expect(name).toMatch(/^[^/\\.]+\.png$/);
        expect(Buffer.byteLength(name)).toBeLessThan(255);
      },
    ),
  );
});
