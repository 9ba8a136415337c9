'worklet';

import { CENTER_HZ, START_TONE_HZ, STOP_TONE_HZ } from '@utils/FaxFormat';
import { wrapSigned } from '@utils/Numbers';

import { MIN_POWER } from './Decibels';
import { getTonePower } from './PowerSpectrum';
import type { SpectralPeak } from './SpectralPeaks';

interface CombModel {
  kind: 'startTone' | 'stopTone';
  spacingHz: number;
  /** Power fractions of the carrier and each sideband, for square-wave FM. */
  powerFractions: number[];
}

const COMB_MODELS: CombModel[] = [
  {
    kind: 'startTone',
    spacingHz: START_TONE_HZ,
    powerFractions: [0.171, 0.298, 0.109, 0.0035, 0.0027],
  },
  {
    kind: 'stopTone',
    spacingHz: STOP_TONE_HZ,
    powerFractions: [0.497, 0.219, 0.03, 0.0001, 0.0013],
  },
];
const SPACING_TOLERANCE_HZ = 3;
const MIN_COMPONENT_COUNT = 3;
/** Leaves room for a whistle that is stronger than the whole comb. */
const MIN_COMB_POWER_FRACTION = 0.3;
/** The third component is within 25 dB of the first, even in a selective fade. */
const MIN_THIRD_COMPONENT_RATIO = 0.003;
/** The strongest peak may be a whistle, so the next one is tried too. */
const ANCHOR_PEAK_COUNT = 2;
const MIN_COMPONENT_HZ = 400;
const MAX_COMPONENT_HZ = 3100;
/** A receiver's filter may remove any component above this. */
const PASSBAND_MAX_HZ = 2650;
/** The noise floor is read this far to each side of a component. */
const FLOOR_DISTANCE_HZ = 50;

export interface CarrierCandidate {
  offsetHz: number;
  /** Negative log-likelihood; 0 is a perfect fit to the model. */
  cost: number;
}

export interface ToneComb {
  kind: CombModel['kind'];
  /** One for each component that could be the carrier. */
  candidates: CarrierCandidate[];
}

interface Component {
  frequencyHz: number;
  power: number;
  floorPower: number;
}

function sumPowers(items: { power: number }[]): number {
  return items.reduce((sum, item) => sum + item.power, 0);
}

function isComb(
  peaks: SpectralPeak[],
  anchorHz: number,
  spacingHz: number,
): boolean {
  const members = peaks.filter(
    peak =>
      Math.abs(wrapSigned(peak.frequencyHz - anchorHz, spacingHz)) <=
      SPACING_TOLERANCE_HZ,
  );
  if (members.length < MIN_COMPONENT_COUNT) {
    return false;
  }
  const [first, second, third] = members;
  const indexes = [first, second, third].map(peak =>
    Math.round((peak.frequencyHz - anchorHz) / spacingHz),
  );
  return (
    indexes.some(index => indexes.includes(index + 1)) &&
    third.power >= MIN_THIRD_COMPONENT_RATIO * first.power &&
    sumPowers(members) >= MIN_COMB_POWER_FRACTION * sumPowers(peaks)
  );
}

function measureComponents(
  powers: Float32Array,
  anchorHz: number,
  spacingHz: number,
): Component[] {
  const components: Component[] = [];
  const lowestHz =
    anchorHz -
    spacingHz * Math.floor((anchorHz - MIN_COMPONENT_HZ) / spacingHz);
  for (
    let frequencyHz = lowestHz;
    frequencyHz <= MAX_COMPONENT_HZ;
    frequencyHz += spacingHz
  ) {
    const lowerFloor = getTonePower(powers, frequencyHz - FLOOR_DISTANCE_HZ);
    const upperFloor = getTonePower(powers, frequencyHz + FLOOR_DISTANCE_HZ);
    components.push({
      frequencyHz,
      power: getTonePower(powers, frequencyHz) + MIN_POWER,
      floorPower: (lowerFloor + upperFloor) / 2,
    });
  }
  return components;
}

/**
 * Sums the Itakura-Saito divergence, which suits fading and echo: a missing
 * component costs little, and an unexpected one costs much.
 */
function measureFitCost(
  components: Component[],
  carrierIndex: number,
  model: CombModel,
): number {
  const totalPower = sumPowers(components);
  return components.reduce(
    (cost, { frequencyHz, power, floorPower }, index) => {
      const fraction =
        model.powerFractions[Math.abs(index - carrierIndex)] ?? 0;
      const tolerance = 0.002 * totalPower;
      const ratio =
        (power + tolerance) / (fraction * totalPower + floorPower + tolerance);
      const mayBeFiltered = frequencyHz > PASSBAND_MAX_HZ && ratio < 1;
      return mayBeFiltered ? cost : cost + ratio - Math.log(ratio) - 1;
    },
    0,
  );
}

/** Finds the evenly spaced spectral components of a start or stop tone. */
export function findToneComb(
  powers: Float32Array,
  peaks: SpectralPeak[],
): ToneComb | null {
  for (const { frequencyHz: anchorHz } of peaks.slice(0, ANCHOR_PEAK_COUNT)) {
    const model = COMB_MODELS.find(({ spacingHz }) =>
      isComb(peaks, anchorHz, spacingHz),
    );
    if (model) {
      const components = measureComponents(powers, anchorHz, model.spacingHz);
      const candidates = components.map(({ frequencyHz }, index) => ({
        offsetHz: frequencyHz - CENTER_HZ,
        cost: measureFitCost(components, index, model),
      }));
      return { kind: model.kind, candidates };
    }
  }
  return null;
}
