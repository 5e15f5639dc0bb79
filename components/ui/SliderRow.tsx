import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import { clampToRange, type IntegerRange } from '@/domain/limits';
import { useStyles, type Theme } from '@/hooks/use-theme';

const THUMB_SIZE = 18;
/** The distance from each end of the track to the thumb's center at `min` and `max`. */
const THUMB_INSET = 6;
const TRACK_AREA_HEIGHT = 28;
/** A drag that first moves this far vertically is left to the enclosing ScrollView. */
const VERTICAL_SLOP = 10;
const HORIZONTAL_SLOP = 4;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  Home: -Infinity,
  End: Infinity,
};

interface SliderRowProps {
  label: string;
  value: number;
  range: IntegerRange;
  /** Returns the text that is shown and announced for a value, such as "20 min". */
  formatValue: (value: number) => string;
  /** Called with each new integer, also during a drag. */
  onChange: (value: number) => void;
  /** Called with the final value of a drag, tap, key press or accessibility action. */
  onCommit?: (value: number) => void;
  /** Replaces the filled track, for example with a color scale. */
  track?: ReactElement;
}

export function SliderRow({
  label,
  value,
  range,
  formatValue,
  onChange,
  onCommit,
  track,
}: SliderRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const [rowWidth, setRowWidth] = useState(0);
  const [isPressed, setIsPressed] = useState(false);
  const { min, max } = range;
  const valueText = formatValue(value);
  const thumbOffset = `${(100 * (value - min)) / (max - min)}%` as const;

  const clampValue = (rawValue: number) => clampToRange(Math.round(rawValue), range);
  const computeValueAt = (x: number) =>
    clampValue(min + ((max - min) * (x - THUMB_INSET)) / (rowWidth - 2 * THUMB_INSET));

  function changeValue(nextValue: number) {
    if (nextValue !== value) onChange(nextValue);
  }

  function commitValue(nextValue: number) {
    onChange(nextValue);
    onCommit?.(nextValue);
  }

  function handleKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
    const step = STEPS_BY_KEY[event.nativeEvent.key];
    if (step === undefined) return;
    event.preventDefault();
    commitValue(clampValue(value + step));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-HORIZONTAL_SLOP, HORIZONTAL_SLOP])
    .failOffsetY([-VERTICAL_SLOP, VERTICAL_SLOP])
    .onBegin(() => setIsPressed(true))
    .onUpdate(({ x }) => changeValue(computeValueAt(x)))
    .onEnd(({ x }, isCompleted) => commitValue(isCompleted ? computeValueAt(x) : value))
    .onFinalize(() => setIsPressed(false));
  // A drag starts anywhere on the row, but a tap on the label must not change the value.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(VERTICAL_SLOP)
    .hitSlop({ bottom: 0, height: TRACK_AREA_HEIGHT })
    .onEnd(({ x }, isCompleted) => {
      if (isCompleted) commitValue(computeValueAt(x));
    });
  // View accepts onKeyDown, but its TypeScript declaration omits the prop.
  const keyboardProps = { tabIndex: 0, onKeyDown: handleKeyDown } as const;

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          commitValue(clampValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1)))
        }
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
        style={styles.row}
        {...keyboardProps}
      >
        <View style={styles.labels}>
          <Text style={styles.label}>{label}</Text>
          <Text weight="semibold" color="primary" isTabular>
            {valueText}
          </Text>
        </View>
        <View style={styles.trackArea}>
          {track ?? (
            <View style={styles.track}>
              <View style={[styles.fill, { width: thumbOffset }]} />
            </View>
          )}
          <View style={styles.thumbRange}>
            <View style={[styles.thumb, isPressed && styles.pressedThumb, { left: thumbOffset }]} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { paddingTop: SPACING.sm },
    labels: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
    label: { flex: 1 },
    trackArea: { height: TRACK_AREA_HEIGHT, justifyContent: 'center' },
    track: { height: 4, borderRadius: RADII.pill, backgroundColor: colors.surfaceContainerHigh },
    fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
    thumbRange: { position: 'absolute', left: THUMB_INSET, right: THUMB_INSET },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      marginLeft: -THUMB_SIZE / 2,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
    pressedThumb: { transform: [{ scale: 1.35 }] },
  });
