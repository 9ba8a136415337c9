import { expect } from '@playwright/test';

import { test, type Phone } from './support/Phone';

test.use({ timezoneId: 'America/New_York' });

test.beforeEach(({ page }) =>
  page.clock.setSystemTime('2027-01-08T09:00:00-05:00'),
);

async function addTimer(phone: Phone, time: string) {
  await phone.tapButton('Timers');
  await phone.tapButton('Add timer');
  await phone.page.getByLabel('Label').fill('Surface analysis');
  await phone.page.getByLabel('Broadcast time').fill(time);
  await phone.tapButton('Save');
  await expect(phone.getHeading('Timers')).toBeVisible();
}

test.describe('beside the notification panel', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('acceptance 10: a timer’s notification opens Receive in Auto/Listening', async ({
    phone: { page },
  }) => {
    await page.goto('/');
    const app = page.frameLocator('iframe');
    await app.getByRole('radio', { name: 'Manual' }).tap();
    // The sample broadcast would move on from Listening within a second.
    await app.locator('body').evaluate(() => {
      const { radio, signals } = window.preview;
      return radio.selectInput(
        signals.createSegmentProgram([signals.createSteadyTone(1900, 3600)]),
      );
    });
    await app.getByRole('button', { name: 'Timers' }).tap();
    await app.getByRole('button', { name: 'Add timer' }).tap();
    await page.clock.setSystemTime('2027-01-08T09:10:00-05:00');
    await app.getByLabel('Broadcast time').fill('0912');
    await app.getByRole('radio', { name: 'open in Auto mode' }).tap();
    for (let leadMinutes = 5; leadMinutes > 0; leadMinutes--) {
      await app.getByRole('button', { name: 'Lead time −1 min' }).tap();
    }
    await app.getByRole('button', { name: 'Save' }).tap();
    await expect(app.getByRole('button', { name: /in 2 min/ })).toBeVisible();
    const notification = page.getByRole('button', {
      name: /Broadcast at 09:12/,
    });
    await expect(notification).toBeHidden();

    await page.clock.setSystemTime('2027-01-08T09:12:00-05:00');
    await notification.tap();

    await expect(app.getByRole('status')).toContainText('Listening');
    await expect(app.getByRole('radio', { name: 'Auto' })).toBeChecked();
  });

  test('a timer is scheduled once notifications are allowed', async ({
    phone: { page },
  }) => {
    await page.goto('/');
    const app = page.frameLocator('iframe');
    await page.getByLabel('Notifications allowed').uncheck();
    await app.getByRole('button', { name: 'Timers' }).tap();
    await app.getByRole('button', { name: 'Add timer' }).tap();
    await app.getByLabel('Broadcast time').fill('1800');
    await app.getByRole('button', { name: 'Save' }).tap();
    await expect(app.getByText('Notifications off')).toBeVisible();

    await page.getByLabel('Notifications allowed').check();

    await expect(app.getByText('Notifications off')).toBeHidden();
    await expect(page.getByText('Fri 17:55 · Weather fax')).toBeVisible();
  });
});

test('a timer survives a relaunch', async ({ phone }) => {
  await phone.launchApp();
  await addTimer(phone, '7:05');

  await phone.launchApp();
  await phone.tapButton('Timers');

  await expect(phone.getSwitch('Surface analysis at 07:05')).toBeChecked();
});

test('a timer’s chart takes its label as the title', async ({ phone }) => {
  await phone.launchApp();
  await phone.playBroadcast(40);
  await addTimer(phone, '0930');

  await phone.page.evaluate(async () => {
    const scheduler = window.preview.device.notificationScheduler;
    await scheduler.tapNotification(await scheduler.fireNotification());
  });

  await expect
    .poll(() => phone.getSavedRecords(), { timeout: 120_000 })
    .toMatchObject([
      { title: 'Surface analysis', timerId: expect.any(String) },
    ]);
});
