import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/spacing';

import { computeDialPoint, isOnInnerRing, type DialScale } from './dial-geometry';

/** Twelve targets of 48 dp do not fit on the inner ring. Keyboard entry is the alternative. */
const INNER_TARGET_SIZE = 36;

interface DialNumberProps extends DialScale {
  value: number;
  isOnKnob: boolean;
  onPress: (value: number) => void;
}

/** Memoized, so that a drag renders only the numbers that the knob reaches or leaves. */
export const DialNumber = memo(function DialNumber({
  value,
  isOnKnob,
  onPress,
  ...scale
}: DialNumberProps): ReactElement {
  const { x, y } = computeDialPoint(scale, value);
  const isHour = scale.field === 'hour';
  const isInner = isOnInnerRing(scale, value);
  const size = isInner ? INNER_TARGET_SIZE : MIN_TARGET_SIZE;
  const restingColor = isInner ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Touchable
      aria-label={`${value} ${isHour ? 'o’clock' : 'minutes'}`}
      onPress={() => onPress(value)}
      style={[
        styles.number,
        { left: x - size / 2, top: y - size / 2, minWidth: size, minHeight: size },
      ]}
    >
      <Text
        variant={isInner ? 'bodySmall' : 'body'}
        weight={isOnKnob ? 'semibold' : 'regular'}
        color={isOnKnob ? 'onPrimary' : restingColor}
        maxFontSizeMultiplier={1.3}
      >
        {isHour && value > 0 ? value : String(value).padStart(2, '0')}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({ number: { position: 'absolute', alignItems: 'center' } });
