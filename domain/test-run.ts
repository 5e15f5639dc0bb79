/** The editor's Test: an unsaved alarm, compressed into 30 s. */
import { PRE_ACTION_NAMES, type AlarmDraft, type PreActionName } from './alarm';
import { getPreActionLeadMs } from './alarm-schedule';
import type { AlarmState, TestRun } from './alarm-state';
import { createAlarm } from './alarm-transitions';
import { MINUTE_MS, SECOND_MS } from './durations';
import { UserFacingError } from './errors';
import { isRingPerceptible } from './ring-outputs';
import { findActiveRing, listRings } from './ring-selection';
import { createRingSession, mapPreActions, type Ring } from './ring-session';
import { setPreActions } from './session-sync';

const TEST_DURATION_MS = 30 * SECOND_MS;
const PRE_ACTION_DURATION_MS = 24 * SECOND_MS;

/** An alarm without pre-actions plays its main sound for the whole test. */
function getMainAtMs({ alarm, startedAt }: TestRun): number {
  return getPreActionLeadMs(alarm) === 0 ? startedAt : startedAt + PRE_ACTION_DURATION_MS;
}

function getPreActionStartAtMs(testRun: TestRun, name: PreActionName): number {
  const { enabled, intervalMin } = testRun.alarm[name];
  if (!enabled) return Infinity;
  const share = (intervalMin * MINUTE_MS) / getPreActionLeadMs(testRun.alarm);
  return getMainAtMs(testRun) - share * PRE_ACTION_DURATION_MS;
}

/** Returns the ring that `testRun` amounts to at `nowMs`. Its `expiresAt` is the end of the test. */
export function createTestRing(testRun: TestRun, nowMs: number): Ring {
  const { alarm, startedAt } = testRun;
  const scheduledMainAt = getMainAtMs(testRun);
  const occurrenceId = `test/${startedAt}`;
  const preActions = mapPreActions((name) => {
    const startAtMs = getPreActionStartAtMs(testRun, name);
    return startAtMs <= nowMs ? { status: 'running', startedAt: startAtMs } : { status: 'pending' };
  });
  const session = setPreActions(
    createRingSession({ alarmId: alarm.id, occurrenceId, startedAt, scheduledMainAt }),
    preActions,
  );
  const state = nowMs >= scheduledMainAt ? 'main' : session.state;
  return { alarm, session: { ...session, state, expiresAt: startedAt + TEST_DURATION_MS } };
}

/** Returns the first time after `nowMs` at which `testRun` changes phase or ends. */
export function getNextTestTransitionAtMs(testRun: TestRun, nowMs: number): number {
  const timesMs = [
    ...PRE_ACTION_NAMES.map((name) => getPreActionStartAtMs(testRun, name)),
    getMainAtMs(testRun),
    testRun.startedAt + TEST_DURATION_MS,
  ];
  return Math.min(...timesMs.filter((atMs) => atMs > nowMs));
}

function isRealAlarmPerceptible(state: AlarmState, nowMs: number): boolean {
  const ring = findActiveRing(listRings(state), nowMs);
  return ring !== undefined && isRingPerceptible(ring);
}

export function startTestRun(state: AlarmState, draft: AlarmDraft, nowMs: number): AlarmState {
  if (isRealAlarmPerceptible(state, nowMs)) {
    throw new UserFacingError(
      `Cannot test alarmId=${draft.id}: a ring session is driving the outputs`,
      'An alarm is already waking you. Stop it before running a test.',
    );
  }
  return { ...state, testRun: { alarm: createAlarm(draft, nowMs), startedAt: nowMs } };
}

/** Ends the test when its time is up, the clock was set back, or a real alarm needs the outputs. */
export function advanceTestRun(state: AlarmState, nowMs: number): AlarmState {
  if (!state.testRun) return state;
  const elapsedMs = nowMs - state.testRun.startedAt;
  const isOver = elapsedMs < 0 || elapsedMs >= TEST_DURATION_MS;
  return isOver || isRealAlarmPerceptible(state, nowMs) ? { ...state, testRun: null } : state;
}
