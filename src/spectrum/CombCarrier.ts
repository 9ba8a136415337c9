'worklet';

import { DEVIATION_HZ } from '@utils/FaxFormat';
import { clamp, wrapUnsigned } from '@utils/Numbers';

import { LEVEL_TOLERANCE_HZ } from './FrequencyTrack';
import { getTonePower } from './PowerSpectrum';
import { sumPowers } from './SpectralPeaks';
import type { ToneComb } from './ToneComb';

/** The front end's passband, less the part that engine rumble masks. */
const MIN_COMPONENT_HZ = 400;
const MAX_COMPONENT_HZ = 3100;
/** A receiver's filter may attenuate the components above this, at up to this slope. */
const PASSBAND_MAX_HZ = 2600;
const MAX_FILTER_SLOPE_DB_PER_HZ = 0.05;
/** The noise floor is read this far to each side of a component. */
const FLOOR_DISTANCE_HZ = 50;
/** Components below -27 dB depend on the transmitter's filter, so they are ignored. */
const NEGLIGIBLE_POWER_FRACTION = 0.002;
/** The best carrier must be about 12 times as likely as the second best. */
const MIN_COST_MARGIN = 2.5;
/** A worse fit means a channel so uneven that the margin cannot be trusted. */
const MAX_COST = 4;
/** From here on, the start tone's second upper sideband is outside the passband. */
const MIN_HIGH_CARRIER_HZ = 2200;
/** A fade can favor a sideband; the dial rarely moves by exactly one spacing. */
const EXPECTED_CARRIER_BONUS = 5;

interface Component {
  frequencyHz: number;
  power: number;
  floorPower: number;
}

/** Measures every position of `comb` in the band, whether it has a peak or not. */
function measureComponents(powers: Float32Array, comb: ToneComb): Component[] {
  const lowestHz =
    MIN_COMPONENT_HZ +
    wrapUnsigned(
      comb.components[0].frequencyHz - MIN_COMPONENT_HZ,
      comb.spacingHz,
    );
  const components: Component[] = [];
  for (
    let frequencyHz = lowestHz;
    frequencyHz <= MAX_COMPONENT_HZ;
    frequencyHz += comb.spacingHz
  ) {
    const lowerFloor = getTonePower(powers, frequencyHz - FLOOR_DISTANCE_HZ);
    const upperFloor = getTonePower(powers, frequencyHz + FLOOR_DISTANCE_HZ);
    components.push({
      frequencyHz,
      power: getTonePower(powers, frequencyHz),
      floorPower: (lowerFloor + upperFloor) / 2,
    });
  }
  return components;
}

/** Returns the power fraction of sideband `order` of square-wave FM; 0 is the carrier. */
function getSidebandFraction(order: number, spacingHz: number): number {
  const modulationIndex = DEVIATION_HZ / spacingHz;
  const amplitude =
    (2 *
      modulationIndex *
      Math.sin(((modulationIndex - order) * Math.PI) / 2)) /
    (Math.PI * (modulationIndex ** 2 - order ** 2));
  return amplitude ** 2;
}

/** Returns the largest power ratio by which a receiver may attenuate `frequencyHz`. */
function getMaxFilterLoss(frequencyHz: number): number {
  const lossDb =
    MAX_FILTER_SLOPE_DB_PER_HZ * Math.max(0, frequencyHz - PASSBAND_MAX_HZ);
  return 10 ** (lossDb / 10);
}

/**
 * Sums the Itakura-Saito divergence, the negative log-likelihood under fading
 * or echo: a missing component costs little, and an unexpected one costs much.
 */
function measureFitCost(
  components: Component[],
  carrierIndex: number,
  spacingHz: number,
): number {
  const totalPower = sumPowers(components);
  const negligiblePower = NEGLIGIBLE_POWER_FRACTION * totalPower;
  return components.reduce(
    (cost, { frequencyHz, power, floorPower }, index) => {
      const expectedPower =
        floorPower +
        totalPower * getSidebandFraction(index - carrierIndex, spacingHz);
      const ratio =
        (power + negligiblePower) / (expectedPower + negligiblePower);
      const unexplainedRatio = clamp(
        1,
        ratio,
        ratio * getMaxFilterLoss(frequencyHz),
      );
      return cost + unexplainedRatio - Math.log(unexplainedRatio) - 1;
    },
    0,
  );
}

/** Returns the frequency of the central component of `comb`, or null if ambiguous. */
export function findCombCarrier(
  powers: Float32Array,
  comb: ToneComb,
  expectedHz: number | null,
): number | null {
  const components = measureComponents(powers, comb);
  const candidates = components.map(({ frequencyHz }, index) => {
    const isExpected =
      expectedHz !== null &&
      Math.abs(frequencyHz - expectedHz) <= LEVEL_TOLERANCE_HZ;
    const cost = measureFitCost(components, index, comb.spacingHz);
    return {
      frequencyHz,
      cost: isExpected ? cost - EXPECTED_CARRIER_BONUS : cost,
    };
  });
  const [best, secondBest] = candidates.sort(
    (first, second) => first.cost - second.cost,
  );
  if (best.cost > MAX_COST) {
    return null;
  }
  if (secondBest.cost - best.cost >= MIN_COST_MARGIN) {
    return best.frequencyHz;
  }
  // The filter hides the upper sidebands of a high carrier, but not the direction.
  const lowerHz = Math.min(best.frequencyHz, secondBest.frequencyHz);
  return lowerHz >= MIN_HIGH_CARRIER_HZ ? lowerHz : null;
}
