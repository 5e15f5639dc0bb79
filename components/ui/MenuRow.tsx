import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';

interface MenuRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** A non-interactive element at the end of the row, such as a check mark. */
  trailing?: ReactNode;
}

export function MenuRow({
  icon,
  label,
  description,
  isDestructive = false,
  trailing,
  ...touchableProps
}: MenuRowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      style={styles.row}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={isDestructive ? 'error' : 'primary'} />
      <View style={styles.labels}>
        <Text color={isDestructive ? 'error' : 'onSurface'}>{label}</Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 56,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
});
