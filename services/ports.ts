/**
 * Everything the services need from the device. Each port has one adapter in `adapters/` and one
 * fake in `test/fakes/`. Ports make no decisions, and report failure by throwing or rejecting.
 */
import type { BatteryStatus } from '@/domain/battery-guard';
import type {
  NotificationActionId,
  NotificationText,
  RingNotification,
} from '@/domain/notifications';
import type { PermissionStatus, SystemSettingsPage } from '@/domain/permissions';
import type { RingTrigger, TriggerPlan } from '@/domain/trigger-plan';
import type { WidgetContent } from '@/domain/widget-content';

/** The caller awaits the listener, so that a headless task lasts until the work is done. */
export type AsyncListener<Event = void> = (event: Event) => Promise<void>;

export interface ClockPort {
  getNowMs(): number;
  /** Returns a time that clock changes do not affect, for timeouts. */
  getMonotonicMs(): number;
  /** Returns the minutes by which local time is ahead of UTC at `timestampMs`. */
  getUtcOffsetMinutes(timestampMs: number): number;
}

/** The foreground service, which holds the wake lock and emits a tick every `TICK_INTERVAL_MS`. */
export interface TickerPort {
  /** Resolves once the service runs in the foreground. Idempotent. */
  start(): Promise<void>;
  /** Stops the service, also if a wake-up entry started it. Idempotent. */
  stop(): void;
  /** Keeps the service alive. It stops by itself after 60 s without this call. */
  acknowledgeTick(): void;
  addTickListener(listener: AsyncListener): void;
}

export interface StoragePort {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface SchedulerPort {
  schedule(trigger: RingTrigger): Promise<void>;
  cancel(triggerId: string): Promise<void>;
  /**
   * Replaces the wake-up schedule, schedules the triggers of `plan`, then cancels all others.
   * A sounding fallback tone stops unless `plan` still has a due fallback entry for it.
   * Rejects if any part failed, after attempting every part.
   */
  rescheduleAll(plan: TriggerPlan): Promise<void>;
  /** Returns the occurrences whose fallback tone the user stopped, until a plan omits them. */
  getStoppedOccurrenceIds(): Promise<string[]>;
  /** Reports a due start entry, a boot, an app update, a clock or zone change, a fallback stop. */
  addSystemEventListener(listener: AsyncListener): void;
}

export type NotificationEvent =
  | { type: 'delivered' }
  /** A press on the body of a ring notification has the action `open`. */
  | { type: 'pressed'; actionId: NotificationActionId; occurrenceId: string };

export interface NotificationsPort {
  /** Displays `notification` and removes every other ring notification, delivered triggers too. */
  setRingNotification(notification: RingNotification | null): Promise<void>;
  /** Displays a missed-alarm notification. The same `id` replaces the earlier one. */
  showMissedNotification(id: string, text: NotificationText): Promise<void>;
  addEventListener(listener: AsyncListener<NotificationEvent>): void;
}

/** A looping player of one track on the alarm stream. It is paused until `play` is called. */
export interface AudioPlayer {
  /** Sets the gain to `volume` / 100. */
  setVolume(volume: number): void;
  play(): void;
  isPlaying(): boolean;
  getPositionSec(): number;
  /** Stops playback and frees the player. No listener is called afterwards. */
  release(): void;
}

/** Neither function is called before `createPlayer` has returned. */
export interface AudioPlayerListener {
  /** Called at most once. `durationSec` is 0 if the file does not state it. */
  onLoaded(durationSec: number): void;
  /** Called when loading or playback fails. */
  onError(error: Error): void;
}

export interface AudioPort {
  /** Starts loading `uri`, which is a file URI or a `BuiltInTrackId`. */
  createPlayer(uri: string, listener: AudioPlayerListener): AudioPlayer;
}

/** Audio focus and the system's alarm volume. */
export interface AlarmStreamPort {
  /**
   * True takes audio focus and raises the alarm stream to its maximum, on every call. False
   * abandons the focus and restores the previous volume, also one that a dead process left raised.
   */
  setAcquired(isAcquired: boolean): Promise<void>;
}

export interface VibrationPort {
  setVibrating(isVibrating: boolean): Promise<void>;
}

export interface TorchPort {
  isAvailable(): boolean;
  setOn(isOn: boolean): Promise<void>;
}

/** A call that needs an activity rejects without one; the services repeat it on the next tick. */
export interface ScreenPort {
  /** Overrides the backlight with `brightness` (0-100); null restores the system's value. */
  setBrightness(brightness: number | null): Promise<void>;
  setShownOverLockScreen(isShown: boolean): Promise<void>;
  setKeptAwake(isKeptAwake: boolean): Promise<void>;
  setPortraitLocked(isLocked: boolean): Promise<void>;
}

export interface VolumeKeysPort {
  /** While captured, the keys reach the listener and do not change the volume. */
  setCaptured(isCaptured: boolean): Promise<void>;
  addPressListener(listener: AsyncListener): void;
}

export interface BatteryPort {
  getStatus(): Promise<BatteryStatus>;
}

export interface PermissionsPort {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system's prompt or page for `name`, and resolves when the user has left it. */
  request(name: 'notifications' | 'exactAlarms' | 'camera'): Promise<void>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
}

export interface PickedFile {
  uri: string;
  /** The name shown to the user. It is never used as a path. */
  name: string;
  sizeBytes: number | null;
}

/** The pickers, and the app's own directory of imported tracks and images. */
export interface MediaFilesPort {
  /** Resolves to an empty list if the user cancels. */
  pickAudioFiles(): Promise<PickedFile[]>;
  /** Resolves to null if the user cancels. */
  pickImageFile(): Promise<PickedFile | null>;
  /** Copies `file` to `storedName`. A rejected copy leaves no partial file. */
  copyFile(file: PickedFile, storedName: string): Promise<{ uri: string; sizeBytes: number }>;
  /** Deletes the picker's temporary copy of `file`, if it made one. Never the user's original. */
  releasePickedFile(file: PickedFile): Promise<void>;
  getFreeSpaceBytes(): number;
  /** Resolves to false if the file is absent or cannot be decoded. */
  isImageReadable(uri: string): Promise<boolean>;
  /** Returns the URI of every stored file, spelled as `copyFile` returned it. */
  listFileUris(): Promise<string[]>;
  deleteFile(uri: string): Promise<void>;
}

export interface WidgetPort {
  update(content: WidgetContent): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface HapticsPort {
  play(effect: HapticEffect): Promise<void>;
}

export interface SystemPort {
  createUuid(): string;
  getAppVersion(): string;
  is24HourFormat(): boolean;
  /** Records a failure that the app survives. `operation` names what failed. */
  logError(operation: string, error: unknown): void;
}

export interface Ports {
  alarmStream: AlarmStreamPort;
  audio: AudioPort;
  battery: BatteryPort;
  clock: ClockPort;
  haptics: HapticsPort;
  mediaFiles: MediaFilesPort;
  notifications: NotificationsPort;
  permissions: PermissionsPort;
  scheduler: SchedulerPort;
  screen: ScreenPort;
  storage: StoragePort;
  system: SystemPort;
  ticker: TickerPort;
  torch: TorchPort;
  vibration: VibrationPort;
  volumeKeys: VolumeKeysPort;
  widget: WidgetPort;
}
