'worklet';

import { wrapUnsigned } from '@utils/Numbers';

import {
  getLastLines,
  POINTS_PER_LINE,
  type TrackPoint,
} from './FrequencyTrack';

const LINE_COUNT = 3;
/** The 5% pulse spans three points, of which echo can hide the first. */
export const MIN_PULSE_POINT_COUNT = 2;
/** Columns in which the lines disagree, through noise, static or a fade. */
const MAX_DISAGREEMENT_COUNT = 16;
/** Cabin echo disturbs the track for about 75 ms after an edge. */
const SETTLING_POINT_COUNT = 10;
const MAX_DETAIL_COLUMN_COUNT = 2;

/** For each column of the last lines, counts the points that match. */
function countByColumn(
  track: TrackPoint[],
  isMatch: (point: TrackPoint) => boolean,
): number[] {
  const counts = new Array<number>(POINTS_PER_LINE).fill(0);
  const recent = getLastLines(track, LINE_COUNT);
  for (let index = 0; index < recent.length; index++) {
    if (isMatch(recent[index])) {
      counts[index % POINTS_PER_LINE]++;
    }
  }
  return counts;
}

function findEdgeColumns(whiteCounts: number[]): number[] {
  const isWhite = whiteCounts.map(count => count > LINE_COUNT / 2);
  const edgeColumns: number[] = [];
  for (let column = 0; column < POINTS_PER_LINE; column++) {
    if (isWhite[column] !== isWhite[(column + 1) % POINTS_PER_LINE]) {
      edgeColumns.push(column);
    }
  }
  return edgeColumns;
}

/** Counts the columns, away from the edges, that are unsteady in every line. */
function countDetailColumns(
  track: TrackPoint[],
  edgeColumns: number[],
): number {
  return countByColumn(track, point => !point.isSteady).filter(
    (count, column) =>
      count === LINE_COUNT &&
      edgeColumns.every(
        edge =>
          wrapUnsigned(column - edge, POINTS_PER_LINE) > SETTLING_POINT_COUNT,
      ),
  ).length;
}

/** Tests whether the last lines each hold one pulse across `centerHz`, and nothing else. */
export function hasPhasingPattern(
  track: TrackPoint[],
  centerHz: number,
): boolean {
  if (track.length < LINE_COUNT * POINTS_PER_LINE) {
    return false;
  }
  const whiteCounts = countByColumn(
    track,
    point => point.frequencyHz > centerHz,
  );
  const edgeColumns = findEdgeColumns(whiteCounts);
  if (edgeColumns.length !== 2) {
    return false;
  }
  const alwaysBlackCount = whiteCounts.filter(count => count === 0).length;
  const alwaysWhiteCount = whiteCounts.filter(
    count => count === LINE_COUNT,
  ).length;
  return (
    Math.min(alwaysBlackCount, alwaysWhiteCount) >= MIN_PULSE_POINT_COUNT &&
    POINTS_PER_LINE - alwaysBlackCount - alwaysWhiteCount <=
      MAX_DISAGREEMENT_COUNT &&
    countDetailColumns(track, edgeColumns) <= MAX_DETAIL_COLUMN_COUNT
  );
}
