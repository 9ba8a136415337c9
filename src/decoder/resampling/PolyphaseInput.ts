'worklet';

/** The samples that one buffer makes available to a polyphase filter. */
export interface PolyphaseInput {
  input: Float32Array;
  /**
   * Where the taps of the first output begin in `input`, times the output rate.
   * Each output adds the input rate, so the position is exact and never drifts.
   */
  startPosition: number;
  outputCount: number;
}

export function concatenateSamples(
  first: Float32Array,
  second: Float32Array,
): Float32Array {
  const joined = new Float32Array(first.length + second.length);
  joined.set(first);
  joined.set(second, first.length);
  return joined;
}

/** Carries unread samples and the fractional position from buffer to buffer. */
export function createPolyphaseInput(
  inputRateHz: number,
  outputRateHz: number,
  tapCount: number,
): (samples: Float32Array) => PolyphaseInput {
  let pending: Float32Array = new Float32Array(tapCount / 2 - 1);
  let nextPosition = 0;

  return samples => {
    const input = concatenateSamples(pending, samples);
    const startPosition = nextPosition;
    const limit = (input.length - tapCount + 1) * outputRateHz;
    const outputCount = Math.max(
      0,
      Math.ceil((limit - startPosition) / inputRateHz),
    );
    const endPosition = startPosition + outputCount * inputRateHz;
    pending = input.subarray(Math.floor(endPosition / outputRateHz));
    nextPosition = endPosition % outputRateHz;
    return { input, startPosition, outputCount };
  };
}
