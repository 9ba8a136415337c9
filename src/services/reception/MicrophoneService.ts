import { Mutex } from 'async-mutex';

import type {
  AudioErrorReason,
  AudioSource,
  MicrophonePermission,
  Unsubscribe,
} from '@appTypes/Device';
import { Emitter } from '@utils/Emitter';
import { ignoreError } from '@utils/Errors';

import type { ForegroundService } from '../ForegroundService';
import { Store } from '../Store';
import { InputMonitor, type InputStatus } from './InputMonitor';

/** The audio library loses samples when it downsamples on Android. */
export const MICROPHONE_RATE_HZ = 48000;
const REOPEN_DELAY_MS = 2000;

export type MicrophoneFault = AudioErrorReason | 'silent' | 'stalled';

export interface MicrophoneState {
  permission: 'unknown' | 'granted' | 'denied';
  /** The last fault; cleared once sound arrives again. */
  fault: MicrophoneFault | null;
}

/** Keeps the microphone open exactly while it is permitted and in use. */
export class MicrophoneService extends Store<MicrophoneState> {
  readonly buffers = new Emitter<Float32Array>();
  readonly faults = new Emitter<MicrophoneFault>();
  readonly closes = new Emitter<void>();

  private readonly mutex = new Mutex();
  private consumerCount = 0;
  /** Exists while the microphone is open. */
  private monitor: InputMonitor | null = null;
  private reopenTimeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly audioSource: AudioSource,
    private readonly permission: MicrophonePermission,
    private readonly foreground: ForegroundService,
  ) {
    super({ permission: 'unknown', fault: null });
    audioSource.onBuffer(samples => this.handleBuffer(samples));
    audioSource.onError(reason => this.handleFault(reason));
    foreground.subscribe(() => this.updateSource());
  }

  /** Holds the microphone open until the returned function is called. */
  acquireMicrophone(): Unsubscribe {
    this.consumerCount++;
    this.updateSource();
    return () => {
      this.consumerCount--;
      this.updateSource();
    };
  }

  openSystemSettings(): Promise<void> {
    return this.permission.openSystemSettings();
  }

  private updateSource(): void {
    clearTimeout(this.reopenTimeoutId);
    this.mutex.runExclusive(async () => {
      const isNeeded =
        this.consumerCount > 0 && this.foreground.state.isInForeground;
      if (!isNeeded) {
        await this.closeSource();
      } else if (!this.monitor) {
        await this.openSource().catch(() => this.handleFault('unavailable'));
      }
    });
  }

  /** Prompts once per launch; later calls pick up changes in system settings. */
  private async checkPermission(): Promise<boolean> {
    let isGranted = await this.permission.isGranted();
    if (!isGranted && this.state.permission === 'unknown') {
      await this.foreground.showSystemDialog(() =>
        this.permission.requestAccess(),
      );
      isGranted = await this.permission.isGranted();
    }
    this.setState({ permission: isGranted ? 'granted' : 'denied' });
    return isGranted;
  }

  private async openSource(): Promise<void> {
    if (await this.checkPermission()) {
      await this.audioSource.start(MICROPHONE_RATE_HZ);
      this.monitor = new InputMonitor(MICROPHONE_RATE_HZ, status =>
        this.handleInputStatus(status),
      );
    }
  }

  private async closeSource(): Promise<void> {
    if (this.monitor) {
      this.monitor.dispose();
      this.monitor = null;
      this.closes.emit();
      // A source that has already failed may refuse to stop; it is closed anyway.
      await this.audioSource.stop().catch(ignoreError);
    }
  }

  private handleBuffer(samples: Float32Array): void {
    if (this.monitor) {
      this.monitor.inspectBuffer(samples);
      this.buffers.emit(samples);
    }
  }

  private handleInputStatus(status: InputStatus): void {
    if (status !== 'live') {
      this.handleFault(status);
    } else if (this.state.fault) {
      this.setState({ fault: null });
    }
  }

  private handleFault(fault: MicrophoneFault): void {
    this.setState({ fault });
    this.faults.emit(fault);
    this.mutex.runExclusive(() => this.closeSource());
    clearTimeout(this.reopenTimeoutId);
    if (this.consumerCount > 0) {
      this.reopenTimeoutId = setTimeout(
        () => this.updateSource(),
        REOPEN_DELAY_MS,
      );
    }
  }
}
