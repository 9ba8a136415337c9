import { WaveFile } from 'wavefile';

import type { Segment } from './Segments';
import { synthesizeAudio } from './Transmitter';

/** Returns a WAV file with one channel for each of `gains`. */
export function createWav(
  segments: Segment[],
  { sampleRateHz = 8000, bitDepth = '16', gains = [1] } = {},
) {
  const samples = synthesizeAudio(segments, { sampleRateHz, levelDbfs: -6 });
  const wav = new WaveFile();
  wav.fromScratch(
    gains.length,
    sampleRateHz,
    '32f',
    gains.map(gain => samples.map(sample => gain * sample)),
  );
  wav.toBitDepth(bitDepth);
  return wav.toBuffer();
}
