import type { SpectrumFrame } from '@appTypes/Spectrum';
import { createPipeline } from '@decoder/Pipeline';

import type { Segment } from './Segments';
import { type Channel, synthesizeAudio } from './Transmitter';

const BUFFER_SAMPLE_COUNT = 1024;
const DEFAULT_RATE_HZ = 11025;

/** Returns the spectrum frames that an idle pipeline emits for `samples`. */
export function analyzeAudio(
  samples: Float32Array,
  inputRateHz: number,
  sampleRateHz = DEFAULT_RATE_HZ,
): SpectrumFrame[] {
  const pipeline = createPipeline();
  const events = pipeline({ type: 'open', inputRateHz, sampleRateHz });
  for (let start = 0; start < samples.length; start += BUFFER_SAMPLE_COUNT) {
    const buffer = samples.slice(start, start + BUFFER_SAMPLE_COUNT);
    events.push(...pipeline({ type: 'audio', samples: buffer }));
  }
  return events.flatMap(event =>
    event.type === 'spectrum' ? [event.frame] : [],
  );
}

export function selectFramesFrom(
  frames: SpectrumFrame[],
  startSeconds: number,
): SpectrumFrame[] {
  return frames.filter(frame => frame.seconds >= startSeconds);
}

/** Returns the largest error of `field`; it is infinite for a null or no frames. */
export function measureMaxError(
  frames: SpectrumFrame[],
  field: 'peakHz' | 'offsetHz' | 'snrDb',
  expected: number,
): number {
  const errors = frames.map(frame =>
    Math.abs((frame[field] ?? Infinity) - expected),
  );
  return errors.length > 0 ? Math.max(...errors) : Infinity;
}

export function analyzeSegments(
  segments: Segment[],
  channel: Partial<Channel> = {},
): SpectrumFrame[] {
  const sampleRateHz = DEFAULT_RATE_HZ;
  return analyzeAudio(
    synthesizeAudio(segments, { sampleRateHz, ...channel }),
    sampleRateHz,
  );
}
