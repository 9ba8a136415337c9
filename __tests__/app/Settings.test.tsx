import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { drawPattern, receiveChart } from '../../test/Charts';
import { pressButton, renderApp } from '../../test/RenderApp';
import { flushBackgroundWork } from '../../test/Waiting';

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressButton('Settings');
});

function storeTwoCharts() {
  return act(async () => {
    await receiveChart(app, drawPattern(100));
    await receiveChart(app, drawPattern(100));
    await flushBackgroundWork();
  });
}

test.each([
  ['switch', 'Auto save', { autoSave: false }],
  ['switch', 'Keep screen awake', { keepAwake: false }],
  ['radio', 'High', { toneSensitivity: 'high' }],
  ['radio', '22050', { sampleRate: 22050 }],
])('the %s "%s" changes its setting', async (role, name, expected) => {
  await userEvent.press(screen.getByRole(role, { name }));

  expect(app.settings.state).toMatchObject(expected);
});

test('a screen reader can step the default threshold', async () => {
  await act(async () =>
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );

  expect(app.settings.state.defaultThreshold).toBe(129);
});

test('storage use is the size of the files', async () => {
  await storeTwoCharts();

  expect(
    await screen.findByText('2 charts · 0.7 MB used · 8.0 GB free'),
  ).toBeVisible();
});

test('deleting all history confirms with the count', async () => {
  await storeTwoCharts();

  await pressButton('Delete all history');
  expect(screen.getByText('Delete 2 charts?')).toBeVisible();
  await pressButton('Delete all');

  expect(await screen.findByText(/^0 charts · 0.0 MB used/)).toBeVisible();
});
