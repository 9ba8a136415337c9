import { PIXEL_RATE_HZ } from '@utils/FaxFormat';

import { mixSignals } from '../../test/signal/Disturbances';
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
import { drawSatellitePicture } from '../../test/signal/Pictures';
import { RECEPTION_RATE_HZ } from '../../test/signal/Reception';
import {
  createDeadAir,
  createPictureSegment,
  type Picture,
} from '../../test/signal/Segments';
import { synthesizeAudio } from '../../test/signal/Transmitter';

/** The stage engages on these lines, which precede each picture under test. */
const leadIn = drawIsobars(24, 6);
const chart = blurPicture(drawIsobars(16, 6));

/**
 * Adds a delayed path of two Doppler components. Their beat takes it from zero
 * to 1.3 times the direct path, so the stronger path changes every second or two.
 */
function receiveOverTwoPaths(
  picture: Picture,
  { delayPixels = 4, secondPathLineCount = Infinity } = {},
) {
  const transmitted = [...leadIn, ...picture, leadIn[0]];
  const delayed = [
    createDeadAir(delayPixels / PIXEL_RATE_HZ),
    createPictureSegment(transmitted.slice(0, secondPathLineCount)),
  ];
  const components = [-0.1, 0.17].map(offsetHz =>
    synthesizeAudio(delayed, {
      sampleRateHz: RECEPTION_RATE_HZ,
      levelDbfs: -23.7,
      offsetHz,
    }),
  );
  const reception = receivePicture(transmitted, {
    snrDb: 20,
    levelDbfs: -20,
    disturbAudio: samples => components.reduce(mixSignals, samples),
  });
  // The stage may keep the timing of either path, but only of one.
  const direct = reception.lines.slice(leadIn.length);
  const advanced = direct.map(line => line.slice().copyWithin(0, delayPixels));
  const isDirect =
    measurePictureError(direct, picture) <
    measurePictureError(advanced, picture);
  return { ...reception, lines: isDirect ? direct : advanced };
}

it.each([4, 11])(
  'restores a chart from two paths %i pixels apart',
  delayPixels => {
    const { lines } = receiveOverTwoPaths(chart, { delayPixels });

    expect(measurePictureError(lines, chart)).toBeLessThan(0.12);
  },
);

it('keeps a thin isobar dark and in its column', () => {
  const isobars = drawIsobars(16, 2);
  const { lines } = receiveOverTwoPaths(isobars);

  expect(measureGrayLevel(lines, isobars, 0)).toBeLessThan(100);
});

it('changes no digit', () => {
  expect(readDigits(receiveOverTwoPaths(drawDigits()).lines)).toBe(DIGITS);
});

it('keeps the grays of a satellite picture', () => {
  const satellite = drawSatellitePicture(12);

  expect(
    measureGrayBias(receiveOverTwoPaths(satellite).lines, satellite),
  ).toBeLessThan(8);
});

it('reports fading only while the second path lasts', () => {
  const { impairments, finalImpairments } = receiveOverTwoPaths(chart, {
    secondPathLineCount: leadIn.length,
  });

  expect(impairments).toContain('fading');
  expect(finalImpairments).not.toContain('fading');
});

it.each([20, 4])('stays out of a single path at %i dB SNR', snrDb => {
  expect(receivePicture(leadIn, { snrDb }).impairments).not.toContain('fading');
});
