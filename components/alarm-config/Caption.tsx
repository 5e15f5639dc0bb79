import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';

/** The small text above a group of controls, or the explanation below one. */
export function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="bodySmall" color="onSurfaceVariant" style={styles.caption}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ caption: { paddingVertical: SPACING.xs } });
