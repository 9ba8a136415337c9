import { act, screen, userEvent } from '@testing-library/react-native';

import { FakeMicrophonePermission } from '../../test/device/FakeSystem';
import { playSegments } from '../../test/Playback';
import { pressButton, renderApp } from '../../test/RenderApp';
import { drawLineChart } from '../../test/signal/Pictures';
import {
  createPictureSegment,
  createSteadyTone,
} from '../../test/signal/Segments';

async function receiveManualChart() {
  const app = await renderApp();
  await userEvent.press(screen.getByRole('radio', { name: 'Manual' }));
  await pressButton('Start');
  await act(() => playSegments(app, [createSteadyTone(2300, 12)]));
  return app;
}

async function renderWithoutMicrophone() {
  const microphonePermission = new FakeMicrophonePermission();
  microphonePermission.hasAccess = false;
  return (await renderApp({ microphonePermission })).device;
}

test('says how to begin before the first chart', async () => {
  await renderApp();

  expect(screen.getByText(/USB, 1.9 kHz below the listed/)).toBeVisible();
});

test('the permission panel leads to system settings', async () => {
  const { microphonePermission } = await renderWithoutMicrophone();

  await pressButton('Open system settings');

  expect(microphonePermission.settingsOpenCount).toBe(1);
});

test('the permission panel clears on return from system settings', async () => {
  const { appLifecycle, microphonePermission } =
    await renderWithoutMicrophone();

  await act(async () => appLifecycle.setInForeground(false));
  microphonePermission.hasAccess = true;
  await act(async () => appLifecycle.setInForeground(true));

  expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('the microphone closes on a screen that does not need it', async () => {
  const { device } = await renderApp();
  expect(device.audioSource.isOpen).toBe(true);

  await pressButton('History');

  expect(device.audioSource.isOpen).toBe(false);
});

test('the microphone stays open from Receive to Tuning', async () => {
  const { device } = await renderApp();
  const stop = jest.spyOn(device.audioSource, 'stop');

  await pressButton(/^Tuning/);

  expect(stop).not.toHaveBeenCalled();
});

test('reception goes on while another screen is open', async () => {
  const app = await receiveManualChart();
  const { lineCount } = app.recorder.arrivingChart.state;

  await pressButton('History');
  await act(() => playSegments(app, [createSteadyTone(2300, 2)]));

  expect(app.recorder.arrivingChart.state.lineCount).toBeGreaterThan(lineCount);
});

test.each([
  ['Save', 1],
  ['Discard', 0],
])('Start over an unsaved chart offers %s', async (choice, savedCount) => {
  const app = await receiveManualChart();
  await pressButton('Stop');

  await pressButton('Start');
  await pressButton(choice);

  expect(await screen.findByText('Receiving')).toBeVisible();
  expect(app.history.state.records).toHaveLength(savedCount);
});

test('cancelling a change of mode leaves the chart arriving', async () => {
  await receiveManualChart();

  await userEvent.press(screen.getByRole('radio', { name: 'Auto' }));
  await pressButton('Cancel');

  expect(screen.getByText('Receiving')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Manual' })).toBeChecked();
});

test('says why a reception was interrupted', async () => {
  const { device } = await receiveManualChart();

  await act(async () => device.audioSource.emitError('interrupted'));

  expect(
    screen.getByText(/A call or another app took the microphone/),
  ).toBeVisible();
});

test('the low storage warning leads to saving the chart by hand', async () => {
  const { device, history } = await receiveManualChart();
  device.fileStore.freeBytes = 10e6;
  await act(async () => device.audioSource.emitError('interrupted'));
  expect(screen.getByText(/Under 50 MB free/)).toBeVisible();

  await pressButton('Review');
  await pressButton('Save');

  expect(history.state.records).toHaveLength(1);
});

test('one tap receives the rest of a chart that is already on the air', async () => {
  const app = await renderApp();
  const picture = createPictureSegment(drawLineChart(16));
  await pressButton('Start');
  await act(() => playSegments(app, [picture], { snrDb: 20 }));

  await pressButton('Receive the rest');

  expect(await screen.findByText('Receiving')).toBeVisible();
});

test('an unexpected error shows a way back to the arriving chart', async () => {
  const app = await receiveManualChart();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(app.history, 'subscribe').mockImplementation(() => {
    throw new Error('Unexpected');
  });

  await pressButton('History');
  await pressButton('Back to Receive');

  expect(await screen.findByText('Receiving')).toBeVisible();
});
