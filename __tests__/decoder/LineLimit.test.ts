import type { DecoderEvent } from '@appTypes/Pipeline';
import { startAutoMode } from '@decoder/AutoMode';
import {
  BLOCK_SAMPLE_COUNT,
  createBasebandBlock,
  type SignalContext,
} from '@decoder/Baseband';
import { startManualMode } from '@decoder/ManualMode';
import { createSampleHistory } from '@decoder/SampleHistory';
import { LINE_WIDTH_PIXELS, MAX_LINE_COUNT } from '@utils/FaxFormat';

/** Feeds blank paper straight to a mode: 33 minutes of audio would be slow. */
function receiveEndlessChart(startMode: typeof startAutoMode) {
  const history = createSampleHistory(0);
  const context: SignalContext = {
    state: 'idle',
    signal: 'picture',
    snrDb: 30,
    offsetHz: 0,
  };
  const events: DecoderEvent[] = [];
  const controller = startMode({
    histories: {
      baseband: { real: history, imaginary: history },
      plainBrightness: history,
      pictureBrightness: history,
    },
    context,
    samplesPerLine: LINE_WIDTH_PIXELS,
    getToneSensitivity: () => 'normal',
    setState: state => Object.assign(context, { state }),
    emitEvent: event => events.push(event),
  });
  controller.joinPicture?.();
  const white = new Float32Array(BLOCK_SAMPLE_COUNT).fill(1);
  const block = createBasebandBlock(BLOCK_SAMPLE_COUNT);
  while (
    history.getEndPosition() < (MAX_LINE_COUNT + 5) * LINE_WIDTH_PIXELS &&
    context.state !== 'idle'
  ) {
    history.appendBlock(white);
    controller.processBlock(block);
  }
  return { lastEvent: events[events.length - 1], state: context.state };
}

test.each([
  { mode: 'manual', startMode: startManualMode, state: 'idle' },
  { mode: 'auto', startMode: startAutoMode, state: 'listening' },
])(
  '$mode mode ends a chart at 4000 lines and is then $state',
  ({ startMode, state }) => {
    expect(receiveEndlessChart(startMode)).toEqual({
      lastEvent: {
        type: 'chartEnded',
        endReason: 'maxLines',
        lineCount: MAX_LINE_COUNT,
      },
      state,
    });
  },
);
