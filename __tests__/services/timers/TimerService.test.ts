import { NotificationLimitError } from '@services/timers/TimerService';

import type { FakeNotificationScheduler } from '../../../test/device/FakeNotificationScheduler';
import {
  launchServices,
  relaunchServices,
  type LaunchedApp,
} from '../../../test/Launch';
import {
  createOnceTimer,
  createTimer,
} from '../../../test/timers/TimerFactory';
import { mockIntlTimeZone, setTimeZone } from '../../../test/timers/TimeZones';

const timer = createTimer();
let app: LaunchedApp;
let scheduler: FakeNotificationScheduler;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-08T10:00Z'));
  app = await launchServices();
  scheduler = app.device.notificationScheduler;
});

afterEach(() => jest.restoreAllMocks());

async function leaveAndReturn() {
  app.device.appLifecycle.setInForeground(false);
  app.device.appLifecycle.setInForeground(true);
  await jest.advanceTimersByTimeAsync(0);
}

function getPendingTimes() {
  return scheduler.state.pending.map(({ fireAt }) => fireAt);
}

test('a saved timer records its next notification', async () => {
  await app.timers.saveTimer(timer);

  expect(app.timers.findTimer(timer.id)).toMatchObject({
    nextFireAt: '2027-01-08T12:25:00.000Z',
    notificationId: scheduler.state.pending[0].id,
  });
});

test('a launch restores notifications that the system lost', async () => {
  await app.timers.saveTimer(timer);

  const { device } = await relaunchServices(app.device);

  expect(device.notificationScheduler.state.pending).toMatchObject([
    { fireAt: new Date('2027-01-08T12:25Z'), repeat: 'daily' },
  ]);
});

describe('with a displayed notification', () => {
  beforeEach(async () => {
    await app.timers.saveTimer(timer);
    await scheduler.fireNotification();
  });

  test('editing leaves only the new notification', async () => {
    await app.timers.saveTimer({ ...timer, timeOfDay: '18:00', days: [6] });

    expect(scheduler.state).toMatchObject({
      pending: [{ fireAt: new Date('2027-01-09T17:55Z'), repeat: 'weekly' }],
      displayed: [],
    });
  });

  test('disabling leaves no notification', async () => {
    await app.timers.saveTimer({ ...timer, enabled: false });

    expect(scheduler.state).toEqual({ pending: [], displayed: [] });
  });

  test('deleting leaves no notification', async () => {
    await app.timers.deleteTimer(timer.id);

    expect(scheduler.state).toEqual({ pending: [], displayed: [] });
  });

  test('saving another timer keeps it displayed', async () => {
    await app.timers.saveTimer(createTimer());

    expect(scheduler.state.displayed).toHaveLength(1);
  });
});

describe('a once timer disables itself', () => {
  beforeEach(async () => {
    await app.timers.saveTimer(createOnceTimer('2027-01-08'));
    jest.setSystemTime(new Date('2027-01-08T12:25Z'));
  });

  test('when it fires', async () => {
    await scheduler.fireDueNotifications();

    expect(app.timers.state.timers).toMatchObject([{ enabled: false }]);
  });

  test('when it fired while the app was closed', async () => {
    const { timers } = await relaunchServices(app.device);

    expect(timers.state.timers).toMatchObject([{ enabled: false }]);
  });
});

describe.each([
  ['Date follows', setTimeZone],
  ['Date has cached the old zone', mockIntlTimeZone],
])('after a change of zone, when %s', (_, changeZone) => {
  test.each([
    ['local', '2027-01-08T12:25-04:00'],
    ['utc', '2027-01-08T12:25Z'],
  ] as const)('a %s timer fires at %s', async (clock, expected) => {
    setTimeZone('Atlantic/Cape_Verde');
    await app.timers.saveTimer(createTimer({ clock }));

    changeZone('America/Barbados');
    await leaveAndReturn();

    expect(getPendingTimes()).toEqual([new Date(expected)]);
  });
});

describe.each(['notifications', 'exactAlarms'] as const)(
  'without permission for %s',
  permission => {
    beforeEach(async () => {
      scheduler.permissions[permission] = false;
      await app.timers.saveTimer(timer);
    });

    test('the timer is saved and the permission is reported', () => {
      expect(app.timers.state).toMatchObject({
        timers: [{ enabled: true, notificationId: null }],
        missingPermission: permission,
      });
    });

    test('the timer is scheduled once it is granted', async () => {
      scheduler.permissions[permission] = true;
      await leaveAndReturn();

      expect(scheduler.state.pending).toHaveLength(1);
    });
  },
);

describe('the notification prompt', () => {
  beforeEach(async () => {
    scheduler.permissions.notifications = false;
    await leaveAndReturn();
  });

  test('appears on the first save only', async () => {
    expect(scheduler.requestCount).toBe(0);

    await app.timers.saveTimer(timer);
    await app.timers.saveTimer(timer);

    expect(scheduler.requestCount).toBe(1);
  });

  test('does not interrupt a reception', async () => {
    scheduler.requestNotificationAccess = leaveAndReturn;
    app.reception.startSession();

    await app.timers.saveTimer(timer);

    expect(app.reception.state.isRunning).toBe(true);
  });
});

describe('at the limit of 50 notifications', () => {
  beforeEach(async () => {
    for (let count = 0; count < 10; count++) {
      await app.timers.saveTimer(createTimer({ days: [1, 2, 3, 4, 5] }));
    }
  });

  test('another timer is refused and not stored', async () => {
    await expect(app.timers.saveTimer(timer)).rejects.toEqual(
      new NotificationLimitError(51, 50),
    );

    const { timers } = await relaunchServices(app.device);
    expect(timers.state.timers).toHaveLength(10);
  });

  test('an existing timer can still be edited', async () => {
    const [existing] = app.timers.state.timers;

    await app.timers.saveTimer({ ...existing, label: 'Ice chart' });

    expect(app.timers.findTimer(existing.id)?.label).toBe('Ice chart');
  });
});

test('a damaged record does not affect the other timers', async () => {
  await app.timers.saveTimer(timer);
  await app.device.database.execute("INSERT INTO timers VALUES ('bad', '{')");

  const { timers } = await relaunchServices(app.device);

  expect(timers.state).toMatchObject({
    timers: [{ id: timer.id, notificationId: expect.any(String) }],
    damagedIds: ['bad'],
  });
});

test('an unreadable database leaves the pending notifications alone', async () => {
  await app.timers.saveTimer(timer);
  jest
    .spyOn(app.device.database, 'execute')
    .mockRejectedValue(new Error('SQLITE_IOERR'));

  await leaveAndReturn();

  expect(scheduler.state.pending).toHaveLength(1);
});
