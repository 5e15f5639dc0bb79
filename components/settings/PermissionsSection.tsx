import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSystemSettings } from '@/components/alarm-actions/use-system-settings';
import { PermissionRow } from '@/components/settings/PermissionRow';
import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/spacing';
import { PERMISSION_NAMES, type PermissionName } from '@/domain/permissions';
import { usePermissionStatus } from '@/hooks/use-device';
import { useServices } from '@/hooks/use-services';

const PERMISSION_TEXTS: Record<PermissionName, { title: string; consequence: string }> = {
  exactAlarms: { title: 'Exact alarms', consequence: 'Alarms can’t ring' },
  notifications: { title: 'Notifications', consequence: 'Alarms can’t ring' },
  lockScreen: { title: 'Display over lock screen', consequence: 'The light can’t come on' },
  camera: { title: 'Camera for flash', consequence: 'Only needed for the flash light' },
  batteryExemption: { title: 'Battery optimisation', consequence: 'May delay the music' },
};

function formatSummary(refusedCount: number): string {
  if (refusedCount === 0) return 'All allowed';
  return refusedCount === 1 ? '1 needs attention' : `${refusedCount} need attention`;
}

export function PermissionsSection(): ReactElement {
  const { isTorchAvailable } = useServices();
  const openSystemSettings = useSystemSettings();
  const status = usePermissionStatus();
  const names = PERMISSION_NAMES.filter((name) => name !== 'camera' || isTorchAvailable());
  const summary = status
    ? formatSummary(names.filter((name) => !status.granted[name]).length)
    : 'Checking…';

  return (
    <Section icon="shield" title="Permissions" summary={summary} isInitiallyOpen>
      <Divider style={styles.divider} />
      {status &&
        names.map((name) => (
          <PermissionRow
            key={name}
            {...PERMISSION_TEXTS[name]}
            isGranted={status.granted[name]}
            onPress={() => openSystemSettings(name)}
          />
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({ divider: { marginBottom: SPACING.xs } });
