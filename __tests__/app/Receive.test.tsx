import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/RenderApp';

test('says how to begin before the first chart', async () => {
  await renderApp();

  expect(screen.getByText(/USB, 1.9 kHz below the listed/)).toBeVisible();
});
