import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { drawPattern, getRawLines, serializePixels } from '../../test/Charts';
import { createFakeDevice } from '../../test/device/FakeDevice';
import storedSettings from '../../test/fixtures/storage-v1/settings.json';
import { relaunchServices } from '../../test/Launch';

// Written by version 1.0.0. It must never be regenerated: add a new one instead.
const FIXTURE_DIRECTORY = path.join(
  __dirname,
  '../../test/fixtures/storage-v1',
);

let app;

beforeEach(async () => {
  const { Database } = await initSqlJs();
  const device = createFakeDevice(
    new Database(readFileSync(path.join(FIXTURE_DIRECTORY, 'offing.sqlite'))),
  );
  const chartDirectory = path.join(FIXTURE_DIRECTORY, 'charts');
  for (const name of readdirSync(chartDirectory)) {
    await device.fileStore.writeBytes(
      name,
      readFileSync(path.join(chartDirectory, name)),
      0,
    );
  }
  for (const [key, value] of Object.entries(storedSettings)) {
    await device.keyValueStore.setItem(key, value);
  }
  app = await relaunchServices(device);
});

test('a format 1 record keeps every field', async () => {
  expect((await app.library.openChart('saved')).state).toMatchObject({
    createdAt: '2027-01-08T09:25:00.000Z',
    title: 'Nordsee, Böen',
    mode: 'auto',
    endReason: 'stopTone',
    frequencyNote: '7880.0 kHz',
    timerId: 'timer-1',
    needsAlignment: true,
    alignment: [{ firstLine: 10, offsetPixels: 40.5, slantPerKLines: -3.25 }],
    startColumn: 300,
    slantPerKLines: 12.3,
    bwEnabled: true,
    bwThreshold: 200,
    inverted: true,
    rotationDegrees: 90,
  });
});

test.each(['saved', 'arriving'])(
  'the format 1 chart "%s" keeps every pixel',
  async id => {
    const chart = await app.library.openChart(id);

    expect(serializePixels(getRawLines(chart))).toBe(
      serializePixels(drawPattern(20)),
    );
  },
);

test('format 1 settings keep their values', () => {
  expect(app.settings.state).toMatchObject({
    sampleRate: 22050,
    autoSave: false,
    defaultThreshold: 200,
    toneSensitivity: 'high',
    keepAwake: false,
    mode: 'manual',
    listedFrequencyKhz: 7880,
    clockErrorPpm: -12.5,
  });
});
