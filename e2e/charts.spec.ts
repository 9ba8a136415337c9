import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { decodePng } from '../test/Charts';
import { test, type Phone } from './support/Phone';
import { findStripeColumn, readScreenRow } from './support/Pixels';
import { openViewer, storeChart, STRIPE_COLUMN } from './support/StoredCharts';
import { dragFinger, spreadFingers, tapTwice } from './support/Touch';

test.beforeEach(({ phone }) => phone.launchApp());

/** One screen pixel covers 4.6 chart columns. */
async function expectStripeAt(phone: Phone, column: number, offsetY = 0) {
  await expect
    .poll(() => findStripeColumn(phone.chart, offsetY))
    .toBeCloseTo(column, -1);
}

async function applyCorrections(phone: Phone) {
  await phone.tapButton('Apply');
  await expect(phone.getHeading('Stripe')).toBeVisible();
}

test.describe('with a chart in the viewer', () => {
  test.beforeEach(async ({ phone }) => {
    await storeChart(phone);
    await openViewer(phone);
    await expectStripeAt(phone, STRIPE_COLUMN);
  });

  test('acceptance 5: start column 300 shifts the chart, and Reset restores it', async ({
    phone,
    page,
  }) => {
    await phone.tapButton('Adjust');
    // The tap lands on column 280; two nudges make it 300.
    await page
      .getByRole('slider', { name: 'Start column' })
      .tap({ position: { x: 62, y: 24 } });
    await phone.tapButton('Start column +10');
    await phone.tapButton('Start column +10');
    await expect(phone.getText('300 px')).toBeVisible();
    await applyCorrections(phone);
    await expectStripeAt(phone, STRIPE_COLUMN - 300);

    await phone.tapButton('Adjust');
    await phone.tapButton('Reset');
    await applyCorrections(phone);
    await expectStripeAt(phone, STRIPE_COLUMN);
  });

  test('a sideways drag previews the start column, and Back discards it', async ({
    phone,
  }) => {
    await phone.tapButton('Adjust');
    await expect(phone.chart.locator('canvas')).toBeVisible();

    await dragFinger(phone.chart, [0, 0], [-120, 0]);
    await expect(phone.getText(/^[45]\d\d px$/)).toBeVisible();

    await phone.tapButton('Back');
    await expectStripeAt(phone, STRIPE_COLUMN);
  });

  test('acceptance 7: B/W at 200 shows only black and white, and off restores grays', async ({
    phone,
    page,
  }) => {
    const readLevels = async () => [
      ...new Set(await readScreenRow(phone.chart)),
    ];

    await phone.getSwitch('B/W').tap();
    const slider = page.getByRole('slider', { name: 'Threshold' });
    const trackWidth = (await slider.boundingBox())!.width - 26;
    await dragFinger(slider, [0, 0], [trackWidth * (200 / 255 - 0.5), 0]);

    await expect(slider).toHaveAttribute('aria-valuetext', '200');
    // The gray ramp reaches level 200 at column 1043.
    await expectStripeAt(phone, 1043 / 2);
    expect(await readLevels()).toEqual([0, 255]);

    await phone.getSwitch('B/W').tap();
    await expect
      .poll(async () => (await readLevels()).length)
      .toBeGreaterThan(100);
  });

  test('acceptance 8: pinching stops at 8×, and a double tap returns to fit', async ({
    phone,
  }) => {
    const measureStripeWidth = async () =>
      (await readScreenRow(phone.chart)).filter(level => level < 100).length;

    for (let pinchCount = 0; pinchCount < 3; pinchCount++) {
      await spreadFingers(phone.chart, 400);
    }
    await expect(phone.getText(/^8×$/)).toBeVisible();
    await expect
      .poll(measureStripeWidth)
      .toBeCloseTo((21 * 8 * 390) / 1809, -0.5);

    await tapTwice(phone.chart);
    await expect.poll(measureStripeWidth).toBeLessThan(7);
    await expectStripeAt(phone, STRIPE_COLUMN);
  });

  test('a pinch keeps the point between the fingers in position', async ({
    phone,
  }) => {
    const readLevelUnderFingers = async () =>
      (await readScreenRow(phone.chart))[195 + 120];
    const levelBefore = await readLevelUnderFingers();

    await spreadFingers(phone.chart, 300, [120, 0]);

    await expect(phone.getText(/×$/)).toBeVisible();
    expect(await readLevelUnderFingers()).toBeCloseTo(levelBefore, -0.5);
  });

  test('a double tap at fit zooms to 2×', async ({ phone }) => {
    await tapTwice(phone.chart);

    await expect(phone.getText(/^2×$/)).toBeVisible();
  });

  test('the shared PNG is rotated like the chart on screen', async ({
    phone,
    page,
  }) => {
    await phone.tapButton('Rotate');
    // Clockwise, the darker left side comes to the top.
    await expect
      .poll(async () => (await readScreenRow(phone.chart, -280))[195])
      .toBeGreaterThan(128);
    expect((await readScreenRow(phone.chart, -280))[195]).toBeLessThan(150);

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      phone.tapButton('Share'),
    ]);

    const { width, height, pixels } = decodePng(
      readFileSync(await download.path()),
    );
    expect([width, height, pixels[0]]).toEqual([1000, 1809, 130]);
  });
});

test('acceptance 6: a slant correction persists after reopening', async ({
  phone,
  page,
}) => {
  await storeChart(phone, { slantPerKLines: 110 });
  await openViewer(phone);
  await expectStripeAt(phone, STRIPE_COLUMN + 106, 100);

  await phone.tapButton('Adjust');
  await phone.tapButton('Slant +100');
  await dragFinger(
    page.getByRole('slider', { name: 'Slant' }),
    [0, 0],
    [63, 0],
  );
  await applyCorrections(phone);

  await phone.launchApp();
  await openViewer(phone);
  await expectStripeAt(phone, STRIPE_COLUMN, -100);
  await expectStripeAt(phone, STRIPE_COLUMN, 100);
});

test('acceptance 11: deleting one of three charts removes its row and files', async ({
  phone,
  page,
}) => {
  for (const title of ['First', 'Second', 'Third']) {
    await storeChart(phone, { title, lineCount: 100 });
  }
  await expect.poll(() => phone.getFileNames()).toHaveLength(9);
  const [, deletedRecord] = await phone.getSavedRecords();
  await phone.tapButton('History');

  await dragFinger(
    page.getByRole('button', { name: /^Second/ }),
    [100, 0],
    [-100, 0],
  );
  await phone.tapButton('Delete');

  await expect(page.getByRole('button', { name: /100 lines/ })).toHaveText([
    /^Third/,
    /^First/,
  ]);
  await expect.poll(() => phone.getFileNames()).toHaveLength(6);
  expect((await phone.getFileNames()).join()).not.toContain(deletedRecord.id);
});

test('a swipe on a History row does not also open the chart', async ({
  phone,
  page,
}) => {
  await storeChart(phone, { lineCount: 100 });
  await phone.tapButton('History');
  const row = page.getByRole('button', { name: /^Stripe/ });
  const { x, y } = (await row.boundingBox())!;

  await page.mouse.move(x + 300, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 30, { steps: 10 });
  await page.mouse.up();
  await phone.tapButton('Cancel');

  await expect(phone.getHeading('History')).toBeVisible();
  await row.click();
  await expect(phone.chart).toBeVisible();
});
