import { addHours } from 'date-fns';

import type {
  NotificationPayload,
  NotificationScheduler,
  SchedulerPermission,
  TimerNotification,
} from '@appTypes/Device';
import { Store } from '@services/Store';

interface SchedulerState {
  /** Earliest first. */
  pending: TimerNotification[];
  /** Newest first. */
  displayed: TimerNotification[];
}

const REPEAT_INTERVAL_HOURS = { daily: 24, weekly: 7 * 24 };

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
    const { fireAt, repeat } = notification;
    if (repeat !== 'none') {
      this.addPending({
        ...notification,
        fireAt: addHours(fireAt, REPEAT_INTERVAL_HOURS[repeat]),
      });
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
