'worklet';

import { MIN_POWER } from '@spectrum/Decibels';

import { createBasebandBlock, type BasebandBlock } from '../Baseband';
import {
  addComplex,
  computePower,
  multiplyComplex,
  scaleComplex,
} from './Complex';
import {
  FRAME_SAMPLE_COUNT,
  measureReceivedPower,
  type TaperedFrame,
} from './TaperedFrame';

/** 4.4 ms, beyond the delay spread of all but disturbed sky paths. */
export const MAX_DELAY_SAMPLE_COUNT = 16;
/** Shorter lags respond to any tilt of the passband; the tracker reaches them. */
const MIN_SEARCHED_LAG = 3;
const AVERAGING_GAIN = 0.04;
/** A steady tone is the same at every lag, and must not divide by zero. */
const DIAGONAL_LOADING = 0.003;

export interface DelayProfile {
  /** By lag, the mean fraction of the envelope ripple that a second path explains. */
  rippleFractions: number[];
  /** By lag, the same power as a fraction of the received power. */
  powerFractions: number[];
  /** `frame.source` must be the limited input. */
  addFrame(frame: TaperedFrame): void;
  findPeakLag(): number;
}

/** Writes the circular correlation of the signals with these two spectra. */
function correlateWithSource(
  frame: TaperedFrame,
  spectrum: BasebandBlock,
  output: BasebandBlock,
): void {
  const { real: sourceReal, imaginary: sourceImaginary } = frame.source;
  const { real, imaginary } = spectrum;
  for (let bin = 0; bin < FRAME_SAMPLE_COUNT; bin++) {
    output.real[bin] =
      real[bin] * sourceReal[bin] + imaginary[bin] * sourceImaginary[bin];
    output.imaginary[bin] =
      imaginary[bin] * sourceReal[bin] - real[bin] * sourceImaginary[bin];
  }
  frame.transform(output.imaginary, output.real);
}

export function createDelayProfile(): DelayProfile {
  const crossCorrelation = createBasebandBlock(FRAME_SAMPLE_COUNT);
  const autocorrelation = createBasebandBlock(FRAME_SAMPLE_COUNT);
  const rippleFractions = new Array<number>(MAX_DELAY_SAMPLE_COUNT + 1).fill(0);
  const powerFractions = [...rippleFractions];

  /** The least-squares gain from adding a path at `lag` to the one at 0. */
  function computeExplainedPower(lag: number, binScale: number): number {
    const getValue = ({ real, imaginary }: BasebandBlock, index: number) =>
      scaleComplex(
        { real: real[index], imaginary: imaginary[index] },
        binScale,
      );
    const index = lag & (FRAME_SAMPLE_COUNT - 1);
    const sourcePower = getValue(autocorrelation, 0).real + MIN_POWER;
    const overlap = scaleComplex(
      getValue(autocorrelation, index),
      1 / sourcePower,
    );
    const predicted = multiplyComplex(overlap, getValue(crossCorrelation, 0));
    const innovation = addComplex(
      getValue(crossCorrelation, index),
      scaleComplex(predicted, -1),
    );
    return (
      computePower(innovation) / (1 + DIAGONAL_LOADING - computePower(overlap))
    );
  }

  return {
    rippleFractions,
    powerFractions,
    addFrame(frame) {
      correlateWithSource(frame, frame.received, crossCorrelation);
      correlateWithSource(frame, frame.source, autocorrelation);
      const receivedPower = measureReceivedPower(frame);
      const onePathPower =
        (frame.binScale * crossCorrelation.real[0] ** 2) /
        (autocorrelation.real[0] + MIN_POWER);
      const ripplePower = Math.max(
        receivedPower - onePathPower,
        DIAGONAL_LOADING * receivedPower,
      );
      for (let lag = 1; lag <= MAX_DELAY_SAMPLE_COUNT; lag++) {
        const power =
          computeExplainedPower(lag, frame.binScale) +
          computeExplainedPower(-lag, frame.binScale);
        rippleFractions[lag] +=
          AVERAGING_GAIN * (power / ripplePower - rippleFractions[lag]);
        powerFractions[lag] +=
          AVERAGING_GAIN * (power / receivedPower - powerFractions[lag]);
      }
    },
    findPeakLag: () =>
      rippleFractions.indexOf(
        Math.max(...rippleFractions.slice(MIN_SEARCHED_LAG)),
        MIN_SEARCHED_LAG,
      ),
  };
}
