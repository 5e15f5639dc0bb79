import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { RADII } from '@/constants/spacing';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { useStyles, useTheme, type Theme } from '@/hooks/use-theme';

import {
  computeDialPoint,
  computeDialValue,
  DIAL_CENTER,
  DIAL_SIZE,
  listDialValues,
  type DialScale,
} from './dial-geometry';
import { DialNumber } from './DialNumber';

const KNOB_RADIUS = 20;
/** Below the 8 dp at which Android's ScrollView would take a vertical drag. */
const DRAG_SLOP = 7;

interface TimeDialProps {
  scale: DialScale;
  value: number;
  /** Called with each new value, also during a drag. */
  onChange: (value: number) => void;
  /** Called after `onChange`, when the finger lifts. */
  onCommit: () => void;
}

/** A tap selects a number, and a drag also reaches the minutes between the numbers. */
export function TimeDial({ scale, value, onChange, onCommit }: TimeDialProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isDragging, setIsDragging] = useState(false);
  const dialValues = listDialValues(scale);
  const knob = computeDialPoint(scale, value);
  const isHour = scale.field === 'hour';

  const selectValue = useStableCallback((selectedValue: number) => {
    if (isDragging) return;
    onChange(selectedValue);
    onCommit();
  });

  const pan = Gesture.Pan()
    .withTestId('time-dial')
    .runOnJS(true)
    .minDistance(DRAG_SLOP)
    .onStart(() => setIsDragging(true))
    .onUpdate((point) => onChange(computeDialValue(scale, point)))
    .onEnd((point, isCompleted) => {
      if (!isCompleted) return;
      onChange(computeDialValue(scale, point));
      onCommit();
    })
    // A mouse clicks the number on which its drag began, directly after the release.
    .onFinalize(() => setTimeout(() => setIsDragging(false)));

  return (
    <GestureDetector gesture={pan}>
      <View role="group" aria-label={isHour ? 'Hours' : 'Minutes'} style={styles.dial}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          <Line
            x1={DIAL_CENTER}
            y1={DIAL_CENTER}
            x2={knob.x}
            y2={knob.y}
            stroke={colors.primary}
            strokeWidth={2}
          />
          <Circle cx={DIAL_CENTER} cy={DIAL_CENTER} r={4} fill={colors.primary} />
          <Circle cx={knob.x} cy={knob.y} r={KNOB_RADIUS} fill={colors.primary} />
          {!dialValues.includes(value) && (
            <Circle cx={knob.x} cy={knob.y} r={3} fill={colors.onPrimary} />
          )}
        </Svg>
        {dialValues.map((dialValue) => {
          const { x, y } = computeDialPoint(scale, dialValue);
          return (
            <DialNumber
              key={`${scale.field}${dialValue}`}
              {...scale}
              value={dialValue}
              isOnKnob={Math.hypot(x - knob.x, y - knob.y) < KNOB_RADIUS}
              onPress={selectValue}
            />
          );
        })}
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    dial: {
      alignSelf: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceContainerHigh,
    },
  });
