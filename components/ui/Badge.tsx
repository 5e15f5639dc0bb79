import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorRole } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

export type BadgeTone = 'music' | 'light' | 'flash' | 'neutral' | 'error';

const TONE_COLORS: Record<BadgeTone, { container: ColorRole; content: ColorRole }> = {
  music: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
  light: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  flash: { container: 'tertiaryContainer', content: 'onTertiaryContainer' },
  neutral: { container: 'surfaceContainerHigh', content: 'onSurface' },
  error: { container: 'errorContainer', content: 'onErrorContainer' },
};

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={12} color={content} />}
      <Text variant="badge" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
