import {
  decodePng,
  drawPattern,
  getRawLines,
  receiveChart,
  serializePixels,
} from '../../test/Charts';
import { injectStorageFault } from '../../test/device/StorageFaults';
import { launchServices, relaunchServices } from '../../test/Launch';
import { flushBackgroundWork } from '../../test/Waiting';

const PICTURE = drawPattern(24);

/** Each scenario prepares a chart without faults and returns the operation. */
const SCENARIOS = {
  async save(app) {
    app.device.fileStore.freeBytes = 1e6;
    const chart = await receiveChart(app, PICTURE);
    return () => app.library.saveChart(chart);
  },
  async adjust(app) {
    const chart = await receiveChart(app, PICTURE);
    return () => app.library.editChart(chart, { startColumn: 300 });
  },
  async delete(app) {
    const chart = await receiveChart(app, PICTURE);
    return () => app.library.deleteChart(chart.state.id);
  },
};

/** Returns the restarted app, or null if the operation has fewer writes. */
async function restartAfterFault(scenario, faultKind, writeIndex) {
  const { device } = await launchServices();
  const fault = injectStorageFault(device, faultKind);
  const runOperation = await SCENARIOS[scenario](
    await launchServices(fault.storage),
  );
  await flushBackgroundWork();

  fault.failAfter(writeIndex);
  await runOperation().catch(() => {});
  await flushBackgroundWork();

  const restartedApp = await relaunchServices(device);
  await flushBackgroundWork();
  return fault.hasFailed() ? restartedApp : null;
}

async function expectConsistentStorage({ device, history, library }) {
  const { records } = history.state;
  const referencedNames = records.flatMap(record => [
    record.rawFileUri,
    record.pngUri,
    record.thumbUri,
  ]);
  expect([...device.fileStore.files.keys()].sort()).toEqual(
    referencedNames.sort(),
  );
  expect(await device.database.execute('SELECT id FROM charts')).toHaveLength(
    records.length,
  );

  for (const { id, pngUri, thumbUri, startColumn } of records) {
    const chart = await library.openChart(id);
    expect(serializePixels(getRawLines(chart))).toBe(serializePixels(PICTURE));
    expect(decodePng(device.fileStore.getBytes(pngUri)).pixels[0]).toBe(
      PICTURE[0][startColumn],
    );
    expect(decodePng(device.fileStore.getBytes(thumbUri)).width).toBe(302);
  }
}

test.each([
  ['fail', 'save', [1]],
  ['kill', 'save', [1]],
  ['fail', 'adjust', [1]],
  ['kill', 'adjust', [1]],
  ['fail', 'delete', [0, 1]],
  ['kill', 'delete', [0, 1]],
])(
  'a %s at any write of %s leaves consistent storage',
  async (faultKind, scenario, allowedChartCounts) => {
    let writeIndex = 0;
    let app;
    while ((app = await restartAfterFault(scenario, faultKind, writeIndex))) {
      expect(allowedChartCounts).toContain(app.history.state.records.length);
      await expectConsistentStorage(app);
      writeIndex++;
    }
    expect(writeIndex).toBeGreaterThanOrEqual(5);
  },
);

test('one failed write at any point of a reception loses no line', async () => {
  for (let writeIndex = 0; writeIndex < 4; writeIndex++) {
    const { device } = await launchServices();
    const fault = injectStorageFault(device, 'fail');
    const app = await launchServices(fault.storage);
    fault.failAfter(writeIndex);
    await receiveChart(app, PICTURE);
    await flushBackgroundWork();

    const restartedApp = await relaunchServices(device);
    await flushBackgroundWork();

    expect(restartedApp.history.state.records).toHaveLength(1);
    await expectConsistentStorage(restartedApp);
  }
});
