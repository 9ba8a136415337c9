import { screen, userEvent } from '@testing-library/react-native';

import type { LaunchedApp } from '../../test/Launch';
import { pressButton, replaceText } from '../../test/RenderApp';
import { renderTimers } from '../../test/timers/RenderTimers';
import { createTimer } from '../../test/timers/TimerFactory';
import { setTimeZone } from '../../test/timers/TimeZones';

let app: LaunchedApp;

beforeEach(() => setTimeZone('America/New_York'));

function selectOption(name: string) {
  return userEvent.press(screen.getByRole('radio', { name }));
}

describe('a new timer', () => {
  beforeEach(async () => {
    app = await renderTimers();
    await pressButton('Add timer');
  });

  test('is stored with the entered values', async () => {
    await replaceText('Label', ' Ice chart ');
    await replaceText('Broadcast time', '705');
    await selectOption('UTC');
    await userEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }));
    await pressButton('Lead time +1 min');
    await pressButton('Max duration −1 min');
    await selectOption('Notify only');
    await pressButton('Save');

    expect(app.timers.state.timers).toMatchObject([
      {
        label: 'Ice chart',
        timeOfDay: '07:05',
        clock: 'utc',
        days: [1, 2, 3, 4, 5, 6],
        leadMinutes: 6,
        maxMinutes: 19,
        action: 'notify',
      },
    ]);
  });

  test('can fire once on a date in a later week', async () => {
    await replaceText('Broadcast time', '705');
    await selectOption('Once');
    await pressButton('Next week');
    await selectOption('Monday 18 January');
    await pressButton('Save');

    expect(screen.getByText(/Once, Mon 18 Jan/)).toBeVisible();
  });

  test('shows UTC beside a local time', async () => {
    await replaceText('Broadcast time', '7.05');

    expect(screen.getByText('07:05 = 12:05 UTC')).toBeVisible();
  });

  test('with an invalid time shows a message and keeps the text', async () => {
    await replaceText('Broadcast time', '2575');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/24-hour time/);
    expect(screen.getByDisplayValue('2575')).toBeVisible();
  });

  test('in the past shows a message until the date is changed', async () => {
    await replaceText('Broadcast time', '0500');
    await selectOption('Once');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/time has passed/);

    await selectOption('Saturday 9 January');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('that fails to save stays in the editor', async () => {
    await replaceText('Broadcast time', '705');
    jest
      .spyOn(app.device.database, 'execute')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save the timer/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('705')).toBeVisible();
  });
});

describe('an existing timer', () => {
  beforeEach(async () => {
    app = await renderTimers([
      createTimer({ enabled: false, leadMinutes: 0, maxMinutes: 30 }),
    ]);
    await pressButton(/Surface analysis/);
  });

  test('is replaced and enabled by Save', async () => {
    await replaceText('Broadcast time', '1800');
    await pressButton('Save');

    expect(app.timers.state.timers).toMatchObject([
      { timeOfDay: '18:00', enabled: true },
    ]);
  });

  test('cannot be stepped beyond its ranges', () => {
    expect(screen.getByLabelText('Lead time −1 min')).toBeDisabled();
    expect(screen.getByLabelText('Max duration +1 min')).toBeDisabled();
  });

  test('closes without a question when unchanged', async () => {
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Timers' })).toBeVisible();
  });

  test('keeps unsaved changes when leaving is cancelled', async () => {
    await replaceText('Label', 'Ice chart');
    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByDisplayValue('Ice chart')).toBeVisible();
  });

  test('is unchanged after Discard', async () => {
    await replaceText('Label', 'Ice chart');
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Surface analysis')).toBeVisible();
  });

  test('is deleted after one confirmation, even with unsaved changes', async () => {
    await replaceText('Label', 'Ice chart');
    await pressButton('Delete timer');
    await pressButton('Delete');

    expect(screen.getByText('No timers yet')).toBeVisible();
  });
});
