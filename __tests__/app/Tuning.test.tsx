import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { playSegments } from '../../test/Playback';
import { pressButton, renderApp, replaceText } from '../../test/RenderApp';
import { createStartTone, createSteadyTone } from '../../test/signal/Segments';

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressButton(/^Tuning/);
});

async function enterFrequency(text) {
  await pressButton(/listed frequency/i);
  await replaceText('Listed frequency', text);
  await pressButton('Save');
}

test('the dial setting is shown on Receive', async () => {
  await enterFrequency('7.88 MHz');

  await pressButton('Back');

  expect(screen.getByText('7880.0 kHz · USB dial 7878.1 kHz')).toBeVisible();
});

test('the frequency clears with one tap', async () => {
  await enterFrequency('7880');

  await pressButton('Clear frequency');

  expect(app.settings.state.listedFrequencyKhz).toBeNull();
});

test('an unreadable frequency gets a message and keeps the text', async () => {
  await enterFrequency('78x0');

  expect(screen.getByRole('alert')).toHaveTextContent(/like 7880/);
  expect(screen.getByLabelText('Listed frequency')).toHaveDisplayValue('78x0');
});

test.each([
  [-80, 'Too quiet'],
  [0, 'Too loud'],
])('a level of %d dBFS reads "%s"', async (levelDbfs, warning) => {
  await act(() =>
    playSegments(app, [createSteadyTone(1900, 3)], { levelDbfs }),
  );

  expect(screen.getByText(warning)).toBeVisible();
});

test('a screen reader hears steady advice once', async () => {
  const announce = jest
    .spyOn(AccessibilityInfo, 'announceForAccessibility')
    .mockClear();

  for (let secondIndex = 0; secondIndex < 3; secondIndex++) {
    await act(() => playSegments(app, [createStartTone(2)], { offsetHz: 80 }));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  expect(announce.mock.calls).toEqual([['Turn the dial up 80 Hz']]);
});
