export interface BatteryStatus {
  /** 0-100, or null if the level is unknown. */
  levelPct: number | null;
  /** False while charging, while charging is paused, and if the state is unknown. */
  isUnplugged: boolean;
}
