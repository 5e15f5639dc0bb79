/** What the passing of time does, whenever the app is able to run. */
import {
  findActiveAlarm,
  getOccurrenceId,
  hasRung,
  isEnabled,
  isPerceptible,
  isPreActionDue,
  listOpenAlarms,
  listSameMinuteAlarms,
} from './queries';
import { dropDuePreActions } from './ring-actions';
import { endOccurrence, scheduleAlarm } from './schedule';
import { PRE_ACTION_NAMES, RING_TIMEOUT_MS, TEST_DURATION_MS, type Model } from './state';

function endFinishedOccurrences(model: Model): void {
  const alarm = listOpenAlarms(model).find(
    ({ occurrence }) => occurrence.isFallbackStopped || occurrence.expiresAtMs <= model.nowMs,
  );
  if (!alarm) return;
  const { isFallbackStopped } = alarm.occurrence;
  if (!isFallbackStopped) {
    model.missedGroups.push(
      listSameMinuteAlarms(model, alarm).map((member) => ({
        alarmId: member.id,
        day: member.occurrence.day,
        occurrenceId: getOccurrenceId(member),
      })),
    );
  }
  endOccurrence(model, alarm);
  if (isFallbackStopped) dropDuePreActions(model);
  endFinishedOccurrences(model);
}

/** One same-minute group rings at a time; the others wait for their own 10 min. */
function startDueOccurrence(model: Model): void {
  const alarms = listOpenAlarms(model);
  const dueAlarms = alarms.filter(({ occurrence }) => occurrence.mainAtMs <= model.nowMs);
  const ringingAlarm =
    alarms.find(({ occurrence }) => occurrence.phase === 'ringing') ?? dueAlarms[0];
  if (!ringingAlarm) return;

  if (ringingAlarm.occurrence.phase !== 'ringing') {
    for (const { occurrence } of listSameMinuteAlarms(model, ringingAlarm)) {
      occurrence.phase = 'ringing';
      occurrence.expiresAtMs = model.nowMs + RING_TIMEOUT_MS;
    }
  }
  for (const { occurrence } of dueAlarms) {
    if (occurrence.phase === 'ringing') continue;
    occurrence.expiresAtMs = ringingAlarm.occurrence.expiresAtMs + RING_TIMEOUT_MS;
  }
}

function startDuePreActions(model: Model): void {
  const alarm = findActiveAlarm(model);
  if (!alarm || hasRung(alarm) || alarm.occurrence.isStoppedEarly) return;
  const { preActions } = alarm.occurrence;
  for (const name of PRE_ACTION_NAMES) {
    if (preActions[name] !== 'pending' || !isPreActionDue(model, alarm, name)) continue;
    preActions[name] = model.isBatteryLow && name !== 'flashLight' ? 'deferred' : model.nowMs;
  }
}

function endFinishedTest(model: Model): void {
  if (model.testStartedAtMs === null) return;
  const elapsedMs = model.nowMs - model.testStartedAtMs;
  const isOver = elapsedMs < 0 || elapsedMs >= TEST_DURATION_MS;
  if (isOver || isPerceptible(findActiveAlarm(model))) model.testStartedAtMs = null;
}

export function advanceModel(model: Model): void {
  for (const alarm of model.alarms.filter(isEnabled)) scheduleAlarm(model, alarm);
  endFinishedOccurrences(model);
  startDueOccurrence(model);
  startDuePreActions(model);
  endFinishedTest(model);
}
