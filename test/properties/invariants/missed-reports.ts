/** Each occurrence that timed out or was found too late is reported as missed, and no other is. */
import assert from 'node:assert/strict';

import { countEvent, type Invariant, type Simulation } from '../simulation/state';

export function createMissedReportInvariant(simulation: Simulation): Invariant {
  const { model, phone } = simulation;
  const { missedNotifications } = phone.fakes.notifications;

  return ({ wasKilled }) => {
    if (missedNotifications.size === 0 && model.missedGroups.length === 0) return;
    const reportedIds = [...missedNotifications.keys()].map((id) => id.replace('missed/', ''));
    missedNotifications.clear();

    for (const reportedId of reportedIds) {
      const isMissed = model.missedGroups.flat().some((miss) => miss.occurrenceId === reportedId);
      assert(isMissed, `Reported as missed without cause: occurrenceId=${reportedId}`);
      countEvent(simulation, 'miss');
    }
    for (const group of model.missedGroups) {
      // After a kill, an occurrence that storage has not ended is missed again at the next start.
      const isStillPending = group.every(({ alarmId, day }) => {
        const alarm = model.alarms.find(({ id }) => id === alarmId);
        return wasKilled && alarm?.occurrence && !alarm.endedDays.includes(day);
      });
      const isReported = group.some(({ occurrenceId }) => reportedIds.includes(occurrenceId));
      assert(isReported || isStillPending, `Unreported miss: ${JSON.stringify(group)}`);
    }
  };
}
