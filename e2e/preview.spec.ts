import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import config from '../playwright.config';
import { createSteadyTone } from '../test/signal/Segments';
import { createWav } from '../test/signal/Wav';

const TONE_PATH = path.join(tmpdir(), 'offing-microphone.wav');
const { launchOptions } = config.use!;

test.use({
  viewport: { width: 1100, height: 900 },
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions!.args!,
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${TONE_PATH}`,
    ],
  },
});

test.beforeAll(() =>
  writeFileSync(TONE_PATH, createWav([createSteadyTone(1700, 60)])),
);

test.beforeEach(({ page }) => page.goto('/'));

test('the sample broadcast is received and saved after one press of Start', async ({
  page,
}) => {
  const phone = page.frameLocator('iframe');

  await phone.getByRole('button', { name: 'Start' }).click();

  await expect(phone.getByRole('button', { name: 'Saved' })).toBeVisible({
    timeout: 150_000,
  });
});

test('sound from the real microphone path reaches the decoder', async ({
  page,
}) => {
  const phone = page.frameLocator('iframe');

  await page.getByRole('button', { name: 'Microphone' }).click();
  await expect(phone.getByText(/^(169\d|170\d) Hz peak$/)).toBeVisible();

  await phone.getByRole('radio', { name: 'Manual' }).click();
  await phone.getByRole('button', { name: 'Start' }).click();
  await expect(phone.getByText(/^line ([5-9]|\d\d) /)).toBeVisible();
});

test('a WAV file plays into the app', async ({ page }) => {
  await page.getByLabel('WAV file').setInputFiles(TONE_PATH);

  await expect(
    page.frameLocator('iframe').getByText('1700 Hz peak'),
  ).toBeVisible();
});
