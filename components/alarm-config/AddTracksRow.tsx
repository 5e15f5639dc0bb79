import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

import { PREVIEW_CIRCLE_SIZE } from './PreviewButton';

interface AddTracksRowProps {
  /** The number of tracks that the running import has added, or null if none is running. */
  importedCount: number | null;
  onPress: () => void;
}

/** The "Add tracks" button, which the progress of an import replaces. */
export const AddTracksRow = memo(function AddTracksRow({
  importedCount,
  onPress,
}: AddTracksRowProps): ReactElement {
  const { colors } = useTheme();
  if (importedCount !== null) {
    return (
      <View role="status" aria-live="polite" style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.icon} />
        <Text color="onSurfaceVariant" isTabular style={styles.label}>
          {importedCount > 0 ? `Adding tracks… ${importedCount} done` : 'Adding tracks…'}
        </Text>
      </View>
    );
  }
  return (
    <Touchable aria-label="Add tracks" onPress={onPress} style={styles.row}>
      <View style={styles.icon}>
        <Icon name="plus" color="primary" />
      </View>
      <Text weight="medium" color="primary" style={styles.label}>
        Add tracks
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TARGET_SIZE },
  icon: { width: PREVIEW_CIRCLE_SIZE, alignItems: 'center' },
  label: { flex: 1 },
});
