import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { CARD_GAP, SPACING } from '@/constants/spacing';

interface SettingsPageProps {
  title: string;
  /** The target of the back button, which also works if a deep link opened this page. */
  parentHref: Href;
  children: ReactNode;
}

/** The header and the scrolling column of every settings route. */
export function SettingsPage({ title, parentHref, children }: SettingsPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen edges={['top', 'left', 'right']}>
      <ScreenHeader
        title={title}
        leading={
          <IconButton icon="arrow-left" label="Back" onPress={() => router.dismissTo(parentHref)} />
        }
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SPACING.lg },
});
