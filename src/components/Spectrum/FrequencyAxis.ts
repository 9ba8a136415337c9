import { TRACE_MAX_HZ, TRACE_MIN_HZ } from '@spectrum/TraceFormat';

const AXIS_SPAN_HZ = TRACE_MAX_HZ - TRACE_MIN_HZ;

/** Returns the position of a frequency as a share of the trace's width. */
export function getAxisPosition(frequencyHz: number): `${number}%` {
  return `${(100 * (frequencyHz - TRACE_MIN_HZ)) / AXIS_SPAN_HZ}%`;
}
