import type { PreActionName } from './alarm';
import type { Settings } from './settings';

export interface BatteryStatus {
  /** 0-100, or null if the level is unknown. */
  levelPct: number | null;
  /** False while charging, while charging is paused, and if the state is unknown. */
  isUnplugged: boolean;
}

export const UNKNOWN_BATTERY_STATUS: BatteryStatus = { levelPct: null, isUnplugged: false };

/** The pre-actions that a low battery defers. The flash is not one of them. */
export const GUARDED_PRE_ACTION_NAMES: readonly PreActionName[] = ['preAlarm', 'screenLight'];

export function isBatteryGuardActive(settings: Settings, battery: BatteryStatus): boolean {
  return (
    settings.batteryGuardEnabled &&
    battery.isUnplugged &&
    battery.levelPct !== null &&
    battery.levelPct < settings.batteryThresholdPct
  );
}
