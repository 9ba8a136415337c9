'worklet';

import { CENTER_HZ } from '@utils/FaxFormat';
import type { Fft } from '@utils/Fft';
import { clamp } from '@utils/Numbers';

import { type BasebandBlock, createBasebandBlock } from '../Baseband';
import { copyBlock } from '../SlidingWindow';
import {
  createBinTable,
  type Frame,
  FRAME_SAMPLE_COUNT,
  type Spectrum,
} from './Frame';

/** Engine rumble lies below this band, and its alias above it. */
const LOWER_STOPBAND_EDGE_HZ = 650;
const UPPER_STOPBAND_EDGE_HZ = 3300;
const TRANSITION_WIDTH_HZ = 400;
/** Limits the gain in a null of the channel to 14 dB. */
const REGULARIZATION = 0.01;
/** Beyond this distance from the center, gain amplifies mostly noise. */
const SIGNAL_HALF_BANDWIDTH_HZ = 750;

/**
 * Writes `input` divided by the channel's frequency `response` to `output`.
 * The convolution is circular, so both ends of `output` are aliased. Returns
 * the spectrum of `input`, which is valid until the next call.
 */
export type InverseFilter = (
  input: Frame,
  response: Spectrum,
  output: Frame,
) => Spectrum;

export function getPassbandGain(audioHz: number): number {
  const edgeDistanceHz = Math.min(
    audioHz - LOWER_STOPBAND_EDGE_HZ,
    UPPER_STOPBAND_EDGE_HZ - audioHz,
  );
  return clamp(edgeDistanceHz / TRANSITION_WIDTH_HZ, 0, 1);
}

function getRegularization(audioHz: number): number {
  const distance = (audioHz - CENTER_HZ) / SIGNAL_HALF_BANDWIDTH_HZ;
  return REGULARIZATION * (1 + distance ** 4);
}

/** Later stages recognize blanked static crashes by their exact zeros. */
function restoreBlanks(input: BasebandBlock, output: BasebandBlock): void {
  const { real, imaginary } = input;
  const sampleCount = real.length;
  for (let index = 0; index < sampleCount; index++) {
    if (real[index] === 0 && imaginary[index] === 0) {
      output.real[index] = 0;
      output.imaginary[index] = 0;
    }
  }
}

export function createInverseFilter(fft: Fft): InverseFilter {
  // The inverse FFT is unscaled.
  const gains = createBinTable(
    audioHz => getPassbandGain(audioHz) / FRAME_SAMPLE_COUNT,
  );
  const regularizations = createBinTable(getRegularization);
  const inputSpectrum = createBasebandBlock(FRAME_SAMPLE_COUNT);

  function divideSpectrum(
    { real, imaginary }: Spectrum,
    divisor: Spectrum,
  ): void {
    const { real: divisorReals, imaginary: divisorImaginaries } = divisor;
    const binCount = real.length;
    for (let bin = 0; bin < binCount; bin++) {
      const inputReal = real[bin];
      const inputImaginary = imaginary[bin];
      const divisorReal = divisorReals[bin];
      const divisorImaginary = divisorImaginaries[bin];
      const power =
        divisorReal * divisorReal + divisorImaginary * divisorImaginary;
      const scale = gains[bin] / (power + regularizations[bin]);
      real[bin] =
        scale * (inputReal * divisorReal + inputImaginary * divisorImaginary);
      imaginary[bin] =
        scale * (inputImaginary * divisorReal - inputReal * divisorImaginary);
    }
  }

  return (input, response, output) => {
    copyBlock(input.samples, inputSpectrum);
    fft(inputSpectrum.real, inputSpectrum.imaginary);
    copyBlock(inputSpectrum, output.samples);
    divideSpectrum(output.samples, response);
    fft(output.samples.imaginary, output.samples.real);
    restoreBlanks(input.center, output.center);
    return inputSpectrum;
  };
}
