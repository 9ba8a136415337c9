import { computeDotProduct } from '@utils/Statistics';

import { createRandom } from './Random';

/** Applies one second-order section, designed by the bilinear transform. */
function applyBiquad(
  samples: Float32Array,
  kind: 'lowPass' | 'highPass',
  cutoffCycles: number,
  damping: number,
): Float32Array {
  const cosine = Math.cos(2 * Math.PI * cutoffCycles);
  const alpha = damping * Math.sin(2 * Math.PI * cutoffCycles);
  const sign = kind === 'lowPass' ? 1 : -1;
  const gain = (1 - sign * cosine) / 2;
  let previous = 0;
  let secondPrevious = 0;
  return samples.map(sample => {
    const state =
      (sample + 2 * cosine * previous - (1 - alpha) * secondPrevious) /
      (1 + alpha);
    const output = gain * (state + 2 * sign * previous + secondPrevious);
    secondPrevious = previous;
    previous = state;
    return output;
  });
}

/** Applies a sideband receiver's audio filter, with eighth-order Butterworth skirts. */
export function applyReceiverFilter(
  samples: Float32Array,
  {
    sampleRateHz,
    minHz,
    maxHz,
  }: { sampleRateHz: number; minHz: number; maxHz: number },
): Float32Array {
  const dampings = [1, 3, 5, 7].map(pole => Math.cos((pole * Math.PI) / 16));
  return dampings.reduce((input, damping) => {
    const highPassed = applyBiquad(
      input,
      'highPass',
      minHz / sampleRateHz,
      damping,
    );
    return applyBiquad(highPassed, 'lowPass', maxHz / sampleRateHz, damping);
  }, samples);
}

const RUMBLE_CUTOFF_HZ = 150;

/** Adds low-frequency noise with the power of a sine wave at `levelDbfs`. */
export function addEngineRumble(
  samples: Float32Array,
  { sampleRateHz, levelDbfs }: { sampleRateHz: number; levelDbfs: number },
): Float32Array {
  const noise = samples.map(createRandom(0).nextGaussian);
  const rumble = applyBiquad(
    noise,
    'lowPass',
    RUMBLE_CUTOFF_HZ / sampleRateHz,
    Math.SQRT1_2,
  );
  const power = (2 * computeDotProduct(rumble, rumble)) / rumble.length;
  const gain = 10 ** (levelDbfs / 20) / Math.sqrt(power);
  return samples.map((sample, index) => sample + gain * rumble[index]);
}
