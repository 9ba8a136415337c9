'worklet';

import type { DecoderState, Impairment } from '@appTypes/Pipeline';
import type { SignalKind } from '@appTypes/Spectrum';

/** Fixed-size blocks make every stage independent of the input buffer size. */
export const BLOCK_SAMPLE_COUNT = 256;

/** Complex baseband around `CENTER_HZ` at `PIXEL_RATE_HZ`: one sample a pixel. */
export interface BasebandBlock {
  real: Float32Array;
  imaginary: Float32Array;
}

/** What the decoder and the spectrum analyzer currently know of the signal. */
export interface SignalContext {
  /** Stays `phasing` up to the picture; the user is shown Receiving earlier. */
  state: DecoderState;
  signal: SignalKind;
  snrDb: number | null;
  /** The offset that the tuning stage is removing. */
  offsetHz: number;
}

/** A stage that corrects impairments only while it has evidence of them. */
export interface CleaningStage {
  /** Constant whether engaged or not, so engaging never shifts the picture. */
  delaySampleCount: number;
  getImpairments(): Impairment[];
}

export interface BasebandStage extends CleaningStage {
  /** Replaces the samples of `block` in place. */
  processBlock(block: BasebandBlock, context: SignalContext): void;
}

export function createBasebandBlock(sampleCount: number): BasebandBlock {
  return {
    real: new Float32Array(sampleCount),
    imaginary: new Float32Array(sampleCount),
  };
}
