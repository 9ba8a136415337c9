'worklet';

import type { SignalKind, SpectrumFrame } from '@appTypes/Spectrum';
import type { BasebandBlock } from '@decoder/Baseband';
import { PIXEL_RATE_HZ } from '@utils/FaxFormat';

import { createFrequencyTracker } from './FrequencyTrack';
import { createLevelMeter } from './LevelMeter';
import { analyzeLineStructure } from './LineStructure';
import { createOffsetEstimator } from './OffsetEstimator';
import { createPeakTracker } from './PeakTracker';
import { createSpectrumAverager, SPECTRUM_SIZE } from './PowerSpectrum';
import { createShortTimeFourier } from './ShortTimeFourier';
import { createSignalClassifier } from './SignalClassifier';
import { isSignalPresent } from './SignalDebouncer';
import { detectActivity } from './SignalEvidence';
import { createSnrEstimator } from './SnrEstimator';
import { findSpectralPeaks } from './SpectralPeaks';
import { createSteadyToneDetector } from './SteadyTone';
import { findToneComb } from './ToneComb';
import { computeTrace } from './Trace';
import { FRAME_RATE_HZ } from './TraceFormat';

/** 3.5 s: a shorter track misses pictures at 0 dB SNR; a longer one delays their end. */
const TRACK_LINE_COUNT = 7;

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
  const detectSteadyTone = createSteadyToneDetector();
  const classifySignal = createSignalClassifier();
  const estimateOffset = createOffsetEstimator();
  const estimateSnr = createSnrEstimator();
  const pendingFrames: SpectrumFrame[] = [];
  let frameCount = 0;
  let signal: SignalKind = 'nothing';

  function createFrame(periodogram: Float32Array): SpectrumFrame {
    const powers = averageSpectrum(periodogram);
    const peaks = findSpectralPeaks(powers);
    const comb = findToneComb(peaks);
    // Start and stop tones repeat at the line rate too, and would pass for a picture.
    const track = frequencyTracker.trimTrack(
      comb?.kind === signal ? 1 : TRACK_LINE_COUNT,
    );
    const lines = analyzeLineStructure(track, peaks, signal);
    const evidence = { powers, peaks, comb, track, lines };
    const activity = detectActivity(evidence);
    const peakHz = trackPeak(
      evidence,
      activity === 'signal' || isSignalPresent(signal),
    );
    signal = classifySignal(
      evidence,
      activity,
      detectSteadyTone(periodogram, peakHz),
    );
    return {
      seconds: ++frameCount / FRAME_RATE_HZ,
      traceDb: computeTrace(powers),
      peakHz,
      offsetHz: estimateOffset(evidence, signal),
      snrDb: estimateSnr(evidence, isSignalPresent(signal)),
      signal,
      ...levelMeter.readLevel(),
    };
  }

  const transformBlock = createShortTimeFourier(
    SPECTRUM_SIZE,
    PIXEL_RATE_HZ / FRAME_RATE_HZ,
    ({ powers }) => pendingFrames.push(createFrame(powers.slice())),
  );

  return {
    measureInput: levelMeter.addSamples,
    processBlock(block) {
      frequencyTracker.processBlock(block);
      transformBlock(block);
      return pendingFrames.pop() ?? null;
    },
  };
}
