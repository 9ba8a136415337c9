'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapSigned, wrapUnsigned } from '@utils/Numbers';

import { POLARITIES, type EdgeRow } from './Edges';

/** Edges of different rows that lie along one straight line. */
export interface EdgeCluster {
  lineIndexes: number[];
  /** Projected onto line 0, and unwrapped so that they can be averaged. */
  columns: number[];
}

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

/** Returns the bins with at least `minCount`, fullest first. */
function findPeakBins(counts: Uint8Array, minCount: number): number[] {
  const peakBins: number[] = [];
  for (let bin = counts.length - 1; bin >= 0; bin--) {
    if (counts[bin] >= minCount) {
      peakBins.push(bin);
    }
  }
  return peakBins.sort(
    (first, second) => counts[second] - counts[first] || first - second,
  );
}

/** Finds the lines of `slope` that pass within a pixel of `minEdgeCount` edges. */
export function clusterEdges(
  rows: EdgeRow[],
  polarity: number,
  slope: number,
  minEdgeCount: number,
): EdgeCluster[] {
  const width = LINE_WIDTH_PIXELS;
  const counts = new Uint8Array(width);
  for (const row of rows) {
    const offset = getProjectionOffset(row, slope);
    for (const { column } of row.edges[polarity]) {
      const bin = (column + offset) | 0;
      counts[(bin - 1) % width]++;
      counts[bin % width]++;
      counts[(bin + 1) % width]++;
    }
  }

  const clusters: (EdgeCluster & { center: number })[] = [];
  const clusterIndexes = new Int16Array(width).fill(NO_CLUSTER);
  for (const center of findPeakBins(counts, minEdgeCount)) {
    const bins = CLUSTER_BIN_OFFSETS.map(bin => (center + bin + width) % width);
    if (bins.every(bin => clusterIndexes[bin] === NO_CLUSTER)) {
      bins.forEach(bin => (clusterIndexes[bin] = clusters.length));
      clusters.push({ center, lineIndexes: [], columns: [] });
    }
  }

  for (const row of rows) {
    const offset = getProjectionOffset(row, slope);
    for (const { column } of row.edges[polarity]) {
      const clusterIndex = clusterIndexes[((column + offset) | 0) % width];
      if (clusterIndex !== NO_CLUSTER) {
        const { center, lineIndexes, columns } = clusters[clusterIndex];
        lineIndexes.push(row.lineIndex);
        columns.push(center + wrapSigned(column + offset - center, width));
      }
    }
  }
  return clusters;
}
