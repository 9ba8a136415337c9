export const LINES_PER_MINUTE = 120;
export const LINE_SECONDS = 60 / LINES_PER_MINUTE;
export const INDEX_OF_COOPERATION = 576;
export const LINE_WIDTH_PIXELS = 1809;
export const PIXEL_RATE_HZ = LINE_WIDTH_PIXELS / LINE_SECONDS;

export const BLACK_HZ = 1500;
export const WHITE_HZ = 2300;
export const CENTER_HZ = (BLACK_HZ + WHITE_HZ) / 2;
export const DEVIATION_HZ = (WHITE_HZ - BLACK_HZ) / 2;

/** Rates at which the start and stop tones alternate between black and white. */
export const START_TONE_HZ = 300;
export const STOP_TONE_HZ = 450;

export const MAX_GRAY_LEVEL = 255;

/** About 33 minutes; a chart that reaches it ends with `maxLines`. */
export const MAX_LINE_COUNT = 4000;
/** Auto save discards shorter charts. */
export const MIN_LINE_COUNT = 20;
