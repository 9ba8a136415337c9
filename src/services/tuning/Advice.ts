import type { Impairment } from '@appTypes/Pipeline';
import type { SignalKind } from '@appTypes/Spectrum';

import { ON_FREQUENCY_HZ } from './TuningService';

export interface Advice {
  tone: 'accent' | 'caution' | 'quiet';
  /** What is being heard. */
  description: string;
  /** What to do about it. */
  headline: string;
  /** The headline, short enough for the chip on Receive. */
  chipLabel: string;
}

const SIGNAL_NAMES: Record<SignalKind, string> = {
  nothing: 'Nothing heard',
  noise: 'Noise',
  tone: 'A steady tone',
  startTone: 'Start tone',
  phasing: 'Phasing',
  picture: 'Fax picture',
  stopTone: 'Stop tone',
  other: 'Another signal',
};

const UNKNOWN_OFFSET = {
  headline: 'Can’t tell the tuning yet',
  chipLabel: 'Can’t tell yet',
};

const WITHOUT_OFFSET: Record<SignalKind, typeof UNKNOWN_OFFSET> = {
  nothing: { headline: 'Move nearer the speaker', chipLabel: 'No sound' },
  noise: { headline: 'No station here', chipLabel: 'Only noise' },
  other: { headline: 'This is not a fax', chipLabel: 'Not a fax' },
  tone: { ...UNKNOWN_OFFSET, chipLabel: 'Steady tone' },
  startTone: UNKNOWN_OFFSET,
  phasing: UNKNOWN_OFFSET,
  picture: UNKNOWN_OFFSET,
  stopTone: UNKNOWN_OFFSET,
};

export function getAdvice(
  signal: SignalKind,
  offsetHz: number | null,
  hasPeak: boolean,
): Advice {
  // A new signal shows its peak a second or two before it is classified.
  if (signal === 'noise' && hasPeak) {
    return { tone: 'quiet', description: 'A signal', ...UNKNOWN_OFFSET };
  }
  const description = SIGNAL_NAMES[signal];
  if (offsetHz === null) {
    return { tone: 'quiet', description, ...WITHOUT_OFFSET[signal] };
  }
  const errorHz = Math.abs(offsetHz);
  if (errorHz <= ON_FREQUENCY_HZ) {
    const headline = 'On frequency';
    return { tone: 'accent', description, headline, chipLabel: headline };
  }
  // On USB, audio that is too high means that the dial is too low.
  const [pitch, direction, arrow] =
    offsetHz > 0 ? ['high', 'up', '↑'] : ['low', 'down', '↓'];
  return {
    tone: 'caution',
    description: `${description} · ${errorHz} Hz ${pitch}`,
    headline: `Turn the dial ${direction} ${errorHz} Hz`,
    chipLabel: `Dial ${arrow} ${errorHz} Hz`,
  };
}

/** A word for the chart to expect at `snrDb`. */
export function describeChartQuality(snrDb: number): string {
  if (snrDb >= 18) {
    return 'Crisp';
  }
  if (snrDb >= 9) {
    return 'Good';
  }
  return snrDb >= 2 ? 'Grainy' : 'Poor';
}

const IMPAIRMENT_NAMES: Record<Impairment, string> = {
  mistuning: 'mistuning',
  echo: 'cabin echo',
  whistle: 'a whistle',
  static: 'static',
  noise: 'noise',
  fading: 'fading',
};

export function describeCorrections(impairments: Impairment[]): string {
  const names = impairments.map(impairment => IMPAIRMENT_NAMES[impairment]);
  return names.length > 0 ? `Correcting for ${names.join(', ')}` : '';
}
