const WINDOW_MS = 3000;
/** 44100 Hz in place of 48000 Hz is 8% off; one late buffer in a window is 3%. */
const TOLERANCE = 0.04;
/** A blocked thread makes one window slow and the next fast, never four alike. */
const WRONG_WINDOW_LIMIT = 4;

/**
 * Returns a function that takes each buffer's length and tells whether samples
 * still arrive at `sampleRateHz`. After an input device is unplugged, the audio
 * library on Android reopens with the previous device's converter.
 */
export function createSampleRateCheck(sampleRateHz: number) {
  let windowStartMs = Date.now();
  let windowSampleCount = 0;
  let slowWindowCount = 0;
  let fastWindowCount = 0;

  return (bufferSampleCount: number): boolean => {
    windowSampleCount += bufferSampleCount;
    const elapsedMs = Date.now() - windowStartMs;
    if (elapsedMs >= WINDOW_MS) {
      const measuredRateHz = (1000 * windowSampleCount) / elapsedMs;
      const rateError = measuredRateHz / sampleRateHz - 1;
      slowWindowCount = rateError < -TOLERANCE ? slowWindowCount + 1 : 0;
      fastWindowCount = rateError > TOLERANCE ? fastWindowCount + 1 : 0;
      windowStartMs += elapsedMs;
      windowSampleCount = 0;
    }
    return Math.max(slowWindowCount, fastWindowCount) < WRONG_WINDOW_LIMIT;
  };
}
