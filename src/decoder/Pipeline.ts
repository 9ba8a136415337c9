'worklet';

import type { Pipeline, PipelineEvent } from '@appTypes/Pipeline';
import { createSpectrumAnalyzer } from '@spectrum/SpectrumAnalyzer';

import { createDecoder } from './Decoder';
import { createFrontEnd, type FrontEnd } from './FrontEnd';

export function createPipeline(): Pipeline {
  const events: PipelineEvent[] = [];
  let analyzer = createSpectrumAnalyzer();
  let frontEnd: FrontEnd | null = null;
  let decoder: ReturnType<typeof createDecoder> | null = null;

  return command => {
    switch (command.type) {
      case 'open':
        frontEnd = createFrontEnd(command.inputRateHz, command.sampleRateHz);
        analyzer = createSpectrumAnalyzer();
        decoder = null;
        break;
      case 'audio':
        analyzer.measureInput(command.samples);
        frontEnd?.processAudio(command.samples).forEach(block => {
          const frame = analyzer.processBlock(block);
          if (frame) {
            events.push({ type: 'spectrum', frame });
            decoder?.processFrame(frame);
          }
          decoder?.processBlock(block);
        });
        break;
      case 'start':
        decoder = createDecoder(command.mode, command.clockErrorPpm, event =>
          events.push(event),
        );
        break;
      case 'join':
        decoder?.join();
        break;
      case 'stop':
        if (frontEnd) {
          decoder?.stop(frontEnd.getPartialBlock(), command.endReason);
        }
        decoder = null;
        break;
    }
    return events.splice(0);
  };
}
