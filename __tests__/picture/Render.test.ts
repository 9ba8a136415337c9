import fc from 'fast-check';

import { getRow } from '@picture/GrayImage';
import { encodePng } from '@picture/Png';
import { DEFAULT_RENDER_OPTIONS, renderChart } from '@picture/Render';
import { rotateImage } from '@picture/Rotation';
import { createThumbnail } from '@picture/Thumbnail';
import { runInSlices } from '@utils/TimeSlicing';

import {
  createLineBuffer,
  decodePng,
  drawPattern,
  serializePixels,
} from '../../test/Charts';
import { drawPicture } from '../../test/signal/Pictures';

function renderPicture(picture, options = {}) {
  return runInSlices(
    renderChart(createLineBuffer(picture), picture.length, {
      ...DEFAULT_RENDER_OPTIONS,
      ...options,
    }),
  );
}

const GRAY_RAMP = drawPicture(1, column => column);

test('shown pixel x of line n is raw pixel x + startColumn + n * slant / 1000', async () => {
  const picture = drawPattern(70);
  await fc.assert(
    fc.asyncProperty(
      fc.nat(1808),
      fc.integer({ min: -10000, max: 10000 }),
      fc.nat(1808),
      fc.nat(69),
      async (startColumn, slantTenths, column, lineIndex) => {
        const image = await renderPicture(picture, {
          startColumn,
          slantPerKLines: slantTenths / 10,
        });

        const shift =
          startColumn + Math.round((lineIndex * slantTenths) / 10000);
        expect(getRow(image, lineIndex)[column]).toBe(
          picture[lineIndex][(column + shift + 1809) % 1809],
        );
      },
    ),
  );
});

test('corrections apply on top of the automatic alignment', async () => {
  const picture = drawPattern(4);
  const alignment = [{ firstLine: 2, offsetPixels: 100, slantPerKLines: 0 }];

  const image = await renderPicture(picture, { alignment, startColumn: 5 });

  expect(getRow(image, 1)[0]).toBe(picture[1][5]);
  expect(getRow(image, 2)[0]).toBe(picture[2][105]);
});

test('B/W makes the threshold level and above white', async () => {
  const { pixels } = await renderPicture(GRAY_RAMP, {
    bwEnabled: true,
    bwThreshold: 200,
  });

  expect([pixels[0], pixels[199], pixels[200], pixels[255]]).toEqual([
    0, 0, 255, 255,
  ]);
});

test('inversion comes before the threshold', async () => {
  const { pixels } = await renderPicture(GRAY_RAMP, {
    inverted: true,
    bwEnabled: true,
    bwThreshold: 200,
  });

  expect([pixels[55], pixels[56]]).toEqual([255, 0]);
});

test.each([
  [90, 2, [4, 1, 5, 2, 6, 3]],
  [180, 3, [6, 5, 4, 3, 2, 1]],
  [270, 2, [3, 6, 2, 5, 1, 4]],
])('rotates clockwise by %d degrees', async (degrees, width, pixels) => {
  const image = {
    width: 3,
    height: 2,
    pixels: Uint8Array.of(1, 2, 3, 4, 5, 6),
  };

  const rotated = await runInSlices(rotateImage(image, degrees));

  expect(rotated).toMatchObject({ width, pixels: Uint8Array.from(pixels) });
});

test('a one-pixel line stays visible in the thumbnail', async () => {
  const image = await renderPicture(
    drawPicture(12, column => (column === 64 ? 0 : 255)),
  );

  const thumbnail = await runInSlices(createThumbnail(image));

  expect([...getRow(thumbnail, 1).subarray(9, 12)]).toEqual([255, 212, 255]);
});

test('a PNG of several chunks decodes to the same pixels', async () => {
  const image = await renderPicture(drawPattern(100));

  const parts = await runInSlices(encodePng(image));

  const decoded = decodePng(Buffer.concat(parts));
  expect(parts.length).toBeGreaterThan(4);
  expect([decoded.width, decoded.height]).toEqual([1809, 100]);
  expect(serializePixels([decoded.pixels])).toBe(
    serializePixels([image.pixels]),
  );
});
