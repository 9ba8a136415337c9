'worklet';

import { PIXEL_RATE_HZ } from '@utils/FaxFormat';

import {
  BLOCK_SAMPLE_COUNT,
  createBasebandBlock,
  type BasebandBlock,
  type BasebandStage,
} from '../Baseband';
import { measureEnvelope } from '../Envelope';
import { designLowPass } from '../FilterDesign';
import { appendBlock, copyBlock, getBlockView } from '../SlidingWindow';

const DELAY_SAMPLE_COUNT = 6;
/** With the center below, selects audio under about 900 Hz. */
const BAND_SHAPE = {
  cutoff: 550 / PIXEL_RATE_HZ,
  tapCount: 2 * DELAY_SAMPLE_COUNT + 1,
  beta: 3,
};
const BAND_CENTER_HZ = -1550;

/** The band's fraction of the total power. A fax's sidebands stay under 0.01. */
const ENGAGE_POWER_FRACTION = 0.03;
const RELEASE_POWER_FRACTION = 0.015;
const AVERAGING_GAIN = 0.1;
/** While disengaged, the band is measured on the start of each block only. */
const PROBE_SAMPLE_COUNT = 16;

/** Returns the taps from the center outward; the other half is their conjugate. */
function designBandPass(prototypeTaps: Float64Array, centerHz: number) {
  const step = (2 * Math.PI * centerHz) / PIXEL_RATE_HZ;
  return {
    cosineTaps: prototypeTaps.map((tap, lag) => tap * Math.cos(step * lag)),
    sineTaps: prototypeTaps.map((tap, lag) => tap * Math.sin(step * lag)),
  };
}

function extractBand(
  { real, imaginary }: BasebandBlock,
  { cosineTaps, sineTaps }: ReturnType<typeof designBandPass>,
  output: BasebandBlock,
): void {
  const sampleCount = output.real.length;
  for (let index = 0; index < sampleCount; index++) {
    const center = index + DELAY_SAMPLE_COUNT;
    let sumReal = cosineTaps[0] * real[center];
    let sumImaginary = cosineTaps[0] * imaginary[center];
    for (let lag = 1; lag <= DELAY_SAMPLE_COUNT; lag++) {
      const earlierReal = real[center - lag];
      const earlierImaginary = imaginary[center - lag];
      const laterReal = real[center + lag];
      const laterImaginary = imaginary[center + lag];
      sumReal +=
        cosineTaps[lag] * (earlierReal + laterReal) -
        sineTaps[lag] * (earlierImaginary - laterImaginary);
      sumImaginary +=
        cosineTaps[lag] * (earlierImaginary + laterImaginary) +
        sineTaps[lag] * (earlierReal - laterReal);
    }
    output.real[index] = sumReal;
    output.imaginary[index] = sumImaginary;
  }
}

/** Removes engine rumble, which would mislead every stage that reads the envelope. */
export function createRumbleFilter(): BasebandStage {
  const prototypeTaps = designLowPass(BAND_SHAPE, DELAY_SAMPLE_COUNT).slice(
    DELAY_SAMPLE_COUNT,
  );
  const window = createBasebandBlock(
    BLOCK_SAMPLE_COUNT + 2 * DELAY_SAMPLE_COUNT,
  );
  const delayed = getBlockView(window, DELAY_SAMPLE_COUNT, BLOCK_SAMPLE_COUNT);
  const rumble = createBasebandBlock(BLOCK_SAMPLE_COUNT);
  const inputProbe = getBlockView(delayed, 0, PROBE_SAMPLE_COUNT);
  const rumbleProbe = getBlockView(rumble, 0, PROBE_SAMPLE_COUNT);
  let powerFraction = 0;
  let isEngaged = false;

  return {
    delaySampleCount: DELAY_SAMPLE_COUNT,
    getImpairments: () => [],
    processBlock(block, { offsetHz }) {
      appendBlock(window, block);
      copyBlock(delayed, block);
      const taps = designBandPass(prototypeTaps, BAND_CENTER_HZ + offsetHz);
      extractBand(window, taps, isEngaged ? rumble : rumbleProbe);
      if (isEngaged) {
        for (let index = 0; index < BLOCK_SAMPLE_COUNT; index++) {
          block.real[index] -= rumble.real[index];
          block.imaginary[index] -= rumble.imaginary[index];
        }
      }
      const fraction =
        measureEnvelope(rumbleProbe).meanPower /
        measureEnvelope(inputProbe).meanPower;
      powerFraction += AVERAGING_GAIN * (Math.min(fraction, 1) - powerFraction);
      isEngaged =
        powerFraction >
        (isEngaged ? RELEASE_POWER_FRACTION : ENGAGE_POWER_FRACTION);
    },
  };
}
