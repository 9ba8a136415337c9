import type { PipelineCommand, PipelineEvent } from './Pipeline';
import type { Clock } from './Timer';

export type Unsubscribe = () => void;

export type AudioErrorReason =
  /** A call or another app took the audio session. */
  | 'interrupted'
  /** The microphone could not be opened, or failed while open. */
  | 'unavailable'
  /** Samples arrive at a rate other than the requested one. */
  | 'rateChanged';

export interface AudioSource {
  /** Rejects if the microphone cannot be opened. */
  start(sampleRateHz: number): Promise<void>;
  stop(): Promise<void>;
  /** Each buffer is mono and newly allocated. */
  onBuffer(listener: (samples: Float32Array) => void): Unsubscribe;
  onError(listener: (reason: AudioErrorReason) => void): Unsubscribe;
}

/** Runs one pipeline off the JavaScript thread. Results resolve in call order. */
export interface PipelineRunner {
  runCommand(command: PipelineCommand): Promise<PipelineEvent[]>;
}

export interface MicrophonePermission {
  isGranted(): Promise<boolean>;
  /** Shows the system prompt, if the system still allows one. */
  requestAccess(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface FileEntry {
  name: string;
  sizeBytes: number;
  modifiedAt: Date;
}

/** The flat directory that holds chart files. */
export interface FileStore {
  /** Creates the file if needed. `offset` must not exceed the file's size. */
  writeBytes(name: string, bytes: Uint8Array, offset: number): Promise<void>;
  /** The range must lie inside the file. */
  readBytes(name: string, offset: number, length: number): Promise<Uint8Array>;
  /** Resolves to 0 for a missing file. */
  getFileSize(name: string): Promise<number>;
  /** Resolves for a missing file too. */
  deleteFile(name: string): Promise<void>;
  listFiles(): Promise<FileEntry[]>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI that `Image` can load. */
  getUri(name: string): string;
}

export type SqlValue = string | number | null;

export interface Database {
  execute(sql: string, params?: SqlValue[]): Promise<Record<string, unknown>[]>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface ShareSheet {
  /** Shares a `FileStore` PNG as `sharedName`. Resolves on cancel too. */
  sharePng(fileName: string, sharedName: string): Promise<void>;
}

export interface WakeLock {
  setEnabled(isEnabled: boolean): void;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  onChange(listener: () => void): Unsubscribe;
}

export type SchedulerPermission = 'notifications' | 'exactAlarms';

/** Travels with a notification and comes back when it is tapped. */
export interface NotificationPayload {
  timerId: string;
  /** Unique to each scheduling, so that a repeated report of a tap is detectable. */
  token: string;
}

export interface TimerNotification {
  id: string;
  title: string;
  body: string;
  /** Must be in the future. */
  fireAt: Date;
  repeat: 'none' | 'daily' | 'weekly';
  payload: NotificationPayload;
}

export interface NotificationScheduler {
  readonly maxPendingCount: number;
  /** The clock on which a repeating notification keeps its time of day. */
  readonly repeatClock: Clock;
  /** Resolves to null when notifications can be delivered on time. */
  findMissingPermission(): Promise<SchedulerPermission | null>;
  /** Shows the system prompt, if the system still allows one. */
  requestNotificationAccess(): Promise<void>;
  openSystemSettings(permission: SchedulerPermission): Promise<void>;
  /** Replaces a pending notification that has the same id. */
  scheduleNotification(notification: TimerNotification): Promise<void>;
  /** Leaves displayed notifications in place. */
  cancelPendingExcept(retainedIds: string[]): Promise<void>;
  dismissDisplayed(timerId: string): Promise<void>;
  /** Takes one listener. iOS reports deliveries in the foreground only. */
  onDelivery(listener: () => Promise<void>): void;
  /** Takes one listener. A tap can be reported again, even in a later launch. */
  onTap(listener: (payload: NotificationPayload) => Promise<void>): void;
}

/** Everything that the app needs from the phone; the entry point provides it. */
export interface Device {
  appLifecycle: AppLifecycle;
  audioSource: AudioSource;
  database: Database;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  microphonePermission: MicrophonePermission;
  notificationScheduler: NotificationScheduler;
  pipelineRunner: PipelineRunner;
  shareSheet: ShareSheet;
  wakeLock: WakeLock;
}
