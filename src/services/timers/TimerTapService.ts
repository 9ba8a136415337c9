import { Mutex } from 'async-mutex';

import type { KeyValueStore, NotificationPayload } from '@appTypes/Device';
import type { Timer } from '@appTypes/Timer';
import { Emitter } from '@utils/Emitter';
import { ignoreError } from '@utils/Errors';

import type { ForegroundService } from '../ForegroundService';
import type { ReceptionService } from '../reception/ReceptionService';
import { getRunEnd } from './Occurrences';
import type { TimerService } from './TimerService';

/** Persisted, as Android reports the launching tap again on a relaunch from recents. */
const HANDLED_TOKENS_KEY = 'timers.handledTokens';
/** About a month of eight taps a day. */
const MAX_HANDLED_TOKEN_COUNT = 250;

/** Starts exactly one timer run for each tapped "notifyAuto" notification. */
export class TimerTapService {
  readonly runStarts = new Emitter<void>();

  private readonly mutex = new Mutex();
  private handledTokens: string[] | undefined;
  /** Android reports a tap before the activity is in the foreground. */
  private pendingTimer: Timer | null = null;

  constructor(
    private readonly timers: TimerService,
    private readonly reception: ReceptionService,
    private readonly foreground: ForegroundService,
    private readonly keyValueStore: KeyValueStore,
  ) {
    foreground.subscribe(() => this.startPendingRun());
  }

  handleTap({ timerId, token }: NotificationPayload): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!(await this.claimToken(token))) {
        return;
      }
      // Loads the timers, and gives the notification's next repeat a new token.
      await this.timers.reconcileTimers();
      const timer = this.timers.findTimer(timerId);
      // `enabled` is not checked, as a once timer has disabled itself by now.
      if (timer?.action === 'notifyAuto') {
        this.pendingTimer = timer;
        this.startPendingRun();
      }
    });
  }

  private startPendingRun(): void {
    const timer = this.pendingTimer;
    if (timer && this.foreground.state.isInForeground) {
      this.pendingTimer = null;
      this.reception.startTimerRun({
        timerId: timer.id,
        label: timer.label,
        endsAt: getRunEnd(timer, new Date()),
      });
      this.runStarts.emit();
    }
  }

  /**
   * Resolves to false if `token` was claimed before. Storage errors are ignored:
   * they must not block a reception, and memory still covers this launch.
   */
  private async claimToken(token: string): Promise<boolean> {
    if (!this.handledTokens) {
      const storedTokens = await this.keyValueStore
        .getItem(HANDLED_TOKENS_KEY)
        .catch(() => null);
      this.handledTokens = storedTokens?.split(',') ?? [];
    }
    if (this.handledTokens.includes(token)) {
      return false;
    }
    this.handledTokens = [...this.handledTokens, token].slice(
      -MAX_HANDLED_TOKEN_COUNT,
    );
    await this.keyValueStore
      .setItem(HANDLED_TOKENS_KEY, this.handledTokens.join(','))
      .catch(ignoreError);
    return true;
  }
}
