import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorRole } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

export interface Action {
  label: string;
  onPress: () => void;
}

/** The text button at the end of a notice or a toast. */
export function InlineAction({
  label,
  onPress,
  color,
}: Action & { color: ColorRole }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Text weight="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { paddingLeft: SPACING.sm, paddingRight: SPACING.lg },
});
