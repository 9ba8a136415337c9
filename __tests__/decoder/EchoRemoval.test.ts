import { LINE_SECONDS } from '@utils/FaxFormat';
import { computeMean } from '@utils/Statistics';

import { createCabinEchoes } from '../../test/signal/Cabin';
import { decodeAudio } from '../../test/signal/DecodeAudio';
import { dropSamples } from '../../test/signal/Disturbances';
import { equalizeAudio } from '../../test/signal/EqualizeAudio';
import { measurePictureError } from '../../test/signal/PictureError';
import {
  drawLineChart,
  drawPicture,
  drawSatellitePicture,
} from '../../test/signal/Pictures';
import { createPictureSegment, type Picture } from '../../test/signal/Segments';
import { type Channel, synthesizeAudio } from '../../test/signal/Transmitter';

/** High enough that the transmitter barely rounds the pixel edges. */
const sampleRateHz = 22050;
const LINE_SAMPLE_COUNT = LINE_SECONDS * sampleRateHz;
/** The lines that the equalizer may take to learn a cabin. */
const LEARNING_LINE_COUNT = 16;
/** Without the equalizer, these cabins give errors above 0.15. */
const MAX_ERROR = 0.05;
const CABLE = { echoes: [], snrDb: Infinity };

const chart = drawLineChart(48);

function transmitPicture(picture: Picture, channel: Partial<Channel> = {}) {
  return synthesizeAudio([createPictureSegment(picture)], {
    sampleRateHz,
    snrDb: 28,
    echoes: createCabinEchoes(3),
    ...channel,
  });
}

function receivePicture(picture: Picture, channel: Partial<Channel> = {}) {
  return equalizeAudio(transmitPicture(picture, channel), sampleRateHz);
}

function measureErrorFrom(
  startLineIndex: number,
  actual: Picture,
  expected: Picture,
): number {
  return measurePictureError(
    actual.slice(startLineIndex),
    expected.slice(startLineIndex),
  );
}

describe('echo removal', () => {
  const expected = receivePicture(chart, CABLE).plain;

  it.each([1, 2, 3])('removes 85%% of the error in cabin %i', seed => {
    const { plain, equalized } = receivePicture(chart, {
      echoes: createCabinEchoes(3, seed),
    });

    expect(
      measureErrorFrom(LEARNING_LINE_COUNT, equalized, expected),
    ).toBeLessThan(0.15 * measurePictureError(plain, expected));
  });

  it.each([-60, -3])('works at an input level of %i dBFS', levelDbfs => {
    const { equalized } = receivePicture(chart, { levelDbfs });

    expect(
      measureErrorFrom(LEARNING_LINE_COUNT, equalized, expected),
    ).toBeLessThan(MAX_ERROR);
  });

  it('reports the echo that it removes', () => {
    expect(receivePicture(chart).isEngagedAtEnd).toBe(true);
  });

  it('works in manual mode, without phasing', () => {
    const [throughCabin, throughCable] = [{}, CABLE].map(
      channel =>
        decodeAudio(transmitPicture(chart, channel), {
          inputRateHz: sampleRateHz,
          mode: 'manual',
        }).charts[0].lines,
    );

    expect(
      measureErrorFrom(LEARNING_LINE_COUNT, throughCabin, throughCable),
    ).toBeLessThan(MAX_ERROR);
  });

  it('recovers after the phone is moved', () => {
    const moveLineIndex = 16;
    const moveSampleIndex = moveLineIndex * LINE_SAMPLE_COUNT;
    const samples = transmitPicture(chart, { echoes: createCabinEchoes(3, 2) });
    samples.set(
      transmitPicture(chart).subarray(moveSampleIndex),
      moveSampleIndex,
    );

    const { equalized } = equalizeAudio(samples, sampleRateHz);

    expect(
      measureErrorFrom(
        moveLineIndex + LEARNING_LINE_COUNT,
        equalized,
        expected,
      ),
    ).toBeLessThan(MAX_ERROR);
  });

  it('keeps its estimate across dropped samples', () => {
    const samples = dropSamples(
      transmitPicture(chart),
      30 * LINE_SAMPLE_COUNT,
      2 * LINE_SAMPLE_COUNT,
    );

    const { equalized } = equalizeAudio(samples, sampleRateHz);

    expect(
      measurePictureError(equalized.slice(31, 35), expected.slice(33)),
    ).toBeLessThan(MAX_ERROR);
  });

  it('keeps its estimate across 30 s of blank paper', () => {
    const blankPaper = drawPicture(60, () => 255);
    const picture = [
      ...chart.slice(0, 20),
      ...blankPaper,
      ...chart.slice(0, 6),
    ];

    const { equalized } = receivePicture(picture);

    expect(
      measureErrorFrom(81, equalized, receivePicture(picture, CABLE).plain),
    ).toBeLessThan(MAX_ERROR);
  });
});

describe('picture content after echo removal', () => {
  const TOP_LINE_INDEX = 30;
  const LEFT_COLUMN = 700;

  /** Sends `rows` of gray levels within a chart and returns them as received. */
  function receiveInset(rows: number[][]): number[][] {
    const picture = chart.map(line => line.slice());
    rows.forEach((row, rowIndex) =>
      picture[TOP_LINE_INDEX + rowIndex].set(row, LEFT_COLUMN),
    );
    const { equalized } = receivePicture(picture);
    return rows.map((row, rowIndex) =>
      row.map(
        (_pixel, column) =>
          equalized[TOP_LINE_INDEX + rowIndex][LEFT_COLUMN + column],
      ),
    );
  }

  it('keeps an isobar that is one pixel wide', () => {
    const isobarColumns = [3, 4, 5, 6, 7, 8];
    const rows = isobarColumns.map(isobarColumn =>
      Array.from({ length: 12 }, (_pixel, column) =>
        column === isobarColumn ? 0 : 255,
      ),
    );

    const isobarPixels = receiveInset(rows).map(
      (row, rowIndex) => row[isobarColumns[rowIndex]],
    );

    expect(Math.max(...isobarPixels)).toBeLessThan(128);
  });

  it('keeps each stroke of the similar digits 3, 6, 8 and 9', () => {
    const digits = [
      '.###.###.###.###.',
      '...#.#...#.#.#.#.',
      '.###.###.###.###.',
      '...#.#.#.#.#...#.',
      '.###.###.###.###.',
    ];
    const rows = digits.map(row =>
      [...row].flatMap(cell => (cell === '#' ? [0, 0, 0] : [255, 255, 255])),
    );

    const received = receiveInset(rows).map(row =>
      row
        .filter((_pixel, column) => column % 3 === 1)
        .map(pixel => (pixel < 128 ? '#' : '.'))
        .join(''),
    );

    expect(received).toEqual(digits);
  });

  it.each([30, 15])(
    'keeps the grays of a satellite picture at %i dB SNR',
    snrDb => {
      const picture = drawSatellitePicture(48);
      const { equalized } = receivePicture(picture, { snrDb });

      const grayErrors = [70, 100, 130, 160, 190].map(grayLevel => {
        const pixels = equalized.flatMap((line, lineIndex) =>
          [...line].filter(
            (_pixel, column) => picture[lineIndex][column] === grayLevel,
          ),
        );
        return Math.abs(computeMean(pixels) - grayLevel);
      });

      expect(Math.max(...grayErrors)).toBeLessThan(8);
    },
  );
});
