import { format } from 'date-fns';

import type { SchedulerPermission } from '@appTypes/Device';
import { useStore } from '@components/hooks/useStore';

import type { Preview } from '../phone/Preview';
import './NotificationPanel.css';

const MAX_LISTED_COUNT = 5;
const PERMISSIONS = [
  { permission: 'notifications', label: 'Notifications allowed' },
  { permission: 'exactAlarms', label: 'Exact alarms allowed' },
] as const;

export default function NotificationPanel({ device }: Pick<Preview, 'device'>) {
  const { appLifecycle, notificationScheduler: scheduler } = device;
  const { displayed, pending } = useStore(scheduler);

  /** System settings can only be changed with the app in the background. */
  function setPermission(permission: SchedulerPermission, isGranted: boolean) {
    appLifecycle.setInForeground(false);
    scheduler.permissions[permission] = isGranted;
    appLifecycle.setInForeground(true);
  }

  return (
    <section aria-label="Notifications">
      <h2>Notifications</h2>
      {displayed.map(notification => (
        <button
          key={notification.id}
          className="notification"
          onClick={() => scheduler.tapNotification(notification)}
        >
          <strong>{notification.title}</strong> {notification.body}
        </button>
      ))}
      {pending.length === 0 && <p>None scheduled.</p>}
      {pending.slice(0, MAX_LISTED_COUNT).map(notification => (
        <div key={notification.id} className="pending">
          <span>
            {format(notification.fireAt, 'EEE HH:mm')} · {notification.title}
          </span>
          <button onClick={() => scheduler.fireNotification(notification)}>
            Fire now
          </button>
        </div>
      ))}
      {PERMISSIONS.map(({ permission, label }) => (
        <label key={permission}>
          <input
            type="checkbox"
            defaultChecked
            onChange={({ target }) => setPermission(permission, target.checked)}
          />
          {label}
        </label>
      ))}
    </section>
  );
}
