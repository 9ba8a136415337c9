import { createCabinEchoes } from '../../test/signal/Cabin';
import { addStaticCrashes, addWhistle } from '../../test/signal/Disturbances';
import { drawLineChart } from '../../test/signal/Pictures';
import {
  getMeanGrayLevel,
  RECEPTION_RATE_HZ,
  type ReceptionOptions,
  receiveSegments,
} from '../../test/signal/Reception';
import {
  createBroadcast,
  createPhasing,
  createStartTone,
  type PhasingKind,
  type Picture,
} from '../../test/signal/Segments';

const sampleRateHz = RECEPTION_RATE_HZ;
const picture = drawLineChart(30);

/** A second path, 0.6 ms late, swings between cancelling black and cancelling white. */
function addSelectiveFading(samples: Float32Array): Float32Array {
  const periodSampleCount = 7 * sampleRateHz;
  return samples.map(
    (sample, index) =>
      sample +
      Math.sin((2 * Math.PI * index) / periodSampleCount) *
        (samples[index - 7] ?? 0),
  );
}

/** The picture's black margin covers 30 pixels at both ends of each line. */
function measureMarginLevel(lines: Picture): number {
  return Math.max(
    getMeanGrayLevel(lines.map(line => line.subarray(22, 27))),
    getMeanGrayLevel(lines.map(line => line.subarray(-27, -22))),
  );
}

describe.each<PhasingKind>(['whitePulse', 'blackPulse'])(
  'with %s phasing',
  kind => {
    test.each<[string, ReceptionOptions]>([
      ['at 0 dB SNR', { snrDb: 0 }],
      ['through cabin echo', { echoes: createCabinEchoes(2, 3) }],
      ['through selective fading', { disturbAudio: addSelectiveFading }],
      [
        'through a whistle',
        {
          disturbAudio: samples =>
            addWhistle(samples, {
              sampleRateHz,
              frequencyHz: 1850,
              levelDbfs: -23,
            }),
        },
      ],
      [
        'through static',
        {
          disturbAudio: samples =>
            addStaticCrashes(samples, { sampleRateHz, crashesPerSecond: 6 }),
        },
      ],
    ])('a chart is whole and aligned %s', (_name, options) => {
      const { charts } = receiveSegments(
        createBroadcast(picture, createPhasing(40, kind)),
        { snrDb: 25, ...options },
      );

      expect(charts).toMatchObject([{ endReason: 'stopTone' }]);
      expect(
        Math.abs(charts[0].lines.length - picture.length),
      ).toBeLessThanOrEqual(2);
      expect(measureMarginLevel(charts[0].lines)).toBeLessThan(128);
    });
  },
);

test('a start tone with phase flutter starts a chart once phasing follows', () => {
  const startTone = createStartTone();
  const flutteringTone = {
    ...startTone,
    getBrightness: (seconds: number) =>
      startTone.getBrightness(1 + seconds + 0.0003 * Math.sin(30 * seconds)),
  };
  const [deadAir, , ...rest] = createBroadcast(picture, createPhasing(16));

  const { charts } = receiveSegments([deadAir, flutteringTone, ...rest], {
    snrDb: 25,
  });

  expect(charts).toMatchObject([{ needsAlignment: false }]);
});
