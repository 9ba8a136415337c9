import { computeMean } from '@utils/Statistics';

import {
  decodeAudio,
  type DecodeOptions,
  type DecodeResult,
} from './DecodeAudio';
import type { Picture, Segment } from './Segments';
import { synthesizeAudio, type TransmitterOptions } from './Transmitter';

/** The default rate of the pipeline, so that no time goes into resampling. */
export const RECEPTION_RATE_HZ = 11025;

export interface ReceptionOptions extends Partial<
  Omit<TransmitterOptions, 'sampleRateHz'>
> {
  /** Alters the audio between the transmitter and the decoder. */
  disturbAudio?(samples: Float32Array): Float32Array;
  decoder?: Omit<DecodeOptions, 'inputRateHz'>;
}

/** Transmits `segments` and decodes them. */
export function receiveSegments(
  segments: Segment[],
  {
    disturbAudio = samples => samples,
    decoder,
    ...channel
  }: ReceptionOptions = {},
): DecodeResult {
  const samples = synthesizeAudio(segments, {
    sampleRateHz: RECEPTION_RATE_HZ,
    ...channel,
  });
  return decodeAudio(disturbAudio(samples), {
    inputRateHz: RECEPTION_RATE_HZ,
    ...decoder,
  });
}

export function summarizeCharts({ charts }: DecodeResult) {
  return charts.map(({ endReason, lines }) => ({
    endReason,
    lineCount: lines.length,
  }));
}

export function getMeanGrayLevel(picture: Picture): number {
  return computeMean(picture.map(computeMean));
}
