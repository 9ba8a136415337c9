'worklet';

import type { AlignmentSegment } from '@appTypes/FaxImage';
import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import { createJumpDetector } from './JumpDetector';
import { MAX_DRIFT_PIXELS, type Jump } from './JumpVerification';
import { createSlantEstimator } from './SlantEstimator';
import { createSlantTracker } from './SlantTracker';

/** The ±300 ppm of the clocks, plus a margin for a stale stored rate. */
const MAX_UNPHASED_ERROR_PPM = 400;
/** Phasing in fading is off by tens of ppm; a wider search would find fronts. */
const MAX_UNTRUSTED_ERROR_PPM = 150;
/** Beyond this, parallel lines slope by design. */
const MAX_TRUSTED_ERROR_PPM = 40;
const BAND_SPACING_LINES = 8;

export interface LineAligner {
  /** Returns the chart's whole alignment if this line changed it. */
  addLine(pixels: Uint8Array): AlignmentSegment[] | null;
  /**
   * Returns the pixels to add to the line clock before the next line is sampled.
   * A circular shift takes the start of a line from the line below, so only
   * moving the clock removes a jump without leaving a one-line step.
   */
  takeClockShift(): number;
}

/** Lost samples move the picture left, even by more than half a line. */
function unwrapShift(shiftPixels: number): number {
  return shiftPixels > MAX_DRIFT_PIXELS
    ? shiftPixels - LINE_WIDTH_PIXELS
    : shiftPixels;
}

function buildAlignment(slope: number, jumps: Jump[]): AlignmentSegment[] {
  let totalShiftPixels = 0;
  return [{ firstLine: 0, shiftPixels: 0 }, ...jumps]
    .sort((first, second) => first.firstLine - second.firstLine)
    .map(({ firstLine, shiftPixels }) => {
      totalShiftPixels += shiftPixels;
      return {
        firstLine,
        offsetPixels: totalShiftPixels + slope * firstLine,
        slantPerKLines: 1000 * slope,
      };
    });
}

/**
 * `isPhased` is true when phasing gave the chart's edge, and `isRateTrusted` when
 * it also gave a precise line rate, which fading prevents.
 */
export function createLineAligner(
  isPhased: boolean,
  isRateTrusted = isPhased,
): LineAligner {
  const maxPhasedErrorPpm = isRateTrusted
    ? MAX_TRUSTED_ERROR_PPM
    : MAX_UNTRUSTED_ERROR_PPM;
  const maxErrorPpm = isPhased ? maxPhasedErrorPpm : MAX_UNPHASED_ERROR_PPM;
  const slantEstimator = createSlantEstimator(
    (maxErrorPpm * LINE_WIDTH_PIXELS) / 1e6,
    BAND_SPACING_LINES,
  );
  const trackSlant = createSlantTracker(slantEstimator);
  const jumpDetector = createJumpDetector(isPhased);
  const jumps: Jump[] = [];
  let alignment: AlignmentSegment[] = [];
  let reportedAlignment = alignment;
  let pendingShiftPixels = 0;
  let slope = 0;
  let lineCount = 0;

  function setSlope(newSlope: number): void {
    if (newSlope !== slope) {
      slope = newSlope;
      alignment = buildAlignment(slope, jumps);
      // The uncorrected slant may have hidden a jump.
      jumpDetector.rescanFrom(0);
    }
  }

  function addJump(jump: Jump): void {
    slantEstimator.addJump(jump.firstLine, jump.shiftPixels);
    jumps.push(jump);
    alignment = buildAlignment(slope, jumps);
  }

  return {
    addLine(pixels) {
      lineCount++;
      slantEstimator.addLine(pixels);
      const jump = jumpDetector.addLine(pixels, alignment);
      if (jump) {
        addJump(jump);
        jumpDetector.rescanFrom(jump.firstLine);
        pendingShiftPixels += unwrapShift(jump.shiftPixels);
      }
      setSlope(trackSlant(lineCount));
      const hasChanged = alignment !== reportedAlignment;
      reportedAlignment = alignment;
      return hasChanged ? alignment : null;
    },
    takeClockShift() {
      const shiftPixels = pendingShiftPixels;
      if (shiftPixels !== 0) {
        addJump({ firstLine: lineCount, shiftPixels: -shiftPixels });
        pendingShiftPixels = 0;
      }
      return shiftPixels;
    },
  };
}
