import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import App from '@app/index';
import { appLifecycle } from '@device/AppLifecycle';
import { createAudioSource } from '@device/AudioSource';
import { openDatabase } from '@device/Database';
import { fileStore } from '@device/FileStore';
import { microphonePermission } from '@device/MicrophonePermission';
import { createNotificationScheduler } from '@device/NotificationScheduler';
import { createPipelineRunner } from '@device/PipelineRunner';
import { shareSheet } from '@device/ShareSheet';
import { wakeLock } from '@device/WakeLock';
import { createServices } from '@services/Services';

import { name as appName } from './app.json';

const services = createServices({
  appLifecycle,
  audioSource: createAudioSource(),
  database: openDatabase(),
  fileStore,
  keyValueStore: createAsyncStorage('offing'),
  microphonePermission,
  notificationScheduler: createNotificationScheduler(),
  pipelineRunner: createPipelineRunner(),
  shareSheet,
  wakeLock,
});

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
