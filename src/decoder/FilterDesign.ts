'worklet';

export interface LowPassShape {
  /** The -6 dB frequency, in cycles per sample. */
  cutoff: number;
  tapCount: number;
  /** Kaiser window parameter: higher trades transition width for attenuation. */
  beta: number;
}

/** Enough terms of the power series for 1e-9 accuracy up to an argument of 8. */
const BESSEL_TERM_COUNT = 16;

function computeBesselI0(argument: number): number {
  let term = 1;
  let sum = 1;
  for (let order = 1; order <= BESSEL_TERM_COUNT; order++) {
    const factor = argument / (2 * order);
    term *= factor * factor;
    sum += term;
  }
  return sum;
}

/**
 * Returns Kaiser-windowed sinc taps with unit DC gain, centered on the
 * fractional tap index `center`.
 */
export function designLowPass(
  { cutoff, tapCount, beta }: LowPassShape,
  center: number,
): number[] {
  const taps: number[] = [];
  let sum = 0;
  for (let index = 0; index < tapCount; index++) {
    const angle = 2 * Math.PI * cutoff * (index - center);
    const radius = (2 * (index - center)) / tapCount;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    const tap =
      sinc * computeBesselI0(beta * Math.sqrt(Math.max(0, 1 - radius ** 2)));
    taps.push(tap);
    sum += tap;
  }
  return taps.map(tap => tap / sum);
}

/**
 * Returns `phaseCount + 1` filters. Filter p interpolates at `p / phaseCount`
 * of a sample after tap `tapCount / 2 - 1`; `tapCount` must be even.
 */
export function designPolyphaseBank(
  shape: LowPassShape,
  phaseCount: number,
): number[][] {
  return Array.from({ length: phaseCount + 1 }, (_taps, phase) =>
    designLowPass(shape, shape.tapCount / 2 - 1 + phase / phaseCount),
  );
}
