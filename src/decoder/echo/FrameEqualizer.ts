'worklet';

import type { SignalKind } from '@appTypes/Spectrum';
import { createFft } from '@utils/Fft';

import {
  createChannelEstimate,
  updateChannelEstimate,
} from './ChannelEstimate';
import {
  addComparison,
  addEchoFreeFrame,
  createEvidence,
  hasEcho,
  shouldRestart,
} from './Evidence';
import {
  createFrame,
  type Frame,
  FRAME_SAMPLE_COUNT,
  HOP_SAMPLE_COUNT,
} from './Frame';
import { createInverseFilter } from './InverseFilter';
import { createResidualMeter } from './Residual';
import { createResponseDenoiser } from './ResponseDenoiser';
import { measureRipple } from './Ripple';
import { getUpdateIntervalHops } from './UpdateSchedule';

const DEAD_AIR_SIGNALS: SignalKind[] = ['nothing', 'noise'];
/**
 * Many wrong channels give a periodic signal a flat envelope, so it can test
 * an estimate but must not train one.
 */
const PERIODIC_SIGNALS: SignalKind[] = ['startTone', 'phasing', 'stopTone'];

export interface FrameEqualizer {
  /** Returns the equalized frame while engaged, and otherwise `input`. */
  processFrame(input: Frame, signal: SignalKind): Frame;
  isEngaged(): boolean;
}

export function createFrameEqualizer(): FrameEqualizer {
  const fft = createFft(FRAME_SAMPLE_COUNT);
  const applyInverseFilter = createInverseFilter(fft);
  const measureResidual = createResidualMeter(fft);
  const denoiseResponse = createResponseDenoiser(fft);
  const equalized = createFrame();
  let estimate = createChannelEstimate();
  let evidence = createEvidence(0);
  let hopsUntilUpdate = FRAME_SAMPLE_COUNT / HOP_SAMPLE_COUNT;

  function equalizeAndUpdate(input: Frame, signal: SignalKind): void {
    const { response, updateCount } = estimate;
    const isPeriodic = PERIODIC_SIGNALS.includes(signal);
    const isInformative = isPeriodic
      ? updateCount > 0
      : !DEAD_AIR_SIGNALS.includes(signal);
    const before = measureRipple(input.center);
    if (!evidence.isEngaged && !(isInformative && hasEcho(before))) {
      addEchoFreeFrame(evidence);
      return;
    }
    const spectrum = applyInverseFilter(input, response, equalized);
    const after = measureRipple(equalized.center);
    if (!isInformative || !(hasEcho(before) || hasEcho(after))) {
      addEchoFreeFrame(evidence);
      return;
    }
    addComparison(evidence, before, after);
    if (shouldRestart(evidence, updateCount)) {
      estimate = createChannelEstimate();
      evidence = createEvidence(evidence.confidence);
    } else if (!isPeriodic) {
      const residual = measureResidual(spectrum, response, equalized.samples);
      updateChannelEstimate(estimate, residual);
      denoiseResponse(response);
    }
  }

  return {
    processFrame(input, signal) {
      if (--hopsUntilUpdate === 0) {
        equalizeAndUpdate(input, signal);
        hopsUntilUpdate = getUpdateIntervalHops(evidence, estimate.updateCount);
      } else if (evidence.isEngaged) {
        applyInverseFilter(input, estimate.response, equalized);
      }
      return evidence.isEngaged ? equalized : input;
    },
    isEngaged: () => evidence.isEngaged,
  };
}
