import type { Ports } from '@/services/ports';

import { createFakeAudio } from './audio';
import type { FakeClock } from './clock';
import {
  createFakeAlarmStream,
  createFakeBattery,
  createFakeHaptics,
  createFakeScreen,
  createFakeTorch,
  createFakeVibration,
  createFakeVolumeKeys,
} from './hardware';
import { createFakeMediaFiles } from './media-files';
import { createFakeNotifications } from './notifications';
import { createFakePermissions } from './permissions';
import { createFakeScheduler } from './scheduler';
import { createFakeStorage } from './storage';
import { createFakeSystem } from './system';
import { createFakeTicker } from './ticker';
import { createFakeWidget } from './widget';

export type FakePorts = ReturnType<typeof createFakePorts>;

/** The preview uses the fakes too, so nothing in this directory imports Jest or Node. */
export function createFakePorts(clock: FakeClock) {
  const mediaFiles = createFakeMediaFiles();
  return {
    alarmStream: createFakeAlarmStream(),
    audio: createFakeAudio(clock, mediaFiles),
    battery: createFakeBattery(),
    clock,
    haptics: createFakeHaptics(),
    mediaFiles,
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    scheduler: createFakeScheduler(clock),
    screen: createFakeScreen(),
    storage: createFakeStorage(),
    system: createFakeSystem(),
    ticker: createFakeTicker(clock),
    torch: createFakeTorch(),
    vibration: createFakeVibration(),
    volumeKeys: createFakeVolumeKeys(),
    widget: createFakeWidget(),
  } satisfies Ports;
}
