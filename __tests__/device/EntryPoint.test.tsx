import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { fileStore } from '@device/FileStore';
import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import { audioHardware } from '../../test/device/AudioHardware';
import { measurePictureError } from '../../test/signal/PictureError';
import { drawLineChart } from '../../test/signal/Pictures';
import {
  createBroadcast,
  createPhasing,
  type Picture,
} from '../../test/signal/Segments';
import { synthesizeAudio } from '../../test/signal/Transmitter';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  ...jest.requireActual('../../test/device/IsolatedRuntime'),
}));

const BUFFER_LENGTH = 4800;
const BUFFER_DURATION_MS = 100;

// The adapter measures the sample rate, so time must advance with the audio only.
jest.useFakeTimers({ advanceTimers: false });
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

/** Mounts the component that the native projects ask for. */
async function launchApp() {
  const [, getRoot] = registerComponent.mock.calls.find(
    ([name]) => name === 'Offing',
  )!;
  const Root = getRoot();
  render(<Root />);
  await waitFor(() => expect(audioHardware.isRecording).toBe(true));
}

async function playBroadcast(picture: Picture) {
  const samples = synthesizeAudio(createBroadcast(picture, createPhasing(20)), {
    sampleRateHz: 48000,
  });
  for (let start = 0; start < samples.length; start += BUFFER_LENGTH) {
    await act(async () => {
      audioHardware.emitSamples(samples.slice(start, start + BUFFER_LENGTH));
      await jest.advanceTimersByTimeAsync(BUFFER_DURATION_MS);
    });
  }
}

async function readStoredPicture(): Promise<Picture> {
  const files = await fileStore.listFiles();
  const { name, sizeBytes } = files.find(file => file.name.endsWith('.raw'))!;
  return Promise.all(
    Array.from({ length: sizeBytes / LINE_WIDTH_PIXELS }, (_line, lineIndex) =>
      fileStore.readBytes(
        name,
        lineIndex * LINE_WIDTH_PIXELS,
        LINE_WIDTH_PIXELS,
      ),
    ),
  );
}

test('the phone entry point receives a broadcast and saves the chart', async () => {
  const picture = drawLineChart(30);
  await launchApp();

  await userEvent.press(screen.getByRole('button', { name: 'Start' }));
  await playBroadcast(picture);
  await userEvent.press(screen.getByRole('button', { name: 'History' }));

  expect(await screen.findByText(/^Auto · 30 lines/)).toBeVisible();
  expect(measurePictureError(await readStoredPicture(), picture)).toBeLessThan(
    0.2,
  );
});
