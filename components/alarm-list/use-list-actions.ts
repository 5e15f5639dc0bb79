import { router } from 'expo-router';
import { useMemo } from 'react';

import { useAlarmActions } from '@/components/alarm-actions/use-alarm-actions';
import { assertAlarmCapacity } from '@/domain/alarm-transitions';
import { useServices } from '@/hooks/use-services';

interface ListActions {
  /** Opens the editor for a new alarm, or refuses at the alarm limit. */
  addAlarm(): void;
  editAlarm(alarmId: string): void;
  /** Shows the wake-up screen of a snoozed or music-only ring. */
  openRing(occurrenceId: string): void;
  setSkipNext(alarmId: string, skipNext: boolean): void;
}

/** Each action shows its own failure. `router.navigate` opens one editor on a double tap. */
export function useListActions(): ListActions {
  const { alarms, wakeUp, getSnapshot } = useServices();
  const { showError } = useAlarmActions();

  return useMemo(
    () => ({
      addAlarm: () => {
        try {
          assertAlarmCapacity(getSnapshot().state);
          router.navigate('/alarm/new');
        } catch (error) {
          showError('add alarm', error);
        }
      },
      editAlarm: (id) => router.navigate({ pathname: '/alarm/[id]', params: { id } }),
      openRing: (occurrenceId) => {
        wakeUp
          .open(occurrenceId)
          .catch((error: unknown) => showError(`open occurrenceId=${occurrenceId}`, error));
      },
      setSkipNext: (alarmId, skipNext) => {
        alarms
          .setSkipNext(alarmId, skipNext)
          .catch((error: unknown) => showError(`set skipNext of alarmId=${alarmId}`, error));
      },
    }),
    [alarms, wakeUp, getSnapshot, showError],
  );
}
