import type {
  AppLifecycle,
  KeyValueStore,
  MicrophonePermission,
  ShareSheet,
  WakeLock,
} from '@appTypes/Device';
import { Emitter } from '@utils/Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private isActive = true;
  private readonly changes = new Emitter<void>();

  isInForeground() {
    return this.isActive;
  }

  onChange(listener: () => void) {
    return this.changes.subscribe(listener);
  }

  setInForeground(isActive: boolean) {
    this.isActive = isActive;
    this.changes.emit();
  }
}

export class FakeMicrophonePermission implements MicrophonePermission {
  hasAccess = true;
  requestCount = 0;
  settingsOpenCount = 0;

  async isGranted() {
    return this.hasAccess;
  }

  async requestAccess() {
    this.requestCount++;
  }

  async openSystemSettings() {
    this.settingsOpenCount++;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: { fileName: string; sharedName: string }[] = [];

  async sharePng(fileName: string, sharedName: string) {
    this.sharedFiles.push({ fileName, sharedName });
  }
}

export class FakeWakeLock implements WakeLock {
  isEnabled = false;

  setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
  }
}

export class MemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }
}
