import type { SpectrumFrame } from '@appTypes/Spectrum';
import { createGrayImage } from '@picture/GrayImage';
import { FRAME_RATE_HZ, TRACE_POINT_COUNT } from '@spectrum/TraceFormat';
import { Emitter } from '@utils/Emitter';
import { MAX_GRAY_LEVEL } from '@utils/FaxFormat';
import { clamp } from '@utils/Numbers';

import { Store } from '../Store';
import { TraceScale, type ScaledTrace } from './TraceScale';

/** An offset this small shifts gray levels by 4%, and the decoder removes it. */
export const ON_FREQUENCY_HZ = 30;

export const WATERFALL_SECONDS = 20;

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

export interface DisplayFrame extends Pick<
  SpectrumFrame,
  'offsetHz' | 'levelDbfs'
> {
  trace: ScaledTrace;
}

export const SILENT_FRAME: DisplayFrame = {
  offsetHz: null,
  levelDbfs: -100,
  trace: {
    heights: new Array<number>(TRACE_POINT_COUNT).fill(0),
    floorDb: -90,
    spanDb: 60,
  },
};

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
  /** The recent traces as rows of brightness, newest first. */
  readonly waterfall = createGrayImage(
    TRACE_POINT_COUNT,
    WATERFALL_SECONDS * FRAME_RATE_HZ,
  );
  private traceScale = new TraceScale();

  constructor(spectrumFrames: Emitter<SpectrumFrame>) {
    super(NO_SIGNAL);
    spectrumFrames.subscribe(frame => {
      this.updateReadouts(frame);
      const trace = this.traceScale.scaleTrace(frame.traceDb);
      this.addWaterfallRow(trace);
      this.frames.emit({ ...frame, trace });
    });
  }

  clearReadouts(): void {
    this.traceScale = new TraceScale();
    this.waterfall.pixels.fill(0);
    this.frames.emit(SILENT_FRAME);
    this.setState(NO_SIGNAL);
  }

  private addWaterfallRow({ heights }: ScaledTrace): void {
    const { pixels, width } = this.waterfall;
    pixels.set(pixels.slice(0, -width), width);
    pixels.set(heights.map(height => clamp(height, 0, 1) * MAX_GRAY_LEVEL));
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
