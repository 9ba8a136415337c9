import { utc } from '@date-fns/utc';
import { addDays } from 'date-fns';

import type {
  NotificationPayload,
  NotificationScheduler,
  SchedulerPermission,
  TimerNotification,
} from '@appTypes/Device';
import type { Clock } from '@appTypes/Timer';
import { Store } from '@services/Store';

interface SchedulerState {
  /** Earliest first. */
  pending: TimerNotification[];
  /** Newest first. */
  displayed: TimerNotification[];
}

/** Returns the repeat that the system schedules after `notification` fires. */
export function getNextRepeat(
  notification: TimerNotification,
  repeatClock: Clock,
): TimerNotification | null {
  if (notification.repeat === 'none') {
    return null;
  }
  const fireAt = addDays(
    notification.fireAt,
    notification.repeat === 'daily' ? 1 : 7,
    { in: repeatClock === 'utc' ? utc : undefined },
  );
  return { ...notification, fireAt: new Date(fireAt) };
}

function excludeId(notifications: TimerNotification[], id: string) {
  return notifications.filter(notification => notification.id !== id);
}

/** Fires on demand only. Limits and repeats are those of Android. */
export class FakeNotificationScheduler
  extends Store<SchedulerState>
  implements NotificationScheduler
{
  readonly maxPendingCount = 50;
  readonly repeatClock = 'utc';
  readonly permissions = { notifications: true, exactAlarms: true };
  readonly openedSettings: SchedulerPermission[] = [];
  requestCount = 0;
  /** Reported as a tap when the app registers its listener. */
  launchPayload: NotificationPayload | null = null;

  private deliveryListener?: () => Promise<void>;
  private tapListener?: (payload: NotificationPayload) => Promise<void>;

  constructor() {
    super({ pending: [], displayed: [] });
  }

  async findMissingPermission() {
    if (!this.permissions.notifications) {
      return 'notifications';
    }
    return this.permissions.exactAlarms ? null : 'exactAlarms';
  }

  async requestNotificationAccess() {
    this.requestCount++;
  }

  async openSystemSettings(permission: SchedulerPermission) {
    this.openedSettings.push(permission);
  }

  async scheduleNotification(notification: TimerNotification) {
    if (notification.fireAt <= new Date()) {
      throw new Error(`fireAt ${notification.fireAt} is not in the future`);
    }
    this.addPending(notification);
  }

  async cancelPendingExcept(retainedIds: string[]) {
    this.setState({
      pending: this.state.pending.filter(({ id }) => retainedIds.includes(id)),
    });
  }

  async dismissDisplayed(timerId: string) {
    this.setState({
      displayed: this.state.displayed.filter(
        ({ payload }) => payload.timerId !== timerId,
      ),
    });
  }

  onDelivery(listener: () => Promise<void>) {
    this.deliveryListener = listener;
  }

  onTap(listener: (payload: NotificationPayload) => Promise<void>) {
    this.tapListener = listener;
    if (this.launchPayload) {
      listener(this.launchPayload);
    }
  }

  /** Displays a pending notification, by default the earliest, and returns it. */
  async fireNotification(notification = this.state.pending[0]) {
    const { pending, displayed } = this.state;
    this.setState({
      pending: excludeId(pending, notification.id),
      displayed: [notification, ...excludeId(displayed, notification.id)],
    });
    const nextRepeat = getNextRepeat(notification, this.repeatClock);
    if (nextRepeat) {
      this.addPending(nextRepeat);
    }
    await this.deliveryListener?.();
    return notification;
  }

  async fireDueNotifications() {
    const now = new Date();
    await Promise.all(
      this.state.pending
        .filter(({ fireAt }) => fireAt <= now)
        .map(notification => this.fireNotification(notification)),
    );
  }

  async tapNotification({ id, payload }: TimerNotification) {
    this.setState({ displayed: excludeId(this.state.displayed, id) });
    await this.tapListener?.(payload);
  }

  private addPending(notification: TimerNotification) {
    const others = excludeId(this.state.pending, notification.id);
    this.setState({
      pending: [...others, notification].sort(
        (first, second) => first.fireAt.getTime() - second.fireAt.getTime(),
      ),
    });
  }
}
