'worklet';

import { convertPowerToDb } from './Decibels';
import { BIN_HZ } from './PowerSpectrum';
import { FIRST_BIN_HZ } from './ShortTimeFourier';
import { TRACE_MIN_HZ, TRACE_POINT_COUNT, TRACE_STEP_HZ } from './TraceFormat';

/**
 * Returns the level in a five-bin (35 Hz) band around each trace point. The
 * band holds all of a tone, which therefore reads its true level, and it
 * smooths the noise floor.
 */
export function computeTrace(powers: Float32Array): Float32Array {
  const traceDb = new Float32Array(TRACE_POINT_COUNT);
  const binStep = TRACE_STEP_HZ / BIN_HZ;
  let position = (TRACE_MIN_HZ - FIRST_BIN_HZ) / BIN_HZ;
  for (let index = 0; index < TRACE_POINT_COUNT; index++, position += binStep) {
    const fraction = position % 1;
    const bin = position - fraction;
    const innerPower =
      powers[bin - 1] + powers[bin] + powers[bin + 1] + powers[bin + 2];
    const edgePower =
      (1 - fraction) * powers[bin - 2] + fraction * powers[bin + 3];
    traceDb[index] = convertPowerToDb(innerPower + edgePower);
  }
  return traceDb;
}
