'worklet';

import type { EndReason } from '@appTypes/FaxImage';
import type {
  Pipeline,
  PipelineCommand,
  PipelineEvent,
  ToneSensitivity,
} from '@appTypes/Pipeline';
import { createSpectrumAnalyzer } from '@spectrum/SpectrumAnalyzer';

import { type Decoder, startDecoder } from './Decoder';
import { createFrontEnd, type FrontEnd } from './FrontEnd';

/** Creates all the signal processing behind one function of plain messages. */
export function createPipeline(): Pipeline {
  const events: PipelineEvent[] = [];
  let toneSensitivity: ToneSensitivity = 'normal';
  let analyzer = createSpectrumAnalyzer();
  let frontEnd: FrontEnd | null = null;
  let decoder: Decoder | null = null;

  function processAudio(samples: Float32Array): void {
    analyzer.measureInput(samples);
    frontEnd?.processAudio(samples).forEach(block => {
      // The analyzer goes first because the decoder overwrites the block.
      const frame = analyzer.processBlock(block);
      if (frame) {
        events.push({ type: 'spectrum', frame });
        decoder?.processFrame(frame);
      }
      decoder?.processBlock(block);
    });
  }

  function stopDecoder(endReason: EndReason): void {
    if (frontEnd) {
      decoder?.stopReception(endReason, frontEnd.getPartialBlock());
    }
    decoder = null;
  }

  function executeCommand(command: PipelineCommand): void {
    switch (command.type) {
      case 'open':
        frontEnd = createFrontEnd(command.inputRateHz, command.sampleRateHz);
        analyzer = createSpectrumAnalyzer();
        decoder = null;
        break;
      case 'audio':
        processAudio(command.samples);
        break;
      case 'setSensitivity':
        toneSensitivity = command.toneSensitivity;
        break;
      case 'start':
        stopDecoder('user');
        decoder = startDecoder({
          mode: command.mode,
          clockErrorPpm: command.clockErrorPpm,
          getToneSensitivity: () => toneSensitivity,
          emitEvent: event => events.push(event),
        });
        break;
      case 'join':
        decoder?.joinPicture();
        break;
      case 'stop':
        stopDecoder(command.endReason);
        break;
    }
  }

  return command => {
    executeCommand(command);
    return events.splice(0);
  };
}
