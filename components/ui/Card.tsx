import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII } from '@/constants/spacing';
import { useStyles, type Theme } from '@/hooks/use-theme';

/** An outlined surface. It has no padding, so that a child's target can reach its edges. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surfaceContainerLow,
    },
  });
