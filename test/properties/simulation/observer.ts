/** Brings the model up to the phone's clock after each event, and checks every invariant. */
import { setImmediate as waitUntilIdle } from 'node:timers/promises';

import { createInvariants } from '../invariants';
import { advanceModel } from '../model/advance';
import {
  findActiveAlarm,
  getOccurrenceId,
  getSoundingListName,
  isEnabled,
  listPhaseTimesMs,
} from '../model/queries';
import { reloadModel } from '../model/reload';
import { recordFallbackStop } from '../model/ring-actions';
import type { Model } from '../model/state';
import { createCoverageCounter } from './coverage';
import { canAppRun, countEvent, isAppRunning, type ExpectedSound, type Simulation } from './state';

/** Waits until the app is idle, and then checks the invariants against the fakes. */
export type Observe = () => Promise<void>;

const BATTERY_THRESHOLD_PCT = 20;

function getExpectedSound(model: Model): ExpectedSound | null {
  const alarm = findActiveAlarm(model);
  const listName = getSoundingListName(alarm);
  return alarm && listName ? { alarm, listName, occurrenceId: getOccurrenceId(alarm) } : null;
}

function recordPortCall(simulation: Simulation, callName: string): void {
  const { phone, faults, activity } = simulation;
  activity.portCallNames.add(callName);
  if (callName === 'storage.setItem' && phone.fakes.storage.isWriteFailing) {
    simulation.hasRefusedWrite = true;
    countEvent(simulation, 'fault: write refused');
  }
  if (!faults.pendingKill || !callName.startsWith(faults.pendingKill.prefix)) return;
  if (faults.pendingKill.count-- > 0) return;
  faults.pendingKill = null;
  activity.killKind = 'midStep';
  countEvent(simulation, `fault: kill before ${callName.split('.')[0]} call`);
  phone.operatingSystem.killProcess();
}

/** Copies the inputs that the app reads from the phone. */
function syncModelInputs({ model, phone }: Simulation): void {
  const { clock, battery } = phone.fakes;
  const { levelPct, isUnplugged } = battery.status;
  model.nowMs = clock.nowMs;
  model.timeZone = clock.timeZone;
  model.isBatteryLow =
    !battery.isFailing && isUnplugged && levelPct !== null && levelPct < BATTERY_THRESHOLD_PCT;
}

/** Advances the model if the app ran or had to. Returns true if it had to. */
function syncModelWithApp(simulation: Simulation): boolean {
  const { model, phone, faults, activity } = simulation;
  const { nowMs } = phone.fakes.clock;
  const hasPhaseChanged = listPhaseTimesMs(model).some(
    (atMs) => model.nowMs < atMs && atMs <= nowMs,
  );
  const isWakeUpRequired =
    hasPhaseChanged &&
    canAppRun(simulation) &&
    !simulation.hasFailedUpdate &&
    !simulation.isAppStateStale &&
    !simulation.isPlanStale &&
    (faults.withholding?.kind ?? 'ring') === 'ring';
  // The app reads the battery each time it brings its state up to date.
  const hasReconciled = activity.portCallNames.has('battery.getStatus');
  const hasTicked = activity.portCallNames.has('ticker.acknowledgeTick');

  if (hasReconciled || hasTicked || isWakeUpRequired) {
    syncModelInputs(simulation);
    advanceModel(model);
    simulation.isAppStateStale = false;
  } else if (hasPhaseChanged) {
    simulation.isAppStateStale = true;
  }
  if (!canAppRun(simulation)) simulation.hasFailedUpdate = true;
  if (isAppRunning(simulation)) {
    simulation.isPlanStale = false;
    simulation.hasFailedUpdate = false;
    if (hasReconciled && !phone.fakes.storage.isWriteFailing) simulation.hasRefusedWrite = false;
  }
  return isWakeUpRequired;
}

function discardUnsavedProgress(simulation: Simulation): void {
  const { model, phone } = simulation;
  reloadModel(model, phone.getState());
  for (const alarm of model.alarms.filter(isEnabled)) {
    const { stoppedOccurrenceIds } = phone.fakes.scheduler;
    if (stoppedOccurrenceIds.includes(getOccurrenceId(alarm))) recordFallbackStop(model, alarm);
  }
  simulation.isAppStateStale = true;
  simulation.hasFailedUpdate = true;
  simulation.isPlanStale ||= simulation.hasRefusedWrite;
  simulation.hasRefusedWrite = false;
  countEvent(simulation, 'fault: kill with unsaved progress');
}

export function createObserver(simulation: Simulation): Observe {
  const { model, phone, activity } = simulation;
  const invariants = [...createInvariants(simulation), createCoverageCounter(simulation)];
  phone.operatingSystem.observePortCall = (callName) => recordPortCall(simulation, callName);

  return async () => {
    await waitUntilIdle();
    const isWakeUpRequired = syncModelWithApp(simulation);
    const wasKilled = activity.killKind !== null;
    const isTestRunning = model.testStartedAtMs !== null;
    const expectedSound = getExpectedSound(model);
    if (wasKilled) model.testStartedAtMs = null;
    if (activity.killKind === 'midStep' || (wasKilled && simulation.hasRefusedWrite)) {
      discardUnsavedProgress(simulation);
    }
    const observation = {
      isAppRunning: isAppRunning(simulation),
      mustMatchModel: !wasKilled && (isWakeUpRequired || isAppRunning(simulation)),
      wasKilled,
      isTestRunning,
      expectedSound,
    };
    for (const checkInvariant of invariants) checkInvariant(observation);
    model.missedGroups = [];
    activity.portCallNames.clear();
    activity.killKind = null;
  };
}
