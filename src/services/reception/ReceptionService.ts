import type { Unsubscribe } from '@appTypes/Device';
import type { EndReason, ReceiveMode } from '@appTypes/FaxImage';
import type {
  DecoderEvent,
  DecoderState,
  Impairment,
} from '@appTypes/Pipeline';
import { ignoreError } from '@utils/Errors';

import type { ForegroundService } from '../ForegroundService';
import type { SettingsService } from '../SettingsService';
import { Store } from '../Store';
import type { ChartRecorder } from './ChartRecorder';
import type { MicrophoneFault, MicrophoneService } from './MicrophoneService';
import type { PipelineClient } from './PipelineClient';

/** How long auto mode shows Stopped after a chart, while already listening. */
const STOPPED_DISPLAY_MS = 2000;

export type ReceptionStatus = DecoderState | 'stopped';
export type Interruption = MicrophoneFault | 'background' | 'decoderError';

/** A timer whose notification was tapped. */
export interface TimerRun {
  timerId: string;
  /** Becomes the chart's title unless it is empty. */
  label: string;
  endsAt: Date;
}

export interface ReceptionState {
  status: ReceptionStatus;
  isRunning: boolean;
  /** Why the last session ended, if neither the user nor a limit ended it. */
  interruption: Interruption | null;
  impairments: Impairment[];
  timerRun: TimerRun | null;
}

/** The receive session: start, stop, interruptions and timer limits. */
export class ReceptionService extends Store<ReceptionState> {
  private releaseMicrophone: Unsubscribe | undefined;
  private stoppedTimeoutId: ReturnType<typeof setTimeout> | undefined;
  private timerTimeoutId: ReturnType<typeof setTimeout> | undefined;
  private wasStartedByTimer = false;

  constructor(
    private readonly pipeline: PipelineClient,
    private readonly recorder: ChartRecorder,
    private readonly microphone: MicrophoneService,
    private readonly settings: SettingsService,
    foreground: ForegroundService,
  ) {
    super({
      status: 'idle',
      isRunning: false,
      interruption: null,
      impairments: [],
      timerRun: null,
    });
    pipeline.decoderEvents.subscribe(event => this.handleDecoderEvent(event));
    pipeline.failures.subscribe(() => {
      recorder.abortChart();
      this.interruptSession('decoderError');
    });
    microphone.faults.subscribe(fault => this.interruptSession(fault));
    microphone.subscribe(({ permission }) => {
      if (permission === 'denied') {
        this.stopSession('interrupted');
      }
    });
    foreground.subscribe(({ isInForeground }) => {
      if (!isInForeground) {
        this.interruptSession('background');
      }
    });
  }

  startSession(): void {
    if (!this.state.isRunning) {
      this.wasStartedByTimer = false;
      this.setState({ status: 'idle', isRunning: true, interruption: null });
      this.releaseMicrophone = this.microphone.acquireMicrophone();
      this.pipeline.startDecoding(this.settings.state.mode);
    }
  }

  async stopSession(endReason: EndReason = 'user'): Promise<void> {
    if (this.state.isRunning) {
      clearTimeout(this.stoppedTimeoutId);
      clearTimeout(this.timerTimeoutId);
      this.setState({ status: 'stopped', isRunning: false, timerRun: null });
      this.releaseMicrophone?.();
      await this.pipeline.stopDecoding(endReason);
    }
  }

  /** Ends a running session first, as the decoder cannot switch mid-chart. */
  changeMode(mode: ReceiveMode): void {
    if (mode !== this.settings.state.mode) {
      this.stopSession();
      // The mode takes effect even if it cannot be remembered.
      this.settings.updateSettings({ mode }).catch(ignoreError);
    }
  }

  joinPicture(): void {
    this.pipeline.joinPicture();
  }

  /** Starts listening in auto mode. A running session is not disturbed. */
  startTimerRun(timerRun: TimerRun): void {
    if (!this.state.isRunning) {
      this.changeMode('auto');
      this.startSession();
      this.wasStartedByTimer = true;
    }
    this.setState({ timerRun });
    clearTimeout(this.timerTimeoutId);
    this.timerTimeoutId = setTimeout(
      () => this.endTimerRun(timerRun),
      timerRun.endsAt.getTime() - Date.now(),
    );
  }

  dismissInterruption(): void {
    this.setState({ interruption: null });
  }

  /** The limit ends the timer's own chart and session, and nothing else. */
  private endTimerRun({ timerId }: TimerRun): void {
    const chart = this.recorder.arrivingChart;
    const ownsReception = chart
      ? chart.state.timerId === timerId
      : this.wasStartedByTimer;
    if (!ownsReception) {
      this.setState({ timerRun: null });
      return;
    }
    this.stopSession('timer');
    if (!this.wasStartedByTimer) {
      this.startSession();
    }
  }

  private interruptSession(interruption: Interruption): void {
    if (this.state.isRunning) {
      this.setState({ interruption });
      this.stopSession('interrupted');
    }
  }

  private handleDecoderEvent(event: DecoderEvent): void {
    this.recorder.recordEvent(event);
    switch (event.type) {
      case 'state':
        this.showDecoderState(event.state);
        break;
      case 'chartStarted':
        this.beginChart(event.needsAlignment);
        break;
      case 'chartEnded':
        if (
          event.endReason === 'maxLines' &&
          this.settings.state.mode === 'manual'
        ) {
          this.stopSession('maxLines');
        }
        break;
      case 'impairments':
        this.setState({ impairments: event.impairments });
        break;
      case 'clockMeasured':
        // The next phasing measures it again if it cannot be remembered.
        this.settings
          .updateSettings({ clockErrorPpm: event.clockErrorPpm })
          .catch(ignoreError);
        break;
    }
  }

  private beginChart(needsAlignment: boolean): void {
    const { timerRun } = this.state;
    this.recorder.beginChart({
      mode: this.settings.state.mode,
      needsAlignment,
      timerId: timerRun?.timerId ?? null,
      ...(timerRun?.label ? { title: timerRun.label } : {}),
    });
  }

  private showDecoderState(decoderState: DecoderState): void {
    clearTimeout(this.stoppedTimeoutId);
    const hasChartEnded = this.state.status === 'receiving';
    if (decoderState === 'listening' && hasChartEnded) {
      this.setState({ status: 'stopped' });
      this.stoppedTimeoutId = setTimeout(
        () => this.setState({ status: 'listening' }),
        STOPPED_DISPLAY_MS,
      );
    } else if (this.state.isRunning) {
      this.setState({ status: decoderState });
    }
  }
}
