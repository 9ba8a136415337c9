import { computeMean } from '@utils/Statistics';

import {
  blurPicture,
  DIGITS,
  drawDigits,
  drawIsobars,
  measureGrayBias,
  measureGrayLevel,
  readDigits,
} from '../../test/signal/Legibility';
import { measurePictureError } from '../../test/signal/PictureError';
import { receivePicture } from '../../test/signal/PictureReception';
import {
  drawLineChart,
  drawPicture,
  drawSatellitePicture,
} from '../../test/signal/Pictures';
import {
  RECEPTION_RATE_HZ,
  type ReceptionOptions,
} from '../../test/signal/Reception';

/** The detector gathers its evidence on these first lines. */
const SETTLING_LINE_COUNT = 2;
const chart = blurPicture(drawLineChart(14));

function measureChartError(options: ReceptionOptions): number {
  const { lines } = receivePicture(chart, options);
  return measurePictureError(
    lines.slice(SETTLING_LINE_COUNT),
    chart.slice(SETTLING_LINE_COUNT),
  );
}

describe('on a noisy line chart', () => {
  it.each([
    [10, 0.025],
    [4, 0.06],
    [0, 0.2],
  ])('at %i dB SNR keeps the error under %f', (snrDb, maxError) => {
    expect(measureChartError({ snrDb })).toBeLessThan(maxError);
  });

  it.each([375, 425])('follows a deviation of %i Hz', deviationHz => {
    expect(measureChartError({ snrDb: 4, deviationHz })).toBeLessThan(0.08);
  });

  it('gives the same error at -60 and -3 dBFS', () => {
    expect(measureChartError({ snrDb: 4, levelDbfs: -60 })).toBeCloseTo(
      measureChartError({ snrDb: 4, levelDbfs: -3 }),
      3,
    );
  });

  // A width of 4.5 pixels turns the phase a full circle and leaves no lasting step.
  it.each([
    [1, 195],
    [2, 110],
    [4, 60],
    [5, 60],
  ])(
    'keeps an isobar %i pixels wide darker than %i',
    (widthPixels, maxGrayLevel) => {
      const isobars = drawIsobars(12, widthPixels);
      const { lines } = receivePicture(isobars, { snrDb: 4 });

      expect(measureGrayLevel(lines, isobars, 0)).toBeLessThan(maxGrayLevel);
    },
  );

  it('keeps a horizontal isobar one line thick', () => {
    const isobar = drawPicture(10, (column, lineIndex) =>
      lineIndex === 6 && column % 100 < 20 ? 0 : 255,
    );
    const { lines } = receivePicture(isobar, { snrDb: 4 });

    expect(measureGrayLevel(lines, isobar, 0)).toBeLessThan(40);
  });

  it('keeps a faint line visible against the paper', () => {
    const isobars = drawIsobars(12, 1, 128);
    const { lines } = receivePicture(isobars, { snrDb: 18 });

    const contrast =
      measureGrayLevel(lines, isobars, 255) -
      measureGrayLevel(lines, isobars, 128);
    expect(contrast).toBeGreaterThan(25);
  });

  it.each([18, 4])('changes no digit at %i dB SNR', snrDb => {
    const { lines } = receivePicture(
      [...chart.slice(0, 3), ...drawDigits(), chart[0]],
      { snrDb },
    );

    expect(readDigits(lines.slice(3))).toBe(DIGITS);
  });

  it('recovers from a second of digital silence', () => {
    const { lines } = receivePicture(chart, {
      snrDb: 4,
      disturbAudio: samples =>
        samples.fill(0, RECEPTION_RATE_HZ, 2 * RECEPTION_RATE_HZ),
    });

    expect(measurePictureError(lines.slice(7), chart.slice(7))).toBeLessThan(
      0.06,
    );
  });

  it('does not dither a gray area', () => {
    const shaded = drawPicture(10, column =>
      column >= 500 && column < 660 ? 190 : 255,
    );
    const { lines } = receivePicture(shaded, { snrDb: 21 });

    const errors = lines.flatMap(line =>
      [...line.subarray(520, 640)].map(pixel => Math.abs(pixel - 190)),
    );
    expect(computeMean(errors)).toBeLessThan(13);
  });
});

describe('engagement', () => {
  it('reports noise on a noisy line chart', () => {
    expect(receivePicture(chart, { snrDb: 10 }).impairments).toEqual(['noise']);
  });

  it('leaves a good signal to the discriminator', () => {
    expect(receivePicture(chart, { snrDb: 30 }).impairments).toEqual([]);
  });

  it.each([18, 6, 0])(
    'leaves a satellite picture at %i dB SNR to the discriminator',
    snrDb => {
      expect(
        receivePicture(drawSatellitePicture(14), { snrDb }).impairments,
      ).toEqual([]);
    },
  );
});

describe('on a noisy satellite picture under a text header', () => {
  const header = drawDigits();
  const satellite = drawSatellitePicture(8);
  const { lines, impairments, finalImpairments } = receivePicture(
    [...header, ...satellite],
    { snrDb: 12 },
  );

  it('engages on the header and releases on the picture', () => {
    expect([impairments, finalImpairments]).toEqual([['noise'], []]);
  });

  it('keeps the grays from the first line', () => {
    const firstLines = lines.slice(header.length, header.length + 3);

    expect(measureGrayBias(firstLines, satellite)).toBeLessThan(16);
  });
});
