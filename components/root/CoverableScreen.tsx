import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useIsCovered } from '@/components/ui/CoveredProvider';
import { BLACK } from '@/domain/color-contrast';

/** Lasts through Android's transition back to the lock screen. */
const FADE_DELAY_MS = 400;
const FADE_DURATION_MS = 200;

/**
 * Keeps `children` mounted, but invisible and unreachable, while the wake-up screen is shown. The
 * cover takes touches until it has faded, so that a double tap on Dismiss presses nothing beneath.
 */
export function CoverableScreen({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useIsCovered();
  const [isCoverMounted, setIsCoverMounted] = useState(isCovered);
  if (isCovered && !isCoverMounted) setIsCoverMounted(true);

  useEffect(() => {
    if (isCovered) return;
    const timeoutId = setTimeout(() => setIsCoverMounted(false), FADE_DELAY_MS + FADE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isCovered]);

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.coveredContent]}
      >
        {children}
      </View>
      {isCoverMounted && <Cover isOpaque={isCovered} />}
    </>
  );
}

function Cover({ isOpaque }: { isOpaque: boolean }): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isOpaque
      ? 1
      : withDelay(FADE_DELAY_MS, withTiming(0, { duration: FADE_DURATION_MS }), ReduceMotion.Never),
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.cover, fadeStyle]} />;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  coveredContent: { opacity: 0, pointerEvents: 'none' },
  cover: { backgroundColor: BLACK },
});
