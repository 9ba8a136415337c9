'worklet';

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Wraps `value` into [0, period); `%` keeps the sign of a negative value. */
export function wrapUnsigned(value: number, period: number): number {
  return ((value % period) + period) % period;
}

/** Wraps `value` into [-period / 2, period / 2). */
export function wrapSigned(value: number, period: number): number {
  return wrapUnsigned(value + period / 2, period) - period / 2;
}
