/** A linear change from `startValue` at `startAtMs` to `endValue` at `endAtMs`. */
export interface Ramp {
  startAtMs: number;
  endAtMs: number;
  startValue: number;
  endValue: number;
}

/** Returns the unrounded value at `nowMs`, clamped to the ramp's `startAtMs`..`endAtMs` range. */
export function computeRampValue(ramp: Ramp, nowMs: number): number {
  if (nowMs >= ramp.endAtMs) return ramp.endValue;
  if (nowMs <= ramp.startAtMs) return ramp.startValue;
  const progress = (nowMs - ramp.startAtMs) / (ramp.endAtMs - ramp.startAtMs);
  return ramp.startValue + (ramp.endValue - ramp.startValue) * progress;
}
