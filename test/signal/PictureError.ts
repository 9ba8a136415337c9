import type { Picture } from './Segments';

/**
 * Returns the share of `expected` that `actual` lacks (1 - r squared) over
 * their common lines: 0 is perfect, 1 is blank or noise. Nothing is realigned.
 */
export function measurePictureError(
  actual: Picture,
  expected: Picture,
): number {
  let count = 0;
  let actualSum = 0;
  let expectedSum = 0;
  let actualSquareSum = 0;
  let expectedSquareSum = 0;
  let productSum = 0;
  actual.slice(0, expected.length).forEach((line, lineIndex) =>
    line.forEach((actualPixel, column) => {
      const expectedPixel = expected[lineIndex][column];
      count++;
      actualSum += actualPixel;
      expectedSum += expectedPixel;
      actualSquareSum += actualPixel ** 2;
      expectedSquareSum += expectedPixel ** 2;
      productSum += actualPixel * expectedPixel;
    }),
  );
  const covariance = count * productSum - actualSum * expectedSum;
  const actualVariance = count * actualSquareSum - actualSum ** 2;
  const expectedVariance = count * expectedSquareSum - expectedSum ** 2;
  return covariance > 0
    ? 1 - covariance ** 2 / (actualVariance * expectedVariance)
    : 1;
}
