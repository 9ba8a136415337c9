import fc from 'fast-check';

import { createCabinEchoes } from '../../test/signal/Cabin';
import { dropSamples } from '../../test/signal/Disturbances';
import { measurePictureError } from '../../test/signal/PictureError';
import { drawLineChart } from '../../test/signal/Pictures';
import {
  RECEPTION_RATE_HZ,
  type ReceptionOptions,
  receiveSegments,
} from '../../test/signal/Reception';
import {
  createBroadcast,
  createPhasing,
  createPictureSegment,
  createStartTone,
  type PhasingKind,
} from '../../test/signal/Segments';

/** Two pixels of drift over 1200 lines. */
const MAX_ERROR_PPM = 0.9;
const shortPicture = createPictureSegment(drawLineChart(20));

function measureClockErrors(
  options: ReceptionOptions,
  phasing = createPhasing(),
): number[] {
  const { events } = receiveSegments(
    [createStartTone(), phasing, shortPicture],
    options,
  );
  return events.flatMap(event =>
    event.type === 'clockMeasured' ? [event.clockErrorPpm] : [],
  );
}

function expectMeasuredClock(
  clockErrorPpm: number,
  options: ReceptionOptions,
  phasing = createPhasing(),
) {
  const [measuredPpm] = measureClockErrors(
    { clockErrorPpm, ...options },
    phasing,
  );

  expect(Math.abs(measuredPpm - clockErrorPpm)).toBeLessThan(MAX_ERROR_PPM);
}

test('measures any clock error up to 300 ppm at 10 dB SNR', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -300, max: 300 }),
      fc.nat(),
      (clockErrorPpm, seed) =>
        expectMeasuredClock(clockErrorPpm, { snrDb: 10, seed }),
    ),
    {
      numRuns: 4,
      examples: [
        [-300, 1],
        [300, 2],
      ],
    },
  );
});

test.each<PhasingKind>(['blackPulse', 'halfAndHalf'])(
  'measures the clock from %s phasing',
  kind => {
    expectMeasuredClock(-140, { snrDb: 10 }, createPhasing(60, kind));
  },
);

test('measures the clock of a mistuned station with a wider shift', () => {
  expectMeasuredClock(34, { snrDb: 10, offsetHz: -250, deviationHz: 425 });
});

test('measures the clock through cabin echo', () => {
  expectMeasuredClock(120, { snrDb: 20, echoes: createCabinEchoes(2, 3) });
});

test('measures the clock across lost samples', () => {
  expectMeasuredClock(120, {
    snrDb: 20,
    disturbAudio: samples => dropSamples(samples, 20 * RECEPTION_RATE_HZ, 777),
  });
});

test('does not report a clock measured from a few lines', () => {
  expect(measureClockErrors({ snrDb: 5 }, createPhasing(8))).toEqual([]);
});

test('samples the raw lines at the measured rate', () => {
  const picture = drawLineChart(60);

  const { charts } = receiveSegments(createBroadcast(picture), {
    clockErrorPpm: -280,
  });

  expect(measurePictureError(charts[0].rawLines, picture)).toBeLessThan(0.06);
});
