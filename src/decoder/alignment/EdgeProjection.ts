'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapSigned, wrapUnsigned } from '@utils/Numbers';

import type { Point } from '../sync/SlopeFit';
import { POLARITIES, type EdgeRow } from './Edges';

/** Wide enough for the displacement between two sky paths. */
const CLUSTER_BIN_OFFSETS = [-2, -1, 0, 1, 2];
const NO_CLUSTER = -1;

/** The result exceeds the line width, so a neighboring bin is never negative. */
function getProjectionOffset(row: EdgeRow, slope: number): number {
  const width = LINE_WIDTH_PIXELS;
  return width + wrapUnsigned(-slope * row.lineIndex, width);
}

/** Counts the pairs of edges that coincide when projected along `slope`. */
export function countCoincidences(rows: EdgeRow[], slope: number): number {
  const width = LINE_WIDTH_PIXELS;
  let pairCount = 0;
  for (const polarity of POLARITIES) {
    const counts = new Uint8Array(width + 2);
    for (const row of rows) {
      const offset = getProjectionOffset(row, slope);
      for (const { column } of row.edges[polarity]) {
        const bin = (((column + offset) | 0) % width) + 1;
        pairCount += counts[bin]++ + (counts[bin - 1] + counts[bin + 1]) / 2;
      }
    }
  }
  return pairCount;
}

function projectEdges(
  rows: EdgeRow[],
  polarity: number,
  slope: number,
): Point[] {
  return rows.flatMap(row => {
    const offset = getProjectionOffset(row, slope);
    return row.edges[polarity].map(edge => ({
      x: row.lineIndex,
      y: edge.column + offset,
    }));
  });
}

/** Returns the columns within a pixel of `minCount` points, fullest first. */
function findDenseColumns(points: Point[], minCount: number): number[] {
  const width = LINE_WIDTH_PIXELS;
  const counts = new Uint8Array(width);
  const denseColumns: number[] = [];
  for (const { y } of points) {
    for (let bin = (y | 0) - 1; bin <= y + 1; bin++) {
      if (++counts[bin % width] === minCount) {
        denseColumns.push(bin % width);
      }
    }
  }
  return denseColumns.sort(
    (first, second) => counts[second] - counts[first] || first - second,
  );
}

/**
 * Groups the edges that lie along lines of `slope`, `minEdgeCount` or more each.
 * In a point, x is the line index and y the column projected onto line 0.
 */
export function clusterEdges(
  rows: EdgeRow[],
  polarity: number,
  slope: number,
  minEdgeCount: number,
): Point[][] {
  const width = LINE_WIDTH_PIXELS;
  const points = projectEdges(rows, polarity, slope);
  const centers: number[] = [];
  const clusterIndexes = new Int16Array(width).fill(NO_CLUSTER);
  for (const center of findDenseColumns(points, minEdgeCount)) {
    const bins = CLUSTER_BIN_OFFSETS.map(bin => (center + bin + width) % width);
    if (bins.every(bin => clusterIndexes[bin] === NO_CLUSTER)) {
      bins.forEach(bin => (clusterIndexes[bin] = centers.length));
      centers.push(center);
    }
  }

  const clusters = centers.map((): Point[] => []);
  for (const { x, y } of points) {
    const index = clusterIndexes[(y | 0) % width];
    if (index !== NO_CLUSTER) {
      const center = centers[index];
      clusters[index].push({ x, y: center + wrapSigned(y - center, width) });
    }
  }
  return clusters;
}
