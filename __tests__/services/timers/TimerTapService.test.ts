import type { NotificationPayload } from '@appTypes/Device';
import type { Timer } from '@appTypes/Timer';

import { FakeNotificationScheduler } from '../../../test/device/FakeNotificationScheduler';
import { launchServices, type LaunchedApp } from '../../../test/Launch';
import {
  createOnceTimer,
  createTimer,
} from '../../../test/timers/TimerFactory';

let app: LaunchedApp;
let scheduler: FakeNotificationScheduler;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-08T10:00Z'));
  app = await launchServices();
  scheduler = app.device.notificationScheduler;
});

function advanceToNextNotification() {
  jest.setSystemTime(scheduler.state.pending[0].fireAt);
  return scheduler.fireNotification();
}

async function saveAndFire(timer: Timer = createTimer()) {
  await app.timers.saveTimer(timer);
  return advanceToNextNotification();
}

async function launchFromTap(payload: NotificationPayload) {
  const { database, keyValueStore } = app.device;
  const notificationScheduler = new FakeNotificationScheduler();
  notificationScheduler.launchPayload = payload;
  const launched = await launchServices({
    database,
    keyValueStore,
    notificationScheduler,
  });
  await jest.advanceTimersByTimeAsync(0);
  return launched;
}

test('a tap starts a run that is limited from the broadcast’s time', async () => {
  const timer = createTimer();

  await scheduler.tapNotification(await saveAndFire(timer));

  expect(app.reception.state.timerRun).toEqual({
    timerId: timer.id,
    label: 'Surface analysis',
    endsAt: new Date('2027-01-08T12:50Z'),
  });
});

test('a tap that launches the app listens in auto mode', async () => {
  await app.settings.updateSettings({ mode: 'manual' });
  const { payload } = await saveAndFire();

  const { reception, settings } = await launchFromTap(payload);

  expect(reception.state.status).toBe('listening');
  expect(settings.state.mode).toBe('auto');
});

test('a tap reported in the background waits for the foreground', async () => {
  const notification = await saveAndFire();
  app.device.appLifecycle.setInForeground(false);

  await scheduler.tapNotification(notification);
  expect(app.reception.state.isRunning).toBe(false);

  app.device.appLifecycle.setInForeground(true);
  expect(app.reception.state.isRunning).toBe(true);
});

test('a tap that is reported twice starts one run', async () => {
  const onRunStart = jest.fn();
  app.timerTaps.runStarts.subscribe(onRunStart);
  const notification = await saveAndFire();

  await Promise.all([
    scheduler.tapNotification(notification),
    scheduler.tapNotification(notification),
  ]);

  expect(onRunStart).toHaveBeenCalledTimes(1);
});

test('a relaunch from recents does not replay an earlier tap', async () => {
  const firstNotification = await saveAndFire();
  await scheduler.tapNotification(firstNotification);
  await scheduler.tapNotification(await advanceToNextNotification());

  const { reception } = await launchFromTap(firstNotification.payload);

  expect(reception.state.isRunning).toBe(false);
});

test('the next repeat starts a run, even if no delivery was reported', async () => {
  scheduler.onDelivery(async () => {});
  await scheduler.tapNotification(await saveAndFire());
  await app.reception.stopSession();

  await scheduler.tapNotification(await advanceToNextNotification());

  expect(app.reception.state.isRunning).toBe(true);
});

test('a once timer starts a run after it has disabled itself', async () => {
  await scheduler.tapNotification(
    await saveAndFire(createOnceTimer('2027-01-08')),
  );

  expect(app.reception.state.isRunning).toBe(true);
});

test('a "Notify only" timer starts no run', async () => {
  await scheduler.tapNotification(
    await saveAndFire(createTimer({ action: 'notify' })),
  );

  expect(app.reception.state.isRunning).toBe(false);
});

test('a deleted timer starts no run', async () => {
  const notification = await saveAndFire();
  await app.timers.deleteTimer(notification.payload.timerId);

  await scheduler.tapNotification(notification);

  expect(app.reception.state.isRunning).toBe(false);
});

test('a tap starts a run when its token cannot be stored', async () => {
  jest
    .spyOn(app.device.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));

  await scheduler.tapNotification(await saveAndFire());

  expect(app.reception.state.isRunning).toBe(true);
});
