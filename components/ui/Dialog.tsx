import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay, type OverlayProps } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

interface DialogProps extends OverlayProps {
  /** Buttons, aligned to the end of a row that stays visible while the content scrolls. */
  actions: ReactNode;
  /** Renders `title` as a small caption, for content that is its own headline. */
  hasCompactTitle?: boolean;
  /** Aligns the dialog to the top, so that it is clear of the keyboard before that opens. */
  hasTextInput?: boolean;
}

export function Dialog({
  actions,
  hasCompactTitle = false,
  hasTextInput = false,
  children,
  ...overlayProps
}: DialogProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      {...overlayProps}
      style={[
        styles.frame,
        hasTextInput && styles.topAlignedFrame,
        { marginTop: insets.top, marginBottom: insets.bottom },
      ]}
    >
      <View style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text
            role="heading"
            aria-level={2}
            variant={hasCompactTitle ? 'bodySmall' : 'title'}
            color={hasCompactTitle ? 'onSurfaceVariant' : 'onSurface'}
          >
            {overlayProps.title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xl,
    },
    topAlignedFrame: { justifyContent: 'flex-start' },
    dialog: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 334,
      overflow: 'hidden',
      borderRadius: RADII.dialog,
      backgroundColor: colors.surfaceContainer,
    },
    content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.sm },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      padding: SPACING.sm,
    },
  });
