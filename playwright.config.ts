import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = process.env.PREVIEW_PORT ?? '4173';
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 45_000 },
  // Each page decodes audio and renders WebGL in software.
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PORT}`,
    port: Number(PORT),
    timeout: 300_000,
  },
});
