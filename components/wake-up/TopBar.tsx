import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SecondaryButton } from '@/components/wake-up/SecondaryButton';
import { SPACING } from '@/constants/spacing';
import type { ControlColors } from '@/domain/wake-up-colors';
import type { WakeUpView } from '@/domain/wake-up-view';
import { useServices } from '@/hooks/use-services';

interface TopBarProps {
  view: WakeUpView;
  colors: ControlColors;
}

/** The visible counterpart of Back. It never moves, so it accepts touches at once. */
export function TopBar({ view, colors }: TopBarProps): ReactElement | null {
  const { wakeUp } = useServices();
  if (view.isTest) {
    return (
      <View style={styles.bar}>
        <SecondaryButton label="Stop test" colors={colors} onPress={() => void wakeUp.stopTest()} />
      </View>
    );
  }
  if (!view.isClosable) return null;
  return (
    <View style={[styles.bar, styles.closeBar]}>
      <IconButton icon="x" label="Close" variant="tonal" onPress={() => void wakeUp.close()} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  closeBar: { alignItems: 'flex-start' },
});
