import { act } from '@testing-library/react-native';

import type { Timer } from '@appTypes/Timer';

import type { LaunchedApp } from '../Launch';
import { pressButton, renderApp } from '../RenderApp';

/** Opens the Timers screen on Friday 8 January 2027 at 10:15 UTC. */
export async function renderTimers(timers: Timer[] = []): Promise<LaunchedApp> {
  jest.setSystemTime(new Date('2027-01-08T10:15Z'));
  const app = await renderApp();
  for (const timer of timers) {
    await act(() => app.timers.saveTimer(timer));
  }
  await pressButton('Timers');
  return app;
}
