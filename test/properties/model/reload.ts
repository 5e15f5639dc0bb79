/**
 * A kill between two writes, or after a refused write, loses what was only in memory. The model
 * then takes its progress from storage, which may be behind it and never ahead of it.
 */
import assert from 'node:assert/strict';

import type { Alarm } from '@/domain/alarm';
import type { StoredState } from '@/domain/alarm-state';
import type { RingSession } from '@/domain/ring-session';

import { parseDay } from './calendar';
import { getOccurrenceId, isEnabled } from './queries';
import {
  createOccurrence,
  LIST_NAMES,
  PRE_ACTION_NAMES,
  type Model,
  type ModelAlarm,
  type Occurrence,
} from './state';

function reloadSession(occurrence: Occurrence, session: RingSession): void {
  if (session.state === 'dismissed' || session.state === 'missed') return;
  if (session.state === 'main') occurrence.phase = 'ringing';
  if (session.state === 'snoozed') occurrence.phase = 'snoozed';
  occurrence.mainAtMs = session.scheduledMainAt;
  occurrence.expiresAtMs = session.expiresAt;
  occurrence.openedAtMs = session.startedAt;
  occurrence.snoozeCount = session.snoozeCount;
  occurrence.snoozedAtMs = session.snoozedAt;
  occurrence.isStoppedEarly = session.isStoppedEarly;
  for (const name of PRE_ACTION_NAMES) {
    const progress = session.preActions[name];
    occurrence.preActions[name] =
      progress.status === 'running' ? progress.startedAt : progress.status;
  }
}

function reloadAlarm(alarm: ModelAlarm, stored: Alarm): void {
  const endedDays = stored.endedDates.map(parseDay);
  if (alarm.occurrence) {
    const hasEnded = !stored.enabled || endedDays.includes(alarm.occurrence.day);
    assert(!hasEnded, `Storage has ended an occurrence that is still pending: alarmId=${alarm.id}`);
  }
  alarm.endedDays = endedDays;
  alarm.skippedDay = stored.skippedDate === null ? null : parseDay(stored.skippedDate);
  alarm.occurrence =
    stored.nextFireDate === null || stored.nextFireAt === null
      ? null
      : createOccurrence(parseDay(stored.nextFireDate), stored.nextFireAt);

  for (const name of LIST_NAMES) {
    const { nextTrackIndex, lastPlayed } = stored[name];
    const title = alarm.lists[name].titles.find((other) => other === lastPlayed?.trackId) ?? null;
    alarm.lists[name].nextIndex = nextTrackIndex;
    alarm.lists[name].lastPlayed = lastPlayed && { occurrenceId: lastPlayed.occurrenceId, title };
  }
}

export function reloadModel(model: Model, state: StoredState): void {
  for (const alarm of model.alarms) {
    const stored = state.alarms.find(({ id }) => id === alarm.id);
    assert(stored, `Storage has lost alarmId=${alarm.id}`);
    reloadAlarm(alarm, stored);
    if (!isEnabled(alarm)) continue;
    const occurrenceId = getOccurrenceId(alarm);
    const session = state.ringSessions.find((other) => other.occurrenceId === occurrenceId);
    if (session) reloadSession(alarm.occurrence, session);
  }
}
