import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group whose segments wrap onto further lines when their labels do not fit. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="bodySmall"
                weight="medium"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginVertical: SPACING.xs,
      paddingHorizontal: SPACING.xs,
      borderRadius: MIN_TARGET_SIZE / 2,
      backgroundColor: colors.surfaceContainer,
    },
    segment: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.xs },
    pill: {
      minHeight: MIN_TARGET_SIZE - 2 * SPACING.xs,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
      borderRadius: RADII.card,
      backgroundColor: colors.surfaceContainer,
    },
    selectedPill: { backgroundColor: colors.primary },
  });
