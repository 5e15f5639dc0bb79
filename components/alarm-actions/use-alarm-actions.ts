import { useMemo } from 'react';

import { useToast } from '@/components/ui/Toast';
import { SECOND_MS } from '@/domain/durations';
import { getUserMessage } from '@/domain/errors';
import { formatCountdown, formatTimeOfDay } from '@/domain/format';
import { useDeviceRefresh } from '@/hooks/use-device';
import { useServices } from '@/hooks/use-services';
import type { PendingDeletion, SaveResult } from '@/services/alarm-service';

const UNDO_DURATION_MS = 5 * SECOND_MS;

export interface AlarmActions {
  /** Says when the alarm rings, or why it stayed off, and reads the permissions again. */
  showSaveResult(result: SaveResult): void;
  /**
   * Deletes the alarm and offers Undo, also after the calling screen has closed.
   * Never rejects: a failure is shown in a toast and resolves to false.
   */
  deleteAlarm(alarmId: string): Promise<boolean>;
  /** Logs that `operation` failed and shows the user's message for `error` in a toast. */
  showError(operation: string, error: unknown): void;
}

/** The returned object keeps its identity between renders. */
export function useAlarmActions(): AlarmActions {
  const { alarms, getSnapshot, logError } = useServices();
  const { showToast } = useToast();
  const refreshDevice = useDeviceRefresh();

  return useMemo(() => {
    function showError(operation: string, error: unknown): void {
      logError(operation, error);
      showToast({ message: getUserMessage(error) });
    }

    function showSaveResult({ ringsInMs, isAwaitingPermission }: SaveResult): void {
      void refreshDevice();
      if (isAwaitingPermission) {
        showToast({ message: 'Alarm saved, but it stays off until you allow it to ring' });
      } else if (ringsInMs !== null) {
        showToast({ message: `Alarm set for ${formatCountdown(ringsInMs)} from now` });
      }
    }

    async function undoDeletion(deletion: PendingDeletion): Promise<void> {
      try {
        await deletion.undo();
      } catch (error) {
        offerUndo(deletion);
        showError(`restore alarmId=${deletion.alarm.id}`, error);
      }
    }

    function offerUndo(deletion: PendingDeletion): void {
      const { use24h } = getSnapshot().state.settings;
      showToast({
        message: `${formatTimeOfDay(deletion.alarm, use24h)} alarm deleted`,
        durationMs: UNDO_DURATION_MS,
        action: { label: 'Undo', onPress: () => void undoDeletion(deletion) },
        onHide: (wasUndone) => {
          if (!wasUndone) void deletion.finalize();
        },
      });
    }

    async function deleteAlarm(alarmId: string): Promise<boolean> {
      try {
        const deletion = await alarms.delete(alarmId);
        if (deletion) offerUndo(deletion);
        return true;
      } catch (error) {
        showError(`delete alarmId=${alarmId}`, error);
        return false;
      }
    }

    return { showSaveResult, deleteAlarm, showError };
  }, [alarms, getSnapshot, logError, refreshDevice, showToast]);
}
