/** The real services on the fakes, under a phone's constraints. See docs/testing.md. */
import { setImmediate as waitUntilIdle } from 'node:timers/promises';

import { findAlarm, findRingSession, type StoredState } from '@/domain/alarm-state';
import { SECOND_MS } from '@/domain/durations';
import { convertLocalTimeToTimestamp } from '@/domain/local-time';
import { findActiveRing, listRings } from '@/domain/ring-selection';
import type { CollectionName, Settings } from '@/domain/settings';
import { getDefaultTrack } from '@/domain/track';
import type { Services } from '@/services/create-services';
import { getStorageKey } from '@/services/state-store';

import { applyAlarmOverrides, type AlarmOverrides } from './alarm-overrides';
import { importSelectedTrack, saveNewAlarm } from './app-setup';
import { createFakeClock } from './fakes/clock';
import { createAudioFile, type FakeFile } from './fakes/media-files';
import { createFakeOperatingSystem } from './fakes/operating-system';
import { createFakePorts } from './fakes/ports';

export type SimulatedPhone = Awaited<ReturnType<typeof createSimulatedPhone>>;

/** Times are ISO strings, local to the phone's zone unless they carry an offset. */
export async function createSimulatedPhone({
  initialTime,
  timeZone = 'Europe/Berlin',
  storedValues = {},
}: {
  initialTime: string;
  timeZone?: string;
  /** What storage holds before the first start, by key. */
  storedValues?: Record<string, string>;
}) {
  const clock = createFakeClock(0, timeZone);
  const fakes = createFakePorts(clock);
  const operatingSystem = createFakeOperatingSystem(fakes);

  function parseTime(time: string): number {
    if (/(Z|[+-]\d\d:\d\d)$/.test(time)) return Date.parse(time);
    const wallClock = new Date(`${time}Z`);
    const timeOfDay = { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
    const elapsedInMinuteMs =
      wallClock.getUTCSeconds() * SECOND_MS + wallClock.getUTCMilliseconds();
    return convertLocalTimeToTimestamp(time.slice(0, 10), timeOfDay, clock) + elapsedInMinuteMs;
  }

  /** Starts the process if it is dead, runs `action` and waits for everything that follows. */
  async function runInApp<Result>(action: (services: Services) => Result | Promise<Result>) {
    const services = operatingSystem.startProcess();
    await waitUntilIdle();
    try {
      return await action(services);
    } finally {
      await waitUntilIdle();
    }
  }

  async function runInSystem(action: () => unknown): Promise<void> {
    action();
    await waitUntilIdle();
  }

  /** Returns the running process's state, or what storage holds if there is none. */
  function getCollection<Name extends CollectionName>(name: Name): StoredState[Name] {
    const snapshot = operatingSystem.getServices()?.getSnapshot();
    if (snapshot?.status === 'ready') return snapshot.state[name];
    return JSON.parse(fakes.storage.values.get(getStorageKey(name)) ?? '{"data":[]}').data;
  }

  function getState(): StoredState {
    return {
      alarms: getCollection('alarms'),
      tracks: getCollection('tracks'),
      ringSessions: getCollection('ringSessions'),
      settings: getCollection('settings'),
    };
  }

  function runOnActiveRing(actionName: 'dismiss' | 'snooze' | 'stopPreActions'): Promise<void> {
    return runInApp(async (services) => {
      const ring = findActiveRing(listRings(getState()), clock.nowMs);
      if (ring) await services.wakeUp[actionName](ring.session.occurrenceId);
    });
  }

  async function advanceClockBy(durationMs: number): Promise<void> {
    if (durationMs < 0) throw new Error(`durationMs=${durationMs} is negative; use setSystemTime`);
    let remainingMs = durationMs;
    do {
      const stepMs = Math.min(remainingMs, operatingSystem.getNextEventDelayMs());
      clock.nowMs += stepMs;
      clock.monotonicMs += stepMs;
      remainingMs -= stepMs;
      await runInSystem(operatingSystem.fireDueEvents);
    } while (remainingMs > 0);
  }

  async function changeClock(change: () => void): Promise<void> {
    change();
    operatingSystem.fireDueEvents();
    await runInSystem(operatingSystem.sendSystemEvent);
  }

  function getOutputs() {
    const player = [...fakes.audio.players].find((candidate) => candidate.isPlaying());
    const fallback = fakes.scheduler.findSoundingFallback();
    return {
      trackTitle: player?.title ?? (fallback ? getDefaultTrack('mainSound').title : null),
      volume: player?.volume ?? fallback?.volume ?? 0,
      isVibrating: fakes.vibration.isVibrating || (fallback?.vibrate ?? false),
      brightness: fakes.screen.brightness,
      isTorchOn: fakes.torch.isOn,
    };
  }

  const getTrack = (trackId: string) => getState().tracks.find((track) => track.id === trackId);

  clock.nowMs = parseTime(initialTime);
  fakes.storage.values = new Map(Object.entries(storedValues));
  await runInSystem(operatingSystem.startProcess);

  return {
    fakes,
    operatingSystem,
    parseTime,
    runInApp,

    addAlarm: (overrides: AlarmOverrides = {}) =>
      runInApp((services) => saveNewAlarm(services, overrides)),
    /** `{ enabled }` alone uses the list's switch; anything else is saved from the editor. */
    updateAlarm: (alarmId: string, { enabled, ...overrides }: AlarmOverrides) =>
      runInApp(async ({ alarms }) => {
        const alarm = findAlarm(getState(), alarmId);
        if (!alarm) throw new Error(`No alarm has alarmId=${alarmId}`);
        const isToggleOnly = enabled !== undefined && Object.keys(overrides).length === 0;
        if (!isToggleOnly) await alarms.save(applyAlarmOverrides(alarm, overrides));
        if (enabled !== undefined) await alarms.setEnabled(alarmId, enabled);
      }),
    /** Resolves to the pending deletion, whose `undo` is the toast's Undo. */
    deleteAlarm: (alarmId: string) => runInApp(({ alarms }) => alarms.delete(alarmId)),
    updateSettings: (changes: Partial<Settings>) =>
      runInApp((services) => services.updateSettings(changes)),
    /** Imports a file, as an editor that stays open would. */
    addTrack: (title: string, overrides: Partial<FakeFile> = {}) =>
      runInApp(async (services) => {
        services.media.retainFiles();
        fakes.mediaFiles.nextSelection = [createAudioFile(`${title}.mp3`, overrides)];
        return (await importSelectedTrack(services)).id;
      }),
    deleteTrackFile: (trackId: string) => fakes.mediaFiles.deleteFile(getTrack(trackId)?.uri ?? ''),
    /** Damages or restores the app's copy of a track. */
    setTrackContent: async (trackId: string, content: FakeFile['content']) => {
      const track = getTrack(trackId);
      if (!track) throw new Error(`No track has trackId=${trackId}`);
      fakes.mediaFiles.storedFiles.set(
        track.uri,
        createAudioFile(`${track.title}.mp3`, { content }),
      );
    },

    advanceClockBy,
    advanceClockTo: (time: string) => advanceClockBy(parseTime(time) - clock.nowMs),
    setSystemTime: (time: string) => changeClock(() => (clock.nowMs = parseTime(time))),
    setTimeZone: (zone: string) => changeClock(() => (clock.timeZone = zone)),
    setBattery: async ({
      levelPct,
      isCharging,
    }: {
      levelPct: number | null;
      isCharging?: boolean;
    }) => {
      fakes.battery.status = { levelPct, isUnplugged: !isCharging };
    },

    killProcess: () => runInSystem(operatingSystem.killProcess),
    openApp: () => runInApp((services) => services.reconcile()),
    /** The phone is off from now until `bootTime`. With `isLocked`, it awaits `unlockDevice`. */
    rebootDevice: ({ bootTime, isLocked }: { bootTime?: string; isLocked?: boolean } = {}) =>
      changeClock(() => {
        operatingSystem.powerOff();
        operatingSystem.canRunJavaScript = !isLocked;
        if (bootTime) clock.nowMs = parseTime(bootTime);
      }),
    unlockDevice: () => changeClock(() => (operatingSystem.canRunJavaScript = true)),
    updateApp: () => changeClock(operatingSystem.powerOff),

    dismissAlarm: () => runOnActiveRing('dismiss'),
    snoozeAlarm: () => runOnActiveRing('snooze'),
    stopPreActions: () => runOnActiveRing('stopPreActions'),
    pressVolumeKey: () => runInSystem(fakes.volumeKeys.press),
    pressNotificationAction: (title: string) =>
      runInSystem(() => {
        const notification = fakes.notifications.ringNotification;
        const action = notification?.actions.find((candidate) => candidate.title === title);
        if (!notification || !action) throw new Error(`No notification action has title=${title}`);
        operatingSystem.startProcess();
        const { occurrenceId } = notification;
        return fakes.notifications.listener?.({
          type: 'pressed',
          actionId: action.id,
          occurrenceId,
        });
      }),
    /** Presses Stop on the notification of the native fallback tone. */
    stopFallbackTone: () =>
      runInSystem(() => {
        const entry = fakes.scheduler.findSoundingFallback();
        if (!entry) throw new Error('The fallback tone is not sounding');
        fakes.scheduler.stoppedOccurrenceIds.push(entry.occurrenceId);
        operatingSystem.sendSystemEvent();
      }),

    getState,
    getOutputs,
    getTrack,
    getAlarm: (alarmId: string) => findAlarm(getState(), alarmId),
    getRingSession: (alarmId: string) => findRingSession(getState(), alarmId),
    getWakeUpView: () => operatingSystem.getServices()?.getSnapshot().wakeUpView ?? null,
    getWidget: () => fakes.widget.content,
    getRingNotification: () => fakes.notifications.ringNotification,
    getMissedNotifications: () => [...fakes.notifications.missedNotifications.values()],
    /** Returns the title of every track that the app has started, in order. */
    getPlayedTitles: () => fakes.audio.playbackStarts.map(({ title }) => title),
    /** Returns what the app holds besides the outputs. Every ending releases all of it. */
    getHeldResources: () => ({
      hasWakeLock: fakes.ticker.isRunning,
      isSystemVolumeRaised: fakes.alarmStream.previousVolume !== null,
      isShownOverLockScreen: fakes.screen.isShownOverLockScreen,
      isScreenKeptAwake: fakes.screen.isKeptAwake,
      areVolumeKeysCaptured: fakes.volumeKeys.isCaptured,
      playerCount: fakes.audio.players.size,
    }),
  };
}
