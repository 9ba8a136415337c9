import { Platform } from 'react-native';

import { createAudioSource } from '@device/AudioSource';

import {
  audioHardware,
  resetAudioHardware,
} from '../../test/device/AudioHardware';

async function startSource() {
  const source = createAudioSource();
  const onBuffer = jest.fn();
  const onError = jest.fn();
  source.onBuffer(onBuffer);
  source.onError(onError);
  await source.start(48000);
  return { source, onBuffer, onError };
}

afterEach(() => {
  resetAudioHardware();
  jest.restoreAllMocks();
});

test('requests mono buffers of 100 ms', async () => {
  await startSource();

  expect(audioHardware.format).toEqual({
    sampleRate: 48000,
    bufferLength: 4800,
    channelCount: 1,
  });
});

test('records in measurement mode without Bluetooth input', async () => {
  await startSource();

  expect(audioHardware.activeSession).toEqual({
    iosCategory: 'record',
    iosMode: 'measurement',
    iosOptions: [],
  });
});

test('emits the samples of each buffer', async () => {
  const { onBuffer } = await startSource();

  audioHardware.emitSamples(Float32Array.of(0.25, -0.5));

  expect(onBuffer.mock.calls).toEqual([[Float32Array.of(0.25, -0.5)]]);
});

test('stop releases the recorder and the session', async () => {
  const { source } = await startSource();

  await source.stop();

  expect(audioHardware).toMatchObject({
    isRecording: false,
    activeSession: null,
  });
});

test('drops a buffer that arrives after stop', async () => {
  const { source, onBuffer } = await startSource();

  await source.stop();
  audioHardware.emitSamples(new Float32Array(100));

  expect(onBuffer).not.toHaveBeenCalled();
});

test('a failed start rejects and releases the session', async () => {
  audioHardware.isAvailable = false;

  await expect(startSource()).rejects.toThrow('Failed to open audio stream');
  expect(audioHardware.activeSession).toBeNull();
});

test('a failed stop rejects and releases the session', async () => {
  const { source } = await startSource();
  audioHardware.isRecording = false;

  await expect(source.stop()).rejects.toThrow('not in recording state');
  expect(audioHardware.activeSession).toBeNull();
});

test('reports a recorder error as unavailable', async () => {
  const { onError } = await startSource();

  audioHardware.emitError();

  expect(onError.mock.calls).toEqual([['unavailable']]);
});

test('reports an iOS interruption once, when it begins', async () => {
  const { onError } = await startSource();

  audioHardware.emitInterruption('began');
  audioHardware.emitInterruption('ended');

  expect(onError.mock.calls).toEqual([['interrupted']]);
});

test('ignores a loss of audio focus on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { onError } = await startSource();

  audioHardware.emitInterruption('began');

  expect(onError).not.toHaveBeenCalled();
});

test('reports samples that arrive at the wrong rate', async () => {
  const { onError } = await startSource();

  for (let second = 0; second < 15; second++) {
    jest.advanceTimersByTime(1000);
    audioHardware.emitSamples(new Float32Array(16000));
  }

  expect(onError).toHaveBeenCalledWith('rateChanged');
});
