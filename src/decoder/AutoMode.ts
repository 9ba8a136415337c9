'worklet';

import type { EndReason } from '@appTypes/FaxImage';
import {
  LINE_WIDTH_PIXELS,
  PIXEL_RATE_HZ,
  START_TONE_HZ,
  STOP_TONE_HZ,
} from '@utils/FaxFormat';

import { BLOCK_SAMPLE_COUNT, type BasebandBlock } from './Baseband';
import {
  type ChartTiming,
  type ChartWriter,
  createChartWriter,
} from './ChartWriter';
import { convertSamplesPerLineToPpm } from './LineClock';
import type { ModeController, ModeEnvironment } from './ModeController';
import { createCarrierDetector } from './sync/CarrierDetector';
import {
  ANNOUNCED_LOCK,
  createPhasingSearch,
  type PhasingLock,
  UNANNOUNCED_LOCK,
} from './sync/PhasingSearch';
import {
  createPhasingTracker,
  type PhasingTracker,
} from './sync/PhasingTracker';
import { createPreambleDetector } from './sync/PreambleDetector';
import { createToneDetector } from './sync/ToneDetector';
import { prepareToneInput } from './sync/ToneMeter';

const START_TONE_SECONDS = { low: 5, normal: 3, high: 2 };
const STOP_TONE_SECONDS = 3;
/** With the stages' delays, Receiving shows within 30 lines of phasing. */
const LOCKED_PHASING_SAMPLE_COUNT = 26 * LINE_WIDTH_PIXELS;
/** Without a pulse in this time, the picture is received unaligned. */
const PULSE_TIMEOUT_SAMPLE_COUNT = 30 * LINE_WIDTH_PIXELS;
/** By then the picture would have begun, had the station been there. */
const START_TIMEOUT_SAMPLE_COUNT = 45 * PIXEL_RATE_HZ;
/** Trailing noise of this length is left out of a chart that is stopped. */
const MAX_FADE_SAMPLE_COUNT = 30 * PIXEL_RATE_HZ;
/** Much longer than a fade. */
const SIGNAL_LOST_SAMPLE_COUNT = 120 * PIXEL_RATE_HZ;

/** Finds the beginning and the end of each chart by itself. */
export function startAutoMode(environment: ModeEnvironment): ModeController {
  const { histories, context, setState, emitEvent } = environment;
  const { plainBrightness, pictureBrightness } = histories;
  const startTone = createToneDetector(START_TONE_HZ);
  const stopTone = createToneDetector(STOP_TONE_HZ);
  const detectPreamble = createPreambleDetector();
  const carrier = createCarrierDetector();
  let { samplesPerLine } = environment;
  let position = 0;
  // At most one of these three is set: they take over from each other in order.
  let searchPhasing: (() => PhasingLock | null) | null = null;
  let trackPhasing: PhasingTracker | null = null;
  let writer: ChartWriter | null = null;
  /** The time in the Phasing state with a station on the air, after its tone. */
  let phasingSampleCount = 0;

  function startSearch(state: 'listening' | 'phasing'): void {
    searchPhasing = createPhasingSearch(
      plainBrightness,
      { startPosition: position, samplesPerLine },
      state === 'phasing' ? ANNOUNCED_LOCK : UNANNOUNCED_LOCK,
    );
    trackPhasing = null;
    writer = null;
    phasingSampleCount = 0;
    setState(state);
  }

  function startChart(needsAlignment: boolean): void {
    if (context.state !== 'receiving') {
      setState('receiving');
      emitEvent({ type: 'chartStarted', needsAlignment });
    }
  }

  function startPicture(timing: ChartTiming): void {
    startChart(!timing.isFromPhasing);
    searchPhasing = null;
    trackPhasing = null;
    writer = createChartWriter(pictureBrightness, timing, emitEvent);
  }

  function startUnphasedPicture(startPosition: number): void {
    startPicture({
      clock: { startPosition, samplesPerLine },
      isFromPhasing: false,
      isRateTrusted: false,
    });
  }

  function endChart(endReason: EndReason, endPosition: number): void {
    if (writer) {
      writer.endChart(endReason, endPosition);
    } else if (context.state === 'receiving') {
      emitEvent({ type: 'chartEnded', endReason, lineCount: 0 });
    }
  }

  function detectTones(): void {
    const startPosition = position - BLOCK_SAMPLE_COUNT;
    const input = prepareToneInput(
      plainBrightness.readSamples(startPosition, BLOCK_SAMPLE_COUNT),
      startPosition,
    );
    const startSeconds = START_TONE_SECONDS[environment.getToneSensitivity()];
    const startOnset = startTone.processBlock(input, startSeconds);
    const stopOnset = stopTone.processBlock(input, STOP_TONE_SECONDS);
    const hasPreamble = detectPreamble(context.signal, startSeconds);
    if (startOnset !== null) {
      endChart('nextChart', carrier.getLastPositionBefore(startOnset));
      startSearch('phasing');
    } else if (stopOnset !== null && context.state !== 'listening') {
      endChart('stopTone', stopOnset);
      startSearch('listening');
    } else if (hasPreamble && context.state === 'listening') {
      startSearch('phasing');
    }
  }

  function followPhasing(): void {
    const lock = searchPhasing?.();
    if (lock) {
      searchPhasing = null;
      trackPhasing = createPhasingTracker(histories, lock);
      phasingSampleCount = position - lock.clock.startPosition;
      setState('phasing');
    }
    const estimate = trackPhasing?.(
      context.offsetHz,
      carrier.getLastPositionBefore(position),
    );
    if (estimate?.isRateTrusted) {
      samplesPerLine = estimate.clock.samplesPerLine;
      emitEvent({
        type: 'clockMeasured',
        clockErrorPpm: convertSamplesPerLineToPpm(samplesPerLine),
      });
    }
    if (estimate) {
      startPicture({ ...estimate, isFromPhasing: true });
    }
  }

  function limitPhasingState(): void {
    const absentSampleCount =
      position - carrier.getLastPositionBefore(position);
    const hasStation =
      trackPhasing !== null || absentSampleCount < LINE_WIDTH_PIXELS;
    if (hasStation && !startTone.isActive()) {
      phasingSampleCount += BLOCK_SAMPLE_COUNT;
    }
    if (absentSampleCount >= START_TIMEOUT_SAMPLE_COUNT) {
      startSearch('listening');
    } else if (
      trackPhasing &&
      phasingSampleCount >= LOCKED_PHASING_SAMPLE_COUNT
    ) {
      startChart(false);
    } else if (phasingSampleCount >= PULSE_TIMEOUT_SAMPLE_COUNT) {
      startUnphasedPicture(position - phasingSampleCount);
    }
  }

  function writePicture(activeWriter: ChartWriter): void {
    activeWriter.emitLines();
    const lastCarrierPosition = carrier.getLastPositionBefore(position);
    if (activeWriter.isFull()) {
      endChart('maxLines', position);
      startSearch('listening');
    } else if (position - lastCarrierPosition >= SIGNAL_LOST_SAMPLE_COUNT) {
      endChart('signalLost', lastCarrierPosition);
      startSearch('listening');
    }
  }

  function processBlock(block: BasebandBlock): void {
    position = plainBrightness.getEndPosition();
    carrier.processBlock(block, position, context.signal);
    detectTones();
    followPhasing();
    if (context.state === 'phasing') {
      limitPhasingState();
    }
    if (writer) {
      writePicture(writer);
    }
  }

  function joinPicture(): void {
    if (context.state === 'listening') {
      carrier.markPresent(position);
      startUnphasedPicture(position);
    }
  }

  function stopReception(endReason: EndReason, endPosition: number): void {
    const lastCarrierPosition = carrier.getLastPositionBefore(endPosition);
    const hasStationGone =
      endPosition - lastCarrierPosition >= MAX_FADE_SAMPLE_COUNT;
    endChart(endReason, hasStationGone ? lastCarrierPosition : endPosition);
  }

  startSearch('listening');
  return {
    processBlock,
    isTrackingPhasing: () => trackPhasing !== null,
    joinPicture,
    stopReception,
  };
}
