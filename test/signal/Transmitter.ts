import { CENTER_HZ, DEVIATION_HZ } from '@utils/FaxFormat';

import { createRandom } from './Random';
import type { Segment } from './Segments';

export interface Echo {
  delaySeconds: number;
  gain: number;
}

/** Properties of the path from the station to the microphone. */
export interface Channel {
  /** Peak level of the carrier. */
  levelDbfs: number;
  /** In a 2500 Hz noise bandwidth. */
  snrDb: number;
  offsetHz: number;
  deviationHz: number;
  echoes: Echo[];
}

export interface TransmitterOptions extends Partial<Channel> {
  sampleRateHz: number;
  /** Positive makes a line last more samples than nominal. */
  clockErrorPpm?: number;
  seed?: number;
}

export interface Transmitter {
  totalSampleCount: number;
  /** Returns the next samples; after the last segment, only noise. */
  readSamples(sampleCount: number): Float32Array;
  updateChannel(changes: Partial<Channel>): void;
}

const CLEAN_CHANNEL: Channel = {
  levelDbfs: -20,
  snrDb: Infinity,
  offsetHz: 0,
  deviationHz: DEVIATION_HZ,
  echoes: [],
};
const NOISE_BANDWIDTH_HZ = 2500;
const MAX_ECHO_DELAY_SECONDS = 0.25;

/** Returns a lookup over `segments` for non-decreasing times. */
function createBrightnessReader(segments: Segment[]) {
  let index = 0;
  let startSeconds = 0;
  return (seconds: number) => {
    while (
      index < segments.length &&
      seconds >= startSeconds + segments[index].durationSeconds
    ) {
      startSeconds += segments[index++].durationSeconds;
    }
    return index < segments.length
      ? segments[index].getBrightness(seconds - startSeconds)
      : null;
  };
}

export function createTransmitter(
  segments: Segment[],
  { sampleRateHz, clockErrorPpm = 0, seed = 1, ...initial }: TransmitterOptions,
): Transmitter {
  const channel = { ...CLEAN_CHANNEL, ...initial };
  const actualRateHz = sampleRateHz * (1 + clockErrorPpm / 1e6);
  const random = createRandom(seed);
  const readBrightness = createBrightnessReader(segments);
  const history = new Float32Array(
    Math.ceil(MAX_ECHO_DELAY_SECONDS * sampleRateHz) + 1,
  );
  const durationSeconds = segments.reduce(
    (sum, segment) => sum + segment.durationSeconds,
    0,
  );
  let sampleIndex = 0;
  let phaseCycles = 0;

  function readCarrier(): number {
    const brightness = readBrightness(sampleIndex / actualRateHz);
    if (brightness === null) {
      return 0;
    }
    const frequencyHz =
      CENTER_HZ + channel.offsetHz + (2 * brightness - 1) * channel.deviationHz;
    phaseCycles = (phaseCycles + frequencyHz / actualRateHz) % 1;
    return Math.sin(2 * Math.PI * phaseCycles);
  }

  function addEchoes(sample: number): number {
    history[sampleIndex % history.length] = sample;
    let sum = sample;
    for (const { delaySeconds, gain } of channel.echoes) {
      const delayedIndex =
        sampleIndex - Math.round(delaySeconds * sampleRateHz);
      sum += gain * history[(delayedIndex + history.length) % history.length];
    }
    return sum;
  }

  return {
    totalSampleCount: Math.round(durationSeconds * actualRateHz),
    readSamples(sampleCount) {
      const amplitude = 10 ** (channel.levelDbfs / 20);
      const noiseDensity =
        (0.5 * 10 ** (-channel.snrDb / 10)) / NOISE_BANDWIDTH_HZ;
      const noiseRms = Math.sqrt((noiseDensity * sampleRateHz) / 2);
      const samples = new Float32Array(sampleCount);
      for (let index = 0; index < sampleCount; index++, sampleIndex++) {
        const noise = noiseRms > 0 ? noiseRms * random.nextGaussian() : 0;
        samples[index] = amplitude * addEchoes(readCarrier() + noise);
      }
      return samples;
    },
    updateChannel(changes) {
      Object.assign(channel, changes);
    },
  };
}

export function synthesizeAudio(
  segments: Segment[],
  options: TransmitterOptions,
): Float32Array {
  const transmitter = createTransmitter(segments, options);
  return transmitter.readSamples(transmitter.totalSampleCount);
}
