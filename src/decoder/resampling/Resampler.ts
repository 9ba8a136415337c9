'worklet';

/**
 * A streaming converter. Output sample 0 is simultaneous with input sample 0,
 * and the output does not depend on how the input is split into buffers.
 */
export type RateConverter = (samples: Float32Array) => Float32Array;

export function concatenateSamples(
  first: Float32Array,
  second: Float32Array,
): Float32Array {
  const joined = new Float32Array(first.length + second.length);
  joined.set(first);
  joined.set(second, first.length);
  return joined;
}

/** Creates a polyphase resampler; `bank` is laid out by `designPolyphaseBank`. */
export function createResampler(
  inputRateHz: number,
  outputRateHz: number,
  bank: Float64Array[],
): RateConverter {
  let pending: Float32Array = new Float32Array(bank[0].length / 2 - 1);
  // In units of 1 / outputRateHz input samples, so that it never drifts.
  let nextPosition = 0;

  return samples => {
    const tapCount = bank[0].length;
    const phaseCount = bank.length - 1;
    const input = concatenateSamples(pending, samples);
    const endPosition = (input.length - tapCount + 1) * outputRateHz;
    const outputCount = Math.ceil((endPosition - nextPosition) / inputRateHz);
    const output = new Float32Array(Math.max(0, outputCount));
    let position = nextPosition;
    for (let index = 0; index < outputCount; index++) {
      const exactStart = position / outputRateHz;
      const start = exactStart | 0;
      const taps = bank[((exactStart - start) * phaseCount + 0.5) | 0];
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) {
        sum += taps[tap] * input[start + tap];
      }
      output[index] = sum;
      position += inputRateHz;
    }
    pending = input.subarray(Math.floor(position / outputRateHz));
    nextPosition = position % outputRateHz;
    return output;
  };
}
