import {
  BLACK_HZ,
  LINE_SECONDS,
  LINE_WIDTH_PIXELS,
  MAX_GRAY_LEVEL,
  PIXEL_RATE_HZ,
  START_TONE_HZ,
  STOP_TONE_HZ,
  WHITE_HZ,
} from '@utils/FaxFormat';

/** Rows of `LINE_WIDTH_PIXELS` gray levels. */
export type Picture = Uint8Array[];

export type PhasingKind = 'whitePulse' | 'blackPulse' | 'halfAndHalf';

/** A part of a transmission. */
export interface Segment {
  durationSeconds: number;
  /** Returns 0 for black, 1 for white, or null while the carrier is off. */
  getBrightness(seconds: number): number | null;
}

const PULSE_LINE_FRACTION = 0.05;

export function createDeadAir(durationSeconds: number): Segment {
  return { durationSeconds, getBrightness: () => null };
}

export function createSteadyTone(
  frequencyHz: number,
  durationSeconds: number,
): Segment {
  const brightness = (frequencyHz - BLACK_HZ) / (WHITE_HZ - BLACK_HZ);
  return { durationSeconds, getBrightness: () => brightness };
}

export function createSquareWave(
  rateHz: number,
  durationSeconds: number,
): Segment {
  return {
    durationSeconds,
    getBrightness: seconds => ((seconds * rateHz) % 1 < 0.5 ? 1 : 0),
  };
}

export function createStartTone(durationSeconds = 5): Segment {
  return createSquareWave(START_TONE_HZ, durationSeconds);
}

export function createStopTone(durationSeconds = 5): Segment {
  return createSquareWave(STOP_TONE_HZ, durationSeconds);
}

export function createPhasing(
  lineCount = 60,
  kind: PhasingKind = 'whitePulse',
): Segment {
  return {
    durationSeconds: lineCount * LINE_SECONDS,
    getBrightness(seconds) {
      const position = (seconds / LINE_SECONDS) % 1;
      if (kind === 'halfAndHalf') {
        return position < 0.5 ? 1 : 0;
      }
      const isInPulse =
        Math.min(position, 1 - position) < PULSE_LINE_FRACTION / 2;
      return isInPulse === (kind === 'whitePulse') ? 1 : 0;
    },
  };
}

export function createPictureSegment(picture: Picture): Segment {
  const lastPixelIndex = picture.length * LINE_WIDTH_PIXELS - 1;
  return {
    durationSeconds: picture.length * LINE_SECONDS,
    getBrightness(seconds) {
      const pixelIndex = Math.min(
        Math.floor(seconds * PIXEL_RATE_HZ),
        lastPixelIndex,
      );
      const line = picture[Math.floor(pixelIndex / LINE_WIDTH_PIXELS)];
      return line[pixelIndex % LINE_WIDTH_PIXELS] / MAX_GRAY_LEVEL;
    },
  };
}

/** A complete transmission: start tone, phasing, picture, stop tone, black. */
export function createBroadcast(
  picture: Picture,
  phasing = createPhasing(),
): Segment[] {
  return [
    createDeadAir(1.3),
    createStartTone(),
    phasing,
    createPictureSegment(picture),
    createStopTone(),
    createSteadyTone(BLACK_HZ, 2),
  ];
}
