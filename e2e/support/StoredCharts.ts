import { expect } from '@playwright/test';

import type { Phone } from './Phone';

export const STRIPE_COLUMN = 900;

interface ChartOptions {
  title?: string;
  lineCount?: number;
  slantPerKLines?: number;
}

/** Saves a chart of light grays, darker to the left, with one black stripe. */
export async function storeChart(
  { page }: Phone,
  { title = 'Stripe', lineCount = 1000, slantPerKLines = 0 }: ChartOptions = {},
) {
  await page.evaluate(
    async options => {
      const { services, signals } = window.preview;
      const chart = services.library.beginChart({ title: options.title });
      const picture = signals.drawPicture(
        options.lineCount,
        (column, lineIndex) => {
          const stripe =
            options.stripeColumn + (lineIndex * options.slantPerKLines) / 1000;
          return Math.abs(column - stripe) <= 10 ? 0 : 130 + column / 15;
        },
      );
      picture.forEach(line => services.library.appendLine(chart, line));
      await services.library.finishChart(
        chart,
        { endReason: 'stopTone', lineCount: options.lineCount },
        true,
      );
    },
    { title, lineCount, slantPerKLines, stripeColumn: STRIPE_COLUMN },
  );
}

export async function openViewer(phone: Phone, title = 'Stripe') {
  await phone.tapButton('History');
  await phone.getText(title).tap();
  await expect(phone.chart).toBeVisible();
}
