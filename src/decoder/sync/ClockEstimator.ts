'worklet';

import { wrapSigned } from '@utils/Numbers';
import { computeMedian } from '@utils/Statistics';

import { convertSamplesPerLineToPpm, type LineClock } from '../LineClock';
import { COHERENT_PERIOD_SAMPLES } from './CoherentTiming';
import { fitCommonSlope, type Point, type SlopeFit } from './SlopeFit';

/** 1 ppm: 2 pixels over a chart of 1200 lines. */
const MAX_TRUSTED_ERROR_SAMPLES_PER_LINE = 0.0018;
/** 0.5 ppm: the carrier phase of a fading channel never follows a line so well. */
const MAX_STATIC_ERROR_SAMPLES_PER_LINE = 0.0009;
/** Fading makes the carrier phase walk, which its standard error understates. */
const MAX_COHERENT_ERROR_RATIO = 0.2;
/** No clock is this far off, so such a fit has failed. */
const MAX_CLOCK_ERROR_PPM = 500;
/** A difference of more standard errors than this is taken as real. */
const SIGNIFICANT_ERROR_COUNT = 2.5;
/** Over fewer lines, slow fading cannot be told from a clock error. */
const MIN_TRUSTED_LINE_COUNT = 20;
/** Low enough that one static crash cannot slip the unwrapping by a period. */
const UNWRAP_GAIN = 0.4;
/** The latest lines, on which the echo equalizer has had the longest to adapt. */
const EDGE_LINE_COUNT = 30;

/** Two measurements of where the middle of one phasing line lies. */
export interface LineTiming {
  lineIndex: number;
  widthPixels: number;
  /** From the brightness of the pulse. */
  position: number;
  /** From the carrier phase; see `measureCoherentPosition`. */
  coherentPosition: number;
}

export interface ClockEstimate {
  clock: LineClock;
  /** Whether the line rate is precise enough to be used for later charts. */
  isTrusted: boolean;
}

function unwrapCoherentPositions(
  timings: LineTiming[],
  samplesPerLine: number,
): Point[] {
  let intercept =
    timings[0].coherentPosition - timings[0].lineIndex * samplesPerLine;
  return timings.map(({ lineIndex, coherentPosition }) => {
    const expected = intercept + lineIndex * samplesPerLine;
    const error = wrapSigned(
      coherentPosition - expected,
      COHERENT_PERIOD_SAMPLES,
    );
    intercept += UNWRAP_GAIN * error;
    return { x: lineIndex, y: expected + error };
  });
}

/**
 * When one tone fades, the echo of the other delays the transition to it. That
 * changes the pulse's width, and delays its center by half of the change.
 */
function removeEchoDelays(timings: LineTiming[]): Point[] {
  const usualWidth = computeMedian(timings.map(timing => timing.widthPixels));
  return timings.map(({ lineIndex, position, widthPixels }) => ({
    x: lineIndex,
    y: position - Math.abs(widthPixels - usualWidth) / 2,
  }));
}

function isConsistent(fit: SlopeFit, samplesPerLine: number): boolean {
  return (
    Math.abs(fit.slope - samplesPerLine) <=
    SIGNIFICANT_ERROR_COUNT * fit.standardError
  );
}

/** The carrier phase is the better clock in noise and the worse one in fading. */
function fitLineLength(runs: LineTiming[][]): SlopeFit {
  const brightnessFit = fitCommonSlope(runs.map(removeEchoDelays));
  const coherentFit = fitCommonSlope(
    runs.map(run => unwrapCoherentPositions(run, brightnessFit.slope)),
  );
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
): ClockEstimate {
  const fit = fitLineLength(runs);
  const isTrusted =
    fit.standardError <= MAX_TRUSTED_ERROR_SAMPLES_PER_LINE &&
    runs.flat().length >= MIN_TRUSTED_LINE_COUNT;
  const overridesAssumedRate =
    !isConsistent(fit, assumedSamplesPerLine) &&
    Math.abs(convertSamplesPerLineToPpm(fit.slope)) <= MAX_CLOCK_ERROR_PPM;
  const samplesPerLine =
    isTrusted || overridesAssumedRate ? fit.slope : assumedSamplesPerLine;
  const startPosition = computeMedian(
    runs[runs.length - 1]
      .slice(-EDGE_LINE_COUNT)
      .map(
        ({ lineIndex, position }) =>
          position - (lineIndex + 0.5) * samplesPerLine,
      ),
  );
  return { clock: { startPosition, samplesPerLine }, isTrusted };
}
