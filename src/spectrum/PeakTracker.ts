'worklet';

import { clamp } from '@utils/Numbers';
import {
  appendToHistory,
  computeQuantile,
  computeRobustSigma,
} from '@utils/Statistics';

import type { LineStructure } from './LineStructure';
import type { SignalEvidence } from './SignalEvidence';
import { CLEAR_PEAK_PROMINENCE, type SpectralPeak } from './SpectralPeaks';

/** Another peak takes over at 3 dB, so that equal sidebands do not alternate. */
const TAKEOVER_POWER_RATIO = 2;
/** A chart's peak varies by up to this much from line to line. */
const SAME_PEAK_HZ = 40;
const MEDIAN_FRAME_COUNT = 9;
/** Colored noise can pass for a signal for a frame or two. */
const MIN_FRAME_COUNT = 4;
/** The readout outlasts a pause in speech, but not a picture without a peak. */
const TIMEOUT_FRAME_COUNT = 20;
/** The readout ignores changes within three standard deviations of the peak. */
const DEADBAND_SIGMA_COUNT = 3;
const MIN_DEADBAND_HZ = 0.5;
const MAX_DEADBAND_HZ = 20;

/** Drops the peaks that may be noise: those that are weak and away from the mode. */
function listSignalPeaks({ peaks, lines }: SignalEvidence): SpectralPeak[] {
  return peaks.filter(
    peak =>
      peak.prominence >= CLEAR_PEAK_PROMINENCE ||
      Math.abs(peak.frequencyHz - lines.profile.modeHz) <= SAME_PEAK_HZ,
  );
}

function selectPeak(peaks: SpectralPeak[], previousHz: number): SpectralPeak {
  const [strongest] = peaks;
  const previous = peaks.find(
    peak => Math.abs(peak.frequencyHz - previousHz) <= SAME_PEAK_HZ,
  );
  return previous && TAKEOVER_POWER_RATIO * previous.power >= strongest.power
    ? previous
    : strongest;
}

/** The phase steps at thin lines displace a chart's spectral peak, but not its mode. */
function refinePeak(peakHz: number, { kind, profile }: LineStructure): number {
  const isPictureMode =
    kind === 'picture' && Math.abs(profile.modeHz - peakHz) <= SAME_PEAK_HZ;
  return isPictureMode ? profile.modeHz : peakHz;
}

/** Returns the median of `frequenciesHz`, or `readoutHz` if that is within the deadband. */
function applyDeadband(
  frequenciesHz: number[],
  readoutHz: number | null,
): number {
  // Unlike computeMedian, this never averages two distinct peaks.
  const medianHz = computeQuantile(frequenciesHz, 0.5);
  const sigmaHz = computeRobustSigma(
    frequenciesHz.map(frequencyHz => frequencyHz - medianHz),
  );
  const deadbandHz = clamp(
    DEADBAND_SIGMA_COUNT * sigmaHz,
    MIN_DEADBAND_HZ,
    MAX_DEADBAND_HZ,
  );
  return readoutHz !== null && Math.abs(medianHz - readoutHz) <= deadbandHz
    ? readoutHz
    : medianHz;
}

/** Creates a stable readout of the strongest peak; `hasSignal` false resets it. */
export function createPeakTracker(): (
  evidence: SignalEvidence,
  hasSignal: boolean,
) => number | null {
  let frequenciesHz: number[] = [];
  let selectedHz = 0;
  let readoutHz: number | null = null;
  let peaklessFrameCount = 0;

  return (evidence, hasSignal) => {
    const peaks = listSignalPeaks(evidence);
    peaklessFrameCount = peaks.length > 0 ? 0 : peaklessFrameCount + 1;
    if (!hasSignal || peaklessFrameCount > TIMEOUT_FRAME_COUNT) {
      frequenciesHz = [];
    } else if (peaks.length > 0) {
      selectedHz = selectPeak(peaks, selectedHz).frequencyHz;
      appendToHistory(
        frequenciesHz,
        refinePeak(selectedHz, evidence.lines),
        MEDIAN_FRAME_COUNT,
      );
    }
    readoutHz =
      frequenciesHz.length >= MIN_FRAME_COUNT
        ? applyDeadband(frequenciesHz, readoutHz)
        : null;
    return readoutHz;
  };
}
