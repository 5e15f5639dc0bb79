import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import type { Action } from '@/components/ui/InlineAction';
import { SunriseScene } from '@/components/ui/SunriseScene';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';

interface EmptyStateProps {
  /** Scrolls with the content, above it. */
  header?: ReactNode;
  title: string;
  message: string;
  action: Action & { icon?: IconName };
}

/** Fills its parent with a message and the next step, for empty and error states. */
export function EmptyState({ header, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      {header}
      <View style={styles.content}>
        <SunriseScene variant="round" />
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </Text>
        <Text color="onSurfaceVariant" style={styles.message}>
          {message}
        </Text>
        <Button size="large" {...action} style={styles.button} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    paddingBottom: 120,
  },
  title: { marginTop: 28, fontSize: 24, textAlign: 'center' },
  message: { maxWidth: 280, marginTop: SPACING.sm, lineHeight: 24, textAlign: 'center' },
  button: { minWidth: 190, maxWidth: '100%', marginTop: 28 },
});
