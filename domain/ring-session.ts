import { z } from 'zod/v3';

import { timestampSchema, type Alarm, type PreActionName } from './alarm';
import { MINUTE_MS, RING_TIMEOUT_MS } from './durations';

const preActionProgressSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  /** The ramp runs from `startedAt` to the main time, which makes a late start steeper. */
  z.object({ status: z.literal('running'), startedAt: timestampSchema }),
  /** Deferred by the battery guard. */
  z.object({ status: z.literal('deferred') }),
  /** Cancelled because the user silenced another alarm. */
  z.object({ status: z.literal('dropped') }),
]);

export const ringSessionSchema = z.object({
  alarmId: z.string(),
  occurrenceId: z.string(),
  state: z.enum(['scheduled', 'light', 'main', 'snoozed', 'dismissed', 'missed']),
  startedAt: timestampSchema,
  /** The main time. A snooze moves it. */
  scheduledMainAt: timestampSchema,
  /** The time at which the session becomes missed. */
  expiresAt: timestampSchema,
  snoozeCount: z.number().int().min(0),
  snoozedAt: timestampSchema.nullable(),
  batteryDeferred: z.boolean(),
  /** True after "Stop music and light". */
  isStoppedEarly: z.boolean(),
  preActions: z.object({
    preAlarm: preActionProgressSchema,
    screenLight: preActionProgressSchema,
    flashLight: preActionProgressSchema,
  }),
});

export type RingSession = z.infer<typeof ringSessionSchema>;
export type PreActionProgress = z.infer<typeof preActionProgressSchema>;

/** An open ring session and its alarm. */
export interface Ring {
  alarm: Alarm;
  session: RingSession;
}

export function createRingSession(
  fields: Pick<RingSession, 'alarmId' | 'occurrenceId' | 'startedAt' | 'scheduledMainAt'>,
): RingSession {
  return {
    ...fields,
    state: 'scheduled',
    expiresAt: fields.scheduledMainAt + RING_TIMEOUT_MS,
    snoozeCount: 0,
    snoozedAt: null,
    batteryDeferred: false,
    isStoppedEarly: false,
    preActions: mapPreActions(() => ({ status: 'pending' })),
  };
}

export function mapPreActions(
  getProgress: (name: PreActionName) => PreActionProgress,
): RingSession['preActions'] {
  return {
    preAlarm: getProgress('preAlarm'),
    screenLight: getProgress('screenLight'),
    flashLight: getProgress('flashLight'),
  };
}

export function isOpen(session: RingSession): boolean {
  return session.state !== 'dismissed' && session.state !== 'missed';
}

/** Returns true while the session is ringing or snoozed. */
export function hasRung(session: RingSession | undefined): boolean {
  return session?.state === 'main' || session?.state === 'snoozed';
}

/** Returns true if the session has reached its main time and is not ringing yet. */
export function isWaiting(session: RingSession, nowMs: number): boolean {
  return session.state !== 'main' && session.scheduledMainAt <= nowMs;
}

export function isPreActionDue(ring: Ring, name: PreActionName, nowMs: number): boolean {
  const { enabled, intervalMin } = ring.alarm[name];
  return enabled && nowMs >= ring.session.scheduledMainAt - intervalMin * MINUTE_MS;
}

/** Returns how often the alarm can still be snoozed, which is Infinity without a limit. */
export function countRemainingSnoozes(alarm: Alarm, snoozeCount: number): number {
  const { snoozeEnabled, maxSnoozes } = alarm.dismissConfig;
  if (!snoozeEnabled) return 0;
  return maxSnoozes === 0 ? Infinity : Math.max(0, maxSnoozes - snoozeCount);
}
