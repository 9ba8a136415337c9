import { measureEnvelope } from '@decoder/Envelope';
import { createFrontEnd } from '@decoder/FrontEnd';
import { convertPowerToDb } from '@spectrum/Decibels';

import { createSteadyTone } from '../../test/signal/Segments';
import { synthesizeAudio } from '../../test/signal/Transmitter';

const SETTINGS_RATES_HZ = [8000, 11025, 22050, 44100, 48000];

function measureFullScaleTone(
  frequencyHz: number,
  inputRateHz: number,
  sampleRateHz: number,
) {
  const samples = synthesizeAudio([createSteadyTone(frequencyHz, 0.2)], {
    sampleRateHz: inputRateHz,
    levelDbfs: 0,
  });
  const [, settledBlock] = createFrontEnd(
    inputRateHz,
    sampleRateHz,
  ).processAudio(samples);
  const { meanPower, dispersion } = measureEnvelope(settledBlock);
  // A second component of relative power p gives a dispersion of 2p.
  return {
    gainDb: convertPowerToDb(meanPower),
    spuriousDb: convertPowerToDb(dispersion / 2),
  };
}

describe.each(SETTINGS_RATES_HZ)('from 48000 to %d Hz', sampleRateHz => {
  test.each([300, 1500, 2300, 3000])(
    'passes %d Hz within 0.8 dB',
    frequencyHz => {
      const { gainDb } = measureFullScaleTone(frequencyHz, 48000, sampleRateHz);
      expect(Math.abs(gainDb)).toBeLessThan(0.8);
    },
  );

  test.each([5500, 8725, 12525, 20000])(
    'rejects %d Hz, which would alias into the fax band',
    frequencyHz => {
      const { gainDb } = measureFullScaleTone(frequencyHz, 48000, sampleRateHz);
      expect(gainDb).toBeLessThan(-43);
    },
  );
});

test.each([6000, 8000, 11025, 12000, 16000, 44100, 96000])(
  'converts input at %d Hz without images',
  inputRateHz => {
    const { spuriousDb } = measureFullScaleTone(2300, inputRateHz, 11025);
    expect(spuriousDb).toBeLessThan(-45);
  },
);
