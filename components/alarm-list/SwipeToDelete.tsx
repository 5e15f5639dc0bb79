import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { RADII } from '@/constants/spacing';
import { useServices } from '@/hooks/use-services';
import { useStyles, type Theme } from '@/hooks/use-theme';

/** A drag that first moves this far vertically is left to the list. */
const ACTIVATION_SLOP = 12;
/** A release deletes if the card would be this far left after `PROJECTION_SEC` at its velocity. */
const DELETE_DISTANCE = 120;
const PROJECTION_SEC = 0.05;
const SLIDE_TIMING = { duration: 160 };

interface SwipeToDeleteProps {
  /** A new value returns the card to its resting position, because the list recycles its cells. */
  itemId: string;
  /** The card's distance from its resting position: 0 or negative, in dp. */
  offsetX: SharedValue<number>;
  /** Resolves to false if the item is still there, and the card then slides back. */
  onDelete: (itemId: string) => Promise<boolean>;
  children: ReactNode;
}

export function SwipeToDelete({
  itemId,
  offsetX,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles(createStyles);
  const { playHaptic } = useServices();
  const { width } = useWindowDimensions();

  useLayoutEffect(() => offsetX.set(0), [itemId, offsetX]);

  const pan = useMemo(() => {
    async function deleteItem(): Promise<void> {
      playHaptic('impact');
      offsetX.set(withTiming(-width, SLIDE_TIMING));
      if (!(await onDelete(itemId))) offsetX.set(withTiming(0, SLIDE_TIMING));
    }

    return Gesture.Pan()
      .withTestId(`swipe-${itemId}`)
      .activeOffsetX(-ACTIVATION_SLOP)
      .failOffsetY([-ACTIVATION_SLOP, ACTIVATION_SLOP])
      .onUpdate(({ translationX }) => offsetX.set(Math.min(0, translationX)))
      .onEnd(({ translationX, velocityX }, isCompleted) => {
        if (isCompleted && translationX + velocityX * PROJECTION_SEC <= -DELETE_DISTANCE) {
          scheduleOnRN(deleteItem);
        } else {
          offsetX.set(withTiming(0, SLIDE_TIMING));
        }
      });
  }, [itemId, offsetX, onDelete, playHaptic, width]);

  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  // At rest the red would show through the card's anti-aliased corners.
  const backdropStyle = useAnimatedStyle(() => ({ opacity: offsetX.get() < 0 ? 1 : 0 }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[styles.backdrop, backdropStyle]}>
          <Icon name="trash-2" size={24} color="onDanger" />
        </Animated.View>
        <Animated.View style={cardStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: {
      position: 'absolute',
      inset: 0,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingRight: 28,
      borderRadius: RADII.card,
      backgroundColor: colors.danger,
    },
  });
