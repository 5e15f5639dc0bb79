/** The real services on a simulated device. The panel and the browser tests both drive it. */
import type { PermissionStatus } from '@/domain/permissions';
import { findTrack } from '@/domain/track';
import type { Services } from '@/services/create-services';
import { createFakeClock } from '@/test/fakes/clock';
import { createFakeOperatingSystem } from '@/test/fakes/operating-system';
import { createFakePorts, type FakePorts } from '@/test/fakes/ports';

import { installAccessibilityFocus } from './accessibility-focus';
import { createBrowserAudio, type Playback } from './browser-audio';
import {
  createBrowserMediaFiles,
  deleteAllMediaFiles,
  startMediaWorker,
  type BrowserMediaFiles,
} from './browser-media-files';
import {
  createBrowserBattery,
  createBrowserPermissions,
  createBrowserStorage,
  createBrowserSystem,
  simulateReturnToApp,
} from './browser-ports';
import { startClockDriver } from './clock-driver';
import { clearStoredState, restoreDeviceState, saveDeviceState } from './device-state';
import { applyFontScale, setFontScale } from './font-scale';
import { createSampleData, type SampleData } from './sample-data';

const LOAD_POLL_INTERVAL_MS = 10;

type PermissionChanges = Partial<Omit<PermissionStatus, 'granted'>> &
  Partial<PermissionStatus['granted']>;

export interface Simulator extends SampleData {
  services: Services;
  /** Failure flags such as `storage.isWriteFailing`, and outputs such as `torch.isOn`. */
  fakes: Omit<FakePorts, 'audio' | 'mediaFiles'>;
  mediaFiles: BrowserMediaFiles;
  /** Jumps to a timestamp or a local ISO time. Forwards, it passes through each trigger. */
  setTime(time: number | string): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
  getSpeed(): number;
  /** Sets the simulated seconds per real second. 0 pauses the clock. */
  setSpeed(speed: number): void;
  setBattery(battery: { levelPct: number | null; isCharging?: boolean }): void;
  setPermissions(changes: PermissionChanges): void;
  /** Sets how the user answers the app's permission prompts. */
  setPromptAnswer(answer: FakePorts['permissions']['promptAnswer']): void;
  setTorchPresent(isPresent: boolean): void;
  /** Takes effect at the next reload. */
  setFontScale(fontScale: number): void;
  /** Returns what the real player is playing, or null. */
  getPlayback(): (Playback & { title: string }) | null;
  /** Reloads the app. Only its storage, its files and the device's settings survive. */
  reboot(): void;
  /** Deletes all data, returns to the real time and reloads the app. */
  reset(): Promise<void>;
}

declare global {
  interface Window {
    /** Set once the app's state has loaded. */
    simulator: Simulator;
  }
}

export async function createSimulator(): Promise<Simulator> {
  await startMediaWorker();
  applyFontScale();
  installAccessibilityFocus();

  const clock = createFakeClock(Date.now(), new Intl.DateTimeFormat().resolvedOptions().timeZone);
  const fakes = createFakePorts(clock);
  const audio = createBrowserAudio();
  const mediaFiles = createBrowserMediaFiles();
  const operatingSystem = createFakeOperatingSystem(fakes, {
    audio,
    battery: createBrowserBattery(fakes.battery),
    mediaFiles,
    permissions: createBrowserPermissions(fakes.permissions),
    storage: createBrowserStorage(fakes.storage),
    system: createBrowserSystem(fakes.system),
  });
  const clockDriver = startClockDriver(clock, operatingSystem, waitUntilSettled);
  restoreDeviceState(fakes, clockDriver);
  window.onpagehide = () => saveDeviceState(fakes, clockDriver);
  const services = operatingSystem.startProcess();

  async function waitUntilSettled(): Promise<void> {
    await services.reconcile();
    do await new Promise((resolve) => setTimeout(resolve, LOAD_POLL_INTERVAL_MS));
    while (audio.isLoading());
    await services.reconcile();
  }

  await services.reconcile();
  return {
    ...createSampleData(services, mediaFiles),
    services,
    fakes,
    mediaFiles,
    setFontScale,
    setTime: (time) => clockDriver.jumpTo(new Date(time).getTime()),
    advanceTime: (durationMs) => clockDriver.jumpTo(clock.nowMs + durationMs),
    getSpeed: () => clockDriver.speed,
    setSpeed: (speed) => {
      clockDriver.speed = speed;
    },
    setBattery: ({ levelPct, isCharging }) => {
      fakes.battery.status = { levelPct, isUnplugged: !isCharging };
      simulateReturnToApp();
    },
    setPermissions: (changes) => {
      const { granted, ...flags } = fakes.permissions.status;
      const { isCameraRefused, isAlarmChannelBlocked, isDoNotDisturbBlockingAlarms, ...grants } = {
        ...flags,
        ...granted,
        ...changes,
      };
      fakes.permissions.status = {
        granted: grants,
        isCameraRefused,
        isAlarmChannelBlocked,
        isDoNotDisturbBlockingAlarms,
      };
      simulateReturnToApp();
    },
    setPromptAnswer: (answer) => {
      fakes.permissions.promptAnswer = answer;
    },
    setTorchPresent: (isPresent) => {
      fakes.torch.isPresent = isPresent;
      simulateReturnToApp();
    },
    getPlayback: () => {
      const playback = audio.getPlayback();
      if (!playback) return null;
      const { tracks } = services.getSnapshot().state;
      const track = tracks.find(({ uri }) => uri === playback.uri) ?? findTrack([], playback.uri);
      return { ...playback, title: track?.title ?? playback.uri };
    },
    reboot: () => location.replace('/'),
    reset: async () => {
      operatingSystem.killProcess();
      window.onpagehide = clearStoredState;
      await deleteAllMediaFiles();
      location.replace('/');
    },
  };
}
