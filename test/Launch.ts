import initSqlJs from 'sql.js';

import { createServices, type Services } from '@services/Services';

import { createFakeDevice, type FakeDevice } from './device/FakeDevice';

export type LaunchedApp = Services & { device: FakeDevice };

/** Starts the real services on stand-ins, as `index.ts` does on a phone. */
export async function launchServices(
  overrides: Partial<FakeDevice> = {},
): Promise<LaunchedApp> {
  const { Database } = await initSqlJs();
  const connection = overrides.database?.connection ?? new Database();
  const device = { ...createFakeDevice(connection), ...overrides };
  const services = createServices(device);
  await services.whenReady;
  await services.whenRecovered;
  await services.whenTimersReconciled;
  return { ...services, device };
}

/** Starts new services that share only persistent storage with `device`. */
export function relaunchServices(device: FakeDevice): Promise<LaunchedApp> {
  const { database, fileStore, keyValueStore } = device;
  return launchServices({ database, fileStore, keyValueStore });
}
