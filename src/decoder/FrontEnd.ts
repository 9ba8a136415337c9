'worklet';

import { CENTER_HZ } from '@utils/FaxFormat';

import { BLOCK_SAMPLE_COUNT, type BasebandBlock } from './Baseband';
import { mixDown } from './Mixer';
import { createAnalyticFilter } from './resampling/AnalyticFilter';
import { concatenateSamples } from './resampling/PolyphaseInput';
import { createResampler } from './resampling/Resampler';

/** 20 dB above full scale: only a corrupt buffer exceeds it. */
const MAX_VALID_POWER = 100;

export interface FrontEnd {
  /** Returns the baseband blocks that `samples` complete. */
  processAudio(samples: Float32Array): BasebandBlock[];
  /** Returns a copy of the baseband that does not fill a block yet. */
  getPartialBlock(): BasebandBlock;
}

/** One NaN would stay in the state of every recursive stage for good. */
function zeroInvalidSamples({ real, imaginary }: BasebandBlock): void {
  const sampleCount = real.length;
  for (let index = 0; index < sampleCount; index++) {
    const sampleReal = real[index];
    const sampleImaginary = imaginary[index];
    const power = sampleReal * sampleReal + sampleImaginary * sampleImaginary;
    const isValid = power <= MAX_VALID_POWER;
    if (!isValid) {
      real[index] = 0;
      imaginary[index] = 0;
    }
  }
}

/** Resamples audio to `sampleRateHz` and converts it to baseband blocks. */
export function createFrontEnd(
  inputRateHz: number,
  sampleRateHz: number,
): FrontEnd {
  const resampleAudio = createResampler(inputRateHz, sampleRateHz);
  const filterAudio = createAnalyticFilter(sampleRateHz);
  let pendingReal: Float32Array = new Float32Array(0);
  let pendingImaginary: Float32Array = new Float32Array(0);
  let mixerPhase = 0;

  function peekBlock() {
    const block = {
      real: pendingReal.slice(0, BLOCK_SAMPLE_COUNT),
      imaginary: pendingImaginary.slice(0, BLOCK_SAMPLE_COUNT),
    };
    zeroInvalidSamples(block);
    const endPhase = mixDown(block, CENTER_HZ, mixerPhase);
    return { block, endPhase };
  }

  function processAudio(samples: Float32Array): BasebandBlock[] {
    const analytic = filterAudio(resampleAudio(samples));
    pendingReal = concatenateSamples(pendingReal, analytic.real);
    pendingImaginary = concatenateSamples(pendingImaginary, analytic.imaginary);
    const blocks: BasebandBlock[] = [];
    while (pendingReal.length >= BLOCK_SAMPLE_COUNT) {
      const { block, endPhase } = peekBlock();
      blocks.push(block);
      mixerPhase = endPhase;
      pendingReal = pendingReal.subarray(BLOCK_SAMPLE_COUNT);
      pendingImaginary = pendingImaginary.subarray(BLOCK_SAMPLE_COUNT);
    }
    return blocks;
  }

  return { processAudio, getPartialBlock: () => peekBlock().block };
}
