import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  /** Overrides the variant's weight. `fontWeight` in `style` does not select an Outfit weight. */
  weight?: FontWeight;
  color?: ColorRole;
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'onSurface',
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize, letterSpacing, maxFontScale, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[weight ?? defaultWeight];
  return (
    <NativeText
      // Android caps only the font size, and would still scale line height and letter spacing.
      allowFontScaling={maxFontScale !== 1}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        { fontFamily, fontSize, letterSpacing, color: colors[color] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
