'worklet';

import { PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { computeMean } from '@utils/Statistics';

import { BLOCK_SAMPLE_COUNT } from '../Baseband';

/** Short enough to fit in the margin of a picture. */
export const TONE_CELL_SAMPLE_COUNT = 32;
/** Amplitude of the fundamental of a square wave between 0 and 1. */
const SQUARE_WAVE_FUNDAMENTAL = 2 / Math.PI;

export interface ToneReading {
  /** Amplitude over the block, where a black and white square wave is 1. */
  strength: number;
  /** In radians; constant from block to block for a tone exactly on frequency. */
  phase: number;
  /** The strength of each cell of the block, in phase with the whole block. */
  cellStrengths: number[];
}

/** Measures one block of `brightness` that begins at `startPosition`. */
export type ToneMeter = (
  brightness: Float32Array,
  startPosition: number,
) => ToneReading;

export function createToneMeter(toneHz: number): ToneMeter {
  const phaseStep = (2 * Math.PI * toneHz) / PIXEL_RATE_HZ;
  const scale = 2 / TONE_CELL_SAMPLE_COUNT / SQUARE_WAVE_FUNDAMENTAL;
  const [cosines, sines] = [Math.cos, Math.sin].map(wave =>
    new Float32Array(BLOCK_SAMPLE_COUNT).map(
      (_value, index) => scale * wave(phaseStep * index),
    ),
  );

  return (brightness, startPosition) => {
    const cellReals: number[] = [];
    const cellImaginaries: number[] = [];
    for (
      let start = 0;
      start < BLOCK_SAMPLE_COUNT;
      start += TONE_CELL_SAMPLE_COUNT
    ) {
      const end = start + TONE_CELL_SAMPLE_COUNT;
      let cellReal = 0;
      let cellImaginary = 0;
      for (let index = start; index < end; index++) {
        const level = brightness[index];
        // Clamping removes the clicks that dominate a weak signal's noise.
        const deviation = (level < 0 ? 0 : level > 1 ? 1 : level) - 0.5;
        cellReal += deviation * cosines[index];
        cellImaginary -= deviation * sines[index];
      }
      cellReals.push(cellReal);
      cellImaginaries.push(cellImaginary);
    }
    const angle = Math.atan2(
      computeMean(cellImaginaries),
      computeMean(cellReals),
    );
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    const cellStrengths = cellReals.map(
      (cellReal, cell) => cellReal * cosine + cellImaginaries[cell] * sine,
    );
    return {
      strength: computeMean(cellStrengths),
      phase: angle - phaseStep * startPosition,
      cellStrengths,
    };
  };
}
