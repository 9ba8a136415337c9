import { act, render, screen } from '@testing-library/react-native';

import App from '@app/index';

import type { FakeDevice } from './device/FakeDevice';
import { launchServices, type LaunchedApp } from './Launch';

/** Renders the whole app on stand-ins, starting at Receive. */
export async function renderApp(
  overrides?: Partial<FakeDevice>,
): Promise<LaunchedApp> {
  const app = await launchServices(overrides);
  render(<App services={app} />);
  await screen.findByRole('heading', { name: 'Offing' });
  // Lets the microphone open.
  await act(async () => {});
  return app;
}
