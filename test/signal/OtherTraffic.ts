import { createRandom } from './Random';
import { createSteadyTone, type Segment } from './Segments';

/** Switches at random between two frequencies; null is the carrier off, as in Morse. */
export function createRandomKeying(
  frequenciesHz: [number, number | null],
  baud: number,
  durationSeconds: number,
): Segment {
  const random = createRandom(baud);
  const levels = frequenciesHz.map(frequencyHz =>
    frequencyHz === null
      ? null
      : createSteadyTone(frequencyHz, 0).getBrightness(0),
  );
  const bits = Array.from({ length: Math.ceil(baud * durationSeconds) }, () =>
    Math.round(random.nextUniform()),
  );
  return {
    durationSeconds,
    getBrightness: seconds => levels[bits[Math.floor(seconds * baud)]],
  };
}

const SYLLABLE_RATE_HZ = 3.3;
const HARMONIC_COUNT = 16;

/** Returns syllables of a harmonic sound whose pitch glides from 110 to 190 Hz. */
export function synthesizeVoice(
  durationSeconds: number,
  sampleRateHz: number,
): Float32Array {
  let phase = 0;
  return new Float32Array(durationSeconds * sampleRateHz).map(
    (_sample, index) => {
      const seconds = index / sampleRateHz;
      phase +=
        (2 * Math.PI * (150 + 40 * Math.sin(1.3 * seconds))) / sampleRateHz;
      let sum = 0;
      for (let harmonic = 2; harmonic <= HARMONIC_COUNT; harmonic++) {
        sum += Math.sin(harmonic * phase) / harmonic;
      }
      return 0.1 * sum * Math.sin(Math.PI * SYLLABLE_RATE_HZ * seconds) ** 2;
    },
  );
}
