import type { Ports } from '@/services/ports';

import { createAlarmStreamAdapter } from './alarm-stream';
import { createAudioAdapter } from './audio';
import { createBatteryAdapter } from './battery';
import { createClockAdapter } from './clock';
import { createHapticsAdapter } from './haptics';
import { createMediaFilesAdapter } from './media-files';
import { createNotificationsAdapter } from './notifications';
import { createPermissionsAdapter } from './permissions';
import { createSchedulerAdapter } from './scheduler';
import { createScreenAdapter } from './screen';
import { createStorageAdapter } from './storage';
import { createSystemAdapter } from './system';
import { createTickerAdapter } from './ticker';
import { createTorchAdapter } from './torch';
import { createVibrationAdapter } from './vibration';
import { createVolumeKeysAdapter } from './volume-keys';
import { createWidgetAdapter } from './widget/widget';

export function createPorts(): Ports {
  return {
    alarmStream: createAlarmStreamAdapter(),
    audio: createAudioAdapter(),
    battery: createBatteryAdapter(),
    clock: createClockAdapter(),
    haptics: createHapticsAdapter(),
    mediaFiles: createMediaFilesAdapter(),
    notifications: createNotificationsAdapter(),
    permissions: createPermissionsAdapter(),
    scheduler: createSchedulerAdapter(),
    screen: createScreenAdapter(),
    storage: createStorageAdapter(),
    system: createSystemAdapter(),
    ticker: createTickerAdapter(),
    torch: createTorchAdapter(),
    vibration: createVibrationAdapter(),
    volumeKeys: createVolumeKeysAdapter(),
    widget: createWidgetAdapter(),
  };
}
