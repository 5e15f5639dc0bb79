/** Counts the situations that the scenarios reach, so that a test can require each of them. */
import { getOccurrenceId, listOpenAlarms, listSameMinuteAlarms } from '../model/queries';
import { countEvent, type Invariant, type Simulation } from './state';

export function createCoverageCounter(simulation: Simulation): Invariant {
  const { model, phone } = simulation;
  const countedKeys = new Set<string>();

  function countOnce(name: string, key: string): void {
    if (countedKeys.has(name + key)) return;
    countedKeys.add(name + key);
    countEvent(simulation, name);
  }

  return ({ isAppRunning, isTestRunning }) => {
    const fallback = phone.fakes.scheduler.findSoundingFallback();
    if (fallback) countOnce('fallback tone', fallback.occurrenceId);
    if (!isAppRunning || !simulation.activity.portCallNames.has('battery.getStatus')) return;
    if (isTestRunning) countOnce('test run', String(model.testStartedAtMs));

    for (const alarm of listOpenAlarms(model)) {
      const { phase, snoozeCount, mainAtMs, preActions, isStoppedEarly } = alarm.occurrence;
      const key = `${getOccurrenceId(alarm)}/${snoozeCount}`;
      const isRinging = phase === 'ringing';
      if (isRinging) countOnce(snoozeCount === 0 ? 'ring' : 'ring after a snooze', key);
      if (isRinging && listSameMinuteAlarms(model, alarm).length > 1) countOnce('same minute', key);
      if (!isRinging && mainAtMs <= model.nowMs) countOnce('wait for another alarm', key);
      if (phase === 'snoozed') countOnce('snooze', key);
      if (phase !== 'upcoming') continue;
      if (isStoppedEarly) countOnce('stop early', key);
      if (typeof preActions.preAlarm === 'number') countOnce('music ramp', key);
      if (preActions.preAlarm === 'deferred') countOnce('music deferred', key);
      if (preActions.preAlarm === 'dropped') countOnce('music dropped', key);
    }
  };
}
