import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { ColorRole } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

type ButtonVariant = 'filled' | 'tonal' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { container?: ColorRole; content: ColorRole }> = {
  filled: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'surfaceContainerHigh', content: 'onSurface' },
  text: { content: 'primary' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** The pill is 38, 48 or 56 dp high. The target is never under 48 dp. */
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  /** Overrides the color of the label and icon with a color value. */
  contentColor?: string;
}

export function Button({
  label,
  variant = 'filled',
  size = 'medium',
  icon,
  contentColor,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = VARIANT_COLORS[variant];
  const color = contentColor ?? colors[content];
  return (
    <Touchable {...touchableProps}>
      <View
        style={[
          styles.pill,
          styles[size],
          container && { backgroundColor: colors[container] },
          variant === 'text' && styles.textPill,
        ]}
      >
        {icon && <Icon name={icon} style={{ color }} />}
        <Text
          variant={size === 'small' ? 'bodySmall' : 'body'}
          weight={container ? 'semibold' : 'medium'}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  small: { minHeight: 38, paddingHorizontal: 20 },
  medium: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.xl },
  large: { minHeight: 56, paddingHorizontal: SPACING.xl },
  textPill: { paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
