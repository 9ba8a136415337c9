import { expect } from '@playwright/test';

import { test } from './support/Phone';
import { readScreenRow } from './support/Pixels';
import { moveFingers } from './support/Touch';

test.beforeEach(({ phone }) => phone.launchApp());

test('acceptance 2: a 1900 Hz tone reads 1900 Hz', async ({ phone }) => {
  await phone.playTone(1900);

  await expect(phone.getText(/^(189[89]|190[012]) Hz peak$/)).toBeVisible();
});

test('a mistuned radio gets advice until the dial is corrected', async ({
  phone,
}) => {
  await phone.updateRadio({ offsetHz: 150 });
  await phone.tapButton(/^Tuning/);
  await expect(phone.getText(/^Turn the dial up 1[456]0 Hz$/)).toBeVisible();

  await phone.updateRadio({ offsetHz: -90 });
  await expect(
    phone.getText(/^Turn the dial down (80|90|100) Hz$/),
  ).toBeVisible();

  await phone.updateRadio({ offsetHz: 0 });
  await expect(phone.getText('On frequency')).toBeVisible();
});

test('the trace, the waterfall and the cursor share one frequency axis', async ({
  phone,
  page,
}) => {
  // 1450 Hz is the center of the axis.
  await phone.playTone(1450);
  await phone.tapButton(/^Tuning/);
  const plots = page.getByRole('img', { name: 'Spectrum and waterfall' });

  for (const offsetY of [-100, 30]) {
    await expect
      .poll(async () => {
        const row = (await readScreenRow(plots, offsetY)).slice(50, -50);
        return Math.abs(row.indexOf(Math.max(...row)) - row.length / 2);
      })
      .toBeLessThan(9);
  }
  await moveFingers(plots, [
    [
      [-100, 0],
      [0, 0],
    ],
  ]);
  await expect(phone.getText(/^1450 Hz · −2\d dB$/)).toBeVisible();
});
