import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsImporting } from '@/components/alarm-config/use-media-import';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

interface EditorFooterProps {
  isBusy: boolean;
  onTest: () => void;
  onSave: () => void;
}

export const EditorFooter = memo(function EditorFooter({
  isBusy,
  onTest,
  onSave,
}: EditorFooterProps): ReactElement {
  const styles = useStyles(createStyles);
  const isImporting = useIsImporting();
  const isDisabled = isBusy || isImporting;
  return (
    <View style={styles.footer}>
      <Button
        variant="tonal"
        size="large"
        icon="play"
        label="Test"
        accessibilityHint="Plays the whole alarm in 30 seconds"
        disabled={isDisabled}
        onPress={onTest}
      />
      <Button
        size="large"
        label={isImporting ? 'Adding…' : 'Save'}
        disabled={isDisabled}
        onPress={onSave}
        style={styles.saveButton}
      />
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    footer: {
      flexDirection: 'row',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
    },
    saveButton: { flex: 1 },
  });
