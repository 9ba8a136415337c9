'worklet';

import { DEVIATION_HZ } from '@utils/FaxFormat';

import {
  getLastLines,
  POINTS_PER_LINE,
  type TrackPoint,
} from './FrequencyTrack';

const LINE_COUNT = 3;
/** Cabin echo disturbs the track for up to 75 ms after a pulse. */
const SETTLING_COLUMN_COUNT = 10;
/** A strong reflection repeats the pulse after a gap of a few columns. */
const MAX_PULSE_GAP_COUNT = 6;
/** Columns in which the lines differ, through noise, static or a fade. */
const MAX_DIFFERING_COLUMN_COUNT = 20;
/** A chart with a black margin has one pulse a line too, but more detail than this. */
const MAX_DETAIL_COLUMN_COUNT = 2;

/** In how many of the last lines one position of the line is a pulse, or steady. */
interface Column {
  pulseCount: number;
  steadyCount: number;
}

function foldLines(lines: TrackPoint[], backgroundHz: number): Column[] {
  const columns: Column[] = [];
  for (let firstIndex = 0; firstIndex < POINTS_PER_LINE; firstIndex++) {
    let pulseCount = 0;
    let steadyCount = 0;
    for (
      let index = firstIndex;
      index < lines.length;
      index += POINTS_PER_LINE
    ) {
      const { frequencyHz, isSteady } = lines[index];
      pulseCount += Math.abs(frequencyHz - backgroundHz) > DEVIATION_HZ ? 1 : 0;
      steadyCount += isSteady ? 1 : 0;
    }
    columns.push({ pulseCount, steadyCount });
  }
  return columns;
}

function isBackground(column: Column): boolean {
  return column.pulseCount < LINE_COUNT / 2;
}

/** The run may wrap around the end of the line. */
function findLongestBackgroundRun(columns: Column[]): Column[] {
  const repeated = columns.concat(columns);
  let longestEnd = 0;
  let longestLength = 0;
  let runLength = 0;
  for (let index = 0; index < repeated.length; index++) {
    runLength = isBackground(repeated[index]) ? runLength + 1 : 0;
    if (runLength > longestLength) {
      longestLength = runLength;
      longestEnd = index + 1;
    }
  }
  return repeated.slice(longestEnd - longestLength, longestEnd);
}

/** Tests whether the last lines hold one pulse on `backgroundHz`, and nothing else. */
export function hasPhasingPattern(
  track: TrackPoint[],
  backgroundHz: number,
): boolean {
  const columns = foldLines(getLastLines(track, LINE_COUNT), backgroundHz);
  const differingColumns = columns.filter(
    ({ pulseCount }) => pulseCount > 0 && pulseCount < LINE_COUNT,
  );
  if (
    differingColumns.length > MAX_DIFFERING_COLUMN_COUNT ||
    !columns.some(({ pulseCount }) => pulseCount === LINE_COUNT)
  ) {
    return false;
  }
  const background = findLongestBackgroundRun(columns);
  const gapCount = columns.filter(isBackground).length - background.length;
  const detailColumns = background
    .slice(SETTLING_COLUMN_COUNT)
    .filter(({ steadyCount }) => steadyCount === 0);
  return (
    gapCount <= MAX_PULSE_GAP_COUNT &&
    detailColumns.length <= MAX_DETAIL_COLUMN_COUNT
  );
}
