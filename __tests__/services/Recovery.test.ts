import {
  beginChart,
  decodePng,
  drawPattern,
  receiveChart,
} from '../../test/Charts';
import { launchServices, relaunchServices } from '../../test/Launch';
import { flushBackgroundWork } from '../../test/Waiting';

let app;

beforeEach(async () => {
  app = await launchServices();
});

async function getRecordsAfterRestart() {
  await flushBackgroundWork();
  app = await relaunchServices(app.device);
  await flushBackgroundWork();
  return app.history.state.records;
}

test('a chart cut off by a kill is in History as interrupted, with every line', async () => {
  beginChart(app, drawPattern(70), { title: 'Surface analysis' });

  expect(await getRecordsAfterRestart()).toMatchObject([
    { title: 'Surface analysis', lineCount: 70, endReason: 'interrupted' },
  ]);
});

test('a kill within the first 20 lines leaves nothing behind', async () => {
  beginChart(app, drawPattern(19));

  expect(await getRecordsAfterRestart()).toEqual([]);
  expect(app.device.fileStore.files.size).toBe(0);
});

test('a finished chart that was neither saved nor discarded is kept', async () => {
  const chart = beginChart(app, drawPattern(30));
  await app.library.finishChart(
    chart,
    { endReason: 'stopTone', lineCount: 24 },
    false,
  );

  expect(await getRecordsAfterRestart()).toMatchObject([
    { lineCount: 24, endReason: 'stopTone' },
  ]);
});

test.each(['pngUri', 'thumbUri'])(
  'a missing %s file is rebuilt',
  async field => {
    const chart = await receiveChart(app);
    await flushBackgroundWork();
    await app.device.fileStore.deleteFile(chart.state[field]);

    const [record] = await getRecordsAfterRestart();

    expect(
      decodePng(app.device.fileStore.getBytes(record[field])).height,
    ).toBeGreaterThan(0);
  },
);

test('a damaged record is rebuilt from its raw file', async () => {
  await receiveChart(app, drawPattern(24));
  await flushBackgroundWork();
  await app.device.database.execute(`UPDATE charts SET record = '{"id":'`);

  expect(await getRecordsAfterRestart()).toMatchObject([{ lineCount: 24 }]);
  expect(app.device.fileStore.files.size).toBe(3);
});

test('a raw file without a row becomes a chart again', async () => {
  await receiveChart(app, drawPattern(24));
  await flushBackgroundWork();
  await app.device.database.execute('DELETE FROM charts');

  expect(await getRecordsAfterRestart()).toMatchObject([{ lineCount: 24 }]);
});

test('a chart without its raw file does not affect the others', async () => {
  const damaged = (await receiveChart(app)).state;
  const intact = (await receiveChart(app)).state;
  await flushBackgroundWork();
  await app.device.fileStore.deleteFile(damaged.rawFileUri);

  expect(await getRecordsAfterRestart()).toHaveLength(2);
  await expect(app.library.openChart(damaged.id)).rejects.toThrow(
    'missing or empty',
  );
  expect((await app.library.openChart(intact.id)).state.lineCount).toBe(24);
});
