import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SwitchProps } from '@/components/ui/Switch';
import { SwitchTrack } from '@/components/ui/SwitchTrack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';

interface SwitchRowProps extends SwitchProps {
  description?: string;
}

/** A switch with a visible label. The whole row is the target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      <SwitchTrack isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  labels: { flex: 1 },
});
