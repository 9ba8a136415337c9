import { z } from 'zod';

import type { KeyValueStore } from '@appTypes/Device';
import { DEFAULT_RENDER_OPTIONS } from '@picture/Render';
import { MAX_GRAY_LEVEL } from '@utils/FaxFormat';

import { Store } from './Store';

export const SAMPLE_RATES_HZ = [8000, 11025, 22050, 44100, 48000] as const;

/** Each `catch` value is the default for a missing or damaged stored value. */
const settingsSchema = z.object({
  sampleRate: z.literal(SAMPLE_RATES_HZ).catch(11025),
  autoSave: z.boolean().catch(true),
  defaultThreshold: z
    .int()
    .min(0)
    .max(MAX_GRAY_LEVEL)
    .catch(DEFAULT_RENDER_OPTIONS.bwThreshold),
  toneSensitivity: z.enum(['low', 'normal', 'high']).catch('normal'),
  keepAwake: z.boolean().catch(true),
  mode: z.enum(['manual', 'auto']).catch('auto'),
  listedFrequencyKhz: z.number().positive().nullable().catch(null),
  /** The last trusted line-rate error, for charts that have no phasing. */
  clockErrorPpm: z.number().min(-500).max(500).catch(0),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});

/** Each setting has its own key, so that a damaged value affects no other. */
function getStorageKey(name: string): string {
  return `settings.${name}`;
}

export class SettingsService extends Store<Settings> {
  constructor(private readonly keyValueStore: KeyValueStore) {
    super(DEFAULT_SETTINGS);
  }

  async loadSettings(): Promise<void> {
    const entries = await Promise.all(
      Object.keys(DEFAULT_SETTINGS).map(async name => [
        name,
        await this.readValue(name),
      ]),
    );
    this.setState(settingsSchema.parse(Object.fromEntries(entries)));
  }

  /** Takes effect at once; rejects if the change could not be stored. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    this.setState(changes);
    for (const [name, value] of Object.entries(changes)) {
      await this.keyValueStore.setItem(
        getStorageKey(name),
        JSON.stringify(value),
      );
    }
  }

  private async readValue(name: string): Promise<unknown> {
    try {
      const json = await this.keyValueStore.getItem(getStorageKey(name));
      return json === null ? undefined : JSON.parse(json);
    } catch {
      return undefined;
    }
  }
}
