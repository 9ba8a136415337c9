import type { SpectrumFrame } from '@appTypes/Spectrum';
import { Emitter } from '@utils/Emitter';

import { Store } from '../Store';
import { TraceScale, type ScaledTrace } from './TraceScale';

/** An offset this small shifts gray levels by 3%, and the decoder removes it. */
export const ON_FREQUENCY_HZ = 20;

const OFFSET_STEP_HZ = 10;
/** A readout moves once the value is this many steps away, so it cannot flicker. */
const HYSTERESIS_STEPS = 0.8;
const LEVEL_HYSTERESIS_DB = 1.5;

export interface TuningState extends Pick<
  SpectrumFrame,
  'peakHz' | 'offsetHz' | 'snrDb' | 'signal' | 'levelStatus'
> {
  levelDbfs: number | null;
}

export interface DisplayFrame extends SpectrumFrame {
  trace: ScaledTrace;
}

const NO_SIGNAL: TuningState = {
  peakHz: null,
  offsetHz: null,
  snrDb: null,
  levelDbfs: null,
  signal: 'nothing',
  levelStatus: 'good',
};

function quantizeReadout(
  value: number | null,
  shown: number | null,
  step: number,
  tolerance = HYSTERESIS_STEPS * step,
): number | null {
  if (value === null) {
    return null;
  }
  const isClose = shown !== null && Math.abs(value - shown) < tolerance;
  return isClose ? shown : Math.round(value / step) * step;
}

/** Steady readouts for text. Animations subscribe to `frames` instead. */
export class TuningService extends Store<TuningState> {
  readonly frames = new Emitter<DisplayFrame>();
  private traceScale = new TraceScale();

  constructor(spectrumFrames: Emitter<SpectrumFrame>) {
    super(NO_SIGNAL);
    spectrumFrames.subscribe(frame => {
      this.updateReadouts(frame);
      const trace = this.traceScale.scaleTrace(frame.traceDb);
      this.frames.emit({ ...frame, trace });
    });
  }

  clearReadouts(): void {
    this.traceScale = new TraceScale();
    this.setState(NO_SIGNAL);
  }

  private updateReadouts(frame: SpectrumFrame): void {
    const { peakHz, offsetHz, snrDb, levelDbfs } = this.state;
    this.setState({
      peakHz: quantizeReadout(frame.peakHz, peakHz, 1),
      offsetHz: quantizeReadout(frame.offsetHz, offsetHz, OFFSET_STEP_HZ),
      snrDb: quantizeReadout(frame.snrDb, snrDb, 1, LEVEL_HYSTERESIS_DB),
      levelDbfs: quantizeReadout(
        frame.levelDbfs,
        levelDbfs,
        1,
        LEVEL_HYSTERESIS_DB,
      ),
      signal: frame.signal,
      levelStatus: frame.levelStatus,
    });
  }
}
