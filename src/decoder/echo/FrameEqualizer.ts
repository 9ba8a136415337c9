'worklet';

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
  isEstimateHarmful,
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

export interface FrameEqualizer {
  /**
   * Returns the equalized frame while engaged, and otherwise `input`. Nothing
   * is learned unless `canLearn`.
   */
  processFrame(input: Frame, canLearn: boolean): Frame;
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

  function equalizeAndUpdate(input: Frame, canLearn: boolean): void {
    const before = measureRipple(input.center);
    if (!evidence.isEngaged && !(canLearn && hasEcho(before))) {
      addEchoFreeFrame(evidence);
      return;
    }
    const { response } = estimate;
    const spectrum = applyInverseFilter(input, response, equalized);
    const after = measureRipple(equalized.center);
    if (!canLearn || !(hasEcho(before) || hasEcho(after))) {
      addEchoFreeFrame(evidence);
      return;
    }
    addComparison(evidence, before, after);
    if (isEstimateHarmful(evidence)) {
      estimate = createChannelEstimate();
      evidence = createEvidence(evidence.confidence);
      return;
    }
    const residual = measureResidual(spectrum, response, equalized.samples);
    updateChannelEstimate(estimate, residual);
    denoiseResponse(response);
  }

  return {
    processFrame(input, canLearn) {
      if (--hopsUntilUpdate === 0) {
        equalizeAndUpdate(input, canLearn);
        hopsUntilUpdate = getUpdateIntervalHops(evidence);
      } else if (evidence.isEngaged) {
        applyInverseFilter(input, estimate.response, equalized);
      }
      return evidence.isEngaged ? equalized : input;
    },
    isEngaged: () => evidence.isEngaged,
  };
}
