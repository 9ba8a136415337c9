'worklet';

import type { SignalKind, SpectrumFrame } from '@appTypes/Spectrum';
import type { BasebandBlock } from '@decoder/Baseband';
import { PIXEL_RATE_HZ } from '@utils/FaxFormat';

import { convertPowerToDb } from './Decibels';
import { createFrequencyTracker } from './FrequencyTrack';
import { createLevelMeter } from './LevelMeter';
import { analyzeLineStructure } from './LineStructure';
import { createOffsetEstimator } from './OffsetEstimator';
import { createPeakTracker } from './PeakTracker';
import {
  createSpectrumAverager,
  getBandPower,
  SPECTRUM_SIZE,
} from './PowerSpectrum';
import { createShortTimeFourier } from './ShortTimeFourier';
import { createSignalClassifier } from './SignalClassifier';
import { createSnrEstimator } from './SnrEstimator';
import { findSpectralPeaks } from './SpectralPeaks';
import { findToneComb } from './ToneComb';
import { computeTrace } from './Trace';
import { FRAME_RATE_HZ, TRACE_MAX_HZ, TRACE_MIN_HZ } from './TraceFormat';

const SILENCE_DBFS = -80;

export interface SpectrumAnalyzer {
  /** Measures the level and clipping of a raw microphone buffer. */
  measureInput(samples: Float32Array): void;
  /** Returns a frame when one ends within `block`, which is not modified. */
  processBlock(block: BasebandBlock): SpectrumFrame | null;
}

export function createSpectrumAnalyzer(): SpectrumAnalyzer {
  const levelMeter = createLevelMeter();
  const frequencyTracker = createFrequencyTracker();
  const averageSpectrum = createSpectrumAverager();
  const trackPeak = createPeakTracker();
  const classifySignal = createSignalClassifier();
  const estimateOffset = createOffsetEstimator();
  const estimateSnr = createSnrEstimator();
  const frames: SpectrumFrame[] = [];
  let frameCount = 0;
  let signal: SignalKind = 'nothing';

  function createFrame(periodogram: Float32Array): SpectrumFrame {
    const powers = averageSpectrum(periodogram);
    const peaks = findSpectralPeaks(powers);
    const peak = trackPeak(peaks, periodogram);
    const comb = findToneComb(powers, peaks);
    const track = frequencyTracker.getTrack(comb ? 1 : 7);
    const lines = analyzeLineStructure(track, signal === 'picture');
    const isSilent =
      convertPowerToDb(getBandPower(powers, TRACE_MIN_HZ, TRACE_MAX_HZ + 450)) <
      SILENCE_DBFS;
    const snrDb = estimateSnr(powers, track);
    signal = classifySignal({ isSilent, peak, comb, lines });
    return {
      seconds: ++frameCount / FRAME_RATE_HZ,
      traceDb: computeTrace(powers),
      peakHz: peak && !isSilent ? peak.frequencyHz : null,
      offsetHz: estimateOffset(signal, comb, lines),
      snrDb: signal === 'nothing' || signal === 'noise' ? null : snrDb,
      signal,
      ...levelMeter.readLevel(),
    };
  }

  const transformBlock = createShortTimeFourier(
    SPECTRUM_SIZE,
    PIXEL_RATE_HZ / FRAME_RATE_HZ,
    ({ powers }) => frames.push(createFrame(powers)),
  );

  return {
    measureInput: levelMeter.addSamples,
    processBlock(block) {
      frequencyTracker.processBlock(block);
      transformBlock(block);
      return frames.pop() ?? null;
    },
  };
}
