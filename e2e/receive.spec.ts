import { expect } from '@playwright/test';

import { test } from './support/Phone';
import { readScreenRow } from './support/Pixels';
import { openViewer } from './support/StoredCharts';
import { dragFinger, spreadFingers } from './support/Touch';

test('acceptance 1: without the microphone, Receive explains and History works', async ({
  phone,
}) => {
  await phone.launchApp('?microphone=denied');

  await expect(phone.getHeading('Offing needs the microphone')).toBeVisible();
  await expect(phone.getText('Hz peak')).toBeHidden();
  await phone.tapButton('History');
  await expect(
    phone.getText('No charts yet. Start receiving on the Receive screen.'),
  ).toBeVisible();
});

test('acceptance 3: auto mode passes through each state and saves one chart', async ({
  phone,
}) => {
  await phone.launchApp();
  await phone.playBroadcast(120);
  const shownStatuses = await phone.status.evaluateHandle(element => {
    const statuses: string[] = [];
    new MutationObserver(() => statuses.push(element.textContent)).observe(
      element,
      {
        subtree: true,
        characterData: true,
        childList: true,
      },
    );
    return statuses;
  });

  await phone.tapButton('Start');

  await expect
    .poll(() => shownStatuses.jsonValue())
    .toEqual(['Listening', 'Phasing', 'Receiving', 'Stopped', 'Listening']);
  await phone.launchApp();
  await phone.tapButton('History');
  await expect(phone.getText(/^Auto · 1(19|20|21) lines$/)).toHaveCount(1);
  expect(await phone.getSavedRecords()).toMatchObject([
    { endReason: 'stopTone' },
  ]);
});

test('acceptance 4: ten seconds of 1500 Hz save about 20 black lines', async ({
  phone,
}) => {
  await phone.launchApp();
  await phone.playTone(1500);
  await phone.updateRadio({ speed: 1 });
  await phone.selectOption('Manual');

  await phone.tapButton('Start');
  await expect(phone.getText(/^line 2\d/)).toBeVisible();
  await phone.tapButton('Stop');
  await phone.tapButton('Save');

  await openViewer(phone, 'Fax 2');
  const [record] = await phone.getSavedRecords();
  expect(record.mode).toBe('manual');
  expect(record.lineCount).toBeLessThan(30);
  // Inverted, black lines stand out from the dark ground.
  await phone.getSwitch('Invert').tap();
  await expect
    .poll(async () => Math.min(...(await readScreenRow(phone.chart))))
    .toBeGreaterThan(240);
});

test('acceptance 9: a pan turns auto scroll off, and the toggle returns to the newest line', async ({
  phone,
  page,
}) => {
  await phone.launchApp();
  await page.evaluate(() => {
    const { radio, signals } = window.preview;
    const whiteThenBlack = [
      signals.createSteadyTone(2300, 240),
      signals.createSteadyTone(1500, 3600),
    ];
    return radio.selectInput(signals.createSegmentProgram(whiteThenBlack));
  });
  await phone.selectOption('Manual');
  await phone.tapButton('Start');
  await page.waitForFunction(() => {
    const { radio, services } = window.preview;
    if ((services.recorder.arrivingChart?.state.lineCount ?? 0) > 500) {
      radio.updateSettings({ speed: 1 });
    }
    return radio.settings.speed === 1;
  });
  await spreadFingers(phone.chart, 400);
  await spreadFingers(phone.chart, 400);
  const readBottomLevel = async () =>
    (await readScreenRow(phone.chart, 215))[100];
  await expect.poll(readBottomLevel).toBeLessThan(40);
  await expect(phone.getSwitch('Auto scroll')).toBeChecked();

  await dragFinger(phone.chart, [0, -220], [0, 220]);

  await expect(phone.getSwitch('Auto scroll')).not.toBeChecked();
  await expect.poll(readBottomLevel).toBeGreaterThan(200);

  await phone.getSwitch('Auto scroll').tap();

  await expect.poll(readBottomLevel).toBeLessThan(40);
  await expect(phone.status).toHaveText('Receiving');
});

test('acceptance 12: every screen and a whole reception work offline', async ({
  phone,
  page,
  context,
}) => {
  await phone.launchApp();
  await phone.playBroadcast(120);
  await expect(phone.getText('On frequency')).toBeVisible();
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await phone.tapButton('Start');
  await expect(phone.getText('Chart saved to History')).toBeVisible();

  const routes = [
    [{ button: /^Tuning/, heading: /^Tuning/ }],
    [
      { button: 'History', heading: /^History/ },
      { button: /^Fax 2/, heading: /^Fax 2/ },
      { button: 'Adjust', heading: /^Adjust/ },
    ],
    [
      { button: 'Timers', heading: /^Timers/ },
      { button: 'Add timer', heading: /^New timer/ },
    ],
    [
      { button: 'Settings', heading: /^Settings/ },
      { button: 'How to receive a fax', heading: /^How to/ },
    ],
  ];
  for (const route of routes) {
    for (const { button, heading } of route) {
      await phone.tapButton(button);
      await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    }
    for (let depth = route.length; depth > 0; depth--) {
      await phone.tapButton('Back');
    }
  }
  expect(requestedUrls.filter(url => !url.startsWith('blob:'))).toEqual([]);
});

test('a chart cut off by closing the app is in History as interrupted', async ({
  phone,
}) => {
  await phone.launchApp();
  await phone.tapButton('Start');
  await expect(phone.getText(/^line \d{3}/)).toBeVisible();

  await phone.launchApp();

  await phone.tapButton('History');
  await expect(phone.getText(/^Auto · \d+ lines · Interrupted$/)).toBeVisible();
});
