'worklet';

import type { SignalKind } from '@appTypes/Spectrum';
import { createFft } from '@utils/Fft';

import type { SignalContext } from '../Baseband';
import {
  createChannelEstimate,
  updateChannelEstimate,
} from './ChannelEstimate';
import { computeBenefit, hasEcho } from './Distortion';
import {
  addComparison,
  addEchoFreeFrame,
  createEvidence,
  shouldRestart,
} from './Evidence';
import {
  createFrame,
  type Frame,
  FRAME_SAMPLE_COUNT,
  HOP_SAMPLE_COUNT,
} from './Frame';
import { createInitialResponse } from './InitialResponse';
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
  processFrame(input: Frame, context: SignalContext): Frame;
  isEngaged(): boolean;
}

export function createFrameEqualizer(): FrameEqualizer {
  const fft = createFft(FRAME_SAMPLE_COUNT);
  const applyInverseFilter = createInverseFilter(fft);
  const measureResidual = createResidualMeter(fft);
  const denoiseResponse = createResponseDenoiser(fft);
  const equalized = createFrame();
  let failureCount = 0;
  let estimate = createChannelEstimate(createInitialResponse(failureCount, 0));
  let evidence = createEvidence(0);
  let hopsUntilUpdate = FRAME_SAMPLE_COUNT / HOP_SAMPLE_COUNT;

  function equalizeAndUpdate(
    input: Frame,
    { state, signal, offsetHz }: SignalContext,
  ): void {
    const { response, updateCount } = estimate;
    const canTrain =
      state === 'receiving' && !PERIODIC_SIGNALS.includes(signal);
    const isInformative =
      !DEAD_AIR_SIGNALS.includes(signal) && (canTrain || updateCount > 0);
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
    const benefit = computeBenefit(before, after);
    if (benefit < 0 && !hasEcho(before)) {
      // The estimate is kept: blank paper shows no echo in any cabin.
      evidence.isEngaged = false;
      return;
    }
    addComparison(evidence, benefit);
    if (shouldRestart(evidence, updateCount)) {
      failureCount = evidence.isEngaged ? 0 : failureCount + 1;
      estimate = createChannelEstimate(
        createInitialResponse(failureCount, offsetHz),
      );
      evidence = createEvidence(evidence.confidence);
    } else if (canTrain) {
      const residual = measureResidual(spectrum, response, equalized.samples);
      updateChannelEstimate(estimate, residual);
      denoiseResponse(response);
    }
  }

  return {
    processFrame(input, context) {
      if (--hopsUntilUpdate === 0) {
        equalizeAndUpdate(input, context);
        hopsUntilUpdate = getUpdateIntervalHops(evidence, estimate.updateCount);
      } else if (evidence.isEngaged) {
        applyInverseFilter(input, estimate.response, equalized);
      }
      return evidence.isEngaged ? equalized : input;
    },
    isEngaged: () => evidence.isEngaged,
  };
}
