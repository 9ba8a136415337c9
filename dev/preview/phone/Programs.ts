import { MICROPHONE_RATE_HZ } from '@services/reception/MicrophoneService';

import {
  createBroadcast,
  createPictureSegment,
  type Segment,
} from '../../../test/signal/Segments';
import {
  createTransmitter,
  type Transmitter,
} from '../../../test/signal/Transmitter';
import { selectLoudestChannel } from '../../decode/WavFile';
import { drawSampleChart } from '../sample/SampleChart';

export type Playback = Pick<Transmitter, 'readSamples' | 'updateChannel'>;

/** Starts a playback from its beginning. */
export type Program = (isReceiving: boolean) => Playback;

/** About an hour, for trying the tuning aids before Start. */
const IDLE_REPEAT_COUNT = 8;

export function createSegmentProgram(segments: Segment[]): Program {
  return () =>
    createTransmitter(segments, { sampleRateHz: MICROPHONE_RATE_HZ });
}

/** Mid-chart before Start; a whole broadcast from Start on. */
export function createSampleProgram(): Program {
  const chart = drawSampleChart();
  const idleSegments = new Array(IDLE_REPEAT_COUNT).fill(
    createPictureSegment(chart),
  );
  return isReceiving =>
    createSegmentProgram(isReceiving ? createBroadcast(chart) : idleSegments)(
      isReceiving,
    );
}

export async function createFileProgram(file: File): Promise<Program> {
  const context = new OfflineAudioContext(1, 1, MICROPHONE_RATE_HZ);
  const audio = await context.decodeAudioData(await file.arrayBuffer());
  const recording = selectLoudestChannel(
    Array.from({ length: audio.numberOfChannels }, (_, index) =>
      audio.getChannelData(index),
    ),
  );

  return () => {
    // A real microphone never delivers exact zeros, so add a faint noise floor.
    const noiseFloor = createTransmitter([], {
      sampleRateHz: MICROPHONE_RATE_HZ,
      snrDb: 100,
    });
    let position = 0;
    return {
      updateChannel() {},
      readSamples(sampleCount) {
        const start = position;
        position += sampleCount;
        return noiseFloor
          .readSamples(sampleCount)
          .map((noise, index) => noise + (recording[start + index] ?? 0));
      },
    };
  };
}
