'worklet';

import type { EndReason } from '@appTypes/FaxImage';
import type { DecoderEvent } from '@appTypes/Pipeline';
import { MAX_LINE_COUNT } from '@utils/FaxFormat';
import { clamp } from '@utils/Numbers';

import { createLineAligner } from './alignment/LineAligner';
import { isLineAvailable, type LineClock, sampleLine } from './LineClock';
import type { SampleHistory } from './SampleHistory';

/** The end of a picture is only known to a block, which is 0.14 of a line. */
const MAX_MISSING_LINE_FRACTION = 0.2;

export type EmitEvent = (event: DecoderEvent) => void;

export interface ChartTiming {
  /** Line 0 is the first line of the chart. */
  clock: LineClock;
  isFromPhasing: boolean;
  isRateTrusted: boolean;
}

/** Emits the lines and the end of one chart. */
export interface ChartWriter {
  /** Emits the lines that have become available since the last call. */
  emitLines(): void;
  isFull(): boolean;
  /** Ends the chart without the lines that lie after `endPosition`. */
  endChart(endReason: EndReason, endPosition: number): void;
}

export function createChartWriter(
  brightness: SampleHistory,
  timing: ChartTiming,
  emitEvent: EmitEvent,
): ChartWriter {
  const aligner = createLineAligner(timing.isFromPhasing, timing.isRateTrusted);
  const clock = { ...timing.clock };
  let lineCount = 0;

  function isFull(): boolean {
    return lineCount === MAX_LINE_COUNT;
  }

  function emitLines(): void {
    while (!isFull() && isLineAvailable(brightness, clock, lineCount)) {
      const pixels = sampleLine(brightness, clock, lineCount);
      lineCount++;
      emitEvent({ type: 'line', pixels });
      const alignment = aligner.addLine(pixels);
      clock.startPosition += aligner.takeClockShift();
      if (alignment) {
        emitEvent({ type: 'alignment', alignment });
      }
    }
  }

  function endChart(endReason: EndReason, endPosition: number): void {
    const endLine = (endPosition - clock.startPosition) / clock.samplesPerLine;
    const completeLineCount = Math.floor(endLine + MAX_MISSING_LINE_FRACTION);
    emitEvent({
      type: 'chartEnded',
      endReason,
      lineCount: clamp(completeLineCount, 0, lineCount),
    });
  }

  return { emitLines, isFull, endChart };
}
