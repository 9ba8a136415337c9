import { act, screen, userEvent } from '@testing-library/react-native';

import type { Timer } from '@appTypes/Timer';

import type { LaunchedApp } from '../Launch';
import { renderApp } from '../RenderApp';

export function pressButton(name: string | RegExp): Promise<void> {
  return userEvent.press(screen.getByRole('button', { name }));
}

/** Opens the Timers screen on Friday 8 January 2027 at 10:15 UTC, with fake timers. */
export async function renderTimers(timers: Timer[] = []): Promise<LaunchedApp> {
  jest.useFakeTimers({ now: new Date('2027-01-08T10:15Z') });
  const app = await renderApp();
  for (const timer of timers) {
    await act(() => app.timers.saveTimer(timer));
  }
  await pressButton('Timers');
  return app;
}
