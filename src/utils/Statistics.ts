'worklet';

/** Converts a median absolute deviation to a Gaussian standard deviation. */
const SIGMA_PER_MEDIAN_DEVIATION = 1.4826;

export function computeSum(values: ArrayLike<number>): number {
  const count = values.length;
  let sum = 0;
  for (let index = 0; index < count; index++) {
    sum += values[index];
  }
  return sum;
}

export function computeMean(values: ArrayLike<number>): number {
  return computeSum(values) / values.length;
}

export function computeMedian(values: ArrayLike<number>): number {
  const sorted = new Float64Array(values).sort();
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** Returns the standard deviation of zero-mean `residuals`, ignoring outliers. */
export function computeRobustSigma(residuals: number[]): number {
  return SIGMA_PER_MEDIAN_DEVIATION * computeMedian(residuals.map(Math.abs));
}

/** Sums over the length of `first`; `second` must be at least as long. */
export function computeDotProduct(
  first: ArrayLike<number>,
  second: ArrayLike<number>,
): number {
  const count = first.length;
  let sum = 0;
  for (let index = 0; index < count; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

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

export function computeQuantile(values: number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.floor(fraction * values.length)];
}
