import decodeWav from '@audio/decode-wav';

const MIN_SAMPLE_RATE_HZ = 6000;
const MAX_SAMPLE_RATE_HZ = 96000;

export interface Recording {
  samples: Float32Array;
  sampleRateHz: number;
}

function getEnergy(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}

/** Mixing instead could cancel channels of opposite polarity. */
export function selectLoudestChannel(channels: Float32Array[]): Float32Array {
  return channels.reduce((loudest, channel) =>
    getEnergy(channel) > getEnergy(loudest) ? channel : loudest,
  );
}

export function parseWav(bytes: Uint8Array): Recording {
  const { channelData, sampleRate } = decodeWav(bytes);
  if (channelData.length === 0) {
    throw new Error('The file holds no audio samples');
  }
  if (channelData.length > 2) {
    throw new Error(
      `Expected mono or stereo, got ${channelData.length} channels`,
    );
  }
  if (sampleRate < MIN_SAMPLE_RATE_HZ || sampleRate > MAX_SAMPLE_RATE_HZ) {
    throw new Error(
      `Expected a sample rate of ${MIN_SAMPLE_RATE_HZ} to ${MAX_SAMPLE_RATE_HZ} Hz, got ${sampleRate} Hz`,
    );
  }
  return {
    samples: selectLoudestChannel(channelData),
    sampleRateHz: sampleRate,
  };
}
