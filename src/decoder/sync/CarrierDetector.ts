'worklet';

import type { SignalKind } from '@appTypes/Spectrum';
import { PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { clamp } from '@utils/Numbers';

import type { BasebandBlock } from '../Baseband';
import { measureEnvelope } from '../Envelope';

/** -100 dBFS, below the smallest step of a 16-bit converter. */
const SILENCE_POWER = 1e-10;
/** The constancy of a carrier at about -4 dB SNR, where no picture is legible. */
const MIN_CONSTANCY = 0.12;
/** Limits the weight of a block that holds a static crash. */
const CONSTANCY_FLOOR = -0.2;
/** Two blocks of a strong carrier; noise loses evidence on average. */
const REQUIRED_EVIDENCE = 1.2;
/** The spectrum analyzer may report a picture for this long after its end. */
const ANALYZER_LAG_SAMPLE_COUNT = 5 * PIXEL_RATE_HZ;

/** Nine seconds of blocks, which reaches back beyond the onset of a tone. */
const MAX_POSITION_COUNT = 128;

export interface CarrierDetector {
  /** `block` ends at `endPosition`; `signal` is the analyzer's classification. */
  processBlock(
    block: BasebandBlock,
    endPosition: number,
    signal: SignalKind,
  ): void;
  markPresent(position: number): void;
  /** Returns the last position, up to `limit`, at which a station was on the air. */
  getLastPositionBefore(limit: number): number;
}

/** Returns 1 for clean FM, whatever the picture, and 0 for noise or silence. */
function measureEnvelopeConstancy(block: BasebandBlock): number {
  const { meanPower, dispersion } = measureEnvelope(block);
  return meanPower > SILENCE_POWER ? 1 - dispersion : 0;
}

/** Detects the presence of a station with a cumulative sum test. */
export function createCarrierDetector(): CarrierDetector {
  let evidence = 0;
  /** Newest first. */
  const presentPositions = [0];

  function markPresent(position: number): void {
    if (position > presentPositions[0]) {
      presentPositions.unshift(position);
      presentPositions.splice(MAX_POSITION_COUNT);
    }
  }

  return {
    processBlock(block, endPosition, signal) {
      const constancy = Math.max(
        CONSTANCY_FLOOR,
        measureEnvelopeConstancy(block),
      );
      evidence = clamp(
        evidence + constancy - MIN_CONSTANCY,
        0,
        REQUIRED_EVIDENCE,
      );
      if (evidence === REQUIRED_EVIDENCE) {
        markPresent(endPosition);
      } else if (signal === 'picture') {
        // Heavy echo or static hides the constant envelope but not the spectrum.
        markPresent(endPosition - ANALYZER_LAG_SAMPLE_COUNT);
      }
    },
    markPresent,
    getLastPositionBefore: limit =>
      presentPositions.find(position => position <= limit) ?? limit,
  };
}
