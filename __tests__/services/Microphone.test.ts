import { launchServices } from '../../test/Launch';
import { playSegments } from '../../test/Playback';
import { createSteadyTone } from '../../test/signal/Segments';
import { flushBackgroundWork } from '../../test/Waiting';

let app;

beforeEach(async () => {
  app = await launchServices();
});

async function leaveAndReturn() {
  app.device.appLifecycle.setInForeground(false);
  await flushBackgroundWork();
  app.device.appLifecycle.setInForeground(true);
  await flushBackgroundWork();
}

test('stays open until its last consumer releases it', async () => {
  const releaseFirst = app.microphone.acquireMicrophone();
  const releaseSecond = app.microphone.acquireMicrophone();

  releaseFirst();
  await flushBackgroundWork();
  expect(app.device.audioSource.isOpen).toBe(true);

  releaseSecond();
  await flushBackgroundWork();
  expect(app.device.audioSource.isOpen).toBe(false);
});

test('closes in the background', async () => {
  app.microphone.acquireMicrophone();
  await flushBackgroundWork();

  app.device.appLifecycle.setInForeground(false);
  await flushBackgroundWork();

  expect(app.device.audioSource.isOpen).toBe(false);
});

test('asks for permission only once', async () => {
  app.device.microphonePermission.hasAccess = false;
  app.microphone.acquireMicrophone();
  await flushBackgroundWork();

  await leaveAndReturn();

  expect(app.device.microphonePermission.requestCount).toBe(1);
});

test('opens when permission was granted in system settings', async () => {
  app.device.microphonePermission.hasAccess = false;
  app.microphone.acquireMicrophone();
  await flushBackgroundWork();

  app.device.microphonePermission.hasAccess = true;
  await leaveAndReturn();

  expect(app.device.audioSource.isOpen).toBe(true);
});

test('reopens by itself after a call', async () => {
  app.microphone.acquireMicrophone();
  await flushBackgroundWork();
  app.device.audioSource.emitError('interrupted');
  expect(app.microphone.state.fault).toBe('interrupted');

  await jest.advanceTimersByTimeAsync(2100);
  await playSegments(app, [createSteadyTone(1900, 0.1)]);

  expect(app.microphone.state.fault).toBeNull();
});
