import type { TimeContext } from '@/domain/local-time';
import { settingsSchema, type Settings } from '@/domain/settings';
import { createWidgetContent, type WidgetContent } from '@/domain/widget-content';

import { createAlarmEngine } from './alarm-engine';
import { createAlarmService, type AlarmService } from './alarm-service';
import { attemptAction } from './attempt';
import { createMediaCleanup, type MediaCleanup } from './media-cleanup';
import { createMediaService, type MediaService } from './media-service';
import type { BatteryPort, HapticEffect, NotificationEvent, PermissionsPort, Ports } from './ports';
import { createSnapshotStore, type SnapshotStore } from './snapshot-store';
import { readTimeContext } from './time-context';
import { createTrackPreview, type TrackPreview } from './track-preview';
import { createWakeUpService, type WakeUpService } from './wake-up-service';

/** Everything the screens and the entry points can do. */
export interface Services extends Pick<SnapshotStore, 'getSnapshot' | 'subscribe'> {
  alarms: AlarmService;
  wakeUp: WakeUpService;
  media: MediaService & MediaCleanup;
  trackPreview: TrackPreview;
  permissions: PermissionsPort;
  battery: BatteryPort;
  /** Rejects, and changes nothing, if the settings cannot be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Brings everything up to date with the clock, and retries a failed load. Never rejects. */
  reconcile(): Promise<void>;
  /** Resolves to undefined if storage is unreadable. */
  getWidgetContent(): Promise<WidgetContent | undefined>;
  getTime(): TimeContext;
  getAppVersion(): string;
  isTorchAvailable(): boolean;
  playHaptic(effect: HapticEffect): void;
  logError(operation: string, error: unknown): void;
}

/** Creates the services of one process, subscribes them to the ports and starts a reconcile. */
export function createServices(ports: Ports): Services {
  const { system } = ports;
  const snapshots = createSnapshotStore(system.is24HourFormat());
  const engine = createAlarmEngine(ports, snapshots);
  const cleanup = createMediaCleanup(ports, engine, snapshots);
  const wakeUp = createWakeUpService(engine);
  const getTime = (): TimeContext => readTimeContext(ports.clock);

  function handleNotificationEvent(event: NotificationEvent): Promise<void> {
    if (event.type === 'delivered') return engine.reconcile();
    return attemptAction(system, `handle actionId=${event.actionId}`, () =>
      wakeUp[event.actionId](event.occurrenceId),
    );
  }

  ports.ticker.addTickListener(engine.handleTick);
  ports.scheduler.addSystemEventListener(engine.reconcile);
  ports.notifications.addEventListener(handleNotificationEvent);
  ports.volumeKeys.addPressListener(wakeUp.handleVolumeKey);
  void engine.reconcile();

  return {
    getSnapshot: snapshots.getSnapshot,
    subscribe: snapshots.subscribe,
    alarms: createAlarmService(ports, engine, snapshots, cleanup),
    wakeUp,
    media: { ...createMediaService(ports, engine), ...cleanup },
    trackPreview: createTrackPreview(ports, engine, snapshots),
    permissions: ports.permissions,
    battery: ports.battery,
    updateSettings: async (changes) => {
      await engine.applyEdit('settings', (state) => ({
        ...state,
        settings: settingsSchema.parse({ ...state.settings, ...changes }),
      }));
    },
    reconcile: engine.reconcile,
    getWidgetContent: async () => {
      await engine.reconcile();
      const { status, state } = snapshots.getSnapshot();
      return status === 'ready' ? createWidgetContent(state, getTime()) : undefined;
    },
    getTime,
    getAppVersion: system.getAppVersion,
    isTorchAvailable: ports.torch.isAvailable,
    playHaptic: (effect) => {
      void attemptAction(system, 'play haptic', () => ports.haptics.play(effect));
    },
    logError: system.logError,
  };
}
