'worklet';

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: number[]): number {
  return getSum(values) / values.length;
}

/** `fraction` is in [0, 1). */
export function getQuantile(values: number[], fraction: number): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.floor(fraction * sorted.length)];
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}

/** Fits y = intercept + slope * x by least squares to three or more points. */
export function fitLine(xValues: number[], yValues: number[]) {
  const xMean = getMean(xValues);
  const yMean = getMean(yValues);
  let xSquares = 0;
  let ySquares = 0;
  let products = 0;
  for (let index = 0; index < xValues.length; index++) {
    const x = xValues[index] - xMean;
    const y = yValues[index] - yMean;
    xSquares += x * x;
    ySquares += y * y;
    products += x * y;
  }
  const slope = products / xSquares;
  const residualSquares = Math.max(0, ySquares - slope * products);
  return {
    slope,
    intercept: yMean - slope * xMean,
    slopeStandardError: Math.sqrt(
      residualSquares / (xValues.length - 2) / xSquares,
    ),
  };
}
