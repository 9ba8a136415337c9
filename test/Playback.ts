import { MICROPHONE_RATE_HZ } from '@services/reception/MicrophoneService';

import type { LaunchedApp } from './Launch';
import type { Segment } from './signal/Segments';
import {
  createTransmitter,
  type TransmitterOptions,
} from './signal/Transmitter';

const BUFFER_SAMPLE_COUNT = 4800;

/** Plays `segments` into the microphone, without advancing the clock. */
export async function playSegments(
  { device }: LaunchedApp,
  segments: Segment[],
  options: Partial<TransmitterOptions> = {},
): Promise<void> {
  const transmitter = createTransmitter(segments, {
    sampleRateHz: MICROPHONE_RATE_HZ,
    ...options,
  });
  const bufferCount = Math.ceil(
    transmitter.totalSampleCount / BUFFER_SAMPLE_COUNT,
  );
  await jest.advanceTimersByTimeAsync(0);
  for (let bufferIndex = 0; bufferIndex < bufferCount; bufferIndex++) {
    device.audioSource.emitBuffer(transmitter.readSamples(BUFFER_SAMPLE_COUNT));
  }
  await jest.advanceTimersByTimeAsync(0);
}
