/** What the user does about a ring, applied to the app and to the model. */
import assert from 'node:assert/strict';

import type { Services } from '@/services/create-services';

import { findActiveAlarm, getOccurrenceId, isEnabled, isPerceptible } from '../model/queries';
import {
  dismissAlarm,
  pressVolumeKey,
  recordFallbackStop,
  snoozeAlarm,
  stopPreActions,
} from '../model/ring-actions';
import type { WakeUpAction } from '../scenario';
import { openApp, runAction } from './app-actions';
import { createDraft } from './edit-actions';
import type { Observe } from './observer';
import { countEvent, isAppRunning, selectAlarm, type Simulation } from './state';

const MODEL_ACTIONS = { dismiss: dismissAlarm, snooze: snoozeAlarm, stopPreActions };

async function stopFallbackTone(simulation: Simulation): Promise<void> {
  const { model, phone } = simulation;
  const entry = phone.fakes.scheduler.findSoundingFallback();
  const alarm = model.alarms
    .filter(isEnabled)
    .find((candidate) => getOccurrenceId(candidate) === entry?.occurrenceId);
  if (!alarm) return;
  recordFallbackStop(model, alarm);
  countEvent(simulation, 'fallback tone stopped');
  await phone.stopFallbackTone();
}

async function startTest(simulation: Simulation, { wakeUp }: Services, alarmIndex: number) {
  const { model } = simulation;
  const alarm = selectAlarm(simulation, alarmIndex);
  if (!alarm) return;
  const outcome = await runAction(simulation, wakeUp.startTest(createDraft(simulation, alarm, {})));
  const isAllowed = !isPerceptible(findActiveAlarm(model));
  if (outcome) assert.equal(outcome.status, isAllowed ? 'fulfilled' : 'rejected');
  if (isAllowed) model.testStartedAtMs = model.nowMs;
}

export async function runWakeUpAction(
  simulation: Simulation,
  observe: Observe,
  action: WakeUpAction,
): Promise<void> {
  const { model } = simulation;
  if (action.type === 'stopFallbackTone') return stopFallbackTone(simulation).then(observe);
  if (action.type === 'pressVolumeKey' && !isAppRunning(simulation)) return;

  const services = await openApp(simulation, observe);
  const alarm = findActiveAlarm(model);
  if (!services || action.type === 'openApp') return;
  if (action.type === 'startTest') {
    await startTest(simulation, services, action.alarmIndex);
  } else if (action.type === 'stopTest') {
    await runAction(simulation, services.wakeUp.stopTest());
    model.testStartedAtMs = null;
  } else if (action.type === 'pressVolumeKey') {
    await runAction(simulation, simulation.phone.fakes.volumeKeys.press());
    if (alarm?.occurrence.phase === 'ringing') {
      countEvent(simulation, `volume key: ${alarm.options.volumeKeyAction}`);
      pressVolumeKey(model, alarm);
    }
  } else if (alarm) {
    if (action.type === 'dismiss') countEvent(simulation, `dismiss ${alarm.occurrence.phase}`);
    await runAction(simulation, services.wakeUp[action.type](getOccurrenceId(alarm)));
    MODEL_ACTIONS[action.type](model, alarm);
  }
  await observe();
}
