import type { AlignmentSegment, EndReason, ReceiveMode } from './FaxImage';
import type { SpectrumFrame } from './Spectrum';

export type ToneSensitivity = 'low' | 'normal' | 'high';

export type DecoderState = 'idle' | 'listening' | 'phasing' | 'receiving';

/** A signal impairment that a decoder stage can correct. */
export type Impairment =
  'mistuning' | 'echo' | 'whistle' | 'static' | 'noise' | 'fading';

/** Commands and events cross runtimes, so they hold plain data only. */
export type PipelineCommand =
  /** Resets the pipeline to `idle`, in which only the spectrum is computed. */
  | { type: 'open'; inputRateHz: number; sampleRateHz: number }
  | { type: 'audio'; samples: Float32Array }
  | { type: 'setSensitivity'; toneSensitivity: ToneSensitivity }
  /** `clockErrorPpm` is the last trusted value, used when there is no phasing. */
  | { type: 'start'; mode: ReceiveMode; clockErrorPpm: number }
  /** While listening, starts a chart from the picture already on the air. */
  | { type: 'join' }
  /** Flushes pending lines, ends the current chart and returns to `idle`. */
  | { type: 'stop'; endReason: EndReason };

export type DecoderEvent =
  | { type: 'state'; state: DecoderState }
  | { type: 'chartStarted'; needsAlignment: boolean }
  | { type: 'line'; pixels: Uint8Array }
  /** Replaces the current chart's whole automatic alignment. */
  | { type: 'alignment'; alignment: AlignmentSegment[] }
  /** Lines emitted beyond `lineCount` (tones, trailing noise) are dropped. */
  | { type: 'chartEnded'; endReason: EndReason; lineCount: number }
  /** Positive when a line lasts more samples than nominal. */
  | { type: 'clockMeasured'; clockErrorPpm: number }
  /** The impairments being corrected; emitted when the set changes. */
  | { type: 'impairments'; impairments: Impairment[] };

export type PipelineEvent =
  DecoderEvent | { type: 'spectrum'; frame: SpectrumFrame };

export type Pipeline = (command: PipelineCommand) => PipelineEvent[];
