import { Mutex } from 'async-mutex';

import { MICROPHONE_RATE_HZ } from '@services/reception/MicrophoneService';

import { FakeAudioSource } from '../../../test/device/FakeAudioSource';
import { createCabinEchoes } from '../../../test/signal/Cabin';
import { openMicrophone } from './BrowserMicrophone';
import { createSampleProgram, type Playback, type Program } from './Programs';
import type { WorkerRunner } from './WorkerRunner';

const BUFFER_MS = 100;
const TICK_MS = 25;
const CABIN_SEED = 2;
/** Playback slows down rather than queue more than this for the pipeline. */
const MAX_PENDING_BUFFER_COUNT = 100;

export interface RadioSettings {
  /** Applies during a reception; otherwise playback is in real time. */
  speed: number;
  snrDb: number;
  offsetHz: number;
  /** The amplitude of reflected sound, relative to direct sound. */
  echoPercent: number;
}

/** The preview's audio source: a program, or the computer's microphone. */
export class Radio extends FakeAudioSource {
  settings: RadioSettings = {
    speed: 20,
    snrDb: 26,
    offsetHz: 0,
    echoPercent: 0,
  };
  readonly sampleProgram = createSampleProgram();

  private input: Program | 'microphone' = this.sampleProgram;
  private playback: Playback | null = null;
  private isReceiving = false;
  private disconnectInput = () => {};
  private readonly mutex = new Mutex();

  constructor(private readonly runner: WorkerRunner) {
    super();
    this.restartProgram();
  }

  async start() {
    await super.start();
    await this.reconnectInput();
  }

  async stop() {
    await super.stop();
    await this.reconnectInput();
  }

  async selectInput(input: Program | 'microphone') {
    this.input = input;
    this.restartProgram();
    await this.reconnectInput();
  }

  /** A program restarts with each reception, so that none begins mid-chart. */
  setReceiving(isReceiving: boolean) {
    if (isReceiving !== this.isReceiving) {
      this.isReceiving = isReceiving;
      this.restartProgram();
    }
  }

  restartProgram() {
    this.playback =
      this.input === 'microphone' ? null : this.input(this.isReceiving);
    this.updateSettings({});
  }

  updateSettings(changes: Partial<RadioSettings>) {
    this.settings = { ...this.settings, ...changes };
    const { snrDb, offsetHz, echoPercent } = this.settings;
    const echoes =
      echoPercent > 0
        ? createCabinEchoes(-20 * Math.log10(echoPercent / 100), CABIN_SEED)
        : [];
    this.playback?.updateChannel({ snrDb, offsetHz, echoes });
  }

  private reconnectInput() {
    return this.mutex.runExclusive(async () => {
      this.disconnectInput();
      this.disconnectInput = () => {};
      if (this.isOpen) {
        this.disconnectInput =
          this.input === 'microphone'
            ? await openMicrophone(samples => this.emitBuffer(samples))
            : this.startPlayback();
      }
    });
  }

  private startPlayback() {
    let previousMs = performance.now();
    let dueBufferCount = 0;
    const intervalId = setInterval(() => {
      const nowMs = performance.now();
      const speed = this.isReceiving ? this.settings.speed : 1;
      dueBufferCount = Math.min(
        dueBufferCount + ((nowMs - previousMs) * speed) / BUFFER_MS,
        MAX_PENDING_BUFFER_COUNT - this.runner.pendingCommandCount,
      );
      previousMs = nowMs;
      for (; dueBufferCount >= 1 && this.playback; dueBufferCount--) {
        this.emitBuffer(
          this.playback.readSamples((MICROPHONE_RATE_HZ * BUFFER_MS) / 1000),
        );
      }
    }, TICK_MS);
    return () => clearInterval(intervalId);
  }
}
