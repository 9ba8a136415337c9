import { createServices } from '@services/Services';

import { createFakeDevice } from '../../../test/device/FakeDevice';
import * as pictures from '../../../test/signal/Pictures';
import * as segments from '../../../test/signal/Segments';
import { openBrowserStorage } from './BrowserStorage';
import { createSegmentProgram } from './Programs';
import { Radio } from './Radio';
import { WorkerRunner } from './WorkerRunner';

/** What the controls beside the phone, and the browser tests, can reach. */
export type Preview = Awaited<ReturnType<typeof createPreview>>;

declare global {
  interface Window {
    preview: Preview;
  }
  interface WindowEventMap {
    preview: CustomEvent<Preview>;
  }
}

const NOTIFICATION_POLL_INTERVAL_MS = 1000;

function downloadFile(href: string, download: string) {
  Object.assign(document.createElement('a'), { href, download }).click();
}

export async function createPreview() {
  const storage = await openBrowserStorage();
  const pipelineRunner = new WorkerRunner();
  const radio = new Radio(pipelineRunner);
  const device = {
    ...createFakeDevice(storage.database.connection),
    ...storage,
    audioSource: radio,
    pipelineRunner,
    shareSheet: {
      sharePng: async (fileName: string, sharedName: string) =>
        downloadFile(storage.fileStore.getUri(fileName), sharedName),
    },
  };
  device.microphonePermission.hasAccess =
    new URLSearchParams(window.location.search).get('microphone') !== 'denied';

  setInterval(
    () => device.notificationScheduler.fireDueNotifications(),
    NOTIFICATION_POLL_INTERVAL_MS,
  );

  const services = createServices(device);
  services.reception.subscribe(({ isRunning }) =>
    radio.setReceiving(isRunning),
  );
  return {
    device,
    radio,
    services,
    signals: { ...pictures, ...segments, createSegmentProgram },
  };
}
