import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStyles, type Theme } from '@/hooks/use-theme';

export function Divider({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={[styles.divider, style]} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ divider: { height: 1, backgroundColor: colors.outlineVariant } });
