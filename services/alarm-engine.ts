/** The one path from any event to the speaker: transition, advance, outputs, storage, system. */
import { Mutex } from 'async-mutex';

import {
  advanceRingSessions,
  getNextTransitionAtMs,
  type AdvanceContext,
} from '@/domain/advance-ring-sessions';
import { createAlarmState, hasLostAllAlarms, type AlarmState } from '@/domain/alarm-state';
import { UNKNOWN_BATTERY_STATUS } from '@/domain/battery-guard';
import { UserFacingError } from '@/domain/errors';
import type { TimeContext } from '@/domain/local-time';
import type { CollectionName } from '@/domain/settings';
import { advanceTestRun, getNextTestTransitionAtMs } from '@/domain/test-run';
import { getWakeUpView } from '@/domain/wake-up-view';

import { attemptAction } from './attempt';
import { createOutputDriver } from './output-driver';
import type { Ports } from './ports';
import type { SnapshotStore } from './snapshot-store';
import { createStateStore } from './state-store';
import { publishDisplays, publishTriggers, reportMissedRings } from './system-publisher';
import { readTimeContext } from './time-context';

type Transition = (state: AlarmState, time: TimeContext) => AlarmState;

export interface AlarmEngine {
  /**
   * Applies a user's edit of `collection`. It takes effect only once it is written, and rejects
   * otherwise. Resolves with the new state while the system is still being told about it.
   */
  applyEdit(collection: CollectionName, transition: Transition): Promise<AlarmState>;
  /** Applies `transition` at once, whether or not it can be written, and tells the system. */
  applyTransition(transition: Transition): Promise<void>;
  /** Brings everything up to date with the clock. Never rejects. */
  reconcile(): Promise<void>;
  handleTick(): Promise<void>;
  refreshScreen(): void;
}

export function createAlarmEngine(ports: Ports, snapshots: SnapshotStore): AlarmEngine {
  const { clock, system } = ports;
  const store = createStateStore(ports);
  const stateMutex = new Mutex();
  /** Separate from `stateMutex`, so that a slow scheduler never delays a dismissal. */
  const publishMutex = new Mutex();
  const outputs = createOutputDriver(ports, (transition) => {
    void attemptAction(system, 'record playback', () => applyTransition(transition));
  });

  let nextTransitionAtMs = 0;
  let hasUnsavedChanges = false;
  /** True while the triggers of alarms that storage has lost are all that can wake the user. */
  let areTriggersFrozen = false;

  async function loadState(): Promise<AlarmState> {
    const snapshot = snapshots.getSnapshot();
    if (snapshot.status === 'ready') return snapshot.state;
    try {
      const stored = await store.load();
      areTriggersFrozen = hasLostAllAlarms(stored);
      return createAlarmState(stored);
    } catch (cause) {
      snapshots.update({ status: 'unavailable' });
      throw new UserFacingError('Cannot read storage', 'Your alarms couldn’t be loaded.', {
        cause,
      });
    }
  }

  async function readAdvanceContext(): Promise<AdvanceContext> {
    const [battery = UNKNOWN_BATTERY_STATUS, stoppedOccurrenceIds = []] = await Promise.all([
      attemptAction(system, 'read battery', ports.battery.getStatus),
      attemptAction(system, 'read stopped occurrences', ports.scheduler.getStoppedOccurrenceIds),
    ]);
    return { ...readTimeContext(clock), battery, stoppedOccurrenceIds };
  }

  async function saveEdit(state: AlarmState, collection: CollectionName): Promise<void> {
    try {
      await store.saveCollection(state, collection);
    } catch (cause) {
      throw new UserFacingError(
        `Cannot write collection=${collection}`,
        'That couldn’t be saved. Check that the phone has free space, then try again.',
        { cause },
      );
    }
    if (collection === 'alarms' || !hasLostAllAlarms(state)) areTriggersFrozen = false;
  }

  async function updateAlarmState(
    transition: Transition,
    editedCollection?: CollectionName,
  ): Promise<AlarmState> {
    const loadedState = await loadState();
    const context = await readAdvanceContext();
    const before = advanceRingSessions(loadedState, context);
    const changedState = transition(before.state, context);
    const after =
      changedState === before.state
        ? { state: changedState, missedRings: [] }
        : advanceRingSessions(changedState, context);
    const state = advanceTestRun(after.state, context.nowMs);
    if (editedCollection) await saveEdit(state, editedCollection);

    nextTransitionAtMs = Math.min(
      getNextTransitionAtMs(state, context),
      state.testRun ? getNextTestTransitionAtMs(state.testRun, context.nowMs) : Infinity,
    );
    await outputs.setState(state);
    snapshots.update({ status: 'ready', state, wakeUpView: getWakeUpView(state, context.nowMs) });

    // A miss is reported before it is stored, so a kill in between repeats the report.
    const missedRings = [...before.missedRings, ...after.missedRings];
    await reportMissedRings(ports, missedRings, state.settings.use24h);
    hasUnsavedChanges = !(await store.saveAll(state));
    return state;
  }

  async function publishState(): Promise<void> {
    const { status, state, hasSchedulingFailed } = snapshots.getSnapshot();
    // A read that throws is not an empty store, so no trigger is cancelled.
    if (status !== 'ready') return;

    const options = { confirmedAtMs: outputs.getConfirmedAtMs(), hasUnsavedChanges };
    const [isScheduled] = await Promise.all([
      areTriggersFrozen || publishTriggers(ports, state, options),
      publishDisplays(ports, state),
    ]);
    const hasFailed = !isScheduled;
    if (hasFailed !== hasSchedulingFailed) snapshots.update({ hasSchedulingFailed: hasFailed });
    // The wake lock is held until the last queued update has been published.
    if (!stateMutex.isLocked() && snapshots.getSnapshot().state === state) outputs.stopIdleTicker();
  }

  async function queuePublish(): Promise<void> {
    await attemptAction(system, 'publish state', () => publishMutex.runExclusive(publishState));
  }

  async function applyEdit(
    collection: CollectionName,
    transition: Transition,
  ): Promise<AlarmState> {
    try {
      return await stateMutex.runExclusive(() => updateAlarmState(transition, collection));
    } finally {
      void queuePublish();
    }
  }

  async function applyTransition(transition: Transition): Promise<void> {
    try {
      await stateMutex.runExclusive(() => updateAlarmState(transition));
    } finally {
      await queuePublish();
    }
  }

  async function reconcile(): Promise<void> {
    await attemptAction(system, 'reconcile', () => applyTransition((state) => state));
  }

  async function handleTick(): Promise<void> {
    const isPlaybackConfirmed = outputs.handleTick();
    if (clock.getNowMs() >= nextTransitionAtMs && !stateMutex.isLocked()) {
      await reconcile();
    } else if (isPlaybackConfirmed) {
      await queuePublish();
    }
  }

  return {
    applyEdit,
    applyTransition,
    reconcile,
    handleTick,
    refreshScreen: outputs.refreshScreen,
  };
}
