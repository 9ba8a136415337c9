'worklet';

import { appendToHistory, computeMedian } from '@utils/Statistics';

import {
  BLOCK_SAMPLE_COUNT,
  createBasebandBlock,
  type BasebandBlock,
  type CleaningStage,
  type SignalContext,
} from '../Baseband';
import { measureEnvelope } from '../Envelope';
import { appendBlock, appendValues, getBlockView } from '../SlidingWindow';
import { createBlankConcealer } from './BlankConcealer';
import type { SignalModel } from './DarknessEstimator';
import {
  createLineChartDecoder,
  LOOKAHEAD_SEGMENT_COUNT,
  MARGIN_SAMPLE_COUNT,
  WINDOW_SAMPLE_COUNT,
} from './LineChartDecoder';
import { addSegments, createLineChartEvidence } from './LineChartEvidence';
import {
  createSegmentClassifier,
  SEGMENT_SAMPLE_COUNT,
} from './SegmentClassifier';

export interface WeakSignalDetector extends CleaningStage {
  /**
   * Replaces the discriminator's `brightness` in place. `tuned` is the block
   * before the band-pass filter.
   */
  processBlock(
    tuned: BasebandBlock,
    brightness: Float32Array,
    context: SignalContext,
  ): void;
}

const LOOKAHEAD_SAMPLE_COUNT = LOOKAHEAD_SEGMENT_COUNT * SEGMENT_SAMPLE_COUNT;

/** Envelope dispersions in white noise at about 22 and 24 dB SNR. */
const ENGAGE_DISPERSION = 0.015;
const RELEASE_DISPERSION = 0.01;
/** About -4 dB SNR; the envelope cannot resolve lower ratios. */
const MAX_DISPERSION = 0.96;
const DISPERSION_BLOCK_COUNT = 7;

/** The signal's part of the power, for FM in Gaussian noise. */
function computeSignalFraction(dispersion: number): number {
  return Math.sqrt(1 - Math.min(dispersion, MAX_DISPERSION));
}

/** `filterDelaySampleCount` is the delay of `brightness` relative to `tuned`. */
export function createWeakSignalDetector(
  filterDelaySampleCount: number,
): WeakSignalDetector {
  const delaySampleCount = LOOKAHEAD_SAMPLE_COUNT - filterDelaySampleCount;
  const samples = createBasebandBlock(
    MARGIN_SAMPLE_COUNT + BLOCK_SAMPLE_COUNT + LOOKAHEAD_SAMPLE_COUNT,
  );
  const window = getBlockView(samples, 0, WINDOW_SAMPLE_COUNT);
  const delayLine = new Float32Array(BLOCK_SAMPLE_COUNT + delaySampleCount);
  const concealBlanks = createBlankConcealer();
  const classifySegments = createSegmentClassifier();
  const decoder = createLineChartDecoder();
  const dispersions: number[] = [];
  let evidence = createLineChartEvidence();

  /** Updates the evidence. Returns null unless it shows a noisy line chart. */
  function estimateModel(
    tuned: BasebandBlock,
    { state }: SignalContext,
  ): SignalModel | null {
    const envelope = measureEnvelope(window);
    appendToHistory(dispersions, envelope.dispersion, DISPERSION_BLOCK_COUNT);
    const dispersion = computeMedian(dispersions);
    const minDispersion = evidence.isLineChart
      ? RELEASE_DISPERSION
      : ENGAGE_DISPERSION;
    if (dispersion < minDispersion || state === 'listening') {
      evidence = createLineChartEvidence();
      return null;
    }
    addSegments(
      evidence,
      classifySegments(tuned, computeSignalFraction(dispersion)),
    );
    if (!evidence.isLineChart) {
      return null;
    }
    // A fade passes within a block or two, so this block's own envelope counts.
    const signalFraction = computeSignalFraction(envelope.dispersion);
    return {
      blackHz: computeMedian(evidence.recentPeaksHz.black),
      whiteHz: computeMedian(evidence.recentPeaksHz.white),
      signalPower: signalFraction * envelope.meanPower,
      noisePower: (1 - signalFraction) * envelope.meanPower,
    };
  }

  return {
    delaySampleCount,
    getImpairments: () => (evidence.isLineChart ? ['noise'] : []),
    processBlock(tuned, brightness, context) {
      appendBlock(samples, tuned);
      appendValues(delayLine, brightness);
      brightness.set(delayLine.subarray(0, BLOCK_SAMPLE_COUNT));
      concealBlanks(window, brightness);
      const wasEngaged = evidence.isLineChart;
      const model = estimateModel(tuned, context);
      if (model !== null) {
        decoder.decodeBlock(window, model, evidence.recentKinds, brightness);
      } else if (wasEngaged) {
        decoder.reset();
      }
    },
  };
}
