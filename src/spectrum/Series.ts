'worklet';

/** Appends `value`, and drops the oldest value beyond `maxLength`. */
export function appendToHistory<Value>(
  history: Value[],
  value: Value,
  maxLength: number,
): void {
  history.push(value);
  if (history.length > maxLength) {
    history.shift();
  }
}

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getQuantile(values: number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.floor(fraction * values.length)];
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}
