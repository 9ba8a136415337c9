import { launchServices } from '../../test/Launch';
import { playSegments } from '../../test/Playback';
import { drawLineChart } from '../../test/signal/Pictures';
import {
  createBroadcast,
  createDeadAir,
  createPhasing,
  createStartTone,
  createSteadyTone,
} from '../../test/signal/Segments';
import { flushBackgroundWork } from '../../test/Waiting';

const BROADCAST = createBroadcast(drawLineChart(30), createPhasing(30));
const UNFINISHED_BROADCAST = BROADCAST.slice(0, -2);

let app;

beforeEach(async () => {
  app = await launchServices();
});

async function receiveManually(durationSeconds) {
  app.reception.changeMode('manual');
  app.reception.startSession();
  await playSegments(app, [createSteadyTone(2300, durationSeconds)]);
}

async function receiveAutomatically(segments, options?) {
  app.reception.startSession();
  await playSegments(app, segments, options);
}

async function getSavedRecords() {
  await flushBackgroundWork();
  return app.history.state.records;
}

describe('auto mode', () => {
  test('shows Stopped after a chart, then Listening again', async () => {
    const statuses = [];
    app.reception.subscribe(
      ({ status }) => status !== statuses.at(-1) && statuses.push(status),
    );

    await receiveAutomatically(BROADCAST);
    await jest.advanceTimersByTimeAsync(2000);

    expect(statuses).toEqual([
      'idle',
      'listening',
      'phasing',
      'receiving',
      'stopped',
      'listening',
    ]);
  });

  test('saves each chart', async () => {
    await receiveAutomatically([...BROADCAST, ...BROADCAST]);

    const expected = { mode: 'auto', endReason: 'stopTone' };
    expect(await getSavedRecords()).toMatchObject([expected, expected]);
  });

  test('with auto save off, keeps a chart in memory when the next begins', async () => {
    await app.settings.updateSettings({ autoSave: false });

    await receiveAutomatically([...BROADCAST, ...UNFINISHED_BROADCAST]);

    expect(await getSavedRecords()).toEqual([]);
    expect(app.library.state.unsavedCharts).toHaveLength(1);
  });

  test('discards a chart of fewer than 20 lines', async () => {
    await receiveAutomatically(
      createBroadcast(drawLineChart(15), createPhasing(30)),
    );

    expect(await getSavedRecords()).toEqual([]);
    expect(app.device.fileStore.files.size).toBe(0);
  });

  test('remembers the measured line rate', async () => {
    await receiveAutomatically(BROADCAST, { clockErrorPpm: 80 });

    expect(app.settings.state.clockErrorPpm).toBeCloseTo(80, -1);
  });
});

describe('manual mode', () => {
  test('Stop leaves saving to the user', async () => {
    await receiveManually(12);

    await app.reception.stopSession();

    expect(await getSavedRecords()).toEqual([]);
    expect(app.recorder.state.latestChart.state).toMatchObject({
      lineCount: 24,
      endReason: 'user',
    });
  });

  test('the line limit saves the chart and ends the session', async () => {
    await receiveManually(12);
    jest
      .spyOn(app.device.pipelineRunner, 'runCommand')
      .mockResolvedValueOnce([
        { type: 'chartEnded', endReason: 'maxLines', lineCount: 20 },
      ]);

    await playSegments(app, [createSteadyTone(2300, 0.1)]);

    expect(await getSavedRecords()).toMatchObject([{ endReason: 'maxLines' }]);
    expect(app.reception.state.isRunning).toBe(false);
  });
});

describe('interruptions', () => {
  test.each([
    ['interrupted', () => app.device.audioSource.emitError('interrupted')],
    ['background', () => app.device.appLifecycle.setInForeground(false)],
    ['silent', () => playSegments(app, [createDeadAir(3.1)])],
    ['stalled', () => jest.advanceTimersByTimeAsync(5000)],
  ])(
    '"%s" saves the chart and is reported',
    async (interruption, causeInterruption) => {
      await receiveManually(11);

      await causeInterruption();

      expect(await getSavedRecords()).toMatchObject([
        { endReason: 'interrupted' },
      ]);
      expect(app.reception.state).toMatchObject({
        isRunning: false,
        interruption,
      });
    },
  );

  test('a decoder error saves the chart and is reported', async () => {
    await receiveManually(13);
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest
      .spyOn(app.device.pipelineRunner, 'runCommand')
      .mockRejectedValueOnce(new Error('RangeError'));

    await playSegments(app, [createSteadyTone(2300, 0.1)]);

    expect(await getSavedRecords()).toMatchObject([
      { endReason: 'interrupted' },
    ]);
    expect(app.reception.state.interruption).toBe('decoderError');
  });

  test('a microphone that cannot be opened ends the session', async () => {
    jest
      .spyOn(app.device.audioSource, 'start')
      .mockRejectedValue(new Error('Busy'));

    app.reception.startSession();
    await flushBackgroundWork();

    expect(app.reception.state).toMatchObject({
      isRunning: false,
      interruption: 'unavailable',
    });
  });

  describe('with the share sheet covering the app', () => {
    beforeEach(async () => {
      await receiveManually(2);
      jest
        .spyOn(app.device.shareSheet, 'sharePng')
        .mockImplementation(async () =>
          app.device.appLifecycle.setInForeground(false),
        );
      await app.sharing.shareChart(app.recorder.arrivingChart.state);
    });

    test('reception goes on if the user returns', async () => {
      app.device.appLifecycle.setInForeground(true);
      await jest.advanceTimersByTimeAsync(1600);

      expect(app.reception.state.isRunning).toBe(true);
    });

    test('reception ends if the user stays in the other app', async () => {
      await jest.advanceTimersByTimeAsync(1600);

      expect(app.reception.state.interruption).toBe('background');
    });
  });
});

describe('a timer run', () => {
  function startTimerRun() {
    app.reception.startTimerRun({
      timerId: 'timer-1',
      label: '48 h wind',
      endsAt: new Date(Date.now() + 2000),
    });
  }

  test('labels its chart and ends it at the limit', async () => {
    startTimerRun();
    await playSegments(app, UNFINISHED_BROADCAST);

    await jest.advanceTimersByTimeAsync(2000);

    expect(await getSavedRecords()).toMatchObject([
      { title: '48 h wind', timerId: 'timer-1', endReason: 'timer' },
    ]);
    expect(app.reception.state.isRunning).toBe(false);
  });

  test('does not disturb a chart that was already arriving', async () => {
    await receiveManually(2);

    startTimerRun();
    await jest.advanceTimersByTimeAsync(2000);

    expect(app.recorder.arrivingChart.state).toMatchObject({
      mode: 'manual',
      timerId: null,
    });
  });

  test('leaves a session that the user started listening', async () => {
    app.reception.startSession();
    startTimerRun();
    await playSegments(app, UNFINISHED_BROADCAST);

    await jest.advanceTimersByTimeAsync(2000);

    expect(await getSavedRecords()).toMatchObject([{ endReason: 'timer' }]);
    expect(app.reception.state.status).toBe('listening');
  });
});

describe('settings', () => {
  test.each([
    ['high', 'phasing'],
    ['normal', 'listening'],
  ])(
    'on %s sensitivity, a 2.3 s start tone leads to %s',
    async (toneSensitivity, status) => {
      await app.settings.updateSettings({ toneSensitivity });

      await receiveAutomatically([
        createStartTone(2.3),
        createSteadyTone(1500, 1),
      ]);

      expect(app.reception.state.status).toBe(status);
    },
  );

  test('a new sample rate waits for the end of the reception', async () => {
    await receiveManually(1);
    const runCommand = jest.spyOn(app.device.pipelineRunner, 'runCommand');
    const openCommand = {
      type: 'open',
      inputRateHz: 48000,
      sampleRateHz: 22050,
    };

    await app.settings.updateSettings({ sampleRate: 22050 });
    await playSegments(app, [createSteadyTone(2300, 0.1)]);
    expect(runCommand).not.toHaveBeenCalledWith(openCommand);

    await app.reception.stopSession();
    app.reception.startSession();
    expect(runCommand).toHaveBeenCalledWith(openCommand);
  });

  test('a new chart takes the default threshold and the listed frequency', async () => {
    await app.settings.updateSettings({
      defaultThreshold: 90,
      listedFrequencyKhz: 7880,
    });

    await receiveManually(1);

    expect(app.recorder.arrivingChart.state).toMatchObject({
      bwThreshold: 90,
      frequencyNote: '7880.0 kHz',
    });
  });

  test('the screen stays awake from Listening until Stop', async () => {
    app.reception.startSession();
    expect(app.device.wakeLock.isEnabled).toBe(true);

    await app.reception.stopSession();
    expect(app.device.wakeLock.isEnabled).toBe(false);
  });

  test('turning keep-awake off releases the screen at once', async () => {
    app.reception.startSession();

    await app.settings.updateSettings({ keepAwake: false });

    expect(app.device.wakeLock.isEnabled).toBe(false);
  });
});
