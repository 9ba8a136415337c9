export const FRAME_RATE_HZ = 10;

export const TRACE_MIN_HZ = 300;
export const TRACE_MAX_HZ = 2600;
/** About 1.5 pt between points on a phone-width trace. */
export const TRACE_STEP_HZ = 10;
export const TRACE_POINT_COUNT =
  (TRACE_MAX_HZ - TRACE_MIN_HZ) / TRACE_STEP_HZ + 1;
