'worklet';

import { CENTER_HZ, PIXEL_RATE_HZ } from '@utils/FaxFormat';

import {
  BLOCK_SAMPLE_COUNT,
  type BasebandBlock,
  createBasebandBlock,
} from './Baseband';
import { designPolyphaseBank } from './FilterDesign';

const PHASE_COUNT = 256;

function appendSamples(kept: Float32Array, added: Float32Array) {
  const joined = new Float32Array(kept.length + added.length);
  joined.set(kept);
  joined.set(added, kept.length);
  return joined;
}

function createResampler(inputRateHz: number, outputRateHz: number) {
  const lowerRateHz = Math.min(inputRateHz, outputRateHz);
  const tapCount =
    2 * Math.ceil((1.7 * inputRateHz) / Math.max(600, lowerRateHz - 6000));
  const bank = designPolyphaseBank(
    { cutoff: lowerRateHz / 2 / inputRateHz, tapCount, beta: 5 },
    PHASE_COUNT,
  );
  let pending = new Float32Array(tapCount / 2 - 1);
  let position = 0;
  return (samples: Float32Array) => {
    const input = appendSamples(pending, samples);
    const output: number[] = [];
    const end = (input.length - tapCount + 1) * outputRateHz;
    for (; position < end; position += inputRateHz) {
      const start = Math.floor(position / outputRateHz);
      const fraction = (position % outputRateHz) / outputRateHz;
      const taps = bank[Math.round(fraction * PHASE_COUNT)];
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) {
        sum += taps[tap] * input[start + tap];
      }
      output.push(sum - sum === 0 ? sum : 0);
    }
    const consumed = Math.floor(position / outputRateHz);
    pending = input.subarray(consumed);
    position -= consumed * outputRateHz;
    return new Float32Array(output);
  };
}

export interface FrontEnd {
  /** Returns the baseband blocks that `samples` complete. */
  processAudio(samples: Float32Array): BasebandBlock[];
  /** Returns a copy of the samples that do not fill a block yet. */
  getPartialBlock(): BasebandBlock;
}

export function createFrontEnd(
  inputRateHz: number,
  sampleRateHz: number,
): FrontEnd {
  const resample = createResampler(inputRateHz, sampleRateHz);
  const tapCount = 2 * Math.ceil((1.7 * sampleRateHz) / 918);
  const bank = designPolyphaseBank(
    { cutoff: PIXEL_RATE_HZ / 2 / sampleRateHz, tapCount, beta: 5 },
    PHASE_COUNT,
  );
  const modulateBank = (wave: (angle: number) => number) =>
    bank.map((taps, phase) =>
      taps.map((tap, index) => {
        const lag = tapCount / 2 - 1 + phase / PHASE_COUNT - index;
        return 2 * tap * wave((2 * Math.PI * 1650 * lag) / sampleRateHz);
      }),
    );
  const realBank = modulateBank(Math.cos);
  const imaginaryBank = modulateBank(Math.sin);
  let pending = new Float32Array(tapCount / 2 - 1);
  let position = 0;
  let carrierPhase = 0;
  let block = createBasebandBlock(BLOCK_SAMPLE_COUNT);
  let filledCount = 0;

  return {
    processAudio(samples) {
      const input = appendSamples(pending, resample(samples));
      const blocks: BasebandBlock[] = [];
      const end = (input.length - tapCount + 1) * PIXEL_RATE_HZ;
      for (; position < end; position += sampleRateHz) {
        const start = Math.floor(position / PIXEL_RATE_HZ);
        const fraction = (position % PIXEL_RATE_HZ) / PIXEL_RATE_HZ;
        const realTaps = realBank[Math.round(fraction * PHASE_COUNT)];
        const imaginaryTaps = imaginaryBank[Math.round(fraction * PHASE_COUNT)];
        let real = 0;
        let imaginary = 0;
        for (let tap = 0; tap < tapCount; tap++) {
          real += realTaps[tap] * input[start + tap];
          imaginary += imaginaryTaps[tap] * input[start + tap];
        }
        const angle = (2 * Math.PI * carrierPhase) / PIXEL_RATE_HZ;
        const cosine = Math.cos(angle);
        const sine = Math.sin(angle);
        carrierPhase = (carrierPhase + CENTER_HZ) % PIXEL_RATE_HZ;
        block.real[filledCount] = real * cosine + imaginary * sine;
        block.imaginary[filledCount] = imaginary * cosine - real * sine;
        if (++filledCount === BLOCK_SAMPLE_COUNT) {
          blocks.push(block);
          block = createBasebandBlock(BLOCK_SAMPLE_COUNT);
          filledCount = 0;
        }
      }
      const consumed = Math.floor(position / PIXEL_RATE_HZ);
      pending = input.subarray(consumed);
      position -= consumed * PIXEL_RATE_HZ;
      return blocks;
    },
    getPartialBlock: () => ({
      real: block.real.slice(0, filledCount),
      imaginary: block.imaginary.slice(0, filledCount),
    }),
  };
}
