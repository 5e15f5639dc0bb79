import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsCovered } from '@/components/ui/CoveredProvider';
import { useStyles, type Theme } from '@/hooks/use-theme';

export interface OverlayProps {
  isOpen: boolean;
  /** Shown as the heading, and given to the modal as its accessible name. */
  title: string;
  /** Called on hardware back and on a tap outside the content. */
  onClose: () => void;
  /** Unmounted while the overlay is closed or covered, so state belongs in the owner. */
  children?: ReactNode;
}

/** The modal window and scrim of `Dialog` and `Sheet`. `style` positions the content. */
export function Overlay({
  isOpen,
  title,
  onClose,
  style,
  children,
}: OverlayProps & { style: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles(createStyles);
  const isCovered = useIsCovered();
  const isMotionReduced = useReducedMotion();
  if (!isOpen || isCovered) return null;
  return (
    <Modal
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* An Android Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          role="button"
          aria-label="Close dialog"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {/* The keyboard does not resize an edge-to-edge window. */}
        <KeyboardAvoidingView behavior="padding" style={styles.frame}>
          <View style={[styles.frame, style]}>{children}</View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    frame: { flex: 1, pointerEvents: 'box-none' },
  });
