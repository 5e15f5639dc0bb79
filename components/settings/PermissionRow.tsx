import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

/** "Fix" wraps below the labels when it would leave them less than this width, in dp. */
const MIN_LABELS_WIDTH = 110;

interface PermissionRowProps {
  title: string;
  /** What goes wrong while the permission is not granted. */
  consequence: string;
  isGranted: boolean;
  onPress: () => void;
}

/** The whole row is the button, so "Fix" is only drawn as one. */
export function PermissionRow({
  title,
  consequence,
  isGranted,
  onPress,
}: PermissionRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={isGranted ? `${title}, Allowed` : `Fix ${title}, ${consequence}`}
      accessibilityHint="Opens the phone’s settings"
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isGranted ? 'check-circle' : 'alert-circle'}
        color={isGranted ? 'success' : 'error'}
        style={styles.icon}
      />
      <View style={styles.body}>
        <View style={[styles.labels, { flexBasis: MIN_LABELS_WIDTH * fontScale }]}>
          <Text>{title}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {isGranted ? 'Allowed' : consequence}
          </Text>
        </View>
        {!isGranted && (
          <View style={styles.fixPill}>
            <Text variant="bodySmall" weight="semibold" color="onPrimary">
              Fix
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
    icon: { width: 40, textAlign: 'center' },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: SPACING.sm,
    },
    labels: { flexGrow: 1, flexShrink: 1 },
    fixPill: {
      minHeight: 38,
      justifyContent: 'center',
      paddingHorizontal: 20,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });
