import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';

interface ScreenHeaderProps {
  title: string;
  /** A back or cancel button. Without one, the header has the larger top-level title. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <View style={[styles.header, !leading && styles.topLevelHeader]}>
      {leading}
      <Text
        role="heading"
        aria-level={1}
        variant={leading ? 'title' : 'headline'}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 64,
    paddingLeft: 6,
    paddingRight: 6,
  },
  topLevelHeader: { minHeight: 72, paddingLeft: SPACING.xl, paddingRight: SPACING.lg },
  title: { flex: 1 },
});
