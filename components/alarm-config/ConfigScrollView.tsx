import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';

import { CARD_GAP, SPACING } from '@/constants/spacing';

type ScrollRef = AnimatedRef<Animated.ScrollView>;

const ScrollRefContext = createContext<ScrollRef | undefined>(undefined);

/** The scrolling page around `AlarmConfigSections`. A track dragged to its edge scrolls it. */
export function ConfigScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ScrollRefContext value={scrollRef}>{children}</ScrollRefContext>
    </Animated.ScrollView>
  );
}

export function useConfigScrollRef(): ScrollRef | undefined {
  return useContext(ScrollRefContext);
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
