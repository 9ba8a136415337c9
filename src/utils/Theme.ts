const PALETTE = {
  NAVY_950: '#05080b',
  NAVY_900: '#0a1118',
  NAVY_850: '#0d1b24',
  NAVY_800: '#121b23',
  NAVY_700: '#263441',
  SLATE_500: '#667889',
  SLATE_300: '#9fb0bf',
  SLATE_50: '#f2f6f9',
  TEAL_800: '#0d3a4d',
  GREEN_600: '#12a37a',
  GREEN_400: '#3ddcaa',
  AMBER_400: '#ffbe55',
  RED_400: '#ff6b6b',
} as const;

export const COLORS = {
  BACKGROUND: { TOP: PALETTE.NAVY_850, BOTTOM: PALETTE.NAVY_950 },
  SURFACE: {
    SUNKEN: PALETTE.NAVY_900,
    CARD: PALETTE.NAVY_800,
    RAISED: PALETTE.NAVY_700,
    BAND: `${PALETTE.SLATE_300}12`,
    SCRIM: `${PALETTE.NAVY_950}cc`,
  },
  LINE: {
    SUBTLE: PALETTE.NAVY_700,
    STRONG: PALETTE.SLATE_500,
    GRID: `${PALETTE.SLATE_300}24`,
    GUIDE: PALETTE.GREEN_600,
  },
  WATERFALL: [
    PALETTE.NAVY_950,
    PALETTE.TEAL_800,
    PALETTE.GREEN_400,
    PALETTE.SLATE_50,
  ],
} as const;

/** Foreground colors of text and icons. */
export const TONES = {
  primary: PALETTE.SLATE_50,
  quiet: PALETTE.SLATE_300,
  accent: PALETTE.GREEN_400,
  caution: PALETTE.AMBER_400,
  danger: PALETTE.RED_400,
  inverse: PALETTE.NAVY_950,
} as const;

export type Tone = keyof typeof TONES;

/** A translucent background on which text of the same tone stays legible. */
export function getTint(tone: Tone): string {
  return `${TONES[tone]}22`;
}

export const SPACING = { XS: 4, S: 8, M: 12, L: 16, XL: 24 } as const;
export const RADIUS = { SMALL: 10, CARD: 18, PILL: 999 } as const;

/** For one hand on a moving boat. */
export const MIN_TARGET_SIZE = 48;
/** Keeps lists and forms readable on tablets. */
export const MAX_CONTENT_WIDTH = 680;
