'worklet';

/** -140 dB, below any microphone's noise; keeps digital silence finite. */
export const MIN_POWER = 1e-14;

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power + MIN_POWER);
}
