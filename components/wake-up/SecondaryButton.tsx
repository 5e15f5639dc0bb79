import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { ControlText } from '@/components/wake-up/ControlText';
import { RADII, SPACING } from '@/constants/spacing';
import type { ControlColors } from '@/domain/wake-up-colors';

interface SecondaryButtonProps {
  label: string;
  colors: ControlColors;
  onPress: () => void;
}

/** A small dark pill. */
export function SecondaryButton({ label, colors, onPress }: SecondaryButtonProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.container, borderColor: colors.outline }]}
    >
      <ControlText weight="medium" color={colors.accent}>
        {label}
      </ControlText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.xxl,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
