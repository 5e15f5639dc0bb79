/** The fakes of the ports that only hold a value. */
import type { BatteryStatus } from '@/domain/battery-guard';
import type {
  AlarmStreamPort,
  AsyncListener,
  BatteryPort,
  HapticEffect,
  HapticsPort,
  ScreenPort,
  TorchPort,
  VibrationPort,
  VolumeKeysPort,
} from '@/services/ports';

export const MAX_SYSTEM_VOLUME = 7;

export interface FakeAlarmStream extends AlarmStreamPort {
  systemVolume: number;
  /** The volume to restore. It survives the process, as on a phone. */
  previousVolume: number | null;
}

export function createFakeAlarmStream(): FakeAlarmStream {
  const stream: FakeAlarmStream = {
    systemVolume: 3,
    previousVolume: null,
    setAcquired: async (isAcquired) => {
      const userVolume = stream.previousVolume ?? stream.systemVolume;
      stream.previousVolume = isAcquired ? userVolume : null;
      stream.systemVolume = isAcquired ? MAX_SYSTEM_VOLUME : userVolume;
    },
  };
  return stream;
}

export interface FakeVibration extends VibrationPort {
  isVibrating: boolean;
}

export function createFakeVibration(): FakeVibration {
  const vibration: FakeVibration = {
    isVibrating: false,
    setVibrating: async (isVibrating) => {
      vibration.isVibrating = isVibrating;
    },
  };
  return vibration;
}

export interface FakeTorch extends TorchPort {
  isOn: boolean;
  isPresent: boolean;
  /** True while another app has the camera, which also switches the torch off. */
  isFailing: boolean;
}

export function createFakeTorch(): FakeTorch {
  const torch: FakeTorch = {
    isOn: false,
    isPresent: true,
    isFailing: false,
    isAvailable: () => torch.isPresent,
    setOn: async (isOn) => {
      const isUsable = torch.isPresent && !torch.isFailing;
      torch.isOn = isOn && isUsable;
      if (!isUsable) throw new Error(`Cannot set the torch to isOn=${isOn}`);
    },
  };
  return torch;
}

export interface FakeScreen extends ScreenPort {
  brightness: number | null;
  isShownOverLockScreen: boolean;
  isKeptAwake: boolean;
  isPortraitLocked: boolean;
}

export function createFakeScreen(): FakeScreen {
  const screen: FakeScreen = {
    brightness: null,
    isShownOverLockScreen: false,
    isKeptAwake: false,
    isPortraitLocked: false,
    setBrightness: async (brightness) => {
      screen.brightness = brightness;
    },
    setShownOverLockScreen: async (isShown) => {
      screen.isShownOverLockScreen = isShown;
    },
    setKeptAwake: async (isKeptAwake) => {
      screen.isKeptAwake = isKeptAwake;
    },
    setPortraitLocked: async (isLocked) => {
      screen.isPortraitLocked = isLocked;
    },
  };
  return screen;
}

export interface FakeVolumeKeys extends VolumeKeysPort {
  isCaptured: boolean;
  listener: AsyncListener | null;
  press(): Promise<void>;
}

export function createFakeVolumeKeys(): FakeVolumeKeys {
  const keys: FakeVolumeKeys = {
    isCaptured: false,
    listener: null,
    setCaptured: async (isCaptured) => {
      keys.isCaptured = isCaptured;
    },
    addPressListener: (listener) => {
      keys.listener = listener;
    },
    press: async () => {
      if (keys.isCaptured) await keys.listener?.();
    },
  };
  return keys;
}

export interface FakeBattery extends BatteryPort {
  status: BatteryStatus;
  isFailing: boolean;
}

export function createFakeBattery(): FakeBattery {
  const battery: FakeBattery = {
    status: { levelPct: 80, isUnplugged: true },
    isFailing: false,
    getStatus: async () => {
      if (battery.isFailing) throw new Error('Cannot read the battery status');
      return battery.status;
    },
  };
  return battery;
}

export interface FakeHaptics extends HapticsPort {
  playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return {
    playedEffects,
    play: async (effect) => {
      playedEffects.push(effect);
    },
  };
}
