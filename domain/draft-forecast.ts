/** What the editor's draft would do if it were saved now. */
import { PRE_ACTION_NAMES, type AlarmConfig, type AlarmDraft, type PreActionName } from './alarm';
import { getSkippedAtMs } from './alarm-schedule';
import { findRingSession, type AlarmState } from './alarm-state';
import { saveAlarm } from './alarm-transitions';
import { MINUTE_MS } from './durations';
import type { TimeContext } from './local-time';
import { getNextOccurrence } from './occurrence';
import type { RingSession } from './ring-session';
import { syncAlarm, updateAlarms } from './session-sync';
import { findNextRingTime } from './upcoming-rings';

export interface DraftForecast {
  /** The main time of the first occurrence that has not rung yet. */
  mainAtMs: number;
  /** The end of a snooze that the save would leave running. */
  snoozeEndsAtMs: number | null;
  skippedAtMs: number | null;
  /** The ring session that is already open for `mainAtMs`. */
  session: RingSession | undefined;
}

export interface PreActionSpan {
  name: PreActionName;
  startAtMs: number;
  /** True if the interval has already begun, so that saving starts the action at once. */
  startsOnSave: boolean;
}

export function forecastDraft(
  state: AlarmState,
  draft: AlarmDraft,
  time: TimeContext,
): DraftForecast {
  // Without the other alarms, the limit on their count cannot refuse the simulated save.
  const ownState = { ...state, alarms: state.alarms.filter(({ id }) => id === draft.id) };
  const savedState = updateAlarms(saveAlarm(ownState, draft, 'on', time), (alarm, session) =>
    syncAlarm(alarm, session, time),
  );
  const [alarm] = savedState.alarms;
  const ring = alarm && findNextRingTime(savedState, alarm, time);
  const session = findRingSession(state, draft.id);
  const isOccurrence = ring?.snoozeCount === 0;
  return {
    mainAtMs: isOccurrence ? ring.atMs : getNextOccurrence(draft, time.nowMs, time).atMs,
    snoozeEndsAtMs: ring && !isOccurrence ? ring.atMs : null,
    skippedAtMs: alarm ? getSkippedAtMs(alarm, time) : null,
    session: isOccurrence && session?.occurrenceId === ring.occurrenceId ? session : undefined,
  };
}

/** Returns the start of each enabled pre-action, allowing for a late or an earlier actual start. */
export function listPreActionSpans(
  config: Pick<AlarmConfig, PreActionName>,
  { mainAtMs, session }: DraftForecast,
  nowMs: number,
): PreActionSpan[] {
  return PRE_ACTION_NAMES.filter((name) => config[name].enabled).map((name) => {
    const plannedAtMs = mainAtMs - config[name].intervalMin * MINUTE_MS;
    const progress = session?.preActions[name] ?? { status: 'pending' };
    const isDue = plannedAtMs <= nowMs;
    if (isDue && progress.status === 'running') {
      return { name, startAtMs: progress.startedAt, startsOnSave: false };
    }
    const startsOnSave = isDue && progress.status === 'pending' && !session?.isStoppedEarly;
    return { name, startAtMs: startsOnSave ? nowMs : plannedAtMs, startsOnSave };
  });
}
