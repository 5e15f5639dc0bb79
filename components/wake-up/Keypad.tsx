import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useControlMetrics } from '@/components/wake-up/control-metrics';
import { ControlText } from '@/components/wake-up/ControlText';
import { RADII } from '@/constants/spacing';
import type { ControlColors } from '@/domain/wake-up-colors';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  colors: ControlColors;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

/** The app's own keypad, because the system keyboard would cover Snooze. */
export function Keypad({ colors, onDigit, onDelete, onSubmit }: KeypadProps): ReactElement {
  const metrics = useControlMetrics();
  const gap = metrics.gap / 2;
  const keyStyle = [
    styles.key,
    { height: metrics.keyHeight, backgroundColor: colors.containerHigh },
  ];

  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable key={digit} style={keyStyle} onPress={() => onDigit(digit)}>
      <ControlText variant="headline" maxFontSizeMultiplier={1.2} color={colors.onContainer}>
        {digit}
      </ControlText>
    </Touchable>
  );

  return (
    <View style={{ gap }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} style={[styles.row, { gap }]}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={[styles.row, { gap }]}>
        <Touchable aria-label="Delete digit" style={keyStyle} onPress={onDelete}>
          <Icon name="delete" size={24} style={{ color: colors.onContainer }} />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label="Check answer"
          style={[keyStyle, { backgroundColor: colors.accent }]}
          onPress={onSubmit}
        >
          <Icon name="check" size={26} style={{ color: colors.onAccent }} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', borderRadius: RADII.md },
});
