import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AlarmConfigSections } from '@/components/alarm-config/AlarmConfigSections';
import { StorageGate } from '@/components/alarm-list/StorageGate';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { useDefaultsDraft } from '@/components/settings/use-defaults-draft';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useRetainedFiles } from '@/hooks/use-retained-files';

function DefaultsForm(): ReactElement {
  const [draft, updateDraft] = useDefaultsDraft();
  useRetainedFiles();
  return <AlarmConfigSections config={draft} onChange={updateDraft} />;
}

export function DefaultsScreen(): ReactElement {
  return (
    <SettingsPage title="Alarm defaults" parentHref="/settings">
      <StorageGate>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.note}>
          Every new alarm starts like this. The alarms you already have don’t change.
        </Text>
        <DefaultsForm />
      </StorageGate>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
