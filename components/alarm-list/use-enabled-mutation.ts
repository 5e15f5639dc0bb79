import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAlarmActions } from '@/components/alarm-actions/use-alarm-actions';
import { useServices } from '@/hooks/use-services';
import type { SaveResult } from '@/services/alarm-service';

export interface EnabledChange {
  alarmId: string;
  enabled: boolean;
}

/** Switches an alarm on or off, and shows the result or the failure. */
export function useEnabledMutation(): UseMutationResult<SaveResult, Error, EnabledChange> {
  const { alarms } = useServices();
  const { showSaveResult, showError } = useAlarmActions();
  return useMutation({
    // Switching on first awaits the permissions. The scope keeps a later "off" from overtaking it.
    scope: { id: 'setEnabled' },
    mutationFn: ({ alarmId, enabled }: EnabledChange) => alarms.setEnabled(alarmId, enabled),
    onSuccess: (result) => showSaveResult(result),
    onError: (error, { alarmId }) => showError(`set enabled of alarmId=${alarmId}`, error),
  });
}
