import type { Size } from '@picture/Rotation';

/** Paths use whole units of 0.1 pt, as integers are quick to format. */
export const PATH_UNITS_PER_POINT = 10;

/** Returns an outline whose sides and bottom lie outside the visible area. */
export function createTracePath(heights: number[], size: Size): string {
  'worklet';
  const width = size.width * PATH_UNITS_PER_POINT;
  const height = size.height * PATH_UNITS_PER_POINT;
  const overhang = 2 * PATH_UNITS_PER_POINT;
  const step = (width + 2 * overhang) / (heights.length - 1);
  const points = heights.map(
    (pointHeight, index) =>
      `${Math.round(index * step - overhang)} ${Math.round(height * (1 - Math.max(pointHeight, 0)))}`,
  );
  const bottom = height + overhang;
  return `M${-overhang} ${bottom}L${points.join(' ')}V${bottom}Z`;
}
