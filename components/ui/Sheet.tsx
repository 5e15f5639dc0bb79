import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay, type OverlayProps } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

interface SheetProps extends OverlayProps {
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({ footer, children, ...overlayProps }: SheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps} style={[styles.frame, { marginTop: insets.top }]}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="title" style={styles.title}>
            {overlayProps.title}
          </Text>
          {children}
        </ScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'flex-end', paddingTop: 56 },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 640,
      overflow: 'hidden',
      borderTopLeftRadius: RADII.dialog,
      borderTopRightRadius: RADII.dialog,
      backgroundColor: colors.surfaceContainer,
    },
    content: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
    title: { marginBottom: SPACING.md },
    footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  });
