/** The transitions that the passing of time causes. */
import type { PreActionName } from './alarm';
import { getSkippedAtMs, listPhaseTimesMs } from './alarm-schedule';
import { putRingSession, type AlarmState } from './alarm-state';
import {
  GUARDED_PRE_ACTION_NAMES,
  isBatteryGuardActive,
  type BatteryStatus,
} from './battery-guard';
import { PRELOAD_LEAD_MS, RING_TIMEOUT_MS } from './durations';
import type { TimeContext } from './local-time';
import { findActiveRing, findRing, listRings } from './ring-selection';
import {
  hasRung,
  isOpen,
  isPreActionDue,
  isWaiting,
  mapPreActions,
  type PreActionProgress,
  type Ring,
} from './ring-session';
import { dropDuePreActions, endRing, updateSameMinuteSessions } from './ring-transitions';
import { setPreActions, syncAlarm, updateAlarms } from './session-sync';

export interface AdvanceContext extends TimeContext {
  battery: BatteryStatus;
  /** The occurrences whose native fallback tone the user has stopped. */
  stoppedOccurrenceIds: readonly string[];
}

export interface AdvanceResult {
  state: AlarmState;
  /** The rings that became missed in this step, as they were just before. */
  missedRings: Ring[];
}

/** Ends stopped and expired rings in time order. Ending one can make a later occurrence due. */
function endFinishedRings(initialState: AlarmState, context: AdvanceContext): AdvanceResult {
  let state = initialState;
  const missedRings: Ring[] = [];
  while (true) {
    const rings = listRings(state);
    const stoppedRing = rings.find(({ session }) =>
      context.stoppedOccurrenceIds.includes(session.occurrenceId),
    );
    const expiredRing = rings.find(({ session }) => session.expiresAt <= context.nowMs);
    const isExpiredFirst =
      expiredRing &&
      (!stoppedRing || expiredRing.session.scheduledMainAt < stoppedRing.session.scheduledMainAt);

    if (isExpiredFirst) {
      missedRings.push(expiredRing);
      state = endRing(state, expiredRing, 'missed', context);
    } else if (stoppedRing) {
      state = dropDuePreActions(endRing(state, stoppedRing, 'dismissed', context), context.nowMs);
    } else {
      return { state, missedRings };
    }
  }
}

/** Starts the main sound of the earliest due ring, unless another is ringing. */
function startDueRing(state: AlarmState, nowMs: number): AlarmState {
  const rings = listRings(state);
  const dueRing = rings.find(({ session }) => isWaiting(session, nowMs));
  if (!dueRing || rings.some(({ session }) => session.state === 'main')) return state;
  const expiresAt = nowMs + RING_TIMEOUT_MS;
  return updateSameMinuteSessions(state, dueRing, { state: 'main', expiresAt });
}

/** Lets each waiting session outlast the ringing one, so that it gets its own turn. */
function extendWaitingSessions(state: AlarmState, nowMs: number): AlarmState {
  const ringingSession = state.ringSessions.find((session) => session.state === 'main');
  if (!ringingSession) return state;
  const expiresAt = ringingSession.expiresAt + RING_TIMEOUT_MS;
  const ringSessions = state.ringSessions.map((session) =>
    isOpen(session) && isWaiting(session, nowMs) ? { ...session, expiresAt } : session,
  );
  return { ...state, ringSessions };
}

/** Starts or defers the active ring's due pre-actions. Other rings start late, on their turn. */
function startDuePreActions(state: AlarmState, { nowMs, battery }: AdvanceContext): AlarmState {
  const ring = findActiveRing(listRings(state), nowMs);
  if (!ring || hasRung(ring.session) || ring.session.isStoppedEarly) return state;

  const getProgress = (name: PreActionName): PreActionProgress => {
    const progress = ring.session.preActions[name];
    if (progress.status !== 'pending' || !isPreActionDue(ring, name, nowMs)) return progress;
    const isDeferred =
      GUARDED_PRE_ACTION_NAMES.includes(name) && isBatteryGuardActive(state.settings, battery);
    return isDeferred ? { status: 'deferred' } : { status: 'running', startedAt: nowMs };
  };
  return putRingSession(state, setPreActions(ring.session, mapPreActions(getProgress)));
}

/** Returns the state that is correct at `context.nowMs`, however old `storedState` is. Idempotent. */
export function advanceRingSessions(
  storedState: AlarmState,
  context: AdvanceContext,
): AdvanceResult {
  const syncedState = updateAlarms(storedState, (alarm, session) =>
    syncAlarm(alarm, session, context),
  );
  const { state: remainingState, missedRings } = endFinishedRings(syncedState, context);

  let state = startDueRing(remainingState, context.nowMs);
  state = extendWaitingSessions(state, context.nowMs);
  state = startDuePreActions(state, context);
  if (!findRing(state, state.openedOccurrenceId)) state = { ...state, openedOccurrenceId: null };
  return { state, missedRings };
}

/** Returns the first time after now at which `advanceRingSessions` changes `state`, or Infinity. */
export function getNextTransitionAtMs(state: AlarmState, time: TimeContext): number {
  const alarmTimesMs = state.alarms.flatMap((alarm) => [
    ...(alarm.nextFireAt === null ? [] : listPhaseTimesMs(alarm, alarm.nextFireAt)),
    getSkippedAtMs(alarm, time) ?? Infinity,
  ]);
  const sessionTimesMs = listRings(state).flatMap(({ session }) => [
    session.scheduledMainAt - PRELOAD_LEAD_MS,
    session.scheduledMainAt,
    session.expiresAt,
  ]);
  return Math.min(...[...alarmTimesMs, ...sessionTimesMs].filter((atMs) => atMs > time.nowMs));
}
