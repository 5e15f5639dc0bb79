import { useAlarmActions } from '@/components/alarm-actions/use-alarm-actions';
import type { SystemSettingsPage } from '@/domain/permissions';
import { useServices } from '@/hooks/use-services';

/** Returns a function that opens a page of the system's settings and reports a failure. */
export function useSystemSettings(): (page: SystemSettingsPage) => void {
  const { permissions } = useServices();
  const { showError } = useAlarmActions();
  return (page) => {
    permissions
      .openSystemSettings(page)
      .catch((error: unknown) => showError(`open system settings page=${page}`, error));
  };
}
