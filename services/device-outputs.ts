import type { OutputState } from '@/domain/output-state';

import type { Ports } from './ports';

/** Every output except the players. */
export interface DeviceOutputs {
  /** Sends each value that differs from the last one sent, or whose last call failed. */
  apply(output: OutputState): void;
  /** Makes the next `apply` send the screen's values again, which a new activity has lost. */
  invalidateScreen(): void;
}

interface OutputSetter<Value> {
  set(value: Value): void;
  invalidate(): void;
}

export function createDeviceOutputs(ports: Ports): DeviceOutputs {
  /** With an undefined `initialValue`, the first value is always sent. */
  function createSetter<Value>(
    name: string,
    initialValue: NoInfer<Value> | undefined,
    send: (value: Value) => Promise<void>,
  ): OutputSetter<Value> {
    let sentValue = initialValue;
    let hasLoggedFailure = false;

    async function sendValue(value: Value): Promise<void> {
      sentValue = value;
      try {
        await send(value);
        hasLoggedFailure = false;
      } catch (error) {
        sentValue = undefined;
        if (!hasLoggedFailure) ports.system.logError(`set ${name}=${value}`, error);
        hasLoggedFailure = true;
      }
    }

    return {
      set: (value) => {
        if (value !== sentValue) void sendValue(value);
      },
      invalidate: () => {
        sentValue = undefined;
      },
    };
  }

  const { screen } = ports;
  // A crashed process can leave the alarm volume raised, so its initial value is unknown.
  // Each new sound acquires again, in case the user lowered the volume of the previous one.
  const alarmStream = createSetter<string | null>('alarmStream', undefined, (soundId) =>
    ports.alarmStream.setAcquired(soundId !== null),
  );
  // The native module outlives a reload of JavaScript, so these two are unknown as well.
  const vibration = createSetter('vibration', undefined, ports.vibration.setVibrating);
  const lockScreen = createSetter('lockScreen', undefined, screen.setShownOverLockScreen);
  // The torch starts as off, because it may be in use as the user's flashlight.
  const torch = createSetter('torch', false, ports.torch.setOn);
  const volumeKeys = createSetter('volumeKeys', false, ports.volumeKeys.setCaptured);
  const brightness = createSetter('brightness', null, screen.setBrightness);
  const keepAwake = createSetter('keepAwake', false, screen.setKeptAwake);
  const portrait = createSetter('portrait', false, screen.setPortraitLocked);

  return {
    apply: (output) => {
      alarmStream.set(output.sound?.id ?? null);
      vibration.set(output.isVibrating);
      torch.set(output.isTorchOn);
      volumeKeys.set(output.areVolumeKeysCaptured);
      lockScreen.set(output.isShownOverLockScreen);
      brightness.set(output.brightness);
      keepAwake.set(output.isScreenKeptAwake);
      portrait.set(output.isPortraitLocked);
    },
    invalidateScreen: () => {
      for (const setter of [brightness, keepAwake, portrait]) setter.invalidate();
    },
  };
}
