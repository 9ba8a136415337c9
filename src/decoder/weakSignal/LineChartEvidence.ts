'worklet';

import { DEVIATION_HZ, LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { appendToHistory } from '@utils/Statistics';

import { SEGMENT_SAMPLE_COUNT, type Segment } from './SegmentClassifier';

export interface LineChartEvidence {
  /** True while the steady tones are black and white only. */
  isLineChart: boolean;
  recentKinds: Segment['kind'][];
  recentPeaksHz: { black: number[]; white: number[] };
}

const SEGMENTS_PER_LINE = Math.ceil(LINE_WIDTH_PIXELS / SEGMENT_SAMPLE_COUNT);
/** More lines than the gray edge of a horizontal rule can span. */
const EVIDENCE_LINE_COUNT = 3;
/** Of a line's steady segments. Small print gives under 0.03, clouds over 0.9. */
const MAX_GRAY_FRACTION = 0.1;
const ENGAGE_TWO_LEVEL_COUNT = 12;
const RELEASE_TWO_LEVEL_COUNT = 3;
const PEAK_HISTORY_LENGTH = 31;

export function createLineChartEvidence(): LineChartEvidence {
  return {
    isLineChart: false,
    recentKinds: [],
    recentPeaksHz: { black: [-DEVIATION_HZ], white: [DEVIATION_HZ] },
  };
}

function countTwoLevel(kinds: Segment['kind'][]): number {
  return kinds.filter(kind => kind === 'black' || kind === 'white').length;
}

function isGrayLine(kinds: Segment['kind'][]): boolean {
  // A lone gray segment is often just the phase step of a line, in noise.
  const grayCount = kinds.filter(
    (kind, index) => kind === 'gray' && kinds[index - 1] === 'gray',
  ).length;
  return grayCount > MAX_GRAY_FRACTION * (grayCount + countTwoLevel(kinds));
}

export function addSegments(
  evidence: LineChartEvidence,
  segments: Segment[],
): void {
  const { recentKinds, recentPeaksHz } = evidence;
  for (const { kind, peakHz } of segments) {
    appendToHistory(recentKinds, kind, EVIDENCE_LINE_COUNT * SEGMENTS_PER_LINE);
    if (kind === 'black' || kind === 'white') {
      appendToHistory(recentPeaksHz[kind], peakHz, PEAK_HISTORY_LENGTH);
    }
  }
  const lines: Segment['kind'][][] = [];
  for (let index = 0; index < recentKinds.length; index += SEGMENTS_PER_LINE) {
    lines.push(recentKinds.slice(index, index + SEGMENTS_PER_LINE));
  }
  const twoLevelCount = countTwoLevel(recentKinds);
  evidence.isLineChart = evidence.isLineChart
    ? twoLevelCount >= RELEASE_TWO_LEVEL_COUNT && !lines.every(isGrayLine)
    : twoLevelCount >= ENGAGE_TWO_LEVEL_COUNT && !lines.some(isGrayLine);
}
