import { useMutation } from '@tanstack/react-query';

import { useAlarmActions } from '@/components/alarm-actions/use-alarm-actions';
import type { Settings } from '@/domain/settings';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-snapshot';

interface EditableSettings {
  /** Includes the change that is being stored. A failed change reverts, with a toast. */
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export function useEditableSettings(): EditableSettings {
  const storedSettings = useSettings();
  const { updateSettings } = useServices();
  const { showError } = useAlarmActions();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(changes),
    onError: (error) => showError('update settings', error),
  });
  return {
    settings: isPending ? { ...storedSettings, ...variables } : storedSettings,
    updateSettings: mutate,
  };
}
