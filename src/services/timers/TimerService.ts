import { Mutex } from 'async-mutex';

import type {
  NotificationScheduler,
  SchedulerPermission,
  TimerNotification,
} from '@appTypes/Device';
import type { Timer } from '@appTypes/Timer';
import { ignoreError } from '@utils/Errors';

import type { ForegroundService } from '../ForegroundService';
import { Store } from '../Store';
import {
  countRequiredNotifications,
  planNotifications,
} from './NotificationPlan';
import { findNextOccurrence } from './Occurrences';
import { refreshTimeZone } from '@utils/PhoneTimeZone';
import type { StoredTimers, TimerTable } from './TimerTable';

export interface TimerState extends StoredTimers {
  isLoaded: boolean;
  missingPermission: SchedulerPermission | null;
  /** Whether the last reconciliation failed to read or schedule the timers. */
  hasFailed: boolean;
}

export class NotificationLimitError extends Error {
  constructor(
    readonly requiredCount: number,
    readonly maxPendingCount: number,
  ) {
    super(
      `requiredCount ${requiredCount} exceeds maxPendingCount ${maxPendingCount}`,
    );
  }
}

/** Stores timers and keeps the system's pending notifications in step with them. */
export class TimerService extends Store<TimerState> {
  private readonly mutex = new Mutex();
  private hasRequestedAccess = false;

  constructor(
    private readonly table: TimerTable,
    private readonly scheduler: NotificationScheduler,
    private readonly foreground: ForegroundService,
  ) {
    super({
      timers: [],
      damagedIds: [],
      isLoaded: false,
      missingPermission: null,
      hasFailed: false,
    });
    scheduler.onDelivery(() => this.reconcileTimers());
    foreground.subscribe(({ isInForeground }) => {
      if (isInForeground) {
        this.reconcileTimers();
      }
    });
  }

  findTimer(id: string | undefined): Timer | undefined {
    return this.state.timers.find(timer => timer.id === id);
  }

  /** Rejects, with nothing changed, on a storage error or `NotificationLimitError`. */
  async saveTimer(timer: Timer): Promise<void> {
    await this.mutex.runExclusive(async () => {
      if (timer.enabled) {
        await this.checkNotificationLimit(timer);
      }
      await this.table.writeTimer(timer);
    });
    if (timer.enabled) {
      // Reconciliation reports the permission as missing if the prompt fails.
      await this.requestAccessOnce().catch(ignoreError);
    }
    await this.applyChange(timer.id);
  }

  async deleteTimer(id: string): Promise<void> {
    await this.mutex.runExclusive(() => this.table.deleteRow(id));
    await this.applyChange(id);
  }

  /** Reschedules all timers for the current time, zone and permissions. Never rejects. */
  reconcileTimers(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        refreshTimeZone();
        this.setState({ ...(await this.table.readTimers()), isLoaded: true });
        const missingPermission = await this.scheduler.findMissingPermission();
        const now = new Date();
        const notifications = missingPermission
          ? []
          : planNotifications(this.state.timers, this.scheduler, now);
        await this.replacePendingNotifications(notifications);
        const timers = await Promise.all(
          this.state.timers.map(timer =>
            this.recordNextFire(timer, notifications, now),
          ),
        );
        this.setState({ timers, missingPermission, hasFailed: false });
      } catch {
        this.setState({ hasFailed: true });
      }
    });
  }

  openSystemSettings(permission: SchedulerPermission): Promise<void> {
    return this.scheduler.openSystemSettings(permission);
  }

  private async checkNotificationLimit(timer: Timer): Promise<void> {
    const { timers } = await this.table.readTimers();
    const otherTimers = timers.filter(({ id }) => id !== timer.id);
    const requiredCount = countRequiredNotifications([...otherTimers, timer]);
    const { maxPendingCount } = this.scheduler;
    if (requiredCount > maxPendingCount) {
      throw new NotificationLimitError(requiredCount, maxPendingCount);
    }
  }

  /** Prompts at most once per launch. */
  private async requestAccessOnce(): Promise<void> {
    const isMissing = this.state.missingPermission === 'notifications';
    if (isMissing && !this.hasRequestedAccess) {
      this.hasRequestedAccess = true;
      await this.foreground.showSystemDialog(() =>
        this.scheduler.requestNotificationAccess(),
      );
    }
  }

  private async applyChange(timerId: string): Promise<void> {
    await this.reconcileTimers();
    // The change is stored, and a tap on an outdated notification reads the stored timer.
    await this.scheduler.dismissDisplayed(timerId).catch(ignoreError);
  }

  /** Replaces by id, so that timers stay scheduled if the process dies midway. */
  private async replacePendingNotifications(
    notifications: TimerNotification[],
  ): Promise<void> {
    await this.scheduler.cancelPendingExcept(notifications.map(({ id }) => id));
    await Promise.all(
      notifications.map(notification =>
        this.scheduler.scheduleNotification(notification),
      ),
    );
  }

  /** Also disables a once timer whose fire time has passed. */
  private async recordNextFire(
    timer: Timer,
    notifications: TimerNotification[],
    now: Date,
  ): Promise<Timer> {
    const next = timer.enabled ? findNextOccurrence(timer, now) : undefined;
    const notification = notifications.find(
      ({ payload }) => payload.timerId === timer.id,
    );
    const updatedTimer = {
      ...timer,
      enabled: next !== undefined,
      nextFireAt: next?.fireAt.toISOString() ?? null,
      notificationId: notification?.id ?? null,
    };
    if (JSON.stringify(updatedTimer) !== JSON.stringify(timer)) {
      // The next reconciliation derives these values again.
      await this.table.writeTimer(updatedTimer).catch(ignoreError);
    }
    return updatedTimer;
  }
}
