/** The simulated device's own settings, which outlive a reload as they outlive a reboot. */
import type { BatteryStatus } from '@/domain/battery-guard';
import type { PermissionStatus } from '@/domain/permissions';
import type { FakePermissions } from '@/test/fakes/permissions';
import type { FakePorts } from '@/test/fakes/ports';

import type { ClockDriver } from './clock-driver';

const STORAGE_KEY = 'dawnsong.simulator.device';

interface DeviceState {
  nowMs: number;
  /** The real time at which the simulated time was `nowMs`. */
  savedAtMs: number;
  speed: number;
  battery: BatteryStatus;
  permissions: PermissionStatus;
  promptAnswer: FakePermissions['promptAnswer'];
  isTorchPresent: boolean;
  isReadFailing: boolean;
  isWriteFailing: boolean;
  isSchedulingFailing: boolean;
}

export function saveDeviceState(fakes: FakePorts, clockDriver: ClockDriver): void {
  const state: DeviceState = {
    nowMs: fakes.clock.nowMs,
    savedAtMs: Date.now(),
    speed: clockDriver.speed,
    battery: fakes.battery.status,
    permissions: fakes.permissions.status,
    promptAnswer: fakes.permissions.promptAnswer,
    isTorchPresent: fakes.torch.isPresent,
    isReadFailing: fakes.storage.isReadFailing,
    isWriteFailing: fakes.storage.isWriteFailing,
    isSchedulingFailing: fakes.scheduler.isFailing,
  };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}

export function restoreDeviceState(fakes: FakePorts, clockDriver: ClockDriver): void {
  const json = localStorage.getItem(STORAGE_KEY);
  if (!json) return;
  const state: DeviceState = JSON.parse(json);
  fakes.clock.nowMs = state.nowMs + (state.speed === 0 ? 0 : Date.now() - state.savedAtMs);
  clockDriver.speed = state.speed;
  fakes.battery.status = state.battery;
  fakes.permissions.status = state.permissions;
  fakes.permissions.promptAnswer = state.promptAnswer;
  fakes.torch.isPresent = state.isTorchPresent;
  fakes.storage.isReadFailing = state.isReadFailing;
  fakes.storage.isWriteFailing = state.isWriteFailing;
  fakes.scheduler.isFailing = state.isSchedulingFailing;
}

/** Removes the app's and the simulator's keys. Other projects share the origin localhost:8081. */
export function clearStoredState(): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith('dawnsong.')) localStorage.removeItem(key);
  }
}
