import { createRandom } from './Random';
import { createSteadyTone } from './Segments';
import { synthesizeAudio } from './Transmitter';

/** A crash peaks at ten times the transmitter's default amplitude. */
const CRASH_PEAK_RMS = 1;
const MIN_CRASH_SECONDS = 0.002;
const MAX_CRASH_SECONDS = 0.02;

/** Returns the sum of two signals, with the length of the first. */
export function mixSignals(
  first: Float32Array,
  second: Float32Array,
): Float32Array {
  return first.map((sample, index) => sample + (second[index] ?? 0));
}

export function addWhistle(
  samples: Float32Array,
  options: { sampleRateHz: number; frequencyHz: number; levelDbfs: number },
): Float32Array {
  const tone = createSteadyTone(
    options.frequencyHz,
    samples.length / options.sampleRateHz,
  );
  return mixSignals(samples, synthesizeAudio([tone], options));
}

/** Adds bursts of noise that decay within a few milliseconds. */
export function addStaticCrashes(
  samples: Float32Array,
  {
    sampleRateHz,
    crashesPerSecond,
  }: { sampleRateHz: number; crashesPerSecond: number },
): Float32Array {
  const random = createRandom(1);
  const disturbed = samples.slice();
  const crashCount = (crashesPerSecond * samples.length) / sampleRateHz;
  for (let crash = 0; crash < crashCount; crash++) {
    const length =
      sampleRateHz * random.nextUniform(MIN_CRASH_SECONDS, MAX_CRASH_SECONDS);
    const start = Math.floor(random.nextUniform(0, samples.length - length));
    for (let index = 0; index < length; index++) {
      disturbed[start + index] +=
        CRASH_PEAK_RMS * (1 - index / length) * random.nextGaussian();
    }
  }
  return disturbed;
}

/** Removes samples, as a phone that drops a buffer does. */
export function dropSamples(
  samples: Float32Array,
  startIndex: number,
  sampleCount: number,
): Float32Array {
  return samples
    .slice()
    .copyWithin(startIndex, startIndex + sampleCount)
    .subarray(0, samples.length - sampleCount);
}
