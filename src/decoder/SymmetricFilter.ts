'worklet';

export const SYMMETRIC_FILTER_DELAY_SAMPLE_COUNT = 3;

/** Taps at distances 1, 2 and 3 from the center, whose tap gives unit DC gain. */
export interface SymmetricTaps {
  near: number;
  middle: number;
  far: number;
}

/** Creates a streaming 7-tap linear-phase filter that works in place. */
export function createSymmetricFilter(): (
  samples: Float32Array,
  taps: SymmetricTaps,
) => void {
  let delayLine = [0, 0, 0, 0, 0, 0];

  return (samples, { near, middle, far }) => {
    const sampleCount = samples.length;
    const center = 1 - 2 * (near + middle + far);
    // The delay line is held in locals, which Hermes reads faster than arrays.
    let [lag1, lag2, lag3, lag4, lag5, lag6] = delayLine;
    for (let index = 0; index < sampleCount; index++) {
      const lag0 = samples[index];
      samples[index] =
        center * lag3 +
        near * (lag2 + lag4) +
        middle * (lag1 + lag5) +
        far * (lag0 + lag6);
      lag6 = lag5;
      lag5 = lag4;
      lag4 = lag3;
      lag3 = lag2;
      lag2 = lag1;
      lag1 = lag0;
    }
    delayLine = [lag1, lag2, lag3, lag4, lag5, lag6];
  };
}
