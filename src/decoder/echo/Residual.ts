'worklet';

import { PIXEL_RATE_HZ } from '@utils/FaxFormat';
import type { Fft } from '@utils/Fft';

import { type BasebandBlock, createBasebandBlock } from '../Baseband';
import { measureEnvelope } from '../Envelope';
import { copyBlock, getBlockView } from '../SlidingWindow';
import { createBinTable, FRAME_SAMPLE_COUNT, type Spectrum } from './Frame';
import { getPassbandGain } from './InverseFilter';
import { limitAmplitude } from './Limiter';
import { denoiseSteadyTone } from './SteadyTone';

/** The response is held at unit gain within this distance of the center. */
const UNIT_GAIN_HALF_BANDWIDTH_HZ = 500;
/** The Hann window's sum of squares, and so the mean bin power of a reference. */
export const WINDOW_ENERGY = (3 / 8) * FRAME_SAMPLE_COUNT;

/** How a frame differs from the channel model. Both spectra are windowed. */
export interface Residual {
  /** The estimate of the transmitted signal. */
  reference: Spectrum;
  /** The input minus `reference` as the modeled channel would deliver it. */
  error: Spectrum;
  /** The relative variance of the equalized frame's amplitude. */
  amplitudeVariance: number;
}

/** The result is valid until the next call. */
export type ResidualMeter = (
  input: Spectrum,
  response: Spectrum,
  equalized: BasebandBlock,
) => Residual;

/** Windows a frame by convolving the real or imaginary part of its spectrum. */
function applyHannWindow(bins: Float32Array): void {
  const lastBin = bins.length - 1;
  const first = bins[0];
  let previous = bins[lastBin];
  let current = first;
  for (let bin = 0; bin <= lastBin; bin++) {
    const next = bin < lastBin ? bins[bin + 1] : first;
    bins[bin] = 0.5 * current - 0.25 * (previous + next);
    previous = current;
    current = next;
  }
}

function measureCenterGain(response: Spectrum): number {
  const binCount = Math.round(
    (FRAME_SAMPLE_COUNT * UNIT_GAIN_HALF_BANDWIDTH_HZ) / PIXEL_RATE_HZ,
  );
  const upper = getBlockView(response, 0, binCount);
  const lower = getBlockView(response, FRAME_SAMPLE_COUNT - binCount, binCount);
  return Math.sqrt(
    (measureEnvelope(upper).meanPower + measureEnvelope(lower).meanPower) / 2,
  );
}

export function createResidualMeter(fft: Fft): ResidualMeter {
  const passbandGains = createBinTable(getPassbandGain);
  const windowWeights = Array.from(
    { length: FRAME_SAMPLE_COUNT },
    (_weight, index) =>
      Math.sin((Math.PI * index) / FRAME_SAMPLE_COUNT) ** 4 / WINDOW_ENERGY,
  );
  const reference = createBasebandBlock(FRAME_SAMPLE_COUNT);
  const error = createBasebandBlock(FRAME_SAMPLE_COUNT);

  function computeError(
    input: Spectrum,
    inputScale: number,
    response: Spectrum,
  ): void {
    const { real, imaginary } = error;
    const binCount = real.length;
    for (let bin = 0; bin < binCount; bin++) {
      const responseReal = response.real[bin];
      const responseImaginary = response.imaginary[bin];
      const referenceReal = reference.real[bin];
      const referenceImaginary = reference.imaginary[bin];
      const modelReal =
        responseReal * referenceReal - responseImaginary * referenceImaginary;
      const modelImaginary =
        responseReal * referenceImaginary + responseImaginary * referenceReal;
      const gain = passbandGains[bin];
      real[bin] = gain * (inputScale * input.real[bin] - modelReal);
      imaginary[bin] =
        gain * (inputScale * input.imaginary[bin] - modelImaginary);
    }
  }

  return (input, response, equalized) => {
    copyBlock(equalized, reference);
    const amplitude = limitAmplitude(reference, windowWeights);
    denoiseSteadyTone(reference, input, amplitude.relativeVariance);
    fft(reference.real, reference.imaginary);
    // The square root steers the response halfway to unit gain. Rescaling it
    // directly would let the bins without signal grow without bound.
    const gainCorrection = 1 / Math.sqrt(measureCenterGain(response));
    computeError(input, gainCorrection / amplitude.mean, response);
    for (const { real, imaginary } of [reference, error]) {
      applyHannWindow(real);
      applyHannWindow(imaginary);
    }
    return { reference, error, amplitudeVariance: amplitude.relativeVariance };
  };
}
