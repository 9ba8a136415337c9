import { createRandom } from './Random';
import type { Echo } from './Transmitter';

const EARLY_ECHO_COUNT = 6;
/** Few enough for the transmitter to sum them per sample in real time. */
const LATE_ECHO_COUNT = 26;
const MIN_DELAY_SECONDS = 0.001;
const MAX_EARLY_DELAY_SECONDS = 0.012;
const MAX_LATE_DELAY_SECONDS = 0.08;
/** Time for the echoes to decay by 60 dB. */
const REVERBERATION_SECONDS = 0.2;

/**
 * Returns the reflections of a small cabin; each `seed` is another microphone
 * position. `directToReflectedDb` is about 10 near the loudspeaker and about 2
 * across the cabin.
 */
export function createCabinEchoes(
  directToReflectedDb: number,
  seed = 1,
): Echo[] {
  const random = createRandom(seed);
  const echoes = Array.from(
    { length: EARLY_ECHO_COUNT + LATE_ECHO_COUNT },
    (_echo, index) => {
      const delaySeconds =
        index < EARLY_ECHO_COUNT
          ? random.nextUniform(MIN_DELAY_SECONDS, MAX_EARLY_DELAY_SECONDS)
          : random.nextUniform(MAX_EARLY_DELAY_SECONDS, MAX_LATE_DELAY_SECONDS);
      const decay = 10 ** ((-3 * delaySeconds) / REVERBERATION_SECONDS);
      return { delaySeconds, gain: decay * random.nextUniform(0.4, 1) };
    },
  );
  const scale =
    10 ** (-directToReflectedDb / 20) /
    Math.hypot(...echoes.map(echo => echo.gain));
  return echoes.map(echo => ({ ...echo, gain: scale * echo.gain }));
}
