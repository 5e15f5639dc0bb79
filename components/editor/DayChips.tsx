import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/spacing';
import { WEEKDAY_ABBREVIATIONS, WEEKDAY_NAMES } from '@/domain/format';
import { useStyles, type Theme } from '@/hooks/use-theme';

/** The space between a chip and the edge of its target. */
const CHIP_INSET = 3;
const ROW_MARGIN = SPACING.lg - CHIP_INSET;

interface DayChipsProps {
  repeatDays: number[];
  onChange: (changes: { repeatDays: number[] }) => void;
}

export const DayChips = memo(function DayChips({
  repeatDays,
  onChange,
}: DayChipsProps): ReactElement {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width - 2 * ROW_MARGIN >= WEEKDAY_NAMES.length * MIN_TARGET_SIZE * fontScale;

  function toggleRepeatDay(day: number) {
    const otherDays = repeatDays.filter((otherDay) => otherDay !== day);
    onChange({ repeatDays: repeatDays.includes(day) ? otherDays : [...otherDays, day].sort() });
  }

  return (
    <View role="group" aria-label="Repeat" style={[styles.row, !fitsOneRow && styles.wrappedRow]}>
      {WEEKDAY_NAMES.map((name, day) => {
        const isSelected = repeatDays.includes(day);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => toggleRepeatDay(day)}
            style={fitsOneRow ? styles.rowTarget : styles.wrappedTarget}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text
                variant="bodySmall"
                weight="medium"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              >
                {WEEKDAY_ABBREVIATIONS[day]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -CHIP_INSET },
    wrappedRow: { flexWrap: 'wrap' },
    rowTarget: { flex: 1, padding: CHIP_INSET },
    wrappedTarget: { width: '25%', padding: CHIP_INSET },
    chip: {
      minHeight: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceContainerHigh,
    },
    selectedChip: { backgroundColor: colors.primary },
  });
