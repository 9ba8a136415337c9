import type { SchedulerPermission } from '@appTypes/Device';

export const MISSING_PERMISSION_LABELS: Record<
  SchedulerPermission,
  { badge: string; remedy: string }
> = {
  notifications: {
    badge: 'Notifications off',
    remedy: 'Allow notifications for Offing.',
  },
  exactAlarms: {
    badge: 'Alarms off',
    remedy: 'Allow “Alarms & reminders” for Offing.',
  },
};
