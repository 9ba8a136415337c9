import { blurPicture, drawIsobars } from '../../test/signal/Legibility';
import { measurePictureError } from '../../test/signal/PictureError';
import { receivePicture } from '../../test/signal/PictureReception';
import { drawPicture, drawSatellitePicture } from '../../test/signal/Pictures';
import {
  getMeanGrayLevel,
  RECEPTION_RATE_HZ,
} from '../../test/signal/Reception';
import type { Picture } from '../../test/signal/Segments';

const LINE_COUNT = 14;
/** Two seconds after the latest start or stop of a whistle below. */
const SETTLED_LINE_INDEX = 9;
const LEVEL_DBFS = -20;
const chart = blurPicture(drawIsobars(LINE_COUNT, 6));

function receiveWithWhistle(
  picture: Picture,
  {
    frequencyHz = 1780,
    relativeDb = -3,
    driftHzPerSecond = 0,
    startSeconds = 0,
    endSeconds = Infinity,
  },
) {
  const amplitude = 10 ** ((LEVEL_DBFS + relativeDb) / 20);
  return receivePicture(picture, {
    snrDb: 30,
    levelDbfs: LEVEL_DBFS,
    disturbAudio: samples =>
      samples.map((sample, index) => {
        const seconds = index / RECEPTION_RATE_HZ;
        const cycles =
          (frequencyHz + (driftHzPerSecond * seconds) / 2) * seconds;
        const isActive = seconds >= startSeconds && seconds < endSeconds;
        return isActive
          ? sample + amplitude * Math.sin(2 * Math.PI * cycles)
          : sample;
      }),
  });
}

it.each([
  ['is there from the start', {}],
  ['starts in mid-chart', { startSeconds: 2 }],
  ['drifts by 3 Hz a second', { driftHzPerSecond: 3 }],
  ['is stronger than the fax', { relativeDb: 8 }],
  ['is stronger than the fax and stops', { relativeDb: 8, endSeconds: 2.5 }],
  ['is 100 Hz from the white tone', { frequencyHz: 2200 }],
])('restores a chart from a whistle that %s', (_description, whistle) => {
  const { lines } = receiveWithWhistle(chart, whistle);

  expect(
    measurePictureError(
      lines.slice(SETTLED_LINE_INDEX),
      chart.slice(SETTLED_LINE_INDEX),
    ),
  ).toBeLessThan(0.02);
});

it('reports a whistle only while it lasts', () => {
  const { impairments, finalImpairments } = receiveWithWhistle(chart, {
    endSeconds: 4,
  });

  expect(impairments).toContain('whistle');
  expect(finalImpairments).not.toContain('whistle');
});

it('restores the grays of a satellite picture', () => {
  const satellite = drawSatellitePicture(LINE_COUNT);
  const { lines } = receiveWithWhistle(satellite, {});

  expect(
    measurePictureError(
      lines.slice(SETTLED_LINE_INDEX),
      satellite.slice(SETTLED_LINE_INDEX),
    ),
  ).toBeLessThan(0.02);
});

describe.each([0, 128, 255])('a flat gray level of %i', grayLevel => {
  const flat = drawPicture(LINE_COUNT, () => grayLevel);

  it('is not taken for a whistle', () => {
    expect(receivePicture(flat, { snrDb: 15 }).impairments).not.toContain(
      'whistle',
    );
  });

  it('is the tone that remains when a whistle joins it', () => {
    const { lines } = receiveWithWhistle(flat, { startSeconds: 2 });

    expect(
      Math.abs(getMeanGrayLevel(lines.slice(SETTLED_LINE_INDEX)) - grayLevel),
    ).toBeLessThan(5);
  });
});

it('keeps blank paper when a stronger whistle joins it', () => {
  const paper = drawPicture(LINE_COUNT, () => 255);
  const { lines } = receiveWithWhistle(paper, {
    startSeconds: 2,
    relativeDb: 8,
  });

  expect(getMeanGrayLevel(lines.slice(SETTLED_LINE_INDEX))).toBeGreaterThan(
    250,
  );
});
