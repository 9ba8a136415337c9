'worklet';

import {
  appendToHistory,
  computeMedian,
  computeQuantile,
} from '@utils/Statistics';

import {
  BLOCK_SAMPLE_COUNT,
  createBasebandBlock,
  type BasebandStage,
} from '../Baseband';
import { measureEnvelope } from '../Envelope';
import { appendBlock, copyBlock, getBlockView } from '../SlidingWindow';
import { measurePowerProfile, type PowerProfile } from './PowerProfile';

/** Context that the power profile needs on each side of a block. */
const MARGIN_SAMPLE_COUNT = 8;
const WINDOW_SAMPLE_COUNT = BLOCK_SAMPLE_COUNT + 2 * MARGIN_SAMPLE_COUNT;
/** A window with a steadier envelope holds no crash and is not searched. */
const MIN_DISPERSION = 0.06;

/** The reference power ignores crashes that last up to about 0.4 s. */
const REFERENCE_BLOCK_COUNT = 8;
const REFERENCE_QUANTILE = 0.3;

/** A crash starts above this multiple of the reference power. */
const START_POWER_RATIO = 1.5;
/**
 * Echo and selective fading can make thin lines much stronger than the paper,
 * but their power stays in the fax band.
 */
const START_OUT_OF_BAND_FRACTION = 0.15;
/** Multiples of the noise floor that steady noise rarely reaches. */
const START_FLOOR_RATIO = 20;
const END_FLOOR_RATIO = 4;
/** A crash's tail below this fraction of the reference power is decodable. */
const END_POWER_FRACTION = 0.2;

const FLOOR_STRIDE_SAMPLE_COUNT = 8;
/** About 5 s, so that the report does not flicker between crashes. */
const REPORT_HOLD_BLOCK_COUNT = 70;

function measureNoiseFloor({ outOfBand }: PowerProfile): number {
  const powers: number[] = [];
  for (
    let index = 0;
    index < outOfBand.length;
    index += FLOOR_STRIDE_SAMPLE_COUNT
  ) {
    powers.push(outOfBand[index]);
  }
  return computeQuantile(powers, REFERENCE_QUANTILE);
}

/** Replaces static crashes, short bursts of wideband noise, with zeros. */
export function createStaticBlanker(): BasebandStage {
  const window = createBasebandBlock(WINDOW_SAMPLE_COUNT);
  const delayed = getBlockView(window, MARGIN_SAMPLE_COUNT, BLOCK_SAMPLE_COUNT);
  const profile: PowerProfile = {
    total: new Float32Array(WINDOW_SAMPLE_COUNT),
    outOfBand: new Float32Array(WINDOW_SAMPLE_COUNT),
  };
  const meanPowers: number[] = [];
  const noiseFloors: number[] = [];
  let isInCrash = false;
  let blocksSinceCrash = Infinity;

  function blankCrashes(real: Float32Array, imaginary: Float32Array): void {
    const referencePower = computeQuantile(meanPowers, REFERENCE_QUANTILE);
    // The current floor counts at once, unless a crash fills the window.
    const noiseFloor = Math.max(
      computeMedian(noiseFloors),
      Math.min(noiseFloors[noiseFloors.length - 1], referencePower / 2),
    );
    const startOutOfBand = START_FLOOR_RATIO * noiseFloor;
    const startTotal = START_POWER_RATIO * referencePower + startOutOfBand;
    const endOutOfBand =
      END_FLOOR_RATIO * noiseFloor + END_POWER_FRACTION * referencePower;
    for (let index = 0; index < BLOCK_SAMPLE_COUNT; index++) {
      const total = profile.total[index + MARGIN_SAMPLE_COUNT];
      const outOfBand = profile.outOfBand[index + MARGIN_SAMPLE_COUNT];
      isInCrash = isInCrash
        ? outOfBand > endOutOfBand
        : total > startTotal &&
          outOfBand > startOutOfBand &&
          outOfBand > START_OUT_OF_BAND_FRACTION * total;
      if (isInCrash) {
        real[index] = 0;
        imaginary[index] = 0;
        blocksSinceCrash = 0;
      }
    }
  }

  return {
    delaySampleCount: MARGIN_SAMPLE_COUNT,
    getImpairments: () =>
      blocksSinceCrash < REPORT_HOLD_BLOCK_COUNT ? ['static'] : [],
    processBlock(block) {
      appendBlock(window, block);
      copyBlock(delayed, block);
      const { meanPower, dispersion } = measureEnvelope(window);
      appendToHistory(meanPowers, meanPower, REFERENCE_BLOCK_COUNT);
      blocksSinceCrash++;
      if (dispersion < MIN_DISPERSION) {
        isInCrash = false;
        return;
      }
      measurePowerProfile(window, profile);
      appendToHistory(
        noiseFloors,
        measureNoiseFloor(profile),
        REFERENCE_BLOCK_COUNT,
      );
      blankCrashes(block.real, block.imaginary);
    },
  };
}
