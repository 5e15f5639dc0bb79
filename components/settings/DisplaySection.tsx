import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useEditableSettings } from '@/components/settings/use-editable-settings';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';

const TIME_FORMAT_OPTIONS = [
  { value: false, label: '12-hour' },
  { value: true, label: '24-hour' },
];

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySection(): ReactElement {
  const { settings, updateSettings } = useEditableSettings();
  return (
    <Section
      icon="clock"
      title="Display"
      summary={`${settings.use24h ? 24 : 12}-hour · ${settings.themeMode} theme`}
    >
      <Text style={styles.label}>Time format</Text>
      <SegmentedControl
        label="Time format"
        options={TIME_FORMAT_OPTIONS}
        value={settings.use24h}
        onChange={(use24h) => updateSettings({ use24h })}
      />
      <Text style={styles.label}>Theme</Text>
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.themeMode}
        onChange={(themeMode) => updateSettings({ themeMode })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACING.sm, marginBottom: 2 } });
