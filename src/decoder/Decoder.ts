'worklet';

import type { EndReason, ReceiveMode } from '@appTypes/FaxImage';
import type {
  DecoderState,
  Impairment,
  ToneSensitivity,
} from '@appTypes/Pipeline';
import type { SpectrumFrame } from '@appTypes/Spectrum';

import { startAutoMode } from './AutoMode';
import {
  BLOCK_SAMPLE_COUNT,
  type BasebandBlock,
  createBasebandBlock,
  type SignalContext,
} from './Baseband';
import type { EmitEvent } from './ChartWriter';
import { createDemodulator } from './Demodulator';
import { convertPpmToSamplesPerLine } from './LineClock';
import { startManualMode } from './ManualMode';
import { createTuningTracker } from './TuningTracker';

export interface DecoderOptions {
  mode: ReceiveMode;
  clockErrorPpm: number;
  getToneSensitivity(): ToneSensitivity;
  emitEvent: EmitEvent;
}

/** One reception, from the `start` command to the `stop` command. */
export interface Decoder {
  processFrame(frame: SpectrumFrame): void;
  /** Overwrites `block`. */
  processBlock(block: BasebandBlock): void;
  joinPicture(): void;
  /** `partialBlock` is the end of the audio, shorter than a block. */
  stopReception(endReason: EndReason, partialBlock: BasebandBlock): void;
}

export function startDecoder({
  mode,
  clockErrorPpm,
  getToneSensitivity,
  emitEvent,
}: DecoderOptions): Decoder {
  const demodulator = createDemodulator();
  const tuningTracker = createTuningTracker();
  const context: SignalContext = {
    state: 'idle',
    signal: 'nothing',
    snrDb: null,
    offsetHz: 0,
  };
  let reportedImpairments: Impairment[] = [];
  let inputSampleCount = 0;

  function setState(state: DecoderState): void {
    if (state !== context.state) {
      context.state = state;
      emitEvent({ type: 'state', state });
    }
  }

  const startMode = mode === 'manual' ? startManualMode : startAutoMode;
  const controller = startMode({
    histories: demodulator.histories,
    context,
    samplesPerLine: convertPpmToSamplesPerLine(clockErrorPpm),
    getToneSensitivity,
    setState,
    emitEvent,
  });

  function reportImpairments(): void {
    const impairments =
      context.state === 'idle' ? [] : demodulator.getImpairments();
    if (impairments.join() !== reportedImpairments.join()) {
      reportedImpairments = impairments;
      emitEvent({ type: 'impairments', impairments });
    }
  }

  function processFrame({ signal, snrDb, offsetHz }: SpectrumFrame): void {
    if (offsetHz !== null) {
      tuningTracker.addEstimate(offsetHz, signal);
    }
    context.signal = signal;
    context.snrDb = snrDb;
    context.offsetHz = tuningTracker.getOffsetHz();
  }

  function processBlock(block: BasebandBlock): void {
    if (context.state !== 'idle') {
      inputSampleCount += BLOCK_SAMPLE_COUNT;
      const state = controller.isTrackingPhasing?.()
        ? 'phasing'
        : context.state;
      controller.processBlock(
        demodulator.processBlock(block, { ...context, state }),
      );
      reportImpairments();
    }
  }

  function stopReception(endReason: EndReason, partialBlock: BasebandBlock) {
    const { pictureBrightness } = demodulator.histories;
    const endPosition = inputSampleCount + partialBlock.real.length;
    const paddedBlock = createBasebandBlock(BLOCK_SAMPLE_COUNT);
    paddedBlock.real.set(partialBlock.real);
    paddedBlock.imaginary.set(partialBlock.imaginary);
    processBlock(paddedBlock);
    // Silence pushes the end of the audio through the delays of the stages.
    const delay = inputSampleCount - pictureBrightness.getEndPosition();
    const silentBlockCount = Math.ceil(delay / BLOCK_SAMPLE_COUNT) + 1;
    for (let index = 0; index < silentBlockCount; index++) {
      processBlock(createBasebandBlock(BLOCK_SAMPLE_COUNT));
    }
    if (context.state === 'receiving') {
      controller.stopReception(endReason, endPosition);
    }
    setState('idle');
    reportImpairments();
  }

  return {
    processFrame,
    processBlock,
    joinPicture: () => controller.joinPicture?.(),
    stopReception,
  };
}
