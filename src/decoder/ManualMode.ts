'worklet';

import { createChartWriter } from './ChartWriter';
import type { ModeController, ModeEnvironment } from './ModeController';

/** Receives one chart from now on, without tone detection or phasing. */
export function startManualMode({
  histories,
  samplesPerLine,
  setState,
  emitEvent,
}: ModeEnvironment): ModeController {
  const writer = createChartWriter(
    histories.pictureBrightness,
    {
      clock: { startPosition: 0, samplesPerLine },
      isFromPhasing: false,
      isRateTrusted: false,
    },
    emitEvent,
  );
  setState('receiving');
  emitEvent({ type: 'chartStarted', needsAlignment: false });

  return {
    processBlock() {
      writer.emitLines();
      if (writer.isFull()) {
        writer.endChart('maxLines', Infinity);
        setState('idle');
      }
    },
    stopReception: writer.endChart,
  };
}
