import type {
  AlignmentSegment,
  EndReason,
  ReceiveMode,
} from '@appTypes/FaxImage';
import type {
  DecoderState,
  Pipeline,
  PipelineEvent,
  ToneSensitivity,
} from '@appTypes/Pipeline';
import { createPipeline } from '@decoder/Pipeline';
import { getLineShift } from '@picture/LineShift';

import type { Picture } from './Segments';

export { measurePictureError } from './PictureError';

export interface DecodeOptions {
  inputRateHz: number;
  sampleRateHz?: number;
  mode?: ReceiveMode;
  toneSensitivity?: ToneSensitivity;
  clockErrorPpm?: number;
  bufferSampleCount?: number;
  pipeline?: Pipeline;
}

export interface DecodedChart {
  rawLines: Picture;
  /** `rawLines` with the automatic alignment applied. */
  lines: Picture;
  alignment: AlignmentSegment[];
  needsAlignment: boolean;
  endReason: EndReason;
}

export interface DecodeResult {
  events: PipelineEvent[];
  states: DecoderState[];
  charts: DecodedChart[];
}

function alignLines(rawLines: Picture, alignment: AlignmentSegment[]): Picture {
  const options = { alignment, startColumn: 0, slantPerKLines: 0 };
  return rawLines.map((line, lineIndex) => {
    const shift = getLineShift(options, lineIndex);
    return line.map((_pixel, column) => line[(column + shift) % line.length]);
  });
}

export function collectCharts(events: PipelineEvent[]): DecodedChart[] {
  const charts: DecodedChart[] = [];
  let emittedLines: Picture = [];
  let alignment: AlignmentSegment[] = [];
  let needsAlignment = false;
  for (const event of events) {
    if (event.type === 'chartStarted') {
      emittedLines = [];
      alignment = [];
      needsAlignment = event.needsAlignment;
    } else if (event.type === 'line') {
      emittedLines.push(event.pixels);
    } else if (event.type === 'alignment') {
      alignment = event.alignment;
    } else if (event.type === 'chartEnded') {
      const rawLines = emittedLines.slice(0, event.lineCount);
      const lines = alignLines(rawLines, alignment);
      const { endReason } = event;
      charts.push({ rawLines, lines, alignment, needsAlignment, endReason });
    }
  }
  return charts;
}

/** Runs `samples` through the pipeline; their end counts as an interruption. */
export function decodeAudio(
  samples: Float32Array,
  {
    inputRateHz,
    sampleRateHz = 11025,
    mode = 'auto',
    toneSensitivity = 'normal',
    clockErrorPpm = 0,
    bufferSampleCount = 4800,
    pipeline = createPipeline(),
  }: DecodeOptions,
): DecodeResult {
  const events = [
    ...pipeline({ type: 'open', inputRateHz, sampleRateHz }),
    ...pipeline({ type: 'setSensitivity', toneSensitivity }),
    ...pipeline({ type: 'start', mode, clockErrorPpm }),
  ];
  for (let start = 0; start < samples.length; start += bufferSampleCount) {
    const buffer = samples.slice(start, start + bufferSampleCount);
    events.push(...pipeline({ type: 'audio', samples: buffer }));
  }
  events.push(...pipeline({ type: 'stop', endReason: 'interrupted' }));
  const states = events.flatMap(event =>
    event.type === 'state' ? [event.state] : [],
  );
  return { events, states, charts: collectCharts(events) };
}
