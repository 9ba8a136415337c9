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

export function getQuantile(values: number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.floor(fraction * values.length)];
}
