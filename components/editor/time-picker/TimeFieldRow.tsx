import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import type { TimeOfDay } from '@/domain/local-time';
import { useStyles, type Theme } from '@/hooks/use-theme';

import type { TimeField } from './time-fields';

const PERIODS = [
  { label: 'AM', firstHour: 0 },
  { label: 'PM', firstHour: 12 },
];

interface TimeFieldRowProps {
  timeOfDay: TimeOfDay;
  use24h: boolean;
  activeField: TimeField;
  renderField: (field: TimeField) => ReactElement;
  onChange: (timeOfDay: TimeOfDay) => void;
}

/** The hour and minute boxes, with AM and PM beside them in 12-hour display. */
export function TimeFieldRow({
  timeOfDay,
  use24h,
  activeField,
  renderField,
  onChange,
}: TimeFieldRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const renderBox = (field: TimeField) => (
    <View style={[styles.box, field === activeField && styles.activeBox]}>
      {renderField(field)}
    </View>
  );
  return (
    <View style={styles.row}>
      {renderBox('hour')}
      <Text aria-hidden variant="time" maxFontSizeMultiplier={1} style={styles.separator}>
        :
      </Text>
      {renderBox('minute')}
      {!use24h && (
        <View role="radiogroup" aria-label="AM or PM" style={styles.periods}>
          {PERIODS.map(({ label, firstHour }) => {
            const hour = firstHour + (timeOfDay.hour % 12);
            const isSelected = hour === timeOfDay.hour;
            return (
              <Touchable
                key={label}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange({ ...timeOfDay, hour })}
                style={[styles.period, isSelected && styles.selectedPeriod]}
              >
                <Text
                  weight="medium"
                  color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                  maxFontSizeMultiplier={1.3}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center' },
    box: {
      flex: 1,
      maxWidth: 108,
      minHeight: 80,
      borderRadius: RADII.sm,
      backgroundColor: colors.surfaceContainerHigh,
    },
    activeBox: { backgroundColor: colors.primaryContainer },
    separator: { alignSelf: 'center', width: SPACING.xl, textAlign: 'center' },
    periods: {
      marginLeft: SPACING.md,
      overflow: 'hidden',
      borderRadius: RADII.sm,
      backgroundColor: colors.surfaceContainerHigh,
    },
    period: { alignItems: 'center' },
    selectedPeriod: { backgroundColor: colors.primary },
  });
