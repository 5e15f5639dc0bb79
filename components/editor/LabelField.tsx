import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/spacing';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/typography';
import { limitLabel } from '@/domain/label';
import { MAX_LABEL_LENGTH } from '@/domain/limits';
import { useStyles, useTheme, type Theme } from '@/hooks/use-theme';

const TEXT_PADDING = 14;

interface LabelFieldProps {
  label: string;
  onChange: (changes: { label: string }) => void;
}

export const LabelField = memo(function LabelField({
  label,
  onChange,
}: LabelFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Card style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="tag" size={18} color={isFocused ? 'primary' : 'onSurfaceVariant'} />
      <View style={styles.inputFrame}>
        {/* An invisible copy sets the height, so that a long label wraps instead of scrolling. */}
        <Text aria-hidden style={styles.sizingText}>
          {label || ' '}
        </Text>
        {/* `maxLength` is not used, because it cuts a joined emoji apart. */}
        <TextInput
          aria-label="Label"
          placeholder="Label"
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          enterKeyHint="done"
          multiline
          submitBehavior="blurAndSubmit"
          value={label}
          onChangeText={(text) =>
            onChange({ label: limitLabel(text.replaceAll('\n', ' '), label) })
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <Text variant="bodySmall" color="onSurfaceVariant" isTabular>
        {`${label.length}/${MAX_LABEL_LENGTH}`}
      </Text>
    </Card>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
    },
    focusedField: { borderColor: colors.primary },
    inputFrame: { flex: 1, minHeight: MIN_TARGET_SIZE },
    sizingText: { paddingVertical: TEXT_PADDING, opacity: 0 },
    input: {
      paddingHorizontal: 0,
      paddingVertical: TEXT_PADDING,
      includeFontPadding: false,
      outlineWidth: 0,
      outlineStyle: 'solid',
      fontFamily: FONT_FAMILIES.regular,
      fontSize: TEXT_VARIANTS.body.fontSize,
      color: colors.onSurface,
    },
  });
