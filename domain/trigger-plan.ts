import type { RingNotification } from './notifications';

/** A notification that the system displays at `triggerAtMs`. Its id contains that timestamp. */
export interface RingTrigger {
  triggerAtMs: number;
  notification: RingNotification;
}

/** Rings the bundled tone natively from `triggerAtMs` until `expiresAtMs`, unless it is removed. */
export interface FallbackEntry {
  occurrenceId: string;
  triggerAtMs: number;
  expiresAtMs: number;
  /** 0-100. */
  volume: number;
  vibrate: boolean;
}

export interface TriggerPlan {
  ringTriggers: RingTrigger[];
  /** The future times, in ascending order, at which the system starts the ticker service. */
  startTimesMs: number[];
  fallbackEntries: FallbackEntry[];
}
