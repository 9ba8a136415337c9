'worklet';

import { computeMedian } from '@utils/Statistics';

import {
  convertSamplesPerLineToPpm,
  getLinePosition,
  type LineClock,
} from '../LineClock';
import { type CoherentTimer, unwrapCoherentPositions } from './CoherentTiming';
import { fitCommonSlope, type SlopeFit } from './SlopeFit';

/** 1 ppm: 2 pixels over a chart of 1200 lines. */
const MAX_TRUSTED_ERROR_SAMPLES_PER_LINE = 0.0018;
/** 0.6 ppm: the carrier phase of a fading channel never follows a line so well. */
const MAX_STATIC_ERROR_SAMPLES_PER_LINE = 0.0011;
/** Fading makes the carrier phase walk, which its standard error understates. */
const MAX_COHERENT_ERROR_RATIO = 0.2;
/** No clock is this far off, so such a fit has failed. */
const MAX_CLOCK_ERROR_PPM = 500;
/** A difference of more standard errors than this is taken as real. */
const MIN_SIGNIFICANCE = 2.5;
/** Over fewer lines, slow fading cannot be told from a clock error. */
const MIN_TRUSTED_LINE_COUNT = 20;
/** Only the latest lines give the edge, so that a rate error moves it little. */
export const EDGE_LINE_COUNT = 30;

/** The pulse of one phasing line, measured from its brightness. */
export interface LineTiming {
  lineIndex: number;
  /** The middle of the line, which is halfway between the two transitions. */
  position: number;
  widthPixels: number;
  /** See `getEchoDelay`. */
  echoDelay: number;
}

export interface ClockEstimate {
  clock: LineClock;
  /** Whether the line rate is precise enough to be used for later charts. */
  isRateTrusted: boolean;
}

function fitClock(run: LineTiming[], samplesPerLine: number): LineClock {
  const startPosition = computeMedian(
    run
      .slice(-EDGE_LINE_COUNT)
      .map(
        ({ lineIndex, position }) =>
          position - (lineIndex + 0.5) * samplesPerLine,
      ),
  );
  return { startPosition, samplesPerLine };
}

function fitCoherently(
  runs: LineTiming[][],
  coarseFit: SlopeFit,
  timeLine: CoherentTimer,
): SlopeFit {
  return fitCommonSlope(
    runs.map(run => {
      const clock = fitClock(run, coarseFit.slope);
      const points = run.map(({ lineIndex }) => ({
        x: lineIndex,
        y: timeLine(getLinePosition(clock, lineIndex)),
      }));
      return unwrapCoherentPositions(points, coarseFit.slope);
    }),
  );
}

/**
 * Under echo, a line's timing depends on where it is measured, so the fit is
 * repeated at its own rate. What the last pass still changes counts as error.
 */
function refineCoherently(
  runs: LineTiming[][],
  coarseFit: SlopeFit,
  timeLine: CoherentTimer,
): SlopeFit {
  const first = fitCoherently(runs, coarseFit, timeLine);
  const second = fitCoherently(runs, first, timeLine);
  const { slope, standardError } = fitCoherently(runs, second, timeLine);
  return {
    slope,
    standardError: standardError + Math.abs(slope - second.slope),
  };
}

function isConsistent(fit: SlopeFit, samplesPerLine: number): boolean {
  return (
    Math.abs(fit.slope - samplesPerLine) <= MIN_SIGNIFICANCE * fit.standardError
  );
}

/** The carrier phase is the better clock in noise and the worse one in fading. */
function fitLineLength(
  runs: LineTiming[][],
  timeLine: CoherentTimer,
): SlopeFit {
  const brightnessFit = fitCommonSlope(
    runs.map(run =>
      run.map(({ lineIndex, position, echoDelay }) => ({
        x: lineIndex,
        y: position - echoDelay,
      })),
    ),
  );
  if (brightnessFit.standardError === Infinity) {
    return brightnessFit;
  }
  const coherentFit = refineCoherently(runs, brightnessFit, timeLine);
  const isChannelStatic =
    coherentFit.standardError <= MAX_STATIC_ERROR_SAMPLES_PER_LINE;
  const isCoherentBetter =
    isChannelStatic ||
    (coherentFit.standardError <
      MAX_COHERENT_ERROR_RATIO * brightnessFit.standardError &&
      isConsistent(brightnessFit, coherentFit.slope));
  return isCoherentBetter ? coherentFit : brightnessFit;
}

/**
 * Estimates the clock of the phasing lines. `runs` are separated by lost
 * samples: all of them give the line rate, and the last one gives the edge.
 */
export function estimateClock(
  runs: LineTiming[][],
  assumedSamplesPerLine: number,
  timeLine: CoherentTimer,
): ClockEstimate {
  const fit = fitLineLength(runs, timeLine);
  const isPlausible =
    Math.abs(convertSamplesPerLineToPpm(fit.slope)) <= MAX_CLOCK_ERROR_PPM;
  const isRateTrusted =
    isPlausible &&
    fit.standardError <= MAX_TRUSTED_ERROR_SAMPLES_PER_LINE &&
    runs.flat().length >= MIN_TRUSTED_LINE_COUNT;
  const isUsable =
    isRateTrusted || (isPlausible && !isConsistent(fit, assumedSamplesPerLine));
  const samplesPerLine = isUsable ? fit.slope : assumedSamplesPerLine;
  return {
    clock: fitClock(runs[runs.length - 1], samplesPerLine),
    isRateTrusted,
  };
}
