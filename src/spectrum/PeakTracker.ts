'worklet';

import { clamp } from '@utils/Numbers';
import { appendToHistory, getQuantile } from '@utils/Series';
import { computeRobustSigma } from '@utils/Statistics';

import type { SignalEvidence } from './SignalEvidence';
import { CLEAR_PEAK_PROMINENCE, type SpectralPeak } from './SpectralPeaks';

/** Another peak takes over at 3 dB, so that equal sidebands do not alternate. */
const TAKEOVER_POWER_RATIO = 2;
const SAME_PEAK_HZ = 40;
const MEDIAN_FRAME_COUNT = 9;
/** Colored noise can pass for a signal for a frame or two. */
const MIN_FRAME_COUNT = 4;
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

/** Creates a stable readout of the strongest peak; `hasSignal` false resets it. */
export function createPeakTracker(): (
  evidence: SignalEvidence,
  hasSignal: boolean,
) => number | null {
  let frequenciesHz: number[] = [];
  let selectedHz = 0;
  let readoutHz: number | null = null;

  return (evidence, hasSignal) => {
    const { lines } = evidence;
    const peaks = listSignalPeaks(evidence);
    if (!hasSignal) {
      frequenciesHz = [];
      readoutHz = null;
    } else if (peaks.length > 0) {
      selectedHz = selectPeak(peaks, selectedHz).frequencyHz;
      // The phase steps at thin lines move a chart's spectral peak, but not its mode.
      const isPictureMode =
        lines.kind === 'picture' &&
        Math.abs(lines.profile.modeHz - selectedHz) <= SAME_PEAK_HZ;
      appendToHistory(
        frequenciesHz,
        isPictureMode ? lines.profile.modeHz : selectedHz,
        MEDIAN_FRAME_COUNT,
      );
    }
    if (frequenciesHz.length >= MIN_FRAME_COUNT) {
      const medianHz = getQuantile(frequenciesHz, 0.5);
      const sigmaHz = computeRobustSigma(
        frequenciesHz.map(frequencyHz => frequencyHz - medianHz),
      );
      const deadbandHz = clamp(
        DEADBAND_SIGMA_COUNT * sigmaHz,
        MIN_DEADBAND_HZ,
        MAX_DEADBAND_HZ,
      );
      if (readoutHz === null || Math.abs(medianHz - readoutHz) > deadbandHz) {
        readoutHz = medianHz;
      }
    }
    return readoutHz;
  };
}
