'worklet';

import type { BasebandBlock } from '../Baseband';
import type { Spectrum } from './Frame';

/** Fits between the strokes of a chart, and averages out 94% of the noise. */
const SEGMENT_SAMPLE_COUNT = 16;
/** Noise varies the phase as much as the amplitude; this allows for scatter. */
const PHASE_VARIANCE_RATIO = 3;
/** A line one pixel wide gives about 0.3 in a segment. */
const MAX_PHASE_VARIANCE = 0.2;

function findPeakRadiansPerSample({ real, imaginary }: Spectrum): number {
  const binCount = real.length;
  let peakBin = 0;
  let peakPower = 0;
  for (let bin = 0; bin < binCount; bin++) {
    const power = real[bin] * real[bin] + imaginary[bin] * imaginary[bin];
    if (power > peakPower) {
      peakBin = bin;
      peakPower = power;
    }
  }
  return (2 * Math.PI * peakBin) / binCount;
}

/**
 * Replaces each segment of the unit-magnitude `reference` that holds only the
 * strongest tone of `input` with that tone, free of noise. Otherwise the noise
 * on blank paper would be learned as channel gain, and thin lines would fade.
 */
export function denoiseSteadyTone(
  reference: BasebandBlock,
  input: Spectrum,
  amplitudeVariance: number,
): void {
  const { real, imaginary } = reference;
  const length = SEGMENT_SAMPLE_COUNT;
  const radiansPerSample = findPeakRadiansPerSample(input);
  const angles = Array.from(
    { length },
    (_angle, index) => radiansPerSample * index,
  );
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);
  const maxVariance = Math.min(
    PHASE_VARIANCE_RATIO * amplitudeVariance,
    MAX_PHASE_VARIANCE,
  );
  const minMagnitude = length * Math.sqrt(1 - maxVariance);

  for (let start = 0; start < real.length; start += length) {
    let sumReal = 0;
    let sumImaginary = 0;
    for (let index = 0; index < length; index++) {
      const sampleReal = real[start + index];
      const sampleImaginary = imaginary[start + index];
      sumReal += sampleReal * cosines[index] + sampleImaginary * sines[index];
      sumImaginary +=
        sampleImaginary * cosines[index] - sampleReal * sines[index];
    }
    const magnitude = Math.hypot(sumReal, sumImaginary);
    if (magnitude > minMagnitude) {
      for (let index = 0; index < length; index++) {
        real[start + index] =
          (sumReal * cosines[index] - sumImaginary * sines[index]) / magnitude;
        imaginary[start + index] =
          (sumReal * sines[index] + sumImaginary * cosines[index]) / magnitude;
      }
    }
  }
}
