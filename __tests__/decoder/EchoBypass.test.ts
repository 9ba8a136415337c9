import { createBasebandBlock } from '@decoder/Baseband';
import { applyCrossfade } from '@decoder/echo/Crossfade';
import { WHITE_HZ } from '@utils/FaxFormat';

import { createCabinEchoes } from '../../test/signal/Cabin';
import { equalizeAudio } from '../../test/signal/EqualizeAudio';
import {
  drawLineChart,
  drawSatellitePicture,
} from '../../test/signal/Pictures';
import {
  createDeadAir,
  createPhasing,
  createPictureSegment,
  createStartTone,
  createSteadyTone,
  createStopTone,
} from '../../test/signal/Segments';
import { synthesizeAudio } from '../../test/signal/Transmitter';

const sampleRateHz = 11025;
const chart = createPictureSegment(drawLineChart(30));
const satellitePicture = createPictureSegment(drawSatellitePicture(30));

describe('echo equalizer bypass', () => {
  it.each([
    ['a clean chart', chart, Infinity],
    ['a chart at 10 dB SNR', chart, 10],
    ['a chart at 0 dB SNR', chart, 0],
    ['a satellite picture at 10 dB SNR', satellitePicture, 10],
    ['blank paper at 10 dB SNR', createSteadyTone(WHITE_HZ, 15), 10],
    ['noise', createDeadAir(15), 10],
    ['digital silence', createDeadAir(5), Infinity],
  ])('leaves %s unchanged', (_name, segment, snrDb) => {
    const samples = synthesizeAudio([segment], { sampleRateHz, snrDb });

    const { plain, equalized } = equalizeAudio(samples, sampleRateHz);

    expect(equalized).toEqual(plain);
  });

  it('leaves a chart with flat fading unchanged', () => {
    const samples = synthesizeAudio([chart], { sampleRateHz, snrDb: 20 }).map(
      (sample, index) =>
        sample * (1 + 0.8 * Math.sin((4 * index) / sampleRateHz)),
    );

    const { plain, equalized } = equalizeAudio(samples, sampleRateHz);

    expect(equalized).toEqual(plain);
  });

  it.each([
    ['startTone', createStartTone()],
    ['phasing', createPhasing(20)],
    ['stopTone', createStopTone()],
  ] as const)('does not learn a cabin from %s', (signal, segment) => {
    const samples = synthesizeAudio([segment], {
      sampleRateHz,
      echoes: createCabinEchoes(2),
    });

    const { plain, equalized } = equalizeAudio(samples, sampleRateHz, signal);

    expect(equalized).toEqual(plain);
  });

  it('disengages within 3 s after the echo ends', () => {
    const samples = synthesizeAudio([chart], { sampleRateHz });
    const echoed = synthesizeAudio([chart], {
      sampleRateHz,
      echoes: createCabinEchoes(3),
    });
    samples.set(echoed.subarray(0, samples.length - 3 * sampleRateHz));

    expect(equalizeAudio(samples, sampleRateHz).isEngagedAtEnd).toBe(false);
  });
});

describe('applyCrossfade', () => {
  it('turns evenly between carriers of opposite phase', () => {
    const from = createBasebandBlock(4);
    const to = createBasebandBlock(4);
    from.real.fill(1);
    to.real.fill(-1);

    applyCrossfade(from, to);

    const degrees = Array.from(to.real, (real, index) =>
      Math.round(
        (180 / Math.PI) * Math.abs(Math.atan2(to.imaginary[index], real)),
      ),
    );
    expect(degrees).toEqual([0, 45, 90, 135]);
  });
});
