import type { PipelineRunner } from '@appTypes/Device';
import type { EndReason, ReceiveMode } from '@appTypes/FaxImage';
import type {
  DecoderEvent,
  PipelineCommand,
  ToneSensitivity,
} from '@appTypes/Pipeline';
import type { SpectrumFrame } from '@appTypes/Spectrum';
import { Emitter } from '@utils/Emitter';

import type { SettingsService } from '../SettingsService';
import {
  MICROPHONE_RATE_HZ,
  type MicrophoneService,
} from './MicrophoneService';

/** Feeds microphone buffers and settings to the pipeline; emits its results. */
export class PipelineClient {
  readonly frames = new Emitter<SpectrumFrame>();
  readonly decoderEvents = new Emitter<DecoderEvent>();
  readonly failures = new Emitter<void>();

  /** What the pipeline was last given; null when it must be opened again. */
  private openedSampleRateHz: number | null = null;
  private sentSensitivity: ToneSensitivity | null = null;
  private isDecoding = false;

  constructor(
    private readonly runner: PipelineRunner,
    private readonly settings: SettingsService,
    microphone: MicrophoneService,
  ) {
    microphone.buffers.subscribe(samples => {
      this.sendSettings();
      this.sendCommand({ type: 'audio', samples });
    });
    // What the pipeline has learnt of the signal is stale after a gap.
    microphone.closes.subscribe(() => {
      this.openedSampleRateHz = null;
    });
  }

  startDecoding(mode: ReceiveMode): void {
    this.sendSettings();
    this.isDecoding = true;
    const { clockErrorPpm } = this.settings.state;
    this.sendCommand({ type: 'start', mode, clockErrorPpm });
  }

  joinPicture(): void {
    this.sendCommand({ type: 'join' });
  }

  stopDecoding(endReason: EndReason): Promise<void> {
    this.isDecoding = false;
    return this.sendCommand({ type: 'stop', endReason });
  }

  /** Opening resets the decoder, so a new sample rate waits until it stops. */
  private sendSettings(): void {
    const { sampleRate, toneSensitivity } = this.settings.state;
    if (!this.isDecoding && sampleRate !== this.openedSampleRateHz) {
      this.openedSampleRateHz = sampleRate;
      this.sentSensitivity = null;
      this.sendCommand({
        type: 'open',
        inputRateHz: MICROPHONE_RATE_HZ,
        sampleRateHz: sampleRate,
      });
    }
    if (toneSensitivity !== this.sentSensitivity) {
      this.sentSensitivity = toneSensitivity;
      this.sendCommand({ type: 'setSensitivity', toneSensitivity });
    }
  }

  private async sendCommand(command: PipelineCommand): Promise<void> {
    const events = await this.runner.runCommand(command).catch(error => {
      console.error(`Pipeline command "${command.type}" failed`, error);
      this.openedSampleRateHz = null;
      this.failures.emit();
      return [];
    });
    for (const event of events) {
      if (event.type === 'spectrum') {
        this.frames.emit(event.frame);
      } else {
        this.decoderEvents.emit(event);
      }
    }
  }
}
