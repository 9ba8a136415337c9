'worklet';

import type { LevelStatus, SpectrumFrame } from '@appTypes/Spectrum';

import { convertPowerToDb } from './Decibels';

/** Reads 200 samples a frame at 48 kHz; prime, so that no common tone aliases to 0 Hz. */
const SAMPLE_STRIDE = 23;
const CLIPPING_AMPLITUDE = 0.98;
/** A single static crash clips fewer of a frame's samples than this. */
const MAX_CLIPPED_FRACTION = 0.02;
const CLIPPING_HOLD_FRAME_COUNT = 10;
/** A phone microphone near a loudspeaker gives -50 to -20 dBFS. */
const TOO_QUIET_ENTRY_DBFS = -60;
const TOO_QUIET_EXIT_DBFS = -56;

type LevelReading = Pick<SpectrumFrame, 'levelDbfs' | 'levelStatus'>;

export interface LevelMeter {
  addSamples(samples: Float32Array): void;
  /** Measures the samples added since the last call; repeats if there are none. */
  readLevel(): LevelReading;
}

export function createLevelMeter(): LevelMeter {
  let nextIndex = 0;
  let totals = { sampleCount: 0, clippedCount: 0, energy: 0 };
  let clippingHoldFrameCount = 0;
  let levelDbfs = convertPowerToDb(0);
  let levelStatus: LevelStatus = 'good';

  function addSamples(samples: Float32Array): void {
    const length = samples.length;
    const clippingPower = CLIPPING_AMPLITUDE ** 2;
    let { sampleCount, clippedCount, energy } = totals;
    let index = nextIndex;
    for (; index < length; index += SAMPLE_STRIDE) {
      const power = samples[index] * samples[index];
      energy += power;
      sampleCount++;
      if (power >= clippingPower) {
        clippedCount++;
      }
    }
    nextIndex = index - length;
    totals = { sampleCount, clippedCount, energy };
  }

  function selectStatus(): LevelStatus {
    if (clippingHoldFrameCount > 0) {
      return 'tooLoud';
    }
    const thresholdDbfs =
      levelStatus === 'tooQuiet' ? TOO_QUIET_EXIT_DBFS : TOO_QUIET_ENTRY_DBFS;
    return levelDbfs < thresholdDbfs ? 'tooQuiet' : 'good';
  }

  function readLevel(): LevelReading {
    const { sampleCount, clippedCount, energy } = totals;
    totals = { sampleCount: 0, clippedCount: 0, energy: 0 };
    if (sampleCount > 0 && Number.isFinite(energy)) {
      levelDbfs = convertPowerToDb((2 * energy) / sampleCount);
    }
    clippingHoldFrameCount =
      clippedCount > MAX_CLIPPED_FRACTION * sampleCount
        ? CLIPPING_HOLD_FRAME_COUNT
        : Math.max(0, clippingHoldFrameCount - 1);
    levelStatus = selectStatus();
    return { levelDbfs, levelStatus };
  }

  return { addSamples, readLevel };
}
