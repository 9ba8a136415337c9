import {
  act,
  render,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';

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

/** While a dialog is open, only its buttons can be pressed. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const dialog = screen.UNSAFE_queryByType(Modal);
  const scope = dialog ? within(dialog) : screen;
  await userEvent.press(await scope.findByRole('button', { name }));
}

export async function replaceText(label: string, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
}
