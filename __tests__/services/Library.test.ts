import {
  beginChart,
  decodePng,
  drawPattern,
  getRawLines,
  receiveChart,
  serializePixels,
} from '../../test/Charts';
import { launchServices, relaunchServices } from '../../test/Launch';
import { flushBackgroundWork } from '../../test/Waiting';

let app;

beforeEach(async () => {
  app = await launchServices();
});

function readPng(name) {
  return decodePng(app.device.fileStore.getBytes(name));
}

describe('saving', () => {
  test('a saved chart opens whole after a restart', async () => {
    const picture = drawPattern(150);
    const { id } = (await receiveChart(app, picture)).state;

    const chart = await (
      await relaunchServices(app.device)
    ).library.openChart(id);

    expect(serializePixels(getRawLines(chart))).toBe(serializePixels(picture));
  });

  test('does not wait for the PNG', async () => {
    const chart = await receiveChart(app);

    expect(chart.state).toMatchObject({ status: 'saved', pngUri: null });
  });

  test('writes the PNG and the thumbnail in the background', async () => {
    const chart = await receiveChart(app, drawPattern(24));

    await flushBackgroundWork();

    expect(readPng(chart.state.pngUri)).toMatchObject({
      width: 1809,
      height: 24,
    });
    expect(readPng(chart.state.thumbUri)).toMatchObject({
      width: 302,
      height: 4,
    });
  });

  test('saving during reception, twice, makes one complete chart', async () => {
    const chart = beginChart(app, drawPattern(24));
    await Promise.all([
      app.library.saveChart(chart),
      app.library.saveChart(chart),
    ]);
    app.library.appendLine(chart, drawPattern(1)[0]);

    await app.library.finishChart(
      chart,
      { endReason: 'user', lineCount: 25 },
      false,
    );

    expect(app.history.state.records).toMatchObject([
      { lineCount: 25, endReason: 'user' },
    ]);
  });

  test('a title stays text in SQL', async () => {
    const title = `'); DROP TABLE charts; -- "⛵"`;
    await receiveChart(app, drawPattern(24), { title });

    const { history } = await relaunchServices(app.device);

    expect(history.state.records).toMatchObject([{ title }]);
  });
});

describe('editing', () => {
  test('the PNG follows the corrections', async () => {
    const picture = drawPattern(24);
    const chart = await receiveChart(app, picture);
    await flushBackgroundWork();

    await app.library.editChart(chart, { startColumn: 300 });
    await flushBackgroundWork();

    expect(readPng(chart.state.pngUri).pixels[0]).toBe(picture[0][300]);
    expect(app.device.fileStore.files.size).toBe(3);
  });

  test('the raw file never changes', async () => {
    const picture = drawPattern(24);
    const chart = await receiveChart(app, picture);

    await app.library.editChart(chart, { startColumn: 300, inverted: true });
    await flushBackgroundWork();

    const rawBytes = app.device.fileStore.getBytes(chart.state.rawFileUri);
    expect(serializePixels([rawBytes])).toBe(serializePixels(picture));
  });

  test('an edit that cannot be written is rejected and changes nothing', async () => {
    const chart = await receiveChart(app);
    jest
      .spyOn(app.device.database, 'execute')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(
      app.library.editChart(chart, { startColumn: 9 }),
    ).rejects.toThrow('SQLITE_FULL');

    expect(chart.state.startColumn).toBe(0);
  });
});

describe('storage trouble', () => {
  test('under 50 MB free, charts stay in memory instead of being auto-saved', async () => {
    app.device.fileStore.freeBytes = 49e6;

    const unsavedCharts = [await receiveChart(app), await receiveChart(app)];

    expect(app.history.state.records).toEqual([]);
    expect(app.library.state.isSpaceLow).toBe(true);
    expect(app.library.state.unsavedCharts).toEqual(unsavedCharts);
  });

  test('under 50 MB free, the user can still save', async () => {
    app.device.fileStore.freeBytes = 49e6;

    await app.library.saveChart(await receiveChart(app));

    expect(app.history.state.records).toHaveLength(1);
  });

  test('a failed write raises a warning', async () => {
    app.device.fileStore.freeBytes = 0;

    await receiveChart(app);

    expect(app.library.state.hasWriteFailed).toBe(true);
  });

  test('a chart that could not be written is saved whole once there is room', async () => {
    const picture = drawPattern(70);
    app.device.fileStore.freeBytes = 0;
    const chart = await receiveChart(app, picture);
    app.device.fileStore.freeBytes = 1e9;

    await app.library.saveChart(chart);

    const rawBytes = app.device.fileStore.getBytes(chart.state.rawFileUri);
    expect(serializePixels([rawBytes])).toBe(serializePixels(picture));
    expect(app.library.state).toMatchObject({
      hasWriteFailed: false,
      unsavedCharts: [],
    });
  });
});

describe('deleting', () => {
  test('leaves no file, even while the PNG is being encoded', async () => {
    const chart = await receiveChart(app);

    await app.library.deleteChart(chart.state.id);
    await flushBackgroundWork();

    expect(app.history.state.records).toEqual([]);
    expect(app.device.fileStore.files.size).toBe(0);
  });

  test('a chart deleted while it is finishing is not reported as saved', async () => {
    const chart = beginChart(app, drawPattern(24));

    const [isSaved] = await Promise.all([
      app.library.finishChart(
        chart,
        { endReason: 'user', lineCount: 24 },
        true,
      ),
      app.library.deleteChart(chart.state.id),
    ]);

    expect(isSaved).toBe(false);
  });

  test('deleting all history spares a chart that is arriving', async () => {
    await receiveChart(app);
    const arrivingChart = beginChart(app, drawPattern(24));
    await app.library.saveChart(arrivingChart);

    await app.library.deleteAllHistory();

    expect(app.history.state.records).toMatchObject([
      { id: arrivingChart.state.id },
    ]);
  });
});

test('History loads in pages, newest first', async () => {
  const titles = Array.from({ length: 25 }, (_, index) => `Chart ${index}`);
  for (const title of titles) {
    await receiveChart(app, drawPattern(1), { title });
    await flushBackgroundWork();
  }
  const { history } = await relaunchServices(app.device);
  expect(history.state.records).toHaveLength(20);

  await history.loadNextPage();

  expect(history.state.records.map(record => record.title)).toEqual(
    titles.reverse(),
  );
  expect(history.state.hasMorePages).toBe(false);
});
