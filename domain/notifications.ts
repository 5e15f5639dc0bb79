/** The wording and actions of every notification. */
import type { Alarm } from './alarm';
import type { StoredState } from './alarm-state';
import { formatTime, formatWeekdayAndTime } from './format';
import type { TimeContext, TimeZone } from './local-time';
import { isRingPerceptible } from './ring-outputs';
import { findActiveRing, listRings } from './ring-selection';
import { countRemainingSnoozes, type Ring } from './ring-session';
import type { AlarmRingTime } from './upcoming-rings';

/** Plain text. The adapter escapes it for the notification library. */
export interface NotificationText {
  title: string;
  body: string;
}

/** `open` launches the app on the wake-up screen; the others act in the background. */
export type NotificationActionId = 'open' | 'snooze' | 'dismiss';

export interface RingNotification extends NotificationText {
  id: string;
  occurrenceId: string;
  /** True launches the wake-up screen over the lock screen; false only lists it in the shade. */
  isFullScreen: boolean;
  actions: { id: NotificationActionId; title: string }[];
}

function appendLabel(text: string, alarm: Alarm): string {
  return alarm.label === '' ? text : `${text} · ${alarm.label}`;
}

/** Only the method "tap" dismisses from the notification; the others need the wake-up screen. */
function createDismissAction(alarm: Alarm): RingNotification['actions'][number] {
  return { id: alarm.dismissConfig.method === 'tap' ? 'dismiss' : 'open', title: 'Dismiss' };
}

/** Returns the notification of a main sound. `source` keeps a trigger's id apart from the app's. */
export function createMainNotification(
  { alarm, atMs, occurrenceId, snoozeCount }: AlarmRingTime,
  source: 'trigger' | 'main',
  zone: TimeZone,
  use24h: boolean,
): RingNotification {
  const snoozeAction = {
    id: 'snooze',
    title: `Snooze ${alarm.dismissConfig.snoozeMin} min`,
  } as const;
  const canSnooze = countRemainingSnoozes(alarm, snoozeCount) > 0;
  return {
    id: `${source}/${alarm.id}/${atMs}`,
    occurrenceId,
    isFullScreen: true,
    title: 'Time to wake up',
    body: appendLabel(formatTime(atMs, zone, use24h), alarm),
    actions: [...(canSnooze ? [snoozeAction] : []), createDismissAction(alarm)],
  };
}

/** Returns the ongoing notification of the active ring, or null if there is nothing to stop. */
export function createRingNotification(
  state: StoredState,
  time: TimeContext,
): RingNotification | null {
  const ring = findActiveRing(listRings(state), time.nowMs);
  if (!ring) return null;
  const { alarm, session } = ring;
  const { occurrenceId, scheduledMainAt: atMs, snoozeCount } = session;
  const { use24h } = state.settings;

  if (session.state === 'main') {
    return createMainNotification({ alarm, atMs, occurrenceId, snoozeCount }, 'main', time, use24h);
  }
  // Each state has its own id, because only a new notification launches the full-screen intent.
  const identity = { id: `${session.state}/${alarm.id}/${atMs}`, occurrenceId };
  const mainTime = formatTime(atMs, time, use24h);
  if (session.state === 'snoozed') {
    return {
      ...identity,
      isFullScreen: false,
      title: 'Snoozing',
      body: appendLabel(`Rings again at ${mainTime}`, alarm),
      actions: [createDismissAction(alarm)],
    };
  }
  if (!isRingPerceptible(ring)) return null;
  return {
    ...identity,
    isFullScreen: session.state === 'light',
    title: 'Waking you gently',
    body: appendLabel(`Alarm at ${mainTime}`, alarm),
    actions: [{ id: 'open', title: 'Stop early' }],
  };
}

export function createMissedText(
  { alarm, session }: Ring,
  zone: TimeZone,
  use24h: boolean,
): NotificationText {
  const atMs = alarm.nextFireAt ?? session.scheduledMainAt;
  return {
    title: 'Missed alarm',
    body: appendLabel(formatWeekdayAndTime(atMs, zone, use24h), alarm),
  };
}
