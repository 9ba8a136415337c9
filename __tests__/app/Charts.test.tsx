import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { receiveChart } from '../../test/Charts';
import { pressButton, renderApp, replaceText } from '../../test/RenderApp';
import { drawLineChart, drawPicture } from '../../test/signal/Pictures';
import { flushBackgroundWork } from '../../test/Waiting';

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressButton('History');
});

function storeChart(details = {}, picture?) {
  return act(async () => {
    const chart = await receiveChart(app, picture, {
      title: 'Surface',
      ...details,
    });
    await flushBackgroundWork();
    return chart;
  });
}

async function openViewer(picture?) {
  const chart = await storeChart({}, picture);
  await pressButton(/^Surface/);
  await screen.findByRole('button', { name: 'Share' });
  return chart;
}

describe('History', () => {
  test('groups charts by day, newest first', async () => {
    await storeChart();
    await storeChart({ createdAt: subDays(new Date(), 1).toISOString() });

    const headings = screen
      .getAllByRole('heading')
      .map(heading => heading.children[0]);

    expect(headings).toEqual(['History', 'Today', 'Yesterday']);
  });

  test('marks a chart that ended early and needs aligning', async () => {
    await storeChart({ endReason: 'signalLost', needsAlignment: true });

    expect(
      screen.getByText('Auto · 24 lines · Signal lost · Needs aligning'),
    ).toBeVisible();
  });

  test('a screen reader can delete a chart', async () => {
    await storeChart();

    fireEvent(
      screen.getByRole('button', { name: /^Surface/ }),
      'accessibilityAction',
    );
    await pressButton('Delete');

    expect(await screen.findByText(/^No charts yet/)).toBeVisible();
  });
});

describe('Viewer', () => {
  test('a new title shows in History', async () => {
    await openViewer();

    await pressButton('Rename');
    await replaceText('Title', ' 48 h wind ');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: '48 h wind' })).toBeVisible();
  });

  test('a frequency note over 40 characters is refused', async () => {
    await openViewer();

    await pressButton(/^Frequency note/);
    await replaceText('Station or frequency', 'x'.repeat(41));
    await pressButton('Save');

    expect(screen.getByText('Use 40 characters or fewer.')).toBeVisible();
  });

  test('a failed share is reported', async () => {
    await openViewer();
    jest
      .spyOn(app.device.shareSheet, 'sharePng')
      .mockRejectedValue(new Error('No activity'));

    await pressButton('Share');

    expect(await screen.findByText(/^Couldn’t share/)).toBeOnTheScreen();
  });

  test('deleting returns to History', async () => {
    await openViewer();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText(/^No charts yet/)).toBeVisible();
  });

  test('Invert is stored with the chart', async () => {
    await openViewer();

    await userEvent.press(screen.getByRole('switch', { name: 'Invert' }));

    expect(app.history.state.records).toMatchObject([{ inverted: true }]);
  });
});

describe('Adjust', () => {
  test('Straighten finds the slant, and Apply stores it', async () => {
    const straight = drawLineChart(300);
    const chart = await openViewer(
      drawPicture(300, (column, lineIndex) =>
        straight[lineIndex].at(column - Math.round(lineIndex / 5)),
      ),
    );
    await pressButton('Adjust');

    await pressButton('Straighten');
    await screen.findByText(/^Straightened/);
    await pressButton('Apply');

    expect(chart.state.slantPerKLines).toBeCloseTo(200, -1);
  });

  test('Straighten says so when it cannot tell', async () => {
    await openViewer(drawPicture(100, () => 255));
    await pressButton('Adjust');

    await pressButton('Straighten');

    expect(await screen.findByText(/^No clear edge/)).toBeOnTheScreen();
  });
});
