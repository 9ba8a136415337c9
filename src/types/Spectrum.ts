export type SignalKind =
  | 'nothing'
  | 'noise'
  | 'tone'
  | 'startTone'
  | 'phasing'
  | 'picture'
  | 'stopTone'
  | 'other';

export type LevelStatus = 'tooQuiet' | 'good' | 'tooLoud';

/** One analysis result; the analyzer emits `FRAME_RATE_HZ` of them a second. */
export interface SpectrumFrame {
  /** Audio time since the pipeline was opened. */
  seconds: number;
  /** `TRACE_POINT_COUNT` levels in dBFS, from `TRACE_MIN_HZ` to `TRACE_MAX_HZ`. */
  traceDb: Float32Array;
  /** Null for silence and plain noise. */
  peakHz: number | null;
  /** Positive when the audio is too high; null when unknown. */
  offsetHz: number | null;
  /** In a 2500 Hz noise bandwidth; null without a signal. */
  snrDb: number | null;
  signal: SignalKind;
  /** RMS input level, where a full-scale sine wave is 0. */
  levelDbfs: number;
  levelStatus: LevelStatus;
}
