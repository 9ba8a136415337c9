import type { Device } from '@appTypes/Device';

import { ForegroundService } from './ForegroundService';
import { ChartStorage } from './library/ChartStorage';
import { ChartTable } from './library/ChartTable';
import { HistoryService } from './library/HistoryService';
import { LibraryService } from './library/LibraryService';
import { Renditions } from './library/Renditions';
import { SharingService } from './library/SharingService';
import { MigratedDatabase } from './MigratedDatabase';
import { ChartRecorder } from './reception/ChartRecorder';
import { MicrophoneService } from './reception/MicrophoneService';
import { PipelineClient } from './reception/PipelineClient';
import { ReceptionService } from './reception/ReceptionService';
import { SettingsService } from './SettingsService';
import { TimerService } from './timers/TimerService';
import { TimerTable } from './timers/TimerTable';
import { TimerTapService } from './timers/TimerTapService';
import { TuningService } from './tuning/TuningService';

export type Services = ReturnType<typeof createServices>;

export function createServices(device: Device) {
  const foreground = new ForegroundService(device.appLifecycle);
  const settings = new SettingsService(device.keyValueStore);
  const database = new MigratedDatabase(device.database);

  const chartTable = new ChartTable(database);
  const storage = new ChartStorage(device.fileStore, chartTable);
  const renditions = new Renditions(device.fileStore, storage);
  const library = new LibraryService(device.fileStore, storage, renditions);
  const history = new HistoryService(chartTable, storage, renditions);
  const sharing = new SharingService(device.shareSheet, renditions, foreground);

  const microphone = new MicrophoneService(
    device.audioSource,
    device.microphonePermission,
    foreground,
  );
  const pipeline = new PipelineClient(
    device.pipelineRunner,
    settings,
    microphone,
  );
  const tuning = new TuningService(pipeline.frames);
  const recorder = new ChartRecorder(library, settings);
  const reception = new ReceptionService(
    pipeline,
    recorder,
    microphone,
    settings,
    foreground,
  );

  // The wake lock has no reference count, so this is its only owner.
  function updateWakeLock() {
    device.wakeLock.setEnabled(
      reception.state.isRunning && settings.state.keepAwake,
    );
  }
  reception.subscribe(updateWakeLock);
  settings.subscribe(updateWakeLock);
  microphone.closes.subscribe(() => tuning.clearReadouts());
  foreground.subscribe(() => library.checkFreeSpace());

  // Recovery visits every chart, so the first screen does not wait for it.
  const whenRecovered = library
    .recoverCharts()
    .then(() => history.loadFirstPage());
  const whenReady = settings.loadSettings();

  const timers = new TimerService(
    new TimerTable(database),
    device.notificationScheduler,
    foreground,
  );
  const timerTaps = new TimerTapService(
    timers,
    reception,
    foreground,
    device.keyValueStore,
  );
  // A tap selects auto mode, which loading the settings would overwrite.
  device.notificationScheduler.onTap(payload =>
    whenReady.then(() => timerTaps.handleTap(payload)),
  );
  const whenTimersReconciled = timers.reconcileTimers();

  return {
    history,
    library,
    microphone,
    reception,
    recorder,
    settings,
    sharing,
    timers,
    timerTaps,
    tuning,
    whenReady,
    whenRecovered,
    whenTimersReconciled,
  };
}
