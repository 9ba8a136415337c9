'worklet';

/** The droop is cancelled here, which leaves 0.4 dB of error up to 3000 Hz. */
const COMPENSATED_HZ = 2800;
/** One output sample for the spline and one for the droop compensation. */
const DELAY_SAMPLE_COUNT = 2;

/** Returns the 3-tap filter that undoes the spline's gain and sinc^4 droop. */
function designCompensation(inputRateHz: number, outputRateHz: number) {
  const angle = (Math.PI * COMPENSATED_HZ) / outputRateHz;
  const boost =
    ((angle / Math.sin(angle)) ** 4 - 1) / (2 * Math.sin(angle)) ** 2;
  // The weights below leave out the spline's factor of 1/6.
  const gain = outputRateHz / inputRateHz / 6;
  return { centerTap: gain * (1 + 2 * boost), sideTap: -gain * boost };
}

/**
 * Lowers the rate by any factor of 2 or more through a cubic B-spline, which
 * keeps aliases in the fax band about 40 dB down at an output rate of 11025 Hz.
 *
 * This is the transposed Farrow structure. Within one output interval each
 * spline weight is a cubic in the sample's fractional time t, so it is enough
 * to sum sample * t^n for n = 0 to 3. Under Hermes, that costs far less than a
 * polyphase filter.
 */
export function createSplineDecimator(
  inputRateHz: number,
  outputRateHz: number,
): (samples: Float32Array) => Float32Array {
  const compensation = designCompensation(inputRateHz, outputRateHz);
  let state = {
    time: 0,
    moments: [0, 0, 0, 0],
    partials: [0, 0, 0],
    finished: [0, 0],
  };
  let skipCount = DELAY_SAMPLE_COUNT;

  return samples => {
    const { centerTap, sideTap } = compensation;
    const timeStep = outputRateHz / inputRateHz;
    const sampleCount = samples.length;
    const output = new Float32Array(Math.ceil(sampleCount * timeStep) + 1);
    let outputCount = 0;
    // The state is held in locals, which Hermes reads faster than arrays.
    let { time } = state;
    let [moment0, moment1, moment2, moment3] = state.moments;
    let [partial1, partial2, partial3] = state.partials;
    let [previous, beforePrevious] = state.finished;
    for (let index = 0; index < sampleCount; index++) {
      const sample = samples[index];
      const linear = sample * time;
      const quadratic = linear * time;
      moment0 += sample;
      moment1 += linear;
      moment2 += quadratic;
      moment3 += quadratic * time;
      time += timeStep;
      if (time >= 1) {
        // The interval adds to four outputs and finishes the oldest of them.
        const current = partial1 + moment0 - 3 * (moment1 - moment2) - moment3;
        partial1 = partial2 + 4 * moment0 - 6 * moment2 + 3 * moment3;
        partial2 = partial3 + moment0 + 3 * (moment1 + moment2 - moment3);
        partial3 = moment3;
        output[outputCount++] =
          centerTap * previous + sideTap * (current + beforePrevious);
        beforePrevious = previous;
        previous = current;
        moment0 = moment1 = moment2 = moment3 = 0;
        time -= 1;
      }
    }
    state = {
      time,
      moments: [moment0, moment1, moment2, moment3],
      partials: [partial1, partial2, partial3],
      finished: [previous, beforePrevious],
    };
    const startIndex = Math.min(skipCount, outputCount);
    skipCount -= startIndex;
    return output.subarray(startIndex, outputCount);
  };
}
