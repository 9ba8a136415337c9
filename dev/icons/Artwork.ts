import { COLORS, TONES } from '@utils/Theme';

export interface Shape {
  /** SVG path syntax. */
  pathData: string;
  color: string;
  /** Omitted for a filled shape. */
  strokeWidth?: number;
}

/** The square region of the coordinate space that an icon shows. */
export interface Viewport {
  inset: number;
  size: number;
}

export const ADAPTIVE_VIEWPORT: Viewport = { inset: 0, size: 108 };
/** The part of an adaptive icon that Android's masks leave visible. */
export const VISIBLE_VIEWPORT: Viewport = { inset: 18, size: 72 };
export const NOTIFICATION_VIEWPORT: Viewport = { inset: 0, size: 24 };

const [, SKY_COLOR] = COLORS.WATERFALL;

export const BACKGROUND_SHAPES: Shape[] = [
  { pathData: 'M0 0H108V108H0Z', color: SKY_COLOR },
  { pathData: 'M0 64H108V108H0Z', color: COLORS.SURFACE.SUNKEN },
];

const ISOBARS = [
  'M52.5 50.5C51.5 47 55.5 43.5 59.5 43.5C63 43.5 64.5 46.5 62.5 49.5C60.5 52.5 53.5 54.5 52.5 50.5Z',
  'M38 64C44 59 42.5 50 46.5 43.5C50.5 37 59 34.5 65 36.5C72 39 73 46.5 69.5 52.5C66.5 57.5 60 59 56 64',
  'M25 64C35 59 33.5 48 39.5 39C46 29.5 58 25.5 68 29C79 33 82.5 45 77.5 55C76 58.5 73 61 71 64',
];
const SCAN_LINES = ['M36 71H58M64 71H72', 'M42 77H47M53 77H66', 'M49 83H59'];

/** A depression above the horizon, reflected in the sea as fax scan lines. */
export const FOREGROUND_SHAPES: Shape[] = [
  { pathData: ISOBARS.join(''), color: TONES.primary, strokeWidth: 2.6 },
  { pathData: 'M0 64H108', color: TONES.accent, strokeWidth: 3.2 },
  { pathData: SCAN_LINES.join(''), color: TONES.accent, strokeWidth: 2.6 },
];

/** Fewer and heavier lines, to stay legible in the status bar. */
export const NOTIFICATION_SHAPES: Shape[] = [
  {
    pathData: [
      'M8.5 16.5C10.5 14.5 9.5 12 11 9.8C12 8.3 13.8 7.8 15 8.5C17.5 10 16 13 13.5 16.5',
      'M3 16.5C6.5 14 5 10 7.5 6.5C9.7 3.5 14 2.6 17 4C21.5 6.2 21.5 12 18.5 16.5',
      'M2 16.5H22',
      'M7 20.5H17',
    ].join(''),
    color: '#ffffff',
    strokeWidth: 2,
  },
];
