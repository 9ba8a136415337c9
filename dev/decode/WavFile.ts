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
  // Mixing could cancel channels of opposite polarity, so take the louder one.
  const [left, right] = channelData;
  const samples = right && getEnergy(right) > getEnergy(left) ? right : left;
  return { samples, sampleRateHz: sampleRate };
}
