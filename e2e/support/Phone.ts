import { expect, test as base, type Page } from '@playwright/test';

import type { RadioSettings } from '../../dev/preview/phone/Radio';

/** The app in the preview, as a user sees it. */
export class Phone {
  constructor(readonly page: Page) {}

  get status() {
    return this.page.getByRole('status');
  }

  get chart() {
    return this.page.getByRole('img', { name: 'Weather chart' });
  }

  async launchApp(query = '') {
    await this.page.goto(`/phone.html${query}`);
    await expect(this.getHeading('Offing')).toBeVisible();
  }

  getHeading(name: string) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getSwitch(name: string) {
    return this.page.getByRole('switch', { name });
  }

  /** The last match is the topmost one when a dialog is open. */
  async tapButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).last().tap();
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).tap();
  }

  async updateRadio(settings: Partial<RadioSettings>) {
    await this.page.evaluate(
      changes => window.preview.radio.updateSettings(changes),
      settings,
    );
  }

  async playTone(frequencyHz: number) {
    await this.page.evaluate(toneHz => {
      const { radio, signals } = window.preview;
      const tone = signals.createSteadyTone(toneHz, 3600);
      return radio.selectInput(signals.createSegmentProgram([tone]));
    }, frequencyHz);
  }

  /** Plays a whole broadcast of a line chart from each Start. */
  async playBroadcast(lineCount: number) {
    await this.page.evaluate(count => {
      const { radio, signals } = window.preview;
      const broadcast = signals.createBroadcast(signals.drawLineChart(count));
      return radio.selectInput(signals.createSegmentProgram(broadcast));
    }, lineCount);
  }

  getSavedRecords() {
    return this.page.evaluate(
      () => window.preview.services.history.state.records,
    );
  }

  getFileNames() {
    return this.page.evaluate(() => [
      ...window.preview.device.fileStore.files.keys(),
    ]);
  }
}

/** Every test also fails on a console error or warning. */
export const test = base.extend<{ phone: Phone }>({
  phone: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      // Software WebGL reports its own slowness when a screenshot is taken.
      const isDriverNotice = message.text().includes('GL Driver Message');
      if (['error', 'warning'].includes(message.type()) && !isDriverNotice) {
        problems.push(message.text());
      }
    });
    await provide(new Phone(page));
    expect(problems).toEqual([]);
  },
});
