import { act, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../test/RenderApp';
import { renderTimers } from '../../test/timers/RenderTimers';
import { createOnceTimer, createTimer } from '../../test/timers/TimerFactory';
import { setTimeZone } from '../../test/timers/TimeZones';

beforeEach(() => setTimeZone('America/New_York'));

test('a row shows both clocks, label, days, mode and countdown', async () => {
  await renderTimers([createTimer()]);

  expect(
    screen.getByRole('button', { name: /Surface analysis/ }),
  ).toHaveTextContent(
    /12:30 UTC.*07:30 local.*Every day · Opens in Auto.*in 2 h 10 min/,
  );
});

test('rows are ordered by local time', async () => {
  await renderTimers([
    createTimer({ label: 'Second', timeOfDay: '08:00', clock: 'local' }),
    createTimer({ label: 'First', timeOfDay: '12:30', clock: 'utc' }),
  ]);

  expect(screen.getAllByText(/First|Second/)[0]).toHaveTextContent('First');
});

test('the countdown follows the clock', async () => {
  await renderTimers([createTimer()]);

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('Notifies in 2 h 9 min')).toBeVisible();
});

test('the switch cancels the notification', async () => {
  const { device } = await renderTimers([createTimer()]);

  await userEvent.press(screen.getByRole('switch'));

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(device.notificationScheduler.state.pending).toEqual([]);
});

test('switching on an expired once timer opens its editor', async () => {
  await renderTimers([createOnceTimer('2027-01-07')]);

  await userEvent.press(screen.getByRole('switch'));

  expect(screen.getByRole('heading', { name: 'Edit timer' })).toBeVisible();
});

test('switching on beyond the notification limit says why it is refused', async () => {
  await renderTimers([
    ...Array.from({ length: 10 }, () => createTimer({ days: [1, 2, 3, 4, 5] })),
    createTimer({ enabled: false }),
  ]);

  await userEvent.press(screen.getByRole('switch', { checked: false }));

  expect(screen.getByText(/need 51 .* holds 50/)).toBeOnTheScreen();
});

describe.each([
  ['notifications', 'Notifications off'],
  ['exactAlarms', 'Alarms off'],
] as const)('without permission for %s', (permission, badge) => {
  async function renderWithoutPermission() {
    const { device, timers } = await renderTimers();
    device.notificationScheduler.permissions[permission] = false;
    await act(() => timers.saveTimer(createTimer()));
    return device.notificationScheduler;
  }

  test(`a timer shows "${badge}"`, async () => {
    await renderWithoutPermission();

    expect(screen.getByText(badge)).toBeVisible();
  });

  test('the banner leads to the system setting', async () => {
    const scheduler = await renderWithoutPermission();

    await pressButton('Open settings');

    expect(scheduler.openedSettings).toEqual([permission]);
  });
});

test('a scheduling failure can be retried', async () => {
  const { device, timers } = await renderTimers();
  jest
    .spyOn(device.notificationScheduler, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('AlarmManager refused the trigger'));
  await act(() => timers.saveTimer(createTimer()));

  await pressButton('Try again');

  expect(device.notificationScheduler.state.pending).toHaveLength(1);
});

test('a damaged timer is reported until it is removed', async () => {
  const { device, timers } = await renderTimers();
  await device.database.execute("INSERT INTO timers VALUES ('bad', '{')");
  await act(() => timers.reconcileTimers());
  expect(screen.getByText('1 timer couldn’t be read')).toBeVisible();

  await pressButton('Remove');

  expect(screen.getByText('No timers yet')).toBeVisible();
});

test('a tapped notification leads from another screen to Receive', async () => {
  const { device } = await renderTimers([createTimer()]);
  const scheduler = device.notificationScheduler;

  await act(async () =>
    scheduler.tapNotification(await scheduler.fireNotification()),
  );

  expect(await screen.findByText('Waiting for a chart')).toBeVisible();
});
