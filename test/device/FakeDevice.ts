import type { Database as Connection } from 'sql.js';

import type { Device, PipelineRunner } from '@appTypes/Device';
import { createPipeline } from '@decoder/Pipeline';

import { FakeAudioSource } from './FakeAudioSource';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
import {
  FakeAppLifecycle,
  FakeMicrophonePermission,
  FakeShareSheet,
  FakeWakeLock,
  MemoryKeyValueStore,
} from './FakeSystem';
import { MemoryFileStore } from './MemoryFileStore';
import { SqlJsDatabase } from './SqlJsDatabase';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Runs the real pipeline on the calling thread. */
function createInlineRunner(): PipelineRunner {
  const runPipeline = createPipeline();
  return { runCommand: async command => runPipeline(command) };
}

export function createFakeDevice(connection: Connection) {
  return {
    appLifecycle: new FakeAppLifecycle(),
    audioSource: new FakeAudioSource(),
    database: new SqlJsDatabase(connection),
    fileStore: new MemoryFileStore(),
    keyValueStore: new MemoryKeyValueStore(),
    microphonePermission: new FakeMicrophonePermission(),
    notificationScheduler: new FakeNotificationScheduler(),
    pipelineRunner: createInlineRunner(),
    shareSheet: new FakeShareSheet(),
    wakeLock: new FakeWakeLock(),
  } satisfies Device;
}
