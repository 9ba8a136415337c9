'worklet';

import { appendToHistory, computeMedian } from '@utils/Statistics';

import {
  BLOCK_SAMPLE_COUNT,
  createBasebandBlock,
  type BasebandBlock,
  type BasebandStage,
  type SignalContext,
} from '../Baseband';
import { measureEnvelope } from '../Envelope';
import { copyBlock } from '../SlidingWindow';
import { createCarrierSearch } from './CarrierSearch';
import {
  getCarrierPower,
  measureCarrier,
  subtractCarrier,
  type Carrier,
} from './CarrierTracker';

interface Whistle {
  carrier: Carrier;
  /** Until it is confirmed, the carrier is tracked but the signal is unchanged. */
  status: 'candidate' | 'confirmed' | 'rejected';
  /** Per block: the envelope's power variance after subtraction over before. */
  varianceRatios: number[];
  /** The same for the dispersion, which rises if only noise remains. */
  dispersionRatios: number[];
}

const MAX_WHISTLE_COUNT = 2;
const SEARCH_INTERVAL_BLOCK_COUNT = 2;
const EVIDENCE_BLOCK_COUNT = 7;
/** Subtracting a whistle steadies the envelope; subtracting fax does the reverse. */
const CONFIRM_VARIANCE_RATIO = 0.85;
/** The tracked carrier decays below this once the whistle stops. */
const MIN_POWER_FRACTION = 0.002;
/** Subtraction adds this much power only if a strong whistle stopped or jumped. */
const MAX_POWER_RATIO = 1.3;
/** Twice the power fraction of the weakest whistle worth a search. */
const MIN_DISPERSION = 0.01;

function getStatus({
  status,
  varianceRatios,
  dispersionRatios,
}: Whistle): Whistle['status'] {
  if (varianceRatios.length < EVIDENCE_BLOCK_COUNT) {
    return 'candidate';
  }
  const varianceRatio = computeMedian(varianceRatios);
  const isWhistle =
    status === 'confirmed'
      ? varianceRatio < 1
      : varianceRatio < CONFIRM_VARIANCE_RATIO &&
        computeMedian(dispersionRatios) < 1;
  return isWhistle ? 'confirmed' : 'rejected';
}

/** Subtracts steady carriers that are not part of the fax. */
export function createWhistleCanceller(): BasebandStage {
  const findCarrierHz = createCarrierSearch();
  const remainder = createBasebandBlock(BLOCK_SAMPLE_COUNT);
  let whistles: Whistle[] = [];
  let blockIndex = 0;

  function cancelWhistle(block: BasebandBlock, whistle: Whistle): void {
    copyBlock(block, remainder);
    subtractCarrier(remainder, whistle.carrier);
    const before = measureEnvelope(block);
    const after = measureEnvelope(remainder);
    const powerRatio = after.meanPower / before.meanPower;
    const dispersionRatio =
      after.dispersion / Math.max(before.dispersion, Number.EPSILON);
    appendToHistory(
      whistle.dispersionRatios,
      dispersionRatio,
      EVIDENCE_BLOCK_COUNT,
    );
    appendToHistory(
      whistle.varianceRatios,
      dispersionRatio * powerRatio ** 2,
      EVIDENCE_BLOCK_COUNT,
    );
    const hasStopped =
      powerRatio > MAX_POWER_RATIO ||
      getCarrierPower(whistle.carrier) < MIN_POWER_FRACTION * before.meanPower;
    whistle.status = hasStopped ? 'rejected' : getStatus(whistle);
    if (whistle.status === 'confirmed') {
      copyBlock(remainder, block);
    }
  }

  function searchForWhistle(
    block: BasebandBlock,
    { offsetHz }: SignalContext,
  ): void {
    const frequencyHz = findCarrierHz(block, offsetHz);
    if (
      frequencyHz !== null &&
      whistles.every(({ status }) => status === 'confirmed')
    ) {
      const whistle: Whistle = {
        carrier: measureCarrier(block, frequencyHz),
        status: 'candidate',
        varianceRatios: [],
        dispersionRatios: [],
      };
      cancelWhistle(block, whistle);
      whistles.push(whistle);
    }
  }

  return {
    delaySampleCount: 0,
    getImpairments: () =>
      whistles.some(({ status }) => status === 'confirmed') ? ['whistle'] : [],
    processBlock(block, context) {
      whistles.forEach(whistle => cancelWhistle(block, whistle));
      blockIndex++;
      // The start and stop tones are combs of steady carriers.
      const isComb =
        context.signal === 'startTone' || context.signal === 'stopTone';
      if (
        !isComb &&
        blockIndex % SEARCH_INTERVAL_BLOCK_COUNT === 0 &&
        whistles.length < MAX_WHISTLE_COUNT &&
        measureEnvelope(block).dispersion > MIN_DISPERSION
      ) {
        searchForWhistle(block, context);
      }
      whistles = whistles.filter(({ status }) => status !== 'rejected');
    },
  };
}
